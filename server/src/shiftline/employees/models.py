from datetime import date
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, exists
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship, validates

from shiftline.core.database import Base, UuidPrimaryKey
from shiftline.core.scope import CompanyModel


class Role(StrEnum):
    EMPLOYEE = "employee"
    SUPERVISOR = "supervisor"
    PLANNER = "planner"
    ADMIN = "admin"


class Language(StrEnum):
    ENGLISH = "en"
    TRADITIONAL_CHINESE = "zh-Hant"


def normalize_company_code(code: str) -> str:
    return code.strip().upper()


def normalize_account(account: str) -> str:
    return account.strip().lower()


class Company(UuidPrimaryKey, Base):
    __tablename__ = "companies"

    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    timezone: Mapped[str]
    standard_day_minutes: Mapped[int] = mapped_column(default=480)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @validates("code")
    def validate_code(self, _key: str, code: str) -> str:
        return normalize_company_code(code)


class Employee(CompanyModel):
    __tablename__ = "employees"
    __table_args__ = (
        UniqueConstraint("company_id", "account"),
        CheckConstraint("supervisor_id <> id", name="not_own_supervisor"),
    )

    account: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role]
    supervisor_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"), index=True)
    active: Mapped[bool] = mapped_column(default=True)
    employee_number: Mapped[str | None]
    department: Mapped[str | None]
    email: Mapped[str | None]
    hire_date: Mapped[date | None]
    end_date: Mapped[date | None]
    # The language of the last request, used for mail.
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    password_hash: Mapped[str]
    must_change_password: Mapped[bool] = mapped_column(default=False)
    # Maintained by the approvals feature, which this module cannot import.
    has_assigned_requests: Mapped[bool] = mapped_column(default=False)

    company: Mapped[Company] = relationship()
    supervisor: Mapped["Employee | None"] = relationship(remote_side="Employee.id")

    @property
    def is_supervisor(self) -> bool:
        return self.role is Role.SUPERVISOR or self.has_assigned_requests or self.has_direct_reports

    @property
    def is_manager(self) -> bool:
        """True for a supervisor, a planner or an administrator."""
        return self.role is not Role.EMPLOYEE or self.is_supervisor

    @validates("account")
    def validate_account(self, _key: str, account: str) -> str:
        return normalize_account(account)

    if TYPE_CHECKING:
        has_direct_reports: Mapped[bool]


# A property that refers to its own table can be added only after the class is mapped.
direct_report = Employee.__table__.alias("direct_report")
Employee.has_direct_reports = column_property(
    exists().where(direct_report.c.supervisor_id == Employee.id, direct_report.c.active),
    deferred=True,
)
