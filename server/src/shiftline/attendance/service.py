from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select

from shiftline.attendance.models import ApprovedInterval, Punch
from shiftline.attendance.rules.clocking import PUNCH_COOLDOWN, ClockState, get_clock_state
from shiftline.attendance.rules.days import DayResult, calculate_days
from shiftline.attendance.rules.records import IntervalKind, PunchKind, PunchSource
from shiftline.attendance.schemas import PunchBody
from shiftline.attendance.timesheets import NEIGHBOR_RANGE, load_current_timesheet, load_timesheet
from shiftline.core.clock import Clock
from shiftline.core.database import db
from shiftline.core.dates import ONE_DAY, get_local_date
from shiftline.core.errors import ConflictError, InvalidFieldError
from shiftline.core.events import queue_invalidation
from shiftline.core.scope import get_record
from shiftline.employees.models import Employee
from shiftline.employees.service import lock_employee

SELECT_DUPLICATE_TIME = select(func.max(Punch.server_time)).where(
    Punch.employee_id == bindparam("employee_id"),
    Punch.kind == bindparam("kind"),
    Punch.server_time > bindparam("start"),
    Punch.server_time < bindparam("end"),
    Punch.voided_at.is_(None),
)


def queue_attendance_update(employee: Employee) -> None:
    queue_invalidation(["today", "attendance", "team"], [employee.id, employee.supervisor_id])


def check_duplicate_punch(employee: Employee, kind: PunchKind, now: datetime) -> None:
    # The range extends past `now`, because another server's clock may be slightly ahead.
    parameters = {
        "employee_id": employee.id,
        "kind": kind,
        "start": now - PUNCH_COOLDOWN,
        "end": now + PUNCH_COOLDOWN,
    }
    if server_time := db.session.scalar(SELECT_DUPLICATE_TIME, parameters):
        raise ConflictError(
            "duplicatePunch",
            f"A punch of kind '{kind}' at {server_time.isoformat()} is less than 1 minute old",
            {"kind": kind, "serverTime": server_time},
        )


def record_punch(actor: Employee, body: PunchBody, clock: Clock) -> Punch:
    """Takes the clock, not a time, so that punches are timed in the order they get the lock."""
    lock_employee(actor.id)
    now = clock()
    check_duplicate_punch(actor, body.kind, now)
    punch = Punch(
        employee_id=actor.id,
        kind=body.kind,
        server_time=now,
        device_time=body.device_time,
        lat=body.lat,
        lng=body.lng,
        source=PunchSource.APP,
    )
    db.session.add(punch)
    db.session.flush()
    queue_attendance_update(actor)
    return punch


def check_punch_time(
    employee: Employee, work_date: date, time: datetime, now: datetime, field: str = "time"
) -> None:
    """Check the claimed time of a punch that is added afterwards. `field` names the input."""
    if time > now:
        raise InvalidFieldError(field, "punchInFuture", f"{field} {time} is in the future")
    local_date = get_local_date(time, employee.company.zone)
    if not work_date - ONE_DAY <= local_date <= work_date + NEIGHBOR_RANGE:
        message = f"{field} {time} must be from 1 day before to 2 days after {work_date}"
        raise InvalidFieldError(field, "punchOutsideWorkDate", message)


def add_punch(
    employee: Employee,
    *,
    kind: PunchKind,
    time: datetime,
    work_date: date,
    source: PunchSource,
    reason: str,
    now: datetime,
) -> Punch:
    """Add a punch for an approved request or an administrator."""
    check_punch_time(employee, work_date, time, now)
    punch = Punch(
        company_id=employee.company_id,
        employee_id=employee.id,
        kind=kind,
        server_time=time,
        work_date=work_date,
        source=source,
        reason=reason,
    )
    db.session.add(punch)
    db.session.flush()
    queue_attendance_update(employee)
    return punch


def void_punch(actor: Employee, punch_id: UUID, reason: str, now: datetime) -> Punch:
    punch = get_record(Punch, punch_id, lock=True)
    if punch.voided_at is not None:
        raise ConflictError("punchAlreadyVoided", f"Punch {punch_id} is already voided")
    punch.voided_at, punch.voided_by_id, punch.void_reason = now, actor.id, reason
    queue_attendance_update(get_record(Employee, punch.employee_id))
    return punch


def add_approved_interval(
    employee: Employee,
    *,
    kind: IntervalKind,
    request_id: UUID,
    start: datetime,
    end: datetime,
    leave_kind_name: str | None = None,
) -> None:
    db.session.add(
        ApprovedInterval(
            company_id=employee.company_id,
            employee_id=employee.id,
            kind=kind,
            request_id=request_id,
            leave_kind_name=leave_kind_name,
            starts_at=start,
            ends_at=end,
        )
    )
    queue_attendance_update(employee)


def list_days(
    employee: Employee, first_date: date, last_date: date, now: datetime
) -> list[DayResult]:
    timesheet = load_timesheet(employee, first_date, last_date)
    return calculate_days(timesheet, first_date, last_date, now)


def load_clock_state(employee: Employee, now: datetime) -> ClockState:
    return get_clock_state(load_current_timesheet(employee, now), now)
