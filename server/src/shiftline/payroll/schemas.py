import datetime as dt
from enum import StrEnum
from uuid import UUID

from shiftline.core.date_ranges import DateRange
from shiftline.core.schemas import Schema
from shiftline.payroll.models import ExportFormat


class ExportInput(DateRange):
    max_day_count = 3660

    format: ExportFormat


class DayProblem(StrEnum):
    ABSENT = "absent"
    MISSING_IN = "missingIn"
    MISSING_OUT = "missingOut"
    UNCLOCKED_OVERTIME = "unclockedOvertime"


class ProblemDay(Schema):
    employee_id: UUID
    date: dt.date
    problem: DayProblem


class ExportReview(Schema):
    """`days` holds the first problem days of the file; `day_count` counts them all."""

    days: list[ProblemDay]
    day_count: int
