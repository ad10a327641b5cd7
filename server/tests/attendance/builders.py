from collections.abc import Iterable
from datetime import date, time
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select

from shiftline.attendance.models import Punch, Shift, ShiftAssignment
from shiftline.attendance.roster import build_snapshot
from shiftline.attendance.rules.days import DayResult, calculate_days
from shiftline.attendance.rules.records import (
    IntervalKind,
    IntervalRecord,
    PunchKind,
    PunchRecord,
    PunchSource,
    Timesheet,
)
from shiftline.attendance.rules.shifts import schedule_shift
from shiftline.attendance.service import add_approved_interval
from shiftline.core.database import db
from shiftline.employees.models import Company, Employee
from tests.support.builders import save_record
from tests.support.clock import TIMEZONE, parse_time


def build_shift(
    start: str = "09:00",
    end: str = "18:00",
    *,
    grace_minutes: int = 5,
    break_times: tuple[str, str] | None = None,
    name: str | None = None,
) -> Shift:
    break_start, break_end = map(time.fromisoformat, break_times) if break_times else (None, None)
    return Shift(
        name=name or f"Shift {start}-{end}",
        start=time.fromisoformat(start),
        end=time.fromisoformat(end),
        grace_minutes=grace_minutes,
        break_start=break_start,
        break_end=break_end,
    )


def get_or_save_shift(company: Company, shift: Shift) -> Shift:
    shift.company_id = company.id
    existing = db.session.scalar(select(Shift).filter_by(company_id=company.id, name=shift.name))
    return existing or save_record(shift)


def assign_shift(
    employee: Employee, day: str, start: str = "09:00", end: str = "18:00", **options: Any
) -> Shift:
    """Roster the employee on `day`. `options` are those of `build_shift`."""
    shift = build_shift(start, end, **options)
    stored_shift = get_or_save_shift(employee.company, shift)
    # The assignment takes this call's grace and break, even if the stored shift has others.
    shift.id = stored_shift.id
    work_date = date.fromisoformat(day)
    key = {"company_id": employee.company_id, "employee_id": employee.id, "date": work_date}
    db.session.execute(delete(ShiftAssignment).filter_by(**key))
    save_record(ShiftAssignment(**key, **build_snapshot(employee.company, shift, work_date)))
    return stored_shift


def create_punch(employee: Employee, kind: str, local_time: str) -> Punch:
    return save_record(
        Punch(
            company_id=employee.company_id,
            employee_id=employee.id,
            kind=PunchKind(kind),
            server_time=parse_time(local_time),
            source=PunchSource.APP,
        )
    )


def approve_interval(employee: Employee, kind: str, start: str, end: str) -> None:
    add_approved_interval(
        employee,
        kind=IntervalKind(kind),
        request_id=uuid4(),
        start=parse_time(start),
        end=parse_time(end),
        leave_kind_name="Annual leave" if kind == "leave" else None,
    )
    db.session.commit()


def build_punch_record(kind: str, local_time: str, work_date: str | None = None) -> PunchRecord:
    return PunchRecord(
        id=uuid4(),
        kind=PunchKind(kind),
        server_time=parse_time(local_time),
        source=PunchSource.REQUEST if work_date else PunchSource.APP,
        work_date=date.fromisoformat(work_date) if work_date else None,
    )


def build_timesheet(
    shifts: dict[str, Shift] | None = None,
    punches: Iterable[tuple[str, ...]] = (),
    leaves: Iterable[tuple[str, str]] = (),
    timezone: str = TIMEZONE,
    **fields: Any,
) -> Timesheet:
    """Build the input of the rules with no database. `shifts` is keyed by ISO date."""
    zone = ZoneInfo(timezone)
    scheduled_shifts = [
        schedule_shift(shift, date.fromisoformat(day), zone)
        for day, shift in (shifts or {}).items()
    ]
    return Timesheet(
        employee_id=uuid4(),
        display_name="Wei Chen",
        zone=zone,
        shifts={shift.date: shift for shift in scheduled_shifts},
        punches=[build_punch_record(*punch) for punch in punches],
        leaves=[
            IntervalRecord(IntervalKind.LEAVE, uuid4(), None, parse_time(start), parse_time(end))
            for start, end in leaves
        ],
        **fields,
    )


def calculate_day(timesheet: Timesheet, day: str, now: str) -> DayResult:
    work_date = date.fromisoformat(day)
    return calculate_days(timesheet, work_date, work_date, parse_time(now))[0]
