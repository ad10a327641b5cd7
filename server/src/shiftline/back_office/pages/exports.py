from uuid import UUID

from flask import Blueprint, abort, render_template, send_file, url_for
from wtforms import DateField, RadioField

from shiftline.audit.models import AuditSubject
from shiftline.back_office.access import get_admin
from shiftline.back_office.auditing import get_audit_log
from shiftline.back_office.forms import SchemaForm, build_choices
from shiftline.back_office.labels import EXPORT_FORMATS, FIELDS
from shiftline.back_office.language import select_locale
from shiftline.back_office.pagination import paginate_list
from shiftline.back_office.parameters import get_today
from shiftline.back_office.responses import GET_AND_POST, PageResult, commit_and_redirect
from shiftline.core.clock import get_current_time
from shiftline.core.dates import ONE_DAY, get_local_date
from shiftline.core.jobs import JobState, start_job
from shiftline.core.scope import get_record
from shiftline.payroll import service
from shiftline.payroll.models import ExportFormat, PayrollExport
from shiftline.payroll.schemas import ExportInput
from shiftline.payroll.tasks import run_export
from shiftline.personnel.directory import load_employees

blueprint = Blueprint("exports", __name__, url_prefix="/exports")


class ExportForm(SchemaForm[ExportInput]):
    schema = ExportInput
    first_date = DateField(FIELDS["first_date"])
    last_date = DateField(FIELDS["last_date"])
    format = RadioField(
        FIELDS["format"], choices=build_choices(EXPORT_FORMATS), default=ExportFormat.XLSX
    )


@blueprint.route("", methods=GET_AND_POST)
def create_export() -> PageResult:
    last_month_end = get_today().replace(day=1) - ONE_DAY
    form = ExportForm(first_date=last_month_end.replace(day=1), last_date=last_month_end)
    if form.is_submitted():
        with form.show_errors():
            values = form.parse()
            job = service.create_export(get_admin(), values, select_locale(), get_current_time())
            start_job(job, run_export)
            name = service.build_file_name(job)
            get_audit_log().record_change(AuditSubject.EXPORT, name, None, dict(values))
            return commit_and_redirect(url_for(".show_export", export_id=job.id))
    return render_template(
        "admin/exports/create.html", form=form, jobs=service.list_recent_exports()
    )


@blueprint.get("/<uuid:export_id>")
def show_export(export_id: UUID) -> str:
    job = get_record(PayrollExport, export_id)
    review = service.get_review(job)
    page = paginate_list(review.days if review else [])
    return render_template(
        "admin/exports/result.html",
        job=job,
        is_period_open=job.last_date >= get_local_date(job.created_at, get_admin().company.zone),
        pending_count=service.count_pending_requests(job),
        review=review,
        page=page,
        employees=load_employees(day.employee_id for day in page),
    )


@blueprint.get("/<uuid:export_id>/file")
def download_export(export_id: UUID) -> PageResult:
    job = get_record(PayrollExport, export_id)
    path = service.get_export_path(job)
    if job.state is not JobState.SUCCEEDED or not path.is_file():
        abort(404)
    response = send_file(path, download_name=service.build_file_name(job), as_attachment=True)
    response.cache_control.no_store = True
    return response
