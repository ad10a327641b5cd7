"""The figures that payroll needs in addition to a day's attendance result. Pure functions."""

from datetime import datetime
from itertools import pairwise

from shiftline.attendance.rules.days import Anomaly, DayResult, truncate_to_minute
from shiftline.attendance.rules.records import PunchKind
from shiftline.core.dates import ONE_MINUTE, get_overlap
from shiftline.payroll.schemas import DayProblem


def count_absent_minutes(day: DayResult) -> int:
    """Return the shift less its leave, once it has ended without a punch."""
    is_absent = not day.punches and Anomaly.MISSING_OUT in day.anomalies
    return day.scheduled_minutes - day.leave_minutes if is_absent else 0


def count_holiday_worked_minutes(day: DayResult) -> int:
    return day.worked_minutes if day.holiday else 0


def count_rest_day_overtime_minutes(day: DayResult) -> int:
    return 0 if day.shift or day.holiday else day.overtime_minutes


def count_holiday_overtime_minutes(day: DayResult) -> int:
    return day.overtime_minutes if day.holiday else 0


def list_clocked_intervals(day: DayResult) -> list[tuple[datetime, datetime]]:
    """Return the time from the first in to the last out, less each gap from an out to an in."""
    if day.in_at is None or day.out_at is None:
        return []
    return [
        (truncate_to_minute(first.server_time), truncate_to_minute(second.server_time))
        for first, second in pairwise(day.punches)
        if day.in_at <= first.server_time
        and second.server_time <= day.out_at
        and (first.kind, second.kind) != (PunchKind.OUT, PunchKind.IN)
    ]


def count_unclocked_overtime_minutes(day: DayResult) -> int:
    clocked_minutes = sum(
        get_overlap(overtime.start, overtime.end, start, end) // ONE_MINUTE
        for overtime in day.overtimes
        for start, end in list_clocked_intervals(day)
    )
    return day.overtime_minutes - clocked_minutes


def find_day_problem(day: DayResult) -> DayProblem | None:
    """Return why the day's figures may be wrong. Lateness is a fact, so it is no problem."""
    if count_absent_minutes(day):
        return DayProblem.ABSENT
    # The anomalies would miss these two on a day with no shift.
    if day.out_at and day.in_at is None:
        return DayProblem.MISSING_IN
    if day.in_at and day.out_at is None and not day.is_clocked_in:
        return DayProblem.MISSING_OUT
    if count_unclocked_overtime_minutes(day):
        return DayProblem.UNCLOCKED_OVERTIME
    return None
