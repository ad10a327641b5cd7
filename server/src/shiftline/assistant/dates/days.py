"""Resolves day and period tokens to calendar dates."""

import calendar
import re
from dataclasses import dataclass, replace
from datetime import date, timedelta
from enum import IntEnum

from shiftline.assistant.dates.scanner import Link, ScannedToken
from shiftline.assistant.dates.tokens import (
    CalendarDay,
    DayToken,
    Month,
    PeriodToken,
    RelativeDay,
    Week,
    Weekday,
    Year,
)

# "January 8", said on January 11, is this year's even where future dates are preferred.
_OPPOSITE_DIRECTION_TOLERANCE = timedelta(days=31)
_MAXIMUM_DISTANCE = timedelta(days=5 * 366)
# "Off until Friday" starts today.
_OPEN_START_PATTERN = re.compile(r"(?:\b(?:until|till?|through|thru) |[請假休直]到)$")


class UnresolvedPhraseError(ValueError):
    """The text holds a date or time word that has no single valid reading."""


class Direction(IntEnum):
    """Where an underspecified date, such as "Friday" or "the 3rd", is looked for."""

    PAST = -1
    FUTURE = 1


@dataclass(frozen=True)
class DateRange:
    """Inclusive on both ends."""

    first: date
    last: date

    @property
    def day_count(self) -> int:
        return (self.last - self.first).days + 1

    def __contains__(self, day: date) -> bool:
        return self.first <= day <= self.last


def _get_monday(day: date) -> date:
    return day - timedelta(days=day.weekday())


