from sqlalchemy import select

from shiftline.attendance.models import ShiftAssignment
from shiftline.core.database import db


def list_assignments(employee):
    statement = select(ShiftAssignment).filter_by(employee_id=employee.id)
    return db.session.scalars(statement.order_by(ShiftAssignment.date)).all()


def format_roster(employee):
    """One letter per rostered day, with a hyphen for a rest day."""
    return "".join((row.shift_name or "-")[0] for row in list_assignments(employee))


def assign_range(browser, employees, shift, first_date, last_date=None):
    values = {
        "employee_ids": ",".join(str(employee.id) for employee in employees),
        "shift": shift.id if shift else "rest",
        "first_date": first_date,
        "last_date": last_date or first_date,
    }
    return browser.post("/roster", values)
