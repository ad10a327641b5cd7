"""Interleaves a second transaction with the test's own, in a deterministic order."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor, wait
from typing import TypeVar

from flask import Flask
from sqlalchemy import text

from shiftline.core.database import db
from shiftline.core.scope import get_company_scope, set_company_scope

POLL_INTERVAL_SECONDS = 0.01
IS_BLOCKING_ANOTHER_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)

ResultT = TypeVar("ResultT")


def run_in_second_transaction(
    app: Flask,
    operation: Callable[[], ResultT],
    before_commit: Callable[[], object] = lambda: None,
) -> ResultT:
    """Commit the test's transaction once `operation` has finished or is waiting for its lock.

    `before_commit` runs in the test's transaction at that point.
    """
    company_id = get_company_scope()

    def run_and_commit() -> ResultT:
        with app.app_context():
            set_company_scope(company_id)
            result = operation()
            db.session.commit()
            return result

    db.session.flush()
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(run_and_commit)
        try:
            while not future.done() and not db.session.scalar(IS_BLOCKING_ANOTHER_TRANSACTION):
                wait([future], POLL_INTERVAL_SECONDS)
            before_commit()
            db.session.commit()
        finally:
            # After an error, this releases the locks that `operation` is waiting for.
            db.session.rollback()
    db.session.expire_all()
    return future.result()
