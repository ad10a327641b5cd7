from typing import Any
from uuid import UUID

from flask import Blueprint, render_template, url_for
from flask_babel import gettext
from flask_babel import lazy_gettext as _
from wtforms import BooleanField, DecimalField, StringField

from shiftline.approvals import leave_kinds
from shiftline.approvals.models import LeaveKind
from shiftline.audit.models import AuditSubject
from shiftline.back_office.allowance_form import AllowanceHours
from shiftline.back_office.auditing import get_audit_log
from shiftline.back_office.forms import SchemaForm
from shiftline.back_office.hours import convert_to_hours, convert_to_minutes
from shiftline.back_office.labels import FIELDS
from shiftline.back_office.responses import GET_AND_POST, PageResult, commit_save, render_form_page
from shiftline.core.schemas import Schema, ShortText
from shiftline.core.scope import get_record

blueprint = Blueprint("leave_kinds", __name__, url_prefix="/leave-kinds")


class LeaveKindInput(Schema):
    name: ShortText
    yearly_allowance_hours: AllowanceHours | None
    active: bool


class LeaveKindForm(SchemaForm[LeaveKindInput]):
    schema = LeaveKindInput
    name = StringField(FIELDS["name"])
    yearly_allowance_hours = DecimalField(
        FIELDS["yearly_allowance_hours"], places=None, description=_("Leave it blank for no limit.")
    )
    active = BooleanField(_("Offer it in new requests"), default=True)


def describe_leave_kind(kind: LeaveKind) -> dict[str, Any]:
    hours = convert_to_hours(kind.yearly_allowance_minutes)
    return {"name": kind.name, "yearly_allowance_hours": hours, "active": kind.active}


@blueprint.get("")
def list_leave_kinds() -> str:
    kinds = leave_kinds.list_leave_kinds(include_inactive=True)
    return render_template("admin/configuration/leave_kinds.html", kinds=kinds)


@blueprint.route("/new", methods=GET_AND_POST)
@blueprint.route("/<uuid:leave_kind_id>", methods=GET_AND_POST)
def edit_leave_kind(leave_kind_id: UUID | None = None) -> PageResult:
    kind = get_record(LeaveKind, leave_kind_id) if leave_kind_id else None
    before = describe_leave_kind(kind) if kind else None
    form = LeaveKindForm(data=before)
    if form.is_submitted():
        with form.show_errors():
            values = form.parse()
            minutes = convert_to_minutes(values.yearly_allowance_hours)
            saved_kind = kind or leave_kinds.create_leave_kind(values.name, minutes)
            leave_kinds.update_leave_kind(
                saved_kind, name=values.name, yearly_allowance_minutes=minutes, active=values.active
            )
            after = describe_leave_kind(saved_kind)
            get_audit_log().record_change(AuditSubject.LEAVE_KIND, values.name, before, after)
            return commit_save(url_for(".list_leave_kinds"), values.name)
    title = kind.name if kind else gettext("New leave kind")
    return render_form_page(form, title, url_for(".list_leave_kinds"), can_add_another=kind is None)
