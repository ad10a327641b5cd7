"""Creates, lists and deletes payroll export jobs."""

from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import delete, func, select

from shiftline.approvals.models import EmployeeRequest, RequestStatus
from shiftline.core.database import db
from shiftline.core.uploads import get_upload_path
from shiftline.employees.models import Employee
from shiftline.payroll.models import ExportFormat, PayrollExport
from shiftline.payroll.schemas import ExportInput, ExportReview

RETENTION = timedelta(days=7)
FILE_SUFFIXES = {
    ExportFormat.XLSX: ".xlsx",
    ExportFormat.DAILY_CSV: "-per-day.csv",
    ExportFormat.SUMMARY_CSV: "-per-employee.csv",
}


def create_export(
    actor: Employee, export_input: ExportInput, locale: str, now: datetime
) -> PayrollExport:
    job = PayrollExport(**dict(export_input), locale=locale, created_by_id=actor.id, created_at=now)
    db.session.add(job)
    db.session.flush()
    return job


def list_recent_exports() -> list[PayrollExport]:
    statement = select(PayrollExport).order_by(PayrollExport.created_at.desc()).limit(10)
    return list(db.session.scalars(statement))


def get_export_path(job: PayrollExport) -> Path:
    return get_upload_path(f"exports/{job.id}")


def build_file_name(job: PayrollExport) -> str:
    return f"payroll-{job.first_date}-to-{job.last_date}{FILE_SUFFIXES[job.format]}"


def delete_expired_exports(now: datetime) -> None:
    statement = delete(PayrollExport).where(PayrollExport.created_at < now - RETENTION)
    for job in db.session.scalars(statement.returning(PayrollExport)):
        get_export_path(job).unlink(missing_ok=True)


def count_pending_requests(job: PayrollExport) -> int:
    """Count the requests whose approval would change the figures of the period."""
    statement = select(func.count(EmployeeRequest.id)).where(
        EmployeeRequest.status == RequestStatus.PENDING,
        EmployeeRequest.work_date <= job.last_date,
        EmployeeRequest.last_work_date >= job.first_date,
    )
    return db.session.scalars(statement).one()


def get_review(job: PayrollExport) -> ExportReview | None:
    return ExportReview.model_validate(job.review) if job.review else None
