"""An administrator's changes to the app grid. Each one sends a live update."""

from typing import Literal

from sqlalchemy import select

from shiftline.apps.models import AppEntry, AppKind
from shiftline.apps.schemas import AppInput, DistributedAppInput
from shiftline.core.database import db
from shiftline.core.errors import ConflictError, InvalidFieldError
from shiftline.core.events import queue_invalidation
from shiftline.core.scope import get_company_scope
from shiftline.employees.service import lock_company

MAX_APP_COUNT = 60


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
    db.session.add(update_app_entry(entry, app_input))
    return entry


def update_app_entry(entry: AppEntry, app_input: AppInput) -> AppEntry:
    lock_company()
    # An unchanged title passes, because stored data may hold duplicates.
    if app_input.title != entry.title and app_input.title in {
        other.title for other in list_all_apps()
    }:
        message = f"title {app_input.title!r} belongs to another app"
        raise InvalidFieldError("title", "appTitleTaken", message)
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
