from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from shiftline.audit.models import AuditAction, AuditEntry, AuditSubject
from shiftline.core.database import db
from shiftline.core.pagination import Page, PageQuery, paginate

Snapshot = Mapping[str, Any]


def get_changed_fields(snapshot: Snapshot, other: Snapshot) -> dict[str, Any]:
    changed = {name: value for name, value in snapshot.items() if value != other.get(name)}
    return dict(to_jsonable_python(changed))


@dataclass(frozen=True)
class AuditLog:
    """Writes entries for one actor, in the transaction of the change itself."""

    actor_id: UUID | None
    now: datetime

    def record_change(
        self, subject: AuditSubject, name: str, before: Snapshot | None, after: Snapshot | None
    ) -> None:
        """Pass `before=None` for a creation and `after=None` for a deletion."""
        if before == after:
            return
        if before is None:
            action = AuditAction.CREATE
        elif after is None:
            action = AuditAction.DELETE
        else:
            action = AuditAction.UPDATE
        self.record_action(subject, name, action, before, after)

    def record_action(
        self,
        subject: AuditSubject,
        name: str,
        action: AuditAction,
        before: Snapshot | None = None,
        after: Snapshot | None = None,
    ) -> None:
        entry = AuditEntry(
            created_at=self.now,
            actor_id=self.actor_id,
            subject=subject,
            subject_name=name,
            action=action,
            before=get_changed_fields(before or {}, after or {}),
            after=get_changed_fields(after or {}, before or {}),
        )
        db.session.add(entry)


def list_entries(subject: AuditSubject | None, search: str, query: PageQuery) -> Page[AuditEntry]:
    """Return the newest entries first. `search` matches part of the subject's name."""
    statement = select(AuditEntry).options(joinedload(AuditEntry.actor))
    if subject:
        statement = statement.where(AuditEntry.subject == subject)
    if search:
        statement = statement.where(AuditEntry.subject_name.icontains(search, autoescape=True))
    return paginate(statement, [AuditEntry.sequence_number], query, descending=True)
