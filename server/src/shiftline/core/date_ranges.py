from datetime import date
from typing import ClassVar

from pydantic import ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from shiftline.core.schemas import CalendarDate, Schema


class DateRange(Schema):
    """Both bounds are inclusive."""

    max_day_count: ClassVar[int] = 366

    first_date: CalendarDate
    last_date: CalendarDate

    @field_validator("last_date")
    @classmethod
    def check_length(cls, last_date: date, info: ValidationInfo) -> date:
        day_count = (last_date - info.data.get("first_date", last_date)).days + 1
        if day_count < 1:
            raise PydanticCustomError("range_reversed", "lastDate must not be before firstDate")
        if day_count > cls.max_day_count:
            context = {"limit": cls.max_day_count}
            raise PydanticCustomError("range_too_long", "Range exceeds {limit} days", context)
        return last_date
