from collections.abc import Sequence
from typing import Any

from flask_sqlalchemy.pagination import Pagination
from pydantic import Field
from sqlalchemy import Select

from shiftline.back_office.parameters import parse_query
from shiftline.core.database import db
from shiftline.core.schemas import Schema

PAGE_SIZE = 50


class PageNumberQuery(Schema):
    page: int = Field(default=1, ge=1, le=100_000)


def paginate(statement: Select[Any]) -> Pagination:
    page_number = parse_query(PageNumberQuery).page
    return db.paginate(statement, page=page_number, per_page=PAGE_SIZE, error_out=False)


class ListPagination(Pagination):
    def _query_items(self) -> list[Any]:
        return list(self._query_args["items"][self._query_offset :][: self.per_page])

    def _query_count(self) -> int:
        return len(self._query_args["items"])


def paginate_list(items: Sequence[Any]) -> Pagination:
    page_number = parse_query(PageNumberQuery).page
    return ListPagination(page=page_number, per_page=PAGE_SIZE, error_out=False, items=items)
