"""Builds the card of `draftLeave`."""

from datetime import date, datetime, timedelta

from shiftline.approvals.leave import MAX_LEAVE_DAYS, load_rosters
from shiftline.approvals.leave_kinds import list_leave_kinds
from shiftline.approvals.leave_rules import LeavePlan, Roster, plan_exact_leave, plan_shift_leave
from shiftline.approvals.models import LeaveSpan, RequestType
from shiftline.assistant.dates.days import DateRange, Direction
from shiftline.assistant.dates.resolver import DatePhrase
from shiftline.assistant.dates.times import Interval, resolve_time_near, resolve_time_range
from shiftline.assistant.dates.tokens import ClockTime, DayPart, Month, Week, Year
from shiftline.assistant.replies.drafts import (
    convert_to_instant,
    convert_to_local_interval,
    convert_to_local_time,
    create_draft_reply,
    create_empty_draft,
)
from shiftline.assistant.replies.entities import (
    ANNUAL_LEAVE_PATTERN,
    SICK_LEAVE_PATTERN,
    filter_leave_kinds,
)
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.replies.wording import Text
from shiftline.assistant.text import compile_words

NO_WORKING_TIME = Text(
    "You aren’t rostered to work then ({dates}), so there is no time to take off.",
    "您在那段時間（{dates}）沒有排班，不需要請假。",
)

ARRIVES_LATE = compile_words(r"late|(?:come|coming|be|get) in|arriv\w+|晚.{0,6}到|才[到來進]")
LEAVES_EARLY = compile_words(r"early|提[早前]|早退|早.{0,6}走")
# "Back on Monday" names the day after the leave, not a day of it.
NAMES_RETURN_DAY = compile_words(
    r"(?<!my )(?<!bad )(?:back|return\w*)(?: to work| in)? (?:on|\w+day|tomorrow|next|the \d\w*)"
    r"|[天日號一二三四五六][才再]?回來|收假"
)
REST_OF_DAY = compile_words(r"rest of (?:the|my) (?:day|shift)|rest of today")


def choose_leave_kind(question: Question) -> str | None:
    """Default to the company's first kind, but never substitute one for a kind that was named."""
    names = [kind.name for kind in list_leave_kinds()]
    named = filter_leave_kinds(question.normalized_text, names)
    is_generic = named is None or (not named and question.matches_pattern(ANNUAL_LEAVE_PATTERN))
    return next(iter(names if is_generic else named or []), None)


def choose_dates(question: Question, phrase: DatePhrase) -> DateRange | None:
    today = question.today
    if phrase.is_unresolved or isinstance(phrase.period, Month | Year):
        return None
    if question.matches_pattern(NAMES_RETURN_DAY):
        return None
    if phrase.dates:
        # "This week" means what is left of it.
        is_current_week = isinstance(phrase.period, Week) and today in phrase.dates
        dates = DateRange(today, phrase.dates.last) if is_current_week else phrase.dates
        return dates if dates.day_count <= MAX_LEAVE_DAYS else None
    states_time = phrase.start_time or phrase.end_time or phrase.start_part or phrase.duration
    is_now = question.matches_pattern(SICK_LEAVE_PATTERN) or question.matches_pattern(REST_OF_DAY)
    if states_time or (is_now and not phrase.day_count):
        return DateRange(question.tonight, question.tonight)
    return None


def get_search_end(dates: DateRange) -> date:
    """Return a date by which `dates.day_count` shifts have passed on any usual roster."""
    return dates.last + timedelta(days=dates.day_count + 7)


def skip_rest_days(roster: Roster, dates: DateRange) -> DateRange:
    """Extend `dates` to as many shifts as it has days: two days from Friday end on Monday."""
    plan = plan_shift_leave(roster, LeaveSpan.WHOLE_SHIFTS, dates.first, get_search_end(dates))
    if plan is None or len(plan.charges) < dates.day_count:
        return dates
    return DateRange(dates.first, plan.charges[dates.day_count - 1].work_date)


def choose_span(
    question: Question, phrase: DatePhrase, dates: DateRange, roster: Roster
) -> LeaveSpan | None:
    """Return None when the sentence asks for part of a day without saying which part."""
    if (
        phrase.start_time
        or phrase.end_time
        or phrase.duration
        or question.matches_pattern(REST_OF_DAY)
    ):
        return LeaveSpan.EXACT_TIMES
    part = phrase.start_part
    if dates.day_count > 1:
        is_partial = part or phrase.end_part or phrase.is_half_day
        return LeaveSpan.EXACT_TIMES if is_partial else LeaveSpan.WHOLE_SHIFTS
    if part is None:
        is_partial = phrase.is_half_day or question.matches_pattern(LEAVES_EARLY)
        return None if is_partial else LeaveSpan.WHOLE_SHIFTS
    if part is DayPart.MORNING:
        return LeaveSpan.WHOLE_SHIFTS if phrase.end_part else LeaveSpan.FIRST_HALF
    shift = convert_to_local_interval(roster.shifts.get(dates.first), roster.zone)
    is_evening_shift = part is DayPart.EVENING and shift is not None and shift.start.hour >= 12
    return LeaveSpan.WHOLE_SHIFTS if is_evening_shift else LeaveSpan.SECOND_HALF


