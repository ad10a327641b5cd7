"""Mail through a real Redis and a real Celery worker, both on loopback."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager

import pytest
from celery import Celery

from shiftline.core.database import db
from shiftline.core.tasks import deliver_mail
from shiftline.password_reset.tasks import send_reset_link
from tests.support.mail import LOOPBACK_ADDRESS, find_free_port

TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition was false for {TIMEOUT_SECONDS} s"
        time.sleep(0.1)


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_ADDRESS, port)) == 0


@contextmanager
def run_process(command, **environment):
    with subprocess.Popen(command, env=os.environ | environment) as process:
        try:
            yield
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def redis_url():
    port = find_free_port()
    with run_process(
        ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
    ):
        wait_until(lambda: is_listening(port))
        yield f"redis://{LOOPBACK_ADDRESS}:{port}"


@pytest.fixture(scope="module")
def producer(migrated_app, settings, redis_url):
    """Queues tasks for a worker that has the test's database and mail server."""
    command = [sys.executable, "-m", "celery", "--app", "shiftline.worker", "worker", "--pool=solo"]
    with run_process(
        command,
        DATABASE_URL=settings.database_url,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        REDIS_URL=redis_url,
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=str(settings.mail_port),
        MAIL_ENCRYPTION=settings.mail_encryption,
        MAIL_SENDER=settings.mail_sender,
        PUBLIC_URL=str(settings.public_url),
    ):
        yield Celery(broker=redis_url, set_as_current=False)


def test_worker_retries_refused_mail(producer, mailbox):
    mailbox.refusal_count = 1

    producer.send_task(deliver_mail.name, ["wei@example.com", "主旨", "Body"])

    wait_until(lambda: mailbox.messages)
    assert [message["Subject"] for message in mailbox.messages] == ["主旨"]


def test_worker_sends_a_reset_link(producer, employee, mailbox):
    employee.email = "wei@example.com"
    db.session.commit()

    producer.send_task(send_reset_link.name, ["NORTH", employee.account])

    wait_until(lambda: mailbox.messages)
    assert "https://shiftline.example/password-reset/" in mailbox.messages[0].get_content()
