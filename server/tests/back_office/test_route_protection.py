"""Runs every back office route against someone who must not be able to use it."""

from datetime import date

import pytest
from sqlalchemy import select

from shiftline.approvals.models import LeaveKind
from shiftline.apps.models import AppEntry
from shiftline.attendance.models import Holiday
from shiftline.back_office.access import PUBLIC_ENDPOINTS
from shiftline.companies.service import provision_company
from shiftline.core.database import db
from shiftline.core.jobs import JobState
from shiftline.core.scope import SCOPE_KEY
from shiftline.employee_import.models import EmployeeImport
from shiftline.employees.models import Role
from shiftline.orders.models import ProductionLine
from shiftline.payroll.models import ExportFormat, PayrollExport
from shiftline.print_templates.models import PrintTemplate
from tests.approvals.builders import submit_request
from tests.attendance.builders import assign_shift, create_punch
from tests.back_office.browser import Browser
from tests.support.builders import create_employee, save_record

FORM_VALUES = {"reason": "Mistake", "approver_account": "anyone"}


@pytest.fixture
def foreign_values(app, sign_in, clock):
    """A value for each path parameter. Every ID belongs to a second, complete company."""
    company = provision_company("EAST", "East Plant", "Asia/Taipei")
    supervisor = create_employee(company, Role.SUPERVISOR)
    employee = create_employee(company, supervisor=supervisor)
    job = {"created_by_id": employee.id, "created_at": clock(), "state": JobState.SUCCEEDED}
    day = date(2026, 6, 1)
    records = {
        "app_id": db.session.scalar(select(AppEntry)),
        "employee_id": employee,
        "export_id": PayrollExport(
            **job, first_date=day, last_date=day, format=ExportFormat.XLSX, locale="en"
        ),
        "holiday_id": Holiday(date=day, name="Founding Day"),
        "import_id": EmployeeImport(
            **job, file_name="a.csv", content=b"", preview={}, password_salt="salt"
        ),
        "leave_kind_id": db.session.scalar(select(LeaveKind)),
        "line_id": ProductionLine(name="Line A", position=0),
        "punch_id": create_punch(employee, "in", "2026-06-01T08:55"),
        "shift_id": assign_shift(employee, "2026-06-01"),
        "template_id": db.session.scalar(select(PrintTemplate)),
    }
    ids = {name: save_record(record).id for name, record in records.items()}
    ids["request_id"] = submit_request(sign_in(employee))["id"]
    db.session.info.pop(SCOPE_KEY)
    return ids | {"work_date": day, "_unknown_path": "nowhere"}


def list_requests(app, values, *, only_with_ids=False):
    """Return the method and path of every route that needs a session."""
    return [
        (method, rule.build(values, append_unknown=False)[1])
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/admin")
        and rule.endpoint not in {*PUBLIC_ENDPOINTS, "admin.static"}
        and ("uuid:" in rule.rule or not only_with_ids)
        for method in rule.methods & {"GET", "POST"}
    ]


def send_request(browser, method, path):
    return browser.get(path) if method == "GET" else browser.post(path, FORM_VALUES)


def list_final_paths(browser, requests):
    return {send_request(browser, method, path).path for method, path in requests}


def test_every_route_redirects_an_anonymous_user_to_sign_in(app, foreign_values):
    assert list_final_paths(Browser(app), list_requests(app, foreign_values)) == {"/admin/sign-in"}


@pytest.mark.parametrize("role", [Role.EMPLOYEE, Role.SUPERVISOR, Role.PLANNER])
def test_every_route_refuses_the_session_of_a_non_administrator(
    app, admin, browser, foreign_values, role
):
    admin.role = role

    assert list_final_paths(browser, list_requests(app, foreign_values)) == {"/admin/sign-in"}


def test_every_route_returns_404_for_another_companys_id(app, browser, foreign_values):
    requests = list_requests(app, foreign_values, only_with_ids=True)

    statuses = {request: send_request(browser, *request).status for request in requests}

    assert statuses == dict.fromkeys(requests, 404)


def test_no_list_shows_another_companys_records(app, browser, foreign_values):
    requests = set(list_requests(app, foreign_values))
    requests -= set(list_requests(app, foreign_values, only_with_ids=True))
    paths = [path for method, path in requests if method == "GET" and "." not in path]

    html = "".join(browser.get(path).response.text for path in paths)

    assert [
        name for name, value in foreign_values.items() if "id" in name and str(value) in html
    ] == []


def test_every_post_needs_the_csrf_token(app, browser, foreign_values):
    paths = [path for method, path in list_requests(app, foreign_values) if method == "POST"]

    statuses = {browser.client.post(path).status_code for path in [*paths, "/admin/sign-in"]}

    assert statuses == {400}


@pytest.mark.parametrize("field", ["employee_ids", "shift"])
def test_roster_refuses_another_companys_id_in_its_form(admin, browser, foreign_values, field):
    foreign_ids = {
        "employee_ids": foreign_values["employee_id"],
        "shift": foreign_values["shift_id"],
    }
    values = {
        "employee_ids": admin.id,
        "shift": "rest",
        "first_date": "2026-06-01",
        "last_date": "2026-06-01",
    }

    assert browser.post("/roster", values | {field: foreign_ids[field]}).status == 404
