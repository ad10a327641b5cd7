import re
from datetime import datetime
from functools import cache
from zoneinfo import available_timezones

from sqlalchemy import select

from shiftline.approvals.leave_kinds import create_default_leave_kinds
from shiftline.approvals.recalculation import recalculate_leave
from shiftline.apps.service import create_built_in_apps
from shiftline.attendance.models import Punch, ShiftAssignment
from shiftline.companies.schemas import CompanyInput
from shiftline.core.database import db
from shiftline.core.dates import get_local_date
from shiftline.core.errors import InvalidFieldError
from shiftline.core.events import queue_invalidation
from shiftline.core.scope import set_company_scope
from shiftline.employees.models import Company, Employee, Language, normalize_company_code
from shiftline.employees.service import find_company, lock_company
from shiftline.print_templates.service import create_default_templates

CODE_PATTERN = re.compile(r"[A-Z0-9][A-Z0-9_-]{1,31}")

# Listing the time zones reads several hundred files.
list_timezones = cache(available_timezones)


def check_timezone(timezone: str) -> None:
    if timezone not in list_timezones():
        message = f"timezone {timezone!r} is not an IANA time zone name"
        raise InvalidFieldError("timezone", "invalidTimezone", message)


def provision_company(
    code: str, name: str, timezone: str, language: Language = Language.ENGLISH
) -> Company:
    """Create a company with each feature's defaults, and scope the session to it.

    `language` names the leave kinds. Built-in apps and templates follow each user's language.
    """
    if not CODE_PATTERN.fullmatch(normalize_company_code(code)):
        message = f"code {code!r} must be 2 to 32 letters, digits, hyphens or underscores"
        raise InvalidFieldError("code", "invalidCompanyCode", message)
    if find_company(code):
        raise InvalidFieldError("code", "companyCodeTaken", f"code {code!r} is already in use")
    check_timezone(timezone)

    company = Company(code=code, name=name, timezone=timezone)
    db.session.add(company)
    db.session.flush()
    set_company_scope(company.id)
    create_built_in_apps(company)
    create_default_leave_kinds(language)
    create_default_templates()
    return company


def has_attendance_records() -> bool:
    return any(db.session.scalar(select(model.id).limit(1)) for model in (ShiftAssignment, Punch))


def update_company(company: Company, company_input: CompanyInput, now: datetime) -> None:
    lock_company()
    if company_input.timezone != company.timezone:
        check_timezone(company_input.timezone)
        # They are stored as instants, so another zone would move them to other times and dates.
        if has_attendance_records():
            message = "timezone cannot change once the company has assignments or punches"
            raise InvalidFieldError("timezone", "timezoneInUse", message)
    company.name, company.timezone = company_input.name, company_input.timezone
    company.standard_day_minutes = company_input.standard_day_minutes
    # Any date range selects the provisional leave, which is charged in standard days.
    today = get_local_date(now, company.zone)
    recalculate_leave(company, db.session.scalars(select(Employee.id)).all(), today, today)
    queue_invalidation(["profile", "today", "requests"], [company.id])
