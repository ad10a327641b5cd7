"""The headings and rows of the two payroll tables. The values come from the attendance rules."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from flask_babel import gettext, lazy_gettext

from shiftline.attendance.rules.days import Anomaly, DayResult
from shiftline.attendance.rules.summary import AttendanceSummary, summarize_days
from shiftline.payroll import figures

Cell = str | int | date | datetime | None

ANOMALY_LABELS = {
    Anomaly.LATE: lazy_gettext("Late"),
    Anomaly.MISSING_IN: lazy_gettext("Missing in"),
    Anomaly.EARLY_DEPARTURE: lazy_gettext("Left early"),
    Anomaly.MISSING_OUT: lazy_gettext("Missing out"),
}

# The last columns of both tables, each with the function that counts a day's minutes.
BREAKDOWN_COLUMNS = [
    (lazy_gettext("Absent"), figures.count_absent_minutes),
    (lazy_gettext("Worked on holidays"), figures.count_holiday_worked_minutes),
    (lazy_gettext("Overtime on rest days"), figures.count_rest_day_overtime_minutes),
    (lazy_gettext("Overtime on holidays"), figures.count_holiday_overtime_minutes),
    (lazy_gettext("Overtime not clocked"), figures.count_unclocked_overtime_minutes),
]


class EmployeeIdentity(NamedTuple):
    id: UUID
    account: str
    display_name: str
    employee_number: str | None
    department: str | None


class PayrollTables:
    """Uses the locale that is current when it is constructed."""

    def __init__(self, leave_kind_names: Sequence[str], zone: ZoneInfo) -> None:
        self.leave_kind_names = leave_kind_names
        self.zone = zone
        self.anomaly_labels = {anomaly: str(label) for anomaly, label in ANOMALY_LABELS.items()}
        identity_headings = [
            gettext("Account"),
            gettext("Name"),
            gettext("Employee number"),
            gettext("Department"),
        ]
        minute_headings = [
            gettext("%(name)s (min)", name=name)
            for name in [
                gettext("Scheduled"),
                gettext("Worked"),
                gettext("Late"),
                gettext("Left early"),
                gettext("Approved overtime"),
                *leave_kind_names,
            ]
        ]
        breakdown_headings = [gettext("%(name)s (min)", name=name) for name, _ in BREAKDOWN_COLUMNS]
        self.daily_headings = [
            *identity_headings,
            *(gettext("Date"), gettext("Shift"), gettext("Holiday"), gettext("In"), gettext("Out")),
            *minute_headings,
            gettext("Anomalies"),
            *breakdown_headings,
        ]
        self.summary_headings = [
            *identity_headings,
            gettext("Days worked"),
            *minute_headings,
            gettext("Days late"),
            gettext("Days left early"),
            gettext("Days with a missing punch"),
            *breakdown_headings,
        ]

    def convert_time(self, instant: datetime | None) -> datetime | None:
        if instant is None:
            return None
        return instant.astimezone(self.zone).replace(second=0, microsecond=0, tzinfo=None)

    def list_minutes(
        self, totals: DayResult | AttendanceSummary, days: Iterable[DayResult]
    ) -> list[int]:
        leave_minutes: defaultdict[str | None, int] = defaultdict(int)
        for day in days:
            for leave in day.leaves:
                leave_minutes[leave.leave_kind_name] += leave.minutes
        return [
            totals.scheduled_minutes,
            totals.worked_minutes,
            totals.late_minutes,
            totals.early_minutes,
            totals.overtime_minutes,
            *(leave_minutes[name] for name in self.leave_kind_names),
        ]

    def build_daily_row(self, employee: EmployeeIdentity, day: DayResult) -> list[Cell]:
        return [
            *list_identity_cells(employee),
            day.date,
            day.shift.name if day.shift else None,
            day.holiday,
            self.convert_time(day.in_at),
            self.convert_time(day.out_at),
            *self.list_minutes(day, [day]),
            ", ".join(self.anomaly_labels[anomaly] for anomaly in day.anomalies) or None,
            *[count_minutes(day) for _, count_minutes in BREAKDOWN_COLUMNS],
        ]

    def build_summary_row(
        self, employee: EmployeeIdentity, days: Sequence[DayResult]
    ) -> list[Cell]:
        summary = summarize_days(days)
        return [
            *list_identity_cells(employee),
            summary.worked_day_count,
            *self.list_minutes(summary, days),
            summary.late_count,
            summary.early_departure_count,
            summary.missing_count,
            *[sum(map(count_minutes, days)) for _, count_minutes in BREAKDOWN_COLUMNS],
        ]


def list_identity_cells(employee: EmployeeIdentity) -> list[Cell]:
    return [employee.account, employee.display_name, employee.employee_number, employee.department]
