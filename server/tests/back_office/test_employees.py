import pytest

from shiftline.approvals.leave_kinds import get_allowance_overrides
from shiftline.back_office.allowance_form import get_field_name
from shiftline.employees.models import Role
from tests.approvals.builders import create_annual_leave, get_request, submit_request
from tests.back_office.app_sign_in import request_token
from tests.support.builders import PASSWORD, create_employee
from tests.support.sockets import connect_socket, read_topics

LAST_ADMINISTRATOR = "This is the last administrator. Make someone else one first."


def test_new_employee_signs_in_with_the_password_that_is_shown(browser, client):
    page = browser.submit("/employees/new", account="Ana", display_name="Ana Reyes")

    response = request_token(client, "ana", page.list_texts("code")[0])

    assert response.json["profile"]["mustChangePassword"] is True


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"display_name": "  "}, "This is required."),
        ({"display_name": "x" * 101}, "Use at most 100 characters."),
        ({"account": "ana reyes"}, "Use only letters, digits and . _ - @ +, with no spaces."),
        ({"email": "ana"}, "Enter an address such as name@company.com."),
        ({"hire_date": "soon"}, "This value is not valid."),
        ({"supervisor_account": "nobody"}, "Nobody has the account “nobody”."),
        (
            {"hire_date": "2026-02-01", "end_date": "2026-01-01"},
            "The hire date must not be after the last day.",
        ),
    ],
)
def test_invalid_field_gets_its_own_message(browser, changes, message):
    page = browser.submit("/employees/new", **{"account": "ana", "display_name": "Ana"} | changes)

    assert page.errors == [message]


def test_account_is_unique_in_any_letter_case(browser, employee):
    page = browser.submit("/employees/new", account=employee.account.upper(), display_name="Ana")

    assert page.errors == ["Someone already has this account."]


def test_employee_number_of_another_employee_is_refused(browser, company, employee):
    create_employee(company, account="ana", display_name="Ana", employee_number="A1", active=False)

    page = browser.submit(f"/employees/{employee.id}", employee_number="a1")

    assert page.errors == ["Ana (ana) already has this employee number."]


def test_new_employee_needs_an_unused_employee_number(browser, company):
    create_employee(company, account="ana", display_name="Ana", employee_number="A1")

    page = browser.submit("/employees/new", account="ben", display_name="Ben", employee_number="A1")

    assert page.errors == ["Ana (ana) already has this employee number."]


def test_employee_with_a_stored_duplicate_number_can_be_edited(browser, company):
    employee, _ = (create_employee(company, employee_number="A1") for _ in range(2))

    browser.submit(f"/employees/{employee.id}", department="Paint")

    assert employee.department == "Paint"


def test_invalid_form_keeps_its_input(browser):
    page = browser.submit("/employees/new", account="", display_name="Ana")

    assert page.document.select_one("#display_name")["value"] == "Ana"


def test_department_field_suggests_the_existing_ones(browser, company):
    create_employee(company, department="Paint")

    options = browser.get("/employees/new").document.select("main datalist option")

    assert [option["value"] for option in options] == ["Paint"]


def test_search_treats_wildcards_as_text(browser, company):
    create_employee(company, display_name="100% Cotton")

    assert browser.get("/employees?search=%25").list_texts("tbody a") == ["100% Cotton"]


def test_list_is_paginated(browser, company):
    for _ in range(50):
        create_employee(company)

    assert len(browser.get("/employees?page=2").rows) == 1


def test_invalid_query_gets_an_error_page(browser):
    assert browser.get("/employees?page=x").status == 422


def test_html_in_a_name_stays_text(browser, company):
    create_employee(company, display_name="<b>Ana</b>")

    assert "<b>Ana</b>" in browser.get("/employees").list_texts("tbody a")


def test_supervisor_cycle_is_refused(browser, employee, supervisor):
    page = browser.submit(f"/employees/{supervisor.id}", supervisor_account=employee.account)

    assert page.errors == ["These people would report to each other in a circle."]


def test_supervisor_name_that_two_people_share_is_refused(browser, company, employee):
    for _ in range(2):
        create_employee(company, display_name="Wei Chen")

    page = browser.submit(f"/employees/{employee.id}", supervisor_account="Wei Chen")

    assert page.errors == ["Several people are named “Wei Chen”. Enter the account."]


def test_transfer_moves_pending_requests(browser, employee, employee_client, planner):
    request = submit_request(employee_client)

    browser.submit(f"/employees/{employee.id}", supervisor_account=planner.account)

    assert get_request(employee_client, request)["approver"]["id"] == str(planner.id)


def test_role_change_reaches_the_phone(browser, employee, employee_client):
    socket = connect_socket(employee_client)

    browser.submit(f"/employees/{employee.id}", role="planner")

    assert "profile" in read_topics(socket)


def test_last_administrator_cannot_be_demoted(browser, admin):
    assert browser.submit(f"/employees/{admin.id}", role="employee").errors == [LAST_ADMINISTRATOR]


def test_last_administrator_cannot_be_deactivated(browser, admin, company):
    create_employee(company, Role.ADMIN, active=False)

    assert browser.post(f"/employees/{admin.id}/deactivate").errors == [LAST_ADMINISTRATOR]


@pytest.mark.parametrize("action", ["deactivate", "reset-password", "sign-out"])
def test_action_signs_the_employee_out(browser, employee, employee_client, action):
    browser.post(f"/employees/{employee.id}/{action}")

    assert employee_client.get("/me").status_code == 401


def test_reactivated_employee_can_sign_in(browser, client, employee):
    browser.post(f"/employees/{employee.id}/deactivate")
    browser.post(f"/employees/{employee.id}/reactivate")

    assert request_token(client, employee.account, PASSWORD).status_code == 200


def test_reset_password_shows_one_that_works(browser, client, employee):
    page = browser.post(f"/employees/{employee.id}/reset-password")

    assert request_token(client, employee.account, page.list_texts("code")[0]).status_code == 200


def test_lockout_can_be_cleared(browser, client, employee):
    for _ in range(5):
        request_token(client, employee.account, "wrong")

    browser.post(f"/employees/{employee.id}/clear-lockout")

    assert request_token(client, employee.account, PASSWORD).status_code == 200


def test_allowance_is_entered_in_hours(browser, company, employee):
    leave_kind = create_annual_leave(company)

    browser.post(f"/employees/{employee.id}/allowances", {get_field_name(leave_kind): "12.5"})

    assert get_allowance_overrides(employee) == {leave_kind.id: 750}


def test_negative_allowance_is_refused_beside_its_field(browser, company, employee):
    values = {get_field_name(create_annual_leave(company)): "-1"}

    page = browser.post(f"/employees/{employee.id}/allowances", values)

    assert page.list_texts(".field-error") == ["Must be at least 0."]
