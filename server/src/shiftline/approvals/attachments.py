"""A file is uploaded first, and attached when its request is submitted."""

from collections.abc import Collection
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, func, select
from werkzeug.datastructures import FileStorage

from shiftline.approvals.models import Attachment
from shiftline.approvals.queries import get_visible_request
from shiftline.core.database import db
from shiftline.core.errors import ForbiddenError, InvalidFieldError
from shiftline.core.scope import get_record
from shiftline.core.transaction import run_after_commit
from shiftline.core.uploads import delete_upload, store_upload
from shiftline.employees.models import Employee

UNATTACHED_RETENTION = timedelta(days=1)
MAX_UNATTACHED_COUNT = 30

IS_UNATTACHED = Attachment.request_id.is_(None)


def upload_attachment(actor: Employee, file: FileStorage, now: datetime) -> Attachment:
    unattached_count = db.session.execute(
        select(func.count(Attachment.id)).where(Attachment.uploader_id == actor.id, IS_UNATTACHED)
    ).scalar_one()
    if unattached_count >= MAX_UNATTACHED_COUNT:
        message = f"file exceeds the limit of {MAX_UNATTACHED_COUNT} uploads without a request"
        raise InvalidFieldError("file", "tooManyUploads", message)
    stored_file = store_upload(file, "file")
    attachment = Attachment(
        uploader_id=actor.id,
        file_name=stored_file.display_name,
        storage_name=stored_file.storage_name,
        content_type=stored_file.content_type,
        byte_count=stored_file.byte_count,
        created_at=now,
    )
    db.session.add(attachment)
    db.session.flush()
    return attachment


def get_unattached_uploads(actor: Employee, attachment_ids: Collection[UUID]) -> list[Attachment]:
    if not attachment_ids:
        return []
    attachments = db.session.scalars(
        select(Attachment)
        .where(Attachment.id.in_(attachment_ids), Attachment.uploader_id == actor.id, IS_UNATTACHED)
        .order_by(Attachment.created_at)
        .with_for_update()
    ).all()
    if len(attachments) != len(set(attachment_ids)):
        message = "attachmentIds must name the caller's own uploads that no request uses"
        raise InvalidFieldError("attachmentIds", "attachmentUnavailable", message)
    return list(attachments)


def get_visible_attachment(actor: Employee, attachment_id: UUID) -> Attachment:
    attachment = get_record(Attachment, attachment_id)
    if attachment.request_id is not None:
        get_visible_request(actor, attachment.request_id)
    elif attachment.uploader_id != actor.id:
        raise ForbiddenError(f"Attachment {attachment_id} belongs to another employee")
    return attachment


def delete_expired_uploads(now: datetime) -> None:
    storage_names = db.session.scalars(
        delete(Attachment)
        .where(IS_UNATTACHED, Attachment.created_at < now - UNATTACHED_RETENTION)
        .returning(Attachment.storage_name)
    )
    for storage_name in storage_names:
        run_after_commit(partial(delete_upload, storage_name))
