"""Celery set-up. Declare a task with `celery.shared_task` and start it with `queue_task`."""

from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

from celery import Celery, Task, shared_task
from flask import Flask, current_app

from shiftline.core import outbox
from shiftline.core.clock import get_current_time
from shiftline.core.config import Settings, get_settings
from shiftline.core.redis_writer import REDIS_TIMEOUT_OPTIONS, RedisWriter
from shiftline.core.transaction import run_after_commit, transaction

DISPATCH_INTERVAL = timedelta(seconds=5)

broker_writer = RedisWriter("the task broker")


def init_celery(app: Flask, settings: Settings) -> Celery:
    class TransactionalTask(Task):  # type: ignore[misc]
        """Runs with its own database session, which has no company scope yet."""

        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context(), transaction():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=TransactionalTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://",
        broker_connection_max_retries=None,
        broker_transport_options=REDIS_TIMEOUT_OPTIONS,
        task_always_eager=settings.redis_url is None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    celery.add_periodic_task(DISPATCH_INTERVAL, dispatch_due_tasks.s())
    celery.set_default()
    app.extensions["celery"] = celery
    return celery


@shared_task  # type: ignore[untyped-decorator]
def run_queued_task(queued_task_id: str) -> None:
    tasks = current_app.extensions["celery"].tasks
    outbox.run_task(UUID(queued_task_id), lambda name, args: tasks[name].run(*args))


@shared_task  # type: ignore[untyped-decorator]
def dispatch_due_tasks() -> None:
    """Start the tasks whose retry is due, and those whose message Redis lost."""
    for queued_task_id in outbox.list_due_task_ids(get_current_time()):
        run_after_commit(partial(run_queued_task.delay, str(queued_task_id)))


def queue_task(task: Task, *args: object) -> None:
    """Run `task` after the commit, and again if it raises. `args` must be serializable as JSON."""
    queued_task_id = outbox.add_task(task.name, args, get_current_time())
    start_task = partial(run_queued_task.delay, str(queued_task_id))
    if get_settings().redis_url is None:
        run_after_commit(start_task)
    else:
        run_after_commit(partial(broker_writer.submit, start_task))
