from collections.abc import Iterator

import psycopg
import pytest

from shiftline.core import query_timeout

PUNCH_BODY = {"kind": "in", "deviceTime": "2026-06-01T09:00:00Z"}


@pytest.fixture
def locked_employee(settings, employee, employee_client) -> Iterator[psycopg.Connection]:
    """The connection that holds the lock that a punch needs."""
    with psycopg.connect(settings.database_url) as connection:
        connection.execute("SELECT FROM employees WHERE id = %s FOR UPDATE", [employee.id])
        yield connection


def send_punch_with_short_timeout(client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(query_timeout, "DEFAULT_TIMEOUT_SECONDS", 0.2)
        return client.post("/punches", json=PUNCH_BODY)


def test_unanswered_statement_is_service_unavailable(locked_employee, employee_client, monkeypatch):
    response = send_punch_with_short_timeout(employee_client, monkeypatch)

    assert (response.status_code, response.json["code"]) == (503, "serviceUnavailable")


def test_call_succeeds_after_a_timeout(locked_employee, employee_client, monkeypatch):
    send_punch_with_short_timeout(employee_client, monkeypatch)
    locked_employee.rollback()

    assert employee_client.post("/punches", json=PUNCH_BODY).status_code == 201


def test_back_office_has_a_longer_timeout(app):
    with app.app_context(), app.test_request_context("/admin/sign-in"):
        app.preprocess_request()

        assert query_timeout.get_query_timeout() > query_timeout.DEFAULT_TIMEOUT_SECONDS


def test_task_has_no_timeout(app):
    assert query_timeout.get_query_timeout() is None
