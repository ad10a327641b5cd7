"""Builds the card of `openApp`."""

from shiftline.apps.models import AppRoute
from shiftline.apps.schemas import AppEntry
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.replies.wording import Text
from shiftline.assistant.schemas import OpenAppAction
from shiftline.assistant.text import compile_title, compile_words, normalize_text

APP_FOUND = Text("Here it is.", "在這裡。")
APP_NOT_ASSIGNED = Text(
    "That app isn’t assigned to you. Your administrator can add it.",
    "您沒有這個應用程式的使用權限，請洽管理員。",
)

# The first match wins, so "team attendance" is Team and "production orders" is Orders.
ROUTE_PATTERNS = {
    AppRoute.TEAM: compile_words(r"team|團隊"),
    AppRoute.APPROVALS: compile_words(r"approvals?|簽核"),
    AppRoute.PRINTERS: compile_words(r"print(?:ers?|ing)?|印表機|列印"),
    AppRoute.ORDERS: compile_words(r"orders?|訂單|製令"),
    AppRoute.SCHEDULE: compile_words(r"schedule|production|排程"),
    AppRoute.ATTENDANCE: compile_words(r"attendance|出勤|考勤"),
    AppRoute.REQUESTS: compile_words(r"requests?|申請"),
}


def create_app_card(question: Question, app: AppEntry) -> Reply:
    return Reply(question.wording.render(APP_FOUND), OpenAppAction(type="openApp", app=app))


def offer_app(question: Question) -> Reply | None:
    text = normalize_text(question.text)
    named_apps = [app for app in question.apps if compile_title(app.title).search(text)]
    if named_apps:
        return create_app_card(question, max(named_apps, key=lambda app: len(app.title)))
    for route, pattern in ROUTE_PATTERNS.items():
        if question.matches_pattern(pattern):
            app = next((app for app in question.apps if app.route is route), None)
            if app is None:
                return Reply(question.wording.render(APP_NOT_ASSIGNED))
            return create_app_card(question, app)
    return None
