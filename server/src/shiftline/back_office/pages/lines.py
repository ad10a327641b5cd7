from uuid import UUID

from flask import Blueprint, render_template, url_for
from flask_babel import gettext
from wtforms import StringField

from shiftline.audit.models import AuditSubject
from shiftline.back_office.auditing import get_audit_log, take_snapshot
from shiftline.back_office.forms import SchemaForm
from shiftline.back_office.labels import FIELDS
from shiftline.back_office.parameters import get_move_offset
from shiftline.back_office.responses import (
    GET_AND_POST,
    PageResult,
    commit_and_redirect,
    commit_deletion,
    commit_save,
    render_form_page,
)
from shiftline.scheduling import lines
from shiftline.scheduling.schemas import LineInput

blueprint = Blueprint("lines", __name__, url_prefix="/lines")


class LineForm(SchemaForm[LineInput]):
    schema = LineInput
    name = StringField(FIELDS["name"])


@blueprint.get("")
def list_lines() -> str:
    records = [(line, lines.count_unfinished_jobs(line.id)) for line in lines.list_lines()]
    return render_template("admin/configuration/lines.html", lines=records)


@blueprint.route("/new", methods=GET_AND_POST)
@blueprint.route("/<uuid:line_id>", methods=GET_AND_POST)
def edit_line(line_id: UUID | None = None) -> PageResult:
    line = lines.get_line(line_id) if line_id else None
    form = LineForm(obj=line)
    if form.is_submitted():
        with form.show_errors():
            before, values = take_snapshot(line, LineInput.model_fields), form.parse()
            if line:
                lines.rename_line(line.id, values)
            else:
                lines.create_line(values)
            get_audit_log().record_change(AuditSubject.LINE, values.name, before, dict(values))
            return commit_save(url_for(".list_lines"), values.name)
    title = line.name if line else gettext("New line")
    delete_url = url_for(".delete_line", line_id=line.id) if line else None
    return render_form_page(
        form, title, url_for(".list_lines"), delete_url, can_add_another=line is None
    )


@blueprint.post("/<uuid:line_id>/move")
def move_line(line_id: UUID) -> PageResult:
    line = lines.get_line(line_id)
    before = take_snapshot(line, ["position"])
    lines.move_line(line.id, get_move_offset())
    after = take_snapshot(line, ["position"])
    get_audit_log().record_change(AuditSubject.LINE, line.name, before, after)
    return commit_and_redirect(url_for(".list_lines"))


@blueprint.post("/<uuid:line_id>/delete")
def delete_line(line_id: UUID) -> PageResult:
    line = lines.get_line(line_id)
    lines.remove_line(line.id)
    get_audit_log().record_change(AuditSubject.LINE, line.name, {"name": line.name}, None)
    return commit_deletion(url_for(".list_lines"), line.name)
