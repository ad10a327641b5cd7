from datetime import datetime

from shiftline.approvals.queries import COUNT_COLUMNS
from shiftline.approvals.schemas import RequestCounts
from shiftline.apps.service import COMPANY_APPS, filter_apps
from shiftline.attendance.rules.clocking import get_clock_state
from shiftline.attendance.team import count_team, list_team_members
from shiftline.attendance.timesheets import (
    SELECT_OWN_TIMESHEET,
    build_clock_parameters,
    build_timesheet,
)
from shiftline.core.database import db
from shiftline.employees.models import Employee
from shiftline.home.schemas import TodayResponse

# Every phone loads Today, and executing a statement costs more than reading these few rows.
SELECT_TODAY = SELECT_OWN_TIMESHEET.add_columns(COMPANY_APPS.label("apps"), *COUNT_COLUMNS)


def build_today(actor: Employee, now: datetime) -> TodayResponse:
    parameters = build_clock_parameters(actor, now) | {"actor_id": actor.id}
    row = db.session.execute(SELECT_TODAY, parameters).one()
    state = get_clock_state(build_timesheet(row, actor.company.zone), now)
    return TodayResponse(
        server_time=now,
        work_date=state.day.date,
        day=state.day,
        shift=state.day.shift,
        next_shift=state.next_shift,
        clock_status=state.status,
        suggested_kind=state.suggested_kind,
        last_punch=state.last_punch,
        cooldown_ends_at=state.cooldown_ends_at,
        apps=filter_apps(actor, row.apps),
        counts=RequestCounts.model_validate(row),
        team=count_team(list_team_members(actor, now)) if actor.is_supervisor else None,
    )
