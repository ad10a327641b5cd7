"""Turns a timesheet into one result per work date."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from shiftline.attendance.rules.records import (
    IntervalRecord,
    PunchKind,
    PunchRecord,
    ScheduledShift,
    Timesheet,
)
from shiftline.attendance.rules.shifts import (
    get_expected_interval,
    get_paid_overlap,
    subtract_break,
)
from shiftline.attendance.rules.work_dates import (
    DatedPunch,
    assign_work_dates,
    find_claimed_work_date,
    is_open_in,
)
from shiftline.core.dates import (
    ONE_DAY,
    ONE_MINUTE,
    ZERO_DURATION,
    get_day_start,
    list_dates,
)

EARLIEST_INSTANT = datetime.min.replace(tzinfo=UTC)


class Anomaly(StrEnum):
    LATE = "late"
    MISSING_IN = "missingIn"
    EARLY_DEPARTURE = "earlyDeparture"
    MISSING_OUT = "missingOut"


@dataclass(frozen=True)
class DayInterval:
    """Approved leave or overtime. `minutes` is the part that counts on this work date."""

    request_id: UUID
    leave_kind_name: str | None
    start: datetime
    end: datetime
    minutes: int


@dataclass
class DayResult:
    date: date
    shift: ScheduledShift | None
    holiday: str | None
    punches: list[PunchRecord]
    leaves: list[DayInterval]
    overtimes: list[DayInterval]
    # Whether the day's last punch is an in that an out could still close.
    is_clocked_in: bool
    # The shift less leave. None without a shift, and when leave covers it.
    expected_start: datetime | None = None
    expected_end: datetime | None = None
    in_at: datetime | None = None
    out_at: datetime | None = None
    anomalies: list[Anomaly] = field(default_factory=list)
    late_minutes: int = 0
    early_minutes: int = 0
    scheduled_minutes: int = 0
    worked_minutes: int = 0
    leave_minutes: int = 0
    overtime_minutes: int = 0


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)


def find_first_in(punches: list[PunchRecord]) -> datetime | None:
    for punch in punches:
        if punch.kind is PunchKind.IN:
            return punch.server_time
    return None


def find_last_out(punches: list[PunchRecord], expected_end: datetime | None) -> datetime | None:
    """An out before `expected_end` that is followed by an in is a break, not the day's out."""
    is_followed_by_in = False
    for punch in reversed(punches):
        if punch.kind is PunchKind.IN:
            is_followed_by_in = True
        elif not (is_followed_by_in and expected_end and punch.server_time < expected_end):
            return punch.server_time
    return None


def calculate_worked_time(day: DayResult, now: datetime) -> timedelta:
    """Consecutive ins count from the first, and consecutive outs to the last.

    Seconds are dropped from each punch, so that the result agrees with the times that are shown.
    """
    worked_time = ZERO_DURATION
    counted_until = None
    previous_kind = None
    for punch in day.punches:
        punch_time = truncate_to_minute(punch.server_time)
        if punch.kind is PunchKind.IN and previous_kind is not PunchKind.IN:
            counted_until = punch_time
        elif punch.kind is PunchKind.OUT and counted_until:
            worked_time += subtract_break(day.shift, counted_until, punch_time)
            counted_until = punch_time
        previous_kind = punch.kind
    if day.is_clocked_in and counted_until and counted_until < now:
        worked_time += subtract_break(day.shift, counted_until, now)
    return worked_time


def add_anomalies(day: DayResult, now: datetime) -> None:
    if not (day.shift and day.expected_start and day.expected_end):
        return
    arrival = truncate_to_minute(day.in_at or now)
    if arrival > day.expected_start + day.shift.grace_minutes * ONE_MINUTE:
        if day.in_at is None:
            day.anomalies.append(Anomaly.MISSING_IN)
        else:
            day.anomalies.append(Anomaly.LATE)
            day.late_minutes = (arrival - day.expected_start) // ONE_MINUTE
    if now > day.expected_end:
        if day.out_at is None:
            day.anomalies.append(Anomaly.MISSING_OUT)
        elif day.out_at < day.expected_end:
            day.anomalies.append(Anomaly.EARLY_DEPARTURE)
            day.early_minutes = (day.expected_end - truncate_to_minute(day.out_at)) // ONE_MINUTE


