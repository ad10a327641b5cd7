from typing import Any

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from shiftline.core.jobs import Job


class EmployeeImport(Job):
    """A draft until the administrator confirms its preview. Progress counts hashed passwords."""

    __tablename__ = "employee_imports"

    file_name: Mapped[str]
    # Emptied once the import is applied.
    content: Mapped[bytes] = mapped_column(deferred=True)
    # An `ImportPreview`.
    preview: Mapped[dict[str, Any]]
    # The accounts of the password sheet.
    created_accounts: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, deferred=True)
    # Set from the moment the import is applied until its password sheet is shown.
    password_salt: Mapped[str | None]
