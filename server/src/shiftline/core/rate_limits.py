"""Rate limits: per IP address before sign-in, and per employee after it.

A whole factory can share one address, so the address limits only bound the work that anonymous
calls cause. `auth.lockout` limits password guessing.
"""

from collections import Counter
from datetime import datetime
from uuid import UUID

from flask import Flask, current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug.exceptions import TooManyRequests

from shiftline.core.config import Settings, get_settings

# A hung Redis delays a sign-in by this time, until the limiter falls back to memory.
STORAGE_TIMEOUT_SECONDS = 0.25

limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True, swallow_errors=True)

limit_sign_ins = limiter.shared_limit(
    lambda: f"{get_settings().sign_ins_per_minute}/minute", scope="sign-in", methods=["POST"]
)
limit_password_resets = limiter.shared_limit(
    lambda: f"{get_settings().password_resets_per_minute}/minute", scope="password-reset"
)


class EmployeeRateLimiter:
    """Counts calls per clock minute in this process.

    Flask-Limiter would add a Redis round trip to every call, or in memory a scan of all keys.
    """

    def __init__(self, calls_per_minute: int) -> None:
        self.calls_per_minute = calls_per_minute
        self.current_minute = 0
        self.call_counts = Counter[UUID]()

    def record_call(self, employee_id: UUID, now: datetime) -> None:
        minute, second = divmod(int(now.timestamp()), 60)
        if minute != self.current_minute:
            self.current_minute = minute
            self.call_counts.clear()
        self.call_counts[employee_id] += 1
        if self.call_counts[employee_id] > self.calls_per_minute:
            message = f"An employee may make {self.calls_per_minute} calls per minute"
            raise TooManyRequests(message, retry_after=60 - second)


def record_employee_call(employee_id: UUID, now: datetime) -> None:
    """Raise a 429 error if the employee is over the limit."""
    current_app.extensions["employee_rate_limiter"].record_call(employee_id, now)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url or "memory://"
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "socket_connect_timeout": STORAGE_TIMEOUT_SECONDS,
        "socket_timeout": STORAGE_TIMEOUT_SECONDS,
    }
    limiter.init_app(app)
    app.extensions["employee_rate_limiter"] = EmployeeRateLimiter(
        settings.employee_calls_per_minute
    )
