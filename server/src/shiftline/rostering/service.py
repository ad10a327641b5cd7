import re
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true

from shiftline.approvals.models import EmployeeRequest, LeaveCharge, RequestStatus
from shiftline.attendance.models import Shift, ShiftAssignment
from shiftline.attendance.roster import IS_WITHIN_EMPLOYMENT
from shiftline.core.database import db
from shiftline.core.errors import InvalidFieldError, InvalidInputError, NotFoundError
from shiftline.core.scope import get_record
from shiftline.employees.models import Company, Employee, normalize_account
from shiftline.employees.service import build_employment_condition, lock_company
from shiftline.personnel.directory import (
    UnknownAccountError,
    resolve_employee,
)
from shiftline.rostering.assignments import ShiftsByDate, write_assignments
from shiftline.rostering.holidays import list_holidays
from shiftline.rostering.patterns import build_rotation_cycle, expand_cycle
from shiftline.rostering.schemas import (
    Audience,
    PatternInput,
    PatternKind,
    RangeAssignment,
    ShiftChoice,
)

MAX_ASSIGNMENT_COUNT = 1_000_000
MAX_AUDITED_ACCOUNT_COUNT = 500


@dataclass(frozen=True)
class RosterChange:
    """`before` and `after` count days by shift name, which is empty for a rest day."""

    employee_count: int
    day_count: int
    # The first 500, for the audit log.
    accounts: list[str]
    before: dict[str, int]
    after: dict[str, int]


def get_shift(choice: ShiftChoice) -> Shift | None:
    return get_record(Shift, choice) if isinstance(choice, UUID) else None


def assign_range(company: Company, assignment: RangeAssignment) -> RosterChange:
    lock_company()
    condition = Employee.id.in_(assignment.employee_ids)
    found_ids = set(db.session.scalars(select(Employee.id).where(condition)))
    if unknown_ids := set(assignment.employee_ids) - found_ids:
        raise NotFoundError("Employee", min(unknown_ids))
    cycle = [get_shift(assignment.shift)]
    shifts_by_date = expand_cycle(cycle, 0, assignment.first_date, assignment.last_date)
    return change_roster(company, condition, shifts_by_date)


def apply_pattern(company: Company, pattern: PatternInput) -> RosterChange:
    lock_company()
    condition = Employee.active & build_audience_condition(pattern)
    return change_roster(company, condition, expand_pattern(pattern))


def expand_pattern(pattern: PatternInput) -> ShiftsByDate:
    first_date, last_date = pattern.first_date, pattern.last_date
    if pattern.kind is PatternKind.WEEKLY:
        cycle = [get_shift(choice) for choice in pattern.weekdays]
        first_index = first_date.weekday()
    else:
        steps = [(get_shift(step.shift), step.day_count) for step in pattern.steps if step.shift]
        cycle = build_rotation_cycle(steps)
        first_index = pattern.first_cycle_day - 1
    if not cycle:
        raise InvalidFieldError("kind", "emptyRotation", "steps must hold at least one shift")
    holidays = list_holidays(first_date, last_date) if pattern.skip_holidays else []
    skipped_dates = {holiday.date for holiday in holidays}
    return expand_cycle(cycle, first_index, first_date, last_date, skipped_dates)


def require_value(value: str | None, field: str) -> str:
    if not value:
        raise InvalidFieldError(field, "missing", f"{field} is required for this audience")
    return value


def build_audience_condition(pattern: PatternInput) -> ColumnElement[bool]:
    match pattern.audience:
        case Audience.EVERYONE:
            return true()
        case Audience.DEPARTMENT:
            return Employee.department == require_value(pattern.department, "department")
        case Audience.TEAM:
            account = require_value(pattern.supervisor_account, "supervisorAccount")
            supervisor = resolve_employee(account, "supervisorAccount")
            return (Employee.supervisor_id == supervisor.id) | (Employee.id == supervisor.id)
        case Audience.ACCOUNTS:
            words = re.findall(r"[^\s,;，、]+", require_value(pattern.accounts, "accounts"))
            accounts = {normalize_account(word) for word in words}
            condition = Employee.account.in_(accounts)
            found_accounts = db.session.scalars(select(Employee.account).where(condition))
            if unknown_accounts := accounts.difference(found_accounts):
                raise UnknownAccountError("accounts", min(unknown_accounts))
            return condition


def change_roster(
    company: Company, condition: ColumnElement[bool], shifts_by_date: ShiftsByDate
) -> RosterChange:
    statement = select(Employee.account).where(condition).order_by(Employee.account)
    accounts = list(db.session.scalars(statement))
    employee_count = len(accounts)
    if employee_count * len(shifts_by_date) > MAX_ASSIGNMENT_COUNT:
        message = f"One change may hold at most {MAX_ASSIGNMENT_COUNT} assignments"
        raise InvalidInputError("tooManyAssignments", message, {"limit": MAX_ASSIGNMENT_COUNT})
    before = count_assignments(condition, shifts_by_date)
    day_count = write_assignments(company, condition, shifts_by_date)
    if day_count == 0:
        raise InvalidInputError("nobodyToRoster", "No matching employee is employed on those dates")
    after = count_assignments(condition, shifts_by_date)
    return RosterChange(
        employee_count, day_count, accounts[:MAX_AUDITED_ACCOUNT_COUNT], before, after
    )


def count_assignments(condition: ColumnElement[bool], dates: Collection[date]) -> dict[str, int]:
    statement = (
        select(ShiftAssignment.shift_name, func.count())
        .where(
            ShiftAssignment.employee_id.in_(select(Employee.id).where(condition)),
            ShiftAssignment.date.between(min(dates), max(dates)),
        )
        .group_by(ShiftAssignment.shift_name)
        .order_by(ShiftAssignment.shift_name)
    )
    return {name or "": count for name, count in db.session.execute(statement)}


def load_roster(
    employee_ids: Collection[UUID], first_date: date, last_date: date
) -> dict[tuple[UUID, date], UUID | None]:
    """Return the shift ID of each rostered employee and date. None is a rest day."""
    rows = db.session.execute(
        select(ShiftAssignment.employee_id, ShiftAssignment.date, ShiftAssignment.shift_id)
        .join(Employee)
        .where(
            Employee.id.in_(employee_ids),
            IS_WITHIN_EMPLOYMENT,
            ShiftAssignment.date.between(first_date, last_date),
        )
    )
    return {(employee_id, day): shift_id for employee_id, day, shift_id in rows}


def load_leave_dates(
    employee_ids: Collection[UUID], first_date: date, last_date: date
) -> set[tuple[UUID, date]]:
    """Return each employee ID and work date that approved leave takes time from."""
    rows = db.session.execute(
        select(EmployeeRequest.employee_id, LeaveCharge.work_date)
        .join(EmployeeRequest.charges)
        .where(
            EmployeeRequest.employee_id.in_(employee_ids),
            EmployeeRequest.status == RequestStatus.APPROVED,
            LeaveCharge.work_date.between(first_date, last_date),
            LeaveCharge.minutes > 0,
        )
    )
    return {(employee_id, day) for employee_id, day in rows}


def build_unrostered_condition(first_date: date, last_date: date) -> ColumnElement[bool]:
    """Match those who are employed in the range and have neither a shift nor a rest day in it."""
    assignments = select(ShiftAssignment.id).where(
        ShiftAssignment.employee_id == Employee.id,
        ShiftAssignment.date.between(first_date, last_date),
    )
    return (
        Employee.active & build_employment_condition(first_date, last_date) & ~assignments.exists()
    )
