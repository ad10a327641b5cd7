import calendar
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)
ONE_MINUTE = timedelta(minutes=1)
ZERO_DURATION = timedelta()


def convert_local_time(day: date, local_time: time, zone: ZoneInfo) -> datetime:
    """Return the UTC instant of a local time. A repeated local time is its first occurrence."""
    return datetime.combine(day, local_time, zone).astimezone(UTC)


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return convert_local_time(day, time.min, zone)


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def list_dates(first_date: date, last_date: date) -> list[date]:
    """Both bounds are inclusive."""
    ordinals = range(first_date.toordinal(), last_date.toordinal() + 1)
    return [date.fromordinal(ordinal) for ordinal in ordinals]


def get_month_range(month: str) -> tuple[date, date]:
    """Return the first and last date of a `YYYY-MM` month."""
    first_date = date.fromisoformat(f"{month}-01")
    _, day_count = calendar.monthrange(first_date.year, first_date.month)
    return first_date, first_date.replace(day=day_count)


def get_overlap(
    start: datetime, end: datetime, other_start: datetime, other_end: datetime
) -> timedelta:
    return max(min(end, other_end) - max(start, other_start), ZERO_DURATION)
