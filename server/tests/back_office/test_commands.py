import pytest

from shiftline.approvals.leave_kinds import list_leave_kinds
from shiftline.employees.service import find_company
from shiftline.personnel.directory import find_employee
from tests.back_office.app_sign_in import request_token
from tests.back_office.browser import Browser

COMPANY_OPTIONS = {
    "--code": "east",
    "--name": "East Plant",
    "--timezone": "Asia/Taipei",
    "--admin-account": "hr",
    "--admin-name": "Shu-fen Kao",
}


def run_create_company(app, changes=None):
    options = COMPANY_OPTIONS | (changes or {})
    arguments = [f"{name}={value}" for name, value in options.items()]
    return app.test_cli_runner().invoke(args=["create-company", *arguments])


def run_import(app, content, *options):
    arguments = ["import-employees", "--company", "north", *options, "-"]
    return app.test_cli_runner().invoke(args=arguments, input=content)


def test_first_administrator_signs_in_with_the_printed_password(app):
    password = run_create_company(app).stdout.split()[-1]

    assert Browser(app).sign_in(find_employee("hr"), password).path == "/admin/password"


def test_each_company_gets_another_password(app):
    results = [run_create_company(app, {"--code": code}) for code in ("east", "west")]

    assert len({result.stdout.split()[-1] for result in results}) == 2


@pytest.mark.parametrize("path", ["/apps", "/leave-kinds", "/templates"])
def test_new_company_has_defaults(app, path):
    password = run_create_company(app).stdout.split()[-1]
    browser = Browser(app)
    browser.sign_in(find_employee("hr"), password)
    find_employee("hr").must_change_password = False

    assert len(browser.get(path).rows) >= 4


@pytest.mark.parametrize(
    "changes", [{"--timezone": "Taipei"}, {"--admin-account": "h r"}, {"--name": " "}]
)
def test_invalid_option_creates_nothing(app, changes):
    result = run_create_company(app, changes)

    assert (result.stderr[:6], find_company("east")) == ("Error:", None)


def test_language_names_the_default_leave_kinds(app):
    run_create_company(app, {"--language": "zh-Hant"})

    assert list_leave_kinds()[0].name == "特休"


def test_standard_day_is_entered_in_hours(app):
    run_create_company(app, {"--standard-day-hours": "7.5"})

    assert find_company("east").standard_day_minutes == 450


def test_dry_run_prints_the_rows_as_read(app, admin):
    result = run_import(app, "name;ACCOUNT;Hire date\n Ana ;ANA;25/3/2026", "--dry-run")

    assert result.stdout.splitlines()[1:] == ["ana\tAna\t\t\t\t\t\t2026-03-25\tcreate\t"]


def test_dry_run_stores_nothing(app, admin):
    run_import(app, "Account,Name\nana,Ana", "--dry-run")

    assert find_employee("ana") is None


def test_import_prints_a_password_that_signs_in(app, client, admin):
    password = run_import(app, "Account,Name\nana,Ana").stdout.split()[-1]

    assert request_token(client, "ana", password).status_code == 200


def test_import_reports_an_ambiguous_date(app, admin):
    result = run_import(app, "Account,Name,Hire date\nana,Ana,03/04/2026")

    assert result.exit_code == 1
    assert "Row 2, Hire date '03/04/2026': This could be 2026-03-04 or 2026-04-03." in result.stderr
