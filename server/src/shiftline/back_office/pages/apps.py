from typing import Any
from uuid import UUID

from flask import Blueprint, render_template, url_for
from flask_babel import gettext
from flask_babel import lazy_gettext as _
from wtforms import SelectChoice, StringField, URLField

from shiftline.apps import administration
from shiftline.apps.models import AppEntry, AppKind
from shiftline.apps.schemas import APP_ICONS, AppInput, DistributedAppInput
from shiftline.audit.models import AuditSubject
from shiftline.back_office.auditing import get_audit_log, take_snapshot
from shiftline.back_office.forms import CheckboxListField, IconField, SchemaForm, build_choices
from shiftline.back_office.labels import FIELDS, ROLES
from shiftline.back_office.parameters import get_move_offset
from shiftline.back_office.responses import (
    GET_AND_POST,
    PageResult,
    commit_and_redirect,
    commit_deletion,
    commit_save,
    render_form_page,
)
from shiftline.core.scope import get_record

AUDITED_FIELDS = [*DistributedAppInput.model_fields, "order"]

blueprint = Blueprint("apps", __name__, url_prefix="/apps")


class AppForm(SchemaForm[Any]):
    schema = DistributedAppInput
    title = StringField(FIELDS["title"])
    url = URLField(
        FIELDS["url"], description=_("Opens inside the app. It must start with https://.")
    )
    roles = CheckboxListField(
        FIELDS["roles"],
        choices=build_choices(ROLES),
        default=list(ROLES),
        description=_("Untick every role to hide the app."),
    )
    icon = IconField(
        FIELDS["icon"], choices=[SelectChoice(name) for name in APP_ICONS], default="globe"
    )


class BuiltInAppForm(AppForm):
    schema = AppInput  # type: ignore[assignment]
    url = None  # type: ignore[assignment]


def audit_app(entry: AppEntry, before: dict[str, Any] | None) -> None:
    after = take_snapshot(entry, AUDITED_FIELDS)
    get_audit_log().record_change(AuditSubject.APP, entry.title, before, after)


@blueprint.get("")
def list_apps() -> str:
    return render_template("admin/configuration/apps.html", apps=administration.list_all_apps())


@blueprint.route("/new", methods=GET_AND_POST)
@blueprint.route("/<uuid:app_id>", methods=GET_AND_POST)
def edit_app(app_id: UUID | None = None) -> PageResult:
    entry = get_record(AppEntry, app_id) if app_id else None
    is_built_in = entry and entry.kind is AppKind.BUILT_IN
    form = BuiltInAppForm(obj=entry) if is_built_in else AppForm(obj=entry)
    if form.is_submitted():
        with form.show_errors():
            before = take_snapshot(entry, AUDITED_FIELDS)
            if entry:
                saved_entry = administration.update_app_entry(entry, form.parse())
            else:
                saved_entry = administration.create_app_entry(form.parse())
            audit_app(saved_entry, before)
            return commit_save(url_for(".list_apps"), saved_entry.title)
    title = entry.title if entry else gettext("New app")
    delete_url = url_for(".delete_app", app_id=app_id) if entry and not is_built_in else None
    return render_form_page(form, title, url_for(".list_apps"), delete_url)


@blueprint.post("/<uuid:app_id>/move")
def move_app(app_id: UUID) -> PageResult:
    entry = get_record(AppEntry, app_id)
    before = take_snapshot(entry, AUDITED_FIELDS)
    administration.move_app_entry(entry, get_move_offset())
    audit_app(entry, before)
    return commit_and_redirect(url_for(".list_apps"))


@blueprint.post("/<uuid:app_id>/delete")
def delete_app(app_id: UUID) -> PageResult:
    entry = get_record(AppEntry, app_id)
    administration.delete_app_entry(entry)
    before = take_snapshot(entry, AUDITED_FIELDS)
    get_audit_log().record_change(AuditSubject.APP, entry.title, before, None)
    return commit_deletion(url_for(".list_apps"), entry.title)
