"""Reads from a sentence's tense whether "Friday" is the last one or the next one."""

import re

from shiftline.assistant.dates.days import Direction
from shiftline.assistant.dates.scanner import ScannedToken
from shiftline.assistant.dates.tokens import DayToken, PeriodToken
from shiftline.assistant.text import compile_words

_PAST_PATTERN = compile_words(
    r"(?:was|were)(?! (?:wondering|hoping|thinking|planning|told|asked))"
    r"|forgot(?! to (?:ask|book|request|apply|say|mention|put))"
    r"|did|worked|stayed|took|past(?! \d)|missed|補請|請過|請了|加了"
)
_FUTURE_PATTERN = compile_words(r"will|i'll|going to|gonna|(?:up)?coming(?! in\b)")
_CLAUSE_SEPARATOR_PATTERN = re.compile(r"[,;。]|\b(?:so|but|and)\b|所以")


def _get_date_clause(text: str, scanned: list[ScannedToken]) -> str:
    """Return the clause that holds the first date, or all of `text` when it has no date."""
    item = next((item for item in scanned if isinstance(item.token, DayToken | PeriodToken)), None)
    if item is None:
        return text
    prefix = _CLAUSE_SEPARATOR_PATTERN.split(text[: item.start])[-1]
    return prefix + _CLAUSE_SEPARATOR_PATTERN.split(text[item.start :])[0]


def _find_tense(text: str) -> Direction | None:
    if _FUTURE_PATTERN.search(text):
        return Direction.FUTURE
    return Direction.PAST if _PAST_PATTERN.search(text) else None


def find_directions(text: str, scanned: list[ScannedToken], default: Direction) -> set[Direction]:
    """Return the directions that `text` allows.

    The tense of the date's own clause decides. That of another clause only adds a direction:
    "my son was ill, need Friday off" can mean either Friday.
    """
    if tense := _find_tense(_get_date_clause(text, scanned)):
        return {tense}
    return {default, _find_tense(text) or default}
