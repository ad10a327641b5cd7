from datetime import date, datetime
from uuid import UUID

from shiftline.core.schemas import Schema
from shiftline.notifications.models import NotificationKind, RequestType


class NotificationItem(Schema):
    id: UUID
    kind: NotificationKind
    person_name: str
    request_id: UUID
    request_type: RequestType
    work_date: date
    is_read: bool
    created_at: datetime


class NotificationPage(Schema):
    items: list[NotificationItem]
    next_cursor: str | None
