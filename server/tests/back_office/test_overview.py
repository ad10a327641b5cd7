import pytest

from shiftline.overview import trend_cache
from tests.approvals.builders import build_overtime, submit_request
from tests.attendance.builders import assign_shift, create_punch
from tests.support.builders import create_employee


def read_statistic(page, label):
    tiles = page.document.select(".statistic")
    return next(tile.strong.text for tile in tiles if tile.span.text == label)


def test_empty_company_sees_the_set_up_steps(browser):
    assert browser.get("/").list_texts(".steps h3")[0] == "Add your people"


def test_overview_counts_only_those_who_are_still_in(browser, employee, supervisor):
    assign_shift(employee, "2026-06-01")
    create_punch(employee, "in", "2026-06-01T08:55")
    create_punch(supervisor, "in", "2026-05-31T22:00")
    create_punch(supervisor, "out", "2026-06-01T06:00")

    assert read_statistic(browser.get("/"), "In now") == "1"


def test_chart_counts_each_rostered_person_once(browser, employee, supervisor, planner):
    for person in (employee, supervisor, planner):
        assign_shift(person, "2026-05-29")
    create_punch(employee, "in", "2026-05-29T09:00")
    create_punch(supervisor, "in", "2026-05-29T09:30")

    titles = browser.get("/").list_texts(".chart title")

    assert titles[-4].endswith("29 May · On time 1 · Late 1 · On leave 0 · Absent 1")


def test_overview_counts_requests_older_than_two_days(browser, clock, employee, employee_client):
    assign_shift(employee, "2026-06-01")
    submit_request(employee_client)
    clock.set("2026-05-29T09:00")
    submit_request(employee_client, build_overtime("2026-05-29T18:00", "2026-05-29T20:00"))
    clock.reset()

    assert read_statistic(browser.get("/"), "Waiting requests") == "1"


def test_overview_counts_active_people_with_no_roster_next_week(
    browser, company, employee, supervisor
):
    create_employee(company, active=False)
    assign_shift(employee, "2026-06-07")
    assign_shift(supervisor, "2026-06-14")

    # The employee and the administrator.
    assert read_statistic(browser.get("/"), "No roster next week") == "2"


def test_anomalies_can_be_filtered(browser, employee, supervisor):
    for person in (employee, supervisor):
        assign_shift(person, "2026-05-29")
    create_punch(employee, "in", "2026-05-29T09:30")

    page = browser.get("/attendance/anomalies?anomaly=late")

    assert page.list_texts("tbody a") == [employee.display_name]


def test_large_company_gets_its_trend_from_the_background(browser, employee, monkeypatch):
    monkeypatch.setattr(trend_cache, "MAX_LIVE_EMPLOYEE_COUNT", 1)
    assign_shift(employee, "2026-05-29")

    page = browser.wait_until_finished(browser.get("/"))

    assert read_statistic(page, "Open anomalies") == "1"


@pytest.mark.parametrize(
    "path", ["/", "/employees", "/roster", "/attendance", "/attendance/anomalies"]
)
def test_statement_count_does_not_grow_with_employees(browser, company, employee, statements, path):
    def count_statements():
        statements.clear()
        browser.get(path)
        return len(statements)

    assign_shift(employee, "2026-05-29")
    small_count = count_statements()
    for _ in range(10):
        assign_shift(create_employee(company, supervisor=create_employee(company)), "2026-05-29")

    assert count_statements() == small_count
