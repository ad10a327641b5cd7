from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shiftline.assistant.intents.labels import Intent
from shiftline.core.scope import CompanyModel


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class AssistantMessage(CompanyModel):
    """Never updated. A card's outcome is derived on read from the request or the punch."""

    __tablename__ = "assistant_messages"
    __table_args__ = (
        Index(None, "employee_id", "sequence_number"),
        CheckConstraint("(role = 'assistant') = (intent IS NOT NULL)", name="reply_has_intent"),
    )

    # Orders a question and its reply, which have the same `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    role: Mapped[MessageRole]
    text: Mapped[str]
    intent: Mapped[Intent | None]
    action: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # The reply's `highlights`, `links` and `choices`.
    extras: Mapped[dict[str, Any]] = mapped_column(default=dict)
    created_at: Mapped[datetime]
