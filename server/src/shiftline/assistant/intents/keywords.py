"""Matches the keyword groups of data/keywords.toml."""

import tomllib

from shiftline.assistant.intents.labels import DATA_DIRECTORY
from shiftline.assistant.text import compile_words

_SECTIONS = tomllib.loads((DATA_DIRECTORY / "keywords.toml").read_text(encoding="utf-8"))
_PATTERNS = {
    group: compile_words("|".join(patterns))
    for section in _SECTIONS.values()
    for group, patterns in section.items()
}

WORKPLACE_GROUPS = frozenset(_SECTIONS["workplace"])
UNRELATED_GROUPS = frozenset(_SECTIONS["unrelated"])


def has_keyword(text: str, group: str) -> bool:
    return _PATTERNS[group].search(text) is not None


def has_workplace_keyword(text: str) -> bool:
    return any(has_keyword(text, group) for group in _SECTIONS["workplace"])


def find_keywords(text: str) -> dict[str, list[str]]:
    """Return the matches in `text` by group, without the groups that have none."""
    return {
        group: matches
        for group, pattern in _PATTERNS.items()
        if (matches := [match[0] for match in pattern.finditer(text)])
    }
