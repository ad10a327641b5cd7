from datetime import timedelta

import pytest
from sqlalchemy import func, select

from shiftline.core.database import db
from shiftline.employee_import import importer
from shiftline.employee_import.service import delete_expired_imports
from shiftline.employees.models import Employee
from shiftline.personnel.directory import find_employee
from tests.approvals.builders import get_request, submit_request
from tests.support.builders import create_employee

ONE_ROW = "Account,Name\nana,Ana Reyes"


def build_file(bad_row_number=None):
    rows = [
        f"person{number},Person {number},{'boss' if number == bad_row_number else 'employee'}"
        for number in range(2, 302)
    ]
    return "\n".join(["Account,Name,Role", *rows])


def count_employees():
    return db.session.scalar(select(func.count(Employee.id)))


def test_preview_stores_no_employee(browser):
    browser.preview_import(ONE_ROW)

    assert find_employee("ana") is None


def test_preview_names_the_row_and_column_of_an_error(browser):
    page = browser.preview_import(build_file(bad_row_number=200))

    assert page.rows == ["200 Role boss Use employee, supervisor, planner or admin."]


def test_bad_row_stores_nothing(browser):
    browser.import_file(build_file(bad_row_number=200))

    assert count_employees() == 1


def test_corrected_file_creates_everyone(browser):
    browser.import_file(build_file())

    assert count_employees() == 301


def test_second_import_creates_no_one(browser):
    browser.import_file(build_file())

    page = browser.import_file(build_file())

    assert page.list_texts(".statistic") == ["New 0", "Changed 0", "Unchanged 300", "Errors 0"]


def test_supervisor_may_be_on_a_later_row(browser):
    browser.import_file("Account,Name,Supervisor\nana,Ana,LEE\nlee,Lee,")

    assert find_employee("ana").supervisor.account == "lee"


def test_blank_cell_and_absent_column_keep_the_stored_value(browser, company):
    employee = create_employee(company, account="ana", display_name="Ana", department="Paint")

    browser.import_file("Account,Name,Employee number\nANA,,007")

    assert (employee.display_name, employee.department, employee.employee_number) == (
        "Ana",
        "Paint",
        "007",
    )


def test_account_of_another_company_is_a_new_employee(browser, other_company):
    foreign_employee = create_employee(other_company, account="ana", display_name="Other Ana")

    browser.import_file(ONE_ROW)

    assert (foreign_employee.display_name, count_employees()) == ("Other Ana", 3)


def test_transfer_moves_pending_requests(browser, employee, employee_client, planner):
    request = submit_request(employee_client)

    browser.import_file(f"Account,Supervisor\n{employee.account},{planner.account}")

    assert get_request(employee_client, request)["approver"]["id"] == str(planner.id)


def test_row_that_became_invalid_after_the_preview_returns_to_it(browser, supervisor):
    preview = browser.preview_import(f"Account,Name,Supervisor\nana,Ana,{supervisor.account}")
    supervisor.active = False

    page = browser.apply_import(preview)

    assert page.rows == [f"2 Supervisor {supervisor.account} This supervisor is deactivated."]


def test_failure_after_the_inserts_stores_nothing(browser, monkeypatch):
    def raise_error(*_):
        raise RuntimeError("The database connection is lost")

    monkeypatch.setattr(importer, "move_pending_requests", raise_error)

    page = browser.import_file(ONE_ROW)

    assert (page.list_texts("main h2"), count_employees()) == (["The import failed"], 1)


def test_sample_file_imports(browser):
    sample = browser.client.get("/admin/imports/sample.xlsx").data

    browser.import_file(sample)

    assert find_employee("ya.wang").employee_number == "00417"


def test_chinese_sample_file_has_no_ignored_column(browser):
    browser.post("/language", {"language": "zh-Hant"})
    sample = browser.client.get("/admin/imports/sample.xlsx").data

    assert browser.preview_import(sample).list_texts("main .notice") == []


@pytest.mark.parametrize("megabytes", [10.5, 12])
def test_file_over_ten_megabytes_is_refused(browser, megabytes):
    page = browser.preview_import(b"x" * int(megabytes * 1024 * 1024))

    assert page.errors == ["The file is larger than 10 MB. Split it into smaller files."]


def test_missing_file_is_refused(browser):
    assert browser.post("/imports").errors == ["This is required."]


def test_import_is_deleted_after_seven_days(browser, clock):
    preview = browser.preview_import(ONE_ROW)

    delete_expired_imports(clock() + timedelta(days=8))

    assert browser.get(preview.path).status == 404
