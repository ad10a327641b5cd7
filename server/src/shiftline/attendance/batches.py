"""Calculates the days of many employees in bounded memory."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime
from uuid import UUID

from shiftline.attendance.rules.days import DayResult, calculate_days
from shiftline.attendance.timesheets import load_timesheets
from shiftline.employees.models import Company, Employee

DAYS_PER_BATCH = 3000
MAX_EMPLOYEES_PER_BATCH = 500


def iterate_days(
    company: Company, employee_ids: Sequence[UUID], first_date: date, last_date: date, now: datetime
) -> Iterator[list[DayResult]]:
    """Yield each employee's days, in the order of `employee_ids`."""
    day_count = (last_date - first_date).days + 1
    batch_size = min(max(DAYS_PER_BATCH // day_count, 1), MAX_EMPLOYEES_PER_BATCH)
    for start in range(0, len(employee_ids), batch_size):
        batch = employee_ids[start : start + batch_size]
        timesheets = load_timesheets(company, Employee.id.in_(batch), first_date, last_date)
        timesheets_by_id = {timesheet.employee_id: timesheet for timesheet in timesheets}
        for employee_id in batch:
            yield calculate_days(timesheets_by_id[employee_id], first_date, last_date, now)
