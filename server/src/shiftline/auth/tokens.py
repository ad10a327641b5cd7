"""The signed tokens that refer to sessions."""

from collections.abc import Callable
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from flask import Flask, current_app
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from shiftline.auth.models import AuthSession
from shiftline.core.errors import UnauthenticatedError

CACHED_TOKEN_COUNT = 10_000
# PyJWT rejects a token that was issued in the future, as by a server whose clock is ahead.
MAX_CLOCK_SKEW = timedelta(days=1)


def read_session_id(token: str) -> UUID:
    return UUID(decode_token(token)["sub"])


def init_tokens(app: Flask) -> None:
    app.config.update(
        JWT_DECODE_LEEWAY=MAX_CLOCK_SKEW, JWT_ENCODE_NBF=False, JWT_COOKIE_CSRF_PROTECT=False
    )
    JWTManager(app)
    # A token has no expiry, so the result depends only on its text and this application's key.
    app.extensions["token_decoder"] = lru_cache(CACHED_TOKEN_COUNT)(read_session_id)


def encode_session_token(session: AuthSession) -> str:
    # The session row holds the expiry, so that it is compared with the injected clock.
    token: str = create_access_token(identity=str(session.id), expires_delta=False)
    return token


def decode_session_token(token: str) -> UUID:
    """Return the session's ID. `authenticate_session` checks that the session is still valid."""
    decode: Callable[[str], UUID] = current_app.extensions["token_decoder"]
    try:
        return decode(token)
    except (PyJWTError, JWTExtendedException, ValueError):
        raise UnauthenticatedError("unauthenticated", "The token is missing or invalid") from None
