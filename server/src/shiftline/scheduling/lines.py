"""A company's production lines, which the back office maintains."""

from typing import Literal
from uuid import UUID

from sqlalchemy import func, select

from shiftline.core.database import db
from shiftline.core.errors import ConflictError, InvalidFieldError, NotFoundError
from shiftline.core.scope import get_company_scope, get_record
from shiftline.employees.service import lock_company
from shiftline.orders.access import notify_readers
from shiftline.orders.models import JobStatus, ProductionLine, ScheduleJob
from shiftline.scheduling.schemas import LineInput

MAX_LINE_COUNT = 50


class UnknownLineError(InvalidFieldError):
    def __init__(self, name: str) -> None:
        message = f"line {name!r} is not a production line of this company"
        super().__init__("line", "unknownLine", message, {"line": name})


def list_lines() -> list[ProductionLine]:
    statement = select(ProductionLine).where(ProductionLine.active)
    return list(db.session.scalars(statement.order_by(ProductionLine.position)))


def get_line(line_id: UUID, *, lock: bool = False) -> ProductionLine:
    line = get_record(ProductionLine, line_id, lock=lock)
    if not line.active:
        raise NotFoundError("ProductionLine", line_id)
    return line


def find_line_by_name(name: str) -> ProductionLine | None:
    has_name = func.lower(ProductionLine.name) == func.lower(name)
    return db.session.scalar(select(ProductionLine).where(ProductionLine.active, has_name))


def get_line_by_name(name: str) -> ProductionLine:
    line = find_line_by_name(name)
    if line is None:
        raise UnknownLineError(name)
    return line


def require_unused_name(name: str, line: ProductionLine | None = None) -> None:
    if find_line_by_name(name) not in (None, line):
        message = f"name {name!r} belongs to another production line"
        raise InvalidFieldError("name", "duplicateLineName", message, {"name": name})


def create_line(line_input: LineInput) -> ProductionLine:
    lock_company()
    require_unused_name(line_input.name)
    lines = list_lines()
    if len(lines) >= MAX_LINE_COUNT:
        message = f"A company has at most {MAX_LINE_COUNT} production lines"
        raise ConflictError("tooManyLines", message, {"limit": MAX_LINE_COUNT})
    line = ProductionLine(name=line_input.name, position=lines[-1].position + 1 if lines else 0)
    db.session.add(line)
    db.session.flush()
    notify_readers(get_company_scope())
    return line


def rename_line(line_id: UUID, line_input: LineInput) -> ProductionLine:
    lock_company()
    line = get_line(line_id)
    require_unused_name(line_input.name, line)
    line.name = line_input.name
    notify_readers(line.company_id)
    return line


def move_line(line_id: UUID, offset: Literal[-1, 1]) -> None:
    """Swap a line with its neighbor. At either end of the list, nothing changes."""
    lock_company()
    line = get_line(line_id)
    lines = list_lines()
    neighbor_index = lines.index(line) + offset
    if 0 <= neighbor_index < len(lines):
        neighbor = lines[neighbor_index]
        line.position, neighbor.position = neighbor.position, line.position
        notify_readers(line.company_id)


def count_unfinished_jobs(line_id: UUID) -> int:
    statement = select(func.count(ScheduleJob.id)).where(
        ScheduleJob.line_id == line_id, ScheduleJob.status != JobStatus.FINISHED
    )
    return db.session.scalars(statement).one()


def remove_line(line_id: UUID) -> None:
    """Deactivate a line. Its finished jobs stay in the schedule."""
    lock_company()
    line = get_line(line_id, lock=True)
    job_count = count_unfinished_jobs(line_id)
    if job_count:
        message = f"Line {line.name!r} has {job_count} planned or running jobs"
        raise ConflictError("lineHasJobs", message, {"jobCount": job_count})
    line.active = False
    notify_readers(line.company_id)
