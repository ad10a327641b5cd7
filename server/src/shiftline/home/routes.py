from apiflask import APIBlueprint

from shiftline.auth.routing import route
from shiftline.core.clock import get_current_time
from shiftline.employees.models import Employee
from shiftline.home.schemas import TodayResponse
from shiftline.home.service import build_today

blueprint = APIBlueprint("home", __name__)


@route(blueprint, "GET", "/home/today", autocommit=True)
def get_today(actor: Employee) -> TodayResponse:
    """Return everything that the Today screen shows, for the caller's current work date."""
    return build_today(actor, get_current_time())
