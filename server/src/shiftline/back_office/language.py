from zoneinfo import ZoneInfo

from flask import g, has_request_context, request, session

from shiftline.employees.models import Language

LANGUAGE_KEY = "language"
LOCALES = {Language.ENGLISH: "en_GB", Language.TRADITIONAL_CHINESE: "zh_Hant"}


def get_language() -> Language:
    """Return the language that the user chose, or else the browser's."""
    if not has_request_context():
        return Language.ENGLISH
    if LANGUAGE_KEY in session:
        return Language(session[LANGUAGE_KEY])
    is_chinese = (request.accept_languages.best or "").lower().startswith("zh")
    return Language.TRADITIONAL_CHINESE if is_chinese else Language.ENGLISH


def select_locale() -> str:
    return LOCALES[get_language()]


def select_timezone() -> ZoneInfo | None:
    admin = g.get("admin")
    return admin.company.zone if admin else None
