"""The rules for an employee's fields, shared by the form and the import."""

from datetime import date
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from shiftline.core.schemas import CalendarDate, Schema, ShortText
from shiftline.employees.models import Employee, Role, normalize_account

ACCOUNT_PUNCTUATION = "._-@+"


def check_account_characters(account: str) -> str:
    if not all(character.isalnum() or character in ACCOUNT_PUNCTUATION for character in account):
        raise PydanticCustomError(
            "invalid_account", f"Account must hold only letters, digits and {ACCOUNT_PUNCTUATION}"
        )
    return normalize_account(account)


def check_email(email: str) -> str:
    try:
        # A factory's own mail server may use an internal domain.
        return validate_email(
            email, check_deliverability=False, test_environment=True, globally_deliverable=False
        ).normalized
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "{reason}", {"reason": str(error)}) from None


Account = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=100),
    AfterValidator(check_account_characters),
]
Email = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(check_email)
]
HireDate = Annotated[date, Field(ge=date(1950, 1, 1), le=date(2099, 12, 31))]


class EmployeeFields(Schema):
    """In an import row, None means that the stored value is kept."""

    account: Account
    display_name: ShortText | None = None
    role: Role | None = None
    supervisor_account: Account | None = None
    employee_number: ShortText | None = None
    department: ShortText | None = None
    email: Email | None = None
    hire_date: HireDate | None = None


class EmployeeInput(EmployeeFields):
    display_name: ShortText
    role: Role
    # An account, or the name of exactly one active employee.
    supervisor_account: ShortText | None = None
    end_date: CalendarDate | None = None

    @field_validator("end_date")
    @classmethod
    def check_end_date(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        hire_date = info.data.get("hire_date")
        if end_date and hire_date and end_date < hire_date:
            raise PydanticCustomError("hire_after_end", "endDate must not be before hireDate")
        return end_date


def format_name_and_account(employee: Employee | EmployeeFields) -> str:
    return f"{employee.display_name} ({employee.account})"
