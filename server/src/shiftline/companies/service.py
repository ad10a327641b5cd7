import re
from functools import cache
from zoneinfo import available_timezones

from shiftline.approvals.leave_kinds import create_default_leave_kinds
from shiftline.apps.service import create_built_in_apps
from shiftline.core.database import db
from shiftline.core.errors import InvalidFieldError
from shiftline.core.scope import set_company_scope
from shiftline.employees.models import Company, Language, normalize_company_code
from shiftline.employees.service import find_company
from shiftline.print_templates.service import create_default_templates

CODE_PATTERN = re.compile(r"[A-Z0-9][A-Z0-9_-]{1,31}")

# Listing the time zones reads several hundred files.
list_timezones = cache(available_timezones)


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
    if timezone not in list_timezones():
        message = f"timezone {timezone!r} is not an IANA time zone name"
        raise InvalidFieldError("timezone", "invalidTimezone", message)

    company = Company(code=code, name=name, timezone=timezone)
    db.session.add(company)
    db.session.flush()
    set_company_scope(company.id)
    create_built_in_apps(company)
    create_default_leave_kinds(language)
    create_default_templates()
    return company
