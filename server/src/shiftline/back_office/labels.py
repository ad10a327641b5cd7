"""The user's words for enum values and audited fields."""

from flask_babel import lazy_gettext as _
from flask_babel import lazy_pgettext

from shiftline.approvals.models import RequestType
from shiftline.attendance.rules.records import PunchKind, PunchSource
from shiftline.audit.models import AuditAction, AuditSubject
from shiftline.employees.models import Role
from shiftline.payroll.models import ExportFormat
from shiftline.payroll.schemas import DayProblem
from shiftline.print_templates.models import DocumentType, PrintTarget

ROLES = {
    Role.EMPLOYEE: _("Employee"),
    Role.SUPERVISOR: _("Supervisor"),
    Role.PLANNER: _("Planner"),
    Role.ADMIN: _("Administrator"),
}
PUNCH_KINDS = {PunchKind.IN: _("In"), PunchKind.OUT: _("Out")}
PUNCH_SOURCES = {
    PunchSource.APP: _("App"),
    PunchSource.REQUEST: _("Approved request"),
    PunchSource.ADMIN: _("Administrator"),
}
REQUEST_TYPES = {
    RequestType.LEAVE: _("Leave"),
    RequestType.MISSED_PUNCH: _("Missed punch"),
    RequestType.OVERTIME: _("Overtime"),
}
EXPORT_FORMATS = {
    ExportFormat.XLSX: _("Excel, both tables"),
    ExportFormat.DAILY_CSV: _("CSV per day"),
    ExportFormat.SUMMARY_CSV: _("CSV per employee"),
}
DAY_PROBLEMS = {
    DayProblem.ABSENT: _("Absent"),
    DayProblem.MISSING_IN: _("Missing in"),
    DayProblem.MISSING_OUT: _("Missing out"),
    DayProblem.UNCLOCKED_OVERTIME: _("Overtime not clocked"),
}
DOCUMENT_TYPES = {
    DocumentType.ORDER: _("Order"),
    DocumentType.REQUEST: _("Request"),
    DocumentType.ATTENDANCE: _("Attendance"),
}
PRINT_TARGETS = {
    PrintTarget.RECEIPT: _("Receipt"),
    PrintTarget.LABEL: _("Label"),
    PrintTarget.DOT_MATRIX: _("Dot matrix"),
    PrintTarget.A4: _("A4"),
}
# By default title. The app translates a built-in app in the same way, until it is renamed.
BUILT_IN_APP_TITLES = {
    "Attendance": _("Attendance"),
    "Requests": _("Requests"),
    "Approvals": _("Approvals"),
    "Team": _("Team"),
    "Orders": _("Orders"),
    "Schedule": _("Schedule"),
    "Printers": _("Printers"),
    "Assistant": _("Assistant"),
}
AUDIT_SUBJECTS = {
    AuditSubject.COMPANY: _("Company"),
    AuditSubject.EMPLOYEE: _("Employee"),
    AuditSubject.SHIFT: _("Shift"),
    AuditSubject.HOLIDAY: _("Holiday"),
    AuditSubject.ROSTER: _("Roster"),
    AuditSubject.PUNCH: _("Punch"),
    AuditSubject.REQUEST: _("Request"),
    AuditSubject.EXPORT: _("Payroll export"),
    AuditSubject.APP: _("App"),
    AuditSubject.LINE: _("Production line"),
    AuditSubject.LEAVE_KIND: _("Leave kind"),
    AuditSubject.TEMPLATE: _("Print template"),
    AuditSubject.LOGO: _("Logo"),
}
AUDIT_ACTIONS = {
    AuditAction.CREATE: _("Created"),
    AuditAction.UPDATE: _("Changed"),
    AuditAction.DELETE: _("Deleted"),
    AuditAction.VOID: _("Voided"),
    AuditAction.RESET_PASSWORD: _("Password reset"),
    AuditAction.REVOKE_SESSIONS: _("Signed out everywhere"),
    AuditAction.CLEAR_LOCKOUT: _("Lockout cleared"),
    AuditAction.VIEW_PASSWORDS: _("Passwords shown"),
}

# By attribute name. Forms, the import preview and the audit log share them.
# The audit log lists the fields in this order.
FIELDS = {
    "display_name": _("Name"),
    "name": lazy_pgettext("of a thing", "Name"),
    "name_zh_hant": _("Chinese name"),
    "title": _("Title"),
    "account": _("Account"),
    "active": _("Active"),
    "role": _("Role"),
    "supervisor_account": _("Supervisor"),
    "employee_number": _("Employee number"),
    "department": _("Department"),
    "email": _("Email"),
    "hire_date": _("Hire date"),
    "end_date": _("Last day"),
    "allowances": _("Leave allowances"),
    "approver_account": _("Approver"),
    "date": _("Date"),
    "kind": _("Kind"),
    "time": _("Time"),
    "reason": _("Reason"),
    "void_reason": _("Reason for voiding"),
    "first_date": _("From"),
    "last_date": _("To"),
    "format": _("Format"),
    "days": _("Days"),
    "people": _("People"),
    "start": _("Starts"),
    "end": _("Ends"),
    "break_start": _("Unpaid break starts"),
    "break_end": _("Unpaid break ends"),
    "grace_minutes": _("Grace (minutes)"),
    "yearly_allowance_hours": _("Hours per year"),
    "url": _("Web address"),
    "icon": _("Icon"),
    "roles": _("Shown to"),
    "order": _("Position"),
    "position": _("Position"),
    "document_type": _("Document"),
    "target": _("Printer type"),
    "paper_width_mm": _("Paper width (mm)"),
    "paper_height_mm": _("Paper height (mm)"),
    "detail_rows_per_page": _("Detail rows per page"),
    "bw_threshold": _("Black-and-white threshold"),
    "shrink_to_fit": _("Shrink text that is too wide"),
    "body": _("Layout"),
    "custom_commands": _("Custom printer commands"),
    "timezone": _("Time zone"),
    "standard_day_hours": _("Standard day (hours)"),
}

# The labels of a field's values, where they are enum members.
FIELD_VALUES = {
    "document_type": DOCUMENT_TYPES,
    "format": EXPORT_FORMATS,
    "kind": PUNCH_KINDS,
    "role": ROLES,
    "roles": ROLES,
    "target": PRINT_TARGETS,
}
