"""Two gunicorn servers that share only PostgreSQL, Redis, the key and the upload directory."""

from collections.abc import Iterator

import pytest

from tests.interop.support.phone import Phone
from tests.interop.support.processes import wait_until
from tests.interop.support.services import GunicornService
from tests.support.builders import PASSWORD

PDF_CONTENT = b"%PDF-1.7"


@pytest.fixture
def second_gunicorn(tmp_path_factory, environment) -> Iterator[GunicornService]:
    with GunicornService(tmp_path_factory.mktemp("second_server"), environment) as service:
        yield service


@pytest.fixture
def phones(gunicorn, second_gunicorn, employee) -> tuple[Phone, Phone]:
    """One session, which the first server issued, on each server."""
    phone = Phone(gunicorn.url)
    phone.sign_in(employee.company.code, employee.account, PASSWORD)
    return phone, Phone(second_gunicorn.url, phone.token)


def test_upload_can_be_downloaded_from_the_other_server(phones):
    first, second = phones
    files = {"file": ("note.pdf", PDF_CONTENT)}

    attachment = first.send_request("POST", "/attachments", files=files).json()

    assert second.send_request("GET", f"/attachments/{attachment['id']}").content == PDF_CONTENT


def test_event_reaches_a_socket_on_the_other_server(phones, redis):
    first, second = phones
    updates = second.connect_socket()
    wait_until(redis.count_event_subscribers)

    first.record_punch()

    assert "today" in wait_until(lambda: updates.topics)


def test_retry_on_the_other_server_returns_the_first_punch(phones):
    headers = {"Idempotency-Key": "clock-in"}

    first_punch, second_punch = (phone.record_punch(headers=headers) for phone in phones)

    assert first_punch == second_punch
