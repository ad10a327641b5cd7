"""Yearly leave balances. Pending and approved leave both count against the allowance."""

from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from shiftline.approvals.leave_kinds import get_allowance_overrides, list_leave_kinds
from shiftline.approvals.leave_rules import DailyCharge
from shiftline.approvals.models import (
    ACTIVE_STATUSES,
    EmployeeRequest,
    LeaveCharge,
    LeaveKind,
    RequestStatus,
)
from shiftline.approvals.schemas import LeaveBalance
from shiftline.core.database import db
from shiftline.core.errors import InvalidFieldError
from shiftline.employees.models import Employee


def sum_charges(employee: Employee, year: int) -> Counter[tuple[UUID | None, RequestStatus]]:
    """Return the charged minutes by leave kind ID and request status."""
    first_date, last_date = date(year, 1, 1), date(year, 12, 31)
    rows = db.session.execute(
        select(EmployeeRequest.leave_kind_id, EmployeeRequest.status, func.sum(LeaveCharge.minutes))
        .join(EmployeeRequest.charges)
        .where(
            EmployeeRequest.employee_id == employee.id,
            EmployeeRequest.last_work_date >= first_date,
            EmployeeRequest.status.in_(ACTIVE_STATUSES),
            LeaveCharge.work_date.between(first_date, last_date),
        )
        .group_by(EmployeeRequest.leave_kind_id, EmployeeRequest.status)
    )
    return Counter({(kind_id, status): minutes for kind_id, status, minutes in rows})


def calculate_balances(
    employee: Employee, year: int, leave_kinds: Iterable[LeaveKind], added_minutes: int = 0
) -> list[LeaveBalance]:
    """`added_minutes` counts as further pending leave."""
    overrides = get_allowance_overrides(employee)
    charged_minutes = sum_charges(employee, year)

    def calculate_balance(leave_kind: LeaveKind) -> LeaveBalance:
        allowance = overrides.get(leave_kind.id, leave_kind.yearly_allowance_minutes)
        approved = charged_minutes[leave_kind.id, RequestStatus.APPROVED]
        pending = charged_minutes[leave_kind.id, RequestStatus.PENDING] + added_minutes
        return LeaveBalance(
            leave_kind=leave_kind.name,
            year=year,
            allowance_minutes=allowance,
            approved_minutes=approved,
            pending_minutes=pending,
            remaining_minutes=None if allowance is None else allowance - approved - pending,
        )

    return [calculate_balance(leave_kind) for leave_kind in leave_kinds]


def list_leave_balances(employee: Employee, year: int) -> list[LeaveBalance]:
    return calculate_balances(employee, year, list_leave_kinds())


def get_leave_balance(employee: Employee, leave_kind: LeaveKind, year: int) -> LeaveBalance:
    return calculate_balances(employee, year, [leave_kind])[0]


def sum_by_year(charges: Iterable[DailyCharge]) -> Counter[int]:
    minutes_by_year: Counter[int] = Counter()
    for charge in charges:
        minutes_by_year[charge.work_date.year] += charge.minutes
    return minutes_by_year


def project_balances(
    employee: Employee, leave_kind: LeaveKind, charges: Sequence[DailyCharge]
) -> list[LeaveBalance]:
    """Return the balance of each charged year as it would be with `charges` pending."""
    return [
        calculate_balances(employee, year, [leave_kind], minutes)[0]
        for year, minutes in sum_by_year(charges).items()
    ]


def check_balance(
    employee: Employee, leave_kind: LeaveKind, charges: Sequence[DailyCharge]
) -> None:
    for year, minutes in sum_by_year(charges).items():
        remaining_minutes = get_leave_balance(employee, leave_kind, year).remaining_minutes
        if remaining_minutes is not None and minutes > max(remaining_minutes, 0):
            raise InvalidFieldError(
                "leaveKind",
                "balanceExceeded",
                f"leaveKind {leave_kind.name!r} has {remaining_minutes} minutes left in {year}, "
                f"and the request needs {minutes}",
                {
                    "leaveKind": leave_kind.name,
                    "year": year,
                    "remainingMinutes": max(remaining_minutes, 0),
                    "requestedMinutes": minutes,
                },
            )
