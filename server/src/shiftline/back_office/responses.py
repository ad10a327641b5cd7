"""What pages share for reading a query string and for answering."""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any, Literal, TypeVar
from urllib.parse import urlsplit

from flask import flash, redirect, render_template, request, url_for
from flask_babel import gettext
from flask_sqlalchemy.pagination import Pagination
from pydantic import BaseModel, Field, ValidationError
from sqlalchemy import Select
from werkzeug import Response

from shiftline.back_office.access import get_admin
from shiftline.core.clock import get_current_time
from shiftline.core.database import db
from shiftline.core.dates import get_local_date, get_month_range
from shiftline.core.schemas import Month, Schema
from shiftline.core.transaction import commit_transaction
from shiftline.core.validation import convert_validation_error

PAGE_SIZE = 50
GET_AND_POST = ["GET", "POST"]

SchemaT = TypeVar("SchemaT", bound=BaseModel)
PageResult = Response | str


class PageNumberQuery(Schema):
    page: int = Field(default=1, ge=1, le=100_000)


class MonthQuery(Schema):
    month: Month | None = None


def parse_values(schema: type[SchemaT], values: Mapping[str, Any]) -> SchemaT:
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        raise convert_validation_error(error) from None


def parse_query(schema: type[SchemaT]) -> SchemaT:
    return parse_values(schema, {name: value for name, value in request.args.items() if value})


def parse_posted_values(schema: type[SchemaT]) -> SchemaT:
    """For a button with a field or two of its own. A blank counts as missing."""
    values = {name: value for name, value in request.form.items() if value.strip()}
    return parse_values(schema, values | request.files.to_dict())


def get_today() -> date:
    return get_local_date(get_current_time(), get_admin().company.zone)


def get_requested_month() -> tuple[date, date]:
    return get_month_range(parse_query(MonthQuery).month or f"{get_today():%Y-%m}")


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


def get_move_offset() -> Literal[-1, 1]:
    return -1 if request.form.get("direction") == "up" else 1


def get_local_path(path: str | None) -> str:
    """Return `path` if it is inside the back office, so that a link cannot redirect elsewhere."""
    home_path = url_for("admin.overview.show_overview")
    is_local = path and path.startswith(home_path) and path.isprintable()
    return path.rstrip("?") if path and is_local else home_path


def get_referrer_path() -> str:
    """Return the page whose button was pressed."""
    referrer = urlsplit(request.referrer or "")
    return get_local_path(f"{referrer.path}?{referrer.query}")


def commit_and_redirect(url: str, message: str | None = None) -> Response:
    commit_transaction()
    if message:
        flash(message, "success")
    return redirect(url, 303)


def finish_save(url: str, name: str) -> Response:
    return commit_and_redirect(url, gettext("“%(name)s” is saved.", name=name))


def finish_delete(url: str, name: str) -> Response:
    return commit_and_redirect(url, gettext("“%(name)s” is deleted.", name=name))


def render_form_page(form: object, title: str, list_url: str, delete_url: str | None) -> str:
    return render_template(
        "admin/form.html", form=form, title=title, list_url=list_url, delete_url=delete_url
    )
