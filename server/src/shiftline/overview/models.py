from datetime import datetime
from typing import Any

from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.orm import Mapped

from shiftline.core.database import Base
from shiftline.core.scope import CompanyScoped


class StoredTrend(CompanyScoped, Base):
    """The latest `AttendanceTrend` of a company that is too large to calculate in a request."""

    __tablename__ = "attendance_trends"
    __table_args__ = (PrimaryKeyConstraint("company_id"),)

    requested_at: Mapped[datetime]
    # None until the first calculation ends.
    trend: Mapped[dict[str, Any] | None]
