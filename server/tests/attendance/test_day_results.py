from datetime import date

import pytest

from tests.attendance.builders import build_shift, build_timesheet, calculate_day
from tests.support.clock import parse_time

DAY = "2026-06-01"
NEXT_NOON = "2026-06-02T12:00"


def calculate_office_day(punches="", leaves=(), now=NEXT_NOON, **fields):
    """A 09:00-18:00 shift with a 12:00-13:00 break. `punches` is like "in 09:00, out 18:00"."""
    timesheet = build_timesheet(
        shifts={DAY: build_shift(break_times=("12:00", "13:00"))},
        punches=[
            (kind, f"{DAY}T{time}")
            for kind, time in (punch.split() for punch in punches.split(",") if punch)
        ],
        leaves=[(f"{DAY}T{start}", f"{DAY}T{end}") for start, end in leaves],
        **fields,
    )
    return calculate_day(timesheet, DAY, now)


@pytest.mark.parametrize(
    ("punches", "expected_hours"),
    [
        ("in 09:00, out 18:00", 8),
        ("in 09:00, in 09:10, out 17:00, out 18:00", 8),
        ("in 09:00, out 11:30, in 12:30, out 18:00", 7.5),
        ("in 09:00, out 12:00, in 13:00", 3),
        ("in 09:00", 0),
        ("out 18:00", 0),
    ],
)
def test_worked_time(punches, expected_hours):
    assert calculate_office_day(punches).worked_minutes == expected_hours * 60


def test_worked_time_ignores_the_seconds_of_a_punch():
    assert calculate_office_day("in 09:00:40, out 18:00:05").worked_minutes == 480


def test_open_in_counts_until_now():
    assert calculate_office_day("in 09:07", now=f"{DAY}T11:15").worked_minutes == 128


def test_late_minutes_count_from_the_shift_start():
    assert calculate_office_day("in 09:07:40, out 18:00").late_minutes == 7


def test_early_minutes_round_up():
    assert calculate_office_day("in 09:00, out 17:59:59").early_minutes == 1


def test_morning_leave_moves_the_start_past_the_break():
    day = calculate_office_day(leaves=[("09:00", "12:00")])

    assert day.expected_start == parse_time(f"{DAY}T13:00")


def test_afternoon_leave_moves_the_end_before_the_break():
    day = calculate_office_day(leaves=[("13:00", "18:00")])

    assert day.expected_end == parse_time(f"{DAY}T12:00")


def test_leave_inside_the_shift_moves_neither_boundary():
    day = calculate_office_day(leaves=[("10:00", "12:00")])

    assert (day.expected_start, day.expected_end) == (day.shift.start, day.shift.end)


def test_two_half_day_leaves_cover_the_shift():
    assert calculate_office_day(leaves=[("09:00", "12:00"), ("13:00", "18:00")]).anomalies == []


def test_leave_minutes_exclude_the_break():
    assert calculate_office_day(leaves=[("00:00", "23:59")]).leave_minutes == 480


def test_leave_beyond_the_roster_shows_on_its_calendar_date():
    timesheet = build_timesheet(leaves=[(f"{DAY}T09:00", f"{DAY}T18:00")])

    assert len(calculate_day(timesheet, DAY, NEXT_NOON).leaves) == 1


@pytest.mark.parametrize(
    "employment", [{"hire_date": date(2026, 6, 2)}, {"end_date": date(2026, 5, 31)}]
)
def test_no_anomaly_outside_employment(employment):
    assert calculate_office_day(**employment).anomalies == []


def test_night_break_falls_on_the_next_day():
    timesheet = build_timesheet(
        shifts={DAY: build_shift("22:00", "06:00", break_times=("02:00", "02:30"))},
        punches=[("in", f"{DAY}T22:00"), ("out", "2026-06-02T06:00")],
    )

    assert calculate_day(timesheet, DAY, NEXT_NOON).worked_minutes == 450


@pytest.mark.parametrize(("day", "expected_hours"), [("2026-03-28", 7), ("2026-10-24", 9)])
def test_night_shift_length_follows_dst(day, expected_hours):
    timesheet = build_timesheet({day: build_shift("22:00", "06:00")}, timezone="Europe/Prague")

    assert calculate_day(timesheet, day, NEXT_NOON).scheduled_minutes == expected_hours * 60


def test_repeated_local_time_is_its_first_occurrence():
    day = "2026-10-25"
    timesheet = build_timesheet({day: build_shift("02:30", "10:00")}, timezone="Europe/Prague")

    assert timesheet.shifts[date(2026, 10, 25)].start == parse_time(f"{day}T02:30+02:00")


def test_punch_from_a_request_keeps_its_work_date():
    timesheet = build_timesheet(
        shifts={DAY: build_shift(), "2026-06-02": build_shift()},
        punches=[("out", "2026-06-02T10:30", DAY)],
    )

    assert calculate_day(timesheet, DAY, NEXT_NOON).out_at == parse_time("2026-06-02T10:30")
