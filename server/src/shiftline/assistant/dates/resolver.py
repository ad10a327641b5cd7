"""Resolves the date and time words of one sentence, or reports that it cannot."""

import re
from dataclasses import dataclass, replace
from datetime import date, timedelta

from shiftline.assistant.dates.days import (
    DateRange,
    Direction,
    UnresolvedPhraseError,
    resolve_dates,
)
from shiftline.assistant.dates.scanner import Link, ScannedToken, scan_tokens
from shiftline.assistant.dates.tense import find_directions
from shiftline.assistant.dates.tokens import (
    BareNumber,
    CalendarDay,
    ClockTime,
    DayCount,
    DayPart,
    DayToken,
    HalfDay,
    MinuteCount,
    Month,
    PeriodToken,
    Token,
    Unsupported,
)
from shiftline.assistant.text import normalize_text

_MAXIMUM_DAY_COUNT = 366
_END_TIME_SUFFIX_PATTERN = re.compile(r" ?[之以]?前")


@dataclass(frozen=True)
class DatePhrase:
    """What a sentence says about time. A field that it does not state is None.

    When `is_unresolved` is set, every other field is empty: a partial reading could be wrong.
    """

    dates: DateRange | None = None
    start_time: ClockTime | None = None
    end_time: ClockTime | None = None
    start_part: DayPart | None = None
    end_part: DayPart | None = None
    day_count: DayCount | None = None
    duration: timedelta | None = None
    is_half_day: bool = False
    # The week, month or year that `dates` spans, when the sentence names no day.
    period: PeriodToken | None = None
    # Whether the times apply to each day, as in "Monday to Friday from 9 to 12".
    repeats_daily: bool = False
    is_unresolved: bool = False


UNRESOLVED_PHRASE = DatePhrase(is_unresolved=True)


def _interpret_number(scanned: list[ScannedToken], index: int, number: int) -> Token:
    """Read the bare number at `index` as a day or an hour, from the adjacent tokens."""
    item = scanned[index]
    linked_tokens = [scanned[index - 1].token] if index > 0 and item.continues_range else []
    linked_tokens += [
        after.token for after in scanned[index + 1 : index + 2] if after.continues_range
    ]
    has_month = any(isinstance(other.token, Month) for other in scanned)
    is_linked_to_day = any(isinstance(token, CalendarDay) for token in linked_tokens)
    if (linked_tokens and has_month) or is_linked_to_day:
        return CalendarDay(number)
    has_day = any(isinstance(other.token, DayToken) for other in scanned)
    is_hour = (
        any(isinstance(token, ClockTime) for token in linked_tokens)
        or item.link is Link.AT
        or ((linked_tokens or item.link in (Link.FROM, Link.UNTIL)) and (has_day or number <= 12))
    )
    return ClockTime(number) if is_hour else Unsupported()


def _interpret_numbers(scanned: list[ScannedToken]) -> list[ScannedToken]:
    """Work from left to right, so that each day of "June 20, 21 and 22" follows a day."""
    interpreted = list(scanned)
    for index, item in enumerate(scanned):
        if isinstance(item.token, BareNumber):
            token = _interpret_number(interpreted, index, item.token.value)
            interpreted[index] = replace(item, token=token)
    return interpreted


def _apply_day_part(time: ClockTime, part: DayPart | None) -> ClockTime:
    if time.hour > 24 or time.minute > 59 or (time.meridiem and time.hour > 12):
        raise UnresolvedPhraseError(f"time={time} is not a time of day")
    if part is None or time.meridiem or time.is_24_hour or time.hour > 12:
        return time
    if part is DayPart.EVENING and time.hour % 12 < 5:
        return replace(time, hour=24 + time.hour % 12)
    return replace(time, meridiem="am" if part is DayPart.MORNING else "pm")


def _find_range_end_index(scanned: list[ScannedToken]) -> int:
    """Return the index of the first token that describes the end, or the token count."""
    time_indexes = [
        i for i, item in enumerate(scanned) if isinstance(item.token, ClockTime | DayPart)
    ]
    connectors = [i for i, item in enumerate(scanned) if item.link in (Link.UNTIL, Link.AND)]
    # In "Monday to Friday 9 to 12" the connector between the times decides.
    between_times = [
        i for i in connectors if time_indexes and time_indexes[0] < i <= time_indexes[-1]
    ]
    return next(iter(between_times or connectors), len(scanned))