def build_day_interval(interval: IntervalRecord, duration: timedelta) -> DayInterval:
    return DayInterval(
        interval.request_id,
        interval.leave_kind_name,
        interval.start,
        interval.end,
        duration // ONE_MINUTE,
    )


def overlaps_calendar_date(interval: IntervalRecord, day: date, zone: ZoneInfo) -> bool:
    day_start, day_end = get_day_start(day, zone), get_day_start(day + ONE_DAY, zone)
    return interval.start < day_end and interval.end > day_start


def group_leaves(timesheet: Timesheet, dates: list[date]) -> dict[date, list[DayInterval]]:
    """Leave shows on each shift that it overlaps, or else on its rest days with no time.

    Where two leaves overlap, the shared time counts for the one that starts first.
    """
    leaves_by_date = defaultdict(list)
    counted_until = EARLIEST_INSTANT
    for leave in sorted(timesheet.leaves, key=lambda leave: leave.start):
        start = max(leave.start, counted_until)
        counted_until = max(leave.end, counted_until)
        durations = {
            shift.date: duration
            for shift in timesheet.shifts.values()
            if (duration := get_paid_overlap(shift, start, leave.end))
        }
        if not durations:
            durations = {
                day: ZERO_DURATION
                for day in dates
                if day not in timesheet.shifts
                and overlaps_calendar_date(leave, day, timesheet.zone)
            }
        for day, duration in durations.items():
            leaves_by_date[day].append(build_day_interval(leave, duration))
    return leaves_by_date


def group_overtimes(
    timesheet: Timesheet, dated_punches: list[DatedPunch]
) -> dict[date, list[DayInterval]]:
    """Overtime belongs to the work date of an in at its start."""
    overtimes_by_date = defaultdict(list)
    for overtime in timesheet.overtimes:
        day = find_claimed_work_date(timesheet, dated_punches, PunchKind.IN, overtime.start)
        overtimes_by_date[day].append(build_day_interval(overtime, overtime.end - overtime.start))
    return overtimes_by_date


def complete_day(day: DayResult, timesheet: Timesheet, now: datetime) -> None:
    """Fill in the fields that derive from the day's shift, punches and intervals."""
    if shift := day.shift:
        day.scheduled_minutes = subtract_break(shift, shift.start, shift.end) // ONE_MINUTE
        if expected_interval := get_expected_interval(shift, timesheet.leaves):
            day.expected_start, day.expected_end = expected_interval
    day.in_at = find_first_in(day.punches)
    day.out_at = find_last_out(day.punches, day.expected_end)
    day.worked_minutes = calculate_worked_time(day, now) // ONE_MINUTE
    day.leave_minutes = sum(leave.minutes for leave in day.leaves)
    day.overtime_minutes = sum(overtime.minutes for overtime in day.overtimes)
    if timesheet.is_employed(day.date):
        add_anomalies(day, now)


def build_days(
    timesheet: Timesheet, dated_punches: list[DatedPunch], dates: list[date], now: datetime
) -> list[DayResult]:
    leaves_by_date = group_leaves(timesheet, dates)
    overtimes_by_date = group_overtimes(timesheet, dated_punches)

    punches_by_date = defaultdict(list)
    for punch, work_date in dated_punches:
        punches_by_date[work_date].append(punch)
    is_open = dated_punches and is_open_in(timesheet, dated_punches[-1], now)
    open_date = dated_punches[-1].work_date if is_open else None

    days = [
        DayResult(
            date=day,
            shift=timesheet.shifts.get(day),
            holiday=timesheet.holidays.get(day),
            punches=punches_by_date.get(day, []),
            leaves=leaves_by_date.get(day, []),
            overtimes=overtimes_by_date.get(day, []),
            is_clocked_in=day == open_date,
        )
        for day in dates
    ]
    for result in days:
        complete_day(result, timesheet, now)
    return days


def calculate_days(
    timesheet: Timesheet, first_date: date, last_date: date, now: datetime
) -> list[DayResult]:
    """Return a result for every date from `first_date` to `last_date` inclusive."""
    return build_days(
        timesheet, assign_work_dates(timesheet), list_dates(first_date, last_date), now
    )
