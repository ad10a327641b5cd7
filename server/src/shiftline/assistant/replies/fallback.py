"""The replies to a sentence that is unclear, unrelated or about someone else."""

from collections.abc import Sequence

from shiftline.apps.models import AppRoute
from shiftline.assistant.intents.labels import Intent
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.replies.wording import Text
from shiftline.assistant.schemas import AssistantChoice

HELP = Text(
    "I can help with your shifts, punches, leave and requests. Try one of these:",
    "我可以協助您查詢班表、打卡、假期和申請。試試這樣問：",
)
OWN_RECORDS_ONLY = Text(
    "I can only look up your own records, not a colleague’s. Try one of these:",
    "我只能查詢您本人的資料，無法查詢同事的資料。試試這樣問：",
)
UNCLEAR_INTENT = Text(
    "I’m not sure what you mean. Is it one of these?", "我不太確定您的意思，是這些之一嗎？"
)
UNCLEAR_DATE = Text(
    "I couldn’t tell which days you mean. Try “tomorrow”, “last week” or “3 March”.",
    "我看不出您指的是哪幾天。可以試試「明天」、「上週」或「3月3日」。",
)
EXAMPLES = [
    Text("Where is my leave request?", "我的請假申請到哪了？"),
    Text("How many vacation days do I have?", "我還有幾天特休？"),
    Text("Take tomorrow afternoon off", "明天下午請假"),
    Text("I forgot to clock out yesterday", "昨天忘記打下班卡"),
]
OPEN_TEAM = Text("Open Team", "開啟團隊")
INTENT_LABELS = {
    Intent.REQUEST_STATUS: Text("Check my request", "查詢申請進度"),
    Intent.LEAVE_BALANCE: Text("See my leave balance", "查詢假期餘額"),
    Intent.NEXT_HOLIDAY: Text("Find the next holiday", "查詢下個假日"),
    Intent.SHIFT_LOOKUP: Text("See my shift", "查詢班表"),
    Intent.CLOCK_STATUS: Text("Check my punches", "查詢打卡狀態"),
    Intent.ATTENDANCE_SUMMARY: Text("Summarize my attendance", "查詢出勤統計"),
    Intent.PENDING_APPROVALS: Text("See what I need to approve", "查詢待簽核"),
    Intent.DRAFT_LEAVE: Text("Request leave", "申請請假"),
    Intent.DRAFT_OVERTIME: Text("Request overtime", "申請加班"),
    Intent.DRAFT_MISSED_PUNCH: Text("File a missed punch", "申請補打卡"),
    Intent.WITHDRAW_REQUEST: Text("Withdraw a request", "撤回申請"),
    Intent.DRAFT_PUNCH: Text("Clock in or out", "打卡"),
    Intent.OPEN_APP: Text("Open an app", "開啟應用程式"),
}


def list_examples(question: Question) -> list[AssistantChoice]:
    return [question.create_example(sentence) for sentence in EXAMPLES]


def show_help(question: Question) -> Reply:
    return Reply(question.wording.render(HELP), choices=list_examples(question))


def refuse_colleague_question(question: Question) -> Reply:
    has_team_app = any(app.route is AppRoute.TEAM for app in question.apps)
    choices = [question.create_example(OPEN_TEAM)] if has_team_app else list_examples(question)
    return Reply(question.wording.render(OWN_RECORDS_ONLY), choices=choices)


def ask_for_dates(question: Question) -> Reply:
    return Reply(question.wording.render(UNCLEAR_DATE))


def offer_choices(question: Question, intents: Sequence[Intent]) -> Reply:
    render = question.wording.render
    choices = [
        AssistantChoice(label=render(INTENT_LABELS[intent]), text=question.text, intent=intent)
        for intent in intents
    ]
    return Reply(render(UNCLEAR_INTENT), choices=choices)