def _read_boundary(scanned: list[ScannedToken]) -> tuple[ClockTime | None, DayPart | None]:
    times = [item.token for item in scanned if isinstance(item.token, ClockTime)]
    parts = {item.token for item in scanned if isinstance(item.token, DayPart)}
    if len(times) > 1 or len(parts) > 1:
        raise UnresolvedPhraseError(f"times={times} and parts={parts} describe one boundary")
    part = next(iter(parts), None)
    return (_apply_day_part(times[0], part) if times else None), part


def _resolve_times(scanned: list[ScannedToken], text: str) -> DatePhrase:
    split_index = _find_range_end_index(scanned)
    start_time, start_part = _read_boundary(scanned[:split_index])
    end_time, end_part = _read_boundary(scanned[split_index:])
    if end_time and not start_time and not end_part:
        end_time = _apply_day_part(end_time, start_part if start_part is DayPart.EVENING else None)
    if start_time and not end_time:
        item = next(item for item in scanned if isinstance(item.token, ClockTime))
        if _END_TIME_SUFFIX_PATTERN.match(text, item.end):
            start_time, end_time = None, start_time
    return DatePhrase(
        start_time=start_time, end_time=end_time, start_part=start_part, end_part=end_part
    )


def _apply_day_count(dates: DateRange | None, length: DayCount) -> DateRange | None:
    if not 1 <= length.count <= _MAXIMUM_DAY_COUNT:
        raise UnresolvedPhraseError(f"count={length.count} is outside 1 to {_MAXIMUM_DAY_COUNT}")
    if dates is None or dates.day_count == length.count:
        return dates
    if dates.day_count > 1:
        raise UnresolvedPhraseError(f"count={length.count} does not select from dates={dates}")
    return DateRange(dates.first, dates.first + timedelta(days=length.count - 1))


def _has_time_per_day(tokens: list[Token]) -> bool:
    """Report whether the first of two days has its own time, as in "Monday noon to Friday"."""
    day_indexes = [index for index, token in enumerate(tokens) if isinstance(token, DayToken)]
    between_days = tokens[day_indexes[0] : day_indexes[-1]] if day_indexes else []
    return any(isinstance(token, ClockTime | DayPart) for token in between_days)


def _resolve_tokens(
    scanned: list[ScannedToken], text: str, today: date, direction: Direction
) -> DatePhrase:
    tokens = [item.token for item in scanned]
    lengths = [token for token in tokens if isinstance(token, DayCount)]
    if Unsupported() in tokens or len(lengths) > 1:
        raise UnresolvedPhraseError(f"tokens={tokens} hold an unsupported word or two lengths")
    named_dates = resolve_dates(scanned, today, direction)
    dates = _apply_day_count(named_dates, lengths[0]) if lengths else named_dates
    minute_count = sum(token.count for token in tokens if isinstance(token, MinuteCount))
    periods = [token for token in tokens if isinstance(token, PeriodToken)]
    names_day = any(isinstance(token, DayToken) for token in tokens)
    return replace(
        _resolve_times(scanned, text),
        dates=dates,
        day_count=lengths[0] if dates != named_dates else None,
        duration=timedelta(minutes=minute_count) if minute_count else None,
        is_half_day=HalfDay() in tokens,
        period=periods[0] if periods and not names_day else None,
        repeats_daily=dates is not None and dates.day_count > 1 and not _has_time_per_day(tokens),
    )


def _resolve_or_reject(
    scanned: list[ScannedToken], text: str, today: date, direction: Direction
) -> DatePhrase:
    try:
        return _resolve_tokens(scanned, text, today, direction)
    except UnresolvedPhraseError:
        return UNRESOLVED_PHRASE


def resolve_date_phrase(text: str, today: date, default_direction: Direction) -> DatePhrase:
    """Resolve `text` against `today`. The sentence's tense overrides `default_direction`."""
    normalized = normalize_text(text)
    scanned = _interpret_numbers(scan_tokens(normalized))
    phrases = {
        _resolve_or_reject(scanned, normalized, today, direction)
        for direction in find_directions(normalized, scanned, default_direction)
    }
    return phrases.pop() if len(phrases) == 1 else UNRESOLVED_PHRASE


def list_date_readings(text: str, today: date) -> list[DateRange]:
    """Return the past and the future reading of the dates in `text`, whatever its tense."""
    normalized = normalize_text(text)
    scanned = _interpret_numbers(scan_tokens(normalized))
    phrases = [_resolve_or_reject(scanned, normalized, today, direction) for direction in Direction]
    return [phrase.dates for phrase in phrases if phrase.dates]
