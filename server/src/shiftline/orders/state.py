"""The rules that relate an order's status, quantities and risk to its output and jobs. No I/O."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal
from zoneinfo import ZoneInfo

from shiftline.core.dates import get_local_date
from shiftline.orders.models import JobStatus, Order, OrderStatus, ScheduleJob

RiskKind = Literal["overdue", "endsAfterDueDate"]


@dataclass(frozen=True)
class Risk:
    kind: RiskKind
    day_count: int


def list_unfinished_jobs(order: Order) -> list[ScheduleJob]:
    return [job for job in order.jobs if job.status is not JobStatus.FINISHED]


def sum_unfinished_qty(order: Order) -> int:
    return sum(job.qty for job in list_unfinished_jobs(order))


def calculate_status(order: Order) -> OrderStatus:
    if order.status is OrderStatus.CANCELLED:
        return OrderStatus.CANCELLED
    if order.done_qty == order.qty:
        return OrderStatus.DONE
    if order.done_qty > 0 or any(job.status is not JobStatus.PLANNED for job in order.jobs):
        return OrderStatus.IN_PRODUCTION
    return OrderStatus.SCHEDULED if order.jobs else OrderStatus.RECEIVED


def calculate_unscheduled_qty(order: Order) -> int:
    """Return what neither output nor an unfinished job covers, such as a job's shortfall."""
    if order.status is OrderStatus.CANCELLED:
        return 0
    covered_qty = max(order.done_qty, order.baseline_qty + sum_unfinished_qty(order))
    return max(0, order.qty - covered_qty)


def calculate_unreported_qty(job: ScheduleJob) -> int:
    """Return the part of an unfinished job's quantity that no output report covers yet."""
    order = job.order
    if job.status is JobStatus.FINISHED:
        return 0
    expected_total = min(order.qty, order.baseline_qty + job.qty)
    return max(0, expected_total - order.done_qty)


def find_last_job_date(order: Order, zone: ZoneInfo) -> date | None:
    """A job that ends at midnight ends on the day before, because its end is exclusive."""
    if not order.jobs:
        return None
    last_end = max(job.ends_at for job in order.jobs)
    return get_local_date(last_end - datetime.resolution, zone)


def add_job(order: Order, job: ScheduleJob) -> None:
    """Output in excess of the existing jobs predates `job`, so it joins the baseline."""
    order.baseline_qty = max(order.baseline_qty, order.done_qty - sum_unfinished_qty(order))
    order.jobs.append(job)


def finish_job(job: ScheduleJob, now: datetime) -> None:
    """If `now` is inside the job's interval, end it there, which frees the rest of the line."""
    job.status = JobStatus.FINISHED
    job.order.baseline_qty += job.qty
    # The app shows and enters whole minutes, so the next job must be able to start on one.
    current_minute = now.replace(second=0, microsecond=0)
    if job.starts_at < current_minute < job.ends_at:
        job.ends_at = current_minute


def update_derived_fields(order: Order, zone: ZoneInfo) -> None:
    order.baseline_qty = min(order.baseline_qty, order.done_qty)
    order.status = calculate_status(order)
    order.unscheduled_qty = calculate_unscheduled_qty(order)
    order.last_job_date = find_last_job_date(order, zone)


def find_risk(order: Order, today: date) -> Risk | None:
    """`queries.build_filter_condition` states the same rule in SQL."""
    if not order.is_open:
        return None
    if order.due_date < today:
        return Risk("overdue", (today - order.due_date).days)
    if order.last_job_date is not None and order.last_job_date > order.due_date:
        return Risk("endsAfterDueDate", (order.last_job_date - order.due_date).days)
    return None
