"""Corrects misspellings of the English words that decide an intent or a date."""

import re
from difflib import get_close_matches
from functools import lru_cache

_MINIMUM_SIMILARITY = 0.82
_CORRECT_WORDS = [
    "vacation", "holiday", "leave", "request", "approve", "approved", "overtime",
    "attendance", "schedule", "shift", "clock", "clocked", "punch", "balance", "cancel",
    "withdraw", "forgot", "forget", "pending", "remaining", "tomorrow", "yesterday",
    "monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday",
    "january", "february", "august", "september", "october", "november", "december",
    "afternoon", "morning", "tonight",
]  # fmt: skip
# Each is within the similarity of a word above, and is itself correct.
_PROTECTED_WORDS = {"mourning", "sundry"}


@lru_cache(maxsize=4096)
def _correct_word(word: str) -> str:
    candidates = [candidate for candidate in _CORRECT_WORDS if candidate[0] == word[0]]
    is_inflection = any(
        word.startswith(candidate[:-1]) and len(word) >= len(candidate) for candidate in candidates
    )
    if is_inflection or word in _PROTECTED_WORDS:
        return word
    matches = get_close_matches(word, candidates, n=1, cutoff=_MINIMUM_SIMILARITY)
    return matches[0] if matches else word


def correct_spelling(normalized_text: str) -> str:
    return re.sub(r"[a-z]{4,}", lambda match: _correct_word(match[0]), normalized_text)
