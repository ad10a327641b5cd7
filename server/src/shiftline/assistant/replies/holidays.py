"""Answers `nextHoliday`."""

import re
from datetime import date, timedelta

from sqlalchemy import select

from shiftline.assistant.dates.days import DateRange, Direction
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.replies.wording import Text
from shiftline.assistant.text import compile_words, normalize_text
from shiftline.attendance.models import Holiday
from shiftline.core.database import db

MAX_LISTED_COUNT = 12
SEARCH_HORIZON = timedelta(days=366)
REST_DAY_HORIZON = timedelta(days=21)

NEXT_HOLIDAY = Text(
    "The next holiday is {name} on {date}, {distance}.", "下一個假日是{date}的{name}，{distance}。"
)
TOMORROW = Text("tomorrow", "就在明天")
IN_DAYS = Text("in {count} days", "還有 {count} 天")
HOLIDAY_LINE = Text("{date}: {name}", "{date}：{name}")
HOLIDAYS_HEADING = Text("On the company calendar:", "公司行事曆上的假日：")
NO_UPCOMING_HOLIDAY = Text(
    "The company calendar has no upcoming holiday.", "公司行事曆上沒有即將到來的假日。"
)
NO_HOLIDAY_ON_DATES = Text("There is no company holiday for {dates}.", "{dates}沒有公司假日。")
ROSTERED_ON_HOLIDAY = Text("You are rostered to work that day.", "您當天有排班。")
NEXT_REST_DAY = Text("Your next day without a shift is {date}.", "您下一個沒有排班的日子是{date}。")

ASKS_FOR_REST_DAY = compile_words(r"off|break|rest|free|休")
ASKS_FOR_LIST = compile_words(r"(?:list|what|upcoming) holidays|calendar|schedule|哪些|行事曆")
# The distinctive part of a name: a long Latin word, or the first two Han characters.
NAME_PART_PATTERN = re.compile(r"\b(?!holiday|national|company)[a-z]{4,}|^[\u4e00-\u9fff]{2}")


def list_holidays(dates: DateRange) -> list[Holiday]:
    statement = select(Holiday).where(Holiday.date.between(dates.first, dates.last))
    return list(db.session.scalars(statement.order_by(Holiday.date)))


def is_holiday_named(question: Question, holiday: Holiday) -> bool:
    parts = NAME_PART_PATTERN.findall(normalize_text(holiday.name))
    return bool(parts) and all(part in question.normalized_text for part in parts[:2])


def find_next_rest_day(question: Question) -> date | None:
    """Return None when no shift is rostered, since every day would then qualify."""
    today = question.today
    days = question.load_days(DateRange(today, today + REST_DAY_HORIZON))
    if not any(day.shift for day in days):
        return None
    return next((day.date for day in days[1:] if day.shift is None), None)


def create_list_reply(question: Question, holidays: list[Holiday]) -> Reply:
    wording = question.wording
    listed = holidays[:MAX_LISTED_COUNT]
    lines = [
        wording.render(HOLIDAY_LINE, date=wording.format_date(holiday.date), name=holiday.name)
        for holiday in listed
    ]
    text = "\n".join([wording.render(HOLIDAYS_HEADING), *lines])
    return Reply(text, highlights=[holiday.name for holiday in listed])


def describe_next_holiday(question: Question, holiday: Holiday) -> list[str]:
    wording = question.wording
    day_count = (holiday.date - question.today).days
    sentence = wording.render(
        NEXT_HOLIDAY,
        name=holiday.name,
        date=wording.format_date(holiday.date),
        distance=wording.render(TOMORROW if day_count == 1 else IN_DAYS, count=day_count),
    )
    is_rostered = question.load_day(holiday.date).shift is not None
    return [sentence, wording.render(ROSTERED_ON_HOLIDAY)] if is_rostered else [sentence]


def answer_next_holiday(question: Question) -> Reply:
    wording, today = question.wording, question.today
    upcoming = list_holidays(DateRange(today + timedelta(days=1), today + SEARCH_HORIZON))
    if named := [holiday for holiday in upcoming if is_holiday_named(question, holiday)]:
        return create_list_reply(question, named)

    sentences = []
    if dates := question.resolve_phrase(Direction.FUTURE).dates:
        first = today if today in dates else dates.first
        if holidays := list_holidays(DateRange(first, dates.last)):
            return create_list_reply(question, holidays)
        sentences.append(wording.render(NO_HOLIDAY_ON_DATES, dates=wording.format_dates(dates)))
    elif upcoming and question.matches_pattern(ASKS_FOR_LIST):
        return create_list_reply(question, upcoming)
    elif question.matches_pattern(ASKS_FOR_REST_DAY) and (rest_day := find_next_rest_day(question)):
        sentences.append(wording.render(NEXT_REST_DAY, date=wording.format_date(rest_day)))

    if not upcoming:
        return Reply(wording.join_sentences([*sentences, wording.render(NO_UPCOMING_HOLIDAY)]))
    sentences += describe_next_holiday(question, upcoming[0])
    return Reply(wording.join_sentences(sentences), highlights=[upcoming[0].name])
