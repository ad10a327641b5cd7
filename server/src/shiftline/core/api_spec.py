"""Shapes the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from collections.abc import Iterable
from typing import Any

from apiflask import APIFlask
from werkzeug.http import HTTP_STATUS_CODES

from shiftline.core.errors import ErrorResponse

SECURITY_SCHEME = "sessionToken"
SCHEMA_PATH = "#/components/schemas/"


def describe_errors(statuses: Iterable[int]) -> dict[int | str, dict[str, Any]]:
    return {
        status: {
            "description": HTTP_STATUS_CODES[status],
            "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PATH}ErrorResponse"}}},
        }
        for status in sorted(statuses)
    }


def flatten_schema_names(spec: dict[str, Any]) -> dict[str, Any]:
    """Rename each `Parent.Child` schema to `Child`, so that a shared model is one type."""
    flat_spec: dict[str, Any] = json.loads(
        re.sub(rf"{SCHEMA_PATH}\w+\.", SCHEMA_PATH, json.dumps(spec))
    )
    schemas: dict[str, Any] = {}
    for qualified_name, schema in flat_spec["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schemas are named {name}")
    flat_spec["components"]["schemas"] = schemas
    return flat_spec


def process_spec(spec: Any) -> dict[str, Any]:
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_PATH + "{model}")
    spec["components"]["schemas"] |= error_schema.pop("$defs") | {"ErrorResponse": error_schema}
    return flatten_schema_names(spec)


def init_api_spec(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_SERVERS=False,
        SECURITY_SCHEMES={
            SECURITY_SCHEME: {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
        },
    )
    app.spec_processor(process_spec)
