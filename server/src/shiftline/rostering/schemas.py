import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
)
from pydantic_core import PydanticCustomError

from shiftline.core.date_ranges import DateRange
from shiftline.core.schemas import CalendarDate, NoNul, Schema, ShortText

MINUTES_PER_DAY = 24 * 60
MAX_ROTATION_STEP_COUNT = 12
REST_DAY = "rest"

ShiftChoice = UUID | Literal["rest"]
LocalTime = Annotated[dt.time, AfterValidator(lambda time: dt.time(time.hour, time.minute))]


def count_minutes_between(start: dt.time, end: dt.time) -> int:
    """Count forward from `start`, across midnight if necessary."""
    return ((end.hour - start.hour) * 60 + end.minute - start.minute) % MINUTES_PER_DAY


class ShiftInput(Schema):
    name: ShortText
    start: LocalTime
    end: LocalTime
    grace_minutes: int = Field(ge=0, le=240)
    break_start: LocalTime | None = None
    break_end: LocalTime | None = Field(default=None, validate_default=True)

    @field_validator("break_end")
    @classmethod
    def check_break(cls, break_end: dt.time | None, info: ValidationInfo) -> dt.time | None:
        start, end, break_start = (info.data.get(name) for name in ("start", "end", "break_start"))
        if (break_start is None) != (break_end is None):
            raise PydanticCustomError("incomplete_break", "breakStart and breakEnd go together")
        if start and end and break_start and break_end:
            length = count_minutes_between(start, end) or MINUTES_PER_DAY
            first, last = (count_minutes_between(start, time) for time in (break_start, break_end))
            if not 0 < first < last < length:
                raise PydanticCustomError("break_outside_shift", "Break must be inside the shift")
        return break_end


class HolidayInput(Schema):
    name: ShortText
    date: CalendarDate


class RangeAssignment(DateRange):
    """A rectangle of the month grid."""

    employee_ids: Annotated[
        list[UUID], BeforeValidator(lambda text: str(text).split(",")), Field(max_length=200)
    ]
    shift: ShiftChoice


class Audience(StrEnum):
    EVERYONE = "everyone"
    DEPARTMENT = "department"
    TEAM = "team"
    ACCOUNTS = "accounts"


class PatternKind(StrEnum):
    WEEKLY = "weekly"
    ROTATION = "rotation"


class RotationStep(Schema):
    # None is a step that the form left unused.
    shift: ShiftChoice | None
    day_count: int = Field(ge=1, le=31)


class PatternInput(DateRange):
    audience: Audience
    department: ShortText | None = None
    supervisor_account: ShortText | None = None
    accounts: Annotated[str, StringConstraints(max_length=100_000), NoNul] | None = None
    kind: PatternKind
    # Monday first.
    weekdays: list[ShiftChoice] = Field(min_length=7, max_length=7)
    steps: list[RotationStep] = Field(max_length=MAX_ROTATION_STEP_COUNT)
    # The day of the rotation, counted from 1, that `first_date` is.
    first_cycle_day: int = Field(ge=1, le=366)
    skip_holidays: bool
