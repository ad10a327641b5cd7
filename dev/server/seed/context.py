from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random

from shiftline.core.dates import convert_local_time, get_local_date
from shiftline.employees.models import Company, Employee

HISTORY = timedelta(days=62)
ROSTER_HORIZON = timedelta(days=60)


@dataclass
class SeedContext:
    company: Company
    now: datetime
    # By account.
    employees: dict[str, Employee] = field(default_factory=dict)
    random: Random = field(default_factory=lambda: Random(1))

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.company.zone)

    def get_time(self, day_offset: int, local_time: str) -> datetime:
        """Return the instant of `local_time` (HH:MM), `day_offset` days from today."""
        day = self.today + timedelta(days=day_offset)
        return convert_local_time(day, time.fromisoformat(local_time), self.company.zone)
