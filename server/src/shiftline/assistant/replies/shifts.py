"""Answers `shiftLookup`."""

from datetime import timedelta

from shiftline.assistant.dates.days import DateRange, Direction
from shiftline.assistant.replies.fallback import ask_for_dates
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.replies.wording import Text, Wording
from shiftline.assistant.text import compile_words
from shiftline.attendance.rules.days import DayResult
from shiftline.attendance.rules.records import ScheduledShift

MAX_LISTED_DAY_COUNT = 31

SHIFT = Text("{name}, {times}", "{name} {times}")
SHIFT_ON_DATE = Text("Your shift on {date} is {shift}.", "您{date}的班是{shift}。")
NEXT_SHIFT = Text("Your next shift is on {date}: {shift}.", "您的下一個班在{date}：{shift}。")
NO_NEXT_SHIFT = Text("You have no shift in the next two weeks.", "您接下來兩週沒有排班。")
NO_SHIFT_ON_DATES = Text("You have no shift for {dates}.", "您{dates}沒有排班。")
BREAK = Text("The break is {times}.", "休息時間是 {times}。")
ON_LEAVE = Text("You have approved leave that day.", "您當天有已核准的請假。")
DAY_LINE = Text("{date}: {shift}", "{date}：{shift}")
WITH_LEAVE = Text("{shift} (leave)", "{shift}（請假）")
NO_SHIFT = Text("no shift", "休")

ASKS_FOR_NEXT = compile_words(r"next|following|back|下一?[個次]|什麼時候")
ASKS_FOR_ROSTER = compile_words(r"schedule|roster|rota|shifts|班表|排班")
ASKS_FOR_BREAK = compile_words(r"break|lunch|午休|休息時間")


def format_shift(wording: Wording, shift: ScheduledShift) -> str:
    times = wording.format_times(shift.start, shift.end)
    return wording.render(SHIFT, name=shift.name, times=times)


def describe_next_shift(question: Question) -> Reply:
    wording, state = question.wording, question.clock_state
    todays_shift = state.day.shift
    shift = todays_shift if todays_shift and todays_shift.start > question.now else state.next_shift
    if shift is None:
        return Reply(wording.render(NO_NEXT_SHIFT))
    description = format_shift(wording, shift)
    text = wording.render(NEXT_SHIFT, date=wording.format_date(shift.date), shift=description)
    return Reply(text, highlights=[description])


def describe_day(question: Question, day: DayResult, shift: ScheduledShift) -> Reply:
    wording = question.wording
    description = format_shift(wording, shift)
    sentences = [
        wording.render(SHIFT_ON_DATE, date=wording.format_date(day.date), shift=description)
    ]
    if shift.break_start and shift.break_end and question.matches_pattern(ASKS_FOR_BREAK):
        times = wording.format_times(shift.break_start, shift.break_end)
        sentences.append(wording.render(BREAK, times=times))
    if day.leave_minutes:
        sentences.append(wording.render(ON_LEAVE))
    return Reply(wording.join_sentences(sentences), highlights=[description])


def format_day_line(wording: Wording, day: DayResult) -> str:
    shift = format_shift(wording, day.shift) if day.shift else wording.render(NO_SHIFT)
    if day.leave_minutes:
        shift = wording.render(WITH_LEAVE, shift=shift)
    return wording.render(DAY_LINE, date=wording.format_date(day.date), shift=shift)


def answer_shift_lookup(question: Question) -> Reply:
    wording, today = question.wording, question.today
    phrase = question.resolve_phrase(Direction.FUTURE)
    if phrase.is_unresolved and not question.matches_pattern(ASKS_FOR_BREAK):
        return ask_for_dates(question)
    if phrase.dates is None and question.matches_pattern(ASKS_FOR_NEXT):
        return describe_next_shift(question)

    default_day_count = 7 if question.matches_pattern(ASKS_FOR_ROSTER) else 1
    dates = phrase.dates or DateRange(today, today + timedelta(days=default_day_count - 1))
    if dates.day_count > MAX_LISTED_DAY_COUNT:
        first = today if today in dates else dates.first
        dates = DateRange(first, first + timedelta(days=MAX_LISTED_DAY_COUNT - 1))
    days = question.load_days(dates)
    if len(days) == 1 and days[0].shift:
        return describe_day(question, days[0], days[0].shift)
    if not any(day.shift for day in days):
        text = wording.render(NO_SHIFT_ON_DATES, dates=wording.format_dates(dates))
        if dates.last == today:
            text = wording.join_sentences([text, describe_next_shift(question).text])
        return Reply(text)
    return Reply(
        "\n".join(format_day_line(wording, day) for day in days),
        highlights=[wording.format_date(day.date) for day in days if day.shift],
        links=[question.create_link("attendance")],
    )
