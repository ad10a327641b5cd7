"""Builds an isolated company from an end-to-end test's description."""

import datetime as dt
import secrets
from uuid import UUID, uuid4

from pydantic import Field

from seed.accounts import DEV_PASSWORD, get_dev_password_hash
from seed.orders import seed_lines
from seed.roster import RosterEntry, assign_shifts
from shiftline.attendance.models import Punch, Shift
from shiftline.attendance.rules.records import PunchKind, PunchSource
from shiftline.companies.service import provision_company
from shiftline.core.database import db
from shiftline.core.errors import NotFoundError
from shiftline.core.schemas import Schema, Timestamp
from shiftline.employees.models import Company, Employee, Role


class ScenarioEmployee(Schema):
    account: str
    name: str
    role: Role = Role.EMPLOYEE
    supervisor: str | None = None
    email: str | None = None
    department: str | None = None
    must_change_password: bool = False


class ScenarioShift(Schema):
    account: str
    date: dt.date
    name: str = "Day shift"
    start: dt.time
    end: dt.time
    grace_minutes: int = 5
    break_start: dt.time | None = None
    break_end: dt.time | None = None


class ScenarioPunch(Schema):
    account: str
    kind: PunchKind
    time: Timestamp


class Scenario(Schema):
    name: str = "Northfield Precision"
    timezone: str = "Asia/Taipei"
    employees: list[ScenarioEmployee]
    shifts: list[ScenarioShift] = Field(default_factory=list)
    punches: list[ScenarioPunch] = Field(default_factory=list)
    lines: list[str] = Field(default_factory=list)


class ScenarioResponse(Schema):
    company_code: str
    password: str
    employee_ids: dict[str, UUID]


class EmployeeIds(dict[str, UUID]):
    def __missing__(self, account: str) -> UUID:
        raise NotFoundError("Account", account)


def create_employees(descriptions: list[ScenarioEmployee]) -> EmployeeIds:
    employee_ids = EmployeeIds({description.account: uuid4() for description in descriptions})
    employees = [
        Employee(
            id=employee_ids[description.account],
            display_name=description.name,
            password_hash=get_dev_password_hash(),
            **description.model_dump(by_alias=False, exclude={"name", "supervisor"}),
        )
        for description in descriptions
    ]
    db.session.add_all(employees)
    db.session.flush()
    for employee, description in zip(employees, descriptions, strict=True):
        if description.supervisor:
            employee.supervisor_id = employee_ids[description.supervisor]
    return employee_ids


def create_roster(
    company: Company, descriptions: list[ScenarioShift], employee_ids: EmployeeIds
) -> None:
    """Shifts with one name may have different times, because an assignment is a snapshot."""
    shifts_by_name: dict[str, Shift] = {}
    entries = []
    for description in descriptions:
        shift = Shift(
            id=uuid4(), **description.model_dump(by_alias=False, exclude={"account", "date"})
        )
        shift.id = shifts_by_name.setdefault(shift.name, shift).id
        entries.append(RosterEntry(employee_ids[description.account], description.date, shift))
    db.session.add_all(shifts_by_name.values())
    db.session.flush()
    assign_shifts(company, entries)


def create_scenario(scenario: Scenario) -> ScenarioResponse:
    company = provision_company(f"T{secrets.token_hex(4)}", scenario.name, scenario.timezone)
    employee_ids = create_employees(scenario.employees)
    create_roster(company, scenario.shifts, employee_ids)
    seed_lines(scenario.lines)
    db.session.add_all(
        Punch(
            employee_id=employee_ids[punch.account],
            kind=punch.kind,
            server_time=punch.time,
            device_time=punch.time,
            source=PunchSource.APP,
        )
        for punch in scenario.punches
    )
    return ScenarioResponse(
        company_code=company.code, password=DEV_PASSWORD, employee_ids=employee_ids
    )
