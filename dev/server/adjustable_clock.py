from datetime import datetime, timedelta

from shiftline.core.clock import get_system_time


class AdjustableClock:
    """The system clock plus an offset, so it keeps ticking after it is set."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def __call__(self) -> datetime:
        return get_system_time() + self.offset

    def set(self, now: datetime | None) -> None:
        """None returns to the system time."""
        self.offset = now - get_system_time() if now else timedelta()
