import secrets
from typing import Literal

from apiflask import APIBlueprint
from flask import Response, render_template, request
from pydantic import TypeAdapter, ValidationError

from shiftline.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPassword
from shiftline.core.background import queue_task
from shiftline.core.clock import get_current_time
from shiftline.core.errors import ConflictError
from shiftline.core.mail import is_mail_configured
from shiftline.core.rate_limits import limit_password_reset_rate
from shiftline.core.routing import public_route
from shiftline.core.transaction import transaction
from shiftline.employees.models import Employee, Language
from shiftline.password_reset import service
from shiftline.password_reset.schemas import PasswordResetBody
from shiftline.password_reset.tasks import send_reset_link
from shiftline.password_reset.texts import RESET_TEXTS

PageState = Literal["form", "invalidLength", "mismatch", "success", "expired"]

PAGE_STATUSES: dict[PageState, int] = {
    "form": 200,
    "invalidLength": 422,
    "mismatch": 422,
    "success": 200,
    "expired": 410,
}

blueprint = APIBlueprint("password_reset", __name__, template_folder="templates")


@public_route(blueprint, "POST", "/auth/password-reset", errors=[409, 429])
def request_reset_link(body: PasswordResetBody) -> None:
    """Mail a reset link. The response is the same whether or not the account exists."""
    limit_password_reset_rate()
    if not is_mail_configured():
        raise ConflictError("mailNotConfigured", "MAIL_SERVER is not set on this server")
    queue_task(send_reset_link, body.company_code, body.account)


def get_browser_language() -> Language:
    is_chinese = (request.accept_languages.best or "").lower().startswith("zh")
    return Language.TRADITIONAL_CHINESE if is_chinese else Language.ENGLISH


def render_page(state: PageState, employee: Employee | None) -> Response:
    language = employee.language if employee else get_browser_language()
    style_nonce = secrets.token_urlsafe()
    html = render_template(
        "password_reset.html",
        state=state,
        account=employee.account if employee else None,
        language=language,
        text=RESET_TEXTS[language],
        limits={"min_length": MIN_PASSWORD_LENGTH, "max_length": MAX_PASSWORD_LENGTH},
        style_nonce=style_nonce,
    )
    headers = {
        "Content-Security-Policy": (
            f"default-src 'none'; style-src 'nonce-{style_nonce}'; "
            "form-action 'self'; frame-ancestors 'none'"
        ),
        # The URL holds the token.
        "Referrer-Policy": "no-referrer",
    }
    return Response(html, PAGE_STATUSES[state], headers, mimetype="text/html")


def submit_password(employee: Employee) -> PageState:
    try:
        password = TypeAdapter(NewPassword).validate_python(request.form.get("password"))
    except ValidationError:
        return "invalidLength"
    if password != request.form.get("confirmation"):
        return "mismatch"
    return "success" if service.reset_password(employee, password) else "expired"


@blueprint.route("/password-reset/<token>", methods=["GET", "POST"])
@blueprint.doc(hide=True)
def handle_reset_page(token: str) -> Response:
    """A GET leaves the link valid, because mail scanners open links."""
    with transaction():
        employee = service.find_employee_by_token(token, get_current_time())
        if employee is None:
            return render_page("expired", None)
        state = submit_password(employee) if request.method == "POST" else "form"
        return render_page(state, employee)
