from apiflask import APIBlueprint

from shiftline.attendance import service
from shiftline.attendance.rules.summary import summarize_days
from shiftline.attendance.schemas import AttendanceMonth, AttendanceQuery, PunchBody, PunchResponse
from shiftline.auth.routing import route
from shiftline.core.clock import get_current_time
from shiftline.core.dates import get_local_date, get_month_range
from shiftline.employees.models import Employee
from shiftline.employees.service import get_visible_employee

blueprint = APIBlueprint("attendance", __name__)


@route(blueprint, "POST", "/punches", status=201)
def create_punch(actor: Employee, body: PunchBody) -> PunchResponse:
    """Record a punch at the server's time. A repeat of its kind within a minute gets 409."""
    return PunchResponse.model_validate(service.record_punch(actor, body, get_current_time))


@route(blueprint, "GET", "/attendance", errors=[404], autocommit=True)
def get_month(actor: Employee, query: AttendanceQuery) -> AttendanceMonth:
    """Return every day of a month for the caller, a direct report, or (as admin) anyone."""
    now = get_current_time()
    employee = get_visible_employee(actor, query.employee_id)
    month = query.month or f"{get_local_date(now, actor.company.zone):%Y-%m}"
    days = service.list_days(employee, *get_month_range(month), now)
    summary = summarize_days(days)
    return AttendanceMonth.from_fields(month=month, employee=employee, summary=summary, days=days)
