"""Who reads and writes orders and the schedule, and who receives their invalidation events."""

from uuid import UUID

from sqlalchemy import or_, select

from shiftline.core.database import db
from shiftline.core.errors import ForbiddenError
from shiftline.core.events import queue_invalidation
from shiftline.employees.models import Employee, Role

WRITER_ROLES = (Role.PLANNER, Role.ADMIN)


def require_read_access(actor: Employee) -> None:
    if actor.role not in WRITER_ROLES and not actor.is_supervisor:
        raise ForbiddenError(f"Role {actor.role} may not read orders or the schedule")


def notify_readers(company_id: UUID) -> None:
    reader_ids = db.session.scalars(
        select(Employee.id).where(
            Employee.company_id == company_id,
            Employee.active,
            or_(
                Employee.role != Role.EMPLOYEE,
                Employee.has_assigned_requests,
                Employee.has_direct_reports,
            ),
        )
    )
    queue_invalidation(["orders", "schedule"], reader_ids)
