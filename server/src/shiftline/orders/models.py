"""An order, its jobs and its progress log change together, under the order's row lock."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    PrimaryKeyConstraint,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftline.core.database import Base
from shiftline.core.scope import CompanyModel, CompanyScoped
from shiftline.employees.models import Employee


class OrderStatus(StrEnum):
    RECEIVED = "received"
    SCHEDULED = "scheduled"
    IN_PRODUCTION = "inProduction"
    DONE = "done"
    CANCELLED = "cancelled"


class JobStatus(StrEnum):
    PLANNED = "planned"
    RUNNING = "running"
    FINISHED = "finished"


class ProgressKind(StrEnum):
    BATCH = "batch"
    TOTAL = "total"


class OrderCounter(CompanyScoped, Base):
    __tablename__ = "order_counters"
    __table_args__ = (PrimaryKeyConstraint("company_id", "year"),)

    year: Mapped[int]
    last_sequence: Mapped[int]


class Order(CompanyModel):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("company_id", "year", "sequence"),
        CheckConstraint("qty > 0 AND done_qty BETWEEN 0 AND qty", name="output_within_qty"),
        Index(None, "company_id", "status", "year", "sequence"),
        Index(
            "ix_orders_open",
            "company_id",
            "due_date",
            "year",
            "sequence",
            postgresql_include=["unscheduled_qty", "last_job_date"],
            postgresql_where=text("is_open"),
        ),
        # With fastupdate on, every search also scans a list of recently inserted rows.
        Index(
            "ix_orders_search_trigrams",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        ),
        Index(
            "ix_orders_search_characters",
            text("string_to_array(search_text, NULL::text)"),
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    year: Mapped[int]
    sequence: Mapped[int]
    number: Mapped[str]
    customer: Mapped[str]
    product: Mapped[str]
    qty: Mapped[int]
    done_qty: Mapped[int] = mapped_column(default=0)
    due_date: Mapped[date]
    created_at: Mapped[datetime]
    # Increases with each edit, output report and cancellation.
    version: Mapped[int] = mapped_column(default=1)
    # The part of `done_qty` that belongs to no planned or running job.
    baseline_qty: Mapped[int] = mapped_column(default=0)

    # `state.update_derived_fields` writes these three.
    status: Mapped[OrderStatus]
    unscheduled_qty: Mapped[int]
    last_job_date: Mapped[date | None]

    is_open: Mapped[bool] = mapped_column(
        Computed("status NOT IN ('done', 'cancelled')", persisted=True)
    )
    search_text: Mapped[str] = mapped_column(
        Computed("lower(number || chr(10) || customer || chr(10) || product)", persisted=True),
        deferred=True,
    )

    jobs: Mapped[list["ScheduleJob"]] = relationship(
        back_populates="order", order_by="ScheduleJob.starts_at", cascade="all, delete-orphan"
    )


class ProgressEntry(CompanyModel):
    __tablename__ = "progress_entries"
    __table_args__ = (UniqueConstraint("order_id", "order_version"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    order_version: Mapped[int]
    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    kind: Mapped[ProgressKind]
    qty_change: Mapped[int]
    done_qty: Mapped[int]
    created_at: Mapped[datetime]

    employee: Mapped[Employee] = relationship(lazy="joined", innerjoin=True)


class ProductionLine(CompanyModel):
    __tablename__ = "production_lines"
    __table_args__ = (
        Index(
            "uq_production_lines_active_name",
            "company_id",
            text("lower(name)"),
            unique=True,
            postgresql_where=text("active"),
        ),
    )

    name: Mapped[str]
    position: Mapped[int]
    # A removed line is kept as inactive, because finished jobs refer to it.
    active: Mapped[bool] = mapped_column(default=True)


class ScheduleJob(CompanyModel):
    """Occupies its line over the half-open interval [starts_at, ends_at)."""

    __tablename__ = "schedule_jobs"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="end_after_start"),
        CheckConstraint("qty > 0", name="positive_qty"),
        ExcludeConstraint(
            ("line_id", "="),
            (text("tstzrange(starts_at, ends_at, '[)')"), "&&"),
            name="ex_schedule_jobs_line_overlap",
        ),
        Index(None, "company_id", "ends_at", "starts_at"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    line_id: Mapped[UUID] = mapped_column(ForeignKey("production_lines.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    qty: Mapped[int]
    status: Mapped[JobStatus]
    version: Mapped[int] = mapped_column(default=1)

    order: Mapped[Order] = relationship(back_populates="jobs")
    line: Mapped[ProductionLine] = relationship(lazy="joined", innerjoin=True)
