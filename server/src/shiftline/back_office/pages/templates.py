from typing import Any
from uuid import UUID

from flask import Blueprint, Response, abort, render_template, url_for
from flask_babel import gettext
from flask_babel import lazy_gettext as _
from wtforms import (
    BooleanField,
    DecimalField,
    IntegerField,
    SelectField,
    StringField,
    TextAreaField,
)

from shiftline.audit.models import AuditAction, AuditSubject
from shiftline.back_office.auditing import get_audit_log, take_snapshot
from shiftline.back_office.forms import SchemaForm, UploadInput, build_choices
from shiftline.back_office.labels import DOCUMENT_TYPES, FIELDS, PRINT_TARGETS
from shiftline.back_office.parameters import parse_posted_values
from shiftline.back_office.responses import (
    GET_AND_POST,
    PageResult,
    commit_and_redirect,
    commit_deletion,
    commit_save,
)
from shiftline.core.uploads import get_display_name
from shiftline.print_templates import service
from shiftline.print_templates.default_templates import load_default_templates
from shiftline.print_templates.document_fields import DOCUMENT_FIELDS
from shiftline.print_templates.models import PrintTemplate
from shiftline.print_templates.schemas import PrintTemplateInput

CODE_EDITOR = {"class": "monospace", "spellcheck": "false", "wrap": "off"}

blueprint = Blueprint("templates", __name__, url_prefix="/templates")


class TemplateForm(SchemaForm[PrintTemplateInput]):
    schema = PrintTemplateInput
    name = StringField(FIELDS["name"])
    name_zh_hant = StringField(FIELDS["name_zh_hant"])
    document_type = SelectField(FIELDS["document_type"], choices=build_choices(DOCUMENT_TYPES))
    target = SelectField(FIELDS["target"], choices=build_choices(PRINT_TARGETS))
    paper_width_mm = DecimalField(FIELDS["paper_width_mm"], places=None)
    paper_height_mm = DecimalField(
        FIELDS["paper_height_mm"],
        places=None,
        description=_("Leave it blank for continuous paper."),
    )
    detail_rows_per_page = IntegerField(FIELDS["detail_rows_per_page"])
    bw_threshold = IntegerField(
        FIELDS["bw_threshold"], description=_("0 to 255. A higher value prints more black.")
    )
    shrink_to_fit = BooleanField(FIELDS["shrink_to_fit"])
    body = TextAreaField(FIELDS["body"], render_kw=CODE_EDITOR | {"rows": "26"})
    custom_commands = TextAreaField(
        FIELDS["custom_commands"], render_kw=CODE_EDITOR | {"rows": "4"}
    )


def describe_template(template: PrintTemplate | None) -> dict[str, Any] | None:
    return take_snapshot(template, PrintTemplateInput.model_fields)


def commit_template_save(template: PrintTemplate, before: dict[str, Any] | None) -> PageResult:
    after = describe_template(template)
    get_audit_log().record_change(AuditSubject.TEMPLATE, template.name, before, after)
    return commit_save(url_for(".edit_template", template_id=template.id), template.name)


@blueprint.get("")
def list_templates() -> str:
    return render_template(
        "admin/configuration/templates.html",
        templates=service.list_templates(),
        has_logo=service.get_logo_png() is not None,
    )


@blueprint.route("/new", methods=GET_AND_POST)
@blueprint.route("/<uuid:template_id>", methods=GET_AND_POST)
def edit_template(template_id: UUID | None = None) -> PageResult:
    template = service.get_template(template_id) if template_id else None
    before = describe_template(template)
    default_values = dict(load_default_templates()["orderA4"]) | {"name": "", "name_zh_hant": ""}
    form = TemplateForm(data=before or default_values)
    if form.is_submitted():
        with form.show_errors():
            if template:
                return commit_template_save(
                    service.update_template(template.id, form.parse()), before
                )
            return commit_template_save(service.create_template(form.parse()), None)
    return render_template(
        "admin/configuration/template_editor.html",
        template=template,
        form=form,
        document_fields=DOCUMENT_FIELDS,
    )


@blueprint.post("/<uuid:template_id>/duplicate")
def duplicate_template(template_id: UUID) -> PageResult:
    return commit_template_save(service.duplicate_template(template_id), None)


@blueprint.post("/<uuid:template_id>/delete")
def delete_template(template_id: UUID) -> PageResult:
    template = service.get_template(template_id)
    service.delete_template(template.id)
    before = describe_template(template)
    get_audit_log().record_change(AuditSubject.TEMPLATE, template.name, before, None)
    return commit_deletion(url_for(".list_templates"), template.name)


@blueprint.get("/logo")
def show_logo() -> PageResult:
    return Response(service.get_logo_png() or abort(404), mimetype="image/png")


@blueprint.post("/logo")
def upload_logo() -> PageResult:
    file = parse_posted_values(UploadInput).file
    service.set_logo(file)
    name = get_display_name(file.filename or "")
    get_audit_log().record_action(AuditSubject.LOGO, name, AuditAction.UPDATE)
    return commit_and_redirect(url_for(".list_templates"), gettext("The logo is saved."))


@blueprint.post("/logo/delete")
def delete_logo() -> PageResult:
    service.remove_logo()
    get_audit_log().record_action(AuditSubject.LOGO, "", AuditAction.DELETE)
    return commit_and_redirect(url_for(".list_templates"), gettext("The logo is removed."))
