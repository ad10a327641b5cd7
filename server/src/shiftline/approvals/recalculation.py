"""Recalculates stored leave after its roster or its holidays change."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import selectinload

from shiftline.approvals.leave import apply_plan, load_rosters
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
    LeaveSpan,
    RequestStatus,
    RequestType,
)
from shiftline.approvals.notifications import queue_request_refresh
from shiftline.attendance.models import ApprovedInterval
from shiftline.attendance.timesheets import NEIGHBOR_RANGE
from shiftline.core.database import db
from shiftline.core.dates import get_day_start, get_local_date
from shiftline.employees.models import Company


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
    """Return, in order of approval, the leave on these dates and their neighbors."""
    return db.session.scalars(
        select(EmployeeRequest)
        .where(
            EmployeeRequest.employee_id.in_(employee_ids),
            EmployeeRequest.type == RequestType.LEAVE,
            EmployeeRequest.status == RequestStatus.APPROVED,
            EmployeeRequest.last_work_date >= first_date - NEIGHBOR_RANGE,
            EmployeeRequest.work_date <= last_date + NEIGHBOR_RANGE,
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
    end = get_day_start(last_date + NEIGHBOR_RANGE, company.zone)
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
