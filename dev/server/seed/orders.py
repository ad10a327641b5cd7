"""Production lines and orders, created through the services so that every rule holds."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import NamedTuple

from seed.context import SeedContext
from shiftline.employees.models import Employee, Role
from shiftline.orders.models import JobStatus, Order
from shiftline.orders.schemas import OrderCreateBody
from shiftline.orders.service import add_batch, cancel_order, create_order
from shiftline.scheduling.lines import create_line
from shiftline.scheduling.schemas import JobCreateBody, JobUpdateBody, LineInput
from shiftline.scheduling.service import create_job, update_job

LINE_NAMES = ["Line A", "Line B", "Line C", "Packing"]
CUSTOMERS = ["Harbor Fittings", "Oakline Furniture", "Metro Carts", "Brightway Doors", "大同五金"]
PRODUCTS = ["Hinge bracket 40 mm", "Drawer rail 450 mm", "Caster plate", "Latch set", "Shelf pin"]
HISTORY_DAY_COUNT = 30


class JobPlan(NamedTuple):
    line: str
    day_offset: int
    start: str
    hour_count: float
    qty: int


@dataclass
class OrderPlan:
    customer: str
    product: str
    qty: int
    due_day_offset: int
    jobs: list[JobPlan] = field(default_factory=list)


CURRENT_ORDERS = [
    OrderPlan("Brightway Doors", "Strike plate", 500, -1, [JobPlan("Line C", -1, "08:00", 6, 350)]),
    OrderPlan("Metro Carts", "Axle spacer", 900, 1, [JobPlan("Line B", -1, "22:00", 8, 900)]),
    OrderPlan("Brightway Doors", "Latch set", 80, 1, [JobPlan("Line B", 0, "07:30", 2.5, 80)]),
    OrderPlan(
        "Harbor Fittings",
        "Hinge bracket 40 mm",
        200,
        2,
        [JobPlan("Line A", 0, "08:00", 4, 100), JobPlan("Line A", 1, "08:00", 4, 100)],
    ),
    OrderPlan("大同五金", "六角螺絲 M6", 5000, 3, [JobPlan("Line C", 0, "09:00", 3.5, 3000)]),
    OrderPlan("Oakline Furniture", "Shelf pin", 900, 2, [JobPlan("Line B", 0, "12:00", 2.5, 900)]),
    OrderPlan(
        "Oakline Furniture",
        "Drawer rail 450 mm",
        600,
        1,
        [JobPlan("Line A", 0, "13:00", 3, 300), JobPlan("Line A", 2, "09:00", 3, 300)],
    ),
    OrderPlan(
        "Harbor Fittings",
        "Wall plate",
        400,
        4,
        [JobPlan("Line C", 0, "14:00", 2.5, 150), JobPlan("Line C", 1, "10:00", 4, 250)],
    ),
    OrderPlan(
        "Metro Carts",
        "Fastener kit",
        1200,
        3,
        [JobPlan("Packing", 0, "10:00", 5, 600), JobPlan("Packing", 1, "09:00", 5, 600)],
    ),
    OrderPlan("Brightway Doors", "Door stop", 750, 5, [JobPlan("Line B", 0, "16:00", 4, 750)]),
    OrderPlan(
        "Harbor Fittings",
        "Corner brace",
        2400,
        6,
        [JobPlan("Line A", 0, "22:00", 8, 1200), JobPlan("Line B", 3, "08:00", 8, 1200)],
    ),
    OrderPlan("Metro Carts", "Caster plate", 250, 11),
    OrderPlan("Oakline Furniture", "Cam lock 15 mm", 3000, 8),
    OrderPlan("大同五金", "彈簧墊圈 M8", 8000, 14),
]


def seed_lines(names: list[str]) -> None:
    for name in names:
        create_line(LineInput(name=name))


def seed_job(context: SeedContext, planner: Employee, order: Order, plan: JobPlan) -> None:
    """Create a job, with the status and output that it has reached by now."""
    start = context.get_time(plan.day_offset, plan.start)
    end = start + timedelta(hours=plan.hour_count)
    body = JobCreateBody(order_id=order.id, line=plan.line, start=start, end=end, qty=plan.qty)
    job = create_job(planner, body)
    if start > context.now:
        return
    update_job(planner, job.id, JobUpdateBody(status=JobStatus.RUNNING), start)
    report_time = min(context.now, start + (end - start) * 0.6)
    batch_qty = int(plan.qty * ((report_time - start) / (end - start)))
    if batch_qty:
        add_batch(planner, order.id, batch_qty, report_time)
    if end <= context.now:
        finish = JobUpdateBody(status=JobStatus.FINISHED, output_qty=plan.qty - batch_qty)
        update_job(planner, job.id, finish, end)


def seed_order(context: SeedContext, planner: Employee, plan: OrderPlan) -> Order:
    body = OrderCreateBody(
        customer=plan.customer,
        product=plan.product,
        qty=plan.qty,
        due_date=context.today + timedelta(days=plan.due_day_offset),
    )
    first_day_offset = min([0, *(job.day_offset for job in plan.jobs)])
    order = create_order(planner, body, context.get_time(first_day_offset - 1, "09:00"))
    for job_plan in plan.jobs:
        seed_job(context, planner, order, job_plan)
    return order


def plan_past_order(context: SeedContext, day_offset: int) -> OrderPlan:
    random = context.random
    qty = random.randrange(100, 2000, 50)
    job = JobPlan(random.choice(LINE_NAMES), day_offset, "08:00", random.randint(3, 9), qty)
    return OrderPlan(random.choice(CUSTOMERS), random.choice(PRODUCTS), qty, day_offset + 2, [job])


def seed_orders(context: SeedContext) -> None:
    planner = next(
        employee for employee in context.employees.values() if employee.role is Role.PLANNER
    )
    seed_lines(LINE_NAMES)
    for day_offset in range(-HISTORY_DAY_COUNT, -1):
        seed_order(context, planner, plan_past_order(context, day_offset))
    cancelled = seed_order(context, planner, OrderPlan("Metro Carts", "Handle grip", 300, 9))
    cancel_order(planner, cancelled.id, context.now)
    for plan in CURRENT_ORDERS:
        seed_order(context, planner, plan)
