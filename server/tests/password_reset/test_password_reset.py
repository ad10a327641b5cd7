import re

import pytest

from shiftline.auth.service import replace_password
from shiftline.core.background import dispatch_due_tasks
from shiftline.employees.models import Language
from tests.support.builders import PASSWORD, create_employee
from tests.support.client import run_concurrently

NEW_PASSWORD = "a new password"


@pytest.fixture
def employee(company):
    return create_employee(company, account="mei", email="mei@example.com")


def request_link(client, account="mei", **options):
    body = {"companyCode": "north", "account": account}
    return client.post("/auth/password-reset", json=body, **options)


def read_link_path(mailbox):
    body = mailbox.messages[-1].get_content()
    return re.search(r"https://shiftline\.example(/password-reset/\S+)", body)[1]


def submit_password(client, path, password=NEW_PASSWORD, confirmation=None):
    return client.post(path, data={"password": password, "confirmation": confirmation or password})


def get_sign_in_status(client, password):
    body = {"companyCode": "NORTH", "account": "mei", "password": password}
    return client.post("/auth/login", json=body).status_code


@pytest.fixture
def link_path(client, employee, mailbox):
    request_link(client)
    return read_link_path(mailbox)


def test_new_password_signs_in(client, link_path):
    submit_password(client, link_path)

    assert get_sign_in_status(client, NEW_PASSWORD) == 200


def test_reset_invalidates_the_old_password(client, link_path):
    submit_password(client, link_path)

    assert get_sign_in_status(client, PASSWORD) == 401


def test_reset_revokes_sessions(client, employee_client, link_path):
    submit_password(client, link_path)

    assert employee_client.get("/me").status_code == 401


def test_link_works_once(client, link_path):
    submit_password(client, link_path)

    assert submit_password(client, link_path, "another password").status_code == 410


def test_concurrent_submissions_use_the_link_once(client, link_path):
    responses = run_concurrently(
        4, lambda index: submit_password(client, link_path, f"password {index}")
    )

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


def test_opening_the_link_does_not_use_it(client, link_path):
    client.get(link_path)

    assert submit_password(client, link_path).status_code == 200


def test_link_expires_after_30_minutes(client, clock, link_path):
    clock.advance(minutes=30)

    assert submit_password(client, link_path).status_code == 410


def test_newer_link_replaces_the_previous_one(client, clock, link_path):
    clock.advance(minutes=2)
    request_link(client)

    assert client.get(link_path).status_code == 410


def test_password_change_invalidates_the_link(client, employee, link_path):
    replace_password(employee, "another hash", is_temporary=True)

    assert client.get(link_path).status_code == 410


def test_deactivation_invalidates_the_link(client, employee, link_path):
    employee.active = False

    assert client.get(link_path).status_code == 410


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_text"),
    [
        ("short", "short", "Use 8 to 128 characters."),
        (NEW_PASSWORD, "something else", "The two passwords are different."),
    ],
)
def test_invalid_password_is_explained(client, link_path, password, confirmation, expected_text):
    response = submit_password(client, link_path, password, confirmation)

    assert response.status_code == 422
    assert expected_text in response.text


@pytest.mark.parametrize("account", ["unknown", "no-address", "inactive"])
def test_response_does_not_reveal_the_account(client, company, employee, mailbox, account):
    create_employee(company, account="no-address")
    create_employee(company, account="inactive", email="gone@example.com", active=False)

    response = request_link(client, account)

    assert mailbox.messages == []
    assert (response.status_code, response.data) == (request_link(client).status_code, b"")


def test_repeated_requests_send_one_mail(client, employee, mailbox):
    request_link(client)
    request_link(client)

    assert len(mailbox.messages) == 1


def test_link_ignores_the_host_header(client, employee, mailbox):
    request_link(client, headers={"Host": "other.example"})

    assert "other.example" not in mailbox.messages[0].get_content()


def test_link_works_after_a_retried_delivery(client, employee, mailbox, clock):
    mailbox.refusal_count = 1
    request_link(client)

    clock.advance(minutes=1)
    dispatch_due_tasks.delay()

    assert client.get(read_link_path(mailbox)).status_code == 200


def test_page_uses_the_language_of_the_employee(client, employee, link_path):
    employee.language = Language.TRADITIONAL_CHINESE

    assert "設定新密碼" in client.get(link_path).text


def test_server_without_mail_returns_its_own_error_code(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "mail_server", None)

    assert request_link(client).json["code"] == "mailNotConfigured"
