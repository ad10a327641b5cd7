import math
from typing import Any

from flask import Blueprint, render_template
from sqlalchemy import Select, func, select

from shiftline.approvals.models import EmployeeRequest
from shiftline.back_office.access import get_admin
from shiftline.back_office.parameters import get_today
from shiftline.core.clock import get_current_time
from shiftline.core.database import db
from shiftline.core.transaction import commit_transaction
from shiftline.employees.models import Employee
from shiftline.overview import queries
from shiftline.overview.schemas import AttendanceTrend
from shiftline.overview.trend_cache import load_trend
from shiftline.personnel.directory import load_employees, select_employees
from shiftline.rostering.service import build_unrostered_condition

LIST_LENGTH = 5
CHART_DIVISION_COUNT = 4

blueprint = Blueprint("overview", __name__)


def load_first_rows(statement: Select[*tuple[Any, ...]]) -> dict[str, Any]:
    rows = db.session.execute(statement.add_columns(func.count().over()).limit(LIST_LENGTH)).all()
    return {"rows": [row[:-1] for row in rows], "total": rows[0][-1] if rows else 0}


def get_chart_step(trend: AttendanceTrend) -> int:
    """Return the employee count between two grid lines, rounded up to one significant digit."""
    peak = max(day.on_time + day.late + day.on_leave + day.absent for day in trend.days)
    step = max(math.ceil(peak / CHART_DIVISION_COUNT), 1)
    unit = int(10 ** math.floor(math.log10(step)))
    return math.ceil(step / unit) * unit


@blueprint.get("/")
def show_overview() -> str:
    now = get_current_time()
    trend = load_trend(get_admin().company, now)
    commit_transaction()
    anomalous_days = trend.anomalous_days[:LIST_LENGTH] if trend else []
    next_week = queries.get_next_week(get_today())
    is_old = EmployeeRequest.created_at < now - queries.OLD_REQUEST_AGE
    return render_template(
        "admin/overview/overview.html",
        today=get_today(),
        setup=queries.get_setup_progress(),
        employee_count=db.session.scalar(select(func.count(Employee.id)).where(Employee.active)),
        trend=trend,
        chart_division_count=CHART_DIVISION_COUNT,
        chart_step=get_chart_step(trend) if trend else None,
        anomalous_days=anomalous_days,
        employees=load_employees(day.employee_id for day in anomalous_days),
        clocked_in=load_first_rows(queries.select_clocked_in(now)),
        old_requests=load_first_rows(queries.select_pending_requests(is_old)),
        unrostered=load_first_rows(select_employees(build_unrostered_condition(*next_week))),
        next_week=next_week,
        now=now,
    )
