"""Finds employees for the administrator's lists and pickers."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select, true

from shiftline.core.database import db
from shiftline.core.errors import InvalidFieldError
from shiftline.core.schemas import Schema, SearchText
from shiftline.employees.models import Employee, Role, normalize_account


class EmployeeStatus(StrEnum):
    ACTIVE = "active"
    INACTIVE = "inactive"
    ALL = "all"


class EmployeeFilter(Schema):
    search: SearchText = ""
    department: SearchText = ""
    role: Role | None = None
    status: EmployeeStatus = EmployeeStatus.ACTIVE

    def build_condition(self) -> ColumnElement[bool]:
        conditions: list[ColumnElement[bool]] = []
        if self.search:
            columns = [Employee.display_name, Employee.account, Employee.employee_number]
            matches = [column.icontains(self.search, autoescape=True) for column in columns]
            conditions.append(or_(*matches))
        if self.department:
            conditions.append(Employee.department == self.department)
        if self.role:
            conditions.append(Employee.role == self.role)
        if self.status is not EmployeeStatus.ALL:
            conditions.append(Employee.active == (self.status is EmployeeStatus.ACTIVE))
        return and_(true(), *conditions)


class HistoryFilter(EmployeeFilter):
    """For records that outlast an employee's deactivation."""

    status: EmployeeStatus = EmployeeStatus.ALL


def select_employees(*conditions: ColumnElement[bool]) -> Select[Employee]:
    return select(Employee).where(*conditions).order_by(Employee.display_name, Employee.id)


def select_direct_reports(supervisor: Employee) -> Select[Employee]:
    return select_employees(Employee.supervisor_id == supervisor.id, Employee.active.is_(True))


def load_employees(employee_ids: Iterable[UUID]) -> dict[UUID, Employee]:
    employees = db.session.scalars(select(Employee).where(Employee.id.in_(set(employee_ids))))
    return {employee.id: employee for employee in employees}


def list_departments() -> list[str]:
    statement = select(Employee.department).distinct().order_by(Employee.department)
    return [department for department in db.session.scalars(statement) if department]


def find_employee(account: str) -> Employee | None:
    statement = select(Employee).where(Employee.account == normalize_account(account))
    return db.session.scalar(statement)


def find_employee_by_name(name: str, field: str) -> Employee | None:
    """Return the active employee with `name`. A name that two share is an error of `field`."""
    has_name = func.lower(Employee.display_name) == func.lower(name)
    matches = db.session.scalars(select(Employee).where(has_name, Employee.active).limit(2)).all()
    if len(matches) > 1:
        message = f"{field} {name!r} is the name of more than one employee"
        raise InvalidFieldError(field, "ambiguousName", message, {"name": name})
    return matches[0] if matches else None


def resolve_employee(account_or_name: str, field: str) -> Employee:
    """`field` names the input that an error belongs to."""
    employee = find_employee(account_or_name) or find_employee_by_name(account_or_name, field)
    if employee is None:
        raise UnknownAccountError(field, account_or_name)
    return employee


class UnknownAccountError(InvalidFieldError):
    def __init__(self, field: str, account: str) -> None:
        message = f"{field} {account!r} is not an account of this company"
        super().__init__(field, "unknownAccount", message, {"account": account})
