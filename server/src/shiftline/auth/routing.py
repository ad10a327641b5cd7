"""The decorator of every route that needs a signed-in employee."""

from collections.abc import Callable, Collection
from functools import partial
from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request

from shiftline.auth.sessions import authenticate_session
from shiftline.auth.tokens import decode_session_token
from shiftline.core.clock import get_current_time
from shiftline.core.database import db
from shiftline.core.errors import ForbiddenError
from shiftline.core.idempotency import respond_once
from shiftline.core.rate_limits import limit_employee_rate
from shiftline.core.routing import Handler, Method, ViewT, public_route
from shiftline.core.transaction import commit_transaction
from shiftline.employees.models import Employee, Language, Role

LANGUAGES = {language.value: language for language in Language}


def get_session_id() -> UUID:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return decode_session_token(token if scheme.lower() == "bearer" else "")


def store_language(actor: Employee) -> None:
    language = LANGUAGES.get(request.headers.get("Accept-Language", ""))
    if language is not None and language is not actor.language:
        actor.language = language


def route(
    blueprint: APIBlueprint,
    method: Method,
    path: str,
    *,
    roles: Collection[Role] = tuple(Role),
    status: int = 200,
    errors: Collection[int] = (),
    allow_temporary_password: bool = False,
    supports_idempotency_key: bool = False,
    autocommit: bool = False,
) -> Callable[[ViewT], ViewT]:
    """Like `public_route`, and pass the signed-in employee to the view as `actor`.

    A route honors the `Idempotency-Key` header if `status` is 201 or `supports_idempotency_key`
    is set.
    """
    is_idempotent = status == 201 or supports_idempotency_key

    def authorize_request(handler: Handler, path_arguments: dict[str, Any]) -> Response:
        now = get_current_time()
        actor = authenticate_session(get_session_id(), now)
        limit_employee_rate(actor.id, now)
        if actor.must_change_password and not allow_temporary_password:
            raise ForbiddenError("The temporary password must be changed", "passwordChangeRequired")
        if actor.role not in roles:
            raise ForbiddenError(f"Role {actor.role} may not call {method} {path}")
        store_language(actor)
        if db.session.is_modified(actor):
            # Releases the actor's row lock, because the company must be locked first.
            commit_transaction()
        respond = partial(handler, actor=actor, **path_arguments)
        return respond_once(actor.id, now, respond) if is_idempotent else respond()

    statuses = {401, 403, 429, *errors, *([409, 422] if is_idempotent else [])}
    return public_route(
        blueprint,
        method,
        path,
        status=status,
        errors=statuses,
        guard=authorize_request,
        autocommit=autocommit,
    )
