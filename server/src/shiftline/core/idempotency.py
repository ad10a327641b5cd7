"""Answers a repeated POST that has the same `Idempotency-Key` with the first response."""

import hashlib
import re
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID

from flask import Response, request
from sqlalchemy import ForeignKey, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from shiftline.core.database import Base, db
from shiftline.core.errors import ConflictError, InvalidFieldError

HEADER_NAME = "Idempotency-Key"
KEY_PATTERN = re.compile(r"[!-~]{1,100}")
RETENTION = timedelta(days=2)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    response_status: Mapped[int | None]
    response_body: Mapped[bytes | None]
    created_at: Mapped[datetime]


CLAIM_KEY = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord)


def hash_request() -> bytes:
    # A multipart body has a new boundary on every attempt, so only a JSON body is compared.
    body = request.get_data() if request.is_json else b""
    return hashlib.sha256(request.path.encode() + b"\n" + body).digest()


def respond_once(employee_id: UUID, now: datetime, respond: Callable[[], Response]) -> Response:
    """Call `respond` unless the key has a stored response. A failed call stores nothing."""
    key = request.headers.get(HEADER_NAME)
    if key is None:
        return respond()
    if not KEY_PATTERN.fullmatch(key):
        message = f"{HEADER_NAME} must be 1 to 100 visible ASCII characters"
        raise InvalidFieldError(HEADER_NAME, "invalidIdempotencyKey", message)

    request_hash = hash_request()
    # This INSERT waits for a concurrent transaction that holds the same key.
    record = db.session.scalar(
        CLAIM_KEY,
        {"employee_id": employee_id, "key": key, "request_hash": request_hash, "created_at": now},
    )
    if record is not None:
        response = respond()
        record.response_status = response.status_code
        record.response_body = response.get_data()
        return response

    stored = db.session.get_one(IdempotencyRecord, (employee_id, key))
    if stored.request_hash != request_hash:
        message = f"{HEADER_NAME} {key!r} was already used for a different request"
        raise ConflictError("idempotencyKeyReused", message)
    return Response(stored.response_body, stored.response_status, content_type="application/json")


def delete_expired_idempotency_records(now: datetime) -> None:
    db.session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < now - RETENTION)
    )
