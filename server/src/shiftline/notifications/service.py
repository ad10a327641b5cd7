from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from shiftline.core.database import db
from shiftline.core.events import queue_invalidation
from shiftline.core.pagination import Page, PageQuery, paginate
from shiftline.employees.models import Employee
from shiftline.notifications.models import Notification

RETENTION = timedelta(days=90)


def queue_refresh(recipient_id: UUID) -> None:
    queue_invalidation(["notifications", "today"], [recipient_id])


def add_notification(notification: Notification) -> None:
    db.session.add(notification)
    queue_refresh(notification.recipient_id)


def list_notifications(actor: Employee, query: PageQuery) -> Page[Notification]:
    statement = select(Notification).where(Notification.recipient_id == actor.id)
    return paginate(statement, [Notification.created_at, Notification.id], query, descending=True)


def mark_notifications_read(recipient_id: UUID, request_id: UUID | None = None) -> None:
    """Mark the notifications about `request_id`, or all of them for None."""
    statement = (
        update(Notification)
        .where(Notification.recipient_id == recipient_id, ~Notification.is_read)
        .values(is_read=True)
    )
    if request_id is not None:
        statement = statement.where(Notification.request_id == request_id)
    if db.session.scalars(statement.returning(Notification.id)).all():
        queue_refresh(recipient_id)


def delete_request_notifications(recipient_id: UUID, request_id: UUID) -> None:
    db.session.execute(
        delete(Notification).where(
            Notification.recipient_id == recipient_id, Notification.request_id == request_id
        )
    )
    queue_refresh(recipient_id)


def delete_expired_notifications(now: datetime) -> None:
    db.session.execute(delete(Notification).where(Notification.created_at < now - RETENTION))
