"""Pure functions that turn a leave period and a roster into an interval and its charges."""

from collections.abc import Container, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from shiftline.approvals.models import LeaveSpan
from shiftline.attendance.rules.records import ScheduledShift
from shiftline.attendance.rules.shifts import get_paid_overlap
from shiftline.core.dates import (
    ONE_DAY,
    ONE_MINUTE,
    get_day_start,
    get_local_date,
    get_overlap,
    list_dates,
)

SATURDAY = 5

Interval = tuple[datetime, datetime]


@dataclass(frozen=True)
class Roster:
    zone: ZoneInfo
    standard_day_minutes: int
    shifts: Mapping[date, ScheduledShift]
    holidays: Container[date]
    # The employee's last rostered date. Leave after it is charged provisionally.
    last_date: date | None
    # The last date of employment. Leave after it is not charged.
    end_date: date | None = None

    def is_provisional(self, day: date) -> bool:
        return (self.last_date or date.min) < day <= (self.end_date or date.max)

    def is_provisional_workday(self, day: date) -> bool:
        return self.is_provisional(day) and day.weekday() < SATURDAY and day not in self.holidays


class DailyCharge(NamedTuple):
    work_date: date
    minutes: int
    is_provisional: bool


@dataclass(frozen=True)
class LeavePlan:
    starts_at: datetime
    ends_at: datetime
    # In date order.
    charges: list[DailyCharge]

    @property
    def total_minutes(self) -> int:
        return sum(charge.minutes for charge in self.charges)

    @property
    def is_provisional(self) -> bool:
        return any(charge.is_provisional for charge in self.charges)


def count_paid_minutes(shift: ScheduledShift, start: datetime, end: datetime) -> int:
    return get_paid_overlap(shift, start, end) // ONE_MINUTE


def get_shift_part(shift: ScheduledShift, span: LeaveSpan) -> Interval:
    """The halves have equal paid time, and neither starts or ends inside the break."""
    if span is LeaveSpan.WHOLE_SHIFTS:
        return shift.start, shift.end
    midpoint = shift.start + count_paid_minutes(shift, shift.start, shift.end) // 2 * ONE_MINUTE
    if shift.break_start and shift.break_end:
        ends_at_break = span is LeaveSpan.FIRST_HALF and midpoint == shift.break_start
        if midpoint >= shift.break_start and not ends_at_break:
            midpoint += shift.break_end - shift.break_start
    return (shift.start, midpoint) if span is LeaveSpan.FIRST_HALF else (midpoint, shift.end)


def get_unrostered_day(roster: Roster, day: date) -> Interval:
    """Return the calendar day, less the end of a night shift that belongs to the day before."""
    start = get_day_start(day, roster.zone)
    if previous_shift := roster.shifts.get(day - ONE_DAY):
        start = max(start, previous_shift.end)
    return start, get_day_start(day + ONE_DAY, roster.zone)


def plan_day(roster: Roster, day: date, span: LeaveSpan) -> LeavePlan | None:
    """Return the whole or half shift on `day`, or None for a rest day.

    A weekend or holiday beyond the roster can still get a shift, so it is covered at no charge.
    """
    if shift := roster.shifts.get(day):
        start, end = get_shift_part(shift, span)
        minutes = count_paid_minutes(shift, start, end)
        return LeavePlan(start, end, [DailyCharge(day, minutes, is_provisional=False)])
    if not roster.is_provisional(day):
        return None
    start, end = get_unrostered_day(roster, day)
    minutes = roster.standard_day_minutes if roster.is_provisional_workday(day) else 0
    if span is not LeaveSpan.WHOLE_SHIFTS:
        midpoint = start + (end - start) / 2
        start, end = (start, midpoint) if span is LeaveSpan.FIRST_HALF else (midpoint, end)
        minutes //= 2
    return LeavePlan(start, end, [DailyCharge(day, minutes, is_provisional=True)])


def plan_shift_leave(
    roster: Roster, span: LeaveSpan, first_date: date, last_date: date
) -> LeavePlan | None:
    """Return None when every date is a rest day."""
    day_plans = [plan_day(roster, day, span) for day in list_dates(first_date, last_date)]
    plans = [plan for plan in day_plans if plan is not None]
    if not plans:
        return None
    charges = [charge for plan in plans for charge in plan.charges]
    return LeavePlan(plans[0].starts_at, plans[-1].ends_at, charges)


def plan_rest_days(roster: Roster, first_date: date, last_date: date) -> LeavePlan:
    """Cover dates without a shift, excluding the night shift that ends on `first_date`."""
    start, _ = get_unrostered_day(roster, first_date)
    _, end = get_unrostered_day(roster, last_date)
    return LeavePlan(start, end, charges=[])


def charge_day(roster: Roster, day: date, start: datetime, end: datetime) -> DailyCharge:
    if roster.is_provisional_workday(day):
        minutes = get_overlap(start, end, *get_unrostered_day(roster, day)) // ONE_MINUTE
        return DailyCharge(day, min(minutes, roster.standard_day_minutes), is_provisional=True)
    shift = roster.shifts.get(day)
    minutes = count_paid_minutes(shift, start, end) if shift else 0
    return DailyCharge(day, minutes, is_provisional=False)


def plan_exact_leave(roster: Roster, start: datetime, end: datetime) -> LeavePlan:
    # The night shift of the day before can reach into the leave.
    first_date = get_local_date(start, roster.zone) - ONE_DAY
    dates = list_dates(first_date, get_local_date(end, roster.zone))
    charges = [charge_day(roster, day, start, end) for day in dates]
    return LeavePlan(start, end, [charge for charge in charges if charge.minutes])


def subtract_intervals(plan: LeavePlan, roster: Roster, intervals: Sequence[Interval]) -> LeavePlan:
    """Remove from each charge the shift time that `intervals` already cover."""
    charges = []
    for charge in plan.charges:
        minutes = charge.minutes
        if shift := roster.shifts.get(charge.work_date):
            for start, end in intervals:
                overlap = max(start, plan.starts_at), min(end, plan.ends_at)
                minutes -= count_paid_minutes(shift, *overlap)
        charges.append(charge._replace(minutes=max(minutes, 0)))
    return LeavePlan(plan.starts_at, plan.ends_at, charges)
