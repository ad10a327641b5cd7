import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftline.attendance.rules.records import IntervalKind, PunchKind, PunchSource
from shiftline.core.scope import CompanyModel


class Shift(CompanyModel):
    """Times are local. An `end` at or before `start` is on the next day."""

    __tablename__ = "shifts"
    __table_args__ = (
        UniqueConstraint("company_id", "name"),
        CheckConstraint("(break_start IS NULL) = (break_end IS NULL)", name="complete_break"),
        CheckConstraint("grace_minutes >= 0", name="non_negative_grace"),
    )

    name: Mapped[str]
    start: Mapped[dt.time]
    end: Mapped[dt.time]
    grace_minutes: Mapped[int]
    break_start: Mapped[dt.time | None]
    break_end: Mapped[dt.time | None]


class ShiftAssignment(CompanyModel):
    """A null `shift_id` is a rostered rest day.

    The other columns are a snapshot of the shift, so editing a shift never changes past days.
    """

    __tablename__ = "shift_assignments"
    __table_args__ = (
        UniqueConstraint("employee_id", "date"),
        Index(None, "company_id", "date"),
        CheckConstraint(
            "num_nulls(shift_id, shift_name, starts_at, ends_at, grace_minutes) IN (0, 5)",
            name="complete_snapshot",
        ),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    date: Mapped[dt.date]
    shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id"))
    shift_name: Mapped[str | None]
    starts_at: Mapped[dt.datetime | None]
    ends_at: Mapped[dt.datetime | None]
    grace_minutes: Mapped[int | None]
    break_starts_at: Mapped[dt.datetime | None]
    break_ends_at: Mapped[dt.datetime | None]


class Holiday(CompanyModel):
    __tablename__ = "holidays"
    __table_args__ = (UniqueConstraint("company_id", "date"),)

    date: Mapped[dt.date]
    name: Mapped[str]


class Punch(CompanyModel):
    """Never edited or deleted. A voided punch stays, and the rules ignore it."""

    __tablename__ = "punches"
    __table_args__ = (
        Index(None, "employee_id", "server_time"),
        CheckConstraint("(source = 'app') = (work_date IS NULL)", name="work_date_by_source"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_location"),
        CheckConstraint(
            "num_nulls(voided_at, voided_by_id, void_reason) IN (0, 3)", name="complete_void"
        ),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    kind: Mapped[PunchKind]
    server_time: Mapped[dt.datetime]
    device_time: Mapped[dt.datetime | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    source: Mapped[PunchSource]
    # The work date of a punch from the app is derived on read, so roster corrections apply.
    work_date: Mapped[dt.date | None]
    reason: Mapped[str | None]
    voided_at: Mapped[dt.datetime | None]
    voided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"))
    void_reason: Mapped[str | None]


class ApprovedInterval(CompanyModel):
    """Approved leave or overtime. The approvals feature adds one when it approves a request."""

    __tablename__ = "approved_intervals"
    __table_args__ = (
        Index(None, "employee_id", "ends_at"),
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    kind: Mapped[IntervalKind]
    request_id: Mapped[UUID] = mapped_column(unique=True)
    leave_kind_name: Mapped[str | None]
    starts_at: Mapped[dt.datetime]
    ends_at: Mapped[dt.datetime]
