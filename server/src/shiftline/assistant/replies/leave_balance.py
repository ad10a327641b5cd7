"""Answers `leaveBalance`."""

from shiftline.approvals.balances import list_leave_balances
from shiftline.approvals.schemas import LeaveBalance
from shiftline.assistant.dates.days import Direction
from shiftline.assistant.replies.entities import filter_leave_kinds
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.replies.wording import Text, Wording

HEADING = Text("Your leave in {year}:", "您 {year} 年的假期：")
NO_LEAVE_KINDS = Text(
    "Your company has not set up any leave yet. Ask your administrator.",
    "公司尚未設定假別，請洽管理員。",
)
REMAINING = Text("{amount} left", "剩餘 {amount}")
NO_LIMIT = Text("no limit", "無上限")
BALANCE = Text("{name}: {remaining}, {used} used", "{name}：{remaining}，已用 {used}")
UNUSED_BALANCE = Text("{name}: {remaining}, none used", "{name}：{remaining}，尚未使用")
WITH_PENDING = Text("{line}, {pending} pending", "{line}，待簽核 {pending}")


def describe_remaining(wording: Wording, balance: LeaveBalance) -> str:
    if balance.remaining_minutes is None:
        return wording.render(NO_LIMIT)
    return wording.render(REMAINING, amount=wording.format_leave_time(balance.remaining_minutes))


def describe_balance(wording: Wording, balance: LeaveBalance) -> str:
    line = wording.render(
        BALANCE if balance.approved_minutes else UNUSED_BALANCE,
        name=balance.leave_kind,
        remaining=describe_remaining(wording, balance),
        used=wording.format_leave_time(balance.approved_minutes),
    )
    if not balance.pending_minutes:
        return line
    pending = wording.format_leave_time(balance.pending_minutes)
    return wording.render(WITH_PENDING, line=line, pending=pending)


def answer_leave_balance(question: Question) -> Reply:
    wording = question.wording
    dates = question.resolve_phrase(Direction.FUTURE).dates
    names_year = dates is not None and dates.day_count >= 365
    year = dates.first.year if dates and names_year else question.today.year
    balances = list_leave_balances(question.actor, year)
    if not balances:
        return Reply(wording.render(NO_LEAVE_KINDS))
    names = [balance.leave_kind for balance in balances]
    named = filter_leave_kinds(question.normalized_text, names) or names
    listed = [balance for balance in balances if balance.leave_kind in named]
    lines = [describe_balance(wording, balance) for balance in listed]
    return Reply(
        "\n".join([wording.render(HEADING, year=year), *lines]),
        highlights=[describe_remaining(wording, balance) for balance in listed],
        links=[question.create_link("requests")],
    )
