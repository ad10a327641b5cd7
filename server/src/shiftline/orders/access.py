"""Who reads and writes orders and the schedule, and who receives their invalidation events."""

from uuid import UUID

from shiftline.core.errors import ForbiddenError
from shiftline.core.events import get_manager_room_name, queue_room_invalidation
from shiftline.employees.models import Employee, Role

WRITER_ROLES = (Role.PLANNER, Role.ADMIN)


def require_read_access(actor: Employee) -> None:
    if not actor.is_manager:
        raise ForbiddenError(f"Role {actor.role} may not read orders or the schedule")


def notify_readers(company_id: UUID) -> None:
    queue_room_invalidation(["orders", "schedule"], [get_manager_room_name(company_id)])
