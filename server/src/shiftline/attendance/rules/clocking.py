"""An employee's state at one instant: the current work date and the next punch."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import NamedTuple

from shiftline.attendance.rules.days import DayResult, build_days
from shiftline.attendance.rules.records import PunchKind, PunchRecord, ScheduledShift, Timesheet
from shiftline.attendance.rules.work_dates import (
    BOUNDARY_MARGIN,
    DatedPunch,
    assign_work_dates,
    find_work_date,
    is_open_in,
)

PUNCH_COOLDOWN = timedelta(minutes=1)
FORGOTTEN_OUT_DELAY = timedelta(hours=2)


class ClockStatus(StrEnum):
    NOT_IN = "notIn"
    IN = "in"
    OUT = "out"


class ClockState(NamedTuple):
    day: DayResult
    status: ClockStatus
    suggested_kind: PunchKind
    last_punch: PunchRecord | None
    # Set for one minute after a punch, while a repeat of it is rejected.
    cooldown_ends_at: datetime | None
    next_shift: ScheduledShift | None


def is_out_forgotten(timesheet: Timesheet, open_in: DatedPunch, now: datetime) -> bool:
    """Report whether the in's shift is long over and the next shift is about to start."""
    shift = timesheet.shifts.get(open_in.work_date)
    if shift is None or now - shift.end <= FORGOTTEN_OUT_DELAY:
        return False
    next_shift = timesheet.find_next_shift(shift.date)
    return next_shift is not None and next_shift.start - now <= BOUNDARY_MARGIN


def suggest_kind(timesheet: Timesheet, last: DatedPunch | None, now: datetime) -> PunchKind:
    if last is None:
        return PunchKind.IN
    if now - last.punch.server_time < PUNCH_COOLDOWN:
        return last.punch.kind
    if is_open_in(timesheet, last, now) and not is_out_forgotten(timesheet, last, now):
        return PunchKind.OUT
    return PunchKind.IN


def get_clock_status(day: DayResult) -> ClockStatus:
    if not day.punches:
        return ClockStatus.NOT_IN
    return ClockStatus.IN if day.punches[-1].kind is PunchKind.IN else ClockStatus.OUT


def get_clock_state(timesheet: Timesheet, now: datetime) -> ClockState:
    dated_punches = assign_work_dates(timesheet)
    # The margin includes a punch from a server whose clock is slightly ahead of this one.
    past_punches = [
        dated for dated in dated_punches if dated.punch.server_time < now + PUNCH_COOLDOWN
    ]
    last = past_punches[-1] if past_punches else None
    suggested_kind = suggest_kind(timesheet, last, now)
    work_date = find_work_date(timesheet, suggested_kind, now, last)
    [day] = build_days(timesheet, dated_punches, [work_date], now)

    cooldown_ends_at = last.punch.server_time + PUNCH_COOLDOWN if last else now
    later_shifts = (
        shift for shift in timesheet.ordered_shifts if shift.date > work_date and shift.end > now
    )
    return ClockState(
        day=day,
        status=get_clock_status(day),
        suggested_kind=suggested_kind,
        last_punch=last.punch if last else None,
        cooldown_ends_at=cooldown_ends_at if cooldown_ends_at > now else None,
        next_shift=next(later_shifts, None),
    )
