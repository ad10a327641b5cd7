"""Reads stored messages, and derives the outcome of each card."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, or_, select

from shiftline.approvals.models import EmployeeRequest
from shiftline.approvals.queries import SELECT_REQUESTS
from shiftline.assistant import schemas
from shiftline.assistant.intents.labels import Intent
from shiftline.assistant.models import AssistantMessage
from shiftline.attendance.models import Punch
from shiftline.attendance.rules.records import PunchSource
from shiftline.core.database import db
from shiftline.core.pagination import PageQuery, paginate
from shiftline.employees.models import Employee

# A punch from the app within this time after a punch card is that card's outcome.
PUNCH_CARD_WINDOW = timedelta(minutes=15)

NO_EXTRAS = schemas.ReplyExtras(highlights=[], links=[], choices=[]).model_dump()


def build_card_request(request: EmployeeRequest) -> schemas.CardRequest:
    return schemas.CardRequest(
        id=request.id,
        status=request.status,
        approver_name=request.approver.display_name,
        type=request.type,
        leave_kind=request.leave_kind.name if request.leave_kind else None,
        leave_span=request.leave_span,
        punch_kind=request.punch_kind,
        work_date=request.work_date,
        last_work_date=request.last_work_date,
        start=request.starts_at,
        end=request.ends_at,
        duration_minutes=request.duration_minutes or None,
        is_provisional=request.is_provisional,
        reason=request.reason,
    )


def load_card_requests(
    actor: Employee, messages: Sequence[AssistantMessage]
) -> dict[UUID, EmployeeRequest]:
    """Return, by message ID, the request that each card submitted or offers to withdraw."""
    actions = {message.id: message.action for message in messages if message.action}
    if not actions:
        return {}
    withdrawal_targets = {
        message_id: UUID(action["requestId"])
        for message_id, action in actions.items()
        if "requestId" in action
    }
    statement = SELECT_REQUESTS.where(
        EmployeeRequest.employee_id == actor.id,
        or_(
            EmployeeRequest.assistant_message_id.in_(actions),
            EmployeeRequest.id.in_(withdrawal_targets.values()),
        ),
    )
    requests = {request.id: request for request in db.session.scalars(statement)}
    submitted = {
        request.assistant_message_id: request
        for request in requests.values()
        if request.assistant_message_id
    }
    return submitted | {
        message_id: requests[request_id] for message_id, request_id in withdrawal_targets.items()
    }


def load_punch_times(messages: Sequence[AssistantMessage]) -> dict[UUID, datetime]:
    """Return, by message ID, the time of the first punch that followed each punch card."""
    message_ids = [message.id for message in messages if message.intent is Intent.DRAFT_PUNCH]
    if not message_ids:
        return {}
    rows = db.session.execute(
        select(AssistantMessage.id, func.min(Punch.server_time))
        .join(Punch, Punch.employee_id == AssistantMessage.employee_id)
        .where(
            AssistantMessage.id.in_(message_ids),
            Punch.kind == AssistantMessage.action["punchKind"].astext,
            Punch.source == PunchSource.APP,
            Punch.server_time.between(
                AssistantMessage.created_at, AssistantMessage.created_at + PUNCH_CARD_WINDOW
            ),
        )
        .group_by(AssistantMessage.id)
    )
    return dict(rows.all())


def build_messages(
    actor: Employee, messages: Sequence[AssistantMessage]
) -> list[schemas.AssistantMessage]:
    requests = load_card_requests(actor, messages)
    punch_times = load_punch_times(messages)
    return [
        schemas.AssistantMessage.model_validate(
            {
                "id": message.id,
                "role": message.role,
                "text": message.text,
                "intent": message.intent,
                "action": message.action,
                "request": (request := requests.get(message.id)) and build_card_request(request),
                "punched_at": punch_times.get(message.id),
                "created_at": message.created_at,
                **(message.extras or NO_EXTRAS),
            }
        )
        for message in messages
    ]


def list_messages(actor: Employee, query: PageQuery) -> schemas.AssistantMessagePage:
    statement = select(AssistantMessage).where(AssistantMessage.employee_id == actor.id)
    page = paginate(statement, [AssistantMessage.sequence_number], query, descending=True)
    return schemas.AssistantMessagePage(
        items=build_messages(actor, page.items), next_cursor=page.next_cursor
    )
