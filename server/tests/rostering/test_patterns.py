from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from shiftline.rostering.patterns import build_rotation_cycle, expand_cycle

FIRST_DATE = date(2026, 12, 28)


def expand_days(cycle, first_index, day_count, skipped_dates=()):
    last_date = FIRST_DATE + timedelta(days=day_count - 1)
    return list(expand_cycle(cycle, first_index, FIRST_DATE, last_date, skipped_dates).values())


def test_skipped_date_does_not_delay_the_rotation():
    assert expand_days("ABC", 0, 4, {date(2026, 12, 29)}) == ["A", None, "C", "A"]


@given(st.integers(0, 400))
def test_four_staggered_crews_cover_each_shift_once_a_day(first_index):
    cycle = build_rotation_cycle([("day", 2), ("night", 2), ("rest", 4)])

    crews = [expand_days(cycle, first_index + offset, 31) for offset in (0, 2, 4, 6)]

    assert {tuple(sorted(shifts)) for shifts in zip(*crews, strict=True)} == {
        ("day", "night", "rest", "rest")
    }
