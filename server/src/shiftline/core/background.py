"""Celery set-up. Declare a task with `celery.shared_task` and start it with `queue_task`."""

from functools import partial
from typing import Any

from celery import Celery, Task
from flask import Flask

from shiftline.core.config import Settings
from shiftline.core.transaction import run_after_commit, transaction

BROKER_TIMEOUT_SECONDS = 1


def init_celery(app: Flask, settings: Settings) -> Celery:
    class TransactionalTask(Task):  # type: ignore[misc]
        """Runs with its own database session, which has no company scope yet."""

        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context(), transaction():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=TransactionalTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://",
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        task_always_eager=settings.redis_url is None,
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry=False,
    )
    celery.set_default()
    app.extensions["celery"] = celery
    return celery


def queue_task(task: Task, *args: object) -> None:
    """Start `task` after the commit. `args` must be serializable as JSON."""
    run_after_commit(partial(task.delay, *args))
