from datetime import date, datetime

from pydantic import Field

from shiftline.approvals.schemas import RequestCounts
from shiftline.apps.schemas import AppEntry
from shiftline.attendance.rules.clocking import ClockStatus
from shiftline.attendance.rules.records import PunchKind
from shiftline.attendance.schemas import AttendanceDay, DayShift, PunchSummary, TeamSummary
from shiftline.core.schemas import Schema


class TodayResponse(Schema):
    server_time: datetime
    work_date: date
    day: AttendanceDay
    shift: DayShift | None
    next_shift: DayShift | None = Field(description="The first later shift within 14 days")
    clock_status: ClockStatus
    suggested_kind: PunchKind
    last_punch: PunchSummary | None = Field(description="From today or the three days before")
    cooldown_ends_at: datetime | None = Field(
        description="Set for one minute after a punch. `suggestedKind` changes at that time."
    )
    apps: list[AppEntry]
    counts: RequestCounts
    team: TeamSummary | None = Field(description="Null unless the caller is a supervisor")
