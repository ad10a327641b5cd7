from flask import Blueprint, current_app, flash, g, redirect, render_template, request
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_wtf.csrf import CSRFError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from shiftline.back_office.error_messages import translate_error
from shiftline.back_office.responses import get_referrer_path
from shiftline.core.database import db
from shiftline.core.errors import DomainError, NotFoundError
from shiftline.core.uploads import MAX_UPLOAD_MEGABYTES


def render_error(status: int, title: str, message: str) -> ResponseReturnValue:
    return render_template("admin/error.html", title=title, message=message), status


def return_to_page(message: str) -> ResponseReturnValue:
    flash(message, "danger")
    return redirect(get_referrer_path(), 303)


def render_not_found() -> ResponseReturnValue:
    message = gettext("It may have been deleted, or the address may be wrong.")
    return render_error(404, gettext("Page not found"), message)


def handle_domain_error(error: DomainError) -> ResponseReturnValue:
    """Forms show their own errors. This handles buttons and query strings."""
    db.session.rollback()
    if isinstance(error, NotFoundError):
        return render_not_found()
    cause = error.fields[0] if error.fields else error
    message = translate_error(cause.code, cause.params)
    if request.method == "POST":
        return return_to_page(message)
    return render_error(error.status, gettext("This address is not valid"), message)


def handle_http_error(error: HTTPException) -> ResponseReturnValue:
    if isinstance(error, CSRFError):
        message = gettext("Nothing was saved. Go back, reload the page and try again.")
        return render_error(400, gettext("This form has expired"), message)
    if error.code == 404:
        return render_not_found()
    if error.code == 413:
        return return_to_page(translate_error("fileTooLarge", {"limit": MAX_UPLOAD_MEGABYTES}))
    return render_failure(error.code or 500)


def render_failure(status: int) -> ResponseReturnValue:
    # The sidebar reads the administrator's row, which may be unavailable now.
    g.admin = None
    message = gettext("Nothing was saved. Try again in a moment.")
    return render_error(status, gettext("Something went wrong"), message)


def handle_database_outage(error: exc.SQLAlchemyError) -> ResponseReturnValue:
    current_app.logger.error("The database is unavailable: %s", error)
    return render_failure(503)


def register_error_pages(blueprint: Blueprint) -> None:
    blueprint.register_error_handler(DomainError, handle_domain_error)
    blueprint.register_error_handler(HTTPException, handle_http_error)
    blueprint.register_error_handler(exc.OperationalError, handle_database_outage)
    blueprint.register_error_handler(exc.TimeoutError, handle_database_outage)
