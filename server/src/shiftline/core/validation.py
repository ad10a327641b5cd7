"""Validates request input and reports failures in the shared error shape."""

import reprlib
from typing import Any

from apiflask.schema_adapters.pydantic import PydanticAdapter
from flask import Request
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails, to_jsonable_python

from shiftline.core.errors import DomainError, FieldError, InvalidInputError

SECRET_FIELD_WORDS = ("password", "token")
MAX_REPORTED_FIELDS = 50


def build_field_error(details: ErrorDetails) -> FieldError:
    field = ".".join(str(part) for part in details["loc"])
    message = f"{field or 'body'}: {details['msg']}"
    is_secret = not field or any(word in field.lower() for word in SECRET_FIELD_WORDS)
    if not is_secret and isinstance(details["input"], str | int | float):
        message += f" (received {reprlib.repr(details['input'])})"
    params = {
        to_camel(name): to_jsonable_python(value, fallback=str)
        for name, value in details.get("ctx", {}).items()
    }
    return FieldError(field=field, code=to_camel(details["type"]), message=message, params=params)


def convert_validation_error(error: ValidationError) -> DomainError:
    all_details = error.errors()[:MAX_REPORTED_FIELDS]
    if all_details[0]["type"] == "json_invalid":
        return DomainError("malformedBody", all_details[0]["msg"])
    fields = [build_field_error(details) for details in all_details]
    return InvalidInputError("validationFailed", fields[0].message, fields=fields)


class StrictPydanticAdapter(PydanticAdapter):
    """APIFlask's own adapter coerces JSON types and drops each error's code and limits."""

    def validate_input(self, request: Request, location: str, **kwargs: Any) -> BaseModel:
        try:
            if location == "json":
                return self.model_class.model_validate_json(request.get_data(), strict=True)
            if location == "query":
                return self.model_class.model_validate(request.args.to_dict())
            return self.model_class.model_validate(request.form.to_dict() | request.files.to_dict())
        except ValidationError as error:
            raise convert_validation_error(error) from None
