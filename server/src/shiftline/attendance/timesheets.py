"""Loads the input of the attendance rules for any number of employees in one statement.

Each result row is an employee, with one JSON array per kind of record. That avoids a round trip
per table, and an ORM object per punch. msgspec decodes the arrays because it gives every timestamp
the same `tzinfo` object, which lets Python compare them without computing their offsets.
"""

from datetime import date, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from msgspec.json import Decoder
from sqlalchemy import (
    JSON,
    ColumnElement,
    Row,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)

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
EMPTY_ARRAY = literal_column("'[]'", JSON)


def aggregate_rows(
    columns: list[SQLColumnExpression[Any]], *conditions: ColumnElement[bool]
) -> ScalarSelect[str]:
    """Select the matching rows as JSON text: an array of arrays, in the order of `columns`."""
    rows = cast(func.coalesce(func.json_agg(func.json_build_array(*columns)), EMPTY_ARRAY), Text)
    return select(rows).where(*conditions).scalar_subquery()


parse_shifts = Decoder(list[ScheduledShift]).decode
SHIFTS = aggregate_rows(
    [
        ShiftAssignment.date,
        ShiftAssignment.shift_name,
        ShiftAssignment.starts_at,
        ShiftAssignment.ends_at,
        ShiftAssignment.grace_minutes,
        ShiftAssignment.break_starts_at,
        ShiftAssignment.break_ends_at,
    ],
    ShiftAssignment.employee_id == Employee.id,
    ShiftAssignment.date.between(bindparam("first_date"), bindparam("last_date")),
    ShiftAssignment.shift_id.is_not(None),
    IS_WITHIN_EMPLOYMENT,
)

parse_punches = Decoder(list[PunchRecord]).decode
PUNCHES = aggregate_rows(
    [
        Punch.id,
        Punch.kind,
        Punch.server_time,
        Punch.source,
        Punch.work_date,
        Punch.lat.is_not(None),
    ],
    Punch.employee_id == Employee.id,
    Punch.server_time.between(bindparam("start"), bindparam("end")),
    Punch.voided_at.is_(None),
)

parse_intervals = Decoder(list[IntervalRecord]).decode
INTERVALS = aggregate_rows(
    [
        ApprovedInterval.kind,
        ApprovedInterval.request_id,
        ApprovedInterval.leave_kind_name,
        ApprovedInterval.starts_at,
        ApprovedInterval.ends_at,
    ],
    ApprovedInterval.employee_id == Employee.id,
    ApprovedInterval.ends_at > bindparam("start"),
    ApprovedInterval.starts_at < bindparam("end"),
)

parse_holidays = Decoder(list[tuple[date, str]]).decode
HOLIDAYS = aggregate_rows(
    [Holiday.date, Holiday.name],
    Holiday.company_id == bindparam("company_id"),
    Holiday.date.between(bindparam("first_date"), bindparam("last_date")),
)

SELECT_TIMESHEETS: Select[*tuple[Any, ...]] = (
    select(
        Employee.id,
        Employee.display_name,
        Employee.hire_date,
        Employee.end_date,
        SHIFTS.label("shifts"),
        PUNCHES.label("punches"),
        INTERVALS.label("intervals"),
        HOLIDAYS.label("holidays"),
    )
    .where(Employee.company_id == bindparam("company_id"))
    .order_by(Employee.display_name, Employee.id)
)
SELECT_OWN_TIMESHEET = SELECT_TIMESHEETS.where(Employee.id == bindparam("employee_id"))
SELECT_TEAM_TIMESHEETS = SELECT_TIMESHEETS.where(
    Employee.supervisor_id == bindparam("employee_id"), Employee.active
)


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


def build_clock_parameters(employee: Employee, now: datetime) -> dict[str, Any]:
    """Return the parameters of `SELECT_OWN_TIMESHEET` that load the input of `get_clock_state`."""
    today = get_local_date(now, employee.company.zone)
    parameters = build_parameters(employee.company, today - ONE_DAY, today)
    return parameters | {"employee_id": employee.id, "last_date": today + NEXT_SHIFT_HORIZON}


def build_timesheet(row: Row[*tuple[Any, ...]], zone: ZoneInfo) -> Timesheet:
    """`row` starts with the columns of `SELECT_TIMESHEETS`."""
    employee_id, name, hire_date, end_date, shifts, punches, intervals, holidays, *_ = row
    records = sorted(parse_intervals(intervals), key=lambda record: record.start)
    return Timesheet(
        employee_id=employee_id,
        display_name=name,
        zone=zone,
        hire_date=hire_date,
        end_date=end_date,
        shifts={shift.date: shift for shift in parse_shifts(shifts)},
        punches=parse_punches(punches),
        leaves=[record for record in records if record.kind is IntervalKind.LEAVE],
        overtimes=[record for record in records if record.kind is IntervalKind.OVERTIME],
        holidays=dict(parse_holidays(holidays)),
    )


def load_timesheets(
    company: Company, condition: ColumnElement[bool], first_date: date, last_date: date
) -> list[Timesheet]:
    """Load, in name order, the employees that match `condition`, a clause on `Employee`."""
    parameters = build_parameters(company, first_date, last_date)
    rows = db.session.execute(SELECT_TIMESHEETS.where(condition), parameters)
    return [build_timesheet(row, company.zone) for row in rows]


def load_timesheet(employee: Employee, first_date: date, last_date: date) -> Timesheet:
    parameters = build_parameters(employee.company, first_date, last_date)
    result = db.session.execute(SELECT_OWN_TIMESHEET, parameters | {"employee_id": employee.id})
    return build_timesheet(result.one(), employee.company.zone)


def load_clock_timesheet(employee: Employee, now: datetime) -> Timesheet:
    result = db.session.execute(SELECT_OWN_TIMESHEET, build_clock_parameters(employee, now))
    return build_timesheet(result.one(), employee.company.zone)


def load_team_timesheets(supervisor: Employee, now: datetime) -> list[Timesheet]:
    """Load the days around `now` of the active direct reports, in name order."""
    zone = supervisor.company.zone
    today = get_local_date(now, zone)
    parameters = build_parameters(supervisor.company, today, today)
    rows = db.session.execute(SELECT_TEAM_TIMESHEETS, parameters | {"employee_id": supervisor.id})
    return [build_timesheet(row, zone) for row in rows]
