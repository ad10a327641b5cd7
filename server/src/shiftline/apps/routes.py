from apiflask import APIBlueprint

from shiftline.apps import service
from shiftline.apps.schemas import AppList
from shiftline.auth.routing import route
from shiftline.employees.models import Employee

blueprint = APIBlueprint("apps", __name__)


@route(blueprint, "GET", "/apps")
def list_apps(actor: Employee) -> AppList:
    """Return the app grid for the caller's role."""
    return AppList(items=service.list_apps(actor))
