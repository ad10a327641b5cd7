from collections.abc import Sequence
from dataclasses import dataclass

from shiftline.attendance.rules.days import Anomaly, DayResult

MISSING_ANOMALIES = {Anomaly.MISSING_IN, Anomaly.MISSING_OUT}


@dataclass(frozen=True)
class AttendanceSummary:
    """Each count is a number of days."""

    worked_day_count: int
    late_count: int
    early_departure_count: int
    missing_count: int
    scheduled_minutes: int
    worked_minutes: int
    late_minutes: int
    early_minutes: int
    leave_minutes: int
    overtime_minutes: int


def summarize_days(days: Sequence[DayResult]) -> AttendanceSummary:
    return AttendanceSummary(
        worked_day_count=sum(bool(day.punches) for day in days),
        late_count=sum(Anomaly.LATE in day.anomalies for day in days),
        early_departure_count=sum(Anomaly.EARLY_DEPARTURE in day.anomalies for day in days),
        missing_count=sum(not MISSING_ANOMALIES.isdisjoint(day.anomalies) for day in days),
        scheduled_minutes=sum(day.scheduled_minutes for day in days),
        worked_minutes=sum(day.worked_minutes for day in days),
        late_minutes=sum(day.late_minutes for day in days),
        early_minutes=sum(day.early_minutes for day in days),
        leave_minutes=sum(day.leave_minutes for day in days),
        overtime_minutes=sum(day.overtime_minutes for day in days),
    )
