"""What the hire date and the last day do to the roster and to leave. Today is 2026-06-01."""

from datetime import date

import pytest

from tests.approvals.builders import (
    DAY_MINUTES,
    assign_day_shifts,
    build_shift_leave,
    create_annual_leave,
    get_request,
    submit_request,
)
from tests.attendance.builders import assign_shift


def list_shift_dates(client, employee):
    days = client.get(f"/attendance?month=2026-06&employeeId={employee.id}").json["days"]
    return [day["date"] for day in days if day["shift"]]


@pytest.fixture
def roster(employee):
    assign_day_shifts(employee, "2026-06-01", "2026-06-02", "2026-06-03")


@pytest.fixture
def three_day_leave(company, employee_client, roster):
    create_annual_leave(company)
    return submit_request(employee_client, build_shift_leave("2026-06-01", "2026-06-03"))


@pytest.mark.usefixtures("roster")
def test_shifts_outside_the_employment_do_not_count(browser, employee, admin_client):
    browser.submit(f"/employees/{employee.id}", hire_date="2026-06-02", end_date="2026-06-02")

    assert list_shift_dates(admin_client, employee) == ["2026-06-02"]


@pytest.mark.usefixtures("roster")
def test_grid_hides_shifts_after_the_last_day(browser, employee):
    browser.submit(f"/employees/{employee.id}", end_date="2026-06-02")

    assert len(browser.get("/roster").list_texts("tbody .shift-code")) == 2


@pytest.mark.usefixtures("roster")
def test_corrected_last_day_restores_the_roster(browser, employee, admin_client):
    browser.submit(f"/employees/{employee.id}", end_date="2025-06-03")

    browser.submit(f"/employees/{employee.id}", end_date="2026-06-03")

    assert len(list_shift_dates(admin_client, employee)) == 3


def test_leave_after_the_last_day_is_not_charged(browser, employee, admin_client, three_day_leave):
    browser.submit(f"/employees/{employee.id}", end_date="2026-06-02")

    assert get_request(admin_client, three_day_leave)["durationMinutes"] == 2 * DAY_MINUTES


def test_leave_after_deactivation_is_not_charged(browser, employee, admin_client, three_day_leave):
    browser.post(f"/employees/{employee.id}/deactivate")

    assert get_request(admin_client, three_day_leave)["durationMinutes"] == DAY_MINUTES


def test_leave_before_an_imported_hire_date_is_not_charged(
    browser, employee, admin_client, three_day_leave
):
    preview = browser.preview_import(f"Account,Hire date\n{employee.account},2026-06-03")

    browser.apply_import(preview)

    assert get_request(admin_client, three_day_leave)["durationMinutes"] == DAY_MINUTES


def test_deactivation_ends_the_employment_today(browser, employee):
    browser.post(f"/employees/{employee.id}/deactivate")

    assert (employee.active, employee.end_date) == (False, date(2026, 6, 1))


@pytest.mark.usefixtures("roster")
def test_deactivation_keeps_the_shift_in_progress(browser, employee, admin_client):
    browser.post(f"/employees/{employee.id}/deactivate")

    assert list_shift_dates(admin_client, employee) == ["2026-06-01"]


def test_deactivation_deletes_a_shift_later_today(browser, employee, admin_client):
    assign_shift(employee, "2026-06-01", "22:00", "06:00")

    browser.post(f"/employees/{employee.id}/deactivate")

    assert list_shift_dates(admin_client, employee) == []


def test_deactivated_employee_needs_a_last_day(browser, employee):
    browser.post(f"/employees/{employee.id}/deactivate")

    assert browser.submit(f"/employees/{employee.id}", end_date="").errors == ["This is required."]


def test_list_marks_an_active_account_past_its_last_day(browser, employee):
    employee.end_date = date(2026, 5, 31)

    assert browser.get(f"/employees?search={employee.account}").rows[0].endswith("Past last day")


def test_former_employees_page_links_to_their_last_month_of_the_roster(
    browser, employee, day_shift
):
    employee.active, employee.end_date = False, date(2026, 4, 15)
    link = browser.get(f"/employees/{employee.id}").document.select_one("main a[href*=roster]")

    assert browser.get(link["href"]).list_texts("tbody strong") == [employee.display_name]
