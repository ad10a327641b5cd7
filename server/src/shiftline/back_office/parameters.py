"""Parses the query string and the posted values of the current request."""

from collections.abc import Mapping
from datetime import date
from typing import Any, Literal, TypeVar

from flask import request
from pydantic import BaseModel, ValidationError

from shiftline.back_office.access import get_admin
from shiftline.core.clock import get_current_time
from shiftline.core.dates import get_local_date, get_month_range
from shiftline.core.schemas import Month, Schema
from shiftline.core.validation import convert_validation_error

SchemaT = TypeVar("SchemaT", bound=BaseModel)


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


def get_move_offset() -> Literal[-1, 1]:
    return -1 if request.form.get("direction") == "up" else 1
