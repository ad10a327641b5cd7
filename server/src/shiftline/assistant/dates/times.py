"""Resolves clock times to datetimes on a date. All datetimes are naive local times."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from shiftline.assistant.dates.tokens import ClockTime

# Without a shift, an hour with no a.m. or p.m. is read as one of 07:00 to 18:59.
_DEFAULT_START, _DEFAULT_END = time(7), time(18, 59)


@dataclass(frozen=True)
class Interval:
    start: datetime
    end: datetime

    def get_distance(self, instant: datetime) -> timedelta:
        return max(self.start - instant, instant - self.end, timedelta(0))


def _list_readings(clock_time: ClockTime, day: date) -> list[datetime]:
    """Return every instant of `day` that `clock_time` can mean, in order."""
    if clock_time.meridiem:
        hours = [clock_time.hour % 12 + (12 if clock_time.meridiem == "pm" else 0)]
    elif clock_time.is_24_hour or clock_time.hour > 12:
        hours = [clock_time.hour]
    else:
        hours = [clock_time.hour % 12, clock_time.hour % 12 + 12]
    midnight = datetime.combine(day, time())
    return [midnight + timedelta(hours=hour, minutes=clock_time.minute) for hour in hours]


def resolve_time_near(clock_time: ClockTime, day: date, target: Interval | None) -> datetime:
    """Return the reading of `clock_time` on `day` that is nearest to `target`.

    The following day counts too when `target` reaches into it, as a night shift does.
    """
    if target is None:
        target = Interval(
            datetime.combine(day, _DEFAULT_START), datetime.combine(day, _DEFAULT_END)
        )
    readings = _list_readings(clock_time, day)
    if target.end.date() > day:
        readings += _list_readings(clock_time, day + timedelta(days=1))
    return min(readings, key=target.get_distance)


def resolve_time_after(clock_time: ClockTime, start: datetime) -> datetime:
    """Return the first reading of `clock_time` after `start`."""
    days = [start.date() + timedelta(days=offset) for offset in (-1, 0, 1)]
    return min(
        reading for day in days for reading in _list_readings(clock_time, day) if reading > start
    )


def resolve_time_range(
    start_time: ClockTime, end_time: ClockTime, day: date, target: Interval | None
) -> Interval:
    """Resolve a range within 24 hours. In "3-8pm" the end decides the start's half of the day."""
    start = resolve_time_near(start_time, day, target)
    if len(_list_readings(end_time, day)) == 1:
        start = min(
            _list_readings(start_time, start.date()),
            key=lambda reading: resolve_time_after(end_time, reading) - reading,
        )
    return Interval(start, resolve_time_after(end_time, start))
