"""Functions shared by the leave, overtime and missed-punch drafts."""

from datetime import datetime
from zoneinfo import ZoneInfo

from shiftline.approvals.models import RequestType
from shiftline.assistant.dates.times import Interval
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.replies.wording import Text
from shiftline.assistant.schemas import DraftField, RequestDraft, SubmitRequestAction
from shiftline.attendance.rules.records import ScheduledShift
from shiftline.core.dates import convert_local_time

READY = Text("Check the details, then confirm to send it.", "請核對內容，確認後即送出。")
INCOMPLETE = Text("I still need {fields}.", "還需要{fields}。")
FIELD_NAMES: dict[DraftField, Text] = {
    "leaveKind": Text("the kind of leave", "假別"),
    "punchKind": Text("to know if it was in or out", "上班卡或下班卡"),
    "date": Text("the date", "日期"),
    "time": Text("the time", "時間"),
}


def convert_to_local_time(instant: datetime, zone: ZoneInfo) -> datetime:
    return instant.astimezone(zone).replace(tzinfo=None)


def convert_to_instant(local_time: datetime, zone: ZoneInfo) -> datetime:
    return convert_local_time(local_time.date(), local_time.time(), zone)


def convert_to_local_interval(shift: ScheduledShift | None, zone: ZoneInfo) -> Interval | None:
    if shift is None:
        return None
    return Interval(
        convert_to_local_time(shift.start, zone), convert_to_local_time(shift.end, zone)
    )


def create_empty_draft(question: Question, request_type: RequestType) -> RequestDraft:
    return RequestDraft(
        type=request_type,
        leave_kind=None,
        leave_span=None,
        punch_kind=None,
        work_date=None,
        last_work_date=None,
        start=None,
        end=None,
        duration_minutes=None,
        is_provisional=False,
        reason=question.reason,
    )


def list_missing_fields(draft: RequestDraft) -> list[DraftField]:
    is_missing: dict[DraftField, bool] = {
        "leaveKind": draft.type is RequestType.LEAVE and draft.leave_kind is None,
        "punchKind": draft.type is RequestType.MISSED_PUNCH and draft.punch_kind is None,
        "date": draft.work_date is None,
        "time": draft.start is None or draft.end is None,
    }
    # Leave is whole shifts by default, so its time follows from its date.
    if draft.type is RequestType.LEAVE and draft.work_date is None:
        is_missing["time"] = False
    return [field for field, missing in is_missing.items() if missing]


def create_draft_reply(
    question: Question, draft: RequestDraft, problem: str | None = None
) -> Reply:
    """`problem` explains an incomplete draft in place of the list of its missing fields."""
    wording = question.wording
    missing_fields = list_missing_fields(draft)
    names = wording.join_items(wording.render(FIELD_NAMES[field]) for field in missing_fields)
    text = problem or wording.render(INCOMPLETE if missing_fields else READY, fields=names)
    action = SubmitRequestAction(type="submitRequest", draft=draft, missing_fields=missing_fields)
    return Reply(text, action)
