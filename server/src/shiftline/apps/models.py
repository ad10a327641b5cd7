from enum import StrEnum

from sqlalchemy import ARRAY, CheckConstraint, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftline.core.scope import CompanyModel


class AppKind(StrEnum):
    BUILT_IN = "builtIn"
    DISTRIBUTED = "distributed"


class AppRoute(StrEnum):
    ATTENDANCE = "attendance"
    REQUESTS = "requests"
    APPROVALS = "approvals"
    TEAM = "team"
    ORDERS = "orders"
    SCHEDULE = "schedule"
    PRINTERS = "printers"
    ASSISTANT = "assistant"


class AppEntry(CompanyModel):
    __tablename__ = "app_entries"
    __table_args__ = (
        UniqueConstraint("company_id", "route"),
        CheckConstraint("(kind = 'builtIn') = (route IS NOT NULL)", name="route_by_kind"),
        CheckConstraint("(kind = 'distributed') = (url IS NOT NULL)", name="url_by_kind"),
        CheckConstraint("url ILIKE 'https://%'", name="https_url"),
    )

    title: Mapped[str]
    # A Feather icon name.
    icon: Mapped[str]
    kind: Mapped[AppKind]
    route: Mapped[AppRoute | None]
    url: Mapped[str | None]
    # Values of `Role`.
    roles: Mapped[list[str]] = mapped_column(ARRAY(Text))
    order: Mapped[int]
