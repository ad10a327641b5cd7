from datetime import date
from uuid import uuid4

import pytest

from shiftline.attendance.rules.records import IntervalKind, IntervalRecord
from shiftline.payroll import figures
from tests.attendance.builders import build_shift, build_timesheet, calculate_day
from tests.support.clock import parse_time

DAY = "2026-06-01"
LATER = "2026-06-04T12:00"


def calculate_payroll_day(
    punches="", *, leave=None, overtime=None, has_shift=True, is_holiday=False, now=LATER
):
    """A 09:00-18:00 shift with a 12:00-13:00 break. `punches` is like "in 09:00, out 18:00"."""
    timesheet = build_timesheet(
        shifts={DAY: build_shift(break_times=("12:00", "13:00"))} if has_shift else {},
        punches=[
            (kind, f"{DAY}T{time}")
            for kind, time in (punch.split() for punch in punches.split(",") if punch)
        ],
        leaves=[tuple(f"{DAY}T{time}" for time in leave)] if leave else [],
        holidays={date.fromisoformat(DAY): "Founding Day"} if is_holiday else {},
    )
    if overtime:
        start, end = (parse_time(f"{DAY}T{time}") for time in overtime)
        timesheet.overtimes.append(IntervalRecord(IntervalKind.OVERTIME, uuid4(), None, start, end))
    return calculate_day(timesheet, DAY, now)


@pytest.mark.parametrize(
    ("options", "expected_minutes"),
    [
        ({}, 480),
        ({"leave": ("09:00", "12:00")}, 300),
        ({"leave": ("09:00", "18:00")}, 0),
        ({"punches": "in 09:00"}, 0),
        ({"now": f"{DAY}T17:00"}, 0),
        ({"has_shift": False}, 0),
    ],
)
def test_absence_is_an_ended_shift_without_punches_less_its_leave(options, expected_minutes):
    assert figures.count_absent_minutes(calculate_payroll_day(**options)) == expected_minutes


@pytest.mark.parametrize(("is_holiday", "expected_minutes"), [(True, 480), (False, 0)])
def test_holiday_work_is_counted_separately(is_holiday, expected_minutes):
    day = calculate_payroll_day("in 09:00, out 18:00", is_holiday=is_holiday)

    assert figures.count_holiday_worked_minutes(day) == expected_minutes


@pytest.mark.parametrize(
    ("has_shift", "is_holiday", "expected_minutes"),
    [
        (True, False, (0, 0)),
        (False, False, (120, 0)),
        (False, True, (0, 120)),
        (True, True, (0, 120)),
    ],
)
def test_overtime_counts_for_at_most_one_kind_of_day(has_shift, is_holiday, expected_minutes):
    day = calculate_payroll_day(
        overtime=("18:00", "20:00"), has_shift=has_shift, is_holiday=is_holiday
    )

    assert (
        figures.count_rest_day_overtime_minutes(day),
        figures.count_holiday_overtime_minutes(day),
    ) == expected_minutes


@pytest.mark.parametrize(
    ("punches", "expected_minutes"),
    [
        ("in 09:00, out 20:05", 0),
        ("in 09:00, out 19:15:30", 45),
        ("in 09:00, out 18:00, in 18:30, out 20:00", 30),
        ("in 09:00, out 18:00, in 18:30", 120),
        ("", 120),
    ],
)
def test_unclocked_overtime_is_the_part_outside_the_punches(punches, expected_minutes):
    day = calculate_payroll_day(punches, overtime=("18:00", "20:00"))

    assert figures.count_unclocked_overtime_minutes(day) == expected_minutes


@pytest.mark.parametrize(
    ("options", "expected_problem"),
    [
        ({"punches": "in 09:30, out 17:00"}, None),
        ({"punches": "in 09:00", "now": f"{DAY}T10:00"}, None),
        ({}, "absent"),
        ({"punches": "out 18:00"}, "missingIn"),
        ({"punches": "in 09:00"}, "missingOut"),
        ({"punches": "in 09:00", "has_shift": False}, "missingOut"),
        ({"punches": "in 09:00, out 18:00", "overtime": ("18:00", "20:00")}, "unclockedOvertime"),
    ],
)
def test_problem_names_why_a_day_needs_checking(options, expected_problem):
    assert figures.find_day_problem(calculate_payroll_day(**options)) == expected_problem
