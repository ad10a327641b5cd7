from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftline.core.scope import CompanyModel
from shiftline.employees.models import Employee


class AuditSubject(StrEnum):
    COMPANY = "company"
    EMPLOYEE = "employee"
    SHIFT = "shift"
    HOLIDAY = "holiday"
    ROSTER = "roster"
    PUNCH = "punch"
    REQUEST = "request"
    EXPORT = "export"
    APP = "app"
    LINE = "line"
    LEAVE_KIND = "leaveKind"
    TEMPLATE = "template"
    LOGO = "logo"


class AuditAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
    VOID = "void"
    RESET_PASSWORD = "resetPassword"
    REVOKE_SESSIONS = "revokeSessions"
    CLEAR_LOCKOUT = "clearLockout"
    VIEW_PASSWORDS = "viewPasswords"


class AuditEntry(CompanyModel):
    """One change by an administrator. `before` and `after` hold only the changed fields."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "company_id", "sequence_number"),)

    # Orders the entries of one transaction, which share `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    created_at: Mapped[datetime]
    # None for a change made from the command line.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"))
    subject: Mapped[AuditSubject]
    subject_name: Mapped[str]
    action: Mapped[AuditAction]
    before: Mapped[dict[str, Any]]
    after: Mapped[dict[str, Any]]

    actor: Mapped[Employee | None] = relationship()
