"""An administrator's changes to employees. Each one locks the company, so its checks hold."""

from collections.abc import Collection, Mapping
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select

from shiftline.approvals.approvers import move_pending_requests
from shiftline.approvals.recalculation import recalculate_leave
from shiftline.attendance.models import ShiftAssignment
from shiftline.auth.passwords import hash_password
from shiftline.auth.service import replace_password
from shiftline.auth.sessions import revoke_employee_sessions
from shiftline.core.database import db
from shiftline.core.dates import get_local_date
from shiftline.core.errors import InvalidFieldError
from shiftline.core.events import queue_invalidation
from shiftline.core.schemas import MAX_YEAR, MIN_YEAR
from shiftline.employees.models import Company, Employee, Role
from shiftline.employees.service import lock_company
from shiftline.personnel.directory import (
    find_employee,
    resolve_employee,
    select_direct_reports,
)
from shiftline.personnel.schemas import EmployeeInput, format_name_and_account
from shiftline.personnel.supervision import find_cycle_members
from shiftline.personnel.temporary_passwords import generate_temporary_password


def describe_employee(employee: Employee) -> dict[str, Any]:
    """Return the values that a form shows and the audit log compares."""
    names = [name for name in EmployeeInput.model_fields if name != "supervisor_account"]
    return {name: getattr(employee, name) for name in [*names, "active"]} | {
        "supervisor_account": employee.supervisor.account if employee.supervisor else None
    }


def queue_employee_refresh(employee_ids: Collection[UUID | None]) -> None:
    queue_invalidation(["profile", "today", "apps", "team", "attendance"], employee_ids)


def recalculate_all_leave(company: Company, employee_ids: Collection[UUID]) -> None:
    """Call after a change of `hire_date` or `end_date`, which decide what shifts count."""
    recalculate_leave(company, employee_ids, date(MIN_YEAR, 1, 1), date(MAX_YEAR, 12, 31))


def check_other_administrator_exists(employee: Employee) -> None:
    if employee.role is not Role.ADMIN or not employee.active:
        return
    is_other = (Employee.role == Role.ADMIN) & Employee.active & (Employee.id != employee.id)
    if db.session.scalar(select(Employee.id).where(is_other).limit(1)) is None:
        message = f"Employee {employee.id} is the company's last active administrator"
        raise InvalidFieldError("role", "lastAdministrator", message)


def check_account_is_unique(account: str, owner: Employee | None) -> None:
    if find_employee(account) not in (None, owner):
        raise InvalidFieldError("account", "accountTaken", f"account {account!r} is in use")


def check_employee_number_is_unique(number: str | None, owner: Employee | None) -> None:
    """An unchanged number passes, because stored data may hold duplicates."""
    if number is None or (owner and owner.employee_number == number):
        return
    has_number = func.lower(Employee.employee_number) == func.lower(number)
    for holder in db.session.scalars(select(Employee).where(has_number)):
        if holder is not owner:
            message = f"employeeNumber {number!r} belongs to employee {holder.id}"
            params = {"name": format_name_and_account(holder)}
            raise InvalidFieldError("employeeNumber", "employeeNumberTaken", message, params)


def check_supervisor_is_active(supervisor: Employee) -> None:
    if not supervisor.active:
        message = f"supervisorAccount {supervisor.account!r} is deactivated"
        raise InvalidFieldError("supervisorAccount", "inactiveSupervisor", message)


def check_no_cycle(new_supervisor_ids: Mapping[UUID, UUID | None]) -> None:
    """`new_supervisor_ids` is keyed by employee ID."""
    stored_ids = dict(db.session.execute(select(Employee.id, Employee.supervisor_id)).all())
    if find_cycle_members({**stored_ids, **new_supervisor_ids}, new_supervisor_ids):
        message = "supervisorAccount would create a reporting cycle"
        raise InvalidFieldError("supervisorAccount", "supervisorCycle", message)


def resolve_supervisor(account: str | None, employee: Employee | None) -> Employee | None:
    """Return the supervisor with `account`, if `employee` may report to them."""
    if account is None:
        return None
    supervisor = resolve_employee(account, "supervisorAccount")
    if employee and supervisor.id == employee.supervisor_id:
        return supervisor
    check_supervisor_is_active(supervisor)
    if employee:
        check_no_cycle({employee.id: supervisor.id})
    return supervisor


