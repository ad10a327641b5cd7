import logging

from flask import Flask, Response
from pydantic.alias_generators import to_camel
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from shiftline.core.errors import DomainError, ErrorResponse
from shiftline.core.responses import build_json_response

logger = logging.getLogger(__name__)


def build_error_response(status: int, code: str, message: str) -> Response:
    body = ErrorResponse(code=code, message=message, fields=[], params={})
    return build_json_response(body, status)


def handle_domain_error(error: DomainError) -> Response:
    return build_json_response(ErrorResponse.model_validate(error), error.status)


def handle_http_error(error: HTTPException) -> Response:
    """Also receives unhandled exceptions, which Flask logs and wraps in a 500."""
    code = to_camel(error.name.lower().replace(" ", "_"))
    response = build_error_response(error.code or 500, code, error.description or error.name)
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    logger.error("The database is unavailable: %s", error)
    return build_error_response(503, "serviceUnavailable", "The database is unavailable")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(DomainError, handle_domain_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(exc.OperationalError, handle_database_outage)
    app.register_error_handler(exc.TimeoutError, handle_database_outage)
