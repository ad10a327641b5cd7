"""The input of the rules. Every timestamp has a fixed offset, so arithmetic ignores DST."""

from bisect import bisect_left, bisect_right
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from operator import attrgetter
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


get_shift_date = attrgetter("date")
get_shift_start = attrgetter("start")


@dataclass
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

    def __post_init__(self) -> None:
        self.ordered_shifts = sorted(self.shifts.values(), key=get_shift_start)

    def list_shifts(self, earliest_start: datetime, latest_start: datetime) -> list[ScheduledShift]:
        """Return, in time order, the shifts that start within the inclusive bounds."""
        first_index = bisect_left(self.ordered_shifts, earliest_start, key=get_shift_start)
        end_index = bisect_right(self.ordered_shifts, latest_start, key=get_shift_start)
        return self.ordered_shifts[first_index:end_index]

    def find_next_shift(self, day: date) -> ScheduledShift | None:
        """Return the first shift that is dated after `day`."""
        index = bisect_right(self.ordered_shifts, day, key=get_shift_date)
        return self.ordered_shifts[index] if index < len(self.ordered_shifts) else None

    def is_employed(self, day: date) -> bool:
        return (self.hire_date or date.min) <= day <= (self.end_date or date.max)
