"""Who decides a request, and what happens when that changes."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, or_, select

from shiftline.approvals.models import EmployeeRequest, RequestEventKind, RequestStatus
from shiftline.approvals.notifications import send_reassignment_notification
from shiftline.approvals.queries import check_pending
from shiftline.core.database import db
from shiftline.core.errors import ForbiddenError, InvalidFieldError
from shiftline.core.events import queue_invalidation
from shiftline.core.scope import get_record
from shiftline.employees.models import Employee, Role
from shiftline.employees.service import lock_company


def find_approver(employee: Employee) -> Employee | None:
    """Return the nearest active supervisor up the chain, else another active administrator."""
    visited_ids = {employee.id}
    supervisor_id = employee.supervisor_id
    while supervisor_id is not None and supervisor_id not in visited_ids:
        supervisor = get_record(Employee, supervisor_id)
        if supervisor.active:
            return supervisor
        visited_ids.add(supervisor_id)
        supervisor_id = supervisor.supervisor_id
    return db.session.scalar(
        select(Employee)
        .where(Employee.role == Role.ADMIN, Employee.active, Employee.id != employee.id)
        .order_by(Employee.account)
        .limit(1)
    )


def set_has_assigned_requests(approver: Employee, has_assigned_requests: bool) -> None:
    """The flag makes an employee a supervisor, so a change refreshes their profile."""
    if approver.has_assigned_requests != has_assigned_requests:
        approver.has_assigned_requests = has_assigned_requests
        queue_invalidation(["profile", "apps"], [approver.id])


def change_approver(request: EmployeeRequest, approver: Employee, now: datetime) -> None:
    previous_approver = request.approver
    if approver.id == previous_approver.id:
        return
    request.approver = approver
    request.is_unread_by_approver = True
    request.add_event(RequestEventKind.REASSIGNED, approver, now)
    db.session.flush()

    has_other_requests = db.session.scalar(
        select(exists().where(EmployeeRequest.approver_id == previous_approver.id))
    )
    set_has_assigned_requests(previous_approver, bool(has_other_requests))
    set_has_assigned_requests(approver, True)
    send_reassignment_notification(request, previous_approver, now)


def reassign_request(
    actor: Employee, request_id: UUID, approver_id: UUID, now: datetime
) -> EmployeeRequest:
    if actor.role is not Role.ADMIN:
        raise ForbiddenError(f"Role {actor.role} may not reassign a request")
    lock_company()
    request = get_record(EmployeeRequest, request_id, lock=True)
    check_pending(request)
    # The caller may have loaded the approver before a concurrent deactivation.
    approver = get_record(Employee, approver_id, lock=True)
    if not approver.active or approver.id == request.employee_id:
        message = f"approverId {approver_id} must be an active employee other than the requester"
        raise InvalidFieldError("approverId", "invalidApprover", message)
    change_approver(request, approver, now)
    return request


def move_pending_requests(changed_employee_ids: Collection[UUID], now: datetime) -> None:
    """Call after `lock_company`, with the employees whose `supervisor_id` or `active` has changed.

    A request stays where it is when no one else can decide it.
    """
    deactivated_ids = select(Employee.id).where(
        Employee.id.in_(changed_employee_ids), ~Employee.active
    )
    requester_ids = select(Employee.id).where(
        or_(Employee.id.in_(changed_employee_ids), Employee.supervisor_id.in_(deactivated_ids))
    )
    requests = db.session.scalars(
        select(EmployeeRequest)
        .where(
            EmployeeRequest.status == RequestStatus.PENDING,
            or_(
                EmployeeRequest.employee_id.in_(requester_ids),
                EmployeeRequest.approver_id.in_(deactivated_ids),
            ),
        )
        .order_by(EmployeeRequest.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    for request in requests:
        approver = find_approver(request.employee)
        if approver is not None:
            change_approver(request, approver, now)
