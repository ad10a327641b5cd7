"""Parses a date as people and spreadsheets write it, and never guesses the order of its parts."""

import re
from contextlib import suppress
from datetime import date, datetime

TIME_SUFFIX = re.compile(r"[ T]\d{1,2}:\d{2}.*$")
SEPARATORS = re.compile(r"[-/.,年月日\s]+")
FORMATS = ["%Y %m %d", "%d %m %Y", "%m %d %Y", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y"]
COMPACT_DATE = re.compile(r"^(\d{4})(\d{2})(\d{2})$")


def list_date_candidates(text: str) -> list[date]:
    """Return every date that `text` can mean: none if it is invalid, two if it is ambiguous."""
    date_text = COMPACT_DATE.sub(r"\1 \2 \3", TIME_SUFFIX.sub("", text))
    parts = SEPARATORS.sub(" ", date_text).strip()
    candidates = set()
    for date_format in FORMATS:
        with suppress(ValueError):
            candidates.add(datetime.strptime(parts, date_format).date())  # noqa: DTZ007
    return sorted(candidates)
