"""Server-side sessions. Every call checks its session's row."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.orm import contains_eager, undefer

from shiftline.auth.models import AuthSession
from shiftline.core.database import db
from shiftline.core.errors import UnauthenticatedError
from shiftline.core.events import queue_disconnection
from shiftline.core.scope import set_company_scope
from shiftline.employees.models import Employee

SESSION_LIFETIME = timedelta(days=30)

SELECT_SESSION_EMPLOYEE = (
    select(Employee)
    .join(AuthSession, AuthSession.employee_id == Employee.id)
    .join(Employee.company)
    .options(contains_eager(Employee.company), undefer(Employee.has_direct_reports))
    .where(
        AuthSession.id == bindparam("session_id"),
        AuthSession.expires_at > bindparam("now"),
        Employee.active,
    )
    .execution_options(unscoped=True)
)


def create_session(
    employee: Employee, now: datetime, lifetime: timedelta = SESSION_LIFETIME
) -> AuthSession:
    session = AuthSession(employee_id=employee.id, created_at=now, expires_at=now + lifetime)
    db.session.add(session)
    db.session.flush()
    return session


def authenticate_session(session_id: UUID, now: datetime) -> Employee:
    """Return the session's employee, and scope the database session to their company."""
    employee = db.session.scalar(SELECT_SESSION_EMPLOYEE, {"session_id": session_id, "now": now})
    if employee is None:
        raise UnauthenticatedError("unauthenticated", "The session is expired or revoked")
    set_company_scope(employee.company_id)
    return employee


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    statement = delete(AuthSession).where(condition).returning(AuthSession.id)
    for session_id in db.session.scalars(statement):
        queue_disconnection(session_id)


def revoke_session(session_id: UUID) -> None:
    revoke_sessions(AuthSession.id == session_id)


def revoke_employee_sessions(employee_id: UUID) -> None:
    revoke_sessions(AuthSession.employee_id == employee_id)


def revoke_expired_sessions(now: datetime) -> None:
    revoke_sessions(AuthSession.expires_at <= now)
