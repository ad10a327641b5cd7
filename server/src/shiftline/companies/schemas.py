from pydantic import Field

from shiftline.core.schemas import Schema, ShortText


class CompanyInput(Schema):
    name: ShortText
    timezone: ShortText
    standard_day_hours: float = Field(ge=1, le=24)

    @property
    def standard_day_minutes(self) -> int:
        return round(self.standard_day_hours * 60)
