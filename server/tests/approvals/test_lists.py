import pytest

from tests.approvals.builders import (
    approve_request,
    build_missed_punch,
    build_overtime,
    build_shift_leave,
    submit_request,
    withdraw_request,
)
from tests.support.builders import create_employee


def list_requests(client, **query):
    return client.get("/requests", query_string=query).json


def list_types(client, **query):
    return [request["type"] for request in list_requests(client, **query)["items"]]


@pytest.fixture
def requests(clock, employee, employee_client, supervisor_client):
    """Approved leave, then a pending missed punch, then pending overtime."""
    employee.display_name = "Wei Chen"
    submitted = []
    for body in [
        build_shift_leave("2026-06-08"),
        build_missed_punch(),
        build_overtime(reason="100% rush"),
    ]:
        submitted.append(submit_request(employee_client, body))
        clock.advance(minutes=1)
    approve_request(supervisor_client, submitted[0])
    return submitted


def test_list_is_newest_first(employee_client, requests):
    assert list_types(employee_client) == ["overtime", "missedPunch", "leave"]


def test_own_list_leaves_out_assigned_requests(supervisor_client, requests):
    assert list_types(supervisor_client) == []


def test_approval_list_leaves_out_other_teams(admin_client, requests):
    assert list_types(admin_client, scope="toApprove") == []


def test_list_filters_by_status(supervisor_client, requests):
    assert list_types(supervisor_client, scope="toApprove", status="approved") == ["leave"]


@pytest.mark.parametrize(
    ("search", "expected_types"),
    [
        ("RUSH", ["overtime"]),
        ("%", ["overtime"]),
        ("annual", ["leave"]),
        ("missed", ["missedPunch"]),
        ("加班", ["overtime"]),
        ("wei", ["overtime", "missedPunch", "leave"]),
        ("nobody", []),
    ],
)
def test_search_matches_reason_kind_type_and_name(
    supervisor_client, requests, search, expected_types
):
    assert list_types(supervisor_client, scope="toApprove", search=search) == expected_types


def test_cursor_continues_the_list(employee_client, requests):
    cursor = list_requests(employee_client, limit=2)["nextCursor"]

    assert list_types(employee_client, limit=2, cursor=cursor) == ["leave"]


@pytest.mark.parametrize("path", ["/requests?scope=toApprove", "/notifications", "/team"])
def test_statement_count_does_not_grow_with_the_list(
    company, supervisor, supervisor_client, sign_in, statements, path
):
    def add_requests_and_count_statements(request_count):
        for _ in range(request_count):
            member = create_employee(company, supervisor=supervisor)
            submit_request(sign_in(member), build_shift_leave("2026-06-08"))
        statements.clear()
        supervisor_client.get(path)
        return len(statements)

    assert [add_requests_and_count_statements(1), add_requests_and_count_statements(8)] == [2, 2]


def test_today_counts_what_awaits_the_approver(supervisor_client, requests):
    supervisor_client.post(f"/requests/{requests[1]['id']}/read")

    assert supervisor_client.get("/home/today").json["counts"] == {
        "pendingApprovalCount": 2,
        "unreadApprovalCount": 1,
        "unreadDecisionCount": 0,
        "unreadNotificationCount": 1,
    }


def test_decision_is_unread_for_the_requester(employee_client, requests):
    items = list_requests(employee_client)["items"]

    assert [request["isUnread"] for request in items] == [False, False, True]


def test_reading_a_decision_clears_its_counts(employee_client, requests):
    employee_client.post(f"/requests/{requests[0]['id']}/read")

    assert set(employee_client.get("/home/today").json["counts"].values()) == {0}


def test_withdrawn_request_no_longer_awaits_the_approver(employee_client, supervisor_client):
    withdraw_request(employee_client, submit_request(employee_client))

    assert supervisor_client.get("/home/today").json["counts"]["unreadApprovalCount"] == 0