def _add_months(day: date, month_count: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def _create_date(year: int, month: int, day: int) -> date:
    try:
        return date(year, month, day)
    except ValueError as error:
        raise UnresolvedPhraseError(f"no date has year={year}, month={month}, day={day}") from error


def _resolve_calendar_day(token: CalendarDay, today: date, direction: Direction) -> date:
    if token.month is None:
        is_behind = (token.day - today.day) * direction < 0
        month = _add_months(today, direction if is_behind else 0)
        return _create_date(month.year, month.month, token.day)
    if token.year is not None:
        return _create_date(token.year, token.month, token.day)
    boundary = today - _OPPOSITE_DIRECTION_TOLERANCE * direction
    boundary_key, key = (boundary.month, boundary.day), (token.month, token.day)
    is_behind = key < boundary_key if direction is Direction.FUTURE else key > boundary_key
    return _create_date(boundary.year + (direction if is_behind else 0), token.month, token.day)


def _resolve_day(token: DayToken, today: date, direction: Direction) -> date:
    match token:
        case RelativeDay(offset):
            return today + timedelta(days=offset)
        case Weekday(index, None):
            distance = (index - today.weekday()) * direction % 7 or 7
            return today + timedelta(days=distance * direction)
        case Weekday(index, week_offset):
            # On a weekend, "this Monday" is the coming one.
            is_coming = direction is Direction.FUTURE and index < 5 <= today.weekday()
            week_count = week_offset or int(is_coming)
            return _get_monday(today) + timedelta(weeks=week_count, days=index)
        case CalendarDay():
            return _resolve_calendar_day(token, today, direction)


def _resolve_period(token: PeriodToken, today: date, direction: Direction) -> DateRange:
    match token:
        case Week(offset, first_index, last_index):
            monday = _get_monday(today) + timedelta(weeks=offset)
            return DateRange(monday + timedelta(first_index), monday + timedelta(last_index))
        case Month(number, offset):
            if number is not None:
                if not 1 <= number <= 12:
                    raise UnresolvedPhraseError(f"month={number} is outside 1 to 12")
                offset = (number - today.month) * direction % 12 * direction
            first = _add_months(today, offset)
            return DateRange(
                first, first.replace(day=calendar.monthrange(first.year, first.month)[1])
            )
        case Year(number, offset):
            year = number or today.year + offset
            return DateRange(date(year, 1, 1), date(year, 12, 31))


def _apply_period(token: DayToken, period: PeriodToken, first: date) -> DayToken:
    """Qualify a day by a period that starts on `first`, as in "Friday next week"."""
    match token, period:
        case Weekday(index, None), Week(offset):
            return Weekday(index, offset)
        case CalendarDay(day, None), Month():
            return CalendarDay(day, first.month, first.year)
        case CalendarDay(day, int(month), None), Year():
            return CalendarDay(day, month, first.year)
    raise UnresolvedPhraseError(f"period={period} cannot qualify day={token}")


def _resolve_range_end(token: DayToken, first: date, today: date, direction: Direction) -> date:
    """Resolve the end of a range; an underspecified end is the first match from `first` on."""
    match token:
        case Weekday(index, None):
            return first + timedelta(days=(index - first.weekday()) % 7)
        case CalendarDay(_, _, None):
            return _resolve_calendar_day(token, first, Direction.FUTURE)
    return _resolve_day(token, today, direction)


def _group_restatements(tokens: list[DayToken], links: list[Link]) -> list[list[DayToken]]:
    """Group the tokens that name one day, as in "Friday the 15th", the most specific first."""
    groups: list[list[DayToken]] = []
    for token, link in zip(tokens, links, strict=True):
        if groups and link is Link.NONE:
            groups[-1].append(token)
        else:
            groups.append([token])
    return [sorted(group, key=lambda token: isinstance(token, Weekday)) for group in groups]


def _inherit_month(first: DayToken, last: DayToken) -> DayToken:
    """Give the start of "13 to 15 July" the month of its end."""
    if isinstance(first, CalendarDay) and isinstance(last, CalendarDay) and first.day <= last.day:
        return replace(first, month=first.month or last.month, year=first.year or last.year)
    return first


def _resolve_days(groups: list[list[DayToken]], today: date, direction: Direction) -> list[date]:
    dates = [_resolve_day(_inherit_month(groups[0][0], groups[-1][0]), today, direction)]
    for group in groups[1:]:
        dates.append(_resolve_range_end(group[0], dates[-1], today, direction))
    for day, group in zip(dates, groups, strict=True):
        for token in group[1:]:
            if isinstance(token, Weekday):
                is_consistent = token.index == day.weekday()
            else:
                is_consistent = _resolve_day(token, today, direction) == day
            if not is_consistent:
                raise UnresolvedPhraseError(f"day={token} contradicts date={day}")
    return dates


def _get_day_links(scanned: list[ScannedToken]) -> list[Link]:
    """Return, for each day token, the connector that joins it to the day before it."""
    links: list[Link] = []
    for previous, item in zip([None, *scanned], scanned, strict=False):
        if not isinstance(item.token, DayToken):
            continue
        previous_token = previous.token if previous else None
        is_adjacent = item.preceding_text.strip() in ("", ",")
        is_same_form = type(previous_token) is type(item.token)
        if is_adjacent and is_same_form:
            links.append(Link.AND)
        else:
            links.append(item.link if item.link in (Link.UNTIL, Link.AND) else Link.NONE)
    return links


def resolve_dates(
    scanned: list[ScannedToken], today: date, direction: Direction
) -> DateRange | None:
    """Return the dates that the tokens name, or None when they name none."""
    days = [item for item in scanned if isinstance(item.token, DayToken)]
    tokens = [item.token for item in scanned if isinstance(item.token, DayToken)]
    periods = [item.token for item in scanned if isinstance(item.token, PeriodToken)]
    if len(periods) > 1:
        raise UnresolvedPhraseError(f"periods={periods} holds more than one period")
    if periods:
        period_dates = _resolve_period(periods[0], today, direction)
        if not tokens:
            return period_dates
        tokens = [_apply_period(token, periods[0], period_dates.first) for token in tokens]
    if not tokens:
        return None

    links = _get_day_links(scanned)
    dates = _resolve_days(_group_restatements(tokens, links), today, direction)
    result = DateRange(dates[0], dates[-1])
    is_list = Link.AND in links[1:] and "between" not in days[0].preceding_text
    if result.day_count < 1 or (is_list and result.day_count != len(dates)):
        raise UnresolvedPhraseError(f"dates={dates} are not one consecutive range")
    if (
        abs(result.first - today) > _MAXIMUM_DISTANCE
        or abs(result.last - today) > _MAXIMUM_DISTANCE
    ):
        raise UnresolvedPhraseError(f"dates={dates} are over {_MAXIMUM_DISTANCE.days} days away")
    if (
        len(dates) == 1
        and _OPEN_START_PATTERN.search(days[0].preceding_text)
        and today < result.last
    ):
        return DateRange(today, result.last)
    return result
