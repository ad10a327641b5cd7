from shiftline.apps.models import AppEntry, AppKind
from shiftline.core.database import db
from shiftline.employees.models import Role

DISTRIBUTED_APPS = [
    ("Safety", "shield", "https://example.com/safety"),
    ("Canteen", "coffee", "https://example.com/canteen"),
]


def seed_apps() -> None:
    db.session.add_all(
        AppEntry(
            title=title,
            icon=icon,
            kind=AppKind.DISTRIBUTED,
            url=url,
            roles=list(Role),
            order=order,
        )
        for order, (title, icon, url) in enumerate(DISTRIBUTED_APPS, start=20)
    )
