import hashlib
import secrets
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from shiftline.auth.passwords import hash_password
from shiftline.auth.service import has_password_changed, replace_password
from shiftline.core.database import db
from shiftline.core.scope import set_company_scope
from shiftline.core.transaction import commit_transaction
from shiftline.employees.models import Employee
from shiftline.password_reset.models import PasswordReset

LINK_LIFETIME_MINUTES = 30
MIN_LINK_INTERVAL = timedelta(minutes=2)


def hash_text(text: str) -> bytes:
    return hashlib.sha256(text.encode()).digest()


def hash_credentials(employee: Employee) -> bytes:
    return hash_text(f"{employee.password_hash}\0{employee.email}")


def create_reset_token(employee: Employee, now: datetime) -> str | None:
    """Replace the employee's link. Return None if it is newer than `MIN_LINK_INTERVAL`."""
    token = secrets.token_urlsafe(32)
    values = {
        "token_hash": hash_text(token),
        "credential_hash": hash_credentials(employee),
        "created_at": now,
    }
    stored_id = db.session.scalar(
        insert(PasswordReset)
        .values(employee_id=employee.id, **values)
        .on_conflict_do_update(
            index_elements=[PasswordReset.employee_id],
            set_=values,
            where=PasswordReset.created_at <= now - MIN_LINK_INTERVAL,
        )
        .returning(PasswordReset.employee_id)
    )
    return token if stored_id else None


def find_employee_by_token(token: str, now: datetime) -> Employee | None:
    """Return None for a token that is unknown, expired, used or replaced."""
    reset = db.session.scalar(
        select(PasswordReset)
        .options(joinedload(PasswordReset.employee))
        .execution_options(unscoped=True)
        .where(
            PasswordReset.token_hash == hash_text(token),
            PasswordReset.created_at > now - timedelta(minutes=LINK_LIFETIME_MINUTES),
        )
    )
    if reset is None or not reset.employee.active:
        return None
    set_company_scope(reset.employee.company_id)
    return reset.employee if reset.credential_hash == hash_credentials(reset.employee) else None


def reset_password(employee: Employee, new_password: str) -> bool:
    """Return False if a concurrent call used the link first. Call it before any write."""
    # Hashing is slow, so the connection goes back to the pool first.
    commit_transaction()
    password_hash = hash_password(new_password)
    if has_password_changed(employee):
        return False
    replace_password(employee, password_hash, is_temporary=False)
    return True
