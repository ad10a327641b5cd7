from sqlalchemy import select, text

from shiftline.core.database import Base, db
from shiftline.core.scope import set_company_scope
from shiftline.employee_import.models import EmployeeImport
from shiftline.employee_import.service import (
    remove_from_password_sheet,
    replace_temporary_passwords,
)
from shiftline.personnel.directory import find_employee
from shiftline.personnel.service import reset_password
from tests.back_office.app_sign_in import request_token
from tests.support.transactions import run_in_second_transaction

ONE_ROW = "Account,Name\nana,Ana Reyes"
TWO_ROWS = f"{ONE_ROW}\nben,Ben Ito"


def test_password_on_the_sheet_signs_in(browser, client):
    sheet = browser.post(f"{browser.import_file(ONE_ROW).path}/passwords")

    assert (
        request_token(client, "ana", sheet.list_texts("code")[0]).json["profile"][
            "mustChangePassword"
        ]
        is True
    )


def test_sheet_is_shown_once(browser):
    path = f"{browser.import_file(ONE_ROW).path}/passwords"
    browser.post(path)

    assert browser.post(path).errors[0].startswith("These passwords were already shown.")


def replace_password_sheet(browser, result):
    browser.wait_until_finished(browser.post(f"{result.path}/replace-passwords"))
    return browser.post(f"{result.path}/passwords")


def test_password_on_a_replaced_sheet_signs_in(browser, client):
    result = browser.import_file(ONE_ROW)
    browser.post(f"{result.path}/passwords")

    [password] = replace_password_sheet(browser, result).list_texts("code")

    assert request_token(client, "ana", password).status_code == 200


def test_replaced_sheet_skips_those_who_chose_a_password(browser):
    result = browser.import_file(TWO_ROWS)
    find_employee("ana").must_change_password = False

    assert replace_password_sheet(browser, result).list_texts(".slip h2") == ["Ben Ito"]


def test_password_that_is_reset_during_a_replacement_signs_in(app, browser, client, clock, company):
    browser.import_file(TWO_ROWS)
    set_company_scope(company.id)
    password = reset_password(find_employee("ana"))

    run_in_second_transaction(
        app,
        lambda: replace_temporary_passwords(db.session.scalar(select(EmployeeImport)), clock()),
        before_commit=lambda: remove_from_password_sheet("ana"),
    )

    assert request_token(client, "ana", password).status_code == 200


def test_password_is_not_stored(browser):
    path = f"{browser.import_file(ONE_ROW).path}/passwords"
    dump = "".join(
        str(db.session.execute(text(f"SELECT * FROM {name}")).all())
        for name in Base.metadata.tables
    )

    assert browser.post(path).list_texts("code")[0] not in dump


def test_sheet_omits_a_password_that_was_reset_before_it_opened(browser):
    result = browser.import_file(TWO_ROWS)

    browser.post(f"/employees/{find_employee('ana').id}/reset-password")

    assert browser.post(f"{result.path}/passwords").list_texts(".slip h2") == ["Ben Ito"]


def test_sheet_omits_a_later_holder_of_a_renamed_account(browser):
    result = browser.import_file(TWO_ROWS)

    browser.submit(f"/employees/{find_employee('ana').id}", account="ana.reyes")
    browser.submit("/employees/new", account="ana", display_name="Ana Silva")

    assert browser.post(f"{result.path}/passwords").list_texts(".slip h2") == ["Ben Ito"]


def test_renaming_an_account_on_an_unopened_sheet_gets_a_warning(browser):
    browser.import_file(ONE_ROW)

    page = browser.submit(f"/employees/{find_employee('ana').id}", account="ana.reyes")

    assert "no longer on the import’s password sheet" in page.list_texts(".notice")[0]


def test_slip_has_the_server_address(browser):
    sheet = browser.post(f"{browser.import_file(ONE_ROW).path}/passwords")

    assert "Server address http://localhost " in sheet.list_texts(".slip")[0]
