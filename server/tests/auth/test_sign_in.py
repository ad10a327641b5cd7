import logging
from functools import partial

import pytest
from sqlalchemy import select

from shiftline.auth import service
from shiftline.auth.lockout import MAX_FAILURE_COUNT, clear_lockout
from shiftline.auth.passwords import hash_password
from shiftline.core.database import Base, db
from tests.auth.calls import NEW_PASSWORD, change_password, post_login
from tests.support.builders import PASSWORD, create_employee
from tests.support.clock import parse_time


@pytest.fixture
def employee(company):
    return create_employee(company, account="wei.chen")


@pytest.fixture
def send_login(client, employee):
    return partial(post_login, client, employee)


@pytest.fixture
def lockout(send_login):
    for _ in range(MAX_FAILURE_COUNT):
        send_login(password="wrong")


def test_sign_in_returns_the_profile(send_login, employee):
    assert send_login().json["profile"]["id"] == str(employee.id)


def test_session_lasts_30_days(send_login):
    assert parse_time(send_login().json["expiresAt"]) == parse_time("2026-07-01T09:00")


def test_code_and_account_ignore_case_and_spaces(send_login):
    assert send_login(companyCode=" north ", account=" Wei.Chen ").status_code == 200


def test_every_refusal_has_the_same_response(send_login, company, other_company):
    create_employee(company, account="former", active=False)

    responses = [
        send_login(password="wrong"),
        send_login(account="nobody"),
        send_login(account="former"),
        send_login(companyCode="NOWHERE"),
        send_login(companyCode=other_company.code),
    ]

    assert len({(response.status_code, response.text) for response in responses}) == 1
    assert (responses[0].status_code, responses[0].json["code"]) == (401, "invalidCredentials")


def test_locked_account_refuses_the_correct_password(lockout, send_login):
    response = send_login()

    assert (response.status_code, response.json["params"]) == (429, {"retryAfterSeconds": 900})


def test_lockout_ends_after_15_minutes(lockout, send_login, clock):
    clock.advance(minutes=15)

    assert send_login().status_code == 200


def test_lockout_can_be_cleared(lockout, send_login):
    clear_lockout("north", "Wei.Chen")

    assert send_login().status_code == 200


def test_lockout_does_not_affect_other_accounts(lockout, send_login, planner):
    assert send_login(account=planner.account).status_code == 200


def test_unknown_account_is_locked_like_a_known_one(send_login):
    statuses = [send_login(account="nobody").status_code for _ in range(MAX_FAILURE_COUNT + 1)]

    assert statuses == [401] * MAX_FAILURE_COUNT + [429]


def test_sign_in_resets_the_failure_count(send_login):
    for _ in range(MAX_FAILURE_COUNT - 1):
        send_login(password="wrong")
    send_login()
    send_login(password="wrong")

    assert send_login().status_code == 200


def test_hashing_holds_no_database_connection(send_login, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(
        service, "verify_password", lambda *_: connection_counts.append(db.engine.pool.checkedout())
    )

    send_login()

    assert connection_counts == [0]


def test_password_reset_during_hashing_refuses_the_old_password(send_login, employee, monkeypatch):
    session = db.session()

    def reset_password_and_accept(*_):
        employee.password_hash = hash_password(NEW_PASSWORD)
        session.commit()
        return True

    monkeypatch.setattr(service, "verify_password", reset_password_and_accept)

    assert send_login().status_code == 401


@pytest.mark.parametrize("field", ["companyCode", "account", "password"])
@pytest.mark.parametrize("value", ["", "a\x00b", "a" * 200, 7, None, ["a"]])
def test_invalid_field_is_named(send_login, field, value):
    response = send_login(**{field: value})

    assert (response.status_code, response.json["fields"][0]["field"]) == (422, field)


def test_validation_error_does_not_echo_the_password(send_login):
    assert "secret" not in send_login(password="secret\x00").text


def test_password_reaches_no_table_or_log(send_login, employee_client, caplog):
    caplog.set_level(logging.DEBUG)
    send_login()
    send_login(account=PASSWORD)
    change_password(employee_client)

    rows = [db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables]

    stored_text = repr([tuple(row) for table_rows in rows for row in table_rows]) + caplog.text
    assert PASSWORD not in stored_text
    assert NEW_PASSWORD not in stored_text
