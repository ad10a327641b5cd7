"""Loads the input of the attendance rules for any number of employees as one JSON value.

That avoids a round trip per table and an ORM object per punch, and lets Today load timesheets in
the same statement as its other data. msgspec decodes the value because it gives every timestamp
the same `tzinfo` object, so Python compares timestamps without computing their offsets.
"""

from datetime import date, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from msgspec.json import Decoder
from sqlalchemy import ColumnElement, ScalarSelect, Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from shiftline.attendance.models import ApprovedInterval, Holiday, Punch, ShiftAssignment
from shiftline.attendance.roster import IS_WITHIN_EMPLOYMENT
from shiftline.attendance.rules.records import (
    IntervalKind,
    IntervalRecord,
    PunchRecord,
    ScheduledShift,
    Timesheet,
)
from shiftline.core.database import db
from shiftline.core.dates import ONE_DAY, get_day_start, get_local_date
from shiftline.employees.models import Company, Employee

NEIGHBOR_RANGE = timedelta(days=2)
NEXT_SHIFT_HORIZON = timedelta(days=14)


class TimesheetRow(NamedTuple):
    """An aggregate of no rows is None."""

    employee_id: UUID
    display_name: str
    hire_date: date | None
    end_date: date | None
    shifts: list[ScheduledShift] | None
    punches: list[PunchRecord] | None
    intervals: list[IntervalRecord] | None
    holidays: list[tuple[date, str]] | None


decode_rows = Decoder(list[TimesheetRow]).decode


def aggregate_rows(*columns: Any) -> ColumnElement[Any]:
    """Aggregate to a JSON array that has one array of `columns` per row."""
    return func.json_agg(func.json_build_array(*columns))


# The columns of each statement are in the order of its record's fields.
SELECT_SHIFTS = select(
    aggregate_rows(
        ShiftAssignment.date,
        ShiftAssignment.shift_name,
        ShiftAssignment.starts_at,
        ShiftAssignment.ends_at,
        ShiftAssignment.grace_minutes,
        ShiftAssignment.break_starts_at,
        ShiftAssignment.break_ends_at,
    )
).where(
    ShiftAssignment.employee_id == Employee.id,
    ShiftAssignment.date >= bindparam("first_date"),
    ShiftAssignment.shift_id.is_not(None),
    IS_WITHIN_EMPLOYMENT,
)
SELECT_PUNCHES = select(
    aggregate_rows(
        Punch.id,
        Punch.kind,
        Punch.server_time,
        Punch.source,
        Punch.work_date,
        Punch.lat.is_not(None),
    )
).where(
    Punch.employee_id == Employee.id,
    Punch.server_time.between(bindparam("start"), bindparam("end")),
    Punch.voided_at.is_(None),
)
SELECT_INTERVALS = select(
    aggregate_rows(
        ApprovedInterval.kind,
        ApprovedInterval.request_id,
        ApprovedInterval.leave_kind_name,
        ApprovedInterval.starts_at,
        ApprovedInterval.ends_at,
    )
).where(
    ApprovedInterval.employee_id == Employee.id,
    ApprovedInterval.ends_at > bindparam("start"),
    ApprovedInterval.starts_at < bindparam("end"),
)
SELECT_HOLIDAYS = select(aggregate_rows(Holiday.date, Holiday.name)).where(
    Holiday.company_id == bindparam("company_id"),
    Holiday.date.between(bindparam("first_date"), bindparam("last_date")),
)


def build_subquery(
    condition: ColumnElement[bool], last_shift_parameter: str = "last_date"
) -> ScalarSelect[str]:
    """Select the text that `parse_timesheets` reads, for the employees that match `condition`."""
    is_in_range = ShiftAssignment.date <= bindparam(last_shift_parameter)
    row = func.json_build_array(
        Employee.id,
        Employee.display_name,
        Employee.hire_date,
        Employee.end_date,
        SELECT_SHIFTS.where(is_in_range).scalar_subquery(),
        SELECT_PUNCHES.scalar_subquery(),
        SELECT_INTERVALS.scalar_subquery(),
        SELECT_HOLIDAYS.scalar_subquery(),
    )
    rows = func.json_agg(aggregate_order_by(row, Employee.display_name, Employee.id))
    is_in_company = Employee.company_id == bindparam("company_id")
    return select(cast(rows, Text)).where(is_in_company, condition).scalar_subquery()