def resolve_within_day(
    question: Question, phrase: DatePhrase, day: date, shift: Interval | None
) -> Interval | None:
    """Return local times. An end that the phrase leaves out is the shift's."""
    if phrase.start_time and phrase.end_time:
        return resolve_time_range(phrase.start_time, phrase.end_time, day, shift)
    stated_time = phrase.start_time or phrase.end_time
    is_arrival = question.matches_pattern(ARRIVES_LATE)
    if stated_time:
        time = resolve_time_near(stated_time, day, shift)
        if phrase.end_time or is_arrival:
            if phrase.duration:
                return Interval(time - phrase.duration, time)
            return Interval(shift.start, time) if shift else None
        if phrase.duration:
            return Interval(time, time + phrase.duration)
        return Interval(time, shift.end) if shift else None
    if shift is None:
        return None
    if phrase.duration is None:
        now = convert_to_local_time(question.now, question.actor.company.zone)
        return Interval(max(now.replace(second=0, microsecond=0), shift.start), shift.end)
    if question.matches_pattern(LEAVES_EARLY) or phrase.start_part is DayPart.AFTERNOON:
        return Interval(shift.end - phrase.duration, shift.end)
    if is_arrival or phrase.start_part is DayPart.MORNING:
        return Interval(shift.start, shift.start + phrase.duration)
    return None


def resolve_across_days(
    phrase: DatePhrase, dates: DateRange, roster: Roster
) -> tuple[datetime, datetime] | None:
    """Resolve "Monday afternoon to Wednesday 11:00" to two instants."""
    if phrase.repeats_daily:
        return None
    is_late_start = phrase.start_part in (DayPart.AFTERNOON, DayPart.EVENING)
    first_span = LeaveSpan.SECOND_HALF if is_late_start else LeaveSpan.WHOLE_SHIFTS
    last_span = (
        LeaveSpan.FIRST_HALF if phrase.end_part is DayPart.MORNING else LeaveSpan.WHOLE_SHIFTS
    )
    first_day = plan_shift_leave(roster, first_span, dates.first, dates.first)
    last_day = plan_shift_leave(roster, last_span, dates.last, dates.last)
    if first_day is None or last_day is None:
        return None

    def resolve_boundary(time: ClockTime | None, day: date, default: datetime) -> datetime:
        shift = convert_to_local_interval(roster.shifts.get(day), roster.zone)
        return (
            convert_to_instant(resolve_time_near(time, day, shift), roster.zone)
            if time
            else default
        )

    return (
        resolve_boundary(phrase.start_time, dates.first, first_day.starts_at),
        resolve_boundary(phrase.end_time, dates.last, last_day.ends_at),
    )


def plan_exact_times(
    question: Question, phrase: DatePhrase, dates: DateRange, roster: Roster
) -> LeavePlan | None:
    if dates.day_count > 1:
        instants = resolve_across_days(phrase, dates, roster)
        return plan_exact_leave(roster, *instants) if instants else None
    shift = convert_to_local_interval(roster.shifts.get(dates.first), roster.zone)
    interval = resolve_within_day(question, phrase, dates.first, shift)
    if interval is None or interval.end <= interval.start:
        return None
    start, end = (
        convert_to_instant(interval.start, roster.zone),
        convert_to_instant(interval.end, roster.zone),
    )
    return plan_exact_leave(roster, start, end)


def draft_leave(question: Question) -> Reply:
    actor, wording = question.actor, question.wording
    draft = create_empty_draft(question, RequestType.LEAVE)
    draft.leave_kind = choose_leave_kind(question)
    phrase = question.resolve_phrase(Direction.FUTURE)
    dates = choose_dates(question, phrase)
    if dates is None:
        return create_draft_reply(question, draft)

    roster = load_rosters(actor.company, [actor.id], dates.first, get_search_end(dates))[actor.id]
    if phrase.day_count and not phrase.day_count.includes_rest_days:
        dates = skip_rest_days(roster, dates)
    draft.work_date, draft.last_work_date = dates.first, dates.last
    draft.leave_span = span = choose_span(question, phrase, dates, roster)
    if span is None:
        return create_draft_reply(question, draft)
    if span is LeaveSpan.EXACT_TIMES:
        plan = plan_exact_times(question, phrase, dates, roster)
        if plan is None:
            return create_draft_reply(question, draft)
    else:
        plan = plan_shift_leave(roster, span, dates.first, dates.last)
    if plan is None or plan.total_minutes == 0:
        problem = wording.render(NO_WORKING_TIME, dates=wording.format_dates(dates))
        return create_draft_reply(question, draft, problem)

    draft.start, draft.end = plan.starts_at, plan.ends_at
    draft.duration_minutes, draft.is_provisional = plan.total_minutes, plan.is_provisional
    return create_draft_reply(question, draft)
