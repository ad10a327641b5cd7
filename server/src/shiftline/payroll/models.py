from datetime import date
from enum import StrEnum
from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from shiftline.core.jobs import Job


class ExportFormat(StrEnum):
    XLSX = "xlsx"
    DAILY_CSV = "dailyCsv"
    SUMMARY_CSV = "summaryCsv"


class PayrollExport(Job):
    """Progress counts employees."""

    __tablename__ = "payroll_exports"

    first_date: Mapped[date]
    last_date: Mapped[date]
    format: Mapped[ExportFormat]
    # The Babel locale of the headings.
    locale: Mapped[str]
    # An `ExportReview`, once the file is written.
    review: Mapped[dict[str, Any] | None] = mapped_column(deferred=True)