IS_EMPLOYEE = Employee.id == bindparam("employee_id")
IS_DIRECT_REPORT = (Employee.supervisor_id == bindparam("employee_id")) & Employee.active
SELECT_TIMESHEET = select(build_subquery(IS_EMPLOYEE))

# The input of `get_clock_state`. Both take the result of `build_current_parameters`.
CURRENT_TIMESHEET = build_subquery(IS_EMPLOYEE, "last_next_shift_date")
CURRENT_TEAM_TIMESHEETS = build_subquery(IS_DIRECT_REPORT)
SELECT_CURRENT_TIMESHEET = select(CURRENT_TIMESHEET)
SELECT_TEAM_TIMESHEETS = select(CURRENT_TEAM_TIMESHEETS)


def build_parameters(company: Company, first_date: date, last_date: date) -> dict[str, Any]:
    first_date -= NEIGHBOR_RANGE
    last_date += NEIGHBOR_RANGE
    return {
        "company_id": company.id,
        "first_date": first_date,
        "last_date": last_date,
        "start": get_day_start(first_date, company.zone),
        "end": get_day_start(last_date + ONE_DAY, company.zone),
    }


def build_current_parameters(employee: Employee, now: datetime) -> dict[str, Any]:
    """The current work date can be yesterday, as during a night shift."""
    today = get_local_date(now, employee.company.zone)
    return build_parameters(employee.company, today - ONE_DAY, today) | {
        "employee_id": employee.id,
        "last_next_shift_date": today + NEXT_SHIFT_HORIZON,
    }


def build_timesheet(row: TimesheetRow, zone: ZoneInfo) -> Timesheet:
    intervals = sorted(row.intervals or [], key=lambda record: record.start)
    return Timesheet(
        employee_id=row.employee_id,
        display_name=row.display_name,
        zone=zone,
        hire_date=row.hire_date,
        end_date=row.end_date,
        shifts={shift.date: shift for shift in row.shifts or []},
        punches=row.punches or [],
        leaves=[record for record in intervals if record.kind is IntervalKind.LEAVE],
        overtimes=[record for record in intervals if record.kind is IntervalKind.OVERTIME],
        holidays=dict(row.holidays or []),
    )


def parse_timesheets(text: str | None, zone: ZoneInfo) -> list[Timesheet]:
    """Return the timesheets in name order."""
    return [build_timesheet(row, zone) for row in decode_rows(text or "[]")]


def load_timesheets(
    company: Company, condition: ColumnElement[bool], first_date: date, last_date: date
) -> list[Timesheet]:
    """Load, in name order, the employees that match `condition`, a clause on `Employee`."""
    parameters = build_parameters(company, first_date, last_date)
    text = db.session.scalar(select(build_subquery(condition)), parameters)
    return parse_timesheets(text, company.zone)


def load_timesheet(employee: Employee, first_date: date, last_date: date) -> Timesheet:
    parameters = build_parameters(employee.company, first_date, last_date)
    text = db.session.scalar(SELECT_TIMESHEET, parameters | {"employee_id": employee.id})
    [timesheet] = parse_timesheets(text, employee.company.zone)
    return timesheet


def load_current_timesheet(employee: Employee, now: datetime) -> Timesheet:
    text = db.session.scalar(SELECT_CURRENT_TIMESHEET, build_current_parameters(employee, now))
    [timesheet] = parse_timesheets(text, employee.company.zone)
    return timesheet


def load_team_timesheets(supervisor: Employee, now: datetime) -> list[Timesheet]:
    text = db.session.scalar(SELECT_TEAM_TIMESHEETS, build_current_parameters(supervisor, now))
    return parse_timesheets(text, supervisor.company.zone)
