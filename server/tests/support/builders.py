"""Each builder commits its record, so that the next request sees it."""

from itertools import count
from typing import Any, TypeVar

from werkzeug.security import generate_password_hash

from shiftline.core.database import db
from shiftline.employees.models import Company, Employee, Role
from tests.support.clock import TIMEZONE

PASSWORD = "correct horse battery"
# One PBKDF2 iteration keeps sign-in tests fast. The hash names its own method.
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")

RecordT = TypeVar("RecordT")
sequence = count(1)


def save_record(record: RecordT) -> RecordT:
    db.session.add(record)
    db.session.commit()
    return record


def create_company(**overrides: Any) -> Company:
    number = next(sequence)
    defaults = {"code": f"PLANT{number}", "name": f"Plant {number}", "timezone": TIMEZONE}
    return save_record(Company(**defaults | overrides))


def create_employee(company: Company, role: Role = Role.EMPLOYEE, **overrides: Any) -> Employee:
    number = next(sequence)
    defaults = {
        "account": f"{role}{number}",
        "display_name": f"{role.title()} {number}",
        "password_hash": PASSWORD_HASH,
    }
    return save_record(Employee(company=company, role=role, **defaults | overrides))
