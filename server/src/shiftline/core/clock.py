from collections.abc import Callable
from datetime import UTC, datetime

from flask import current_app

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_current_time() -> datetime:
    """Return the UTC time of the clock that was passed to `create_app`."""
    clock: Clock = current_app.extensions["clock"]
    return clock()
