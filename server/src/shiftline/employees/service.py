from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, func, select

from shiftline.core.database import db
from shiftline.core.errors import ForbiddenError
from shiftline.core.scope import get_company_scope, get_record
from shiftline.employees.models import (
    Company,
    Employee,
    Role,
    normalize_account,
    normalize_company_code,
)

LOCK_EMPLOYEE = (
    select(Employee.id).where(Employee.id == bindparam("id")).with_for_update(key_share=True)
)


def find_company(code: str) -> Company | None:
    return db.session.scalar(select(Company).where(Company.code == normalize_company_code(code)))


def find_active_employee(company_code: str, account: str) -> Employee | None:
    return db.session.scalar(
        select(Employee)
        .join(Employee.company)
        .where(
            Company.code == normalize_company_code(company_code),
            Employee.account == normalize_account(account),
            Employee.active,
        )
        .execution_options(unscoped=True)
    )


def get_visible_employee(actor: Employee, employee_id: UUID | None) -> Employee:
    """Return the actor (also for None), a direct report, or anyone for an administrator."""
    if employee_id is None or employee_id == actor.id:
        return actor
    employee = get_record(Employee, employee_id)
    if actor.role is not Role.ADMIN and employee.supervisor_id != actor.id:
        raise ForbiddenError(f"Employee {employee_id} is not a direct report of {actor.id}")
    return employee


def lock_employee(employee_id: UUID) -> None:
    """Serialize one employee's check-then-write operations until the transaction ends."""
    db.session.execute(LOCK_EMPLOYEE, {"id": employee_id})


def lock_company() -> None:
    """Serialize the administrative changes of the company in scope until the transaction ends."""
    statement = select(Company.id).where(Company.id == get_company_scope())
    db.session.execute(statement.with_for_update(key_share=True))


def lock_company_shared() -> None:
    """Exclude the holders of `lock_company`, but not each other, until the transaction ends."""
    statement = select(Company.id).where(Company.id == get_company_scope())
    db.session.execute(statement.with_for_update(read=True))


def build_employment_condition(
    first_date: date | SQLColumnExpression[date], last_date: date | SQLColumnExpression[date]
) -> ColumnElement[bool]:
    """Match those who are employed on at least one day of the range."""
    is_hired = func.coalesce(Employee.hire_date, date.min) <= last_date
    return is_hired & (func.coalesce(Employee.end_date, date.max) >= first_date)
