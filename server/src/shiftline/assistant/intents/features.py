"""Converts a sentence to the terms that TF-IDF weighs: words, characters and keyword groups."""

import re
from collections import Counter
from collections.abc import Iterable, Set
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
from shiftline.assistant.intents.keywords import UNRELATED_GROUPS, WORKPLACE_GROUPS, find_keywords
from shiftline.assistant.intents.labels import Intent, LabelledSentence
from shiftline.assistant.spelling import correct_spelling
from shiftline.assistant.text import HAN_PATTERN, normalize_text, split_reason

APP_PLACEHOLDER = "appname"
# The keys of the result of `extract_terms`. Each has its own TF-IDF vector.
TERM_TYPES = ("word", "character", "keyword")

_UNKNOWN_WORD = "_unknown"
_WORD_PATTERN = re.compile(r"[a-z0-9_]+|[\u4e00-\u9fff]")


def prepare_text(text: str) -> str:
    """Return the main clause of `text` in the form that `extract_terms` expects."""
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


def _split_words(text: str) -> list[str]:
    """Return the words of `text` with its dates masked. Each Han character counts as a word."""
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


def _mask_unknown_words(
    words: list[str], vocabulary: Set[str], keywords: dict[str, list[str]]
) -> list[str]:
    """Replace each word that is neither in `vocabulary` nor a keyword by one placeholder.

    TF-IDF ignores a word that it has not seen, so "cancel my kayak" would equal "cancel my".
    The placeholder keeps that evidence.
    """
    keyword_words = {
        word
        for group, matches in keywords.items()
        if group not in UNRELATED_GROUPS
        for word in _WORD_PATTERN.findall(" ".join(matches))
    }
    return [
        word if word in vocabulary or word in keyword_words or word.isdigit() else _UNKNOWN_WORD
        for word in words
    ]


def _list_character_ngrams(text: str) -> list[str]:
    padded = f" {text} "
    sizes = (3, 4, 5) if text.isascii() else (2, 3)
    return [padded[i : i + size] for size in sizes for i in range(len(padded) - size + 1)]


def _list_keyword_terms(groups: list[str], words: list[str], unknown_count: int) -> list[str]:
    """Return the keyword groups, date classes and unknown-word count, alone and in pairs."""
    terms = groups + sorted({word for word in words if word.startswith("_")})
    if WORKPLACE_GROUPS.isdisjoint(groups):
        terms.append("no_workplace")
    terms += [f"unknown_words_{count}" for count in (1, 2, 3) if unknown_count >= count]
    return terms + [f"{first} {second}" for first, second in combinations(terms, 2)]


def extract_terms(prepared_text: str, vocabulary: Set[str]) -> dict[str, list[str]]:
    """Return the terms of each of `TERM_TYPES` for a result of `prepare_text`."""
    words = _split_words(prepared_text)
    keywords = find_keywords(prepared_text)
    masked_words = _mask_unknown_words(words, vocabulary, keywords)
    bigrams = [f"{first} {second}" for first, second in pairwise(["^", *masked_words, "$"])]
    # A Chinese word is usually two characters.
    word_length = 2 if HAN_PATTERN.search(prepared_text) else 1
    unknown_count = masked_words.count(_UNKNOWN_WORD) // word_length
    return {
        "word": masked_words + bigrams,
        "character": _list_character_ngrams(prepared_text),
        "keyword": _list_keyword_terms(list(keywords), words, unknown_count),
    }
