"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, exc, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from shiftline.core.database import db
from shiftline.core.errors import InvalidFieldError
from shiftline.core.schemas import Schema

RecordT = TypeVar("RecordT")
SortKey = Sequence[InstrumentedAttribute[Any]]


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=30, ge=1, le=100)


@dataclass(frozen=True)
class Page(Generic[RecordT]):
    items: list[RecordT]
    next_cursor: str | None


class InvalidCursorError(InvalidFieldError):
    def __init__(self, cursor: str | None) -> None:
        super().__init__("cursor", "invalidCursor", f"cursor {cursor!r} is not from this list")


def encode_cursor(record: object, sort_key: SortKey) -> str:
    values = [getattr(record, column.key) for column in sort_key]
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_key: SortKey) -> tuple[Any, ...]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return tuple(
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(sort_key, values, strict=True)
        )
    except (TypeError, ValueError):
        raise InvalidCursorError(cursor) from None


def paginate(
    statement: Select[RecordT], sort_key: SortKey, query: PageQuery, *, descending: bool = False
) -> Page[RecordT]:
    """Return one page. The `sort_key` columns must be non-null and unique together."""
    if query.cursor:
        row_key, cursor_key = tuple_(*sort_key), decode_cursor(query.cursor, sort_key)
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)
    order = [column.desc() if descending else column.asc() for column in sort_key]
    try:
        records = list(db.session.scalars(statement.order_by(*order).limit(query.limit + 1)))
    except exc.DataError:
        # The cursor decoded to a value that its column cannot hold.
        raise InvalidCursorError(query.cursor) from None
    items = records[: query.limit]
    has_more = len(records) > query.limit
    return Page(items, encode_cursor(items[-1], sort_key) if has_more else None)
