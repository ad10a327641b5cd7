"""Changes to a stored request. Each locks its row, so that of two concurrent changes one wins."""

from datetime import datetime
from uuid import UUID

from shiftline.approvals.models import (
    EmployeeRequest,
    RequestEventKind,
    RequestStatus,
    RequestType,
)
from shiftline.approvals.notifications import (
    queue_request_refresh,
    send_decision_notification,
    send_withdrawal_notification,
)
from shiftline.approvals.queries import check_pending, get_visible_request
from shiftline.approvals.recalculation import recalculate_requests
from shiftline.approvals.schemas import DecisionBody
from shiftline.attendance.rules.records import IntervalKind, PunchSource
from shiftline.attendance.service import add_approved_interval, add_punch
from shiftline.core.errors import ForbiddenError, InvalidFieldError
from shiftline.core.scope import get_record
from shiftline.employees.models import Employee
from shiftline.notifications.service import mark_notifications_read


def apply_to_attendance(request: EmployeeRequest, now: datetime) -> None:
    if request.punch_kind is not None:
        add_punch(
            request.employee,
            kind=request.punch_kind,
            time=request.starts_at,
            work_date=request.work_date,
            source=PunchSource.REQUEST,
            reason=request.reason,
            now=now,
        )
    else:
        add_approved_interval(
            request.employee,
            kind=IntervalKind.LEAVE if request.type is RequestType.LEAVE else IntervalKind.OVERTIME,
            request_id=request.id,
            start=request.starts_at,
            end=request.ends_at,
            leave_kind_name=request.leave_kind.name if request.leave_kind else None,
        )


def close_request(
    request: EmployeeRequest, status: RequestStatus, actor: Employee, now: datetime
) -> None:
    # Loading the events flushes, so it comes before the status, which has check constraints.
    request.add_event(RequestEventKind(status), actor, now)
    request.status = status
    request.decided_at = now
    request.is_unread_by_approver = False


def decide_request(
    actor: Employee, request_id: UUID, decision: DecisionBody, now: datetime
) -> EmployeeRequest:
    request = get_record(EmployeeRequest, request_id, lock=True)
    if request.employee_id == actor.id:
        raise ForbiddenError(f"Request {request_id} is the caller's own", "ownRequest")
    if request.approver_id != actor.id:
        raise ForbiddenError(f"Request {request_id} has another approver", "notApprover")
    check_pending(request)
    status = RequestStatus(decision.status)
    if status is RequestStatus.REJECTED and not decision.reject_reason:
        message = "rejectReason must not be blank when status is 'rejected'"
        raise InvalidFieldError("rejectReason", "rejectReasonRequired", message)

    if status is RequestStatus.APPROVED and request.type is RequestType.LEAVE:
        # Subtracts the time of overlapping leave that was approved after the submission.
        recalculate_requests(actor.company, [request])
    close_request(request, status, actor, now)
    request.is_unread_by_requester = True
    if status is RequestStatus.APPROVED:
        apply_to_attendance(request, now)
    else:
        request.reject_reason = decision.reject_reason
    send_decision_notification(request, now)
    return request


def withdraw_request(actor: Employee, request_id: UUID, now: datetime) -> EmployeeRequest:
    request = get_record(EmployeeRequest, request_id, lock=True)
    if request.employee_id != actor.id:
        raise ForbiddenError(f"Request {request_id} belongs to another employee")
    check_pending(request)
    close_request(request, RequestStatus.WITHDRAWN, actor, now)
    send_withdrawal_notification(request, now)
    return request


def mark_request_read(actor: Employee, request_id: UUID, now: datetime) -> None:
    get_visible_request(actor, request_id)
    request = get_record(EmployeeRequest, request_id, lock=True)
    mark_notifications_read(actor.id, request_id)
    if not request.is_unread_by(actor):
        return
    if actor.id == request.approver_id:
        request.is_unread_by_approver = False
        request.add_event(RequestEventKind.SEEN, actor, now)
    else:
        request.is_unread_by_requester = False
    queue_request_refresh(request)
