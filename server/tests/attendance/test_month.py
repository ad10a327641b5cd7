from datetime import date, time

import pytest

from shiftline.attendance.models import Holiday
from shiftline.rostering.assignments import refresh_future_assignments
from tests.attendance.builders import approve_interval, assign_shift, create_punch
from tests.support.builders import create_employee, save_record
from tests.support.clock import parse_time


def get_month(client, month="2026-05", **query):
    return client.get("/attendance", query_string={"month": month, **query})


def get_day(client, day):
    return next(item for item in get_month(client, day[:7]).json["days"] if item["date"] == day)


def test_month_lists_every_date(employee_client):
    assert len(get_month(employee_client, "2028-02").json["days"]) == 29


def test_month_defaults_to_the_local_month(employee_client, clock):
    clock.set("2026-06-01T00:30")

    assert employee_client.get("/attendance").json["month"] == "2026-06"


def test_summary_counts_days_and_minutes(employee, employee_client):
    assign_shift(employee, "2026-05-04")
    create_punch(employee, "in", "2026-05-04T09:30")
    create_punch(employee, "out", "2026-05-04T18:00")
    assign_shift(employee, "2026-05-05")

    assert get_month(employee_client).json["summary"] == {
        "workedDayCount": 1,
        "lateCount": 1,
        "earlyDepartureCount": 0,
        "missingCount": 1,
        "scheduledMinutes": 1080,
        "workedMinutes": 510,
        "leaveMinutes": 0,
        "overtimeMinutes": 0,
    }


def test_night_shift_on_the_last_day_keeps_its_out(employee, employee_client):
    assign_shift(employee, "2026-05-31", "22:00", "06:00")
    create_punch(employee, "in", "2026-05-31T21:55")
    create_punch(employee, "out", "2026-06-01T06:02")

    out_at = get_day(employee_client, "2026-05-31")["outAt"]

    assert parse_time(out_at) == parse_time("2026-06-01T06:02")


def test_roster_correction_moves_existing_punches(employee, employee_client):
    create_punch(employee, "in", "2026-05-04T23:50")

    assign_shift(employee, "2026-05-05", "00:00", "08:00")

    assert len(get_day(employee_client, "2026-05-05")["punches"]) == 1


def test_holiday_is_named(company, employee_client):
    save_record(Holiday(company_id=company.id, date=date(2026, 5, 1), name="Labour Day"))

    assert get_day(employee_client, "2026-05-01")["holiday"] == "Labour Day"


def test_approved_leave_shows_on_its_shift(employee, employee_client):
    assign_shift(employee, "2026-05-04")
    approve_interval(employee, "leave", "2026-05-04T09:00", "2026-05-04T13:00")

    [leave] = get_day(employee_client, "2026-05-04")["leaves"]

    assert (leave["leaveKindName"], leave["minutes"]) == ("Annual leave", 240)


def test_overtime_after_a_night_shift_belongs_to_that_shift(employee, employee_client):
    assign_shift(employee, "2026-05-04", "22:00", "06:00")
    approve_interval(employee, "overtime", "2026-05-05T06:00", "2026-05-05T08:00")

    assert get_day(employee_client, "2026-05-04")["overtimeMinutes"] == 120


@pytest.mark.parametrize(
    ("day", "expected_start"), [("2026-05-29", "09:00"), ("2026-06-02", "08:00")]
)
def test_shift_edit_changes_only_future_days(employee, employee_client, clock, day, expected_start):
    shift = assign_shift(employee, day)

    shift.start = time(8)
    refresh_future_assignments(employee.company, shift, clock())

    start = get_day(employee_client, day)["shift"]["start"]
    assert parse_time(start) == parse_time(f"{day}T{expected_start}")


@pytest.mark.parametrize(
    "month", ["", "2026-13", "2026-00", "2026-6", "0000-01", "9999-12", "2026-06\n", "2026-06\x00"]
)
def test_invalid_month_is_rejected(employee_client, month):
    response = get_month(employee_client, month)

    assert (response.status_code, response.json["fields"][0]["field"]) == (422, "month")


def test_supervisor_reads_a_direct_report(supervisor_client, employee):
    response = get_month(supervisor_client, employeeId=employee.id)

    assert response.json["employee"]["displayName"] == employee.display_name


def test_administrator_reads_anyone(admin_client, employee):
    assert get_month(admin_client, employeeId=employee.id).status_code == 200


def test_employee_cannot_read_a_colleague(employee_client, planner):
    assert get_month(employee_client, employeeId=planner.id).status_code == 403


def test_administrator_cannot_read_another_company(admin_client, other_company):
    outsider = create_employee(other_company)

    assert get_month(admin_client, employeeId=outsider.id).status_code == 404


def test_holiday_of_another_company_is_not_shown(other_company, employee_client):
    save_record(Holiday(company_id=other_company.id, date=date(2026, 5, 1), name="Labour Day"))

    assert get_day(employee_client, "2026-05-01")["holiday"] is None


def test_month_uses_at_most_5_statements(employee, supervisor_client, statements):
    for day in range(1, 32):
        assign_shift(employee, f"2026-05-{day:02}")
        create_punch(employee, "in", f"2026-05-{day:02}T09:00")

    get_month(supervisor_client, employeeId=employee.id)

    assert len(statements) <= 5
