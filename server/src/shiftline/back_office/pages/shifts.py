from uuid import UUID

from flask import Blueprint, render_template, url_for
from flask_babel import gettext
from flask_babel import lazy_gettext as _
from wtforms import IntegerField, StringField, TimeField

from shiftline.attendance.models import Shift
from shiftline.audit.models import AuditSubject
from shiftline.back_office.access import get_admin
from shiftline.back_office.auditing import get_audit_log, take_snapshot
from shiftline.back_office.forms import SchemaForm
from shiftline.back_office.labels import FIELDS
from shiftline.back_office.responses import (
    GET_AND_POST,
    PageResult,
    commit_deletion,
    commit_save,
    render_form_page,
)
from shiftline.back_office.shift_styles import list_shift_styles
from shiftline.core.clock import get_current_time
from shiftline.core.scope import get_record
from shiftline.rostering import shifts
from shiftline.rostering.schemas import ShiftInput

blueprint = Blueprint("shifts", __name__, url_prefix="/shifts")


class ShiftForm(SchemaForm[ShiftInput]):
    schema = ShiftInput
    name = StringField(FIELDS["name"])
    grace_minutes = IntegerField(
        FIELDS["grace_minutes"],
        default=5,
        description=_("Clocking in later than this counts as late."),
    )
    start = TimeField(FIELDS["start"])
    end = TimeField(FIELDS["end"], description=_("A time before the start is on the next day."))
    break_start = TimeField(FIELDS["break_start"])
    break_end = TimeField(FIELDS["break_end"])


@blueprint.get("")
def list_shifts() -> str:
    return render_template("admin/configuration/shifts.html", styles=list_shift_styles())


@blueprint.route("/new", methods=GET_AND_POST)
@blueprint.route("/<uuid:shift_id>", methods=GET_AND_POST)
def edit_shift(shift_id: UUID | None = None) -> PageResult:
    shift = get_record(Shift, shift_id) if shift_id else None
    form = ShiftForm(obj=shift)
    if shift:
        form.name.description = gettext("An edit applies to shifts that have not started.")
    if form.is_submitted():
        with form.show_errors():
            before, shift_input = take_snapshot(shift, ShiftInput.model_fields), form.parse()
            shifts.save_shift(get_admin().company, shift, shift_input, get_current_time())
            get_audit_log().record_change(
                AuditSubject.SHIFT, shift_input.name, before, dict(shift_input)
            )
            return commit_save(url_for(".list_shifts"), shift_input.name)
    title = shift.name if shift else gettext("New shift")
    delete_url = url_for(".delete_shift", shift_id=shift.id) if shift else None
    return render_form_page(
        form, title, url_for(".list_shifts"), delete_url, can_add_another=shift is None
    )


@blueprint.post("/<uuid:shift_id>/delete")
def delete_shift(shift_id: UUID) -> PageResult:
    shift = get_record(Shift, shift_id)
    shifts.delete_shift(shift)
    before = take_snapshot(shift, ShiftInput.model_fields)
    get_audit_log().record_change(AuditSubject.SHIFT, shift.name, before, None)
    return commit_deletion(url_for(".list_shifts"), shift.name)
