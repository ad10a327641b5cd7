from datetime import date

import pytest

from shiftline.approvals.leave_kinds import (
    create_leave_kind,
    set_allowance_override,
    update_leave_kind,
)
from shiftline.attendance.models import Holiday
from shiftline.core.errors import InvalidFieldError
from tests.approvals.builders import (
    DAY_MINUTES,
    approve_request,
    assign_day_shifts,
    build_exact_leave,
    build_shift_leave,
    format_time,
    get_balance,
    get_day,
    get_field_error,
    get_interval,
    submit_request,
    withdraw_request,
)
from tests.attendance.builders import assign_shift
from tests.support.builders import save_record
from tests.support.client import run_concurrently


@pytest.mark.parametrize(
    "body",
    [
        build_shift_leave("2026-06-08", "2026-06-12"),
        build_exact_leave("2026-06-08T00:00", "2026-06-13T00:00"),
    ],
)
def test_week_with_an_unrostered_wednesday_charges_four_shifts(employee, employee_client, body):
    assign_day_shifts(employee, "2026-06-08", "2026-06-09", "2026-06-11", "2026-06-12")

    assert submit_request(employee_client, body)["durationMinutes"] == 4 * DAY_MINUTES


def test_whole_night_shift_excludes_the_adjacent_shifts(employee, employee_client):
    for day in ["2026-06-08", "2026-06-09", "2026-06-10"]:
        assign_shift(employee, day, "22:00", "06:00")

    request = submit_request(employee_client, build_shift_leave("2026-06-09"))

    assert get_interval(request) == (
        format_time("2026-06-09T22:00"),
        format_time("2026-06-10T06:00"),
    )


@pytest.mark.parametrize(
    ("shift_times", "span", "expected_start", "expected_end"),
    [
        (("09:00", "18:00"), "firstHalf", "09:00", "14:00"),
        (("09:00", "18:00"), "secondHalf", "14:00", "18:00"),
        (("08:00", "17:00"), "firstHalf", "08:00", "12:00"),
        (("08:00", "17:00"), "secondHalf", "13:00", "17:00"),
        (("06:00", "15:00"), "secondHalf", "10:00", "15:00"),
    ],
)
def test_half_shift_is_half_of_the_paid_time(
    employee, employee_client, shift_times, span, expected_start, expected_end
):
    assign_shift(employee, "2026-06-09", *shift_times, break_times=("12:00", "13:00"))

    request = submit_request(employee_client, build_shift_leave("2026-06-09", leaveSpan=span))

    assert request["start"] == format_time(f"2026-06-09T{expected_start}")
    assert request["end"] == format_time(f"2026-06-09T{expected_end}")
    assert request["durationMinutes"] == DAY_MINUTES / 2


def test_exact_leave_does_not_charge_the_break(employee, employee_client):
    assign_day_shifts(employee, "2026-06-09")

    request = submit_request(
        employee_client, build_exact_leave("2026-06-09T11:00", "2026-06-09T14:00")
    )

    assert request["durationMinutes"] == 120


def test_leave_beyond_the_roster_skips_weekends_and_holidays(employee_client):
    save_record(Holiday(date=date(2026, 6, 19), name="Dragon Boat Festival"))

    request = submit_request(employee_client, build_shift_leave("2026-06-18", "2026-06-22"))

    assert (request["durationMinutes"], request["isProvisional"]) == (2 * DAY_MINUTES, True)


def test_exact_leave_beyond_the_roster_charges_at_most_a_standard_day(employee_client):
    request = submit_request(
        employee_client, build_exact_leave("2026-06-18T06:00", "2026-06-19T02:00")
    )

    assert request["durationMinutes"] == DAY_MINUTES + 120


def test_leave_after_the_end_of_employment_is_not_charged(employee, employee_client):
    employee.end_date = date(2026, 6, 18)

    request = submit_request(employee_client, build_shift_leave("2026-06-18", "2026-06-19"))

    assert request["durationMinutes"] == DAY_MINUTES


def test_weekend_beyond_the_roster_is_accepted_at_no_charge(employee_client):
    request = submit_request(employee_client, build_shift_leave("2026-06-20", "2026-06-21"))

    assert (request["durationMinutes"], request["isProvisional"]) == (0, True)


