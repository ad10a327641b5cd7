from datetime import datetime

from shiftline.auth.lockout import check_lockout, clear_lockout, record_failure
from shiftline.auth.passwords import hash_password, verify_password
from shiftline.auth.sessions import revoke_employee_sessions
from shiftline.core.database import db
from shiftline.core.errors import InvalidFieldError, UnauthenticatedError
from shiftline.core.scope import set_company_scope
from shiftline.core.transaction import commit_transaction
from shiftline.employees.models import Employee
from shiftline.employees.service import find_active_employee


def find_employee_by_credentials(
    company_code: str, account: str, password: str, now: datetime
) -> Employee | None:
    """Check a password under the failure limit. Call it before any write, because it commits."""
    check_lockout(company_code, account, now)
    employee = find_active_employee(company_code, account)
    password_hash = employee.password_hash if employee else None
    # Hashing is slow, so the connection goes back to the pool first.
    commit_transaction()
    is_correct = verify_password(password_hash, password)

    # Concurrent attempts may have reached the limit during hashing.
    check_lockout(company_code, account, now)
    if employee is None or not is_correct:
        record_failure(company_code, account, now)
        commit_transaction()
        return None
    clear_lockout(company_code, account)
    set_company_scope(employee.company_id)
    return employee


def has_password_changed(employee: Employee) -> bool:
    """Lock the employee, and report whether the password changed since it was verified."""
    verified_hash = employee.password_hash
    db.session.refresh(employee, ["password_hash"], with_for_update={"key_share": True})
    return employee.password_hash != verified_hash


def verify_credentials(company_code: str, account: str, password: str, now: datetime) -> Employee:
    employee = find_employee_by_credentials(company_code, account, password, now)
    if employee is None or has_password_changed(employee):
        raise UnauthenticatedError("invalidCredentials", "Account or password incorrect")
    return employee


def replace_password(employee: Employee, password_hash: str, *, is_temporary: bool) -> None:
    """Store a hash from `hash_password`, sign out every device and clear any lockout."""
    employee.password_hash = password_hash
    employee.must_change_password = is_temporary
    revoke_employee_sessions(employee.id)
    clear_lockout(employee.company.code, employee.account)


def change_password(
    actor: Employee, current_password: str, new_password: str, now: datetime
) -> None:
    incorrect_password_error = InvalidFieldError(
        "currentPassword", "currentPasswordIncorrect", "currentPassword is incorrect"
    )
    if not find_employee_by_credentials(actor.company.code, actor.account, current_password, now):
        raise incorrect_password_error
    if new_password == current_password:
        message = "newPassword must differ from currentPassword"
        raise InvalidFieldError("newPassword", "passwordUnchanged", message)
    commit_transaction()
    password_hash = hash_password(new_password)
    if has_password_changed(actor):
        raise incorrect_password_error
    replace_password(actor, password_hash, is_temporary=False)
