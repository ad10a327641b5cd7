from uuid import UUID

from shiftline.apps.models import AppKind, AppRoute
from shiftline.core.schemas import Schema
from shiftline.employees.models import Role


class AppEntry(Schema):
    id: UUID
    title: str
    icon: str
    kind: AppKind
    route: AppRoute | None
    url: str | None
    roles: list[Role]
    order: int


class AppList(Schema):
    items: list[AppEntry]
