"""Parses a date as people and spreadsheets write it, and never guesses the order of its parts."""

import re
from contextlib import suppress
from datetime import date, datetime, timedelta

TIME_SUFFIX = re.compile(r"[ T]\d{1,2}:\d{2}.*$")
SEPARATORS = re.compile(r"[-/.,年月日\s]+")
FORMATS = ["%Y %m %d", "%d %m %Y", "%m %d %Y", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y"]
COMPACT_DATE = re.compile(r"^(\d{4})(\d{2})(\d{2})$")

# A date cell that has lost its format shows the number of days since this date.
SERIAL_EPOCH = date(1899, 12, 30)
SERIAL_DATE = re.compile(r"\d{5}")
# Taiwan's calendar counts years from 1912. Without its prefix, a two-digit year is ambiguous.
MINGUO_YEAR = re.compile(r"^(?:民國\s*(\d{2,3})|(1\d{2}))(?=[-/.年])")
MINGUO_YEAR_OFFSET = 1911


def convert_minguo_year(match: re.Match[str]) -> str:
    return str(int(match[1] or match[2]) + MINGUO_YEAR_OFFSET)


def list_date_candidates(text: str) -> list[date]:
    """Return every date that `text` can mean: none if it is invalid, two if it is ambiguous."""
    if SERIAL_DATE.fullmatch(text):
        return [SERIAL_EPOCH + timedelta(days=int(text))]
    date_text = MINGUO_YEAR.sub(convert_minguo_year, TIME_SUFFIX.sub("", text))
    date_text = COMPACT_DATE.sub(r"\1 \2 \3", date_text)
    parts = SEPARATORS.sub(" ", date_text).strip()
    candidates = set()
    for date_format in FORMATS:
        with suppress(ValueError):
            candidates.add(datetime.strptime(parts, date_format).date())  # noqa: DTZ007
    return sorted(candidates)
