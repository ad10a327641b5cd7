"""Calls every route as every kind of caller. A route that is missing from the table fails."""

import re
from typing import Any, NamedTuple

import pytest

from shiftline.back_office.access import PUBLIC_ENDPOINTS
from shiftline.employees.models import Role
from tests.security.records import Records, upload_pdf
from tests.support.builders import PASSWORD, create_employee
from tests.support.production import ORDER_BODY

OK = "2xx"


class Access(NamedTuple):
    """Each caller's result. Personal records are the owner's, whom `supervisor` supervises."""

    no_token: int | str
    owner: int | str
    colleague: int | str
    supervisor: int | str
    other_supervisor: int | str
    planner: int | str
    admin: int | str
    other_company_admin: int | str


PUBLIC = Access(OK, OK, OK, OK, OK, OK, OK, OK)
SIGNED_IN = Access(401, OK, OK, OK, OK, OK, OK, OK)
SUPERVISORS = Access(401, 403, 403, OK, OK, 403, 403, 403)
OWNER_CHAIN = Access(401, OK, 403, OK, 403, 403, OK, 404)
OWNER_ONLY = Access(401, OK, 403, 403, 403, 403, 403, 404)
APPROVER_ONLY = Access(401, 403, 403, OK, 403, 403, 403, 404)
OWN_REFERENCE = Access(401, OK, 422, 422, 422, 422, 422, 422)
ORDER_READERS = Access(401, 403, 403, OK, OK, OK, OK, OK)
ORDER_WRITERS = Access(401, 403, 403, 403, 403, OK, OK, OK)
COMPANY_ORDER_READERS = ORDER_READERS._replace(other_company_admin=404)
COMPANY_ORDER_WRITERS = ORDER_WRITERS._replace(other_company_admin=404)
INVALID_LINK = Access(410, 410, 410, 410, 410, 410, 410, 410)


class Route(NamedTuple):
    request_line: str
    access: Access
    body: dict[str, Any] | None = None


CREDENTIALS = {"companyCode": "NORTH", "account": "owner", "password": PASSWORD}
INTERVAL = {"start": "{start}", "end": "{end}"}
OVERTIME = INTERVAL | {"type": "overtime"}
JOB = INTERVAL | {"orderId": "{order_id}", "line": "Line A", "qty": 1}
LEAVE_QUERY = "leaveKind=Annual leave&start=2026-06-02T01:00Z&end=2026-06-02T03:00Z"
FREE_INTERVAL_QUERY = "earliestStart=2026-06-01T01:00Z&durationMinutes=60"

ROUTES = [
    Route("GET /health", PUBLIC),
    Route("POST /auth/login", PUBLIC, CREDENTIALS),
    Route("POST /auth/password-reset", PUBLIC, CREDENTIALS),
    Route("GET /password-reset/unknown-token", INVALID_LINK),
    Route("POST /password-reset/unknown-token", INVALID_LINK),
    Route("POST /auth/logout", SIGNED_IN),
    Route("POST /auth/password", SIGNED_IN, {"currentPassword": PASSWORD, "newPassword": "n" * 8}),
    Route("GET /me", SIGNED_IN),
    Route("GET /home/today", SIGNED_IN),
    Route("GET /apps", SIGNED_IN),
    Route("GET /print-templates", SIGNED_IN),
    Route("POST /punches", SIGNED_IN, {"kind": "in", "deviceTime": "{start}"}),
    Route("GET /attendance", SIGNED_IN),
    Route("GET /attendance?employeeId={employee_id}", OWNER_CHAIN),
    Route("GET /team", SUPERVISORS),
    Route("GET /notifications", SIGNED_IN),
    Route("POST /notifications/read", SIGNED_IN),
    Route("GET /requests", SIGNED_IN),
    Route("GET /requests?scope=toApprove", SIGNED_IN),
    Route("POST /requests", SIGNED_IN, OVERTIME),
    Route("POST /requests", OWN_REFERENCE, OVERTIME | {"attachmentIds": ["{upload_id}"]}),
    Route("GET /requests/{request_id}", OWNER_CHAIN),
    Route("POST /requests/{request_id}/read", OWNER_CHAIN),
    Route("POST /requests/{request_id}/decision", APPROVER_ONLY, {"status": "approved"}),
    Route("POST /requests/{request_id}/withdraw", OWNER_ONLY),
    Route("GET /leave-balances", SIGNED_IN),
    Route(f"GET /leave-preview?{LEAVE_QUERY}", SIGNED_IN),
    Route("POST /attachments", SIGNED_IN),
    Route("GET /attachments/{attachment_id}", OWNER_CHAIN),
    Route("GET /attachments/{upload_id}", OWNER_ONLY),
    Route("POST /assistant", SIGNED_IN, {"text": "help"}),
    Route("GET /assistant/messages", SIGNED_IN),
    Route("GET /orders", ORDER_READERS),
    Route("GET /orders/counts", ORDER_READERS),
    Route("GET /orders/suggestions?field=customer", ORDER_WRITERS),
    Route("POST /orders", ORDER_WRITERS, ORDER_BODY),
    Route("GET /orders/{order_id}", COMPANY_ORDER_READERS),
    Route("PATCH /orders/{order_id}", COMPANY_ORDER_WRITERS, {"qty": 5}),
    Route("POST /orders/{order_id}/cancel", COMPANY_ORDER_WRITERS),
    Route("GET /orders/{order_id}/progress", COMPANY_ORDER_READERS),
    Route("POST /orders/{order_id}/progress", COMPANY_ORDER_WRITERS, {"qty": 5}),
    Route("GET /production-lines", ORDER_READERS),
    Route("GET /schedule-jobs?date=2026-06-02", ORDER_READERS),
    Route(f"GET /schedule-jobs/free-interval?{FREE_INTERVAL_QUERY}", ORDER_WRITERS),
    Route("POST /schedule-jobs", COMPANY_ORDER_WRITERS, JOB),
    Route("PATCH /schedule-jobs/{job_id}", COMPANY_ORDER_WRITERS, {"qty": 5}),
    Route("DELETE /schedule-jobs/{job_id}", COMPANY_ORDER_WRITERS),
]

