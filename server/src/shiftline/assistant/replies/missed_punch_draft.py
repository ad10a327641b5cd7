"""Builds the card of `draftMissedPunch`."""

from datetime import date, datetime, timedelta

from shiftline.approvals.models import RequestType
from shiftline.assistant.dates.days import DateRange, Direction
from shiftline.assistant.dates.resolver import DatePhrase
from shiftline.assistant.dates.times import Interval, resolve_time_near
from shiftline.assistant.dates.tokens import DayPart
from shiftline.assistant.replies.drafts import (
    convert_to_instant,
    convert_to_local_time,
    create_draft_reply,
    create_empty_draft,
)
from shiftline.assistant.replies.entities import find_punch_kind
from shiftline.assistant.replies.question import Question, Reply
from shiftline.attendance.rules.days import Anomaly, DayResult
from shiftline.attendance.rules.records import PunchKind
from shiftline.core.dates import ONE_DAY, get_local_date

SEARCH_DAY_COUNT = 7
MISSING_KINDS = {Anomaly.MISSING_IN: PunchKind.IN, Anomaly.MISSING_OUT: PunchKind.OUT}


def list_missing_kinds(day: DayResult) -> list[PunchKind]:
    return [MISSING_KINDS[anomaly] for anomaly in day.anomalies if anomaly in MISSING_KINDS]


def find_latest_incomplete_day(
    question: Question, kind: PunchKind | None, dates: DateRange
) -> DayResult | None:
    """Return the last of `dates` that lacks a punch of `kind`, or of either kind for None."""
    for day in reversed(question.load_days(dates)):
        missing_kinds = list_missing_kinds(day)
        if missing_kinds and (kind is None or kind in missing_kinds):
            return day
    return None


def find_day_ending_on(question: Question, morning: date) -> DayResult:
    """Return the night shift's day if one ends on `morning`, and otherwise that date's own."""
    previous, day = question.load_days(DateRange(morning - ONE_DAY, morning))
    zone = question.actor.company.zone
    return (
        previous if previous.shift and get_local_date(previous.shift.end, zone) == morning else day
    )


def find_day(question: Question, phrase: DatePhrase, kind: PunchKind | None) -> DayResult | None:
    today = question.today
    if phrase.is_unresolved:
        return None
    if phrase.dates is None:
        return find_latest_incomplete_day(
            question, kind, DateRange(today - timedelta(days=SEARCH_DAY_COUNT), today)
        )
    if phrase.dates.day_count > SEARCH_DAY_COUNT:
        return None
    if phrase.dates.day_count > 1:
        return find_latest_incomplete_day(question, kind, phrase.dates)
    named_date = phrase.dates.first
    if kind is PunchKind.OUT and phrase.start_part is DayPart.MORNING:
        return find_day_ending_on(
            question, question.calendar_date if named_date == today else named_date
        )
    return question.load_day(named_date)


def find_punch_time(
    question: Question, phrase: DatePhrase, day: DayResult, kind: PunchKind | None
) -> datetime | None:
    """Return the stated time, or else the shift's boundary."""
    zone = question.actor.company.zone
    boundary = {PunchKind.IN: day.expected_start, PunchKind.OUT: day.expected_end, None: None}[kind]
    times = [time for time in (phrase.start_time, phrase.end_time) if time]
    if not times:
        return boundary
    target = None
    if boundary:
        target = Interval(
            convert_to_local_time(boundary, zone), convert_to_local_time(boundary, zone)
        )
    stated_time = times[-1] if kind is PunchKind.OUT else times[0]
    return convert_to_instant(resolve_time_near(stated_time, day.date, target), zone)


def draft_missed_punch(question: Question) -> Reply:
    draft = create_empty_draft(question, RequestType.MISSED_PUNCH)
    phrase = question.resolve_phrase(Direction.PAST)
    draft.punch_kind = find_punch_kind(question.normalized_text)
    day = find_day(question, phrase, draft.punch_kind)
    if day is None or day.date > question.calendar_date:
        return create_draft_reply(question, draft)

    draft.work_date = day.date
    if draft.punch_kind is None and len(missing_kinds := list_missing_kinds(day)) == 1:
        draft.punch_kind = missing_kinds[0]
    punch_time = find_punch_time(question, phrase, day, draft.punch_kind)
    if punch_time and punch_time <= question.now:
        draft.start = draft.end = punch_time
    return create_draft_reply(question, draft)
