"""Sample data relative to today: a three-shift factory, and a small second company."""

from datetime import datetime

from seed.apps import seed_apps
from seed.context import SeedContext
from seed.employee_requests import seed_decided_requests, seed_open_requests
from seed.employees import HARBOR_TEAMS, NORTH_TEAMS, seed_employees, seed_mail_addresses
from seed.orders import seed_lines, seed_orders
from seed.punches import seed_punches
from seed.roster import seed_roster
from shiftline.companies.service import provision_company
from shiftline.core.transaction import transaction
from shiftline.employees.service import find_company


def seed_north(now: datetime) -> None:
    context = SeedContext(provision_company("NORTH", "Northfield Precision", "Asia/Taipei"), now)
    seed_employees(context, NORTH_TEAMS)
    seed_roster(context, NORTH_TEAMS)
    seed_apps()
    seed_orders(context)
    seed_decided_requests(context)
    # Punches follow approved leave and overtime, so seed those before this line.
    seed_punches(context)
    seed_open_requests(context)
    seed_mail_addresses(context)


def seed_harbor(now: datetime) -> None:
    context = SeedContext(provision_company("HARBOR", "Harbor Packaging", "Europe/Prague"), now)
    seed_employees(context, HARBOR_TEAMS)
    seed_roster(context, HARBOR_TEAMS)
    seed_lines(["Line A"])
    seed_punches(context)


def seed_database(now: datetime) -> None:
    """Do nothing if the database is already seeded."""
    with transaction():
        if find_company("NORTH") is None:
            seed_north(now)
            seed_harbor(now)
