from datetime import date, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shiftline.assistant.dates.days import DateRange, Direction
from shiftline.assistant.dates.resolver import DatePhrase, resolve_date_phrase
from shiftline.assistant.dates.times import Interval, resolve_time_near, resolve_time_range
from shiftline.assistant.dates.tokens import ClockTime, DayPart
from tests.assistant.date_fragments import DATE_FRAGMENTS

WEDNESDAY = date(2026, 6, 10)
NIGHT_SHIFT = Interval(
    datetime.fromisoformat("2026-06-10T22:00"), datetime.fromisoformat("2026-06-11T06:00")
)


def resolve_phrase(text: str, direction: Direction = Direction.FUTURE) -> DatePhrase:
    return resolve_date_phrase(text, WEDNESDAY, direction)


def parse_range(text: str) -> DateRange:
    """Parse "06-11" or "06-11 06-12" in 2026; a full ISO date is taken as it is."""
    days = [
        date.fromisoformat(part if len(part) == 10 else f"2026-{part}") for part in text.split()
    ]
    return DateRange(days[0], days[-1])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("take tomorow off", "06-11"),
        ("off on Friday", "06-12"),
        ("off on Wednesday", "06-17"),
        ("next Friday", "06-19"),
        ("Friday next week", "06-19"),
        ("next week Tuesday through Thursday", "06-16 06-18"),
        ("this coming Monday", "06-15"),
        ("Friday the 19th", "06-19"),
        ("tomorrow, Thursday", "06-11"),
        ("Thursday and Friday", "06-11 06-12"),
        ("Monday, Tuesday and Wednesday", "06-15 06-17"),
        ("Friday to Monday", "06-12 06-15"),
        ("off until Friday", "06-10 06-12"),
        ("in 3 days", "06-13"),
        ("the 2nd", "07-02"),
        ("the 12th of next month", "07-12"),
        ("from the 29th to the 2nd", "06-29 07-02"),
        ("between August 3 and August 7", "08-03 08-07"),
        ("21 to 23 Sept", "09-21 09-23"),
        ("may I have May 4th off", "2027-05-04"),
        ("March twenty-first", "2027-03-21"),
        ("Dec 28 - Jan 2", "12-28 2027-01-02"),
        ("sick leave for June 8", "06-08"),
        ("I was sick on Monday", "06-08"),
        ("7/3", "07-03"),
        ("June 22, 23 and 24", "06-22 06-24"),
        ("from 6 to 9 next month", "07-06 07-09"),
        ("民國115年7月1日", "07-01"),
        ("25/12", "12-25"),
        ("2026-08-14", "08-14"),
        ("three days off starting the 22nd", "06-22 06-24"),
        ("two weeks from July 6", "07-06 07-19"),
        ("next week", "06-15 06-21"),
        ("this weekend", "06-13 06-14"),
        ("後天", "06-12"),
        ("下周一到三", "06-15 06-17"),
        ("禮拜四五", "06-11 06-12"),
        ("請一下週五的假", "06-12"),
        ("下禮拜天", "06-21"),
        ("明後天", "06-11 06-12"),
        ("下個月5號", "07-05"),
        ("七月十三到十五號", "07-13 07-15"),
        ("6/22~6/24", "06-22 06-24"),
        ("從週一開始請兩天", "06-15 06-16"),
        ("請假到週五", "06-10 06-12"),
        ("forgot to ask for Friday off", "06-12"),
    ],
)
def test_resolves_dates_towards_the_future(text: str, expected: str) -> None:
    assert resolve_phrase(text).dates == parse_range(expected)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("on Friday", "06-05"),
        ("last Tuesday", "06-02"),
        ("two days ago", "06-08"),
        ("the 28th", "05-28"),
        ("December 30", "2025-12-30"),
        ("last month", "05-01 05-31"),
        ("in November", "2025-11-01 2025-11-30"),
        ("前天", "06-08"),
        ("上週五", "06-05"),
        ("去年", "2025-01-01 2025-12-31"),
    ],
)
def test_resolves_dates_towards_the_past(text: str, expected: str) -> None:
    assert resolve_phrase(text, Direction.PAST).dates == parse_range(expected)


