from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, StringConstraints

from shiftline.approvals.models import LeaveSpan, RequestEventKind, RequestStatus, RequestType
from shiftline.attendance.rules.records import PunchKind
from shiftline.attendance.schemas import AttendanceDay
from shiftline.core.pagination import PageQuery
from shiftline.core.schemas import (
    MAX_YEAR,
    MIN_YEAR,
    CalendarDate,
    NoNul,
    Schema,
    SearchText,
    ShortText,
    Timestamp,
)
from shiftline.employees.schemas import EmployeeSummary

MAX_ATTACHMENT_COUNT = 5

Reason = Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000), NoNul]


class LeavePeriod(Schema):
    """`start` and `end` for exact times; otherwise `workDate` and an optional `lastWorkDate`."""

    leave_span: LeaveSpan = LeaveSpan.EXACT_TIMES
    work_date: CalendarDate | None = None
    last_work_date: CalendarDate | None = None
    start: Timestamp | None = None
    end: Timestamp | None = None


class RequestBody(LeavePeriod):
    """Leave needs `leaveKind` and a period; a missed punch, `punchKind` and `start`; overtime,
    `start` and `end`. Fields of another type are ignored."""

    type: RequestType
    leave_kind: ShortText | None = None
    punch_kind: PunchKind | None = None
    reason: Reason = ""
    attachment_ids: list[UUID] = Field(default=[], max_length=MAX_ATTACHMENT_COUNT)
    assistant_message_id: UUID | None = None


class DecisionBody(Schema):
    status: Literal["approved", "rejected"]
    reject_reason: Reason | None = None


class AttachmentForm(Schema):
    file: UploadFile
    file_name: Annotated[str, StringConstraints(max_length=1000), NoNul] | None = Field(
        default=None, description="Replaces the part's own file name"
    )


class RequestListQuery(PageQuery):
    scope: Literal["mine", "toApprove"] = "mine"
    status: RequestStatus | None = None
    type: RequestType | None = None
    search: SearchText = ""


class LeavePreviewQuery(LeavePeriod):
    leave_kind: ShortText


class LeaveBalanceQuery(Schema):
    year: int | None = Field(default=None, ge=MIN_YEAR, le=MAX_YEAR)


class LeaveBalance(Schema):
    leave_kind: str
    year: int
    # None, like `remaining_minutes`, for a leave kind without a limit.
    allowance_minutes: int | None
    approved_minutes: int
    pending_minutes: int
    remaining_minutes: int | None


class LeaveBalanceList(Schema):
    items: list[LeaveBalance]


class LeavePreview(Schema):
    start: datetime
    end: datetime
    duration_minutes: int
    is_provisional: bool
    # One for each charged year, with the previewed leave counted.
    balances: list[LeaveBalance]


class RequestCounts(Schema):
    pending_approval_count: int
    unread_approval_count: int
    unread_decision_count: int
    unread_notification_count: int


class AttachmentItem(Schema):
    id: UUID
    file_name: str
    content_type: str
    byte_count: int


class RequestEventItem(Schema):
    id: int
    kind: RequestEventKind
    person: EmployeeSummary
    created_at: datetime


class RequestSummary(Schema):
    id: UUID
    type: RequestType
    status: RequestStatus
    employee_id: UUID
    approver_id: UUID
    employee: EmployeeSummary
    approver: EmployeeSummary
    start: datetime
    end: datetime
    work_date: date
    last_work_date: date
    leave_kind: str | None
    leave_span: LeaveSpan | None
    punch_kind: PunchKind | None
    duration_minutes: int
    is_provisional: bool
    reason: str
    reject_reason: str | None
    is_unread: bool
    created_at: datetime
    decided_at: datetime | None


class RequestPage(Schema):
    items: list[RequestSummary]
    next_cursor: str | None


class TeammateLeave(Schema):
    id: UUID
    employee: EmployeeSummary
    status: RequestStatus
    work_date: date
    last_work_date: date


class RequestDetail(RequestSummary):
    events: list[RequestEventItem]
    attachments: list[AttachmentItem]
    can_decide: bool
    can_withdraw: bool
    # For leave: one for each charged year.
    balances: list[LeaveBalance]
    # For pending leave, and never for the requester.
    teammate_leave: list[TeammateLeave] | None
    # For a missed punch or overtime.
    day: AttendanceDay | None
