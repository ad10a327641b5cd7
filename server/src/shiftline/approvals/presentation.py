"""Builds the responses about a request, which depend on who reads it."""

from datetime import datetime

from shiftline.approvals.balances import get_leave_balance, project_balances
from shiftline.approvals.leave import plan_leave
from shiftline.approvals.leave_kinds import get_active_leave_kind
from shiftline.approvals.models import EmployeeRequest, RequestStatus, RequestType
from shiftline.approvals.queries import list_teammate_leave
from shiftline.approvals.schemas import (
    LeaveBalance,
    LeavePreview,
    LeavePreviewQuery,
    RequestDetail,
    RequestSummary,
)
from shiftline.attendance.service import list_days
from shiftline.employees.models import Employee


def build_summary(request: EmployeeRequest, reader: Employee) -> RequestSummary:
    return RequestSummary(
        id=request.id,
        type=request.type,
        status=request.status,
        employee_id=request.employee_id,
        approver_id=request.approver_id,
        employee=request.employee,
        approver=request.approver,
        start=request.starts_at,
        end=request.ends_at,
        work_date=request.work_date,
        last_work_date=request.last_work_date,
        leave_kind=request.leave_kind.name if request.leave_kind else None,
        leave_span=request.leave_span,
        punch_kind=request.punch_kind,
        duration_minutes=request.duration_minutes,
        is_provisional=request.is_provisional,
        reason=request.reason,
        reject_reason=request.reject_reason,
        is_unread=request.is_unread_by(reader),
        created_at=request.created_at,
        decided_at=request.decided_at,
    )


def list_charged_balances(request: EmployeeRequest) -> list[LeaveBalance]:
    if request.leave_kind is None:
        return []
    years = sorted({charge.work_date.year for charge in request.charges})
    return [get_leave_balance(request.employee, request.leave_kind, year) for year in years]


def build_detail(request: EmployeeRequest, reader: Employee, now: datetime) -> RequestDetail:
    is_leave = request.type is RequestType.LEAVE
    is_pending = request.status is RequestStatus.PENDING
    is_requester = reader.id == request.employee_id
    # After a decision the requester can move to a team that the approver does not lead.
    shows_teammates = is_leave and is_pending and not is_requester
    work_date = request.work_date
    return RequestDetail(
        **dict(build_summary(request, reader)),
        events=request.events,
        attachments=request.attachments,
        can_decide=is_pending and reader.id == request.approver_id,
        can_withdraw=is_pending and is_requester,
        balances=list_charged_balances(request),
        teammate_leave=list_teammate_leave(request) if shows_teammates else None,
        day=None if is_leave else list_days(request.employee, work_date, work_date, now)[0],
    )


def build_leave_preview(employee: Employee, query: LeavePreviewQuery) -> LeavePreview:
    leave_kind = get_active_leave_kind(query.leave_kind)
    plan = plan_leave(employee, query)
    return LeavePreview(
        start=plan.starts_at,
        end=plan.ends_at,
        duration_minutes=plan.total_minutes,
        is_provisional=plan.is_provisional,
        balances=project_balances(employee, leave_kind, plan.charges),
    )
