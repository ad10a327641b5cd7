"""Validates a template's body and custom commands, and reports the path of each error."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from shiftline.core.errors import FieldError, InvalidInputError
from shiftline.core.validation import MAX_REPORTED_FIELDS, build_field_error
from shiftline.print_templates.custom_commands import CommandSyntaxError, parse_custom_commands
from shiftline.print_templates.layout_checks import build_template_error, find_layout_errors
from shiftline.print_templates.models import PrintTarget
from shiftline.print_templates.schemas import PrintTemplateInput
from shiftline.print_templates.template_format import TemplateBody


def validate_template(template: PrintTemplateInput) -> None:
    errors = [
        *find_paper_errors(template),
        *find_body_errors(template),
        *find_command_errors(template.custom_commands),
    ]
    if errors:
        raise InvalidInputError(
            "invalidTemplate", errors[0].message, fields=errors[:MAX_REPORTED_FIELDS]
        )


def find_paper_errors(template: PrintTemplateInput) -> list[FieldError]:
    if template.target is PrintTarget.A4 and template.paper_height_mm is None:
        message = "Target a4 prints on sheets, so it needs a height"
        return [build_template_error("paperHeightMm", "paperHeightRequired", message)]
    return []


def find_body_errors(template: PrintTemplateInput) -> list[FieldError]:
    try:
        body = TemplateBody.model_validate_json(template.body)
    except ValidationError as error:
        return [convert_body_error(details) for details in error.errors()]
    return list(find_layout_errors(body, template))


def convert_body_error(details: ErrorDetails) -> FieldError:
    """Pydantic puts an element's type after its index, but the JSON has no such level."""
    location = list(details["loc"])
    if "elements" in location:
        type_index = location.index("elements") + 2
        del location[type_index : type_index + 1]
    details["loc"] = ("body", *location)
    return build_field_error(details)


def find_command_errors(custom_commands: str | None) -> list[FieldError]:
    try:
        parse_custom_commands(custom_commands)
    except CommandSyntaxError as error:
        params = {"lineNumber": error.line_number, "token": error.token}
        return [build_template_error("customCommands", "invalidCommand", str(error), **params)]
    return []
