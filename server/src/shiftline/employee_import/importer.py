"""Stores a parsed file. The command and the background job both call `import_employees`."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased
from werkzeug.security import generate_password_hash

from shiftline.approvals.approvers import move_pending_requests
from shiftline.audit.models import AuditSubject
from shiftline.audit.service import AuditLog
from shiftline.core.concurrency import create_thread_pool
from shiftline.core.database import db
from shiftline.core.scope import get_company_scope
from shiftline.core.transaction import commit_transaction
from shiftline.employee_import.planning import ImportPlan, StoredEmployee, plan_import
from shiftline.employee_import.schemas import Outcome, ParsedFile, PlannedRow
from shiftline.employees.models import Company, Employee
from shiftline.employees.service import lock_company
from shiftline.personnel.schemas import EmployeeFields, format_name_and_account
from shiftline.personnel.service import (
    queue_employee_refresh,
    recalculate_all_leave,
)
from shiftline.personnel.temporary_passwords import derive_temporary_password

# A pool of its own, so that sign-ins do not queue behind an import.
HASHING_THREAD_COUNT = 2
PROGRESS_STEP = 10
COLUMN_FIELDS = [name for name in EmployeeFields.model_fields if name != "supervisor_account"]


def load_stored_employees() -> dict[str, StoredEmployee]:
    supervisor = aliased(Employee)
    statement = select(
        Employee.active,
        Employee.end_date,
        supervisor.account.label("supervisor_account"),
        *(getattr(Employee, name) for name in COLUMN_FIELDS),
    ).outerjoin(supervisor, Employee.supervisor_id == supervisor.id)
    return {
        row.account: StoredEmployee(
            EmployeeFields.model_construct(**row._asdict()), row.active, row.end_date
        )
        for row in db.session.execute(statement)
    }


def hash_temporary_passwords(
    accounts: list[str], salt: str, report_progress: Callable[[int], None]
) -> dict[str, str]:
    hashes: dict[str, str] = {}
    with create_thread_pool(HASHING_THREAD_COUNT) as pool:
        for start in range(0, len(accounts), PROGRESS_STEP):
            batch = accounts[start : start + PROGRESS_STEP]
            passwords = [derive_temporary_password(salt, account) for account in batch]
            hashes.update(zip(batch, pool.map(generate_password_hash, passwords), strict=True))
            report_progress(len(hashes))
    return hashes


def import_employees(
    parsed: ParsedFile, salt: str, audit_log: AuditLog, report_progress: Callable[[int], None]
) -> ImportPlan:
    """Store every row, or none if the returned plan has errors. Call it before any write."""
    plan = plan_import(parsed, load_stored_employees())
    if plan.errors:
        return plan
    # Hashing takes minutes, so the connection goes back to the pool first.
    commit_transaction()
    accounts = [row.fields.account for row in plan.list_rows(Outcome.CREATE)]
    hashes = hash_temporary_passwords(accounts, salt, report_progress)

    # Employees may have changed during hashing.
    lock_company()
    plan = plan_import(parsed, load_stored_employees())
    if plan.errors:
        return plan
    unhashed = {row.fields.account for row in plan.list_rows(Outcome.CREATE)} - hashes.keys()
    hashes |= hash_temporary_passwords(list(unhashed), salt, lambda _count: None)
    rows = [row for row in plan.rows if row.outcome is not Outcome.UNCHANGED]
    employees = store_rows(rows, hashes)

    def list_changed_ids(field: str) -> list[UUID]:
        return [employees[row.fields.account].id for row in rows if row.has_changed(field)]

    move_pending_requests(list_changed_ids("supervisor_account"), audit_log.now)
    company = db.session.get_one(Company, get_company_scope())
    recalculate_all_leave(company, list_changed_ids("hire_date"))
    for row in rows:
        before = dict(row.before) if row.before else None
        name = format_name_and_account(row.fields)
        audit_log.record_change(AuditSubject.EMPLOYEE, name, before, dict(row.fields))
    queue_employee_refresh([company.id])
    return plan


def store_rows(rows: list[PlannedRow], hashes: dict[str, str]) -> dict[str, Employee]:
    """Return every employee of the company by account."""
    statement = select(Employee).execution_options(populate_existing=True)
    employees = {employee.account: employee for employee in db.session.scalars(statement)}
    for row in rows:
        account = row.fields.account
        if row.before is None:
            employees[account] = Employee(password_hash=hashes[account], must_change_password=True)
            db.session.add(employees[account])
        for name in COLUMN_FIELDS:
            setattr(employees[account], name, getattr(row.fields, name))
    # Supervisors are linked in a second pass, because one may be on a later row.
    db.session.flush()
    for row in rows:
        if row.fields.supervisor_account:
            supervisor = employees[row.fields.supervisor_account]
            employees[row.fields.account].supervisor_id = supervisor.id
    db.session.flush()
    return employees
