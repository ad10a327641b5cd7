"""Limits how long a request waits for PostgreSQL to answer one statement.

The limit is on the client, because a frozen server does not enforce `statement_timeout`, and its
host still acknowledges packets. Migrations, commands and tasks have no limit.
"""

from contextlib import suppress
from typing import Any, TypeVar

import psycopg
from flask import g, has_request_context
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus

# Shorter than the app's request timeout of 15 s.
DEFAULT_TIMEOUT_SECONDS = 10
CANCEL_TIMEOUT_SECONDS = 1

ResultT = TypeVar("ResultT")


def set_query_timeout(seconds: float) -> None:
    """Replace `DEFAULT_TIMEOUT_SECONDS` for the current request."""
    g.query_timeout_seconds = seconds


def get_query_timeout() -> float | None:
    if not has_request_context():
        return None
    seconds: float = g.get("query_timeout_seconds", DEFAULT_TIMEOUT_SECONDS)
    return seconds


class TimeoutConnection(psycopg.Connection[Any]):
    def wait(
        self, gen: PQGen[ResultT], interval: float = 0.1, timeout: float | None = None
    ) -> ResultT:
        """psycopg calls this for every round trip. A timeout raises `OperationalError`."""
        try:
            return super().wait(gen, interval, get_query_timeout() if timeout is None else timeout)
        except psycopg.OperationalError as error:
            is_active = self.pgconn.transaction_status == TransactionStatus.ACTIVE
            if is_active and error.sqlstate is None:
                self.abort_statement()
            raise

    def abort_statement(self) -> None:
        """Closing alone would leave a backend that waits for a lock in `max_connections`."""
        with suppress(psycopg.Error):
            self.cancel_safe(timeout=CANCEL_TIMEOUT_SECONDS)
        self.close()
