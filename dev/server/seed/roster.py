from collections.abc import Iterable
from datetime import date, time
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import insert

from seed.context import HISTORY, ROSTER_HORIZON, SeedContext
from seed.employees import Team, get_account
from shiftline.attendance.models import Holiday, Shift, ShiftAssignment
from shiftline.attendance.roster import build_snapshot
from shiftline.core.database import db
from shiftline.core.dates import list_dates
from shiftline.employees.models import Company

# Start, end, break start and break end.
SHIFT_TIMES = {
    "Day shift": (time(9), time(18), time(12), time(13)),
    "Morning shift": (time(6), time(14), time(10), time(10, 30)),
    "Evening shift": (time(14), time(22), time(18), time(18, 30)),
    "Night shift": (time(22), time(6), time(2), time(2, 30)),
}

HOLIDAY_NAMES = {
    (1, 1): "New Year's Day",
    (2, 28): "Peace Memorial Day",
    (4, 4): "Children's Day",
    (5, 1): "Labour Day",
    (9, 28): "Teachers' Day",
    (10, 10): "National Day",
    (12, 25): "Constitution Day",
}


class RosterEntry(NamedTuple):
    employee_id: UUID
    date: date
    # None is a rest day.
    shift: Shift | None


def assign_shifts(company: Company, entries: Iterable[RosterEntry]) -> None:
    """Insert the roster of employees who have no assignments yet."""
    rows = [
        {"company_id": company.id, "employee_id": employee_id, "date": day}
        | build_snapshot(company, shift, day)
        for employee_id, day, shift in entries
    ]
    if rows:
        # `render_nulls` keeps rest days and working days in one batch.
        db.session.execute(insert(ShiftAssignment), rows, execution_options={"render_nulls": True})


def create_shift(name: str) -> Shift:
    start, end, break_start, break_end = SHIFT_TIMES[name]
    return Shift(
        name=name,
        start=start,
        end=end,
        grace_minutes=5,
        break_start=break_start,
        break_end=break_end,
    )


def is_working_day(team: Team, member_index: int, day: date) -> bool:
    """Day staff rest at weekends. The lines run every day, with staggered rest days."""
    if (day.month, day.day) in HOLIDAY_NAMES:
        return False
    offset = 0 if team.shift_name == "Day shift" else member_index
    return (day.weekday() + offset) % 7 < 5


def seed_roster(context: SeedContext, teams: list[Team]) -> None:
    dates = list_dates(context.today - HISTORY, context.today + ROSTER_HORIZON)
    shifts = {team.shift_name: create_shift(team.shift_name) for team in teams}
    db.session.add_all(shifts.values())
    db.session.add_all(
        Holiday(date=day, name=HOLIDAY_NAMES[day.month, day.day])
        for day in dates
        if (day.month, day.day) in HOLIDAY_NAMES
    )
    db.session.flush()

    entries = [
        RosterEntry(
            context.employees[get_account(name)].id,
            day,
            shifts[team.shift_name] if is_working_day(team, index, day) else None,
        )
        for team in teams
        for index, name in enumerate([team.leader, *team.members])
        for day in dates
    ]
    assign_shifts(context.company, entries)
