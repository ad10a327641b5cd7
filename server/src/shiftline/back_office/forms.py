"""WTForms renders a form and keeps what was typed. The feature's schema holds every rule."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from types import NoneType
from typing import Any, Generic, get_args

from flask_babel import lazy_gettext
from flask_wtf import FlaskForm
from pydantic import BaseModel, InstanceOf
from pydantic.alias_generators import to_snake
from werkzeug.datastructures import FileStorage
from wtforms import (
    BooleanField,
    Field,
    FieldList,
    FormField,
    PasswordField,
    RadioField,
    SelectChoice,
    SelectMultipleField,
    StringField,
)
from wtforms.widgets import CheckboxInput

from shiftline.back_office.error_messages import translate_error
from shiftline.back_office.parameters import SchemaT, parse_values
from shiftline.core.errors import DomainError, FieldError, NotFoundError
from shiftline.core.transaction import transaction


class UploadInput(BaseModel):
    file: InstanceOf[FileStorage]


class CheckboxListField(SelectMultipleField):
    option_widget = CheckboxInput()


class IconField(RadioField):
    """Each choice is the name of a Feather icon."""


class AccountField(StringField):
    """Suggests employees as the user types, because a select cannot hold thousands."""

    def __init__(self, label: Any, **kwargs: Any) -> None:
        render_kw = {"list": "employee-suggestions", "autocomplete": "off"}
        description = lazy_gettext("Type a name to find their account.")
        super().__init__(label, description=description, render_kw=render_kw, **kwargs)


def build_choices(labels: Mapping[Any, Any]) -> list[SelectChoice]:
    return [SelectChoice(str(value), label) for value, label in labels.items()]


def read_field(field: Field) -> Any:
    """Return the submitted text for the schema to parse, or None for a blank."""
    if isinstance(field, FieldList):
        return [read_field(entry) for entry in field]
    if isinstance(field, FormField):
        return {child.short_name: read_field(child) for child in field.form}
    if isinstance(field, BooleanField):
        return field.data
    if isinstance(field, SelectMultipleField):
        return field.raw_data or []
    value = field.raw_data[0] if field.raw_data else None
    if isinstance(value, str) and not isinstance(field, PasswordField):
        value = value.replace("\r\n", "\n") if value.strip() else None
    return value or None


class SchemaForm(FlaskForm, Generic[SchemaT]):  # type: ignore[misc]
    """The schema's fields and the form's fields have the same names."""

    schema: type[SchemaT]

    class Meta:
        # `authorize_request` checks the token of every POST.
        csrf = False

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        for name, info in self.schema.model_fields.items():
            if name in self and not isinstance(self[name], BooleanField | SelectMultipleField):
                is_optional = NoneType in get_args(info.annotation)
                self[name].flags.optional = is_optional
                self[name].flags.required = not is_optional

    def parse(self) -> SchemaT:
        return parse_values(self.schema, {field.short_name: read_field(field) for field in self})

    @contextmanager
    def show_errors(self) -> Iterator[None]:
        """Run the block in a transaction. A `DomainError` rolls it back and marks the field."""
        try:
            with transaction():
                yield
        except NotFoundError:
            raise
        except DomainError as error:
            for field_error in error.fields:
                self.add_error(field_error)
            if not error.fields:
                self.form_errors.append(translate_error(error.code, error.params))

    def add_error(self, error: FieldError) -> None:
        name, _, path = error.field.partition(".")
        field = self._fields.get(to_snake(name))
        # A blank reaches the schema as None, which it reports as a value of the wrong type.
        is_blank = field and field.flags.required and read_field(field) is None
        code = "missing" if is_blank else error.code
        if path:
            # An error inside a structured value, such as a layout, is shown with its location.
            detail = error.message.removeprefix(f"{error.field}: ")
            message = f"{path}: {translate_error(code, error.params, detail)}"
        else:
            message = translate_error(code, error.params)
        if field is None or isinstance(field, FieldList):
            self.form_errors.append(message)
        else:
            field.errors = [*field.errors, message]
