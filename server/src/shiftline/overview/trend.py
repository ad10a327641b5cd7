"""The last 30 days of a whole company, by the same rules as the app."""

from datetime import datetime, timedelta

from sqlalchemy import select

from shiftline.attendance.batches import iterate_days
from shiftline.attendance.rules.days import Anomaly, DayResult
from shiftline.core.database import db
from shiftline.core.dates import get_local_date, list_dates
from shiftline.employees.models import Company, Employee
from shiftline.employees.service import build_employment_condition
from shiftline.overview.schemas import AnomalousDay, AttendanceTrend, DayCounts

TREND_DAY_COUNT = 30
MAX_LISTED_ANOMALY_COUNT = 5000


def count_day(counts: DayCounts, day: DayResult) -> None:
    if day.shift is None:
        return
    if Anomaly.LATE in day.anomalies:
        counts.late += 1
    elif day.punches:
        counts.on_time += 1
    elif day.expected_start is None:
        counts.on_leave += 1
    elif Anomaly.MISSING_IN in day.anomalies:
        counts.absent += 1


def calculate_trend(company: Company, now: datetime) -> AttendanceTrend:
    last_date = get_local_date(now, company.zone)
    first_date = last_date - timedelta(days=TREND_DAY_COUNT - 1)
    employee_ids = db.session.scalars(
        select(Employee.id)
        .where(build_employment_condition(first_date, last_date))
        .order_by(Employee.display_name, Employee.id)
    ).all()

    counts = {day: DayCounts(date=day) for day in list_dates(first_date, last_date)}
    anomalous_days = []
    all_days = iterate_days(company, employee_ids, first_date, last_date, now)
    for employee_id, days in zip(employee_ids, all_days, strict=True):
        for day in days:
            count_day(counts[day.date], day)
            if day.anomalies:
                anomalous_days.append((employee_id, day.date, day.anomalies))
    anomalous_days.sort(key=lambda entry: entry[1], reverse=True)
    return AttendanceTrend(
        calculated_at=now,
        days=list(counts.values()),
        anomalous_days=[
            AnomalousDay(employee_id=employee_id, date=day, anomalies=anomalies)
            for employee_id, day, anomalies in anomalous_days[:MAX_LISTED_ANOMALY_COUNT]
        ],
        anomalous_day_count=len(anomalous_days),
    )
