from sqlalchemy import select

from shiftline.apps import schemas
from shiftline.apps.models import AppEntry, AppKind, AppRoute
from shiftline.core.database import db
from shiftline.employees.models import Company, Employee, Role

ALL_ROLES = list(Role)
PRODUCTION_ROLES = [Role.SUPERVISOR, Role.PLANNER, Role.ADMIN]

BUILT_IN_APPS = [
    (AppRoute.ATTENDANCE, "Attendance", "calendar", ALL_ROLES),
    (AppRoute.REQUESTS, "Requests", "file-text", ALL_ROLES),
    (AppRoute.APPROVALS, "Approvals", "check-square", [Role.SUPERVISOR]),
    (AppRoute.TEAM, "Team", "users", [Role.SUPERVISOR]),
    (AppRoute.ORDERS, "Orders", "clipboard", PRODUCTION_ROLES),
    (AppRoute.SCHEDULE, "Schedule", "bar-chart-2", PRODUCTION_ROLES),
    (AppRoute.PRINTERS, "Printers", "printer", ALL_ROLES),
    (AppRoute.ASSISTANT, "Assistant", "message-circle", ALL_ROLES),
]

SELECT_APPS = select(
    AppEntry.id,
    AppEntry.title,
    AppEntry.icon,
    AppEntry.kind,
    AppEntry.route,
    AppEntry.url,
    AppEntry.roles,
    AppEntry.order,
).order_by(AppEntry.order, AppEntry.title)


def create_built_in_apps(company: Company) -> None:
    db.session.add_all(
        AppEntry(
            company_id=company.id,
            title=title,
            icon=icon,
            kind=AppKind.BUILT_IN,
            route=route,
            roles=roles,
            order=order,
        )
        for order, (route, title, icon, roles) in enumerate(BUILT_IN_APPS, start=1)
    )


def list_apps(actor: Employee) -> list[schemas.AppEntry]:
    """Anyone who supervises also gets the apps of the supervisor role."""
    roles = {actor.role, Role.SUPERVISOR} if actor.is_supervisor else {actor.role}
    return [
        schemas.AppEntry.model_validate(row._asdict())
        for row in db.session.execute(SELECT_APPS)
        if not roles.isdisjoint(row.roles)
    ]
