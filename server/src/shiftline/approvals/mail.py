"""The mail about a request, in the recipient's language."""

from dataclasses import dataclass

from shiftline.approvals.models import EmployeeRequest, RequestStatus, RequestType
from shiftline.core.tasks import queue_mail
from shiftline.employees.models import Employee, Language


@dataclass(frozen=True)
class MailText:
    type_names: dict[RequestType, str]
    approval_subject: str
    approved_subject: str
    rejected_subject: str
    time_format: str
    time_line: str
    leave_kind_line: str
    punch_kind_lines: dict[str, str]
    reason_line: str
    reject_reason_line: str
    closing_line: str


MAIL_TEXTS = {
    Language.ENGLISH: MailText(
        type_names={
            RequestType.LEAVE: "leave",
            RequestType.MISSED_PUNCH: "missed-punch",
            RequestType.OVERTIME: "overtime",
        },
        approval_subject="{requester}'s {type} request needs your decision",
        approved_subject="{approver} approved your {type} request",
        rejected_subject="{approver} rejected your {type} request",
        time_format="%a %d %b %Y, %H:%M",
        time_line="When: {}",
        leave_kind_line="Leave kind: {}",
        punch_kind_lines={"in": "Punch: clock in", "out": "Punch: clock out"},
        reason_line="Reason: {}",
        reject_reason_line="Why it was rejected: {}",
        closing_line="Open Requests in the Shiftline app to see the details.",
    ),
    Language.TRADITIONAL_CHINESE: MailText(
        type_names={
            RequestType.LEAVE: "請假",
            RequestType.MISSED_PUNCH: "補打卡",
            RequestType.OVERTIME: "加班",
        },
        approval_subject="{requester} 的{type}申請等待您簽核",
        approved_subject="{approver} 已核准您的{type}申請",
        rejected_subject="{approver} 已駁回您的{type}申請",
        time_format="%Y/%m/%d %H:%M",
        time_line="時間：{}",
        leave_kind_line="假別：{}",
        punch_kind_lines={"in": "卡別：上班", "out": "卡別：下班"},
        reason_line="事由：{}",
        reject_reason_line="駁回原因：{}",
        closing_line="請開啟 Shiftline App 的「申請」查看詳細內容。",
    ),
}


def list_detail_lines(request: EmployeeRequest, text: MailText) -> list[str]:
    zone = request.employee.company.zone
    # The start and end of a missed punch are equal, so it shows one time.
    times = sorted({request.starts_at, request.ends_at})
    period = " – ".join(time.astimezone(zone).strftime(text.time_format) for time in times)
    lines = [text.time_line.format(period)]
    if request.leave_kind:
        lines.append(text.leave_kind_line.format(request.leave_kind.name))
    if request.punch_kind:
        lines.append(text.punch_kind_lines[request.punch_kind])
    if request.reason:
        lines.append(text.reason_line.format(request.reason))
    if request.reject_reason:
        lines.append(text.reject_reason_line.format(request.reject_reason))
    return lines


def queue_request_mail(request: EmployeeRequest, recipient: Employee, subject_format: str) -> None:
    text = MAIL_TEXTS[recipient.language]
    subject = subject_format.format(
        requester=request.employee.display_name,
        approver=request.approver.display_name,
        type=text.type_names[request.type],
    )
    details = "\n".join(list_detail_lines(request, text))
    queue_mail(recipient.email, subject, f"{subject}\n\n{details}\n\n{text.closing_line}\n")


def queue_approval_mail(request: EmployeeRequest) -> None:
    text = MAIL_TEXTS[request.approver.language]
    queue_request_mail(request, request.approver, text.approval_subject)


def queue_decision_mail(request: EmployeeRequest) -> None:
    text = MAIL_TEXTS[request.employee.language]
    is_approved = request.status is RequestStatus.APPROVED
    subject_format = text.approved_subject if is_approved else text.rejected_subject
    queue_request_mail(request, request.employee, subject_format)
