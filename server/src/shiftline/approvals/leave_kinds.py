"""A company's leave kinds, and the allowances that override them per employee."""

from uuid import UUID

from sqlalchemy import func, select, update

from shiftline.approvals.models import LeaveAllowance, LeaveKind
from shiftline.attendance.models import ApprovedInterval
from shiftline.core.database import db
from shiftline.core.errors import InvalidFieldError
from shiftline.core.events import queue_invalidation
from shiftline.employees.models import Employee, Language

# English name, Chinese name and yearly allowance in hours.
DEFAULT_LEAVE_KINDS = [
    ("Annual leave", "特休", 112),
    ("Sick leave", "病假", 240),
    ("Personal leave", "事假", 112),
    ("Unpaid leave", "無薪假", None),
]


def list_leave_kinds(*, include_inactive: bool = False) -> list[LeaveKind]:
    statement = select(LeaveKind).order_by(LeaveKind.sort_order, LeaveKind.name)
    return list(
        db.session.scalars(statement if include_inactive else statement.where(LeaveKind.active))
    )


def find_leave_kind(name: str) -> LeaveKind | None:
    return db.session.scalar(
        select(LeaveKind).where(func.lower(LeaveKind.name) == func.lower(name))
    )


def get_active_leave_kind(name: str) -> LeaveKind:
    """`name` may omit a final "leave": "annual" selects "Annual leave"."""
    leave_kind = find_leave_kind(name) or find_leave_kind(f"{name} leave")
    if leave_kind is None or not leave_kind.active:
        active_names = [kind.name for kind in list_leave_kinds()]
        message = f"leaveKind {name!r} must be one of {active_names}"
        raise InvalidFieldError("leaveKind", "unknownLeaveKind", message)
    return leave_kind


def check_name_is_unique(name: str, renamed_kind: LeaveKind | None = None) -> None:
    if find_leave_kind(name) not in (None, renamed_kind):
        message = f"name {name!r} belongs to another leave kind"
        raise InvalidFieldError("name", "leaveKindNameTaken", message)


def create_leave_kind(name: str, yearly_allowance_minutes: int | None) -> LeaveKind:
    check_name_is_unique(name)
    last_sort_order = db.session.scalar(select(func.max(LeaveKind.sort_order))) or 0
    leave_kind = LeaveKind(
        name=name, yearly_allowance_minutes=yearly_allowance_minutes, sort_order=last_sort_order + 1
    )
    db.session.add(leave_kind)
    db.session.flush()
    queue_invalidation(["requests"], [leave_kind.company_id])
    return leave_kind


def update_leave_kind(
    leave_kind: LeaveKind, *, name: str, yearly_allowance_minutes: int | None, active: bool
) -> None:
    check_name_is_unique(name, leave_kind)
    if name != leave_kind.name:
        db.session.execute(
            update(ApprovedInterval)
            .where(ApprovedInterval.leave_kind_name == leave_kind.name)
            .values(leave_kind_name=name)
        )
    leave_kind.name = name
    leave_kind.yearly_allowance_minutes = yearly_allowance_minutes
    leave_kind.active = active
    queue_invalidation(["requests", "attendance"], [leave_kind.company_id])


def create_default_leave_kinds(language: Language = Language.ENGLISH) -> None:
    for english_name, chinese_name, hours in DEFAULT_LEAVE_KINDS:
        name = english_name if language is Language.ENGLISH else chinese_name
        create_leave_kind(name, None if hours is None else hours * 60)


def get_allowance_overrides(employee: Employee) -> dict[UUID, int]:
    """Return yearly minutes by leave kind ID."""
    allowances = db.session.scalars(
        select(LeaveAllowance).where(LeaveAllowance.employee_id == employee.id)
    )
    return {allowance.leave_kind_id: allowance.yearly_allowance_minutes for allowance in allowances}


def set_allowance_override(employee: Employee, leave_kind: LeaveKind, minutes: int | None) -> None:
    """`minutes` of None returns the employee to the leave kind's own allowance."""
    allowance = db.session.get(LeaveAllowance, (employee.id, leave_kind.id))
    if minutes is not None:
        allowance = allowance or LeaveAllowance(
            employee_id=employee.id, leave_kind_id=leave_kind.id
        )
        allowance.yearly_allowance_minutes = minutes
        db.session.add(allowance)
    elif allowance is not None:
        db.session.delete(allowance)
    queue_invalidation(["requests"], [employee.id])
