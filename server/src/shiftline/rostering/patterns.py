"""Repeating roster patterns. A weekly pattern is a seven-day cycle that starts on a Monday."""

from collections.abc import Container, Iterable, Sequence
from datetime import date
from typing import TypeVar

from shiftline.core.dates import list_dates

ShiftT = TypeVar("ShiftT")


def build_rotation_cycle(steps: Iterable[tuple[ShiftT, int]]) -> list[ShiftT]:
    """Turn (shift, day count) steps into one shift per day."""
    return [shift for shift, day_count in steps for _ in range(day_count)]


def expand_cycle(
    cycle: Sequence[ShiftT | None],
    first_index: int,
    first_date: date,
    last_date: date,
    skipped_dates: Container[date] = (),
) -> dict[date, ShiftT | None]:
    """Repeat `cycle` from `first_index`. None is a rest day.

    A skipped date becomes a rest day and still advances the index.
    """
    return {
        day: None if day in skipped_dates else cycle[index % len(cycle)]
        for index, day in enumerate(list_dates(first_date, last_date), start=first_index)
    }
