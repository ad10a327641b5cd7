from typing import Any

from flask import Blueprint, render_template, request
from flask_babel import lazy_gettext as _
from wtforms import DecimalField, SelectChoice, SelectField, StringField

from shiftline.audit.models import AuditSubject
from shiftline.back_office.access import get_admin
from shiftline.back_office.auditing import get_audit_log
from shiftline.back_office.forms import SchemaForm
from shiftline.back_office.hours import convert_to_hours
from shiftline.back_office.labels import FIELDS
from shiftline.back_office.responses import GET_AND_POST, PageResult, commit_save
from shiftline.companies import service
from shiftline.companies.schemas import CompanyInput
from shiftline.core.clock import get_current_time
from shiftline.employees.models import Company

blueprint = Blueprint("company", __name__, url_prefix="/company")


class CompanyForm(SchemaForm[CompanyInput]):
    schema = CompanyInput
    name = StringField(FIELDS["name"], description=_("Shown in the app and on printed documents."))
    standard_day_hours = DecimalField(
        FIELDS["standard_day_hours"],
        places=None,
        description=_("This many hours of leave make one day."),
    )
    timezone = SelectField(
        FIELDS["timezone"],
        description=_(
            "It can be changed until the first shift is rostered or the first punch is made."
        ),
    )


def describe_company(company: Company) -> dict[str, Any]:
    hours = convert_to_hours(company.standard_day_minutes)
    return {"name": company.name, "timezone": company.timezone, "standard_day_hours": hours}


@blueprint.route("", methods=GET_AND_POST)
def edit_company() -> PageResult:
    company = get_admin().company
    before = describe_company(company)
    form = CompanyForm(data=before)
    timezones = {company.timezone} if service.has_attendance_records() else service.list_timezones()
    form.timezone.choices = [SelectChoice(name) for name in sorted(timezones)]
    if form.is_submitted():
        with form.show_errors():
            service.update_company(company, form.parse(), get_current_time())
            after = describe_company(company)
            get_audit_log().record_change(AuditSubject.COMPANY, company.name, before, after)
            return commit_save(request.path, company.name)
    return render_template("admin/configuration/company.html", form=form)
