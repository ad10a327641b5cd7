"""The rules that a new request must meet. Each failure names the field to correct."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from shiftline.approvals.models import (
    ACTIVE_STATUSES,
    EmployeeRequest,
    LeaveSpan,
    RequestStatus,
    RequestType,
)
from shiftline.core.database import db
from shiftline.core.errors import ConflictError, InvalidFieldError

ValueT = TypeVar("ValueT")


def require_field(value: ValueT | None, field: str) -> ValueT:
    if value is None:
        raise InvalidFieldError(field, "missing", f"{field} is required for this request")
    return value


def require_interval(start: datetime | None, end: datetime | None) -> tuple[datetime, datetime]:
    start, end = require_field(start, "start"), require_field(end, "end")
    if end <= start:
        message = f"end {end.isoformat()} must be after start {start.isoformat()}"
        raise InvalidFieldError("end", "endNotAfterStart", message)
    return start, end


def build_overlap_condition(request: EmployeeRequest) -> ColumnElement[bool]:
    if request.type is not RequestType.MISSED_PUNCH:
        return (EmployeeRequest.starts_at < request.ends_at) & (
            EmployeeRequest.ends_at > request.starts_at
        )
    is_pending_for_same_date = (EmployeeRequest.work_date == request.work_date) & (
        EmployeeRequest.status == RequestStatus.PENDING
    )
    return (EmployeeRequest.punch_kind == request.punch_kind) & (
        is_pending_for_same_date | (EmployeeRequest.starts_at == request.starts_at)
    )


def check_no_overlap(request: EmployeeRequest, employee_id: UUID) -> None:
    other = db.session.scalar(
        select(EmployeeRequest)
        .where(
            EmployeeRequest.employee_id == employee_id,
            EmployeeRequest.type == request.type,
            EmployeeRequest.status.in_(ACTIVE_STATUSES),
            build_overlap_condition(request),
        )
        .order_by(EmployeeRequest.starts_at)
        .limit(1)
    )
    if other is None:
        return
    has_dates_only = request.leave_span not in (None, LeaveSpan.EXACT_TIMES)
    field = "workDate" if has_dates_only else "start"
    start, end = other.starts_at.isoformat(), other.ends_at.isoformat()
    raise InvalidFieldError(
        field,
        "requestOverlap",
        f"{field} overlaps the {other.status} {other.type} request {other.id} ({start} to {end})",
        {
            "requestId": str(other.id),
            "type": other.type,
            "status": other.status,
            "start": start,
            "end": end,
        },
    )


def check_draft_is_unused(employee_id: UUID, assistant_message_id: UUID) -> None:
    is_used = exists().where(
        EmployeeRequest.employee_id == employee_id,
        EmployeeRequest.assistant_message_id == assistant_message_id,
    )
    if db.session.scalar(select(is_used)):
        message = f"assistantMessageId {assistant_message_id} was already submitted"
        raise ConflictError("draftAlreadySubmitted", message)
