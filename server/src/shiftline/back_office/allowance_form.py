"""An employee's leave allowances: one field for each leave kind, in hours."""

from typing import Annotated, Any

from pydantic import BaseModel, Field, create_model
from wtforms import DecimalField

from shiftline.approvals.leave_kinds import (
    get_allowance_overrides,
    list_leave_kinds,
    set_allowance_override,
)
from shiftline.approvals.models import LeaveKind
from shiftline.back_office.forms import SchemaForm
from shiftline.back_office.hours import convert_to_hours, convert_to_minutes
from shiftline.employees.models import Employee

HOURS_PER_YEAR = 366 * 24
AllowanceHours = Annotated[float, Field(ge=0, le=HOURS_PER_YEAR, allow_inf_nan=False)]


def get_field_name(leave_kind: LeaveKind) -> str:
    return f"kind_{leave_kind.id.int}"


def build_allowance_form(employee: Employee, **form_options: Any) -> SchemaForm[BaseModel]:
    leave_kinds = {get_field_name(kind): kind for kind in list_leave_kinds()}
    overrides = get_allowance_overrides(employee)
    schema_fields: dict[str, Any] = dict.fromkeys(leave_kinds, AllowanceHours | None)

    class AllowanceForm(SchemaForm[BaseModel]):
        schema = create_model("Allowances", **schema_fields)

    for name, kind in leave_kinds.items():
        default_hours = convert_to_hours(kind.yearly_allowance_minutes)
        placeholder = "" if default_hours is None else default_hours
        field = DecimalField(kind.name, places=None, render_kw={"placeholder": placeholder})
        setattr(AllowanceForm, name, field)
    hours = {name: convert_to_hours(overrides.get(kind.id)) for name, kind in leave_kinds.items()}
    return AllowanceForm(data=hours, **form_options)


def save_allowances(employee: Employee, form: SchemaForm[BaseModel]) -> None:
    hours = dict(form.parse())
    for kind in list_leave_kinds():
        set_allowance_override(employee, kind, convert_to_minutes(hours.get(get_field_name(kind))))


def describe_allowances(employee: Employee) -> dict[str, Any]:
    overrides = get_allowance_overrides(employee)
    kinds = [kind for kind in list_leave_kinds() if kind.id in overrides]
    return {"allowances": {kind.name: convert_to_hours(overrides[kind.id]) for kind in kinds}}
