import pytest

from shiftline.employees.models import Language, Role
from tests.auth.calls import post_login
from tests.support.builders import create_employee


def get_profile_status(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code


@pytest.fixture
def token(client, employee):
    return post_login(client, employee).json["token"]


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic YTpi", "Bearer é"])
def test_invalid_authorization_header_is_unauthenticated(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthenticated")


def test_session_is_valid_until_30_days_have_passed(client, clock, token):
    clock.advance(days=30, seconds=-1)

    assert get_profile_status(client, token) == 200


def test_session_expires_after_30_days(client, clock, token):
    clock.advance(days=30)

    assert get_profile_status(client, token) == 401


def test_sign_out_revokes_the_session(employee_client):
    employee_client.post("/auth/logout")

    assert employee_client.get("/me").status_code == 401


def test_sign_out_keeps_other_sessions(client, employee_client, token):
    employee_client.post("/auth/logout")

    assert get_profile_status(client, token) == 200


def test_deactivation_applies_at_once(employee, employee_client):
    employee.active = False

    assert employee_client.get("/me").status_code == 401


def test_role_change_applies_at_once(employee, employee_client):
    employee.role = Role.PLANNER

    assert employee_client.get("/me").json["role"] == "planner"


def test_employee_without_reports_is_not_a_supervisor(employee_client):
    assert employee_client.get("/me").json["isSupervisor"] is False


def test_planner_with_a_direct_report_is_a_supervisor(company, planner, planner_client):
    create_employee(company, supervisor=planner)

    assert planner_client.get("/me").json["isSupervisor"] is True


def test_request_language_is_stored(employee, employee_client):
    employee_client.get("/me", headers={"Accept-Language": "zh-Hant"})

    assert employee.language is Language.TRADITIONAL_CHINESE
