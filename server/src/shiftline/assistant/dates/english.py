"""Token rules for English phrases and for numeric dates and times."""

import re

from shiftline.assistant.dates.tokens import (
    BareNumber,
    CalendarDay,
    ClockTime,
    DayCount,
    DayPart,
    HalfDay,
    Meridiem,
    MinuteCount,
    Month,
    RelativeDay,
    Rule,
    Token,
    Unsupported,
    Week,
    Weekday,
    Year,
)

_NUMBER_WORDS = [
    "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven",
    "twelve", "thirteen", "fourteen", "fifteen",
]  # fmt: skip
_ORDINAL_WORDS = [
    "first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth",
    "tenth", "eleventh", "twelfth", "thirteenth", "fourteenth", "fifteenth", "sixteenth",
    "seventeenth", "eighteenth", "nineteenth", "twentieth",
]  # fmt: skip
_NUMBER_VALUES = {
    **{word: index + 1 for index, word in enumerate(_NUMBER_WORDS)},
    **{word: index + 1 for index, word in enumerate(_ORDINAL_WORDS)},
    **{f"twenty {word}": index + 21 for index, word in enumerate(_ORDINAL_WORDS[:9])},
    **{"a": 1, "an": 1, "a couple of": 2, "a couple": 2, "twenty": 20, "thirty": 30},
    **{"thirtieth": 30, "thirty first": 31, "forty five": 45},
}
_MONTH_PREFIXES = [
    "jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec",
]  # fmt: skip
_MERIDIEMS: dict[str, Meridiem] = {"a": "am", "p": "pm"}
_WEEKDAY_PREFIXES = ["mo", "tu", "we", "th", "fr", "sa", "su"]
_PERIOD_OFFSETS = {"this": 0, "current": 0, "next": 1, "nxt": 1, "last": -1, "previous": -1}

_NUMBER_WORD = "|".join(_NUMBER_WORDS)
_ORDINAL_WORD = rf"(?:(?:twenty|thirty)[ -])?(?:{'|'.join(_ORDINAL_WORDS)})|thirtieth"
_QUANTITY = rf"(\d{{1,3}}(?:\.\d+)?|{_NUMBER_WORD}|twenty|thirty|a couple(?: of)?|an?)"
_HOUR = rf"(\d{{1,2}}|{_NUMBER_WORD})"
_MERIDIEM = r"([ap])\.?m\.?"
_DAY = rf"(\d{{1,2}}|{_ORDINAL_WORD})(?:st|nd|rd|th)?"
_YEAR = r"(?:,? (20\d\d))?"
_MONTH = (
    r"(jan(?:uary)?|feb(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\.?"
)
_WEEKDAY = (
    r"(mon(?:day)?|tue(?:s|s?day)?|weds?|we[dn]+e?n?sday|thu(?:rs?|rs?day)?|fri(?:day)?"
    r"|sat(?:[ue]rday)?|sun(?:day)?)"
)
_MODIFIER = f"({'|'.join(_PERIOD_OFFSETS)})"
_TOMORROW = r"(?:tom+or+ows?|tom+or+w|tomorro|tomm?arr?ow|tomoz|tmrw?|tmw|2mor+ow?|2mrw)"
_YESTERDAY = r"(?:yest[ae]?r?days?|yday)"
_NOT_A_TIME = r"(?![:.]\d| ?[ap]\.?m\b| (?:days?|hours?)\b)"


def _parse_number(text: str) -> float:
    return _NUMBER_VALUES.get(text.replace("-", " ")) or float(text)


def _parse_integer(text: str) -> int:
    return int(_parse_number(text))


def _parse_day(day: str, month: str, year: str | None) -> list[Token]:
    month_number = int(month) if month.isdigit() else _MONTH_PREFIXES.index(month[:3]) + 1
    full_year = None if year is None else int(year) + (2000 if len(year) == 2 else 0)
    return [CalendarDay(_parse_integer(day), month_number, full_year)]


def _parse_slash_date(match: re.Match[str]) -> list[Token]:
    """Read month/day, or day/month when the first number cannot be a month."""
    first, second, year = match.groups()
    return _parse_day(first, second, year) if int(first) > 12 else _parse_day(second, first, year)


def _parse_time(hour: str, minute: str | None, letter: str | None = None) -> list[Token]:
    meridiem = _MERIDIEMS[letter] if letter else None
    return [
        ClockTime(_parse_integer(hour), _parse_integer(minute or "0"), meridiem, hour[0] == "0")
    ]


def _parse_weekday(name: str, week_offset: int | None = None) -> list[Token]:
    return [Weekday(_WEEKDAY_PREFIXES.index(name[:2]), week_offset)]


