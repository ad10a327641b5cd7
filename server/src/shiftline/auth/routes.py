from datetime import datetime

from apiflask import APIBlueprint

from shiftline.auth import service
from shiftline.auth.routing import get_session_id, route, store_language
from shiftline.auth.schemas import LoginBody, LoginResponse, PasswordChangeBody
from shiftline.auth.sessions import create_session, revoke_session
from shiftline.auth.tokens import encode_session_token
from shiftline.core.clock import get_current_time
from shiftline.core.rate_limits import limit_sign_in_rate
from shiftline.core.routing import public_route
from shiftline.employees.models import Employee
from shiftline.employees.schemas import Profile

blueprint = APIBlueprint("auth", __name__)


def start_session(employee: Employee, now: datetime) -> LoginResponse:
    session = create_session(employee, now)
    return LoginResponse(
        token=encode_session_token(session),
        expires_at=session.expires_at,
        profile=Profile.model_validate(employee),
    )


@public_route(blueprint, "POST", "/auth/login", errors=[401, 429])
def sign_in(body: LoginBody) -> LoginResponse:
    """Exchange a company code, account and password for a session token."""
    limit_sign_in_rate()
    now = get_current_time()
    employee = service.verify_credentials(body.company_code, body.account, body.password, now)
    store_language(employee)
    return start_session(employee, now)


@route(blueprint, "POST", "/auth/logout", allow_temporary_password=True)
def sign_out(actor: Employee) -> None:
    """Revoke the caller's session."""
    revoke_session(get_session_id())


@route(blueprint, "POST", "/auth/password", allow_temporary_password=True)
def change_password(actor: Employee, body: PasswordChangeBody) -> LoginResponse:
    """Change the password, revoke every session and start a new one."""
    now = get_current_time()
    service.change_password(actor, body.current_password, body.new_password, now)
    return start_session(actor, now)


@route(blueprint, "GET", "/me", allow_temporary_password=True)
def get_profile(actor: Employee) -> Profile:
    """Return the caller's profile."""
    return Profile.model_validate(actor)
