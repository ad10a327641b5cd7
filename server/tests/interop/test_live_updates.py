"""The socket is on worker 0, and every call that causes an event goes to another process."""

import pytest
from socketio import Client
from sqlalchemy import update

from shiftline.auth.models import AuthSession
from shiftline.auth.tasks import delete_expired_records
from shiftline.core import outbox
from shiftline.core.clock import get_system_time
from shiftline.core.database import db
from tests.interop.support.processes import suspend_process, wait_until


@pytest.fixture
def phone(create_phone, employee):
    return create_phone(employee)


@pytest.fixture
def updates(phone, gunicorn, redis):
    with gunicorn.route_to_worker(0):
        live_updates = phone.connect_socket()
    wait_until(redis.count_event_subscribers)
    return live_updates


def test_event_reaches_a_socket_on_the_other_worker(phone, updates, gunicorn):
    with gunicorn.route_to_worker(1):
        phone.record_punch()

    assert "today" in wait_until(lambda: updates.topics)


def test_sign_out_closes_a_socket_on_the_other_worker(phone, updates, gunicorn):
    with gunicorn.route_to_worker(1):
        phone.post_json("/auth/logout", {})

    assert wait_until(lambda: updates.disconnect_reason) == Client.reason.SERVER_DISCONNECT


@pytest.mark.usefixtures("celery")
def test_celery_closes_the_socket_of_an_expired_session(updates):
    now = get_system_time()
    db.session.execute(update(AuthSession).values(expires_at=now))

    outbox.add_task(delete_expired_records.name, [], now)
    db.session.commit()

    assert wait_until(lambda: updates.disconnect_reason) == Client.reason.SERVER_DISCONNECT


def test_event_is_delivered_after_redis_hangs(phone, updates, gunicorn, redis):
    with suspend_process(redis.process), gunicorn.route_to_worker(1):
        phone.record_punch()
        wait_until(lambda: "Redis is unavailable for live updates" in gunicorn.read_log())

    assert "today" in wait_until(lambda: updates.topics)


def test_socket_must_reconnect_after_redis_restarts(updates, redis):
    redis.stop()
    redis.start()

    assert wait_until(lambda: updates.disconnect_reason)


def test_event_is_delivered_to_a_new_socket_after_redis_restarts(phone, updates, gunicorn, redis):
    redis.stop()
    redis.start()
    wait_until(lambda: updates.disconnect_reason)
    with gunicorn.route_to_worker(0):
        new_updates = phone.connect_socket()

    with gunicorn.route_to_worker(1):
        phone.record_punch()

    assert "today" in wait_until(lambda: new_updates.topics)