# tests/back_office/test_route_protection.py calls every other endpoint under /admin.
PUBLIC_BACK_OFFICE_ENDPOINTS = {"admin.session.sign_in", "admin.session.set_language"}


@pytest.fixture
def employee(company, supervisor):
    return create_employee(company, account="owner", supervisor=supervisor)


@pytest.fixture
def clients(client, sign_in, company, other_company, employee, supervisor, planner, admin):
    """A client for each field of `Access`."""
    callers = {
        "owner": employee,
        "colleague": create_employee(company, supervisor=supervisor),
        "supervisor": supervisor,
        "other_supervisor": create_employee(company, Role.SUPERVISOR),
        "planner": planner,
        "admin": admin,
        "other_company_admin": create_employee(other_company, Role.ADMIN),
    }
    # An administrator's own requests go to a second one.
    admin.supervisor = create_employee(company, Role.ADMIN)
    create_employee(other_company, Role.ADMIN)
    return {"no_token": client} | {name: sign_in(caller) for name, caller in callers.items()}


def send_request(client, route: Route, records: Records):
    method, path = records.fill_placeholders(route.request_line).split(" ", 1)
    if path == "/attachments":
        return upload_pdf(client)
    return client.open(
        path, method=method, json=records.fill_placeholders(route.body), buffered=True
    )


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.request_line)
def test_route_allows_only_the_listed_callers(clients, route):
    results = {}
    for caller, client in clients.items():
        response = send_request(client, route, Records(clients["owner"], clients["planner"]))
        results[caller] = OK if response.status_code < 300 else response.status_code

    assert results == route.access._asdict()


@pytest.mark.parametrize(
    ("caller", "hidden_names"),
    [
        ("colleague", ["employee_id", "request_id", "message_id", "order_id", "job_id"]),
        ("other_supervisor", ["employee_id", "request_id", "message_id"]),
        ("other_company_admin", ["employee_id", "request_id", "message_id", "order_id", "job_id"]),
    ],
)
def test_no_list_shows_a_record_that_the_caller_cannot_open(clients, caller, hidden_names):
    records = Records(clients["owner"], clients["planner"])
    hidden_ids = [records[name] for name in hidden_names]
    list_routes = [route for route in ROUTES if re.fullmatch("GET [^{]+", route.request_line)]

    text = "".join(send_request(clients[caller], route, records).text for route in list_routes)

    assert [record_id for record_id in hidden_ids if record_id in text] == []


def test_table_lists_every_route(app):
    adapter = app.url_map.bind("localhost")
    listed_routes = set()
    for route in ROUTES:
        method, target = route.request_line.split(" ", 1)
        path = re.sub(r"{\w+}", "00000000-0000-0000-0000-000000000000", target.partition("?")[0])
        listed_routes.add((method, adapter.match(path, method, return_rule=True)[0].rule))

    assert listed_routes == {
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        if not rule.rule.startswith("/admin")
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


def test_back_office_has_no_unlisted_public_endpoint():
    assert PUBLIC_ENDPOINTS == PUBLIC_BACK_OFFICE_ENDPOINTS


def test_back_office_has_only_the_methods_that_its_table_calls(app):
    rules = [rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/admin")]

    assert set().union(*(rule.methods for rule in rules)) == {"GET", "POST", "HEAD", "OPTIONS"}


def test_back_office_ignores_an_administrators_api_token(admin_client):
    response = admin_client.get("/admin/employees")

    assert response.location.startswith("/admin/sign-in")
