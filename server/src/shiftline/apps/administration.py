"""An administrator's changes to the app grid. Each one sends a live update."""

from typing import Annotated, Literal

from pydantic import AfterValidator, AnyUrl, StringConstraints, UrlConstraints
from pydantic_core import PydanticCustomError
from sqlalchemy import select

from shiftline.apps.models import AppEntry, AppKind
from shiftline.core.database import db
from shiftline.core.errors import ConflictError
from shiftline.core.events import queue_invalidation
from shiftline.core.schemas import NoNul, Schema
from shiftline.core.scope import get_company_scope
from shiftline.employees.models import Role
from shiftline.employees.service import lock_company

MAX_APP_COUNT = 60

# Feather icon names.
APP_ICONS = """
    activity alert-triangle archive award bar-chart-2 bell book book-open box briefcase calendar
    camera check-square clipboard clock coffee cpu credit-card database dollar-sign file-text
    folder gift globe grid heart help-circle home layers life-buoy link mail map map-pin
    message-circle monitor package phone pie-chart printer settings shield shopping-bag star
    thermometer tool truck users video zap
""".split()  # noqa: SIM905


def check_icon(icon: str) -> str:
    if icon not in APP_ICONS:
        raise PydanticCustomError("enum", "icon must be one of APP_ICONS")
    return icon


class AppInput(Schema):
    """An app with no roles is hidden from everyone."""

    title: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), NoNul
    ]
    icon: Annotated[str, AfterValidator(check_icon)]
    roles: list[Role]


class DistributedAppInput(AppInput):
    url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["https"], host_required=True, max_length=2000)
    ]


def list_all_apps() -> list[AppEntry]:
    return list(db.session.scalars(select(AppEntry).order_by(AppEntry.order, AppEntry.title)))


def queue_app_refresh() -> None:
    queue_invalidation(["apps", "today"], [get_company_scope()])


def create_app_entry(app_input: DistributedAppInput) -> AppEntry:
    lock_company()
    entries = list_all_apps()
    if len(entries) >= MAX_APP_COUNT:
        message = f"A company has at most {MAX_APP_COUNT} apps"
        raise ConflictError("tooManyApps", message, {"limit": MAX_APP_COUNT})
    entry = AppEntry(kind=AppKind.DISTRIBUTED, order=entries[-1].order + 1 if entries else 1)
    db.session.add(entry)
    return update_app_entry(entry, app_input)


def update_app_entry(entry: AppEntry, app_input: AppInput) -> AppEntry:
    for name, value in app_input.model_dump(mode="json", by_alias=False).items():
        setattr(entry, name, value)
    queue_app_refresh()
    return entry


def move_app_entry(entry: AppEntry, offset: Literal[-1, 1]) -> None:
    """At either end of the grid, nothing changes."""
    lock_company()
    entries = list_all_apps()
    index = entries.index(entry)
    entries.insert(max(index + offset, 0), entries.pop(index))
    for order, moved_entry in enumerate(entries, start=1):
        moved_entry.order = order
    queue_app_refresh()


def delete_app_entry(entry: AppEntry) -> None:
    if entry.kind is AppKind.BUILT_IN:
        raise ConflictError("builtInApp", f"App {entry.id} is built in and cannot be deleted")
    db.session.delete(entry)
    queue_app_refresh()
