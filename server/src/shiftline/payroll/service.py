"""Writes a payroll export to a file. Memory use does not grow with the number of rows."""

from collections.abc import Iterable, Iterator
from datetime import datetime, timedelta
from pathlib import Path

from flask_babel import force_locale, gettext
from sqlalchemy import delete, func, select
from xlsxwriter import Workbook

from shiftline.approvals.leave_kinds import list_leave_kinds
from shiftline.approvals.models import EmployeeRequest, RequestStatus
from shiftline.attendance.batches import iterate_days
from shiftline.attendance.models import ApprovedInterval, Punch
from shiftline.attendance.rules.days import DayResult
from shiftline.attendance.timesheets import NEIGHBOR_RANGE
from shiftline.core.database import db
from shiftline.core.dates import ONE_DAY, get_day_start
from shiftline.core.jobs import report_progress
from shiftline.core.uploads import get_upload_path
from shiftline.employees.models import Company, Employee
from shiftline.employees.service import build_employment_condition
from shiftline.payroll.models import ExportFormat, PayrollExport
from shiftline.payroll.schemas import ExportInput
from shiftline.payroll.tables import EmployeeIdentity, PayrollTables
from shiftline.payroll.writers import CsvWriter, SheetWriter

RETENTION = timedelta(days=7)
PROGRESS_STEP = 100
FILE_SUFFIXES = {
    ExportFormat.XLSX: ".xlsx",
    ExportFormat.DAILY_CSV: "-per-day.csv",
    ExportFormat.SUMMARY_CSV: "-per-employee.csv",
}

EmployeeDays = tuple[EmployeeIdentity, list[DayResult]]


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


def list_employees(company: Company, job: PayrollExport) -> list[EmployeeIdentity]:
    """Return everyone who was employed or punched in the range, whether or not still active."""
    punches = select(Punch.id).where(
        Punch.employee_id == Employee.id,
        Punch.server_time >= get_day_start(job.first_date, company.zone),
        Punch.server_time < get_day_start(job.last_date + ONE_DAY, company.zone),
    )
    statement = (
        select(*(getattr(Employee, name) for name in EmployeeIdentity._fields))
        .where(build_employment_condition(job.first_date, job.last_date) | punches.exists())
        .order_by(Employee.display_name, Employee.account)
    )
    return [EmployeeIdentity(*row) for row in db.session.execute(statement)]


def list_leave_kind_names(company: Company, job: PayrollExport) -> list[str]:
    """Return the active kinds, then any other name under which leave in the range was approved."""
    used_names = db.session.scalars(
        select(ApprovedInterval.leave_kind_name)
        .where(
            ApprovedInterval.ends_at > get_day_start(job.first_date, company.zone),
            ApprovedInterval.starts_at
            < get_day_start(job.last_date + NEIGHBOR_RANGE, company.zone),
        )
        .distinct()
        .order_by(ApprovedInterval.leave_kind_name)
    )
    names = [*(kind.name for kind in list_leave_kinds()), *filter(None, used_names)]
    return list(dict.fromkeys(names))


def iterate_employee_days(
    company: Company, job: PayrollExport, now: datetime
) -> Iterator[EmployeeDays]:
    employees = list_employees(company, job)
    job.total_count = len(employees)
    employee_ids = [employee.id for employee in employees]
    all_days = iterate_days(company, employee_ids, job.first_date, job.last_date, now)
    for index, employee_days in enumerate(zip(employees, all_days, strict=True)):
        if index % PROGRESS_STEP == 0:
            report_progress(job, index)
        yield employee_days


def write_workbook(path: Path, tables: PayrollTables, employees: Iterable[EmployeeDays]) -> None:
    with Workbook(path, {"constant_memory": True, "use_zip64": True}) as workbook:
        summary_sheet = SheetWriter(workbook, gettext("Per employee"), tables.summary_headings)
        daily_sheet = SheetWriter(workbook, gettext("Per day"), tables.daily_headings)
        for employee, days in employees:
            summary_sheet.write_row(tables.build_summary_row(employee, days))
            for day in days:
                # Half of these cells are 0. Leaving them blank saves a quarter of the time.
                daily_sheet.write_row(
                    [cell or None for cell in tables.build_daily_row(employee, day)]
                )


def write_csv(
    path: Path, tables: PayrollTables, employees: Iterable[EmployeeDays], *, is_daily: bool
) -> None:
    # Excel needs the byte order mark to read the file as UTF-8.
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        writer = CsvWriter(file, tables.daily_headings if is_daily else tables.summary_headings)
        for employee, days in employees:
            if is_daily:
                for day in days:
                    writer.write_row(tables.build_daily_row(employee, day))
            else:
                writer.write_row(tables.build_summary_row(employee, days))


def perform_export(job: PayrollExport, now: datetime) -> None:
    company = db.session.get_one(Company, job.company_id)
    path = get_export_path(job)
    path.parent.mkdir(parents=True, exist_ok=True)
    employees = iterate_employee_days(company, job, now)
    with force_locale(job.locale):
        tables = PayrollTables(list_leave_kind_names(company, job), company.zone)
        if job.format is ExportFormat.XLSX:
            write_workbook(path, tables, employees)
        else:
            write_csv(path, tables, employees, is_daily=job.format is ExportFormat.DAILY_CSV)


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
