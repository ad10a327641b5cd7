from uuid import UUID

from shiftline.core.schemas import Schema
from shiftline.employees.models import Role


class CompanyProfile(Schema):
    id: UUID
    code: str
    name: str
    timezone: str
    standard_day_minutes: int


class Profile(Schema):
    id: UUID
    account: str
    display_name: str
    role: Role
    is_supervisor: bool
    must_change_password: bool
    employee_number: str | None
    department: str | None
    company: CompanyProfile


class EmployeeSummary(Schema):
    id: UUID
    display_name: str
    employee_number: str | None
    department: str | None
