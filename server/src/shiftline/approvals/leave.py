"""Applies the leave rules to stored rosters."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import selectinload

from shiftline.approvals.leave_rules import (
    DailyCharge,
    Interval,
    LeavePlan,
    Roster,
    plan_exact_leave,
    plan_rest_days,
    plan_shift_leave,
    subtract_intervals,
)
from shiftline.approvals.models import (
    ACTIVE_STATUSES,
    EmployeeRequest,
    LeaveCharge,
    LeaveSpan,
    RequestStatus,
    RequestType,
)
from shiftline.approvals.notifications import queue_request_refresh
from shiftline.approvals.schemas import LeavePeriod
from shiftline.approvals.validation import require_field, require_interval
from shiftline.attendance.models import ApprovedInterval, ShiftAssignment
from shiftline.attendance.timesheets import NEIGHBOUR_RANGE, load_timesheets
from shiftline.core.database import db
from shiftline.core.dates import get_day_start, get_local_date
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


def replan_request(request: EmployeeRequest, roster: Roster) -> LeavePlan:
    if request.leave_span is None or request.leave_span is LeaveSpan.EXACT_TIMES:
        return plan_exact_leave(roster, request.starts_at, request.ends_at)
    dates = request.work_date, request.last_work_date
    return plan_shift_leave(roster, request.leave_span, *dates) or plan_rest_days(roster, *dates)


def get_stored_plan(request: EmployeeRequest) -> LeavePlan:
    charges = [
        DailyCharge(charge.work_date, charge.minutes, charge.is_provisional)
        for charge in request.charges
    ]
    return LeavePlan(request.starts_at, request.ends_at, charges)


def store_plan(request: EmployeeRequest, plan: LeavePlan) -> None:
    apply_plan(request, plan)
    db.session.execute(
        update(ApprovedInterval)
        .where(ApprovedInterval.request_id == request.id)
        .values(starts_at=plan.starts_at, ends_at=plan.ends_at)
    )
    queue_request_refresh(request)


def list_boundary_dates(request: EmployeeRequest, company: Company) -> list[date]:
    return [
        request.work_date,
        request.last_work_date,
        get_local_date(request.starts_at, company.zone),
        get_local_date(request.ends_at, company.zone),
    ]


def list_approved_leave(
    employee_ids: Collection[UUID], first_date: date, last_date: date
) -> Sequence[EmployeeRequest]:
    """Return, in order of approval, the leave on these dates and their neighbours."""
    return db.session.scalars(
        select(EmployeeRequest)
        .where(
            EmployeeRequest.employee_id.in_(employee_ids),
            EmployeeRequest.type == RequestType.LEAVE,
            EmployeeRequest.status == RequestStatus.APPROVED,
            EmployeeRequest.last_work_date >= first_date - NEIGHBOUR_RANGE,
            EmployeeRequest.work_date <= last_date + NEIGHBOUR_RANGE,
        )
        .order_by(EmployeeRequest.decided_at, EmployeeRequest.id)
    ).all()


def recalculate_requests(company: Company, requests: Sequence[EmployeeRequest]) -> None:
    """Recalculate locked leave requests. A new charge stands even if it exceeds the balance.

    A moved shift can make two requests overlap. The one approved first is charged for that time.
    """
    dates = [day for request in requests for day in list_boundary_dates(request, company)]
    employee_ids = {request.employee_id for request in requests}
    rosters = load_rosters(company, employee_ids, min(dates), max(dates))
    approved = list_approved_leave(employee_ids, min(dates), max(dates))
    pending = [request for request in requests if request.status is RequestStatus.PENDING]
    locked_ids = {request.id for request in requests}

    approved_intervals: defaultdict[UUID, list[Interval]] = defaultdict(list)
    for request in [*approved, *pending]:
        roster, intervals = rosters[request.employee_id], approved_intervals[request.employee_id]
        if request.id in locked_ids:
            plan = subtract_intervals(replan_request(request, roster), roster, intervals)
            if plan != get_stored_plan(request):
                store_plan(request, plan)
        if request.status is RequestStatus.APPROVED:
            intervals.append((request.starts_at, request.ends_at))


def lock_affected_leave(
    company: Company, employee_ids: Collection[UUID], first_date: date, last_date: date
) -> Sequence[EmployeeRequest]:
    start = get_day_start(first_date, company.zone)
    end = get_day_start(last_date + NEIGHBOUR_RANGE, company.zone)
    overlaps_dates = (EmployeeRequest.work_date <= last_date) & (
        EmployeeRequest.last_work_date >= first_date
    )
    overlaps_times = (EmployeeRequest.starts_at < end) & (EmployeeRequest.ends_at > start)
    return db.session.scalars(
        select(EmployeeRequest)
        .where(
            EmployeeRequest.employee_id.in_(employee_ids),
            EmployeeRequest.type == RequestType.LEAVE,
            EmployeeRequest.status.in_(ACTIVE_STATUSES),
            # Extending the roster also turns the unrostered dates before it into rest days.
            overlaps_dates | overlaps_times | EmployeeRequest.is_provisional,
        )
        .options(selectinload(EmployeeRequest.charges))
        .order_by(EmployeeRequest.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()


def recalculate_leave(
    company: Company, employee_ids: Collection[UUID], first_date: date, last_date: date
) -> None:
    """Call after the roster or the holidays from `first_date` to `last_date` have changed."""
    if requests := lock_affected_leave(company, employee_ids, first_date, last_date):
        recalculate_requests(company, requests)
