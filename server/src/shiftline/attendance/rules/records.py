"""The input of the rules. Every timestamp has a fixed offset, so arithmetic ignores DST."""

from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo


class PunchKind(StrEnum):
    IN = "in"
    OUT = "out"


class PunchSource(StrEnum):
    APP = "app"
    REQUEST = "request"
    ADMIN = "admin"


class IntervalKind(StrEnum):
    LEAVE = "leave"
    OVERTIME = "overtime"


class ScheduledShift(NamedTuple):
    date: date
    name: str
    start: datetime
    end: datetime
    grace_minutes: int
    break_start: datetime | None
    break_end: datetime | None


class PunchRecord(NamedTuple):
    id: UUID
    kind: PunchKind
    server_time: datetime
    source: PunchSource
    # Set only on a punch from a request or an administrator.
    work_date: date | None
    has_location: bool = False


class IntervalRecord(NamedTuple):
    kind: IntervalKind
    request_id: UUID
    leave_kind_name: str | None
    start: datetime
    end: datetime


@dataclass(frozen=True)
class Timesheet:
    """One employee's records for a date range and two neighboring days on each side."""

    employee_id: UUID
    display_name: str
    zone: ZoneInfo
    hire_date: date | None = None
    end_date: date | None = None
    shifts: dict[date, ScheduledShift] = field(default_factory=dict)
    punches: list[PunchRecord] = field(default_factory=list)
    leaves: list[IntervalRecord] = field(default_factory=list)
    overtimes: list[IntervalRecord] = field(default_factory=list)
    holidays: dict[date, str] = field(default_factory=dict)

    def is_employed(self, day: date) -> bool:
        return (self.hire_date or date.min) <= day <= (self.end_date or date.max)
