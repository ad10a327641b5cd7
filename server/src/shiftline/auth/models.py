from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shiftline.core.database import Base, UuidPrimaryKey


class AuthSession(UuidPrimaryKey, Base):
    """A token is valid while its row exists and has not expired."""

    __tablename__ = "auth_sessions"

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SignInFailure(Base):
    """Keyed by a hash of the typed company code and account, whether or not they exist."""

    __tablename__ = "sign_in_failures"

    account_hash: Mapped[bytes] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]
