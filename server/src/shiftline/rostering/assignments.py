"""Writes the roster with set-based SQL, so that a large change costs the web worker no CPU."""

from collections.abc import Mapping
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, Values, cast, column, func, select, true, update
from sqlalchemy.dialects.postgresql import insert

from shiftline.approvals.recalculation import recalculate_leave
from shiftline.attendance.models import Shift, ShiftAssignment
from shiftline.attendance.roster import IS_WITHIN_EMPLOYMENT, SNAPSHOT_COLUMNS, build_snapshot
from shiftline.core.database import db
from shiftline.core.dates import ONE_DAY
from shiftline.core.errors import ConflictError
from shiftline.core.events import queue_invalidation
from shiftline.employees.models import Company, Employee
from shiftline.employees.service import build_employment_condition

ShiftsByDate = Mapping[date, Shift | None]


def select_snapshots(company: Company, shifts_by_date: ShiftsByDate) -> Subquery:
    """Return a table with one row per date, in the columns of `ShiftAssignment`."""
    columns = [ShiftAssignment.__table__.c[name] for name in ("date", *SNAPSHOT_COLUMNS)]
    snapshots = [
        build_snapshot(company, shift, day) | {"date": day} for day, shift in shifts_by_date.items()
    ]
    rows = Values(*(column(source.name, source.type) for source in columns), name="snapshots").data(
        [tuple(snapshot[source.name] for source in columns) for snapshot in snapshots]
    )
    # Without the casts, a column that is NULL in every row would be text.
    casts = [cast(rows.c[source.name], source.type).label(source.name) for source in columns]
    return select(*casts).subquery()


def write_assignments(
    company: Company, condition: ColumnElement[bool], shifts_by_date: ShiftsByDate
) -> int:
    """Roster the employees that match `condition` on their days of employment. Return the count."""
    snapshots = select_snapshots(company, shifts_by_date)
    rows = (
        select(func.gen_random_uuid(), Employee.company_id, Employee.id, *snapshots.c)
        .join(snapshots, true())
        .where(
            # The company scope does not filter an INSERT.
            Employee.company_id == company.id,
            condition,
            build_employment_condition(snapshots.c.date, snapshots.c.date),
        )
        .order_by(Employee.id, snapshots.c.date)
    )
    statement = insert(ShiftAssignment).from_select(
        ["id", "company_id", "employee_id", *snapshots.c.keys()], rows
    )
    result: Any = db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[ShiftAssignment.employee_id, ShiftAssignment.date],
            set_={name: statement.excluded[name] for name in SNAPSHOT_COLUMNS},
        ),
        execution_options={"preserve_rowcount": True},
    )
    finish_roster_change(company, condition, min(shifts_by_date), max(shifts_by_date))
    return int(result.rowcount)


def refresh_future_assignments(company: Company, shift: Shift, now: datetime) -> None:
    """Apply an edit of `shift` to its assignments that have not started."""
    is_future = (
        (ShiftAssignment.shift_id == shift.id)
        & (ShiftAssignment.date >= now.date() - ONE_DAY)
        & (ShiftAssignment.starts_at > now)
    )
    dates = db.session.scalars(select(ShiftAssignment.date).where(is_future).distinct()).all()
    if not dates:
        return
    snapshots = select_snapshots(company, dict.fromkeys(dates, shift))
    db.session.execute(
        update(ShiftAssignment)
        .where(is_future, ShiftAssignment.date == snapshots.c.date)
        .values({name: snapshots.c[name] for name in SNAPSHOT_COLUMNS}),
        execution_options={"synchronize_session": False},
    )
    finish_roster_change(company, true(), min(dates), max(dates))


def finish_roster_change(
    company: Company, condition: ColumnElement[bool], first_date: date, last_date: date
) -> None:
    check_no_overlap(condition, first_date, last_date)
    employee_ids: list[UUID] = list(db.session.scalars(select(Employee.id).where(condition)))
    recalculate_leave(company, employee_ids, first_date, last_date)
    queue_invalidation(["today", "attendance", "team", "requests"], [company.id])


def check_no_overlap(condition: ColumnElement[bool], first_date: date, last_date: date) -> None:
    """A shift lasts at most 24 hours, so only the next day's shift can overlap it."""
    next_start = func.lead(ShiftAssignment.starts_at).over(
        partition_by=ShiftAssignment.employee_id, order_by=ShiftAssignment.date
    )
    shifts = (
        select(
            ShiftAssignment.employee_id,
            ShiftAssignment.date,
            ShiftAssignment.shift_name,
            (ShiftAssignment.ends_at > next_start).label("overlaps"),
        )
        .join(Employee)
        .where(
            condition,
            IS_WITHIN_EMPLOYMENT,
            ShiftAssignment.date.between(first_date - ONE_DAY, last_date + ONE_DAY),
        )
        .subquery()
    )
    overlap = db.session.execute(select(shifts).where(shifts.c["overlaps"]).limit(1)).first()
    if overlap:
        name = db.session.get_one(Employee, overlap.employee_id).display_name
        raise ConflictError(
            "shiftsOverlap",
            f"The shift of employee {overlap.employee_id} on {overlap.date} overlaps the next one",
            {"name": name, "shift": overlap.shift_name, "date": overlap.date},
        )
