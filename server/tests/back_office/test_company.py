from tests.approvals.builders import (
    build_shift_leave,
    create_annual_leave,
    get_request,
    submit_request,
)
from tests.attendance.builders import assign_shift


def test_name_reaches_the_app(browser, employee_client):
    browser.submit("/company", name="East Plant")

    assert employee_client.get("/me").json["company"]["name"] == "East Plant"


def test_standard_day_recalculates_leave_beyond_the_roster(browser, company, employee_client):
    create_annual_leave(company)
    request = submit_request(employee_client, build_shift_leave("2026-07-01", "2026-07-01"))

    browser.submit("/company", standard_day_hours="7.5")

    assert get_request(employee_client, request)["durationMinutes"] == 450


def test_time_zone_can_be_corrected_before_the_roster_exists(browser, company):
    browser.submit("/company", timezone="Asia/Tokyo")

    assert company.timezone == "Asia/Tokyo"


def test_time_zone_is_fixed_once_a_shift_is_rostered(browser, employee):
    assign_shift(employee, "2026-06-02")

    page = browser.submit("/company", timezone="Asia/Tokyo")

    assert page.errors[0].endswith("so it can no longer be changed.")