def _parse_offset(quantity: str, unit: str, sign: int) -> list[Token]:
    return [RelativeDay(sign * _parse_integer(quantity) * (7 if unit == "week" else 1))]


def _parse_day_count(match: re.Match[str]) -> list[Token]:
    quantity = _parse_number(match[1])
    if quantity != int(quantity):
        return [HalfDay() if (quantity, match[2]) == (0.5, "day") else Unsupported()]
    is_weeks = match[2] == "week"
    return [DayCount(int(quantity) * (7 if is_weeks else 1), is_weeks)]


def _parse_hours(match: re.Match[str]) -> list[Token]:
    extra_minutes = 30 if "half" in match[0] else 0
    return [MinuteCount(round(_parse_number(match[1]) * 60) + extra_minutes)]


RULES: list[Rule] = [
    # Words that look temporal and are not.
    (
        r"good (?:morning|afternoon|evening)|(?:morning|evening|night|afternoon) shifts?",
        lambda _: [],
    ),
    (r"(?<!in )(?<!of )(?<!for )(?<!this )(?<!next )(?<!last )(?<!during )may", lambda _: []),
    (r"i sat|the sun|(?:full|whole|all)[ -]day|24/7", lambda _: []),
    (r"(?:line|station|machine|press|gate|dock|building|plant) #?\d{1,3}(?![:./]\d)", lambda _: []),
    (r"(?:the )?(?:1st|2nd|3rd|first|second|third) (?:shift|time|thing|request)s?", lambda _: []),
    (rf"(?:the )?{_DAY} (?:birthday|anniversary|floor|grade)", lambda _: []),
    (r"(?:this|that|the|last|latest|which|pending) one|the first one", lambda _: []),
    # Days.
    (r"todays?|tdy|(?:right )?now", lambda _: [RelativeDay(0)]),
    (_TOMORROW, lambda _: [RelativeDay(1)]),
    (_YESTERDAY, lambda _: [RelativeDay(-1)]),
    (rf"(?:the |a )?day after {_TOMORROW}", lambda _: [RelativeDay(2)]),
    (rf"(?:the )?day before {_YESTERDAY}", lambda _: [RelativeDay(-2)]),
    (r"toni(?:ght|te)", lambda _: [RelativeDay(0), DayPart.EVENING]),
    (r"last ni(?:ght|te)", lambda _: [RelativeDay(-1), DayPart.EVENING]),
    (r"(?:the )?night before last", lambda _: [RelativeDay(-2), DayPart.EVENING]),
    (r"this (morning|afternoon|evening)", lambda m: [RelativeDay(0), DayPart(m[1])]),
    (rf"in {_QUANTITY} (day|week)s?", lambda m: _parse_offset(m[1], m[2], 1)),
    (rf"{_QUANTITY} (day|week)s? from now", lambda m: _parse_offset(m[1], m[2], 1)),
    (rf"{_QUANTITY} (day|week)s? ago", lambda m: _parse_offset(m[1], m[2], -1)),
    (rf"(?<!for ){_QUANTITY} weeks? from (?=today|tom|{_WEEKDAY})", lambda _: [Unsupported()]),
    (rf"(?:(?:this )?(?:up)?coming |(?:this )?past )?{_WEEKDAY}", lambda m: _parse_weekday(m[1])),
    (rf"{_MODIFIER} {_WEEKDAY}", lambda m: _parse_weekday(m[2], _PERIOD_OFFSETS[m[1]])),
    (rf"{_WEEKDAY} after next", lambda m: _parse_weekday(m[1], 2)),
    (rf"{_MONTH} ?(?:the )?{_DAY}{_YEAR}{_NOT_A_TIME}", lambda m: _parse_day(m[2], m[1], m[3])),
    (rf"(?:the )?{_DAY} ?(?:of )?{_MONTH}{_YEAR}", lambda m: _parse_day(m[1], m[2], m[3])),
    (r"(?:the )?(\d{1,2})(?:st|nd|rd|th)", lambda m: [CalendarDay(int(m[1]))]),
    (
        rf"the (\d{{1,2}}|{_ORDINAL_WORD}){_NOT_A_TIME}",
        lambda m: [CalendarDay(_parse_integer(m[1]))],
    ),
    (r"(20\d\d)[-/.](\d{1,2})[-/.](\d{1,2})", lambda m: _parse_day(m[3], m[2], m[1])),
    (r"(\d{1,2})/(\d{1,2})(?:/((?:20)?\d\d))?", _parse_slash_date),
    # Periods.
    (rf"{_MODIFIER} w(?:ee)?ks?", lambda m: [Week(_PERIOD_OFFSETS[m[1]])]),
    (r"(?:the )?week after next", lambda _: [Week(2)]),
    (r"(?:the )?week before last", lambda _: [Week(-2)]),
    (r"(?:the )?rest of (?:the|this) week", lambda _: [Week(0)]),
    (rf"(?:{_MODIFIER} )?weekend", lambda m: [Week(_PERIOD_OFFSETS[m[1] or "this"], 5)]),
    (rf"{_MODIFIER} months?", lambda m: [Month(offset=_PERIOD_OFFSETS[m[1]])]),
    (_MONTH, lambda m: [Month(_MONTH_PREFIXES.index(m[1][:3]) + 1)]),
    (rf"{_MODIFIER} years?", lambda m: [Year(offset=_PERIOD_OFFSETS[m[1]])]),
    (r"20[2-9]\d", lambda m: [Year(int(m[0]))]),
    # Times.
    (rf"{_HOUR}(?:[:.]?(\d\d))? ?{_MERIDIEM}", lambda m: _parse_time(m[1], m[2], m[3])),
    (r"(\d{1,2})(?::(\d\d))?([ap])", lambda m: _parse_time(m[1], m[2], m[3])),
    (
        r"(?!20[2-9]\d)([01]\d|2[0-3])([0-5]\d)",
        lambda m: [ClockTime(int(m[1]), int(m[2]), None, True)],
    ),
    (rf"(?:a )?quarter past {_HOUR}(?: ?{_MERIDIEM})?", lambda m: _parse_time(m[1], "15", m[2])),
    (
        rf"(?:a )?quarter to {_HOUR}(?! ?{_MERIDIEM})",
        lambda m: [ClockTime(_parse_integer(m[1]) - 1, 45)],
    ),
    (r"(\d{1,2})[:.](\d\d)", lambda m: _parse_time(m[1], m[2])),
    (
        rf"{_HOUR} (thirty|fifteen|forty[ -]five)(?: {_MERIDIEM})?",
        lambda m: _parse_time(*m.groups()),
    ),
    (rf"{_HOUR} ?o'? ?clock", lambda m: _parse_time(m[1], None)),
    (rf"half past {_HOUR}(?: ?{_MERIDIEM})?", lambda m: _parse_time(m[1], "30", m[2])),
    (r"(?:12 )?(?:noon|midday)", lambda _: [ClockTime(12, 0, "pm")]),
    (r"(?:12 )?midnight", lambda _: [ClockTime(12, 0, "am")]),
    (r"morning|(?:the )?first half|before lunch", lambda _: [DayPart.MORNING]),
    (r"after?noon|(?:the )?second half|after lunch", lambda _: [DayPart.AFTERNOON]),
    (r"evening|night", lambda _: [DayPart.EVENING]),
    # Lengths.
    (r"(?:a )?half[ -](?:a |the |of the )?(?:day|shift)|1/2 (?:a )?day", lambda _: [HalfDay()]),
    (
        rf"{_QUANTITY}[ -]?(?:(?:sick|personal|vacation|pto|work|working|full) )?(day|week)s?",
        _parse_day_count,
    ),
    (rf"(?:the )?next {_QUANTITY} (day|week)s", lambda m: [RelativeDay(1), *_parse_day_count(m)]),
    (
        rf"{_QUANTITY}(?: and a half)?[ -]?(?:extra |more )?(?:hours?|hrs?|h)(?: and a half)?",
        _parse_hours,
    ),
    (r"half(?: an?)?[ -]hour|1/2 (?:an )?(?:hour|hr)", lambda _: [MinuteCount(30)]),
    (rf"{_QUANTITY} ?min(?:ute)?s?", lambda m: [MinuteCount(_parse_integer(m[1]))]),
    (rf"\d{{1,9}}|{_NUMBER_WORD}", lambda m: [BareNumber(_parse_integer(m[0]))]),
    # Words that change a date in a way that the resolver does not support.
    (
        r"\d+[a-z][a-z0-9]*"
        r"|every|each|except|but not|not(?= today| tom| on)|instead of|ago|fortnight|weeks?|months?"
        r"|(?:a )?few (?:days|hours)|(?:several|some) days|(?:end|start|beginning|middle) of|mid"
        r"|(?:the )?(?:day|week) (?:after|before)|the other day|quarter|lunch(?:time)?|eve"
        r"|christmas|xmas|easter|thanksgiving|new year'?s?|summer|winter|spring|autumn"
        r"|halloween|(?:good|black) friday|(?:labou?r|memorial|independence|boxing|national) day"
        r"|(?:mother|father|valentine|veteran|president)'?s'? day|on (?:that |my birth|pay ?)day"
        r"|(?:first|last|following|same) day|next day(?! off)|and (?:the )?next day"
        r"|next next|before last|onwards?"
        rf"|{_WEEKDAY}s|(?:before|after|following) (?={_WEEKDAY}|{_MONTH}|next|the \d|tom)",
        lambda _: [Unsupported()],
    ),
]
