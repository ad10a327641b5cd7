from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AnyUrl, StringConstraints, UrlConstraints
from pydantic_core import PydanticCustomError

from shiftline.apps.models import AppKind, AppRoute
from shiftline.core.schemas import NoNul, Schema
from shiftline.employees.models import Role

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
