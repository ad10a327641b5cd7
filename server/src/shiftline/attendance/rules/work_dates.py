"""Decides which work date a punch belongs to. The step numbers match docs/attendance.md."""

from bisect import bisect_left
from datetime import date, datetime, timedelta
from typing import NamedTuple

from shiftline.attendance.rules.records import PunchKind, PunchRecord, ScheduledShift, Timesheet
from shiftline.core.dates import get_local_date

MAX_OPEN_DURATION = timedelta(hours=16)
MAX_OVERTIME = timedelta(hours=12)
BOUNDARY_MARGIN = timedelta(minutes=60)
CONTINUATION_GAP = timedelta(hours=2)
NEAREST_SHIFT_DISTANCE = timedelta(hours=6)
# A 24-hour shift is an hour longer when DST ends.
MAX_SHIFT_DURATION = timedelta(hours=25)


class DatedPunch(NamedTuple):
    punch: PunchRecord
    work_date: date


def list_nearby_shifts(timesheet: Timesheet, instant: datetime) -> list[ScheduledShift]:
    """Return, in time order, every shift that a punch at `instant` could belong to."""
    earliest_end = instant - NEAREST_SHIFT_DISTANCE
    return timesheet.list_shifts(
        earliest_end - MAX_SHIFT_DURATION, instant + NEAREST_SHIFT_DISTANCE
    )


def is_open_in(timesheet: Timesheet, previous: DatedPunch, instant: datetime) -> bool:
    """Step 1: report whether an out at `instant` would close `previous`."""
    if previous.punch.kind is not PunchKind.IN:
        return False
    deadline = previous.punch.server_time + MAX_OPEN_DURATION
    if shift := timesheet.shifts.get(previous.work_date):
        deadline = max(deadline, shift.end + MAX_OVERTIME)
    if next_shift := timesheet.find_next_shift(previous.work_date):
        deadline = min(deadline, next_shift.start + BOUNDARY_MARGIN)
    return instant <= deadline


def is_at_boundary(shift: ScheduledShift, kind: PunchKind, instant: datetime) -> bool:
    if kind is PunchKind.IN:
        return shift.start - BOUNDARY_MARGIN <= instant <= shift.start
    return shift.end <= instant <= shift.end + BOUNDARY_MARGIN


def get_distance(shift: ScheduledShift, instant: datetime) -> timedelta:
    return min(abs(instant - shift.start), abs(instant - shift.end))


def find_work_date(
    timesheet: Timesheet, kind: PunchKind, instant: datetime, previous: DatedPunch | None
) -> date:
    """Apply steps 1 to 6. `previous` is the employee's punch directly before `instant`."""
    if kind is PunchKind.OUT and previous and is_open_in(timesheet, previous, instant):
        return previous.work_date

    shifts = list_nearby_shifts(timesheet, instant)
    for shift in shifts:
        if is_at_boundary(shift, kind, instant):
            return shift.date
    for shift in shifts:
        if shift.start <= instant <= shift.end:
            return shift.date

    if previous and instant - previous.punch.server_time <= CONTINUATION_GAP:
        return previous.work_date

    nearest = min(shifts, key=lambda shift: get_distance(shift, instant), default=None)
    if nearest and get_distance(nearest, instant) <= NEAREST_SHIFT_DISTANCE:
        return nearest.date
    return get_local_date(instant, timesheet.zone)


def get_sort_key(punch: PunchRecord) -> tuple[datetime, bool]:
    """Time order, with an out before an in at the same instant."""
    return punch.server_time, punch.kind is PunchKind.IN


def assign_work_dates(timesheet: Timesheet) -> list[DatedPunch]:
    """Return the timesheet's punches in time order, each with its work date."""
    dated_punches: list[DatedPunch] = []
    previous = None
    for punch in sorted(timesheet.punches, key=get_sort_key):
        work_date = punch.work_date or find_work_date(
            timesheet, punch.kind, punch.server_time, previous
        )
        previous = DatedPunch(punch, work_date)
        dated_punches.append(previous)
    return dated_punches


def find_claimed_work_date(
    timesheet: Timesheet, dated_punches: list[DatedPunch], kind: PunchKind, instant: datetime
) -> date:
    """Return the work date that a further punch at `instant` would get."""
    index = bisect_left(dated_punches, instant, key=lambda dated: dated.punch.server_time)
    return find_work_date(timesheet, kind, instant, dated_punches[index - 1] if index else None)
