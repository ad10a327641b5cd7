"""The language-independent tokens that a date or time phrase consists of."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Literal

Meridiem = Literal["am", "pm"]


class DayPart(StrEnum):
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"


@dataclass(frozen=True)
class RelativeDay:
    offset: int


@dataclass(frozen=True)
class Weekday:
    """`index` is 0 for Monday. Without `week_offset`, the nearest occurrence is meant."""

    index: int
    week_offset: int | None = None


@dataclass(frozen=True)
class CalendarDay:
    day: int
    month: int | None = None
    year: int | None = None


@dataclass(frozen=True)
class Week:
    """The weekdays `first_index` to `last_index` of the week `offset` weeks from this one."""

    offset: int
    first_index: int = 0
    last_index: int = 6


@dataclass(frozen=True)
class Month:
    """The month `number`, or, without a number, the one `offset` months from this one."""

    number: int | None = None
    offset: int = 0


@dataclass(frozen=True)
class Year:
    """The year `number`, or, without a number, the one `offset` years from this one."""

    number: int | None = None
    offset: int = 0


@dataclass(frozen=True)
class ClockTime:
    """A time as written. `is_24_hour` marks a leading zero, as in 06:00.

    An `hour` of 24 or more is on the next day, as in "tonight at 1".
    """

    hour: int
    minute: int = 0
    meridiem: Meridiem | None = None
    is_24_hour: bool = False


@dataclass(frozen=True)
class DayCount:
    """A length in days. A length given in weeks includes rest days."""

    count: int
    includes_rest_days: bool = False


@dataclass(frozen=True)
class MinuteCount:
    count: int


@dataclass(frozen=True)
class HalfDay:
    pass


@dataclass(frozen=True)
class BareNumber:
    """A number without a unit; the adjacent tokens decide whether it is a day or an hour."""

    value: int


@dataclass(frozen=True)
class Unsupported:
    """A date or time word that the resolver recognizes as one but cannot resolve."""


DayToken = RelativeDay | Weekday | CalendarDay
PeriodToken = Week | Month | Year
Token = (
    DayToken
    | PeriodToken
    | ClockTime
    | DayPart
    | DayCount
    | MinuteCount
    | HalfDay
    | BareNumber
    | Unsupported
)

# A pattern, and the function that converts its match to tokens.
Rule = tuple[str, Callable[[re.Match[str]], list[Token]]]
