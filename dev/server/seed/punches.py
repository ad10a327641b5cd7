from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random

from sqlalchemy import insert, true

from seed.accounts import TEST_ACCOUNTS
from seed.context import HISTORY, SeedContext
from shiftline.attendance.models import Punch
from shiftline.attendance.rules.days import DayResult, calculate_days
from shiftline.attendance.rules.records import PunchKind, PunchSource
from shiftline.attendance.timesheets import load_timesheets
from shiftline.core.database import db
from shiftline.core.dates import ONE_MINUTE

FACTORY_LAT, FACTORY_LNG = 24.7812, 120.9968
LATE_RATE = 0.06
EARLY_DEPARTURE_RATE = 0.02
MISSING_OUT_RATE = 0.025


def generate_punch_times(day: DayResult, random: Random) -> Iterator[tuple[PunchKind, datetime]]:
    boundaries = [time for overtime in day.overtimes for time in (overtime.start, overtime.end)]
    if day.expected_start and day.expected_end:
        boundaries += [day.expected_start, day.expected_end]
    if not boundaries:
        return

    is_late = random.random() < LATE_RATE
    arrival_minutes = random.uniform(6, 25) if is_late else random.uniform(-18, 1)
    yield PunchKind.IN, min(boundaries) + timedelta(minutes=arrival_minutes)

    if random.random() >= MISSING_OUT_RATE:
        is_early = random.random() < EARLY_DEPARTURE_RATE
        departure_minutes = random.uniform(-40, -10) if is_early else random.uniform(0, 14)
        yield PunchKind.OUT, max(boundaries) + timedelta(minutes=departure_minutes)


def seed_punches(context: SeedContext) -> None:
    """Test logins get no punch for an unfinished shift, so that a developer can clock in."""
    first_date, now = context.today - HISTORY, context.now
    test_login_ids = {
        employee.id for account, employee in context.employees.items() if account in TEST_ACCOUNTS
    }
    rows = []
    for timesheet in load_timesheets(context.company, true(), first_date, context.today):
        for day in calculate_days(timesheet, first_date, context.today, now):
            if timesheet.employee_id in test_login_ids and day.shift and day.shift.end > now:
                continue
            existing_kinds = {punch.kind for punch in day.punches}
            rows += [
                {
                    "employee_id": timesheet.employee_id,
                    "kind": kind,
                    "server_time": time,
                    "device_time": time,
                    "lat": FACTORY_LAT + context.random.uniform(-0.0004, 0.0004),
                    "lng": FACTORY_LNG + context.random.uniform(-0.0004, 0.0004),
                    "source": PunchSource.APP,
                }
                for kind, time in generate_punch_times(day, context.random)
                if time < now - ONE_MINUTE and kind not in existing_kinds
            ]
    db.session.execute(insert(Punch), rows)
