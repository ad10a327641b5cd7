from collections.abc import Iterator

import pytest
import socketio

from shiftline.core.database import db
from shiftline.core.outbox import QueuedTask
from tests.interop.support.phone import Phone
from tests.interop.support.processes import WAIT_TIMEOUT_SECONDS, suspend_process, wait_until
from tests.support.builders import PASSWORD, create_employee

SUPERVISOR_ADDRESS = "supervisor@example.com"


@pytest.fixture
def supervisor(company):
    return create_employee(company, email=SUPERVISOR_ADDRESS)


@pytest.fixture(params=["stopped", "hung"])
def unavailable_redis(request, redis, gunicorn) -> Iterator[None]:
    if request.param == "stopped":
        redis.stop()
        yield
    else:
        with suspend_process(redis.process):
            yield


def wait_until_outbox_is_empty() -> None:
    wait_until(lambda: db.session.query(QueuedTask).count() == 0)


def list_recipients(smtp) -> list[str]:
    return [message["To"] for message in smtp.mailbox.messages]


@pytest.fixture
def running_celery(celery, gunicorn, company):
    """Celery after it has run one task, so that it holds connections to Redis and PostgreSQL."""
    Phone(gunicorn.url).post_json(
        "/auth/password-reset", {"companyCode": company.code, "account": "nobody"}
    )
    wait_until_outbox_is_empty()
    return celery


@pytest.mark.usefixtures("unavailable_redis")
def test_sign_in_punch_and_decision_work_without_redis(
    gunicorn, create_phone, employee, supervisor
):
    phone = Phone(gunicorn.url)

    phone.sign_in(employee.company.code, employee.account, PASSWORD)
    punch = phone.record_punch()
    decision_path = f"/requests/{phone.submit_overtime()['id']}/decision"
    decision = create_phone(supervisor).post_json(decision_path, {"status": "approved"})

    assert (punch["kind"], decision["status"]) == ("in", "approved")


def test_mail_arrives_after_smtp_returns(running_celery, create_phone, employee, smtp):
    smtp.stop()
    create_phone(employee).submit_overtime()
    wait_until(lambda: "ConnectionRefusedError" in running_celery.read_log())

    smtp.start()

    wait_until_outbox_is_empty()
    assert list_recipients(smtp) == [SUPERVISOR_ADDRESS]


@pytest.mark.usefixtures("running_celery")
def test_mail_survives_the_loss_of_redis_and_gunicorn(
    create_phone, employee, gunicorn, redis, smtp
):
    redis.stop()
    create_phone(employee).submit_overtime()
    gunicorn.stop()

    redis.start()

    wait_until_outbox_is_empty()
    assert list_recipients(smtp) == [SUPERVISOR_ADDRESS]


@pytest.mark.usefixtures("running_celery")
def test_mail_arrives_once_after_redis_hangs(create_phone, employee, gunicorn, redis, smtp):
    with suspend_process(redis.process):
        create_phone(employee).submit_overtime()
        wait_until(lambda: "Redis is unavailable for the task broker" in gunicorn.read_log())

    wait_until_outbox_is_empty()
    assert list_recipients(smtp) == [SUPERVISOR_ADDRESS]


@pytest.mark.usefixtures("running_celery")
def test_celery_recovers_from_a_postgresql_restart(
    create_phone, employee, gunicorn, restartable_postgres, smtp
):
    phone = create_phone(employee)
    restartable_postgres.stop()
    restartable_postgres.start()
    gunicorn.wait_for_workers()

    phone.submit_overtime()

    assert wait_until(lambda: list_recipients(smtp)) == [SUPERVISOR_ADDRESS]


def test_calls_get_503_while_postgresql_is_down(create_phone, employee, restartable_postgres):
    phone = create_phone(employee)

    restartable_postgres.stop()

    # More calls than there are pooled connections, so that new connections are refused too.
    responses = [phone.send_request("GET", "/home/today") for _ in range(10)]
    results = {(response.status_code, response.json()["code"]) for response in responses}
    assert results == {(503, "serviceUnavailable")}


def test_socket_is_refused_while_postgresql_is_down(create_phone, employee, restartable_postgres):
    phone = create_phone(employee)

    restartable_postgres.stop()

    with pytest.raises(socketio.exceptions.ConnectionError):
        phone.connect_socket()


def test_call_gets_503_while_postgresql_is_frozen(create_phone, employee, postgres):
    phone = create_phone(employee)

    with postgres.suspend_processes():
        response = phone.send_request("GET", "/home/today", timeout=WAIT_TIMEOUT_SECONDS)

    assert (response.status_code, response.json()["code"]) == (503, "serviceUnavailable")
