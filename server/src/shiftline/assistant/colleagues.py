"""Detects a question about someone else.

Handlers read only the actor's records, so this does not guard data. It prevents the actor's own
shift from being given as the answer to "when does Grace work".
"""

import re
from collections.abc import Set

from sqlalchemy import Text, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from shiftline.assistant.intents.features import prepare_text
from shiftline.assistant.intents.keywords import has_workplace_keyword
from shiftline.assistant.intents.labels import Intent
from shiftline.assistant.replies.question import Question
from shiftline.assistant.text import HAN_PATTERN, compile_words
from shiftline.core.database import db
from shiftline.employees.models import Employee

# Naming another person is expected here.
EXEMPT_INTENTS = (Intent.PENDING_APPROVALS, Intent.OPEN_APP)
# A pronoun in a draft is usually part of its reason: "need today off, she is sick".
DRAFT_INTENTS = (Intent.DRAFT_LEAVE, Intent.DRAFT_OVERTIME, Intent.DRAFT_MISSED_PUNCH)

AMBIGUOUS_NAMES = {"april", "may", "june", "august", "sun"}
ROLES = r"(?:co-?worker|colleague|teammate|team|boss|supervisor|manager)s?|同事|主管|組員"
RECORDS = (
    r"(?:shift|schedule|roster|leave|vacation|pto|balance|attendance|punch|request|overtime|hour)"
    r"(?:e?s)?|班|假|特休|出勤|打卡|申請"
)
SELF_PATTERN = compile_words(rf"i|mine|my(?! (?:{ROLES})\b)|(?<![幫訴給])我(?!的?(?:{ROLES}))")
PRONOUN_PATTERN = compile_words(
    r"he|she|his|her|their|every(?:one|body)|co-?workers?|colleagues?|(?<!其)[他她]|同事|大家"
)
ASKS_WHO_IS_PRESENT = compile_words(
    r"who(?: is|'s| was| else is)(?:n't| not)? (?:working|off|late|absent|here"
    r"|(?:in|on)(?= (?:today|tonight|tomorrow|yet|now|leave|shift|duty|nights|days)|\W*$))"
    r"|誰.{0,3}(?:遲到|上班|請假|休假|沒到|沒來)"
)


def find_colleague_names(question: Question, vocabulary: Set[str]) -> list[str]:
    """Return the parts of colleagues' names in the text, except everyday words such as "may"."""
    text = question.normalized_text
    own_name_words = set(question.actor.display_name.lower().split())
    words = set(re.findall(r"[a-z]{2,}", text)) - vocabulary - own_name_words - AMBIGUOUS_NAMES
    if not words and not HAN_PATTERN.search(text):
        return []
    name_words = func.string_to_array(func.lower(Employee.display_name), " ", type_=ARRAY(Text))
    # A Chinese name is usually given without its one-character surname.
    given_name = func.right(Employee.display_name, 2)
    is_named = or_(
        name_words.overlap(sorted(words)),
        (func.octet_length(given_name) > 2) & (func.strpos(text, given_name) > 0),
    )
    names = db.session.scalars(
        select(Employee.display_name).where(Employee.id != question.actor.id, is_named)
    )
    return [
        part
        for name in names
        for part in [*name.lower().split(), name[-2:]]
        if part in words or (HAN_PATTERN.match(part) and part in text)
    ]


def refers_to_unnamed_person(question: Question, intent: Intent) -> bool:
    if intent in DRAFT_INTENTS:
        return False
    is_about_work = intent is not Intent.SHOW_HELP or has_workplace_keyword(
        prepare_text(question.text)
    )
    has_pronoun = question.matches_pattern(PRONOUN_PATTERN)
    return question.matches_pattern(ASKS_WHO_IS_PRESENT) or (is_about_work and has_pronoun)


def is_about_colleague(question: Question, intent: Intent, vocabulary: Set[str]) -> bool:
    if intent in EXEMPT_INTENTS:
        return False
    names = [re.escape(name) for name in find_colleague_names(question, vocabulary)]
    owners = "|".join([*names, ROLES, "[他她]"])
    possessive = rf"(?:{owners})(?:'s? |的)|\b(?:his|her|their) "
    if re.search(rf"(?:{possessive})(?:[a-z]+ )?(?:{RECORDS})", question.normalized_text):
        return True
    refers_to_other = bool(names) or refers_to_unnamed_person(question, intent)
    return refers_to_other and not question.matches_pattern(SELF_PATTERN)
