"""Long tasks whose progress is stored, so that a page can poll it."""

import logging
from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from threading import Thread
from typing import TypeVar
from uuid import UUID

from celery import Task
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shiftline.core.background import queue_task
from shiftline.core.config import get_settings
from shiftline.core.database import db
from shiftline.core.scope import CompanyModel, get_record, set_company_scope
from shiftline.core.transaction import commit_transaction, run_after_commit, transaction

logger = logging.getLogger(__name__)


class JobState(StrEnum):
    DRAFT = "draft"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Job(CompanyModel):
    __abstract__ = True

    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    created_at: Mapped[datetime]
    state: Mapped[JobState] = mapped_column(default=JobState.DRAFT)
    completed_count: Mapped[int] = mapped_column(default=0)
    total_count: Mapped[int] = mapped_column(default=0)


JobT = TypeVar("JobT", bound=Job)


def queue_long_task(task: Task, *args: object) -> None:
    """Like `queue_task`, but without Redis it uses a thread, so that the request returns."""
    if get_settings().redis_url is None:
        run_after_commit(Thread(target=task.delay, args=args, name=task.name, daemon=True).start)
    else:
        queue_task(task, *args)


def start_job(job: Job, task: Task) -> None:
    job.state = JobState.RUNNING
    job.completed_count = 0
    queue_long_task(task, str(job.id))


def report_progress(job: Job, completed_count: int) -> None:
    """Commit the count. Call it only before the job's own writes."""
    job.completed_count = completed_count
    commit_transaction()


def run_job(model: type[JobT], job_id: str, perform: Callable[[JobT], None]) -> None:
    """Call `perform` in the job's company and store the outcome. A redelivery does nothing."""
    job = get_record(model, UUID(job_id))
    if job.state is not JobState.RUNNING:
        return
    set_company_scope(job.company_id)
    try:
        with transaction():
            perform(job)
            if job.state is JobState.RUNNING:
                job.state = JobState.SUCCEEDED
    except Exception:
        logger.exception("%s %s failed", model.__name__, job_id)
        job.state = JobState.FAILED
        db.session.flush()
