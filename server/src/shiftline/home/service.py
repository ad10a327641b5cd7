from datetime import datetime

from shiftline.approvals.queries import count_requests
from shiftline.apps.service import list_apps
from shiftline.attendance.service import load_clock_state
from shiftline.attendance.team import count_team, list_team_members
from shiftline.employees.models import Employee
from shiftline.home.schemas import TodayResponse


def build_today(actor: Employee, now: datetime) -> TodayResponse:
    state = load_clock_state(actor, now)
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
        apps=list_apps(actor),
        counts=count_requests(actor),
        team=count_team(list_team_members(actor, now)) if actor.is_supervisor else None,
    )
