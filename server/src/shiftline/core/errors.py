"""Errors that services raise. `error_handlers` turns them into an `ErrorResponse`."""

from collections.abc import Mapping, Sequence
from typing import Any

from shiftline.core.schemas import Schema


class FieldError(Schema):
    field: str
    code: str
    message: str
    params: dict[str, Any]


class ErrorResponse(Schema):
    code: str
    message: str
    fields: list[FieldError]
    params: dict[str, Any]


class DomainError(Exception):
    """`code` is stable, and `params` holds the values for the client's own text."""

    status = 400

    def __init__(
        self,
        code: str,
        message: str,
        params: Mapping[str, Any] | None = None,
        fields: Sequence[FieldError] = (),
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.params = dict(params or {})
        self.fields = list(fields)


class UnauthenticatedError(DomainError):
    status = 401


class ForbiddenError(DomainError):
    status = 403

    def __init__(self, message: str, code: str = "forbidden") -> None:
        super().__init__(code, message)


class NotFoundError(DomainError):
    status = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("notFound", f"{resource_name} {resource_id} does not exist")


class ConflictError(DomainError):
    status = 409


class InvalidInputError(DomainError):
    status = 422


class InvalidFieldError(InvalidInputError):
    """A broken rule that belongs to one input field, given by its JSON name."""

    def __init__(
        self, field: str, code: str, message: str, params: Mapping[str, Any] | None = None
    ) -> None:
        field_error = FieldError(field=field, code=code, message=message, params=dict(params or {}))
        super().__init__(code, message, params, [field_error])


class RateLimitError(DomainError):
    status = 429
