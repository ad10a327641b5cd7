from contextlib import suppress
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from shiftline.core import outbox
from shiftline.core.background import dispatch_due_tasks, run_queued_task
from shiftline.core.database import db
from shiftline.core.tasks import queue_mail
from shiftline.core.transaction import transaction
from tests.support.mail import UNKNOWN_ADDRESS


def queue_greeting(recipient: str = "mei@example.com") -> None:
    with transaction():
        queue_mail(recipient, "Hello", "Hello, Mei")


def list_queued_ids() -> list[str]:
    return [str(task_id) for task_id in db.session.scalars(select(outbox.QueuedTask.id))]


@pytest.fixture
def unsent_task_id(app, mailbox, monkeypatch):
    """A mail task whose message never reached the broker."""
    with monkeypatch.context() as patch:
        patch.setattr(run_queued_task, "delay", Mock())
        queue_greeting()
    return list_queued_ids()[0]


def test_completed_task_is_deleted(app, mailbox):
    queue_greeting()

    assert (len(mailbox.messages), list_queued_ids()) == (1, [])


def test_rollback_drops_the_task(app, mailbox):
    with suppress(ValueError), transaction():
        queue_mail("mei@example.com", "Hello", "Hello, Mei")
        raise ValueError

    assert (mailbox.messages, list_queued_ids()) == ([], [])


@pytest.mark.usefixtures("unsent_task_id")
def test_task_runs_although_its_message_was_lost(mailbox):
    dispatch_due_tasks.delay()

    assert len(mailbox.messages) == 1


def test_repeated_message_runs_the_task_once(unsent_task_id, mailbox):
    run_queued_task.delay(unsent_task_id)
    run_queued_task.delay(unsent_task_id)

    assert len(mailbox.messages) == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 0), (60, 1)])
def test_claimed_task_runs_again_only_after_its_lease(
    unsent_task_id, mailbox, clock, elapsed_minutes, expected_count
):
    outbox.claim_task(unsent_task_id, clock())

    clock.advance(minutes=elapsed_minutes)
    run_queued_task.delay(unsent_task_id)

    assert len(mailbox.messages) == expected_count


def test_retry_delay_is_at_most_five_minutes(unsent_task_id, mailbox, clock):
    mailbox.refusal_count = 1
    clock.advance(days=2)
    run_queued_task.delay(unsent_task_id)

    clock.advance(minutes=5)
    dispatch_due_tasks.delay()

    assert len(mailbox.messages) == 1


def test_task_that_fails_for_three_days_is_logged_and_deleted(
    unsent_task_id, mailbox, clock, caplog
):
    mailbox.refusal_count = 1

    clock.advance(days=3)
    run_queued_task.delay(unsent_task_id)

    assert list_queued_ids() == []
    assert f"{unsent_task_id} is abandoned" in caplog.text


def test_mail_to_an_unknown_recipient_is_logged_and_not_retried(app, mailbox, caplog):
    queue_greeting(UNKNOWN_ADDRESS)

    assert list_queued_ids() == []
    assert f"refused recipient {UNKNOWN_ADDRESS}" in caplog.text
