import datetime as dt
from uuid import UUID

from shiftline.attendance.rules.days import Anomaly
from shiftline.core.schemas import Schema


class DayCounts(Schema):
    """Counts the employees with a shift on one date, except those whose shift has not started."""

    date: dt.date
    on_time: int = 0
    late: int = 0
    on_leave: int = 0
    absent: int = 0


class AnomalousDay(Schema):
    employee_id: UUID
    date: dt.date
    anomalies: list[Anomaly]


class AttendanceTrend(Schema):
    """`anomalous_days` holds the most recent ones; `anomalous_day_count` counts them all."""

    calculated_at: dt.datetime
    days: list[DayCounts]
    anomalous_days: list[AnomalousDay]
    anomalous_day_count: int
