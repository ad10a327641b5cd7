import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from shiftline.attendance.rules.days import Anomaly
from shiftline.attendance.rules.records import PunchKind, PunchSource
from shiftline.attendance.team import MemberStatus
from shiftline.core.schemas import Month, Schema, convert_to_utc
from shiftline.employees.schemas import EmployeeSummary

# Wider than `Timestamp`, because a phone whose clock was reset must still be able to punch.
DeviceTime = Annotated[
    AwareDatetime,
    Field(ge=dt.datetime(1900, 1, 1, tzinfo=dt.UTC), le=dt.datetime(3000, 1, 1, tzinfo=dt.UTC)),
    AfterValidator(convert_to_utc),
]


class PunchBody(Schema):
    kind: PunchKind
    device_time: DeviceTime
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180, validate_default=True)

    @field_validator("lng")
    @classmethod
    def check_location(cls, lng: float | None, info: ValidationInfo) -> float | None:
        if "lat" in info.data and (info.data["lat"] is None) != (lng is None):
            raise PydanticCustomError("incomplete_location", "lat and lng must be given together")
        return lng


class PunchSummary(Schema):
    id: UUID
    kind: PunchKind
    server_time: dt.datetime
    source: PunchSource
    has_location: bool


class PunchResponse(Schema):
    id: UUID
    employee_id: UUID
    kind: PunchKind
    server_time: dt.datetime
    source: PunchSource
    device_time: dt.datetime | None
    lat: float | None
    lng: float | None


class DayShift(Schema):
    date: dt.date
    name: str
    start: dt.datetime
    end: dt.datetime
    grace_minutes: int
    break_start: dt.datetime | None
    break_end: dt.datetime | None


class DayRequest(Schema):
    """Approved leave or overtime. `minutes` is the part that counts on this work date."""

    request_id: UUID
    leave_kind_name: str | None
    start: dt.datetime
    end: dt.datetime
    minutes: int


class AttendanceDay(Schema):
    date: dt.date
    shift: DayShift | None
    holiday: str | None
    expected_start: dt.datetime | None = Field(description="The shift's start, moved by leave")
    expected_end: dt.datetime | None = Field(description="The shift's end, moved by leave")
    in_at: dt.datetime | None
    out_at: dt.datetime | None
    is_clocked_in: bool = Field(description="Whether `workedMinutes` is still growing")
    anomalies: list[Anomaly]
    late_minutes: int
    early_minutes: int
    scheduled_minutes: int
    worked_minutes: int
    leave_minutes: int
    overtime_minutes: int
    punches: list[PunchSummary]
    leaves: list[DayRequest]
    overtimes: list[DayRequest]


class MonthSummary(Schema):
    """Each count is a number of days."""

    worked_day_count: int
    late_count: int
    early_departure_count: int
    missing_count: int
    scheduled_minutes: int
    worked_minutes: int
    leave_minutes: int
    overtime_minutes: int


class TeamSummary(Schema):
    present: int
    expected: int
    not_in: int
    on_leave: list[str] = Field(description="The names of the members who are on leave")


class AttendanceQuery(Schema):
    month: Month | None = Field(default=None, description="YYYY-MM; defaults to this month")
    employee_id: UUID | None = None


class AttendanceMonth(Schema):
    month: str
    employee: EmployeeSummary
    summary: MonthSummary
    days: list[AttendanceDay]


class TeamMemberItem(Schema):
    id: UUID
    display_name: str
    status: MemberStatus
    day: AttendanceDay


class Team(Schema):
    summary: TeamSummary
    members: list[TeamMemberItem]
