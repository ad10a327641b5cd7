"""Answers `requestStatus` and `pendingApprovals`, and builds the card of `withdrawRequest`."""

from collections.abc import Sequence

from shiftline.approvals.models import EmployeeRequest, RequestStatus, RequestType
from shiftline.approvals.queries import SELECT_REQUESTS, count_requests
from shiftline.assistant.dates.days import DateRange
from shiftline.assistant.replies.entities import filter_leave_kinds, find_request_type
from shiftline.assistant.replies.question import Question, Reply
from shiftline.assistant.replies.wording import Text, Wording
from shiftline.assistant.schemas import AssistantLink, WithdrawRequestAction
from shiftline.assistant.text import compile_words
from shiftline.core.database import db
from shiftline.employees.models import Language

MAX_LISTED_COUNT = 3
# Only the newest requests are searched; the Requests tab has the rest.
MAX_SEARCHED_COUNT = 50

TYPE_NAMES = {
    RequestType.MISSED_PUNCH: Text("Missed punch", "補打卡"),
    RequestType.OVERTIME: Text("Overtime", "加班"),
}
STATUS_NAMES = {
    RequestStatus.PENDING: Text("pending", "待簽核"),
    RequestStatus.APPROVED: Text("approved", "已核准"),
    RequestStatus.REJECTED: Text("rejected", "已駁回"),
    RequestStatus.WITHDRAWN: Text("withdrawn", "已撤回"),
}
STATUS_SENTENCES = {
    RequestStatus.PENDING: Text(
        "Your {name} for {dates} is {status} with {approver}.",
        "您{dates}的{name}申請{status}，簽核人是 {approver}。",
    ),
    RequestStatus.APPROVED: Text(
        "Your {name} for {dates} was {status} by {approver}.",
        "您{dates}的{name}申請{status}，簽核人是 {approver}。",
    ),
    RequestStatus.REJECTED: Text(
        "Your {name} for {dates} was {status} by {approver}: “{reason}”",
        "您{dates}的{name}申請{status}，{approver} 的理由是「{reason}」。",
    ),
    RequestStatus.WITHDRAWN: Text(
        "Your {name} for {dates} was {status}.", "您{dates}的{name}申請{status}。"
    ),
}
REQUEST_LABEL = Text("{name}, {date}", "{name}，{date}")
NO_MATCH = Text("I found no request of yours that matches.", "找不到符合的申請。")
NO_PENDING_MATCH = Text(
    "I found no pending request of yours that matches. Only a pending request can be withdrawn.",
    "找不到符合的待簽核申請。只有待簽核的申請可以撤回。",
)
CONFIRM_WITHDRAWAL = Text("Confirm to withdraw this request.", "確認後即撤回這筆申請。")
CONFIRM_NEWEST_WITHDRAWAL = Text(
    "{count} pending requests match. This is the newest; name a date for another.",
    "有 {count} 筆待簽核的申請符合，這是最新的一筆；要撤回其他申請請說明日期。",
)
NO_APPROVALS = Text("Nothing is waiting for your approval.", "目前沒有等您簽核的申請。")
APPROVALS = Text("You have {amount} to approve.", "您有 {amount}待簽核。")
ONE_REQUEST = Text("1 request", "1 筆申請")
REQUESTS = Text("{count} requests", "{count} 筆申請")

ASKS_FOR_REJECTED = compile_words(
    r"(?:why|reason|who|which).*(?:rejected|denied|declined|refused|turned down)"
    r"|(?:為什麼|怎麼).*[退駁拒]|[退駁拒].*原因"
)
# "The request that I sent yesterday" is dated by its submission.
NAMES_SUBMISSION_DATE = compile_words(r"sent|filed|submitted|put in|made|asked|requested|送|申請的")


def get_request_name(wording: Wording, request: EmployeeRequest) -> str:
    if request.leave_kind:
        return request.leave_kind.name
    return wording.render(TYPE_NAMES[request.type])


def filter_by_date(question: Question, requests: list[EmployeeRequest]) -> list[EmployeeRequest]:
    """A request can be for a past or a future day, so "Friday" matches both readings."""
    readings = question.list_date_readings()
    if not readings:
        return requests
    matches = [
        request
        for request in requests
        if any(
            request.work_date <= dates.last and request.last_work_date >= dates.first
            for dates in readings
        )
    ]
    if matches or not question.matches_pattern(NAMES_SUBMISSION_DATE):
        return matches
    zone = question.actor.company.zone
    return [
        request
        for request in requests
        if any(request.created_at.astimezone(zone).date() in dates for dates in readings)
    ]


