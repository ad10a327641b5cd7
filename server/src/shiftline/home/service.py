from datetime import datetime

from sqlalchemy import select

from shiftline.approvals.queries import COUNT_COLUMNS
from shiftline.approvals.schemas import RequestCounts
from shiftline.apps.service import COMPANY_APPS, filter_apps
from shiftline.attendance.rules.clocking import get_clock_state
from shiftline.attendance.team import build_team_member, count_team
from shiftline.attendance.timesheets import (
    CURRENT_TEAM_TIMESHEETS,
    CURRENT_TIMESHEET,
    build_current_parameters,
    parse_timesheets,
)
from shiftline.core.database import db
from shiftline.employees.models import Employee
from shiftline.home.schemas import TodayResponse

# Every phone loads Today, and executing a statement costs more than reading these few rows.
SELECT_TODAY = select(
    CURRENT_TIMESHEET.label("timesheet"), COMPANY_APPS.label("apps"), *COUNT_COLUMNS
)
SELECT_SUPERVISOR_TODAY = SELECT_TODAY.add_columns(CURRENT_TEAM_TIMESHEETS.label("team"))


def build_today(actor: Employee, now: datetime) -> TodayResponse:
    zone = actor.company.zone
    statement = SELECT_SUPERVISOR_TODAY if actor.is_supervisor else SELECT_TODAY
    parameters = build_current_parameters(actor, now) | {"actor_id": actor.id}
    row = db.session.execute(statement, parameters).one()

    [timesheet] = parse_timesheets(row.timesheet, zone)
    state = get_clock_state(timesheet, now)
    team = None
    if actor.is_supervisor:
        team_timesheets = parse_timesheets(row.team, zone)
        team = count_team([build_team_member(member, now) for member in team_timesheets])
    return TodayResponse.from_fields(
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
        team=team,
    )
