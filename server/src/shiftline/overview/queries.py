from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, Select, select, true
from sqlalchemy.orm import contains_eager, joinedload

from shiftline.approvals.models import EmployeeRequest, RequestStatus
from shiftline.attendance.models import Punch, Shift, ShiftAssignment
from shiftline.attendance.rules.records import PunchKind
from shiftline.attendance.rules.work_dates import MAX_OPEN_DURATION
from shiftline.core.database import db
from shiftline.employees.models import Employee
from shiftline.orders.models import ProductionLine

OLD_REQUEST_AGE = timedelta(days=2)


@dataclass(frozen=True)
class SetupProgress:
    has_employees: bool
    has_shifts: bool
    has_roster: bool
    has_lines: bool


def get_setup_progress() -> SetupProgress:
    # The first administrator does not count as staff.
    statements = [
        select(Employee.id).offset(1),
        select(Shift.id),
        select(ShiftAssignment.id),
        select(ProductionLine.id),
    ]
    return SetupProgress(
        *(db.session.scalar(statement.limit(1)) is not None for statement in statements)
    )


def select_clocked_in(now: datetime) -> Select[Employee, datetime]:
    """Select those whose last punch is an in of the past 16 hours, with its time, latest first."""
    last_punch = (
        select(Punch.kind, Punch.server_time)
        .where(
            Punch.employee_id == Employee.id,
            Punch.server_time.between(now - MAX_OPEN_DURATION, now),
            Punch.voided_at.is_(None),
        )
        .order_by(Punch.server_time.desc())
        .limit(1)
        .lateral()
    )
    return (
        select(Employee, last_punch.c.server_time)
        .join(last_punch, true())
        .where(Employee.active, last_punch.c.kind == PunchKind.IN)
        .order_by(last_punch.c.server_time.desc(), Employee.id)
    )


def build_clocked_in_condition(now: datetime) -> ColumnElement[bool]:
    clocked_in = select_clocked_in(now).order_by(None).subquery()
    return Employee.id.in_(select(clocked_in.c.id))


def select_pending_requests(*conditions: ColumnElement[bool]) -> Select[EmployeeRequest]:
    """Oldest first."""
    return (
        select(EmployeeRequest)
        .join(EmployeeRequest.employee)
        .options(
            contains_eager(EmployeeRequest.employee),
            joinedload(EmployeeRequest.approver),
            joinedload(EmployeeRequest.leave_kind),
        )
        .where(EmployeeRequest.status == RequestStatus.PENDING, *conditions)
        .order_by(EmployeeRequest.created_at, EmployeeRequest.id)
    )


def get_next_week(today: date) -> tuple[date, date]:
    monday = today + timedelta(days=7 - today.weekday())
    return monday, monday + timedelta(days=6)
