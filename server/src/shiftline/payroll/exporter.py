"""Writes a payroll export to a file. Memory use does not grow with the number of rows."""

from collections.abc import Iterable, Iterator
from datetime import datetime
from pathlib import Path

from flask_babel import force_locale, gettext
from sqlalchemy import select
from xlsxwriter import Workbook

from shiftline.approvals.leave_kinds import list_leave_kinds
from shiftline.attendance.batches import iterate_days
from shiftline.attendance.models import ApprovedInterval, Punch
from shiftline.attendance.rules.days import DayResult
from shiftline.attendance.timesheets import NEIGHBOR_RANGE
from shiftline.core.database import db
from shiftline.core.dates import ONE_DAY, get_day_start
from shiftline.core.jobs import report_progress
from shiftline.employees.models import Company, Employee
from shiftline.employees.service import build_employment_condition
from shiftline.payroll.figures import find_day_problem
from shiftline.payroll.models import ExportFormat, PayrollExport
from shiftline.payroll.schemas import ExportReview, ProblemDay
from shiftline.payroll.service import get_export_path
from shiftline.payroll.tables import EmployeeIdentity, PayrollTables
from shiftline.payroll.writers import CsvWriter, SheetWriter

PROGRESS_STEP = 100
MAX_LISTED_DAY_COUNT = 5000

EmployeeDays = tuple[EmployeeIdentity, list[DayResult]]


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


def record_problem_days(
    employees: Iterable[EmployeeDays], review: ExportReview
) -> Iterator[EmployeeDays]:
    """Yield `employees` unchanged, and add their problem days to `review`."""
    for employee, days in employees:
        for day in days:
            if problem := find_day_problem(day):
                review.day_count += 1
                if review.day_count <= MAX_LISTED_DAY_COUNT:
                    review.days.append(
                        ProblemDay(employee_id=employee.id, date=day.date, problem=problem)
                    )
        yield employee, days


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
    review = ExportReview(days=[], day_count=0)
    employees = record_problem_days(iterate_employee_days(company, job, now), review)
    with force_locale(job.locale):
        tables = PayrollTables(list_leave_kind_names(company, job), company.zone)
        if job.format is ExportFormat.XLSX:
            write_workbook(path, tables, employees)
        else:
            write_csv(path, tables, employees, is_daily=job.format is ExportFormat.DAILY_CSV)
    job.review = review.model_dump(mode="json")
