"""Converts a sentence to the terms that TF-IDF weighs: words, characters and keyword groups."""

import re
import tomllib
from collections import Counter
from collections.abc import Callable, Iterable, Set
from difflib import get_close_matches
from functools import lru_cache, partial
from itertools import combinations, pairwise

from shiftline.assistant.dates.scanner import scan_tokens
from shiftline.assistant.dates.tokens import (
    ClockTime,
    DayCount,
    DayToken,
    MinuteCount,
    PeriodToken,
    RelativeDay,
    Token,
    Week,
    Weekday,
)
from shiftline.assistant.intents.labels import DATA_DIRECTORY, Intent, LabelledSentence
from shiftline.assistant.text import HAN_PATTERN, compile_words, normalize_text, split_reason

APP_PLACEHOLDER = "appname"
_OTHER_WORD = "_other"

_KEYWORDS = tomllib.loads((DATA_DIRECTORY / "keywords.toml").read_text(encoding="utf-8"))
_WORKPLACE_GROUPS = frozenset(_KEYWORDS["workplace"])
_KEYWORD_PATTERNS = {
    group: compile_words("|".join(patterns))
    for section in _KEYWORDS.values()
    for group, patterns in section.items()
}
_SPELLING_TARGETS = [
    "vacation", "holiday", "leave", "request", "approve", "approved", "overtime",
    "attendance", "schedule", "shift", "clock", "clocked", "punch", "balance", "cancel",
    "withdraw", "forgot", "forget", "pending", "tomorrow", "yesterday", "remaining",
]  # fmt: skip
_WORD_PATTERN = re.compile(r"[a-z0-9_]+|[\u4e00-\u9fff]")


def _correct_word(match: re.Match[str]) -> str:
    word = match[0]
    targets = [target for target in _SPELLING_TARGETS if target[0] == word[0]]
    # An inflection, such as "leaving" or "approval", is not a misspelling.
    if any(word.startswith(target[:-1]) and len(word) >= len(target) for target in targets):
        return word
    return next(iter(get_close_matches(word, targets, n=1, cutoff=0.82)), word)


def correct_spelling(normalized_text: str) -> str:
    """Correct near misses of the words that decide an intent."""
    return re.sub(r"[a-z]{4,}", _correct_word, normalized_text)


def prepare_text(text: str) -> str:
    """Return the main clause of `text` in the form that the extractors expect."""
    normalized = normalize_text(split_reason(text)[0])
    return correct_spelling(normalized.replace("'ll ", " will ").replace("'", "").strip(" ?!.。"))


def _get_placeholder(token: Token) -> str | None:
    match token:
        case RelativeDay(0):
            return "_today"
        case RelativeDay(offset) | Weekday(_, int(offset)) if offset < 0:
            return "_past_day"
        case Week(offset) if offset > 0:
            return "_day"
        case ClockTime():
            return "_time"
        case DayCount():
            return "_days"
        case MinuteCount():
            return "_hours"
    if isinstance(token, DayToken):
        return "_day"
    return "_period" if isinstance(token, PeriodToken) else None


# The extractors call this in turn with the same text.
@lru_cache(maxsize=1)
def _mask_dates(text: str) -> str:
    """Replace dates and times by their class, so that "Friday" and "July 3" are one term."""
    placeholders = {
        (item.start, item.end): placeholder
        for item in scan_tokens(text)
        if (placeholder := _get_placeholder(item.token))
    }
    for (start, end), placeholder in reversed(placeholders.items()):
        text = f"{text[:start]} {placeholder} {text[end:]}"
    return text


def _find_keyword_groups(text: str) -> list[str]:
    return [group for group, pattern in _KEYWORD_PATTERNS.items() if pattern.search(text)]


def has_workplace_vocabulary(text: str) -> bool:
    return not _WORKPLACE_GROUPS.isdisjoint(_find_keyword_groups(text))


def has_keyword(text: str, group: str) -> bool:
    return _KEYWORD_PATTERNS[group].search(text) is not None


def _split_words(text: str) -> list[str]:
    """Each Han character counts as a word."""
    return _WORD_PATTERN.findall(_mask_dates(text))


def build_domain_vocabulary(sentences: Iterable[LabelledSentence]) -> frozenset[str]:
    """Return the words that occur in two or more sentences of a supported intent."""
    counts = Counter(
        word
        for sentence in sentences
        if sentence.intent is not Intent.SHOW_HELP
        for word in set(_split_words(prepare_text(sentence.text)))
    )
    return frozenset(word for word, count in counts.items() if count >= 2)


def _mask_other_words(text: str, vocabulary: Set[str]) -> list[str]:
    """Return the words of `text`, with one placeholder for each word outside the domain.

    TF-IDF ignores a word that it has not seen, so "cancel my kayak" would equal "cancel my".
    The placeholder keeps that evidence.
    """
    keywords = {
        word
        for group, pattern in _KEYWORD_PATTERNS.items()
        if group not in _KEYWORDS["unrelated"]
        for match in pattern.finditer(text)
        for word in _WORD_PATTERN.findall(match[0])
    }
    return [
        word if word in vocabulary or word in keywords or word.isdigit() else _OTHER_WORD
        for word in _split_words(text)
    ]


def _extract_word_terms(text: str, vocabulary: Set[str]) -> list[str]:
    """Return word unigrams and bigrams."""
    words = _mask_other_words(text, vocabulary)
    return words + [f"{first} {second}" for first, second in pairwise(["^", *words, "$"])]


def _extract_character_terms(text: str) -> list[str]:
    padded = f" {text} "
    sizes = (3, 4, 5) if text.isascii() else (2, 3)
    return [padded[i : i + size] for size in sizes for i in range(len(padded) - size + 1)]


def _extract_keyword_terms(text: str, vocabulary: Set[str]) -> list[str]:
    """Return the keyword groups and date classes in `text`, alone and in pairs."""
    groups = _find_keyword_groups(text) + sorted(set(re.findall(r"_\w+", _mask_dates(text))))
    if not has_workplace_vocabulary(text):
        groups.append("no_workplace")
    other_count = _mask_other_words(text, vocabulary).count(_OTHER_WORD)
    # A Chinese word is usually two characters.
    other_count //= 2 if HAN_PATTERN.search(text) else 1
    groups += [f"other_words_{count}" for count in (1, 2, 3) if other_count >= count]
    return groups + [f"{first} {second}" for first, second in combinations(groups, 2)]


def create_term_extractors(vocabulary: Set[str]) -> dict[str, Callable[[str], list[str]]]:
    """Each extractor takes the result of `prepare_text` and has its own TF-IDF vector."""
    return {
        "word": partial(_extract_word_terms, vocabulary=vocabulary),
        "character": _extract_character_terms,
        "keyword": partial(_extract_keyword_terms, vocabulary=vocabulary),
    }
