"""An administrator's view of one work date: every stored punch, voided ones included."""

from datetime import date

from sqlalchemy import select

from shiftline.attendance.models import Punch
from shiftline.attendance.rules.days import DayResult
from shiftline.attendance.rules.work_dates import find_work_date
from shiftline.attendance.timesheets import NEIGHBOR_RANGE, load_timesheet
from shiftline.core.database import db
from shiftline.core.dates import ONE_DAY, get_day_start
from shiftline.employees.models import Employee


def list_punches(employee: Employee, day: DayResult) -> list[Punch]:
    """A voided punch from the app is listed on the date that it would get on its own."""
    timesheet = load_timesheet(employee, day.date, day.date)
    counted_ids = {punch.id for punch in day.punches}

    def get_work_date(punch: Punch) -> date:
        return punch.work_date or find_work_date(timesheet, punch.kind, punch.server_time, None)

    start = get_day_start(day.date - NEIGHBOR_RANGE, timesheet.zone)
    end = get_day_start(day.date + NEIGHBOR_RANGE + ONE_DAY, timesheet.zone)
    punches = db.session.scalars(
        select(Punch)
        .where(Punch.employee_id == employee.id, Punch.server_time.between(start, end))
        .order_by(Punch.server_time)
    )
    return [
        punch
        for punch in punches
        if punch.id in counted_ids or (punch.voided_at and get_work_date(punch) == day.date)
    ]
