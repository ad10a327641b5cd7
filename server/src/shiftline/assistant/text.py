"""Text normalization shared by the intent classifier and the date resolver."""

import re
import unicodedata

HAN_PATTERN = re.compile(r"[\u4e00-\u9fff]")

_REASON_PATTERN = re.compile(
    r"(?:\b(?:because(?: of)?|due to|cuz)\b|\breason:|因為|原因[:：]|事由[:：])",
    re.IGNORECASE,
)
_CLAUSE_PUNCTUATION = " ,.;:!，。！"
_CHARACTER_VARIANTS = str.maketrans("’‘–—周臺", "''--週台")


def normalize_text(text: str) -> str:
    """Lowercase `text` and unify full-width forms, quotes, dashes and whitespace."""
    normalized = unicodedata.normalize("NFKC", text).lower().translate(_CHARACTER_VARIANTS)
    return " ".join(normalized.split())


def compile_words(pattern: str) -> re.Pattern[str]:
    """Compile `pattern` so that a match cannot start or end inside a Latin word or a number.

    `\\b` does not serve: it finds no boundary between a Han character and a Latin one.
    """
    boundary = r"(?:(?<![a-z0-9])|(?![a-z0-9]))"
    return re.compile(f"{boundary}(?:{pattern}){boundary}")


def compile_title(title: str) -> re.Pattern[str]:
    """Compile a pattern that finds `title` as whole words in normalized text."""
    return compile_words(re.escape(normalize_text(title)))


def split_reason(text: str) -> tuple[str, str]:
    """Split "take Friday off because I am moving" into the request and its reason, or ""."""
    match = _REASON_PATTERN.search(text)
    if match is None or match.start() == 0:
        return text, ""
    request, reason = text[: match.start()], text[match.end() :]
    return request.strip(_CLAUSE_PUNCTUATION), reason.strip(_CLAUSE_PUNCTUATION)
