"""Token rules for Traditional Chinese phrases. `normalize_text` has replaced 周 with 週."""

import re

from shiftline.assistant.dates.tokens import (
    CalendarDay,
    ClockTime,
    DayCount,
    DayPart,
    HalfDay,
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

_DIGITS = {digit: value for value, digit in enumerate("零一二三四五六七八九")} | {"兩": 2}
_DAY_OFFSETS = {"大前": -3, "前": -2, "昨": -1, "今": 0, "明": 1, "後": 2, "大後": 3}
_PERIOD_OFFSETS = {"上上": -2, "上": -1, "這": 0, "本": 0, "下": 1, "下下": 2}
_YEAR_OFFSETS = {"前": -2, "去": -1, "今": 0, "明": 1}

_NUMBER = r"(\d{1,3}|[二三四五]?十[一二三四五六七八九]?|零?[一二兩三四五六七八九]|零)"
_MODIFIER = r"(上上|下下|上|下|這|本)一?個?"
_WEEK = r"(?:週|星期|禮拜)"
_WEEKDAY = r"([一二三四五六日天]|[1-7](?![\d:點]))"


def _parse_number(text: str) -> int:
    if text.isdigit():
        return int(text)
    if "十" not in text:
        return _DIGITS[text[-1]]
    tens, _, ones = text.partition("十")
    return _DIGITS.get(tens, 1) * 10 + _DIGITS.get(ones, 0)


def _parse_weekday(match: re.Match[str]) -> list[Token]:
    modifier, name = match.groups()
    index = 6 if name in "日天" else _parse_number(name) - 1
    return [Weekday(index, _PERIOD_OFFSETS.get(modifier))]


def _parse_date(match: re.Match[str]) -> list[Token]:
    year, month, day = match.groups()
    # A three-digit year is of the Republic of China calendar, which Taiwan uses.
    full_year = None if year is None else int(year) + (1911 if len(year) == 3 else 0)
    return [CalendarDay(_parse_number(day), _parse_number(month), full_year)]


def _parse_time(match: re.Match[str]) -> list[Token]:
    hour, half, minute = match.groups()
    return [ClockTime(_parse_number(hour), 30 if half else _parse_number(minute or "0"))]


def _parse_hours(match: re.Match[str]) -> list[Token]:
    return [MinuteCount(_parse_number(match[1]) * 60 + (30 if "半" in match[0] else 0))]


RULES: list[Rule] = [
    # Words that look temporal and are not.
    (r"[早晚快慢多少]一點|幾[月號點天]|星期幾|禮拜幾|週幾|[整全]天|一整天", lambda _: []),
    (r"[有差]一點(?![半到至])|一下(?!午)", lambda _: []),
    (rf"{_NUMBER} ?號(?:機|產?線|門|廠|倉|爐)", lambda _: []),
    # Days.
    (r"(大前|大後|前|昨|今|明|後)[天日]", lambda m: [RelativeDay(_DAY_OFFSETS[m[1]])]),
    (r"現在|本日", lambda _: [RelativeDay(0)]),
    (r"([昨今明])[早晨]", lambda m: [RelativeDay(_DAY_OFFSETS[m[1]]), DayPart.MORNING]),
    (r"([前昨今明])[晚夜]", lambda m: [RelativeDay(_DAY_OFFSETS[m[1]]), DayPart.EVENING]),
    (r"(今明|明後)兩?天", lambda m: [RelativeDay(_DAY_OFFSETS[m[1][0]]), DayCount(2, True)]),
    (rf"{_NUMBER}天[之以]?後", lambda m: [RelativeDay(_parse_number(m[1]))]),
    (rf"{_NUMBER}天[之以]?前", lambda m: [RelativeDay(-_parse_number(m[1]))]),
    (rf"(?:{_MODIFIER})?{_WEEK}{_WEEKDAY}", _parse_weekday),
    # The second weekday of 週一到三 or 週四、五 has no 週 of its own.
    (
        r"(?<=[週期拜][一二三四五六][到至~、和跟-])()([一二三四五六日])(?![點月號天個十])",
        _parse_weekday,
    ),
    (r"(?<=[週期拜][一二三四五])()([二三四五六])(?![點月號天個十小])", _parse_weekday),
    (rf"(?:(?:民國)?(20\d\d|1[12]\d) ?年 ?)?{_NUMBER} ?月 ?{_NUMBER}(?: ?[日號])?", _parse_date),
    (rf"{_NUMBER} ?[日號]", lambda m: [CalendarDay(_parse_number(m[1]))]),
    # Periods.
    (rf"{_MODIFIER}{_WEEK}", lambda m: [Week(_PERIOD_OFFSETS[m[1]])]),
    (rf"(?:{_MODIFIER})?週末", lambda m: [Week(_PERIOD_OFFSETS.get(m[1], 0), 5)]),
    (rf"{_MODIFIER}月", lambda m: [Month(offset=_PERIOD_OFFSETS[m[1]])]),
    (rf"{_NUMBER} ?月份?", lambda m: [Month(_parse_number(m[1]))]),
    (r"([前去今明])年", lambda m: [Year(offset=_YEAR_OFFSETS[m[1]])]),
    # Times.
    (rf"{_NUMBER} ?[點時](?:(半)|整|鐘| ?{_NUMBER}(?![個天小]) ?分?)?", _parse_time),
    (r"早上|上午|早晨|清晨|凌晨|上半[天場]", lambda _: [DayPart.MORNING]),
    (r"下午|午後|下半[天場]|中午(?= ?[\d十一])", lambda _: [DayPart.AFTERNOON]),
    (r"晚上|傍晚|晚間|夜裡|半夜|深夜", lambda _: [DayPart.EVENING]),
    (r"中午", lambda _: [ClockTime(12, 0, "pm")]),
    # Lengths.
    (r"半[天日]", lambda _: [HalfDay()]),
    (rf"{_NUMBER} ?天", lambda m: [DayCount(_parse_number(m[1]))]),
    (rf"{_NUMBER} ?個?{_WEEK}", lambda m: [DayCount(_parse_number(m[1]) * 7, True)]),
    (rf"{_NUMBER} ?個?半?(?:小時|鐘頭)半?", _parse_hours),
    (r"(\d{1,2}\.\d) ?個?小時", lambda m: [MinuteCount(round(float(m[1]) * 60))]),
    (r"半個?(?:小時|鐘頭)", lambda _: [MinuteCount(30)]),
    (rf"{_NUMBER} ?分鐘", lambda m: [MinuteCount(_parse_number(m[1]))]),
    # Words that change a date in a way that the resolver does not support.
    (
        rf"每|除了|[月年][底初中]|[上中下]旬|過年|春節|除夕|中秋|端午|清明|聖誕|元旦|連假|農曆"
        rf"|國慶|雙十|(?:勞動|兒童|母親|父親)節|[前後隔]{_NUMBER}天|第{_NUMBER}[個天週]|(?<!是)不是"
        rf"|[過前這好]幾天|改天|隔天|那天|一刻|{_NUMBER}天半|{_NUMBER}個月|{_WEEK}"
        rf"|{_MODIFIER}月[底初中]|{_NUMBER}月[底初中]|[一二三四五六七八九十]+(?=[到至])",
        lambda _: [Unsupported()],
    ),
]