@pytest.mark.parametrize(
    "text",
    [
        "every Friday",
        "Mondays in July",
        "Monday and Friday",
        "Friday the 18th",
        "tomorrow or Friday",
        "next week except Tuesday",
        "two days next week",
        "the first week of July",
        "the day after Christmas",
        "a week from Monday",
        "February 30",
        "tomorrow at 25:00",
        "tomorrow 17",
        "tomorrow at 9x",
        "June 22, 24 and 26",
        "July 9 2026 to July 2 2026",
        "月底",
        "每週五",
        "週一和週五",
        "過年前一天",
        "週五前一天",
        "Good Friday",
        "the following Friday",
        "Friday before last",
        "the last day of June",
        "tomorrow and the next day",
        "my son was ill, need Friday off",
    ],
)
def test_phrase_that_is_not_fully_understood_resolves_to_nothing(text: str) -> None:
    assert resolve_phrase(text) == DatePhrase(is_unresolved=True)


@pytest.mark.parametrize(
    ("text", "expected_start", "expected_end"),
    [
        ("today 9 to 5", "09:00", "17:00"),
        ("today from 6-9pm", "18:00", "21:00"),
        ("today 11 to 1pm", "11:00", "13:00"),
        ("today 06:00-08:30", "06:00", "08:30"),
        ("today from noon until two", "12:00", "14:00"),
        ("today 9a-12p", "09:00", "12:00"),
        ("today 0600-0830", "06:00", "08:30"),
        ("today from quarter to 8 until 9", "07:45", "09:00"),
        ("tonight 6 to 8:30", "18:00", "20:30"),
        ("今天下午一點半到三點十五分", "13:30", "15:15"),
        ("今晚6點到9點", "18:00", "21:00"),
    ],
)
def test_resolves_time_range(text: str, expected_start: str, expected_end: str) -> None:
    phrase = resolve_phrase(text)
    assert phrase.start_time
    assert phrase.end_time

    interval = resolve_time_range(phrase.start_time, phrase.end_time, WEDNESDAY, None)

    assert (f"{interval.start:%H:%M}", f"{interval.end:%H:%M}") == (expected_start, expected_end)


@pytest.mark.parametrize(
    ("text", "expected_minutes"),
    [
        ("2.5 hours", 150),
        ("an hour and a half", 90),
        ("1h 20 min", 80),
        ("1/2 hour", 30),
        ("兩個半小時", 150),
    ],
)
def test_resolves_duration(text: str, expected_minutes: int) -> None:
    assert resolve_phrase(text).duration == timedelta(minutes=expected_minutes)


@pytest.mark.parametrize(
    "text",
    [
        "2nd shift tomorrow",
        "tomorrow on line 3",
        "tomorrow for my son's 5th birthday",
        "my sister may visit tomorrow",
        "明天3號機",
        "明天有一點事",
    ],
)
def test_word_that_only_resembles_a_date_or_time_is_ignored(text: str) -> None:
    assert resolve_phrase(text) == DatePhrase(dates=parse_range("06-11"))


@pytest.mark.parametrize("text", ["tomorrow until 11", "明天11點以前"])
def test_single_time_can_be_the_end(text: str) -> None:
    phrase = resolve_phrase(text)

    assert (phrase.start_time, phrase.end_time) == (None, ClockTime(11))


def test_each_end_of_a_range_has_its_own_day_part() -> None:
    phrase = resolve_phrase("Monday afternoon to Wednesday morning")

    assert (phrase.start_part, phrase.end_part) == (DayPart.AFTERNOON, DayPart.MORNING)


def test_hour_without_meridiem_takes_the_reading_inside_a_night_shift() -> None:
    assert (
        resolve_time_near(ClockTime(3), WEDNESDAY, NIGHT_SHIFT).isoformat() == "2026-06-11T03:00:00"
    )


def test_hour_after_midnight_of_tonight_is_on_the_next_date() -> None:
    start_time = resolve_phrase("tonight at 1").start_time
    assert start_time

    assert resolve_time_near(start_time, WEDNESDAY, None).isoformat() == "2026-06-11T01:00:00"


@settings(derandomize=True, max_examples=400, deadline=None)
@given(st.lists(st.sampled_from(DATE_FRAGMENTS), max_size=8), st.sampled_from(["", " "]))
def test_any_word_sequence_gives_an_ordered_range_or_none(words: list[str], separator: str) -> None:
    dates = resolve_phrase(separator.join(words)).dates

    assert dates is None or dates.first <= dates.last
