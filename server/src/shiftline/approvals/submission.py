"""Validates and stores a new request."""

from datetime import date, datetime, timedelta

from shiftline.approvals.approvers import find_approver, set_has_assigned_requests
from shiftline.approvals.attachments import get_unattached_uploads
from shiftline.approvals.balances import check_balance
from shiftline.approvals.leave import apply_plan, get_period_dates, plan_leave
from shiftline.approvals.leave_kinds import get_active_leave_kind
from shiftline.approvals.models import EmployeeRequest, RequestEventKind, RequestType
from shiftline.approvals.notifications import send_submission_notification
from shiftline.approvals.schemas import RequestBody
from shiftline.approvals.validation import (
    check_draft_is_unused,
    check_no_overlap,
    require_field,
    require_interval,
)
from shiftline.attendance.rules.records import PunchKind
from shiftline.attendance.rules.work_dates import assign_work_dates, find_claimed_work_date
from shiftline.attendance.service import check_punch_time
from shiftline.attendance.timesheets import load_timesheet
from shiftline.core.database import db
from shiftline.core.dates import ONE_MINUTE, get_local_date
from shiftline.core.errors import InvalidFieldError, InvalidInputError
from shiftline.core.scope import get_record
from shiftline.employees.models import Employee
from shiftline.employees.service import lock_company_shared

MAX_OVERTIME_HOURS = 12


def derive_work_date(employee: Employee, kind: PunchKind, instant: datetime) -> date:
    local_date = get_local_date(instant, employee.company.zone)
    timesheet = load_timesheet(employee, local_date, local_date)
    return find_claimed_work_date(timesheet, assign_work_dates(timesheet), kind, instant)


def build_leave(actor: Employee, body: RequestBody) -> EmployeeRequest:
    leave_kind = get_active_leave_kind(require_field(body.leave_kind, "leaveKind"))
    first_date, last_date = get_period_dates(actor.company, body)
    plan = plan_leave(actor, body)
    request = EmployeeRequest(
        type=body.type,
        leave_kind=leave_kind,
        leave_span=body.leave_span,
        work_date=first_date,
        last_work_date=last_date,
    )
    apply_plan(request, plan)
    check_no_overlap(request, actor.id)
    check_balance(actor, leave_kind, plan.charges)
    return request


def build_missed_punch(actor: Employee, body: RequestBody, now: datetime) -> EmployeeRequest:
    punch_kind = require_field(body.punch_kind, "punchKind")
    time = require_field(body.start, "start")
    work_date = body.work_date or derive_work_date(actor, punch_kind, time)
    check_punch_time(actor, work_date, time, now, field="start")
    request = EmployeeRequest(
        type=body.type,
        punch_kind=punch_kind,
        starts_at=time,
        ends_at=time,
        work_date=work_date,
        last_work_date=work_date,
    )
    check_no_overlap(request, actor.id)
    return request


def build_overtime(actor: Employee, body: RequestBody) -> EmployeeRequest:
    start, end = require_interval(body.start, body.end)
    if end - start > timedelta(hours=MAX_OVERTIME_HOURS):
        message = f"end must be at most {MAX_OVERTIME_HOURS} hours after start"
        raise InvalidFieldError("end", "overtimeTooLong", message, {"maxHours": MAX_OVERTIME_HOURS})
    work_date = derive_work_date(actor, PunchKind.IN, start)
    request = EmployeeRequest(
        type=body.type,
        starts_at=start,
        ends_at=end,
        work_date=work_date,
        last_work_date=work_date,
        duration_minutes=(end - start) // ONE_MINUTE,
    )
    check_no_overlap(request, actor.id)
    return request


def build_request(actor: Employee, body: RequestBody, now: datetime) -> EmployeeRequest:
    match body.type:
        case RequestType.LEAVE:
            return build_leave(actor, body)
        case RequestType.MISSED_PUNCH:
            return build_missed_punch(actor, body, now)
        case RequestType.OVERTIME:
            return build_overtime(actor, body)


def submit_request(actor: Employee, body: RequestBody, now: datetime) -> EmployeeRequest:
    # A concurrent deactivation or transfer either precedes `find_approver` or moves this request.
    lock_company_shared()
    # This lock serializes the overlap and balance checks, and rereads a changed supervisor.
    actor = get_record(Employee, actor.id, lock=True)
    if body.assistant_message_id:
        check_draft_is_unused(actor.id, body.assistant_message_id)
    request = build_request(actor, body, now)
    approver = find_approver(actor)
    if approver is None:
        message = f"Employee {actor.id} has no active supervisor or administrator to decide"
        raise InvalidInputError("noApprover", message)

    request.attachments = get_unattached_uploads(actor, body.attachment_ids)
    request.employee, request.approver = actor, approver
    request.reason = body.reason
    request.assistant_message_id = body.assistant_message_id
    request.created_at = now
    request.add_event(RequestEventKind.SUBMITTED, actor, now)
    db.session.add(request)
    db.session.flush()
    set_has_assigned_requests(approver, True)
    send_submission_notification(request, now)
    return request
