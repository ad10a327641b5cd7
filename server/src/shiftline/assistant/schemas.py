from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from shiftline.approvals.models import LeaveSpan, RequestStatus, RequestType
from shiftline.apps.schemas import AppEntry
from shiftline.assistant.intents.labels import Intent
from shiftline.assistant.models import MessageRole
from shiftline.attendance.rules.records import PunchKind
from shiftline.core.schemas import NoNul, Schema

MAX_TEXT_LENGTH = 500

QuestionText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH), NoNul
]
DraftField = Literal["leaveKind", "punchKind", "date", "time"]
LinkTarget = Literal["request", "requests", "approvals", "attendance"]


class AssistantQuestion(Schema):
    text: QuestionText
    intent: Intent | None = Field(
        default=None, description="The `intent` of a chosen `AssistantChoice`; skips classification"
    )


class RequestDraft(Schema):
    """The fields of `POST /requests`. One that is unresolved or of another type is null."""

    type: RequestType
    leave_kind: str | None
    leave_span: LeaveSpan | None
    punch_kind: PunchKind | None
    work_date: date | None
    last_work_date: date | None
    start: datetime | None
    end: datetime | None
    duration_minutes: int | None
    is_provisional: bool = Field(description="Whether leave extends beyond the roster")
    reason: str


class SubmitRequestAction(Schema):
    type: Literal["submitRequest"]
    draft: RequestDraft
    missing_fields: list[DraftField] = Field(description="Confirm needs this to be empty")


class WithdrawRequestAction(Schema):
    type: Literal["withdrawRequest"]
    request_id: UUID


class PunchAction(Schema):
    type: Literal["punch"]
    punch_kind: PunchKind


class OpenAppAction(Schema):
    type: Literal["openApp"]
    app: AppEntry


Action = SubmitRequestAction | WithdrawRequestAction | PunchAction | OpenAppAction


class AssistantLink(Schema):
    target: LinkTarget
    label: str
    request_id: UUID | None


class AssistantChoice(Schema):
    """Choosing it posts `text` and `intent` as the next question."""

    label: str
    text: str
    intent: Intent | None


class ReplyExtras(Schema):
    highlights: list[str] = Field(description="Parts of `text` to show in bold")
    links: list[AssistantLink]
    choices: list[AssistantChoice]


class CardRequest(RequestDraft):
    """The current state of the request that a card submitted or offers to withdraw."""

    id: UUID
    status: RequestStatus
    approver_name: str


class AssistantMessage(ReplyExtras):
    id: UUID
    role: MessageRole
    text: str
    intent: Intent | None
    action: Action | None
    request: CardRequest | None
    punched_at: datetime | None = Field(description="The punch that followed a punch card")
    created_at: datetime


class AssistantReply(AssistantMessage):
    question: AssistantMessage


class AssistantMessagePage(Schema):
    items: list[AssistantMessage]
    next_cursor: str | None
