"""Stores each background task in the transaction that queues it, until the task succeeds.

Redis carries only the row's ID, so a lost message delays a task and a repeated one does nothing.
"""

import logging
from collections.abc import Callable, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shiftline.core.clock import get_current_time
from shiftline.core.database import Base, UuidPrimaryKey, db
from shiftline.core.transaction import commit_transaction, transaction

logger = logging.getLogger(__name__)

# A task whose process died runs again after this time. It must exceed the longest task.
LEASE_DURATION = timedelta(hours=1)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)
RETRY_PERIOD = timedelta(days=3)
DISPATCH_BATCH_SIZE = 500


class QueuedTask(UuidPrimaryKey, Base):
    __tablename__ = "queued_tasks"

    name: Mapped[str]
    args: Mapped[list[Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
    due_at: Mapped[datetime]


def add_task(name: str, args: Sequence[object], now: datetime) -> UUID:
    task = QueuedTask(id=uuid4(), name=name, args=list(args), created_at=now, due_at=now)
    db.session.add(task)
    return task.id


def list_due_task_ids(now: datetime) -> Sequence[UUID]:
    statement = select(QueuedTask.id).where(QueuedTask.due_at <= now).order_by(QueuedTask.due_at)
    return db.session.scalars(statement.limit(DISPATCH_BATCH_SIZE)).all()


def claim_task(task_id: UUID, now: datetime) -> QueuedTask | None:
    """Commit a lease. Return None for a task that is complete, running or not due."""
    task = db.session.scalar(
        update(QueuedTask)
        .where(QueuedTask.id == task_id, QueuedTask.due_at <= now)
        .values(due_at=now + LEASE_DURATION)
        .returning(QueuedTask)
    )
    commit_transaction()
    return task


def delete_task(task_id: UUID) -> None:
    db.session.execute(delete(QueuedTask).where(QueuedTask.id == task_id))


def schedule_retry(task: QueuedTask, now: datetime) -> None:
    age = now - task.created_at
    if age >= RETRY_PERIOD:
        logger.error("Task %s %s is abandoned after %s", task.name, task.id, RETRY_PERIOD)
        delete_task(task.id)
    else:
        # A delay equal to the task's age doubles with each attempt.
        task.due_at = now + min(max(age, FIRST_RETRY_DELAY), MAX_RETRY_DELAY)


def run_task(task_id: UUID, call_task: Callable[[str, list[Any]], object]) -> None:
    task = claim_task(task_id, get_current_time())
    if task is None:
        return
    try:
        with transaction():
            call_task(task.name, task.args)
            delete_task(task_id)
    except Exception:
        logger.exception("Task %s %s failed", task.name, task_id)
        schedule_retry(task, get_current_time())
