"""Mounts the back office at /admin."""

from functools import partial

from apiflask import APIBlueprint
from flask import Flask, Response, abort
from flask_babel import Babel

from shiftline.back_office import commands, formatting
from shiftline.back_office.access import authorize_request, csrf
from shiftline.back_office.error_pages import register_error_pages
from shiftline.back_office.language import select_locale, select_timezone
from shiftline.back_office.pages import (
    apps,
    attendance,
    audit,
    company,
    employees,
    exports,
    holidays,
    imports,
    leave_kinds,
    lines,
    overview,
    requests,
    roster,
    session,
    shifts,
    templates,
)
from shiftline.core.config import Settings
from shiftline.core.query_timeout import set_query_timeout

URL_PREFIX = "/admin"
# Rostering a large company runs long statements. nginx waits 60 s for a response by default.
QUERY_TIMEOUT_SECONDS = 50
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; object-src 'none'; base-uri 'none'; "
    "form-action 'self'; frame-ancestors 'none'"
)

blueprint = APIBlueprint(
    "admin",
    __name__,
    url_prefix=URL_PREFIX,
    static_folder="static",
    template_folder="templates",
    enable_openapi=False,
)
blueprint.before_request(partial(set_query_timeout, QUERY_TIMEOUT_SECONDS))
blueprint.before_request(authorize_request)
register_error_pages(blueprint)
for page in (
    apps,
    attendance,
    audit,
    company,
    employees,
    exports,
    holidays,
    imports,
    leave_kinds,
    lines,
    overview,
    requests,
    roster,
    session,
    shifts,
    templates,
):
    blueprint.register_blueprint(page.blueprint)


@blueprint.get("/<path:_unknown_path>")
def reject_unknown_path(_unknown_path: str) -> Response:
    """Flask does not pass a routing error to a blueprint, so the API would respond with JSON."""
    abort(404)


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response.headers["Referrer-Policy"] = "same-origin"
    return response


def init_back_office(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="shiftline_admin",
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.session_cookie_secure,
        # The API takes no cookie, so only `authorize_request` checks the token.
        WTF_CSRF_CHECK_DEFAULT=False,
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)
    Babel(app, locale_selector=select_locale, timezone_selector=select_timezone)
    formatting.register_template_helpers(app)
    app.register_blueprint(blueprint)
    app.cli.add_command(commands.create_company)
    app.cli.add_command(commands.import_employees)
