from datetime import datetime

from sqlalchemy import func, select

from shiftline.attendance.models import Shift, ShiftAssignment
from shiftline.core.database import db
from shiftline.core.errors import ConflictError, InvalidFieldError
from shiftline.employees.models import Company
from shiftline.employees.service import lock_company
from shiftline.rostering.assignments import refresh_future_assignments
from shiftline.rostering.schemas import ShiftInput


def list_shifts() -> list[Shift]:
    return list(db.session.scalars(select(Shift).order_by(Shift.start, Shift.name)))


def save_shift(
    company: Company, shift: Shift | None, shift_input: ShiftInput, now: datetime
) -> Shift:
    """Create a shift, or update `shift` and its assignments that have not started."""
    lock_company()
    has_name = func.lower(Shift.name) == func.lower(shift_input.name)
    if db.session.scalar(select(Shift).where(has_name)) not in (None, shift):
        message = f"name {shift_input.name!r} belongs to another shift"
        raise InvalidFieldError("name", "shiftNameTaken", message)
    shift = shift or Shift()
    for name, value in shift_input:
        setattr(shift, name, value)
    db.session.add(shift)
    db.session.flush()
    refresh_future_assignments(company, shift, now)
    return shift


def delete_shift(shift: Shift) -> None:
    lock_company()
    assignments = select(ShiftAssignment.id).where(ShiftAssignment.shift_id == shift.id)
    if db.session.scalar(assignments.limit(1)):
        raise ConflictError("shiftInUse", f"Shift {shift.id} is on the roster")
    db.session.delete(shift)
