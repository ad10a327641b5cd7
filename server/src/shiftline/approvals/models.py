from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftline.attendance.rules.records import PunchKind
from shiftline.core.database import Base
from shiftline.core.scope import CompanyModel, CompanyScoped
from shiftline.employees.models import Employee
from shiftline.notifications.models import RequestType as RequestType


class RequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


# A request with one of these statuses counts against balances and blocks overlapping requests.
ACTIVE_STATUSES = (RequestStatus.PENDING, RequestStatus.APPROVED)


class LeaveSpan(StrEnum):
    WHOLE_SHIFTS = "wholeShifts"
    FIRST_HALF = "firstHalf"
    SECOND_HALF = "secondHalf"
    EXACT_TIMES = "exactTimes"


class RequestEventKind(StrEnum):
    SUBMITTED = "submitted"
    SEEN = "seen"
    REASSIGNED = "reassigned"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class LeaveKind(CompanyModel):
    __tablename__ = "leave_kinds"
    __table_args__ = (
        UniqueConstraint("company_id", "name"),
        CheckConstraint("yearly_allowance_minutes >= 0", name="allowance_not_negative"),
    )

    name: Mapped[str]
    # None means no limit.
    yearly_allowance_minutes: Mapped[int | None]
    active: Mapped[bool] = mapped_column(default=True)
    sort_order: Mapped[int]


class LeaveAllowance(CompanyScoped, Base):
    """Overrides a leave kind's yearly allowance for one employee."""

    __tablename__ = "leave_allowances"
    __table_args__ = (CheckConstraint("yearly_allowance_minutes >= 0", name="not_negative"),)

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"), primary_key=True)
    leave_kind_id: Mapped[UUID] = mapped_column(ForeignKey("leave_kinds.id"), primary_key=True)
    yearly_allowance_minutes: Mapped[int]


class LeaveCharge(CompanyScoped, Base):
    """The leave time that a request takes on one work date."""

    __tablename__ = "leave_charges"

    request_id: Mapped[UUID] = mapped_column(ForeignKey("employee_requests.id"), primary_key=True)
    work_date: Mapped[date] = mapped_column(primary_key=True)
    minutes: Mapped[int]
    is_provisional: Mapped[bool]


class RequestEvent(CompanyScoped, Base):
    __tablename__ = "request_events"

    # Sequential, so that events with the same time keep their order.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey("employee_requests.id"), index=True)
    kind: Mapped[RequestEventKind]
    # The new approver for a reassignment, and otherwise the person who acted.
    person_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    created_at: Mapped[datetime]

    person: Mapped[Employee] = relationship(lazy="joined", innerjoin=True)


class Attachment(CompanyModel):
    __tablename__ = "attachments"

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    # None from the upload until the request is submitted.
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("employee_requests.id"), index=True)
    file_name: Mapped[str]
    storage_name: Mapped[str]
    content_type: Mapped[str]
    byte_count: Mapped[int]
    created_at: Mapped[datetime]


class EmployeeRequest(CompanyModel):
    __tablename__ = "employee_requests"
    __table_args__ = (
        CheckConstraint("approver_id <> employee_id", name="not_own_approver"),
        CheckConstraint(
            "CASE type WHEN 'missedPunch' THEN ends_at = starts_at ELSE ends_at > starts_at END",
            name="end_after_start",
        ),
        CheckConstraint("(type = 'leave') = (leave_kind_id IS NOT NULL)", name="leave_has_kind"),
        CheckConstraint(
            "(type = 'missedPunch') = (punch_kind IS NOT NULL)", name="missed_punch_has_kind"
        ),
        CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)", name="rejection_has_reason"
        ),
        UniqueConstraint("employee_id", "assistant_message_id"),
        # Finds a company's pending requests without reading its decided ones.
        Index(
            "ix_employee_requests_pending",
            "company_id",
            "created_at",
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "employee_id", "created_at", "id"),
        Index(None, "employee_id", "status", "created_at", "id"),
        Index(None, "approver_id", "created_at", "id"),
        Index(None, "approver_id", "status", "created_at", "id"),
        Index(None, "employee_id", "last_work_date"),
        # A search for a rare word or leave kind would otherwise read the whole history.
        Index(None, "reason", postgresql_using="gin", postgresql_ops={"reason": "gin_trgm_ops"}),
        Index(None, "leave_kind_id"),
        Index(
            "ix_employee_requests_unread_decisions",
            "employee_id",
            postgresql_where=text("is_unread_by_requester"),
        ),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    approver_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    type: Mapped[RequestType]
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.PENDING)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # The two dates differ only for leave.
    work_date: Mapped[date]
    last_work_date: Mapped[date]
    leave_kind_id: Mapped[UUID | None] = mapped_column(ForeignKey("leave_kinds.id"))
    leave_span: Mapped[LeaveSpan | None]
    punch_kind: Mapped[PunchKind | None]
    # The sum of the leave charges, or the length of the overtime.
    duration_minutes: Mapped[int] = mapped_column(default=0)
    is_provisional: Mapped[bool] = mapped_column(default=False)
    reason: Mapped[str]
    reject_reason: Mapped[str | None]
    is_unread_by_approver: Mapped[bool] = mapped_column(default=True)
    is_unread_by_requester: Mapped[bool] = mapped_column(default=False)
    # The assistant's draft that this request confirms.
    assistant_message_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]

    employee: Mapped[Employee] = relationship(foreign_keys=[employee_id])
    approver: Mapped[Employee] = relationship(foreign_keys=[approver_id])
    leave_kind: Mapped[LeaveKind | None] = relationship()
    charges: Mapped[list[LeaveCharge]] = relationship(
        cascade="all, delete-orphan", order_by=LeaveCharge.work_date
    )
    events: Mapped[list[RequestEvent]] = relationship(order_by=RequestEvent.id)
    attachments: Mapped[list[Attachment]] = relationship(order_by=Attachment.created_at)

    def add_event(self, kind: RequestEventKind, person: Employee, now: datetime) -> None:
        self.events.append(RequestEvent(kind=kind, person=person, created_at=now))

    def is_unread_by(self, reader: Employee) -> bool:
        if reader.id == self.employee_id:
            return self.is_unread_by_requester
        return reader.id == self.approver_id and self.is_unread_by_approver
