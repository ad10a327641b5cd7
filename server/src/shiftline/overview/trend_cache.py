from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from shiftline.core.database import db
from shiftline.core.jobs import queue_long_task
from shiftline.employees.models import Company, Employee
from shiftline.overview.models import StoredTrend
from shiftline.overview.schemas import AttendanceTrend
from shiftline.overview.tasks import store_trend
from shiftline.overview.trend import calculate_trend

MAX_LIVE_EMPLOYEE_COUNT = 400
MAX_TREND_AGE = timedelta(minutes=10)


def load_trend(company: Company, now: datetime) -> AttendanceTrend | None:
    """A large company gets its stored trend, if any, and a refresh in the background."""
    if db.session.scalars(select(func.count(Employee.id))).one() <= MAX_LIVE_EMPLOYEE_COUNT:
        return calculate_trend(company, now)
    # Of several concurrent requests, only one changes the row and starts the task.
    is_refresh_due = db.session.scalar(
        insert(StoredTrend)
        .values(company_id=company.id, requested_at=now)
        .on_conflict_do_update(
            index_elements=[StoredTrend.company_id],
            set_={"requested_at": now},
            where=StoredTrend.requested_at < now - MAX_TREND_AGE,
        )
        .returning(StoredTrend.company_id)
    )
    if is_refresh_due:
        queue_long_task(store_trend, str(company.id))
    stored_trend = db.session.scalar(select(StoredTrend.trend))
    return AttendanceTrend.model_validate(stored_trend) if stored_trend else None
