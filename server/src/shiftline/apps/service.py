from pydantic import TypeAdapter
from sqlalchemy import Text, bindparam, cast, func, select

from shiftline.apps import schemas
from shiftline.apps.models import AppEntry, AppKind, AppRoute
from shiftline.core.database import Base, db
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

app_table = Base.metadata.tables[AppEntry.__tablename__]
# The apps of the `company_id` parameter, as JSON text that another statement can also select.
COMPANY_APPS = (
    select(cast(func.json_agg(app_table.table_valued()), Text))
    .where(app_table.c.company_id == bindparam("company_id"))
    .scalar_subquery()
)
SELECT_APPS = select(COMPANY_APPS)
parse_apps = TypeAdapter(list[schemas.AppEntry]).validate_json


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


def filter_apps(actor: Employee, company_apps: str | None) -> list[schemas.AppEntry]:
    """Take the value of `COMPANY_APPS`. Anyone who supervises also gets a supervisor's apps."""
    roles = {actor.role, Role.SUPERVISOR} if actor.is_supervisor else {actor.role}
    apps = [app for app in parse_apps(company_apps or "[]") if not roles.isdisjoint(app.roles)]
    return sorted(apps, key=lambda app: (app.order, app.title))


def list_apps(actor: Employee) -> list[schemas.AppEntry]:
    return filter_apps(actor, db.session.scalar(SELECT_APPS, {"company_id": actor.company_id}))
