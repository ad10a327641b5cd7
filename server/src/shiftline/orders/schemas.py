from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shiftline.core.pagination import PageQuery
from shiftline.core.schemas import CalendarDate, Schema, SearchText, ShortText
from shiftline.employees.schemas import EmployeeSummary
from shiftline.orders.models import JobStatus, Order, OrderStatus, ProgressKind, ScheduleJob
from shiftline.orders.state import RiskKind, calculate_unreported_qty, find_risk

MAX_QTY = 1_000_000

Quantity = Annotated[int, Field(ge=1, le=MAX_QTY)]
OutputQuantity = Annotated[int, Field(ge=0, le=MAX_QTY)]
Version = Annotated[int, Field(ge=1, description="The version that the change is based on")]
OrderFilter = Literal["open", "unscheduled", "atRisk"]


class OrderCreateBody(Schema):
    customer: ShortText
    product: ShortText
    qty: Quantity
    due_date: CalendarDate


class OrderUpdateBody(Schema):
    """An omitted field keeps its value."""

    customer: ShortText | None = None
    product: ShortText | None = None
    qty: Quantity | None = None
    due_date: CalendarDate | None = None
    done_qty: OutputQuantity | None = None
    status: OrderStatus | None = Field(
        default=None, description="Only cancelled can be set; the other statuses are derived"
    )
    version: Version | None = None


class BatchBody(Schema):
    qty: Quantity


class OrderListQuery(PageQuery):
    status: OrderStatus | None = None
    filter: OrderFilter | None = None
    search: SearchText = ""


class OrderSuggestionQuery(Schema):
    field: Literal["customer", "product"]
    search: SearchText = ""


class OrderSuggestionList(Schema):
    items: list[str]


class OrderCounts(Schema):
    open_count: int
    unscheduled_count: int
    at_risk_count: int
    earliest_unscheduled_due_date: date | None


class OrderRisk(Schema):
    kind: RiskKind
    day_count: int


class OrderFields(Schema):
    id: UUID
    company_id: UUID
    number: str
    customer: str
    product: str
    qty: int
    done_qty: int
    unscheduled_qty: int
    due_date: date
    status: OrderStatus
    is_open: bool
    version: int
    created_at: datetime


class OrderSummary(OrderFields):
    risk: OrderRisk | None

    @classmethod
    def from_order(cls, order: Order, today: date) -> "OrderSummary":
        fields = dict(OrderFields.model_validate(order))
        return OrderSummary.model_validate(fields | {"risk": find_risk(order, today)})


class OrderPage(Schema):
    items: list[OrderSummary]
    next_cursor: str | None


class JobSummary(Schema):
    id: UUID
    order_id: UUID
    order_number: str
    product: str
    line: str
    line_id: UUID
    start: datetime
    end: datetime
    qty: int
    status: JobStatus
    version: int

    @classmethod
    def from_job(cls, job: ScheduleJob) -> "JobSummary":
        return JobSummary(
            id=job.id,
            order_id=job.order_id,
            order_number=job.order.number,
            product=job.order.product,
            line=job.line.name,
            line_id=job.line_id,
            start=job.starts_at,
            end=job.ends_at,
            qty=job.qty,
            status=job.status,
            version=job.version,
        )


class OrderJob(JobSummary):
    unreported_qty: int


class OrderDetail(OrderSummary):
    scheduled_qty: int = Field(description="The part of the remaining qty that jobs cover")
    jobs: list[OrderJob]
    progress_entry_count: int

    @classmethod
    def build_detail(cls, order: Order, today: date, progress_entry_count: int) -> "OrderDetail":
        remaining_qty = order.qty - order.done_qty if order.is_open else 0
        return OrderDetail(
            **dict(OrderSummary.from_order(order, today)),
            scheduled_qty=remaining_qty - order.unscheduled_qty,
            jobs=[
                OrderJob(
                    **dict(JobSummary.from_job(job)), unreported_qty=calculate_unreported_qty(job)
                )
                for job in order.jobs
            ],
            progress_entry_count=progress_entry_count,
        )


class ProgressLogEntry(Schema):
    id: UUID
    employee: EmployeeSummary
    kind: ProgressKind
    qty_change: int
    done_qty: int
    created_at: datetime


class ProgressLogPage(Schema):
    items: list[ProgressLogEntry]
    next_cursor: str | None
