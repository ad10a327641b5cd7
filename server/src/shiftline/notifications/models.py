from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftline.core.scope import CompanyModel


class NotificationKind(StrEnum):
    REQUEST_SUBMITTED = "requestSubmitted"
    REQUEST_ASSIGNED = "requestAssigned"
    REQUEST_APPROVED = "requestApproved"
    REQUEST_REJECTED = "requestRejected"
    REQUEST_WITHDRAWN = "requestWithdrawn"


class RequestType(StrEnum):
    """Declared here because the approvals feature imports this one."""

    LEAVE = "leave"
    MISSED_PUNCH = "missedPunch"
    OVERTIME = "overtime"


class Notification(CompanyModel):
    """Holds the values of its text, which the app writes in the recipient's language."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "recipient_id", "created_at", "id"),
        Index("ix_notifications_unread", "recipient_id", postgresql_where=text("NOT is_read")),
    )

    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    kind: Mapped[NotificationKind]
    # The approver for a decision, and otherwise the requester.
    person_name: Mapped[str]
    request_id: Mapped[UUID] = mapped_column(ForeignKey("employee_requests.id"), index=True)
    request_type: Mapped[RequestType]
    work_date: Mapped[date]
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
