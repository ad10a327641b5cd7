import csv
from collections import Counter
from datetime import date, datetime, timedelta
from io import BytesIO, StringIO

import pytest
from openpyxl import load_workbook

from shiftline.payroll import writers
from shiftline.payroll.service import delete_expired_exports
from tests.approvals.builders import build_overtime, submit_request
from tests.attendance.builders import approve_interval, assign_shift, create_punch
from tests.support.builders import create_employee

PERIOD = ("2026-01-15", "2026-02-20")


def export_csv(browser, export_format="dailyCsv", period=PERIOD):
    content = browser.download_export(*period, export_format)
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


def export_workbook(browser):
    return load_workbook(BytesIO(browser.download_export(*PERIOD, "xlsx")))


def find_row(rows, employee, day=None):
    return next(row for row in rows if (row["Account"], row.get("Date")) == (employee.account, day))


def test_period_has_one_row_per_employee_and_day(browser, admin, employee, supervisor):
    row_counts = Counter(row["Account"] for row in export_csv(browser))

    assert row_counts == {admin.account: 37, employee.account: 37, supervisor.account: 37}


def test_night_shift_on_the_last_day_stays_in_the_period(browser, employee):
    assign_shift(employee, "2026-02-20", "22:00", "06:00")
    create_punch(employee, "in", "2026-02-20T22:00")
    create_punch(employee, "out", "2026-02-21T06:00")

    row = find_row(export_csv(browser), employee, "2026-02-20")

    assert (row["Out"], row["Worked (min)"]) == ("2026-02-21 06:00", "480")


def test_night_shift_before_the_first_day_stays_out_of_the_period(browser, employee):
    assign_shift(employee, "2026-01-14", "22:00", "06:00")
    create_punch(employee, "in", "2026-01-14T22:00")
    create_punch(employee, "out", "2026-01-15T06:00")

    assert find_row(export_csv(browser, "summaryCsv"), employee)["Worked (min)"] == "0"


@pytest.fixture
def month_with_anomalies_and_leave(employee):
    for day in ("2026-02-02", "2026-02-03", "2026-02-04"):
        assign_shift(employee, day, break_times=("12:00", "13:00"))
    create_punch(employee, "in", "2026-02-02T09:20")
    create_punch(employee, "out", "2026-02-02T17:30")
    approve_interval(employee, "leave", "2026-02-03T09:00", "2026-02-03T18:00")
    approve_interval(employee, "overtime", "2026-02-04T18:00", "2026-02-04T20:00")


@pytest.mark.usefixtures("month_with_anomalies_and_leave")
def test_days_agree_with_the_app(browser, employee, employee_client):
    headings = {
        "Scheduled (min)": "scheduledMinutes",
        "Worked (min)": "workedMinutes",
        "Late (min)": "lateMinutes",
        "Left early (min)": "earlyMinutes",
        "Annual leave (min)": "leaveMinutes",
        "Approved overtime (min)": "overtimeMinutes",
    }
    rows = export_csv(browser, period=("2026-02-01", "2026-02-28"))

    for day in employee_client.get("/attendance?month=2026-02").json["days"]:
        row = find_row(rows, employee, day["date"])
        assert {key: int(row[heading]) for heading, key in headings.items()}.items() <= day.items()


@pytest.mark.usefixtures("month_with_anomalies_and_leave")
def test_summary_sums_the_days(browser, employee):
    row = find_row(export_csv(browser, "summaryCsv"), employee)

    assert dict(list(row.items())[4:]) == {
        "Days worked": "1",
        "Scheduled (min)": "1440",
        "Worked (min)": "430",
        "Late (min)": "20",
        "Left early (min)": "30",
        "Approved overtime (min)": "120",
        "Annual leave (min)": "480",
        "Days late": "1",
        "Days left early": "1",
        "Days with a missing punch": "1",
        "Absent (min)": "480",
        "Worked on holidays (min)": "0",
        "Overtime on rest days (min)": "0",
        "Overtime on holidays (min)": "0",
        "Overtime not clocked (min)": "120",
    }


@pytest.mark.usefixtures("month_with_anomalies_and_leave")
def test_day_names_its_anomalies(browser, employee):
    assert find_row(export_csv(browser), employee, "2026-02-02")["Anomalies"] == "Late, Left early"


