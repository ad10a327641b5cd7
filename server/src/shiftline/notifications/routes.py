from apiflask import APIBlueprint

from shiftline.auth.routing import route
from shiftline.core.pagination import PageQuery
from shiftline.employees.models import Employee
from shiftline.notifications import service
from shiftline.notifications.schemas import NotificationPage

blueprint = APIBlueprint("notifications", __name__)


@route(blueprint, "GET", "/notifications")
def list_notifications(actor: Employee, query: PageQuery) -> NotificationPage:
    """List the caller's notifications, newest first."""
    return NotificationPage.model_validate(service.list_notifications(actor, query))


@route(blueprint, "POST", "/notifications/read")
def mark_notifications_read(actor: Employee) -> None:
    """Mark all of the caller's notifications as read."""
    service.mark_notifications_read(actor.id)
