"""Who may use the back office. The signed cookie holds only the ID of a revocable session."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from flask import g, redirect, request, session, url_for
from flask_wtf import CSRFProtect
from werkzeug import Response

from shiftline.auth.sessions import authenticate_session, create_session, revoke_session
from shiftline.core.clock import get_current_time
from shiftline.core.errors import UnauthenticatedError
from shiftline.core.uploads import MAX_UPLOAD_BYTES
from shiftline.employees.models import Employee, Role

SESSION_LIFETIME = timedelta(hours=12)
SESSION_KEY = "session_id"
FORM_OVERHEAD_BYTES = 1024 * 1024

PUBLIC_ENDPOINTS = {"admin.session.sign_in", "admin.session.set_language"}
TEMPORARY_PASSWORD_ENDPOINTS = {"admin.session.change_password", "admin.session.sign_out"}

csrf = CSRFProtect()


def get_admin() -> Employee:
    admin: Employee = g.admin
    return admin


def find_admin() -> Employee | None:
    with suppress(KeyError, UnauthenticatedError):
        employee = authenticate_session(UUID(session[SESSION_KEY]), get_current_time())
        if employee.role is Role.ADMIN:
            return employee
    return None


def authorize_request() -> Response | None:
    """Runs before every page, so a new route is protected unless it is listed as public."""
    if request.endpoint == "admin.static":
        return None
    g.admin = find_admin()
    if request.endpoint not in PUBLIC_ENDPOINTS:
        if g.admin is None:
            next_path = request.full_path.rstrip("?") if request.method == "GET" else None
            return redirect(url_for("admin.session.sign_in", next=next_path))
        if g.admin.must_change_password and request.endpoint not in TEMPORARY_PASSWORD_ENDPOINTS:
            return redirect(url_for("admin.session.change_password"))
        request.max_content_length = MAX_UPLOAD_BYTES + FORM_OVERHEAD_BYTES
    csrf.protect()
    return None


def start_session(admin: Employee, now: datetime) -> None:
    session.pop("csrf_token", None)
    session[SESSION_KEY] = str(create_session(admin, now, SESSION_LIFETIME).id)


def end_session() -> None:
    revoke_session(UUID(session.pop(SESSION_KEY)))
