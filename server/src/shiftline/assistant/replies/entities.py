"""Finds the request type, the leave kind and the punch kind that a sentence names."""

from collections.abc import Sequence

from shiftline.approvals.models import RequestType
from shiftline.assistant.text import compile_title, compile_words, normalize_text
from shiftline.attendance.rules.records import PunchKind

# In each table the first match wins.
REQUEST_TYPE_PATTERNS = {
    RequestType.OVERTIME: compile_words(r"over ?time|ot|extra hours|加班"),
    RequestType.MISSED_PUNCH: compile_words(r"punch(?:es)?|clock\w*|[補打刷]卡|忘[刷打]"),
    RequestType.LEAVE: compile_words(r"leave|vacations?|pto|holidays?|off|sick|假|休"),
}

ANNUAL_LEAVE_PATTERN = compile_words(
    r"annual|vacations?|pto|holidays?|paid (?:time off|leave)|特休|年假|特別休假"
)
SICK_LEAVE_PATTERN = compile_words(
    r"sick|ill|unwell|not feeling|fever|flu|medical|doctor'?s?|dentist|migraine|covid"
    r"|\w*ache|a (?:bad )?cold|stomach bug|food poisoning|thr[eo]w(?:ing)? up|vomit\w*"
    r"|hurt|injur\w+|病|不舒服|發燒|感冒|醫|痛|拉肚子|受傷|確診"
)
# Each pattern matches both what people say and what a company calls that kind.
LEAVE_KIND_PATTERNS = [
    compile_words(r"unpaid|without pay|無薪"),
    compile_words(r"personal|事假"),
    compile_words(r"marriage|婚假"),
    compile_words(r"bereavement|compassionate|喪假"),
    compile_words(r"paternity|陪產"),
    compile_words(r"maternity|產假"),
    compile_words(r"parental|育嬰"),
    compile_words(r"menstrual|生理"),
    compile_words(r"family (?:care|leave)|照顧假"),
    compile_words(r"comp|compensatory|lieu|補休"),
    ANNUAL_LEAVE_PATTERN,
    SICK_LEAVE_PATTERN,
]

PUNCH_VERB = r"(?:clock|punch|badg|swip|check|sign)(?:e|ed|ing)?(?: me)?[ -]?"
PUNCH_KIND_PATTERNS = [
    (PunchKind.OUT, compile_words(rf"{PUNCH_VERB}(?:out|off)|out[ -]punch|下班卡|[簽刷]退")),
    (PunchKind.IN, compile_words(rf"{PUNCH_VERB}in|clock on$|in[ -]punch|上班卡|簽到")),
    (PunchKind.OUT, compile_words(r"left|leaving|home|end|finish\w*|done|off|下班|回家|走|收工")),
    (PunchKind.IN, compile_words(r"arriv\w+|here|start\w*|begin|morning|上班|到了|早上")),
]


def find_request_type(text: str) -> RequestType | None:
    matches = (type_ for type_, pattern in REQUEST_TYPE_PATTERNS.items() if pattern.search(text))
    return next(matches, None)


def find_punch_kind(text: str) -> PunchKind | None:
    return next((kind for kind, pattern in PUNCH_KIND_PATTERNS if pattern.search(text)), None)


def filter_leave_kinds(text: str, names: Sequence[str]) -> list[str] | None:
    """Return the `names` that `text` refers to, or None when it refers to no kind of leave.

    The result is empty when the text names a kind that the company does not have.
    """
    if named := [name for name in names if compile_title(name).search(text)]:
        return sorted(named, key=len, reverse=True)
    for pattern in LEAVE_KIND_PATTERNS:
        if pattern.search(text):
            return [name for name in names if pattern.search(normalize_text(name))]
    return None
