"""Builds the card of `draftOvertime`."""

from datetime import date, datetime

from shiftline.approvals.models import RequestType
from shiftline.assistant.dates.days import Direction
from shiftline.assistant.dates.resolver import DatePhrase
from shiftline.assistant.dates.times import (
    Interval,
    resolve_time_after,
    resolve_time_near,
    resolve_time_range,
)
from shiftline.assistant.dates.tokens import DayPart
from shiftline.assistant.replies.drafts import (
    convert_to_instant,
    convert_to_local_interval,
    create_draft_reply,
    create_empty_draft,
)
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.text import compile_words
from shiftline.core.dates import ONE_MINUTE

REPORTS_PAST_WORK = compile_words(r"claim|log|record|report|worked|stayed|補|申報")
PRECEDES_SHIFT = compile_words(r"early|before (?:my |the )?(?:shift|work)|提[早前]|上班前")


def get_target(shift: Interval | None, boundary: datetime | None, day: date) -> Interval | None:
    """Return what a stated hour should be near. Either side of a night shift can be meant."""
    if boundary is None or boundary.date() > day:
        return shift
    return Interval(boundary, boundary)


def resolve_interval(
    phrase: DatePhrase, day: date, shift: Interval | None, *, precedes_shift: bool
) -> tuple[datetime | None, datetime | None]:
    """Return local times. An end that the phrase leaves out adjoins the shift."""
    default_start = shift.end if shift and not precedes_shift else None
    default_end = shift.start if shift and precedes_shift else None
    target = get_target(shift, default_start or default_end, day)
    duration = phrase.duration

    if phrase.start_time and phrase.end_time:
        interval = resolve_time_range(phrase.start_time, phrase.end_time, day, target)
        return interval.start, interval.end
    if phrase.start_time:
        start = resolve_time_near(phrase.start_time, day, target)
        if duration:
            return start, start + duration
        return start, shift.start if shift and start < shift.start else None
    if phrase.end_time:
        if default_start:
            end = resolve_time_after(phrase.end_time, default_start)
        else:
            end = resolve_time_near(phrase.end_time, day, target)
        return end - duration if duration else default_start, end
    if duration and default_start:
        return default_start, default_start + duration
    if duration and default_end:
        return default_end - duration, default_end
    return default_start, default_end


def draft_overtime(question: Question) -> Reply:
    draft = create_empty_draft(question, RequestType.OVERTIME)
    direction = Direction.PAST if question.matches_pattern(REPORTS_PAST_WORK) else Direction.FUTURE
    phrase = question.resolve_phrase(direction)
    if phrase.is_unresolved or (phrase.dates and phrase.dates.day_count > 1):
        return create_draft_reply(question, draft)

    zone = question.actor.company.zone
    draft.work_date = phrase.dates.first if phrase.dates else question.today
    shift = convert_to_local_interval(question.load_day(draft.work_date).shift, zone)
    is_before_day_shift = phrase.start_part is DayPart.MORNING and shift and shift.start.hour < 12
    precedes_shift = question.matches_pattern(PRECEDES_SHIFT) or bool(is_before_day_shift)
    start, end = resolve_interval(phrase, draft.work_date, shift, precedes_shift=precedes_shift)
    draft.start = start and convert_to_instant(start, zone)
    draft.end = end and convert_to_instant(end, zone)
    if draft.start and draft.end:
        draft.duration_minutes = (draft.end - draft.start) // ONE_MINUTE
    return create_draft_reply(question, draft)
