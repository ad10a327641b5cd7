"""Sends the live update, notification and mail for each change to a request."""

from datetime import datetime

from shiftline.approvals.mail import queue_approval_mail, queue_decision_mail
from shiftline.approvals.models import EmployeeRequest, RequestStatus
from shiftline.core.events import queue_invalidation
from shiftline.employees.models import Employee
from shiftline.notifications.models import Notification, NotificationKind
from shiftline.notifications.service import (
    add_notification,
    delete_request_notifications,
    mark_notifications_read,
)


def queue_request_refresh(request: EmployeeRequest) -> None:
    queue_invalidation(["requests", "today"], [request.employee_id, request.approver_id])


def send_notification(
    request: EmployeeRequest, recipient: Employee, kind: NotificationKind, now: datetime
) -> None:
    other_person = request.approver if recipient.id == request.employee_id else request.employee
    add_notification(
        Notification(
            recipient_id=recipient.id,
            kind=kind,
            person_name=other_person.display_name,
            request_id=request.id,
            request_type=request.type,
            work_date=request.work_date,
            created_at=now,
        )
    )
    queue_request_refresh(request)


def send_submission_notification(request: EmployeeRequest, now: datetime) -> None:
    send_notification(request, request.approver, NotificationKind.REQUEST_SUBMITTED, now)
    queue_approval_mail(request)


def send_reassignment_notification(
    request: EmployeeRequest, previous_approver: Employee, now: datetime
) -> None:
    # The previous approver can no longer open the request.
    delete_request_notifications(previous_approver.id, request.id)
    queue_invalidation(["requests"], [previous_approver.id])
    send_notification(request, request.approver, NotificationKind.REQUEST_ASSIGNED, now)
    queue_approval_mail(request)


def send_decision_notification(request: EmployeeRequest, now: datetime) -> None:
    is_approved = request.status is RequestStatus.APPROVED
    kind = NotificationKind.REQUEST_APPROVED if is_approved else NotificationKind.REQUEST_REJECTED
    mark_notifications_read(request.approver_id, request.id)
    send_notification(request, request.employee, kind, now)
    queue_decision_mail(request)


def send_withdrawal_notification(request: EmployeeRequest, now: datetime) -> None:
    mark_notifications_read(request.approver_id, request.id)
    send_notification(request, request.approver, NotificationKind.REQUEST_WITHDRAWN, now)
