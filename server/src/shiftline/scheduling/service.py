"""Changes to jobs. Each locks the job's order first and its lines second."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from psycopg.errors import ExclusionViolation
from sqlalchemy import exc, select

from shiftline.core.database import db
from shiftline.core.errors import ConflictError, InvalidFieldError, NotFoundError
from shiftline.core.scope import get_record
from shiftline.employees.models import Employee
from shiftline.orders.models import JobStatus, Order, ProductionLine, ScheduleJob
from shiftline.orders.schemas import JobSummary
from shiftline.orders.service import (
    lock_lines,
    lock_order,
    record_batch,
    require_open,
    require_version,
    save_order,
)
from shiftline.orders.state import add_job, finish_job
from shiftline.scheduling.lines import UnknownLineError, get_line_by_name
from shiftline.scheduling.queries import find_free_interval, get_conflicting_job
from shiftline.scheduling.schemas import (
    MAX_JOB_DURATION,
    JobCreateBody,
    JobUpdateBody,
    LineBusyParams,
)

MAX_JOBS_PER_ORDER = 200
NEXT_STATUSES = {JobStatus.PLANNED: JobStatus.RUNNING, JobStatus.RUNNING: JobStatus.FINISHED}


def validate_placement(line: ProductionLine, start: datetime, end: datetime) -> None:
    """`line` must be locked, because an administrator may be removing it."""
    if not line.active:
        raise UnknownLineError(line.name)
    if end <= start:
        message = f"end {end.isoformat()} must be after start {start.isoformat()}"
        raise InvalidFieldError("end", "endNotAfterStart", message)
    if end - start > MAX_JOB_DURATION:
        message = f"end must be at most {MAX_JOB_DURATION.days} days after start"
        raise InvalidFieldError("end", "jobTooLong", message, {"limit": MAX_JOB_DURATION.days})


def validate_job_qty(order: Order, qty: int) -> None:
    if qty > order.qty:
        message = f"qty {qty} exceeds the order's qty {order.qty}"
        raise InvalidFieldError("qty", "jobQtyAboveOrder", message, {"limit": order.qty})


@contextmanager
def report_line_busy(
    line: ProductionLine, start: datetime, end: datetime, job_id: UUID | None = None
) -> Iterator[None]:
    """Write the block's changes, and convert an exclusion violation into "Line busy"."""
    try:
        with db.session.begin_nested():
            yield
    except exc.IntegrityError as error:
        if not isinstance(error.orig, ExclusionViolation):
            raise
        params = LineBusyParams(
            conflicting_job=JobSummary.from_job(get_conflicting_job(line, start, end, job_id)),
            next_free_interval=find_free_interval(line, start, end - start, job_id),
        )
        raise ConflictError("lineBusy", "Line busy", params.model_dump(mode="json")) from None


def lock_job(job_id: UUID) -> ScheduleJob:
    """Lock the job's order, then return the job as last committed."""
    order_id = db.session.scalar(select(ScheduleJob.order_id).where(ScheduleJob.id == job_id))
    if order_id is None:
        raise NotFoundError("ScheduleJob", job_id)
    lock_order(order_id)
    return get_record(ScheduleJob, job_id, lock=True)


def create_job(actor: Employee, body: JobCreateBody) -> ScheduleJob:
    line = get_line_by_name(body.line)
    order = lock_order(body.order_id)
    require_open(order)
    validate_job_qty(order, body.qty)
    if len(order.jobs) >= MAX_JOBS_PER_ORDER:
        message = f"An order has at most {MAX_JOBS_PER_ORDER} jobs"
        raise ConflictError("tooManyJobs", message, {"limit": MAX_JOBS_PER_ORDER})
    lock_lines([line.id])
    validate_placement(line, body.start, body.end)
    job = ScheduleJob(
        line=line, starts_at=body.start, ends_at=body.end, qty=body.qty, status=JobStatus.PLANNED
    )
    with report_line_busy(line, body.start, body.end):
        add_job(order, job)
    save_order(actor, order)
    return job


def reschedule_job(job: ScheduleJob, line: ProductionLine, body: JobUpdateBody) -> None:
    start, end = body.start or job.starts_at, body.end or job.ends_at
    qty = body.qty or job.qty
    if (line, start, end, qty) == (job.line, job.starts_at, job.ends_at, job.qty):
        return
    if job.status is JobStatus.FINISHED:
        raise ConflictError("jobFinished", f"Job {job.id} is finished and cannot be changed")
    require_open(job.order)
    validate_placement(line, start, end)
    if qty != job.qty:
        validate_job_qty(job.order, qty)
    with report_line_busy(line, start, end, job.id):
        job.line, job.starts_at, job.ends_at, job.qty = line, start, end, qty


def advance_status(job: ScheduleJob, status: JobStatus, now: datetime) -> None:
    if NEXT_STATUSES.get(job.status) is not status:
        message = f"Job status cannot change from {job.status} to {status}"
        raise ConflictError("invalidJobTransition", message, {"status": job.status})
    if status is JobStatus.FINISHED:
        finish_job(job, now)
    else:
        job.status = status


def update_job(actor: Employee, job_id: UUID, body: JobUpdateBody, now: datetime) -> ScheduleJob:
    if body.output_qty and body.status is not JobStatus.FINISHED:
        message = "outputQty is accepted only with status finished"
        raise InvalidFieldError("outputQty", "outputWithoutFinish", message)
    job = lock_job(job_id)
    order = job.order
    require_version(f"Job {job.id}", job.version, body.version)
    require_version(f"Order {order.number}", order.version, body.order_version)
    line = get_line_by_name(body.line) if body.line else job.line
    lock_lines({job.line_id, line.id})

    reschedule_job(job, line, body)
    # The current status may be repeated, but not with output, which would then count twice.
    if body.status and (body.status is not job.status or body.output_qty):
        advance_status(job, body.status, now)
    if body.output_qty:
        record_batch(actor, order, "outputQty", body.output_qty, now)
    job.version += 1
    save_order(actor, order)
    return job


def delete_job(actor: Employee, job_id: UUID) -> None:
    job = lock_job(job_id)
    if job.status is not JobStatus.PLANNED:
        message = f"Job {job.id} is {job.status}; only a planned job can be removed"
        raise ConflictError("jobNotPlanned", message)
    lock_lines([job.line_id])
    order = job.order
    order.jobs.remove(job)
    save_order(actor, order)
