from io import BytesIO
from uuid import UUID

from flask import Blueprint, render_template, send_file, url_for
from flask_babel import lazy_gettext as _
from flask_wtf.file import FileField

from shiftline.audit.models import AuditAction, AuditSubject
from shiftline.back_office.access import get_admin
from shiftline.back_office.auditing import get_audit_log
from shiftline.back_office.forms import SchemaForm, UploadInput
from shiftline.back_office.labels import FIELDS
from shiftline.back_office.responses import GET_AND_POST, PageResult, commit_and_redirect
from shiftline.core.clock import get_current_time
from shiftline.core.jobs import JobState, start_job
from shiftline.core.scope import get_record
from shiftline.core.transaction import commit_transaction
from shiftline.core.uploads import get_display_name
from shiftline.employee_import import service
from shiftline.employee_import.models import EmployeeImport
from shiftline.employee_import.sample import build_sample_workbook
from shiftline.employee_import.schemas import ImportPreview
from shiftline.employee_import.tasks import run_import, run_password_replacement
from shiftline.personnel.schemas import EmployeeFields

blueprint = Blueprint("imports", __name__, url_prefix="/imports")


class ImportForm(SchemaForm[UploadInput]):
    schema = UploadInput
    file = FileField(
        _("Spreadsheet"),
        description=_(
            "Excel (.xlsx) or CSV, up to 50,000 rows and 10 MB. Nothing is saved until you confirm."
        ),
        render_kw={"accept": ".xlsx,.csv,.tsv,.txt"},
    )


@blueprint.route("", methods=GET_AND_POST)
def upload_file() -> PageResult:
    form = ImportForm()
    if form.is_submitted():
        with form.show_errors():
            file = form.parse().file
            file_name = get_display_name(file.filename or "")
            job = service.create_draft(get_admin(), file_name, file.read(), get_current_time())
            return commit_and_redirect(url_for(".show_import", import_id=job.id))
    return render_template(
        "admin/imports/upload.html", form=form, jobs=service.list_recent_imports()
    )


@blueprint.get("/sample.xlsx")
def download_sample() -> PageResult:
    content = build_sample_workbook([str(FIELDS[name]) for name in EmployeeFields.model_fields])
    return send_file(BytesIO(content), download_name="employees.xlsx", as_attachment=True)


@blueprint.get("/<uuid:import_id>")
def show_import(import_id: UUID) -> str:
    job = get_record(EmployeeImport, import_id)
    template = "preview" if job.state is JobState.DRAFT else "result"
    preview = ImportPreview.model_validate(job.preview)
    return render_template(f"admin/imports/{template}.html", job=job, preview=preview)


@blueprint.post("/<uuid:import_id>/apply")
def apply_import(import_id: UUID) -> PageResult:
    job = get_record(EmployeeImport, import_id, lock=True)
    if job.state in (JobState.DRAFT, JobState.FAILED) and not job.created_accounts:
        job.created_by_id = get_admin().id
        start_job(job, run_import)
    return commit_and_redirect(url_for(".show_import", import_id=job.id))


@blueprint.post("/<uuid:import_id>/passwords")
def show_passwords(import_id: UUID) -> str:
    job = get_record(EmployeeImport, import_id, lock=True)
    credentials = service.consume_temporary_passwords(job)
    get_audit_log().record_action(AuditSubject.EMPLOYEE, job.file_name, AuditAction.VIEW_PASSWORDS)
    page = render_template(
        "admin/employees/passwords.html",
        credentials=credentials,
        done_url=url_for("admin.overview.show_overview"),
    )
    commit_transaction()
    return page


@blueprint.post("/<uuid:import_id>/replace-passwords")
def replace_passwords(import_id: UUID) -> PageResult:
    job = get_record(EmployeeImport, import_id, lock=True)
    if job.created_accounts and job.state is not JobState.RUNNING:
        job.created_by_id, job.password_salt = get_admin().id, None
        start_job(job, run_password_replacement)
    return commit_and_redirect(url_for(".show_import", import_id=job.id))