def filter_by_leave_kind(
    question: Question, requests: list[EmployeeRequest]
) -> list[EmployeeRequest]:
    """Narrow only if something is left, since "vacation" can mean leave of any kind."""
    names = [request.leave_kind.name for request in requests if request.leave_kind]
    named = filter_leave_kinds(question.normalized_text, names) or []
    matches = [
        request for request in requests if request.leave_kind and request.leave_kind.name in named
    ]
    return matches or requests


def find_requests(question: Question, status: RequestStatus | None) -> list[EmployeeRequest]:
    """Return the actor's requests that match the sentence's type, kind and dates, newest first."""
    statement = SELECT_REQUESTS.where(EmployeeRequest.employee_id == question.actor.id)
    if status:
        statement = statement.where(EmployeeRequest.status == status)
    if request_type := find_request_type(question.normalized_text):
        statement = statement.where(EmployeeRequest.type == request_type)
    newest = statement.order_by(EmployeeRequest.created_at.desc(), EmployeeRequest.id.desc())
    requests = list(db.session.scalars(newest.limit(MAX_SEARCHED_COUNT)))
    return filter_by_leave_kind(question, filter_by_date(question, requests))


def describe_status(wording: Wording, request: EmployeeRequest) -> str:
    name = get_request_name(wording, request)
    is_english = wording.language is Language.ENGLISH
    return wording.render(
        STATUS_SENTENCES[request.status],
        # "Annual leave" reads "your annual leave"; an abbreviation such as "PTO" stays.
        name=name.lower() if is_english and name[1:].islower() else name,
        dates=wording.format_dates(DateRange(request.work_date, request.last_work_date)),
        status=wording.render(STATUS_NAMES[request.status]),
        approver=request.approver.display_name,
        reason=request.reject_reason,
    )


def create_request_links(
    question: Question, requests: Sequence[EmployeeRequest]
) -> list[AssistantLink]:
    if len(requests) == 1:
        return [question.create_link("request", requests[0].id)]
    wording = question.wording
    return [
        AssistantLink(
            target="request",
            request_id=request.id,
            label=wording.render(
                REQUEST_LABEL,
                name=get_request_name(wording, request),
                date=wording.format_date(request.work_date),
            ),
        )
        for request in requests
    ]


def answer_request_status(question: Question) -> Reply:
    """Describe the newest match and any other match that is still pending."""
    wording = question.wording
    status = RequestStatus.REJECTED if question.matches_pattern(ASKS_FOR_REJECTED) else None
    matches = find_requests(question, status)
    if not matches:
        return Reply(wording.render(NO_MATCH), links=[question.create_link("requests")])
    active = [match for match in matches if match.status is not RequestStatus.WITHDRAWN]
    newest, *others = active or matches
    requests = [newest, *(other for other in others if other.status is RequestStatus.PENDING)]
    listed = requests[:MAX_LISTED_COUNT]
    links = create_request_links(question, listed)
    return Reply(
        "\n".join(describe_status(wording, request) for request in listed),
        highlights=[wording.render(STATUS_NAMES[request.status]) for request in listed],
        links=links if listed == requests else [*links, question.create_link("requests")],
    )


def draft_withdrawal(question: Question) -> Reply:
    render = question.wording.render
    requests = find_requests(question, RequestStatus.PENDING)
    if not requests:
        return Reply(render(NO_PENDING_MATCH), links=[question.create_link("requests")])
    text = CONFIRM_WITHDRAWAL if len(requests) == 1 else CONFIRM_NEWEST_WITHDRAWAL
    action = WithdrawRequestAction(type="withdrawRequest", request_id=requests[0].id)
    return Reply(render(text, count=len(requests)), action)


def answer_pending_approvals(question: Question) -> Reply:
    """Give only the count: the requests themselves are colleagues' data."""
    render = question.wording.render
    count = count_requests(question.actor).pending_approval_count
    if count == 0:
        return Reply(render(NO_APPROVALS))
    amount = render(ONE_REQUEST if count == 1 else REQUESTS, count=count)
    links = [question.create_link("approvals")]
    return Reply(render(APPROVALS, amount=amount), highlights=[amount], links=links)
