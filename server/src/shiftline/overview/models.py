from datetime import datetime
from typing import Any

from sqlalchemy import Index, PrimaryKeyConstraint, text
from sqlalchemy.orm import Mapped

from shiftline.approvals.models import EmployeeRequest
from shiftline.core.database import Base
from shiftline.core.scope import CompanyScoped

# Finds a company's pending requests without reading its decided ones.
Index(
    "ix_employee_requests_pending",
    EmployeeRequest.company_id,
    EmployeeRequest.created_at,
    postgresql_where=text("status = 'pending'"),
)


class StoredTrend(CompanyScoped, Base):
    """The latest `AttendanceTrend` of a company that is too large to calculate in a request."""

    __tablename__ = "attendance_trends"
    __table_args__ = (PrimaryKeyConstraint("company_id"),)

    requested_at: Mapped[datetime]
    # None until the first calculation ends.
    trend: Mapped[dict[str, Any] | None]
