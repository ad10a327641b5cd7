from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

TIMEZONE = "Asia/Taipei"


def parse_time(text: str) -> datetime:
    """Parse ISO 8601 to UTC. Without an offset, `text` is in the test company's time zone."""
    value = datetime.fromisoformat(text)
    return value.replace(tzinfo=value.tzinfo or ZoneInfo(TIMEZONE)).astimezone(UTC)


class FakeClock:
    """Returns a constant time until a test sets or advances it."""

    def __init__(self) -> None:
        self.reset()

    def __call__(self) -> datetime:
        return self.now

    def reset(self) -> None:
        self.set("2026-06-01T09:00")  # A Monday.

    def set(self, text: str) -> None:
        self.now = parse_time(text)

    def advance(self, **duration: float) -> None:
        self.now += timedelta(**duration)