def test_employees_are_selected_by_their_employment_dates(browser, admin, company, other_company):
    former_employee = create_employee(company, active=False, end_date=date(2026, 1, 15))
    create_employee(company, active=False, end_date=date(2026, 1, 14))
    create_employee(company, hire_date=date(2026, 2, 21))
    create_employee(other_company)

    accounts = {row["Account"] for row in export_csv(browser, "summaryCsv")}

    assert accounts == {admin.account, former_employee.account}


def test_shift_after_the_last_day_is_not_scheduled_time(browser, employee):
    assign_shift(employee, "2026-02-02")
    assign_shift(employee, "2026-02-03")
    employee.end_date = date(2026, 2, 2)

    assert find_row(export_csv(browser, "summaryCsv"), employee)["Scheduled (min)"] == "540"


def test_night_shift_across_a_dst_change_counts_elapsed_time(browser, company, employee):
    company.timezone = "Europe/Berlin"
    assign_shift(employee, "2026-03-28", "22:00", "06:00")

    rows = export_csv(browser, period=("2026-03-28", "2026-03-28"))

    assert find_row(rows, employee, "2026-03-28")["Scheduled (min)"] == "420"


@pytest.mark.parametrize(("last_date", "notice_count"), [("2026-05-31", 0), ("2026-06-01", 1)])
def test_result_warns_of_pending_requests_in_the_period(
    browser, employee_client, last_date, notice_count
):
    submit_request(employee_client, build_overtime("2026-06-01T18:00", "2026-06-01T20:00"))

    page = browser.wait_until_finished(browser.submit("/exports", last_date=last_date))

    assert len(page.list_texts(".notice.tone-warning")) == notice_count


def run_export(browser, first_date, last_date):
    page = browser.submit("/exports", first_date=first_date, last_date=last_date)
    return browser.wait_until_finished(page)


def test_result_lists_a_missing_punch_of_any_age(browser, employee):
    assign_shift(employee, "2026-02-02")
    create_punch(employee, "in", "2026-02-02T09:00")

    [row] = run_export(browser, *PERIOD).rows

    assert row.endswith("2 Feb Missing out")


def test_corrected_day_links_back_to_the_result(browser, employee):
    assign_shift(employee, "2026-02-02")
    result = run_export(browser, *PERIOD)

    day = browser.submit(result.document.select_one("tbody a")["href"], reason="Forgot")

    assert day.document.select_one(".back-link")["href"] == result.path


def test_result_says_when_the_period_has_not_ended(browser):
    page = run_export(browser, "2026-05-02", "2026-06-01")

    assert page.list_texts(".notice")[0].startswith("This period had not ended")


def test_name_that_looks_like_a_formula_is_quoted_in_csv(browser, admin):
    admin.display_name = "=1+1"

    assert export_csv(browser, "summaryCsv")[0]["Name"] == "'=1+1"


@pytest.mark.parametrize("name", ["=1+1", "{=1+1}", "<r>Ana</r>", "<r>A & B</r>", "00417"])
def test_name_is_a_text_cell_in_the_workbook(browser, admin, name):
    admin.display_name = name

    cell = export_workbook(browser)["Per employee"]["B2"]

    assert (cell.value, cell.data_type) == (name, "s")


def test_workbook_has_date_cells(browser):
    assert export_workbook(browser)["Per day"]["E2"].value == datetime.fromisoformat(PERIOD[0])


def test_full_sheet_continues_on_another(browser, monkeypatch):
    monkeypatch.setattr(writers, "MAX_SHEET_ROW_COUNT", 31)

    row_counts = {sheet.title: sheet.max_row - 1 for sheet in export_workbook(browser)}

    assert row_counts == {"Per employee": 1, "Per day": 30, "Per day 2": 7}


def test_headings_follow_the_language(browser):
    browser.post("/language", {"language": "zh-Hant"})

    assert "實際工時（分鐘）" in export_csv(browser, "summaryCsv")[0]


def test_reversed_period_is_refused(browser):
    page = browser.submit("/exports", first_date="2026-02-20", last_date="2026-01-15")

    assert page.errors == ["This date is before the first date."]


def test_file_is_deleted_after_seven_days(browser, clock, settings):
    page = browser.wait_until_finished(browser.submit("/exports"))
    path = settings.upload_directory / "exports" / page.path.split("/")[-1]
    assert path.exists()

    delete_expired_exports(clock() + timedelta(days=8))

    assert not path.exists()
