from apiflask import APIBlueprint

from shiftline.attendance.schemas import Team
from shiftline.attendance.team import count_team, list_team_members
from shiftline.auth.routing import route
from shiftline.core.clock import get_current_time
from shiftline.core.errors import ForbiddenError
from shiftline.employees.models import Employee

blueprint = APIBlueprint("team", __name__)


@route(blueprint, "GET", "/team", autocommit=True)
def get_team(actor: Employee) -> Team:
    """Return the caller's direct reports, each on their own current work date."""
    if not actor.is_supervisor:
        raise ForbiddenError(f"Employee {actor.id} is not a supervisor")
    members = list_team_members(actor, get_current_time())
    return Team.from_fields(summary=count_team(members), members=members)
