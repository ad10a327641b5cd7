"""Filters and functions for the templates."""

import json
import zlib
from datetime import date, datetime
from functools import cache, partial
from pathlib import Path
from typing import Any
from urllib.parse import urlencode

from babel.dates import format_skeleton
from flask import Flask, request
from flask_babel import format_decimal, get_locale, gettext, to_user_timezone
from markupsafe import Markup

from shiftline.back_office import labels
from shiftline.back_office.error_messages import translate_error
from shiftline.back_office.language import get_language
from shiftline.back_office.parameters import get_today
from shiftline.payroll.tables import ANOMALY_LABELS

ICONS_PATH = Path(__file__).parent / "static" / "icons" / "feather.json"
TONES = ["active", "warning", "planned", "success", "teal", "danger"]


@cache
def load_icons() -> dict[str, str]:
    return dict(json.loads(ICONS_PATH.read_text()))


def render_icon(name: str) -> Markup:
    shapes = load_icons().get(name) or load_icons()["grid"]
    return Markup(f'<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">{shapes}</svg>')


def format_with_skeleton(value: date, skeleton: str) -> str:
    day = to_user_timezone(value).date() if isinstance(value, datetime) else value
    return format_skeleton(skeleton, day, locale=get_locale())


def format_clock_time(instant: datetime, work_date: date | None = None) -> str:
    """A time on another day than `work_date` shows the difference, as in `06:00 (+1)`."""
    local_time = to_user_timezone(instant)
    day_offset = (local_time.date() - work_date).days if work_date else 0
    return f"{local_time:%H:%M} ({day_offset:+})" if day_offset else f"{local_time:%H:%M}"


def format_timestamp(instant: datetime) -> str:
    return f"{format_with_skeleton(instant, 'yMMMd')} {format_clock_time(instant)}"


def format_duration(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    if not minutes:
        return gettext("%(hours)s h", hours=format_decimal(hours))
    if not hours:
        return gettext("%(minutes)s min", minutes=minutes)
    return gettext("%(hours)s h %(minutes)s min", hours=format_decimal(hours), minutes=minutes)


def get_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()


def get_tone(text: str) -> str:
    """The same text always gets the same color."""
    return TONES[zlib.crc32(text.encode()) % len(TONES)]


def format_field_value(value: Any, field: str) -> str:
    """Format a JSON value from the audit log or the import preview."""
    if value is None or value in ("", [], {}):
        return "–"
    if isinstance(value, bool):
        return gettext("Yes") if value else gettext("No")
    if isinstance(value, list):
        return ", ".join(format_field_value(item, field) for item in value)
    if isinstance(value, dict):
        rest_label = gettext("Rest day")
        return ", ".join(f"{name or rest_label} {count}" for name, count in value.items())
    value_labels: Any = labels.FIELD_VALUES.get(field, {})
    return str(value_labels.get(value, value))


def add_months(first_date: date, month_count: int) -> str:
    year, month_index = divmod(first_date.year * 12 + first_date.month - 1 + month_count, 12)
    return f"{year}-{month_index + 1:02}"


def build_page_url(**changes: object) -> str:
    """Return the current URL with some query parameters replaced. None removes one."""
    parameters = request.args.to_dict() | changes
    query = urlencode({name: value for name, value in parameters.items() if value})
    return f"{request.path}?{query}"


def register_template_helpers(app: Flask) -> None:
    app.jinja_env.globals.update(
        add_months=add_months,
        anomaly_labels=ANOMALY_LABELS,
        build_page_url=build_page_url,
        get_language=get_language,
        get_today=get_today,
        icon=render_icon,
        labels=labels,
        translate_error=translate_error,
        zip=zip,
    )
    app.jinja_env.filters.update(
        clock=format_clock_time,
        date=partial(format_with_skeleton, skeleton="yMMMd"),
        day=partial(format_with_skeleton, skeleton="MMMEd"),
        duration=format_duration,
        field_label=lambda name: labels.FIELDS.get(name, name),
        field_value=format_field_value,
        initials=get_initials,
        month=partial(format_with_skeleton, skeleton="yMMMM"),
        number=format_decimal,
        short_date=partial(format_with_skeleton, skeleton="MMMd"),
        timestamp=format_timestamp,
        tone=get_tone,
    )
