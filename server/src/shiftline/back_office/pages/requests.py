from uuid import UUID

from flask import Blueprint, render_template
from flask_babel import gettext

from shiftline.approvals import approvers
from shiftline.approvals.models import EmployeeRequest
from shiftline.audit.models import AuditSubject
from shiftline.back_office.access import get_admin
from shiftline.back_office.auditing import get_audit_log
from shiftline.back_office.pagination import paginate
from shiftline.back_office.parameters import parse_posted_values, parse_query
from shiftline.back_office.responses import PageResult, commit_and_redirect, get_referrer_path
from shiftline.core.clock import get_current_time
from shiftline.core.schemas import Schema, ShortText
from shiftline.core.scope import get_record
from shiftline.overview.queries import OLD_REQUEST_AGE, select_pending_requests
from shiftline.personnel.directory import (
    HistoryFilter,
    list_departments,
    resolve_employee,
)
from shiftline.personnel.schemas import format_name_and_account

blueprint = Blueprint("requests", __name__, url_prefix="/requests")


class Reassignment(Schema):
    approver_account: ShortText


@blueprint.get("")
def list_requests() -> str:
    return render_template(
        "admin/attendance/requests.html",
        page=paginate(select_pending_requests(parse_query(HistoryFilter).build_condition())),
        departments=list_departments(),
        now=get_current_time(),
        old_age=OLD_REQUEST_AGE,
    )


@blueprint.post("/<uuid:request_id>/reassign")
def reassign_request(request_id: UUID) -> PageResult:
    employee_request = get_record(EmployeeRequest, request_id)
    account = parse_posted_values(Reassignment).approver_account
    approver = resolve_employee(account, "approverAccount")
    before = {"approver_account": employee_request.approver.account}
    approvers.reassign_request(get_admin(), request_id, approver.id, get_current_time())
    name, after = (
        format_name_and_account(employee_request.employee),
        {"approver_account": approver.account},
    )
    get_audit_log().record_change(AuditSubject.REQUEST, name, before, after)
    message = gettext("%(name)s now decides this request.", name=approver.display_name)
    return commit_and_redirect(get_referrer_path(), message)
