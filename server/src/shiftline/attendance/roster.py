from collections.abc import Iterable
from datetime import date
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from shiftline.attendance.models import Shift, ShiftAssignment
from shiftline.attendance.rules.shifts import schedule_shift
from shiftline.core.database import db
from shiftline.core.events import queue_invalidation
from shiftline.employees.models import Company
from shiftline.employees.service import build_employment_condition

SNAPSHOT_COLUMNS = (
    "shift_id",
    "shift_name",
    "starts_at",
    "ends_at",
    "grace_minutes",
    "break_starts_at",
    "break_ends_at",
)

# An assignment outside the employment is ignored, not deleted, so a corrected date restores it.
IS_WITHIN_EMPLOYMENT = build_employment_condition(ShiftAssignment.date, ShiftAssignment.date)


class RosterEntry(NamedTuple):
    employee_id: UUID
    date: date
    # None is a rest day.
    shift: Shift | None


def build_snapshot(company: Company, shift: Shift | None, day: date) -> dict[str, Any]:
    if shift is None:
        return dict.fromkeys(SNAPSHOT_COLUMNS)
    scheduled = schedule_shift(shift, day, company.zone)
    return {
        "shift_id": shift.id,
        "shift_name": scheduled.name,
        "starts_at": scheduled.start,
        "ends_at": scheduled.end,
        "grace_minutes": scheduled.grace_minutes,
        "break_starts_at": scheduled.break_start,
        "break_ends_at": scheduled.break_end,
    }


def assign_shifts(company: Company, entries: Iterable[RosterEntry]) -> None:
    """Insert or replace assignments. The caller checks that the employees are the company's."""
    rows = [
        {"company_id": company.id, "employee_id": employee_id, "date": day}
        | build_snapshot(company, shift, day)
        for employee_id, day, shift in entries
    ]
    if not rows:
        return
    statement = insert(ShiftAssignment)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[ShiftAssignment.employee_id, ShiftAssignment.date],
            set_={name: statement.excluded[name] for name in SNAPSHOT_COLUMNS},
        ),
        rows,
        # Keeps rest days and working days in one batch.
        execution_options={"render_nulls": True},
    )
    queue_invalidation(["today", "attendance", "team", "requests"], [company.id])
