from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftline.core.database import Base
from shiftline.employees.models import Employee


class PasswordReset(Base):
    """An employee's latest reset link. The token itself is not stored."""

    __tablename__ = "password_resets"

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"), primary_key=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    # A hash of the password hash and mail address. A change to either invalidates the link.
    credential_hash: Mapped[bytes]
    created_at: Mapped[datetime]

    employee: Mapped[Employee] = relationship()
