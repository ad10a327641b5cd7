import pytest

from shiftline.core.background import dispatch_due_tasks, run_queued_task
from shiftline.employees.models import Language
from tests.approvals.builders import (
    approve_request,
    build_overtime,
    get_request,
    reject_request,
    submit_request,
    withdraw_request,
)
from tests.support.sockets import connect_socket, read_topics


@pytest.fixture(autouse=True)
def contact_details(employee, supervisor):
    employee.display_name, employee.email = "Wei Chen", "wei@example.com"
    supervisor.display_name, supervisor.email = "Mei Lin", "mei@example.com"


def list_notifications(client):
    return client.get("/notifications").json["items"]


def raise_connection_error(*_args, **_kwargs):
    raise ConnectionError("Redis is unreachable")


def test_submission_refreshes_the_approver(employee_client, supervisor_client):
    socket = connect_socket(supervisor_client)

    submit_request(employee_client)

    assert read_topics(socket) >= {"requests", "notifications", "today"}


def test_approval_refreshes_the_requester(employee_client, supervisor_client):
    request = submit_request(employee_client)
    socket = connect_socket(employee_client)

    approve_request(supervisor_client, request)

    assert read_topics(socket) >= {"requests", "notifications", "attendance"}


def test_colleague_receives_no_update(employee_client, supervisor_client, planner_client):
    socket = connect_socket(planner_client)

    approve_request(supervisor_client, submit_request(employee_client))

    assert read_topics(socket) == set()


def test_decision_notifies_the_requester(employee_client, supervisor_client):
    request = submit_request(employee_client)
    reject_request(supervisor_client, request)

    [notification] = list_notifications(employee_client)

    assert (notification["kind"], notification["personName"]) == ("requestRejected", "Mei Lin")
    assert notification["requestId"] == request["id"]


def test_withdrawal_supersedes_the_submission(clock, employee_client, supervisor_client):
    request = submit_request(employee_client)
    clock.advance(minutes=1)
    withdraw_request(employee_client, request)

    assert [(item["kind"], item["isRead"]) for item in list_notifications(supervisor_client)] == [
        ("requestWithdrawn", False),
        ("requestSubmitted", True),
    ]


def test_all_notifications_can_be_marked_read(employee_client, supervisor_client):
    submit_request(employee_client)

    supervisor_client.post("/notifications/read")

    assert list_notifications(supervisor_client)[0]["isRead"] is True


def test_approver_gets_mail_with_local_times(employee_client, mailbox):
    submit_request(employee_client)

    [message] = mailbox.messages
    assert message["To"] == "mei@example.com"
    assert message["Subject"] == "Wei Chen's overtime request needs your decision"
    assert "Mon 01 Jun 2026, 18:00 – Mon 01 Jun 2026, 21:00" in message.get_content()


def test_requester_gets_the_decision_in_their_language(
    employee, employee_client, supervisor_client, mailbox
):
    employee.language = Language.TRADITIONAL_CHINESE

    reject_request(supervisor_client, submit_request(employee_client), "訂單已取消")

    message = mailbox.messages[-1]
    assert (message["To"], message["Subject"]) == ("wei@example.com", "Mei Lin 已駁回您的加班申請")
    assert "駁回原因：訂單已取消" in message.get_content()


def test_employee_without_an_address_gets_no_mail(supervisor, employee_client, mailbox):
    supervisor.email = None

    submit_request(employee_client)

    assert mailbox.messages == []


def test_line_break_in_a_name_adds_no_header(employee, employee_client, mailbox):
    employee.display_name = "Wei\r\nBcc: other@example.com"

    submit_request(employee_client)

    assert mailbox.messages[0]["Bcc"] is None


def test_refused_mail_is_retried(employee_client, mailbox, clock):
    mailbox.refusal_count = 1
    submit_request(employee_client)

    clock.advance(minutes=1)
    dispatch_due_tasks.delay()

    assert len(mailbox.messages) == 1


def test_request_survives_a_failing_mail_server(employee_client, supervisor_client, mailbox):
    mailbox.refusal_count = 100

    request = submit_request(employee_client)

    assert get_request(supervisor_client, request)["status"] == "pending"


def test_request_survives_a_redis_failure(app, employee_client, supervisor_client, monkeypatch):
    monkeypatch.setattr(run_queued_task, "delay", raise_connection_error)
    monkeypatch.setattr(app.extensions["socketio"], "emit", raise_connection_error)

    request = submit_request(employee_client)

    assert get_request(supervisor_client, request)["status"] == "pending"


def test_refused_request_sends_no_mail(employee_client, mailbox):
    employee_client.post("/requests", json=build_overtime(end="2026-06-01T17:00"))

    assert mailbox.messages == []
