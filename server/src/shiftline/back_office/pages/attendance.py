import datetime as dt
from typing import Annotated
from uuid import UUID

from flask import Blueprint, render_template, request
from flask_babel import gettext
from pydantic import AfterValidator, NaiveDatetime
from wtforms import DateTimeLocalField, RadioField, StringField

from shiftline.attendance import service
from shiftline.attendance.batches import iterate_days
from shiftline.attendance.models import Punch
from shiftline.attendance.punch_history import list_punches
from shiftline.attendance.rules.days import Anomaly, DayResult
from shiftline.attendance.rules.records import PunchKind, PunchSource
from shiftline.attendance.rules.summary import summarize_days
from shiftline.audit.models import AuditAction, AuditSubject
from shiftline.back_office.access import get_admin
from shiftline.back_office.auditing import get_audit_log
from shiftline.back_office.forms import SchemaForm, build_choices
from shiftline.back_office.labels import FIELDS, PUNCH_KINDS
from shiftline.back_office.pagination import paginate, paginate_list
from shiftline.back_office.parameters import (
    get_requested_month,
    get_today,
    parse_posted_values,
    parse_query,
    parse_values,
)
from shiftline.back_office.responses import (
    GET_AND_POST,
    PageResult,
    commit_and_redirect,
    get_local_path,
    get_referrer_path,
)
from shiftline.core.clock import get_current_time
from shiftline.core.dates import ONE_DAY, convert_local_time
from shiftline.core.schemas import CalendarDate, LongText, Schema, check_year
from shiftline.core.scope import get_record
from shiftline.core.transaction import commit_transaction
from shiftline.employees.models import Employee
from shiftline.employees.service import build_employment_condition, lock_employee
from shiftline.overview import queries
from shiftline.overview.trend_cache import load_trend
from shiftline.personnel.directory import (
    HistoryFilter,
    list_departments,
    load_employees,
    select_employees,
)
from shiftline.personnel.schemas import format_name_and_account

blueprint = Blueprint("attendance", __name__, url_prefix="/attendance")


class DayQuery(HistoryFilter):
    date: CalendarDate | None = None
    clocked_in: bool = False


class AnomalyQuery(Schema):
    anomaly: Anomaly | None = None


class WorkDate(Schema):
    work_date: CalendarDate


class Reason(Schema):
    reason: LongText


class PunchInput(Reason):
    kind: PunchKind
    time: Annotated[NaiveDatetime, AfterValidator(check_year)]


class PunchForm(SchemaForm[PunchInput]):
    schema = PunchInput
    kind = RadioField(FIELDS["kind"], choices=build_choices(PUNCH_KINDS))
    time = DateTimeLocalField(FIELDS["time"], format="%Y-%m-%dT%H:%M")
    reason = StringField(FIELDS["reason"])


def suggest_punch(day: DayResult, employee: Employee) -> dict[str, object]:
    """Prefill the form with the punch that is most likely missing."""
    kind, instant = (
        (PunchKind.OUT, day.expected_end) if day.in_at else (PunchKind.IN, day.expected_start)
    )
    time = (
        instant.astimezone(employee.company.zone)
        if instant
        else dt.datetime.combine(day.date, dt.time(9))
    )
    return {"kind": kind, "time": time}


def describe_punch(punch: Punch, employee: Employee) -> dict[str, object]:
    time = punch.server_time.astimezone(employee.company.zone)
    return {"kind": punch.kind, "time": f"{time:%Y-%m-%d %H:%M}", "reason": punch.reason}


@blueprint.get("")
def list_days() -> str:
    query, now = parse_query(DayQuery), get_current_time()
    day = query.date or get_today()
    conditions = [query.build_condition(), build_employment_condition(day, day)]
    if query.clocked_in:
        conditions.append(queries.build_clocked_in_condition(now))
    page = paginate(select_employees(*conditions))
    # After midnight, someone on a night shift is clocked in on the previous work date.
    first_date = day - ONE_DAY if query.clocked_in else day
    employee_ids = [employee.id for employee in page]
    all_days = iterate_days(get_admin().company, employee_ids, first_date, day, now)
    return render_template(
        "admin/attendance/days.html",
        page=page,
        days=[days[0] if days[0].is_clocked_in else days[-1] for days in all_days],
        date=day,
        one_day=ONE_DAY,
        departments=list_departments(),
    )


@blueprint.get("/anomalies")
def list_anomalies() -> str:
    anomaly = parse_query(AnomalyQuery).anomaly
    trend = load_trend(get_admin().company, get_current_time())
    commit_transaction()
    days = trend.anomalous_days if trend else []
    page = paginate_list([day for day in days if anomaly is None or anomaly in day.anomalies])
    employees = load_employees(day.employee_id for day in page)
    return render_template(
        "admin/attendance/anomalies.html", trend=trend, page=page, employees=employees
    )


@blueprint.get("/<uuid:employee_id>")
def show_month(employee_id: UUID) -> str:
    employee = get_record(Employee, employee_id)
    days = service.list_days(employee, *get_requested_month(), get_current_time())
    return render_template(
        "admin/attendance/month.html", employee=employee, days=days, summary=summarize_days(days)
    )


@blueprint.route("/<uuid:employee_id>/<work_date>", methods=GET_AND_POST)
def show_day(employee_id: UUID, work_date: str) -> PageResult:
    """A POST adds a punch."""
    employee, now = get_record(Employee, employee_id), get_current_time()
    date = parse_values(WorkDate, {"work_date": work_date}).work_date
    [day] = service.list_days(employee, date, date, now)
    form = PunchForm(data=suggest_punch(day, employee))
    if form.is_submitted():
        with form.show_errors():
            values = form.parse()
            time = convert_local_time(values.time.date(), values.time.time(), employee.company.zone)
            lock_employee(employee.id)
            service.check_duplicate_punch(employee, values.kind, time)
            punch = service.add_punch(
                employee,
                kind=values.kind,
                time=time,
                work_date=date,
                source=PunchSource.ADMIN,
                reason=values.reason,
                now=now,
            )
            after = describe_punch(punch, employee) | {"date": date}
            get_audit_log().record_change(
                AuditSubject.PUNCH, format_name_and_account(employee), None, after
            )
            return commit_and_redirect(request.full_path, gettext("The punch is added."))
    return render_template(
        "admin/attendance/day.html",
        employee=employee,
        day=day,
        punches=list_punches(employee, day),
        form=form,
        return_to=get_local_path(request.args["return_to"])
        if "return_to" in request.args
        else None,
        one_day=ONE_DAY,
    )


@blueprint.post("/punches/<uuid:punch_id>/void")
def void_punch(punch_id: UUID) -> PageResult:
    reason = parse_posted_values(Reason).reason
    punch = service.void_punch(get_admin(), punch_id, reason, get_current_time())
    employee = get_record(Employee, punch.employee_id)
    before, after = describe_punch(punch, employee), {"void_reason": reason}
    get_audit_log().record_action(
        AuditSubject.PUNCH, format_name_and_account(employee), AuditAction.VOID, before, after
    )
    return commit_and_redirect(get_referrer_path(), gettext("The punch is voided."))
