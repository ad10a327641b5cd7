from datetime import date

from shiftline.attendance.rules.clocking import get_clock_state
from tests.attendance.builders import build_shift, build_timesheet
from tests.support.clock import parse_time

DAY_SHIFTS = {"2026-06-01": build_shift(), "2026-06-02": build_shift()}
NIGHT_SHIFTS = {day: build_shift("22:00", "06:00") for day in ("2026-06-01", "2026-06-02")}


def get_state(shifts, punches, now):
    return get_clock_state(build_timesheet(shifts, punches), parse_time(now))


def test_first_punch_is_an_in():
    state = get_state(DAY_SHIFTS, [], "2026-06-01T08:56")

    assert (state.status, state.suggested_kind) == ("notIn", "in")


def test_kind_stays_the_same_for_one_minute():
    state = get_state(DAY_SHIFTS, [("in", "2026-06-01T09:00")], "2026-06-01T09:00:59")

    assert (state.suggested_kind, state.cooldown_ends_at) == ("in", parse_time("2026-06-01T09:01"))


def test_out_is_suggested_after_one_minute():
    state = get_state(DAY_SHIFTS, [("in", "2026-06-01T09:00")], "2026-06-01T09:01")

    assert (state.suggested_kind, state.cooldown_ends_at) == ("out", None)


def test_in_is_suggested_after_an_out():
    punches = [("in", "2026-06-01T09:00"), ("out", "2026-06-01T12:00")]

    state = get_state(DAY_SHIFTS, punches, "2026-06-01T12:30")

    assert (state.status, state.suggested_kind) == ("out", "in")


def test_night_shift_does_not_reset_at_midnight():
    state = get_state(NIGHT_SHIFTS, [("in", "2026-06-01T21:55")], "2026-06-02T01:00")

    assert (state.day.date, state.status) == (date(2026, 6, 1), "in")


def test_long_overtime_still_suggests_an_out():
    state = get_state(DAY_SHIFTS, [("in", "2026-06-01T09:00")], "2026-06-02T02:30")

    assert (state.day.date, state.suggested_kind) == (date(2026, 6, 1), "out")


def test_forgotten_out_does_not_turn_the_next_arrival_into_an_out():
    shifts = {
        "2026-06-01": build_shift("14:00", "22:00"),
        "2026-06-02": build_shift("06:00", "14:00"),
    }

    state = get_state(shifts, [("in", "2026-06-01T14:00")], "2026-06-02T05:50")

    assert (state.day.date, state.suggested_kind) == (date(2026, 6, 2), "in")


def test_next_shift_follows_a_rest_day():
    state = get_state({"2026-06-04": build_shift()}, [], "2026-06-01T12:00")

    assert state.next_shift.date == date(2026, 6, 4)
