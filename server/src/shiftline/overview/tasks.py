from uuid import UUID

from celery import shared_task
from sqlalchemy import update

from shiftline.core.clock import get_current_time
from shiftline.core.database import db
from shiftline.core.scope import set_company_scope
from shiftline.employees.models import Company
from shiftline.overview.models import StoredTrend
from shiftline.overview.trend import calculate_trend


@shared_task
def store_trend(company_id: str) -> None:
    company = db.session.get_one(Company, UUID(company_id))
    set_company_scope(company.id)
    trend = calculate_trend(company, get_current_time())
    db.session.execute(update(StoredTrend).values(trend=trend.model_dump(mode="json")))
