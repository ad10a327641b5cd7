"""The redirects and generic pages that the routes share."""

from urllib.parse import urlsplit

from flask import flash, redirect, render_template, request, url_for
from flask_babel import gettext
from werkzeug import Response

from shiftline.core.transaction import commit_transaction

GET_AND_POST = ["GET", "POST"]

PageResult = Response | str


def get_local_path(path: str | None) -> str:
    """Return `path` if it is inside the back office, so that a link cannot redirect elsewhere."""
    home_path = url_for("admin.overview.show_overview")
    is_local = path and path.startswith(home_path) and path.isprintable()
    return path.rstrip("?") if path and is_local else home_path


def get_referrer_path() -> str:
    """Return the page whose button was pressed."""
    referrer = urlsplit(request.referrer or "")
    return get_local_path(f"{referrer.path}?{referrer.query}")


def commit_and_redirect(url: str, message: str | None = None) -> Response:
    commit_transaction()
    if message:
        flash(message, "success")
    return redirect(url, 303)


def commit_save(url: str, name: str) -> Response:
    """Redirect to `url`, or to the empty form if "Save and add another" was pressed."""
    if "add_another" in request.form:
        url = request.path
    return commit_and_redirect(url, gettext("“%(name)s” is saved.", name=name))


def commit_deletion(url: str, name: str) -> Response:
    return commit_and_redirect(url, gettext("“%(name)s” is deleted.", name=name))


def render_form_page(
    form: object,
    title: str,
    list_url: str,
    delete_url: str | None = None,
    *,
    can_add_another: bool = False,
) -> str:
    return render_template(
        "admin/form.html",
        form=form,
        title=title,
        list_url=list_url,
        delete_url=delete_url,
        can_add_another=can_add_another,
    )
