from flask import Blueprint, g, redirect, render_template, request, session, url_for
from flask_babel import gettext
from flask_babel import lazy_gettext as _
from pydantic import ValidationInfo, field_validator
from pydantic_core import PydanticCustomError
from wtforms import PasswordField, StringField

from shiftline.auth import service
from shiftline.auth.schemas import LoginBody, PasswordChangeBody
from shiftline.back_office.access import end_session, get_admin, start_session
from shiftline.back_office.forms import SchemaForm
from shiftline.back_office.language import LANGUAGE_KEY
from shiftline.back_office.parameters import parse_posted_values
from shiftline.back_office.responses import (
    GET_AND_POST,
    PageResult,
    commit_and_redirect,
    get_local_path,
)
from shiftline.core.clock import get_current_time
from shiftline.core.errors import ForbiddenError
from shiftline.core.rate_limits import limit_sign_in_rate
from shiftline.core.schemas import Schema
from shiftline.employees.models import Language, Role

blueprint = Blueprint("session", __name__)


class SignInForm(SchemaForm[LoginBody]):
    schema = LoginBody
    company_code = StringField(_("Company code"), render_kw={"autocomplete": "organization"})
    account = StringField(_("Account"), render_kw={"autocomplete": "username"})
    password = PasswordField(_("Password"), render_kw={"autocomplete": "current-password"})


class ConfirmedPasswordChange(PasswordChangeBody):
    confirmation: str

    @field_validator("confirmation")
    @classmethod
    def check_confirmation(cls, confirmation: str, info: ValidationInfo) -> str:
        if confirmation != info.data.get("new_password", confirmation):
            raise PydanticCustomError("password_mismatch", "confirmation must equal newPassword")
        return confirmation


class PasswordForm(SchemaForm[ConfirmedPasswordChange]):
    schema = ConfirmedPasswordChange
    current_password = PasswordField(
        _("Current password"), render_kw={"autocomplete": "current-password"}
    )
    new_password = PasswordField(
        _("New password"),
        description=_("At least 8 characters."),
        render_kw={"autocomplete": "new-password"},
    )
    confirmation = PasswordField(
        _("Repeat the new password"), render_kw={"autocomplete": "new-password"}
    )


class LanguageChoice(Schema):
    language: Language


@blueprint.route("/sign-in", methods=GET_AND_POST)
def sign_in() -> PageResult:
    next_path = get_local_path(request.args.get("next"))
    form = SignInForm()
    if form.is_submitted():
        limit_sign_in_rate()
        with form.show_errors():
            body, now = form.parse(), get_current_time()
            employee = service.verify_credentials(
                body.company_code, body.account, body.password, now
            )
            if employee.role is not Role.ADMIN:
                raise ForbiddenError(f"Role {employee.role} may not sign in", "administratorsOnly")
            start_session(employee, now)
            return commit_and_redirect(next_path)
    elif g.admin:
        return redirect(next_path)
    return render_template("admin/session/sign_in.html", form=form)


@blueprint.post("/sign-out")
def sign_out() -> PageResult:
    end_session()
    return commit_and_redirect(url_for(".sign_in"))


@blueprint.route("/password", methods=GET_AND_POST)
def change_password() -> PageResult:
    form = PasswordForm()
    if form.is_submitted():
        with form.show_errors():
            body, now = form.parse(), get_current_time()
            service.change_password(get_admin(), body.current_password, body.new_password, now)
            start_session(get_admin(), now)
            return commit_and_redirect(get_local_path(None), gettext("Your password is changed."))
    return render_template("admin/session/password.html", form=form)


@blueprint.post("/language")
def set_language() -> PageResult:
    session[LANGUAGE_KEY] = parse_posted_values(LanguageChoice).language.value
    return redirect(get_local_path(request.form.get("next")), 303)
