"""Answers `clockStatus` and `attendanceSummary`, and builds the card of `draftPunch`."""

from shiftline.assistant.dates.days import DateRange, Direction
from shiftline.assistant.replies.entities import find_punch_kind
from shiftline.assistant.replies.fallback import ask_for_dates
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.replies.wording import Text, Wording
from shiftline.assistant.schemas import PunchAction
from shiftline.attendance.rules.days import Anomaly, DayResult
from shiftline.attendance.rules.records import PunchKind
from shiftline.attendance.rules.summary import MISSING_ANOMALIES, summarize_days

MAX_LISTED_DATE_COUNT = 5
MAX_SUMMARY_DAY_COUNT = 366

TODAY = Text("today", "今天")
ON_DATE = Text("on {date}", "{date}")
NO_PUNCH = Text("You have no punch {day}.", "您{day}沒有打卡紀錄。")
CLOCKED_IN = Text("You clocked in at {time} {day}.", "您{day} {time} 打了上班卡。")
NO_IN_PUNCH = Text("You have no clock-in {day}.", "您{day}沒有上班卡。")
LATE = Text("That was {duration} late.", "遲到 {duration}。")
STILL_IN = Text(
    "You are still clocked in, with {duration} worked.", "目前上班中，已工作 {duration}。"
)
CLOCKED_OUT = Text("You clocked out at {time}.", "{time} 打了下班卡。")
NO_OUT_PUNCH = Text("There is no clock-out.", "沒有下班卡。")
CONFIRM_PUNCH = Text("Nothing is recorded until you confirm the time.", "確認時間後才會記錄打卡。")

SUMMARY = Text(
    "{dates}: you worked {days}, {duration} in all.", "{dates}：您出勤 {days}，共 {duration}。"
)
NO_ANOMALIES = Text(
    "No late arrivals, early departures or missing punches.", "沒有遲到、早退或缺卡。"
)
ANOMALY_LINE = Text("{label}: {days} ({dates})", "{label}：{days}，{dates}")
NEVER_LATE = Text("Late: never", "遲到：無")
ANOMALY_GROUPS = [
    (Text("Late", "遲到"), {Anomaly.LATE}),
    (Text("Left early", "早退"), {Anomaly.EARLY_DEPARTURE}),
    (Text("Missing punch", "缺卡"), MISSING_ANOMALIES),
]
OVERTIME = Text("Approved overtime: {duration}", "已核准加班：{duration}")
LEAVE = Text("Approved leave: {duration}", "已核准請假：{duration}")


def describe_punches(wording: Wording, day: DayResult, day_name: str) -> list[str]:
    if not day.punches:
        return [wording.render(NO_PUNCH, day=day_name)]
    if day.in_at:
        sentences = [wording.render(CLOCKED_IN, time=wording.format_time(day.in_at), day=day_name)]
    else:
        sentences = [wording.render(NO_IN_PUNCH, day=day_name)]
    if day.late_minutes:
        sentences.append(wording.render(LATE, duration=wording.format_duration(day.late_minutes)))
    if day.is_clocked_in:
        duration = wording.format_duration(day.worked_minutes)
        return [*sentences, wording.render(STILL_IN, duration=duration)]
    if day.out_at:
        return [*sentences, wording.render(CLOCKED_OUT, time=wording.format_time(day.out_at))]
    return [*sentences, wording.render(NO_OUT_PUNCH)]


def answer_clock_status(question: Question) -> Reply:
    wording = question.wording
    phrase = question.resolve_phrase(Direction.PAST)
    if phrase.is_unresolved:
        return ask_for_dates(question)
    if phrase.dates and phrase.dates.day_count > 1:
        return answer_attendance_summary(question)
    if phrase.dates and phrase.dates.first != question.today:
        day = question.load_day(phrase.dates.first)
        day_name = wording.render(ON_DATE, date=wording.format_date(day.date))
    else:
        day, day_name = question.clock_state.day, wording.render(TODAY)
    return Reply(
        wording.join_sentences(describe_punches(wording, day, day_name)),
        highlights=[wording.format_time(time) for time in (day.in_at, day.out_at) if time],
        links=[question.create_link("attendance")],
    )


def draft_punch(question: Question) -> Reply:
    kind: PunchKind = (
        find_punch_kind(question.normalized_text) or question.clock_state.suggested_kind
    )
    return Reply(question.wording.render(CONFIRM_PUNCH), PunchAction(type="punch", punch_kind=kind))


def describe_anomalies(wording: Wording, days: list[DayResult]) -> list[str]:
    lines = []
    for label, anomalies in ANOMALY_GROUPS:
        dates = [wording.format_date(day.date) for day in days if anomalies & set(day.anomalies)]
        if dates:
            overflow = ["…"] if len(dates) > MAX_LISTED_DATE_COUNT else []
            lines.append(
                wording.render(
                    ANOMALY_LINE,
                    label=wording.render(label),
                    days=wording.format_days(len(dates)),
                    dates=wording.join_items(dates[:MAX_LISTED_DATE_COUNT] + overflow),
                )
            )
        elif Anomaly.LATE in anomalies:
            lines.append(wording.render(NEVER_LATE))
    return lines if any(day.anomalies for day in days) else [wording.render(NO_ANOMALIES)]


def answer_attendance_summary(question: Question) -> Reply:
    """Summarize the named dates up to today; by default, this month."""
    wording, today = question.wording, question.today
    phrase = question.resolve_phrase(Direction.PAST)
    named = phrase.dates or DateRange(today.replace(day=1), today)
    dates = DateRange(named.first, min(named.last, today))
    if phrase.is_unresolved or not 1 <= dates.day_count <= MAX_SUMMARY_DAY_COUNT:
        return ask_for_dates(question)

    days = question.load_days(dates)
    summary = summarize_days(days)
    worked_time = wording.format_duration(summary.worked_minutes)
    lines = [
        wording.render(
            SUMMARY,
            dates=wording.format_dates(dates),
            days=wording.format_days(summary.worked_day_count),
            duration=worked_time,
        ),
        *describe_anomalies(wording, days),
    ]
    for text, minutes in ((OVERTIME, summary.overtime_minutes), (LEAVE, summary.leave_minutes)):
        if minutes:
            lines.append(wording.render(text, duration=wording.format_duration(minutes)))
    return Reply(
        "\n".join(lines), highlights=[worked_time], links=[question.create_link("attendance")]
    )
