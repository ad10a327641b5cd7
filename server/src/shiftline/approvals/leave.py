"""Plans a leave request by applying the leave rules to the stored roster."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from shiftline.approvals.leave_rules import (
    LeavePlan,
    Roster,
    plan_exact_leave,
    plan_shift_leave,
)
from shiftline.approvals.models import (
    EmployeeRequest,
    LeaveCharge,
    LeaveSpan,
)
from shiftline.approvals.schemas import LeavePeriod
from shiftline.approvals.validation import require_field, require_interval
from shiftline.attendance.models import ShiftAssignment
from shiftline.attendance.timesheets import load_timesheets
from shiftline.core.database import db
from shiftline.core.dates import get_local_date
from shiftline.core.errors import InvalidFieldError
from shiftline.employees.models import Company, Employee

MAX_LEAVE_DAYS = 366


def load_rosters(
    company: Company, employee_ids: Collection[UUID], first_date: date, last_date: date
) -> dict[UUID, Roster]:
    last_rostered_date = (
        select(func.max(ShiftAssignment.date))
        .where(ShiftAssignment.employee_id == Employee.id)
        .scalar_subquery()
    )
    is_selected = Employee.id.in_(employee_ids)
    rows = db.session.execute(select(Employee.id, last_rostered_date).where(is_selected))
    last_dates = dict(rows.all())
    return {
        timesheet.employee_id: Roster(
            zone=company.zone,
            standard_day_minutes=company.standard_day_minutes,
            shifts=timesheet.shifts,
            holidays=timesheet.holidays,
            last_date=last_dates[timesheet.employee_id],
            end_date=timesheet.end_date,
        )
        for timesheet in load_timesheets(company, is_selected, first_date, last_date)
    }


def get_period_dates(company: Company, period: LeavePeriod) -> tuple[date, date]:
    """Validate `period`, and return its first and last date."""
    if period.leave_span is LeaveSpan.EXACT_TIMES:
        start, end = require_interval(period.start, period.end)
        first_date = get_local_date(start, company.zone)
        last_date, end_field = get_local_date(end, company.zone), "end"
    else:
        first_date = require_field(period.work_date, "workDate")
        is_range = period.leave_span is LeaveSpan.WHOLE_SHIFTS
        last_date = period.last_work_date if is_range and period.last_work_date else first_date
        end_field = "lastWorkDate"
    if last_date < first_date:
        message = f"{end_field} {last_date} must not be before workDate {first_date}"
        raise InvalidFieldError(end_field, "endNotAfterStart", message)
    if (last_date - first_date).days >= MAX_LEAVE_DAYS:
        message = f"{end_field} must be within {MAX_LEAVE_DAYS} days of {first_date}"
        raise InvalidFieldError(end_field, "leaveTooLong", message, {"maxDays": MAX_LEAVE_DAYS})
    return first_date, last_date


def plan_leave(employee: Employee, period: LeavePeriod) -> LeavePlan:
    first_date, last_date = get_period_dates(employee.company, period)
    roster = load_rosters(employee.company, [employee.id], first_date, last_date)[employee.id]
    if period.leave_span is LeaveSpan.EXACT_TIMES:
        return plan_exact_leave(roster, *require_interval(period.start, period.end))
    plan = plan_shift_leave(roster, period.leave_span, first_date, last_date)
    if plan is None:
        message = f"workDate {first_date} to {last_date} has no shift"
        raise InvalidFieldError("workDate", "noShiftInPeriod", message)
    return plan


def apply_plan(request: EmployeeRequest, plan: LeavePlan) -> None:
    request.starts_at, request.ends_at = plan.starts_at, plan.ends_at
    request.duration_minutes, request.is_provisional = plan.total_minutes, plan.is_provisional
    request.charges = [LeaveCharge(**charge._asdict()) for charge in plan.charges]
    # Whole and half shifts keep the chosen dates, from which a recalculation starts again.
    if request.leave_span is LeaveSpan.EXACT_TIMES and plan.charges:
        request.work_date = plan.charges[0].work_date
        request.last_work_date = plan.charges[-1].work_date
