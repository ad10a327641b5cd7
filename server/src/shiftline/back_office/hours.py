"""The back office takes hours where the database stores minutes."""


def convert_to_hours(minutes: int | None) -> float | None:
    if minutes is None:
        return None
    return round(minutes / 60, 2) if minutes % 60 else minutes // 60


def convert_to_minutes(hours: float | None) -> int | None:
    return None if hours is None else round(hours * 60)
