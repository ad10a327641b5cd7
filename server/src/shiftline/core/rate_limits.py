"""Rate limits: per IP address before sign-in, and per employee after it.

Each worker counts its own calls, so the limits need no Redis. A whole factory can share one
address, so the address limits only bound the work that anonymous calls cause. `auth.lockout`
limits password guessing across workers.
"""

from collections import Counter
from collections.abc import Hashable
from datetime import datetime
from uuid import UUID

from flask import current_app, request
from werkzeug.exceptions import TooManyRequests

from shiftline.core.clock import get_current_time
from shiftline.core.config import get_settings


class RateLimiter:
    """Counts calls per clock minute. Flask-Limiter's hooks would add 0.1 ms to every request."""

    def __init__(self) -> None:
        self.current_minute = 0
        self.call_counts = Counter[Hashable]()

    def record_call(self, key: Hashable, calls_per_minute: int, now: datetime) -> None:
        """Raise a 429 error if the call is over the limit for `key`."""
        minute, second = divmod(int(now.timestamp()), 60)
        if minute != self.current_minute:
            self.current_minute = minute
            self.call_counts.clear()
        self.call_counts[key] += 1
        if self.call_counts[key] > calls_per_minute:
            message = f"The limit of {calls_per_minute} calls per minute is exceeded"
            raise TooManyRequests(message, retry_after=60 - second)


def get_rate_limiter() -> RateLimiter:
    rate_limiter: RateLimiter = current_app.extensions["rate_limiter"]
    return rate_limiter


def limit_sign_in_rate() -> None:
    key = ("sign-in", request.remote_addr)
    get_rate_limiter().record_call(key, get_settings().sign_ins_per_minute, get_current_time())


def limit_password_reset_rate() -> None:
    key = ("password-reset", request.remote_addr)
    calls_per_minute = get_settings().password_resets_per_minute
    get_rate_limiter().record_call(key, calls_per_minute, get_current_time())


def limit_employee_rate(employee_id: UUID, now: datetime) -> None:
    get_rate_limiter().record_call(employee_id, get_settings().employee_calls_per_minute, now)
