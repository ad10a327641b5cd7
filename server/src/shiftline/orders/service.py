"""Changes to orders. A writer locks the order first and its lines second, so none deadlocks."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from shiftline.core.database import db
from shiftline.core.dates import ONE_MINUTE
from shiftline.core.errors import ConflictError, InvalidFieldError
from shiftline.core.scope import get_record
from shiftline.employees.models import Employee
from shiftline.orders.access import notify_readers
from shiftline.orders.models import (
    JobStatus,
    Order,
    OrderCounter,
    OrderStatus,
    ProductionLine,
    ProgressEntry,
    ProgressKind,
)
from shiftline.orders.schemas import OrderCreateBody, OrderUpdateBody
from shiftline.orders.state import finish_job, list_unfinished_jobs, update_derived_fields


def lock_order(order_id: UUID) -> Order:
    """Return the order as last committed. Read `order.jobs` only after this call."""
    return get_record(Order, order_id, lock=True)


def lock_lines(line_ids: Collection[UUID]) -> None:
    """Call this before writing a job: concurrent exclusion checks on one line can deadlock."""
    db.session.execute(
        select(ProductionLine)
        .where(ProductionLine.id.in_(line_ids))
        .order_by(ProductionLine.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()


def save_order(actor: Employee, order: Order) -> None:
    update_derived_fields(order, actor.company.zone)
    db.session.add(order)
    db.session.flush()
    notify_readers(actor.company_id)


def require_version(record_name: str, current_version: int, expected_version: int | None) -> None:
    if expected_version is not None and expected_version != current_version:
        message = f"{record_name} is at version {current_version}, not {expected_version}"
        raise ConflictError("staleVersion", message, {"version": current_version})


def require_not_cancelled(order: Order) -> None:
    if order.status is OrderStatus.CANCELLED:
        message = f"Order {order.number} is cancelled"
        raise ConflictError("orderCancelled", message, {"number": order.number})


def require_open(order: Order) -> None:
    require_not_cancelled(order)
    if order.status is OrderStatus.DONE:
        raise ConflictError("orderDone", f"Order {order.number} is done", {"number": order.number})


def allocate_sequence(company_id: UUID, year: int) -> int:
    """The counter row stays locked until the commit, so numbers are unique and have no gap."""
    statement = (
        insert(OrderCounter)
        .values(company_id=company_id, year=year, last_sequence=1)
        .on_conflict_do_update(
            index_elements=[OrderCounter.company_id, OrderCounter.year],
            set_={"last_sequence": OrderCounter.last_sequence + 1},
        )
        .returning(OrderCounter.last_sequence)
    )
    return db.session.scalars(statement).one()


def create_order(actor: Employee, body: OrderCreateBody, now: datetime) -> Order:
    year = now.astimezone(actor.company.zone).year
    sequence = allocate_sequence(actor.company_id, year)
    order = Order(
        year=year,
        sequence=sequence,
        number=f"MO-{year}-{sequence:04}",
        customer=body.customer,
        product=body.product,
        qty=body.qty,
        done_qty=0,
        baseline_qty=0,
        due_date=body.due_date,
        created_at=now,
    )
    save_order(actor, order)
    return order


def record_output(
    actor: Employee, order: Order, kind: ProgressKind, done_qty: int, now: datetime
) -> None:
    """Set the locked order's total output and log the change."""
    order.version += 1
    entry = ProgressEntry(
        order_id=order.id,
        order_version=order.version,
        employee_id=actor.id,
        kind=kind,
        qty_change=done_qty - order.done_qty,
        done_qty=done_qty,
        created_at=now,
    )
    order.done_qty = done_qty
    db.session.add(entry)


def record_batch(actor: Employee, order: Order, field: str, qty: int, now: datetime) -> None:
    """Add `qty` to the locked order's output. An error names the input `field`."""
    require_not_cancelled(order)
    remaining_qty = order.qty - order.done_qty
    if qty > remaining_qty:
        message = f"{field} {qty} exceeds the order's remaining quantity {remaining_qty}"
        raise InvalidFieldError(field, "batchAboveRemaining", message, {"limit": remaining_qty})
    record_output(actor, order, ProgressKind.BATCH, order.done_qty + qty, now)


def add_batch(actor: Employee, order_id: UUID, qty: int, now: datetime) -> Order:
    order = lock_order(order_id)
    record_batch(actor, order, "qty", qty, now)
    save_order(actor, order)
    return order


def update_order(actor: Employee, order_id: UUID, body: OrderUpdateBody, now: datetime) -> Order:
    order = lock_order(order_id)
    require_not_cancelled(order)
    require_version(f"Order {order.number}", order.version, body.version)
    previous_status = order.status
    qty = body.qty or order.qty
    done_qty = order.done_qty if body.done_qty is None else body.done_qty
    if done_qty > qty and body.done_qty is not None:
        message = f"doneQty {done_qty} exceeds qty {qty}"
        raise InvalidFieldError("doneQty", "outputAboveQty", message, {"limit": qty})
    if done_qty > qty:
        message = f"qty {qty} is below doneQty {done_qty}"
        raise InvalidFieldError("qty", "qtyBelowOutput", message, {"limit": done_qty})

    order.customer = body.customer or order.customer
    order.product = body.product or order.product
    order.due_date = body.due_date or order.due_date
    order.qty = qty
    if done_qty == order.done_qty:
        order.version += 1
    else:
        record_output(actor, order, ProgressKind.TOTAL, done_qty, now)
    save_order(actor, order)

    if body.status is OrderStatus.CANCELLED:
        return cancel_order(actor, order_id, now)
    if body.status not in (None, previous_status, order.status):
        message = f"status {body.status} cannot be set: it derives from doneQty and the jobs"
        raise InvalidFieldError("status", "derivedStatus", message)
    return order


def cancel_order(actor: Employee, order_id: UUID, now: datetime) -> Order:
    """Remove the order's planned jobs and end its running ones. Repeating it changes nothing."""
    order = lock_order(order_id)
    if order.status is OrderStatus.CANCELLED:
        return order
    require_open(order)
    unfinished_jobs = list_unfinished_jobs(order)
    lock_lines({job.line_id for job in unfinished_jobs})
    for job in unfinished_jobs:
        if job.status is JobStatus.RUNNING and job.starts_at + ONE_MINUTE <= now:
            finish_job(job, now)
            job.version += 1
        else:
            order.jobs.remove(job)
    order.status = OrderStatus.CANCELLED
    order.version += 1
    save_order(actor, order)
    return order
