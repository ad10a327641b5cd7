"""Derives an order's status, quantities and risk from its output and jobs. No I/O."""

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


def sum_job_qty(order: Order, *statuses: JobStatus) -> int:
    return sum(job.qty for job in order.jobs if job.status in statuses)


def calculate_status(order: Order) -> OrderStatus:
    if order.status is OrderStatus.CANCELLED:
        return OrderStatus.CANCELLED
    if order.done_qty == order.qty:
        return OrderStatus.DONE
    if order.done_qty > 0 or any(job.status is not JobStatus.PLANNED for job in order.jobs):
        return OrderStatus.IN_PRODUCTION
    return OrderStatus.SCHEDULED if order.jobs else OrderStatus.RECEIVED


def calculate_settled_qty(order: Order) -> int:
    """Return the output that does not belong to a planned or running job."""
    return min(order.done_qty, order.output_without_job + sum_job_qty(order, JobStatus.FINISHED))


def calculate_unscheduled_qty(order: Order) -> int:
    """Return what neither output nor an unfinished job covers, such as a job's shortfall."""
    if order.status is OrderStatus.CANCELLED:
        return 0
    unfinished_qty = sum_job_qty(order, JobStatus.PLANNED, JobStatus.RUNNING)
    covered_qty = max(order.done_qty, calculate_settled_qty(order) + unfinished_qty)
    return max(0, order.qty - covered_qty)


def calculate_unreported_qty(job: ScheduleJob) -> int:
    """Return the part of an unfinished job's quantity that no output report covers yet."""
    order = job.order
    if job.status is JobStatus.FINISHED:
        return 0
    expected_total = min(order.qty, calculate_settled_qty(order) + job.qty)
    return max(0, expected_total - order.done_qty)


def find_last_job_date(order: Order, zone: ZoneInfo) -> date | None:
    """A job that ends at midnight ends on the day before, because its end is exclusive."""
    if not order.jobs:
        return None
    last_end = max(job.ends_at for job in order.jobs)
    return get_local_date(last_end - datetime.resolution, zone)


def update_derived_fields(order: Order, zone: ZoneInfo) -> None:
    output_beyond_jobs = order.done_qty - sum_job_qty(order, *JobStatus)
    order.output_without_job = min(
        order.done_qty, max(order.output_without_job, output_beyond_jobs)
    )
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
