from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

from shiftline.attendance.rules.records import IntervalRecord, ScheduledShift
from shiftline.core.dates import ONE_DAY, convert_local_time, get_overlap


class ShiftPattern(Protocol):
    @property
    def name(self) -> str: ...
    @property
    def start(self) -> time: ...
    @property
    def end(self) -> time: ...
    @property
    def grace_minutes(self) -> int: ...
    @property
    def break_start(self) -> time | None: ...
    @property
    def break_end(self) -> time | None: ...


def schedule_shift(pattern: ShiftPattern, day: date, zone: ZoneInfo) -> ScheduledShift:
    """Convert each boundary to UTC separately, because DST can change the offset between them."""

    def convert_later_time(local_time: time) -> datetime:
        is_next_day = local_time <= pattern.start
        return convert_local_time(day + ONE_DAY if is_next_day else day, local_time, zone)

    start = convert_local_time(day, pattern.start, zone)
    break_start = break_end = None
    if pattern.break_start is not None and pattern.break_end is not None:
        starts_with_break = pattern.break_start == pattern.start
        break_start = start if starts_with_break else convert_later_time(pattern.break_start)
        break_end = convert_later_time(pattern.break_end)
    # A start in the hour that DST skips can convert to an instant after the end.
    end = max(start, convert_later_time(pattern.end))
    return ScheduledShift(
        day, pattern.name, start, end, pattern.grace_minutes, break_start, break_end
    )


def subtract_break(shift: ScheduledShift | None, start: datetime, end: datetime) -> timedelta:
    """Return the length of an interval less its overlap with the shift's unpaid break."""
    if shift is None or shift.break_start is None or shift.break_end is None:
        return end - start
    return end - start - get_overlap(start, end, shift.break_start, shift.break_end)


def get_paid_overlap(shift: ScheduledShift, start: datetime, end: datetime) -> timedelta:
    """Return the part of an interval that is inside the shift and outside its break."""
    start = max(start, shift.start)
    return subtract_break(shift, start, max(start, min(end, shift.end)))


def get_expected_interval(
    shift: ScheduledShift, leaves: Iterable[IntervalRecord]
) -> tuple[datetime, datetime] | None:
    """Return the shift less any leave at its start or end, or None if leave covers it."""
    absences = [(leave.start, leave.end) for leave in leaves]
    start, end = shift.start, shift.end
    starts_with_leave = any(first <= start < last for first, last in absences)
    ends_with_leave = any(first < end <= last for first, last in absences)
    # The break extends only a boundary that leave moves.
    if shift.break_start and shift.break_end:
        absences.append((shift.break_start, shift.break_end))

    if starts_with_leave:
        for first, last in sorted(absences):
            if first <= start < last:
                start = last
    if ends_with_leave:
        for first, last in sorted(absences, key=lambda absence: absence[1], reverse=True):
            if first < end <= last:
                end = first
    return (start, end) if start < end else None
