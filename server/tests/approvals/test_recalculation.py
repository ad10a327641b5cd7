from datetime import date

import pytest

from shiftline.approvals.recalculation import recalculate_leave
from tests.approvals.builders import (
    DAY_MINUTES,
    approve_request,
    assign_day_shifts,
    build_exact_leave,
    build_shift_leave,
    format_time,
    get_balance,
    get_day,
    get_interval,
    get_request,
    submit_request,
)
from tests.attendance.builders import assign_shift

FIRST_HALF = build_shift_leave("2026-06-18", leaveSpan="firstHalf")
AFTERNOON = build_exact_leave("2026-06-18T13:00", "2026-06-18T15:00")


def recalculate_june(employee):
    recalculate_leave(employee.company, [employee.id], date(2026, 6, 1), date(2026, 6, 30))


@pytest.fixture
def approve_leave(employee_client, supervisor_client):
    return lambda body: (
        approve_request(supervisor_client, submit_request(employee_client, body)).json
    )


@pytest.fixture
def rostered_leave(employee, employee_client, approve_leave):
    """Approved for two unrostered days, of which the first then gets a 12-hour night shift."""
    request = approve_leave(build_shift_leave("2026-06-18", "2026-06-19"))
    assign_shift(employee, "2026-06-18", "20:00", "08:00")
    assign_shift(employee, "2026-06-20", "20:00", "08:00")
    recalculate_june(employee)
    return get_request(employee_client, request)


def test_rostering_recalculates_provisional_leave(rostered_leave):
    assert (rostered_leave["durationMinutes"], rostered_leave["isProvisional"]) == (720, False)


def test_rostering_moves_approved_leave_to_the_shift(employee_client, rostered_leave):
    [leave] = get_day(employee_client, "2026-06-18")["leaves"]

    assert get_interval(leave) == (format_time("2026-06-18T20:00"), format_time("2026-06-19T08:00"))


def test_rostering_recalculates_the_balance(employee_client, rostered_leave):
    assert get_balance(employee_client)["approvedMinutes"] == 720


def test_weekend_leave_is_charged_once_it_has_a_shift(employee, employee_client, approve_leave):
    approve_leave(build_shift_leave("2026-06-20"))

    assign_day_shifts(employee, "2026-06-20")
    recalculate_june(employee)

    assert get_balance(employee_client)["approvedMinutes"] == DAY_MINUTES


def test_leave_on_a_new_rest_day_excludes_the_night_shift_before_it(
    employee, employee_client, approve_leave
):
    approve_leave(build_shift_leave("2026-06-18"))

    assign_shift(employee, "2026-06-17", "22:00", "06:00")
    assign_shift(employee, "2026-06-19", "22:00", "06:00")
    recalculate_june(employee)

    assert get_day(employee_client, "2026-06-17")["leaves"] == []


@pytest.fixture
def overlapping_leave(employee, approve_leave):
    """The shift moves the first half to 09:00-14:00, so the two requests cover 5 paid hours."""
    approve_leave(FIRST_HALF)
    approve_leave(AFTERNOON)
    assign_day_shifts(employee, "2026-06-18")
    recalculate_june(employee)


def test_overlapping_leave_is_charged_once(employee_client, overlapping_leave):
    assert get_balance(employee_client)["approvedMinutes"] == 300


def test_overlapping_leave_counts_once_in_attendance(employee_client, overlapping_leave):
    assert get_day(employee_client, "2026-06-18")["leaveMinutes"] == 300


def test_approval_subtracts_leave_approved_since_the_submission(
    employee, employee_client, supervisor_client
):
    requests = [submit_request(employee_client, body) for body in (FIRST_HALF, AFTERNOON)]
    assign_day_shifts(employee, "2026-06-18")
    recalculate_june(employee)

    for request in requests:
        approve_request(supervisor_client, request)

    assert get_balance(employee_client)["approvedMinutes"] == 300


def test_approval_uses_the_current_roster(employee, employee_client, supervisor_client):
    request = submit_request(employee_client, build_shift_leave("2026-06-18"))
    assign_shift(employee, "2026-06-18", "20:00", "08:00")

    assert approve_request(supervisor_client, request).json["durationMinutes"] == 720
