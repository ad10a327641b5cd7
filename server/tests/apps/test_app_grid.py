import pytest

from shiftline.apps.service import create_built_in_apps
from tests.support.builders import create_employee


@pytest.fixture
def built_in_apps(company):
    create_built_in_apps(company)


def list_routes(client):
    return [item["route"] for item in client.get("/apps").json["items"]]


def test_employee_sees_only_employee_apps_in_order(built_in_apps, employee_client):
    assert list_routes(employee_client) == ["attendance", "requests", "printers", "assistant"]


def test_planner_without_a_team_has_no_approvals(built_in_apps, planner_client):
    assert "approvals" not in list_routes(planner_client)


def test_planner_with_a_team_has_approvals(built_in_apps, company, planner, planner_client):
    create_employee(company, supervisor=planner)

    assert "approvals" in list_routes(planner_client)


def test_apps_of_another_company_are_not_listed(other_company, admin_client):
    create_built_in_apps(other_company)

    assert list_routes(admin_client) == []
