from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from threading import Barrier
from typing import Any, TypeVar

from flask import has_app_context
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from shiftline.core.database import db

ResultT = TypeVar("ResultT")


class ApiClient(FlaskClient):
    """Gives each request its own application context and database session, as a server does."""

    token: str

    def open(self, *args: Any, **kwargs: Any) -> TestResponse:
        if has_app_context():
            db.session.commit()
        response = Context().run(super().open, *args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response


def run_concurrently(call_count: int, function: Callable[[int], ResultT]) -> list[ResultT]:
    """Call `function(index)` from `call_count` threads that start together."""
    barrier = Barrier(call_count)

    def wait_and_call(index: int) -> ResultT:
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(wait_and_call, range(call_count)))
