"""Splits normalized text into date and time tokens."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from shiftline.assistant.dates import chinese, english
from shiftline.assistant.dates.tokens import Token
from shiftline.assistant.text import compile_words

_RULES = [(compile_words(pattern), parse) for pattern, parse in english.RULES + chinese.RULES]
# One search skips the many positions at which no rule matches.
_ANY_RULE_PATTERN = re.compile("|".join(pattern.pattern for pattern, _ in _RULES))
# A match can start at a Latin word, a number or a Han character.
_START_PATTERN = re.compile(r"[a-z0-9]+|[\u4e00-\u9fff]")


class Link(Enum):
    """What the words before a token say about its role."""

    NONE = auto()
    AT = auto()
    FROM = auto()
    UNTIL = auto()
    AND = auto()


_LINK_PATTERNS = {
    Link.UNTIL: r"(?:\b(?:to|until|untill|till?|through|thru|before|ending(?: on)?)|[-~到至])",
    Link.FROM: r"(?:\b(?:from|starting(?: on| at)?|beginning|after|between|since)|從)",
    Link.AT: r"(?:\b(?:at|around|about|by)|@)",
    Link.AND: r"(?:\band|[&+、和跟及與])",
}
_LINKS = {link: re.compile(rf"{pattern} ?(?:the )?$") for link, pattern in _LINK_PATTERNS.items()}


@dataclass(frozen=True)
class ScannedToken:
    """A token, its span in the text, and the text since the previous token."""

    token: Token
    start: int
    end: int
    preceding_text: str

    @property
    def link(self) -> Link:
        links = (link for link, pattern in _LINKS.items() if pattern.search(self.preceding_text))
        return next(links, Link.NONE)

    @property
    def continues_range(self) -> bool:
        """Whether only a connector, such as "to", "and" or a comma, follows the previous token."""
        if self.preceding_text.strip() == ",":
            return True
        link = self.link
        is_connector = link in (Link.UNTIL, Link.AND)
        return is_connector and not _LINKS[link].sub("", self.preceding_text).strip()


def scan_tokens(text: str) -> list[ScannedToken]:
    """Return the tokens of `text` in order. At each position the longest match wins."""
    scanned: list[ScannedToken] = []
    position = 0
    for word in _START_PATTERN.finditer(text):
        if word.start() < position or not _ANY_RULE_PATTERN.match(text, word.start()):
            continue
        matches = [
            (match, parse)
            for pattern, parse in _RULES
            if (match := pattern.match(text, word.start()))
        ]
        match, parse = max(matches, key=lambda candidate: candidate[0].end())
        position = match.end()
        for token in parse(match):
            preceding_text = text[scanned[-1].end if scanned else 0 : match.start()]
            scanned.append(ScannedToken(token, match.start(), match.end(), preceding_text))
    return scanned