@pytest.mark.parametrize(("day", "expected_hours"), [("2026-03-28", 7), ("2026-10-24", 9)])
def test_night_shift_across_dst_is_charged_its_elapsed_time(
    company, employee, employee_client, day, expected_hours
):
    company.timezone = "Europe/Prague"
    assign_shift(employee, day, "22:00", "06:00")

    request = submit_request(employee_client, build_shift_leave(day))

    assert request["durationMinutes"] == expected_hours * 60


def test_leave_across_new_year_is_charged_by_work_date(employee, employee_client):
    for day in ["2026-12-30", "2026-12-31", "2027-01-01"]:
        assign_shift(employee, day, "22:00", "06:00")

    submit_request(employee_client, build_shift_leave("2026-12-30", "2027-01-01"))

    assert get_balance(employee_client, 2026)["pendingMinutes"] == 2 * DAY_MINUTES
    assert get_balance(employee_client, 2027)["pendingMinutes"] == DAY_MINUTES


def test_exceeded_balance_is_refused_with_the_remainder(employee_client, supervisor_client):
    approved = submit_request(employee_client, build_shift_leave("2026-06-08", "2026-06-12"))
    approve_request(supervisor_client, approved)
    submit_request(employee_client, build_shift_leave("2026-06-15", "2026-06-18"))

    response = employee_client.post("/requests", json=build_shift_leave("2026-06-22", "2026-06-23"))

    assert get_field_error(response) == ("leaveKind", "balanceExceeded")
    assert response.json["params"]["remainingMinutes"] == DAY_MINUTES


def test_concurrent_requests_cannot_overdraw_the_balance(employee, employee_client, annual_leave):
    set_allowance_override(employee, annual_leave, 2 * DAY_MINUTES)
    get_balance(employee_client)
    bodies = [build_shift_leave(f"2026-06-{day:02}") for day in range(8, 13)]

    run_concurrently(5, lambda index: employee_client.post("/requests", json=bodies[index]))

    assert get_balance(employee_client)["remainingMinutes"] == 0


def test_withdrawal_restores_the_balance(employee_client):
    withdraw_request(
        employee_client, submit_request(employee_client, build_shift_leave("2026-06-08"))
    )

    assert get_balance(employee_client)["remainingMinutes"] == 10 * DAY_MINUTES


def test_kind_without_an_allowance_has_no_limit(employee_client, annual_leave):
    annual_leave.yearly_allowance_minutes = None

    request = submit_request(employee_client, build_shift_leave("2026-06-08", "2026-09-30"))

    assert request["balances"][0]["remainingMinutes"] is None


def test_cleared_override_restores_the_allowance_of_the_kind(
    employee, employee_client, annual_leave
):
    set_allowance_override(employee, annual_leave, 60)
    set_allowance_override(employee, annual_leave, None)

    assert get_balance(employee_client)["allowanceMinutes"] == 10 * DAY_MINUTES


def test_inactive_kind_is_refused(employee_client, annual_leave):
    annual_leave.active = False

    response = employee_client.post("/requests", json=build_shift_leave("2026-06-08"))

    assert get_field_error(response) == ("leaveKind", "unknownLeaveKind")


def test_kind_name_is_unique_regardless_of_case():
    with pytest.raises(InvalidFieldError, match="another leave kind"):
        create_leave_kind("ANNUAL LEAVE", None)


def test_renamed_kind_shows_in_attendance(employee_client, supervisor_client, annual_leave):
    request = submit_request(employee_client, build_shift_leave("2026-06-18"))
    approve_request(supervisor_client, request)

    update_leave_kind(annual_leave, name="Vacation", yearly_allowance_minutes=None, active=True)

    assert get_day(employee_client, "2026-06-18")["leaves"][0]["leaveKindName"] == "Vacation"


def test_preview_gives_the_charge_and_the_balance_after_it(employee, employee_client):
    assign_day_shifts(employee, "2026-06-08", "2026-06-09")

    query = build_shift_leave("2026-06-08", "2026-06-09")
    preview = employee_client.get("/leave-preview", query_string=query).json

    assert preview["durationMinutes"] == 2 * DAY_MINUTES
    assert preview["balances"][0]["remainingMinutes"] == 8 * DAY_MINUTES