def create_employee(employee_input: EmployeeInput) -> tuple[Employee, str]:
    """Return the employee and their temporary password."""
    password = generate_temporary_password()
    password_hash = hash_password(password)
    lock_company()
    check_account_is_unique(employee_input.account, None)
    check_employee_number_is_unique(employee_input.employee_number, None)
    values = dict(employee_input)
    supervisor = resolve_supervisor(values.pop("supervisor_account"), None)
    employee = Employee(
        **values, supervisor=supervisor, password_hash=password_hash, must_change_password=True
    )
    db.session.add(employee)
    db.session.flush()
    queue_employee_refresh([employee.supervisor_id])
    return employee, password


def update_employee(employee: Employee, employee_input: EmployeeInput, now: datetime) -> None:
    lock_company()
    db.session.refresh(employee)
    check_account_is_unique(employee_input.account, employee)
    check_employee_number_is_unique(employee_input.employee_number, employee)
    if employee_input.role is not Role.ADMIN:
        check_other_administrator_exists(employee)
    if not employee.active and employee_input.end_date is None:
        raise InvalidFieldError("endDate", "missing", "endDate is required when deactivated")
    values = dict(employee_input)
    previous_supervisor_id = employee.supervisor_id
    previous_dates = employee.hire_date, employee.end_date
    employee.supervisor = resolve_supervisor(values.pop("supervisor_account"), employee)
    for name, value in values.items():
        setattr(employee, name, value)
    db.session.flush()
    if employee.supervisor_id != previous_supervisor_id:
        move_pending_requests([employee.id], now)
    if (employee.hire_date, employee.end_date) != previous_dates:
        recalculate_all_leave(employee.company, [employee.id])
    queue_employee_refresh([employee.id, employee.supervisor_id, previous_supervisor_id])


def transfer_team(supervisor: Employee, successor: Employee, now: datetime) -> list[Employee]:
    """Move the active direct reports of `supervisor` to `successor`, and return them.

    A successor from the team itself reports to the supervisor of `supervisor`.
    """
    lock_company()
    db.session.refresh(successor)
    if successor is supervisor:
        message = f"supervisorAccount {successor.account!r} already leads this team"
        raise InvalidFieldError("supervisorAccount", "sameSupervisor", message)
    check_supervisor_is_active(successor)
    members = list(db.session.scalars(select_direct_reports(supervisor)))
    member_ids = [member.id for member in members]
    new_supervisor_ids: dict[UUID, UUID | None] = dict.fromkeys(member_ids, successor.id)
    if successor in members:
        new_supervisor_ids[successor.id] = supervisor.supervisor_id
    check_no_cycle(new_supervisor_ids)
    for member in members:
        member.supervisor_id = new_supervisor_ids[member.id]
    db.session.flush()
    move_pending_requests(member_ids, now)
    queue_employee_refresh([*member_ids, supervisor.id, supervisor.supervisor_id, successor.id])
    return members


def deactivate_employee(employee: Employee, now: datetime) -> None:
    """End the employment today unless it ended earlier, and delete the remaining roster."""
    lock_company()
    db.session.refresh(employee)
    check_other_administrator_exists(employee)
    today = get_local_date(now, employee.company.zone)
    employee.active = False
    employee.end_date = max(min(employee.end_date or today, today), employee.hire_date or date.min)
    is_remaining = (ShiftAssignment.date > employee.end_date) | (ShiftAssignment.starts_at > now)
    db.session.execute(
        delete(ShiftAssignment).where(ShiftAssignment.employee_id == employee.id, is_remaining)
    )
    recalculate_all_leave(employee.company, [employee.id])
    revoke_employee_sessions(employee.id)
    move_pending_requests([employee.id], now)
    queue_employee_refresh([employee.supervisor_id])


def reactivate_employee(employee: Employee) -> None:
    employee.active = True
    employee.end_date = None
    recalculate_all_leave(employee.company, [employee.id])
    queue_employee_refresh([employee.supervisor_id])


def reset_password(employee: Employee) -> str:
    """Return a new temporary password, and sign the employee out everywhere."""
    password = generate_temporary_password()
    replace_password(employee, hash_password(password), is_temporary=True)
    return password
