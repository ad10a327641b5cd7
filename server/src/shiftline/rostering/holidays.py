from datetime import date

from sqlalchemy import func, select

from shiftline.approvals.recalculation import recalculate_leave
from shiftline.attendance.models import Holiday, ShiftAssignment
from shiftline.attendance.roster import IS_WITHIN_EMPLOYMENT
from shiftline.core.database import db
from shiftline.core.errors import InvalidFieldError
from shiftline.core.events import queue_invalidation
from shiftline.employees.models import Company, Employee
from shiftline.employees.service import lock_company
from shiftline.rostering.schemas import HolidayInput


def list_holidays(first_date: date, last_date: date) -> list[Holiday]:
    statement = select(Holiday).where(Holiday.date.between(first_date, last_date))
    return list(db.session.scalars(statement.order_by(Holiday.date)))


def count_rostered_employees(day: date) -> int:
    statement = select(func.count(ShiftAssignment.shift_id)).join(Employee)
    return db.session.scalars(
        statement.where(ShiftAssignment.date == day, IS_WITHIN_EMPLOYMENT)
    ).one()


def save_holiday(company: Company, holiday: Holiday | None, holiday_input: HolidayInput) -> Holiday:
    """Create a holiday, or update `holiday`."""
    lock_company()
    day = holiday_input.date
    if any(other is not holiday for other in list_holidays(day, day)):
        raise InvalidFieldError("date", "holidayDateTaken", f"date {day} is already a holiday")
    changed_dates = {day, holiday.date} if holiday else {day}
    holiday = holiday or Holiday()
    holiday.name, holiday.date = holiday_input.name, day
    db.session.add(holiday)
    finish_holiday_change(company, changed_dates)
    return holiday


def delete_holiday(company: Company, holiday: Holiday) -> None:
    db.session.delete(holiday)
    finish_holiday_change(company, {holiday.date})


def finish_holiday_change(company: Company, dates: set[date]) -> None:
    employee_ids = db.session.scalars(select(Employee.id)).all()
    for day in dates:
        recalculate_leave(company, employee_ids, day, day)
    queue_invalidation(["today", "attendance", "requests"], [company.id])
