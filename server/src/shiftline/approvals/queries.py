from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, or_, select
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from shiftline.approvals.models import (
    ACTIVE_STATUSES,
    EmployeeRequest,
    LeaveKind,
    RequestStatus,
    RequestType,
)
from shiftline.approvals.schemas import RequestCounts, RequestListQuery
from shiftline.core.database import db
from shiftline.core.errors import ConflictError, ForbiddenError
from shiftline.core.pagination import Page, paginate
from shiftline.core.scope import CompanyModel, get_record
from shiftline.employees.models import Employee, Role
from shiftline.notifications.models import Notification

# The names that the app shows for each type, in every language.
SEARCHABLE_TYPE_NAMES = {
    RequestType.LEAVE: ["leave", "請假"],
    RequestType.MISSED_PUNCH: ["missed punch", "補打卡"],
    RequestType.OVERTIME: ["overtime", "加班"],
}

SELECT_REQUESTS = select(EmployeeRequest).options(
    joinedload(EmployeeRequest.employee),
    joinedload(EmployeeRequest.approver),
    joinedload(EmployeeRequest.leave_kind),
)


def build_count(*conditions: Any) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


AWAITS_ACTOR = (EmployeeRequest.approver_id == bindparam("actor_id")) & (
    EmployeeRequest.status == RequestStatus.PENDING
)
# The fields of `RequestCounts`, for the employee in the `actor_id` parameter.
COUNT_COLUMNS = (
    build_count(AWAITS_ACTOR).label("pending_approval_count"),
    build_count(AWAITS_ACTOR, EmployeeRequest.is_unread_by_approver).label("unread_approval_count"),
    build_count(
        EmployeeRequest.employee_id == bindparam("actor_id"), EmployeeRequest.is_unread_by_requester
    ).label("unread_decision_count"),
    build_count(Notification.recipient_id == bindparam("actor_id"), ~Notification.is_read).label(
        "unread_notification_count"
    ),
)
SELECT_COUNTS = select(*COUNT_COLUMNS)


def count_requests(actor: Employee) -> RequestCounts:
    return RequestCounts.model_validate(
        db.session.execute(SELECT_COUNTS, {"actor_id": actor.id}).one()
    )


def list_matching_ids(
    model: type[CompanyModel], name: InstrumentedAttribute[str], search: str
) -> list[UUID]:
    return list(db.session.scalars(select(model.id).where(name.icontains(search, autoescape=True))))


def build_search_condition(search: str, *, includes_requester: bool) -> ColumnElement[bool]:
    """Match the reason, the type's name, the leave kind and optionally the requester's name.

    The IDs are selected first, because PostgreSQL uses no index for an OR of subqueries.
    """
    conditions = [EmployeeRequest.reason.icontains(search, autoescape=True)]
    for request_type, names in SEARCHABLE_TYPE_NAMES.items():
        if any(search.lower() in name for name in names):
            conditions.append(EmployeeRequest.type == request_type)
    if leave_kind_ids := list_matching_ids(LeaveKind, LeaveKind.name, search):
        conditions.append(EmployeeRequest.leave_kind_id.in_(leave_kind_ids))
    if includes_requester and (ids := list_matching_ids(Employee, Employee.display_name, search)):
        conditions.append(EmployeeRequest.employee_id.in_(ids))
    return or_(*conditions)


def list_requests(actor: Employee, query: RequestListQuery) -> Page[EmployeeRequest]:
    is_own_list = query.scope == "mine"
    owner_column = EmployeeRequest.employee_id if is_own_list else EmployeeRequest.approver_id
    statement = SELECT_REQUESTS.where(owner_column == actor.id)
    if query.status:
        statement = statement.where(EmployeeRequest.status == query.status)
    if query.type:
        statement = statement.where(EmployeeRequest.type == query.type)
    if query.search:
        statement = statement.where(
            build_search_condition(query.search, includes_requester=not is_own_list)
        )
    sort_key = [EmployeeRequest.created_at, EmployeeRequest.id]
    return paginate(statement, sort_key, query, descending=True)


def list_teammate_leave(request: EmployeeRequest) -> list[EmployeeRequest]:
    """Return the pending and approved leave of the requester's team on the request's dates."""
    teammate_ids = select(Employee.id).where(
        Employee.supervisor_id == (request.employee.supervisor_id or request.approver_id),
        Employee.id != request.employee_id,
        Employee.active,
    )
    statement = SELECT_REQUESTS.where(
        EmployeeRequest.employee_id.in_(teammate_ids),
        EmployeeRequest.type == RequestType.LEAVE,
        EmployeeRequest.status.in_(ACTIVE_STATUSES),
        EmployeeRequest.work_date <= request.last_work_date,
        EmployeeRequest.last_work_date >= request.work_date,
    ).order_by(EmployeeRequest.starts_at, EmployeeRequest.id)
    return list(db.session.scalars(statement))


def get_visible_request(actor: Employee, request_id: UUID) -> EmployeeRequest:
    request = get_record(EmployeeRequest, request_id)
    if actor.role is not Role.ADMIN and actor.id not in (request.employee_id, request.approver_id):
        raise ForbiddenError(f"Employee {actor.id} is not a party to request {request_id}")
    return request


def check_pending(request: EmployeeRequest) -> None:
    if request.status is not RequestStatus.PENDING:
        message = f"Request {request.id} is already {request.status}"
        raise ConflictError("requestNotPending", message, {"status": request.status})
