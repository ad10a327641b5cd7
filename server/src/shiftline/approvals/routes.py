from uuid import UUID

from apiflask import APIBlueprint

from shiftline.approvals import queries, submission, transitions
from shiftline.approvals.balances import list_leave_balances
from shiftline.approvals.presentation import build_detail, build_leave_preview, build_summary
from shiftline.approvals.schemas import (
    DecisionBody,
    LeaveBalanceList,
    LeaveBalanceQuery,
    LeavePreview,
    LeavePreviewQuery,
    RequestBody,
    RequestDetail,
    RequestListQuery,
    RequestPage,
)
from shiftline.auth.routing import route
from shiftline.core.clock import get_current_time
from shiftline.core.dates import get_local_date
from shiftline.employees.models import Employee

blueprint = APIBlueprint("approvals", __name__)


@route(blueprint, "GET", "/requests")
def list_requests(actor: Employee, query: RequestListQuery) -> RequestPage:
    """List the caller's own requests, or those assigned to the caller, newest first."""
    page = queries.list_requests(actor, query)
    items = [build_summary(request, actor) for request in page.items]
    return RequestPage(items=items, next_cursor=page.next_cursor)


@route(blueprint, "POST", "/requests", status=201)
def submit_request(actor: Employee, body: RequestBody) -> RequestDetail:
    """Submit a leave, missed-punch or overtime request to the caller's approver."""
    now = get_current_time()
    return build_detail(submission.submit_request(actor, body, now), actor, now)


@route(blueprint, "GET", "/requests/<uuid:request_id>")
def get_request(actor: Employee, request_id: UUID) -> RequestDetail:
    """Return a request to its requester, its approver or an administrator."""
    return build_detail(queries.get_visible_request(actor, request_id), actor, get_current_time())


@route(blueprint, "POST", "/requests/<uuid:request_id>/decision", errors=[409])
def decide_request(actor: Employee, request_id: UUID, body: DecisionBody) -> RequestDetail:
    """Approve or reject a pending request as its approver."""
    now = get_current_time()
    return build_detail(transitions.decide_request(actor, request_id, body, now), actor, now)


@route(blueprint, "POST", "/requests/<uuid:request_id>/withdraw", errors=[409])
def withdraw_request(actor: Employee, request_id: UUID) -> RequestDetail:
    """Withdraw one of the caller's pending requests."""
    now = get_current_time()
    return build_detail(transitions.withdraw_request(actor, request_id, now), actor, now)


@route(blueprint, "POST", "/requests/<uuid:request_id>/read")
def mark_request_read(actor: Employee, request_id: UUID) -> None:
    """Clear the caller's unread mark and notifications for a request."""
    transitions.mark_request_read(actor, request_id, get_current_time())


@route(blueprint, "GET", "/leave-balances")
def list_balances(actor: Employee, query: LeaveBalanceQuery) -> LeaveBalanceList:
    """List the caller's balance of each active leave kind. `year` defaults to this year."""
    year = query.year or get_local_date(get_current_time(), actor.company.zone).year
    return LeaveBalanceList(items=list_leave_balances(actor, year))


@route(blueprint, "GET", "/leave-preview")
def preview_leave(actor: Employee, query: LeavePreviewQuery) -> LeavePreview:
    """Return the time that a leave period would charge, and the balance after it."""
    return build_leave_preview(actor, query)
