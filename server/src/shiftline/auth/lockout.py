"""Limits failed sign-ins per company and account. A whole factory can share one IP address."""

import hashlib
import math
from datetime import datetime, timedelta

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert

from shiftline.auth.models import SignInFailure
from shiftline.core.database import db
from shiftline.core.errors import RateLimitError
from shiftline.employees.models import normalize_account, normalize_company_code

MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)


def hash_account(company_code: str, account: str) -> bytes:
    """The text is not stored, because people type their password into the account field."""
    text = f"{normalize_company_code(company_code)}\0{normalize_account(account)}"
    return hashlib.sha256(text.encode()).digest()


def get_lockout_end(company_code: str, account: str, now: datetime) -> datetime | None:
    return db.session.scalar(
        select(SignInFailure.expires_at).where(
            SignInFailure.account_hash == hash_account(company_code, account),
            SignInFailure.failure_count >= MAX_FAILURE_COUNT,
            SignInFailure.expires_at > now,
        )
    )


def check_lockout(company_code: str, account: str, now: datetime) -> None:
    lockout_end = get_lockout_end(company_code, account, now)
    if lockout_end is not None:
        seconds = math.ceil((lockout_end - now).total_seconds())
        message = f"Sign-in is locked for {seconds} s after {MAX_FAILURE_COUNT} failures"
        raise RateLimitError("signInLocked", message, {"retryAfterSeconds": seconds})


def record_failure(company_code: str, account: str, now: datetime) -> None:
    expires_at = now + LOCKOUT_DURATION
    next_count = case((SignInFailure.expires_at > now, SignInFailure.failure_count + 1), else_=1)
    db.session.execute(
        insert(SignInFailure)
        .values(
            account_hash=hash_account(company_code, account), failure_count=1, expires_at=expires_at
        )
        .on_conflict_do_update(
            index_elements=[SignInFailure.account_hash],
            set_={"failure_count": next_count, "expires_at": expires_at},
        )
    )


def clear_lockout(company_code: str, account: str) -> None:
    account_hash = hash_account(company_code, account)
    db.session.execute(delete(SignInFailure).where(SignInFailure.account_hash == account_hash))


def delete_expired_failures(now: datetime) -> None:
    db.session.execute(delete(SignInFailure).where(SignInFailure.expires_at <= now))
