"""Requests go through the real services, so their timelines, charges and notifications agree."""

from datetime import date, datetime, timedelta

from seed.context import SeedContext
from shiftline.approvals.models import LeaveSpan, RequestType
from shiftline.approvals.schemas import DecisionBody, RequestBody
from shiftline.approvals.submission import submit_request
from shiftline.approvals.transitions import decide_request, mark_request_read, withdraw_request
from shiftline.attendance.rules.days import Anomaly
from shiftline.attendance.rules.records import PunchKind, ScheduledShift
from shiftline.attendance.service import list_days
from shiftline.attendance.timesheets import load_timesheet
from shiftline.employees.models import Employee

APPROVAL = DecisionBody(status="approved")
REJECTION = DecisionBody(status="rejected", reject_reason="Two others are already off that day.")
DECISION_DELAY = timedelta(minutes=95)
LEAVE_REASONS = [
    ("Annual leave", "Family trip, planned with the line lead."),
    ("Annual leave", "My sister's wedding."),
    ("Sick leave", "Fever; the clinic advised a day of rest."),
    ("Personal leave", "Appointment at the immigration office."),
    ("Personal leave", "Parents' evening at school."),
]
OVERTIME_REASONS = [
    "Finishing the rush order for Harbor Fittings.",
    "Die change for tomorrow's run.",
    "Covering for a colleague on leave.",
]


def list_shifts(context: SeedContext, employee: Employee, day_offset: int) -> list[ScheduledShift]:
    """Return the shifts of the week that starts `day_offset` days from today."""
    first_date: date = context.today + timedelta(days=day_offset)
    shifts = load_timesheet(employee, first_date, first_date + timedelta(days=5)).shifts
    return [shifts[day] for day in sorted(shifts) if day >= first_date]


def build_leave(context: SeedContext, shifts: list[ScheduledShift]) -> RequestBody:
    leave_kind, reason = context.random.choice(LEAVE_REASONS)
    return RequestBody(
        type=RequestType.LEAVE,
        leave_kind=leave_kind,
        leave_span=LeaveSpan.WHOLE_SHIFTS,
        work_date=shifts[0].date,
        last_work_date=shifts[1 if leave_kind == "Annual leave" else 0].date,
        reason=reason,
    )


def build_overtime(context: SeedContext, shifts: list[ScheduledShift]) -> RequestBody:
    return RequestBody(
        type=RequestType.OVERTIME,
        start=shifts[0].end,
        end=shifts[0].end + timedelta(hours=context.random.choice([2, 2.5, 3])),
        reason=context.random.choice(OVERTIME_REASONS),
    )


def get_recent_time(context: SeedContext) -> datetime:
    return context.now - timedelta(minutes=context.random.randint(20, 1200))


def add_decided_request(
    context: SeedContext,
    employee: Employee,
    body: RequestBody,
    day_offset: int,
    decision: DecisionBody,
) -> None:
    submitted_at = context.get_time(day_offset, "08:41")
    decided_at = submitted_at + DECISION_DELAY
    request = submit_request(employee, body, submitted_at)
    mark_request_read(request.approver, request.id, decided_at - timedelta(minutes=2))
    decide_request(request.approver, request.id, decision, decided_at)
    mark_request_read(employee, request.id, decided_at)


def list_requesters(context: SeedContext) -> list[Employee]:
    return [employee for employee in context.employees.values() if employee.supervisor_id]


def seed_decided_requests(context: SeedContext) -> None:
    for index, employee in enumerate(list_requesters(context)):
        leave_offset, overtime_offset = (
            -context.random.randint(28, 50),
            -context.random.randint(8, 18),
        )
        leave = build_leave(context, list_shifts(context, employee, leave_offset))
        add_decided_request(context, employee, leave, leave_offset - 5, APPROVAL)
        overtime = build_overtime(context, list_shifts(context, employee, overtime_offset))
        add_decided_request(context, employee, overtime, overtime_offset - 1, APPROVAL)
        if index % 4 == 0:
            leave = build_leave(context, list_shifts(context, employee, 20))
            add_decided_request(context, employee, leave, -4, REJECTION)

    for account in ["shufen.wang", "linh.nguyen"]:
        employee = context.employees[account]
        leave = build_leave(context, list_shifts(context, employee, 0))
        add_decided_request(context, employee, leave, -6, APPROVAL)


def seed_missed_punches(context: SeedContext, employee: Employee) -> None:
    for day in list_days(employee, context.today - timedelta(days=10), context.today, context.now):
        if day.shift and day.in_at and Anomaly.MISSING_OUT in day.anomalies:
            body = RequestBody(
                type=RequestType.MISSED_PUNCH,
                punch_kind=PunchKind.OUT,
                start=day.shift.end,
                work_date=day.date,
                reason="My phone's battery was flat.",
            )
            submit_request(employee, body, max(day.shift.end, get_recent_time(context)))


def seed_open_requests(context: SeedContext) -> None:
    """Call after `seed_punches`, whose gaps become missed-punch requests."""
    for account in ["wei.chen", "maria.santos", "agus.wijaya", "jose.reyes", "mei.lin"]:
        employee = context.employees[account]
        body = build_leave(context, list_shifts(context, employee, 10))
        submit_request(employee, body, get_recent_time(context))
    for account in ["kai.liu", "thu.pham", "minh.tran"]:
        employee = context.employees[account]
        body = build_overtime(context, list_shifts(context, employee, 1))
        submit_request(employee, body, get_recent_time(context))
    for employee in list_requesters(context):
        seed_missed_punches(context, employee)

    employee = context.employees["wei.chen"]
    body = build_overtime(context, list_shifts(context, employee, 3))
    request = submit_request(employee, body, context.get_time(-2, "12:10"))
    withdraw_request(employee, request.id, context.get_time(-2, "15:32"))
