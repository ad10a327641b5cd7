"""Classifies a sentence, builds the reply and stores both messages."""

from collections.abc import Callable
from datetime import datetime

from shiftline.apps.models import AppKind
from shiftline.apps.service import list_apps
from shiftline.assistant import history
from shiftline.assistant.colleagues import is_about_colleague
from shiftline.assistant.intents.classifier import Classification, classify_text
from shiftline.assistant.intents.labels import Intent
from shiftline.assistant.intents.model import IntentModel
from shiftline.assistant.models import AssistantMessage, MessageRole
from shiftline.assistant.replies import (
    apps,
    attendance,
    fallback,
    holidays,
    leave_balance,
    leave_draft,
    missed_punch_draft,
    overtime_draft,
    requests,
    shifts,
)
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.schemas import AssistantQuestion, AssistantReply, ReplyExtras
from shiftline.core.database import db
from shiftline.employees.models import Employee

# A handler only reads. It returns None when the sentence names nothing that it can answer.
HANDLERS: dict[Intent, Callable[[Question], Reply | None]] = {
    Intent.REQUEST_STATUS: requests.answer_request_status,
    Intent.LEAVE_BALANCE: leave_balance.answer_leave_balance,
    Intent.NEXT_HOLIDAY: holidays.answer_next_holiday,
    Intent.SHIFT_LOOKUP: shifts.answer_shift_lookup,
    Intent.CLOCK_STATUS: attendance.answer_clock_status,
    Intent.ATTENDANCE_SUMMARY: attendance.answer_attendance_summary,
    Intent.PENDING_APPROVALS: requests.answer_pending_approvals,
    Intent.DRAFT_LEAVE: leave_draft.draft_leave,
    Intent.DRAFT_OVERTIME: overtime_draft.draft_overtime,
    Intent.DRAFT_MISSED_PUNCH: missed_punch_draft.draft_missed_punch,
    Intent.WITHDRAW_REQUEST: requests.draft_withdrawal,
    Intent.DRAFT_PUNCH: attendance.draft_punch,
    Intent.OPEN_APP: apps.offer_app,
}


def build_reply(
    question: Question, chosen_intent: Intent | None, model: IntentModel
) -> tuple[Intent, Reply]:
    if chosen_intent in HANDLERS:
        classification = Classification(chosen_intent)
    else:
        titles = [app.title for app in question.apps if app.kind is AppKind.DISTRIBUTED]
        classification = classify_text(model, question.text, titles)

    intent = classification.intent
    if is_about_colleague(question, intent, model.vocabulary):
        return Intent.SHOW_HELP, fallback.refuse_colleague_question(question)
    if intent is Intent.CLARIFY_INTENT:
        return intent, fallback.offer_choices(question, classification.choices)
    if intent in HANDLERS and (reply := HANDLERS[intent](question)):
        return intent, reply
    return Intent.SHOW_HELP, fallback.show_help(question)


def answer_question(
    actor: Employee, body: AssistantQuestion, model: IntentModel, now: datetime
) -> AssistantReply:
    intent, reply = build_reply(
        Question(actor, body.text, now, list_apps(actor)), body.intent, model
    )
    messages = [
        AssistantMessage(
            employee_id=actor.id, role=MessageRole.USER, text=body.text, created_at=now
        ),
        AssistantMessage(
            employee_id=actor.id,
            role=MessageRole.ASSISTANT,
            text=reply.text,
            intent=intent,
            action=reply.action.model_dump(mode="json") if reply.action else None,
            extras=ReplyExtras.model_validate(reply).model_dump(mode="json"),
            created_at=now,
        ),
    ]
    db.session.add_all(messages)
    db.session.flush()
    question_message, reply_message = history.build_messages(actor, messages)
    return AssistantReply(**dict(reply_message), question=question_message)
