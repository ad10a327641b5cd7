"""The steps of an import from the back office: preview, background job, password sheet."""

from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import ARRAY, Select, Text, any_, delete, literal, select

from shiftline.audit.models import AuditAction, AuditSubject
from shiftline.audit.service import AuditLog
from shiftline.auth.service import replace_password
from shiftline.core.concurrency import call_in_thread
from shiftline.core.database import db
from shiftline.core.errors import ConflictError
from shiftline.core.jobs import JobState, report_progress
from shiftline.core.transaction import commit_transaction
from shiftline.employee_import.importer import (
    hash_temporary_passwords,
    import_employees,
    load_stored_employees,
)
from shiftline.employee_import.models import EmployeeImport
from shiftline.employee_import.parser import parse_file
from shiftline.employee_import.planning import plan_import
from shiftline.employee_import.schemas import Outcome
from shiftline.employees.models import Employee
from shiftline.personnel.schemas import format_name_and_account
from shiftline.personnel.temporary_passwords import derive_temporary_password, generate_salt

RETENTION = timedelta(days=7)


def create_draft(actor: Employee, file_name: str, content: bytes, now: datetime) -> EmployeeImport:
    stored = load_stored_employees()
    # A large file takes seconds of CPU, which must hold neither a connection nor the event loop.
    commit_transaction()
    preview = call_in_thread(lambda: plan_import(parse_file(content), stored).build_preview())
    job = EmployeeImport(
        created_by_id=actor.id,
        created_at=now,
        file_name=file_name,
        content=content,
        preview=preview.model_dump(mode="json"),
        total_count=preview.outcome_counts[Outcome.CREATE],
    )
    db.session.add(job)
    db.session.flush()
    return job


def list_recent_imports() -> list[EmployeeImport]:
    statement = select(EmployeeImport).where(EmployeeImport.state != JobState.DRAFT)
    return list(db.session.scalars(statement.order_by(EmployeeImport.created_at.desc()).limit(10)))


def perform_import(job: EmployeeImport, now: datetime) -> None:
    """If a change since the preview has made a row invalid, the job becomes a draft again."""
    salt = generate_salt()
    audit_log = AuditLog(job.created_by_id, now)
    plan = import_employees(parse_file(job.content), salt, audit_log, partial(report_progress, job))
    # A redelivered task may have applied the job while this one was hashing.
    db.session.refresh(job, ["state"], with_for_update=True)
    if job.state is not JobState.RUNNING:
        return
    job.preview = plan.build_preview().model_dump(mode="json")
    if plan.errors:
        job.state = JobState.DRAFT
        return
    job.content = b""
    job.created_accounts = [row.fields.account for row in plan.list_rows(Outcome.CREATE)]
    job.password_salt = salt if job.created_accounts else None


def select_temporary_password_holders(job: EmployeeImport) -> Select[Employee]:
    """Select the employees that `job` created and that have not chosen a password yet."""
    is_created = Employee.account == any_(literal(job.created_accounts, ARRAY(Text)))
    return select(Employee).where(is_created, Employee.active, Employee.must_change_password)


def replace_temporary_passwords(job: EmployeeImport, now: datetime) -> None:
    """Make another sheet possible after the first one is lost."""
    employees = db.session.scalars(select_temporary_password_holders(job))
    accounts = [employee.account for employee in employees]
    job.total_count = len(accounts)
    commit_transaction()
    salt = generate_salt()
    hashes = hash_temporary_passwords(accounts, salt, partial(report_progress, job))
    # A password reset also locks the employee before the job, so the two cannot deadlock.
    db.session.execute(select_temporary_password_holders(job).with_for_update(key_share=True))
    db.session.refresh(job, ["created_accounts"], with_for_update=True)
    # A password that was chosen or reset during hashing stays.
    statement = select_temporary_password_holders(job).execution_options(populate_existing=True)
    audit_log = AuditLog(job.created_by_id, now)
    for employee in db.session.scalars(statement).all():
        if password_hash := hashes.get(employee.account):
            replace_password(employee, password_hash, is_temporary=True)
            name = format_name_and_account(employee)
            audit_log.record_action(AuditSubject.EMPLOYEE, name, AuditAction.RESET_PASSWORD)
    job.password_salt = salt if hashes else None


def consume_temporary_passwords(job: EmployeeImport) -> list[tuple[Employee, str]]:
    """Return the new employees with their passwords. It works once, because it erases the salt."""
    salt, job.password_salt = job.password_salt, None
    if salt is None:
        raise ConflictError("passwordsAlreadyShown", f"Import {job.id} has no passwords to show")
    statement = select_temporary_password_holders(job)
    employees = db.session.scalars(statement.order_by(Employee.department, Employee.display_name))
    return [(employee, derive_temporary_password(salt, employee.account)) for employee in employees]


def remove_from_password_sheet(account: str) -> bool:
    """Call when the password derived for `account` stops working. Return True if it was unseen."""
    statement = select(EmployeeImport).where(
        literal(account) == any_(EmployeeImport.created_accounts)
    )
    job = db.session.scalar(statement.with_for_update())
    if job is None:
        return False
    was_unseen = job.password_salt is not None
    job.created_accounts = [other for other in job.created_accounts if other != account]
    if not job.created_accounts:
        job.password_salt = None
    return was_unseen


def delete_expired_imports(now: datetime) -> None:
    db.session.execute(delete(EmployeeImport).where(EmployeeImport.created_at < now - RETENTION))
