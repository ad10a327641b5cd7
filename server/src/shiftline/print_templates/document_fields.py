"""The placeholders of each document type. The app's document builders supply their values."""

from dataclasses import dataclass

from shiftline.print_templates.models import DocumentType


@dataclass(frozen=True)
class DocumentField:
    name: str
    description: str
    description_zh_hant: str


@dataclass(frozen=True)
class DocumentFields:
    """`fields` are written `{name}`. `row_fields` are written `{row.name}`, in detailRow only."""

    fields: tuple[DocumentField, ...]
    row_fields: tuple[DocumentField, ...]


COMMON_FIELDS = (
    DocumentField("companyName", "Company name", "公司名稱"),
    DocumentField("printedAt", "Date and time of printing", "列印時間"),
    DocumentField("printedBy", "Who printed it", "列印人員"),
    DocumentField("pageNumber", "Page number", "頁碼"),
    DocumentField("pageCount", "Number of pages", "總頁數"),
)

ORDER_FIELDS = DocumentFields(
    fields=(
        DocumentField("number", "Order number", "工單編號"),
        DocumentField("customer", "Customer", "客戶"),
        DocumentField("product", "Product", "產品"),
        DocumentField("qty", "Ordered quantity", "訂單數量"),
        DocumentField("doneQty", "Completed quantity", "已完成數量"),
        DocumentField("remainingQty", "Remaining quantity", "未完成數量"),
        DocumentField(
            "scheduledQty", "Total of the jobs; empty without jobs", "排程合計；沒有排程時為空白"
        ),
        DocumentField("dueDate", "Due date", "交期"),
        DocumentField("status", "Order status", "工單狀態"),
        DocumentField(
            "link", "Link that opens the order, for a QR code", "開啟工單的連結，供 QR Code 使用"
        ),
        *COMMON_FIELDS,
    ),
    row_fields=(
        DocumentField("number", "Row number", "序號"),
        DocumentField("line", "Production line", "產線"),
        DocumentField("start", "Job start", "開始時間"),
        DocumentField("end", "Job end", "結束時間"),
        DocumentField("qty", "Job quantity", "排程數量"),
        DocumentField("status", "Job status", "排程狀態"),
    ),
)

REQUEST_FIELDS = DocumentFields(
    fields=(
        DocumentField("title", "Name of the form, such as Leave request", "單據名稱，例如請假單"),
        DocumentField("kind", "Leave kind, punch kind or Overtime", "假別、卡別或加班"),
        DocumentField("status", "Request status", "申請狀態"),
        DocumentField("employeeName", "Requester", "申請人"),
        DocumentField("approverName", "Approver", "簽核人"),
        DocumentField("start", "Start of leave or overtime", "請假或加班的開始時間"),
        DocumentField("end", "End of leave or overtime", "請假或加班的結束時間"),
        DocumentField("duration", "Length of leave or overtime", "請假或加班的時數"),
        DocumentField("punchTime", "Time of a missed punch", "補打卡時間"),
        DocumentField("reason", "Reason", "事由"),
        DocumentField("rejectReason", "Reason for rejection", "駁回原因"),
        DocumentField("createdAt", "When it was filed", "申請時間"),
        DocumentField("decidedAt", "When it was decided", "簽核時間"),
        *COMMON_FIELDS,
    ),
    row_fields=(
        DocumentField("time", "Time of the event", "時間"),
        DocumentField("event", "What happened", "事件"),
        DocumentField("actor", "The person concerned", "人員"),
        DocumentField("department", "Their department", "部門"),
    ),
)

ATTENDANCE_FIELDS = DocumentFields(
    fields=(
        DocumentField("employeeName", "Employee", "員工姓名"),
        DocumentField("employeeNumber", "Employee number", "員工編號"),
        DocumentField("department", "Department", "部門"),
        DocumentField("month", "Month", "月份"),
        DocumentField("workedDayCount", "Days worked", "出勤天數"),
        DocumentField("workedTime", "Time worked", "總工時"),
        DocumentField("lateCount", "Days late", "遲到天數"),
        DocumentField("missingPunchCount", "Days with a missing punch", "缺卡天數"),
        DocumentField("leaveTime", "Approved leave", "已核准的請假時數"),
        DocumentField("overtimeTime", "Approved overtime", "已核准的加班時數"),
        *COMMON_FIELDS,
    ),
    row_fields=(
        DocumentField("date", "Date", "日期"),
        DocumentField("weekday", "Day of the week", "星期"),
        DocumentField("shift", "Shift name and times", "班別與時間"),
        DocumentField("clockIn", "First clock-in", "上班時間"),
        DocumentField("clockOut", "Last clock-out", "下班時間"),
        DocumentField("workedTime", "Time worked", "工時"),
        DocumentField(
            "remarks", "Anomalies, leave, overtime and holiday", "異常、請假、加班與假日"
        ),
    ),
)

DOCUMENT_FIELDS = {
    DocumentType.ORDER: ORDER_FIELDS,
    DocumentType.REQUEST: REQUEST_FIELDS,
    DocumentType.ATTENDANCE: ATTENDANCE_FIELDS,
}
