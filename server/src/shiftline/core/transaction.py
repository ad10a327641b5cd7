"""The one place that commits. API routes and Celery tasks already run inside `transaction`."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from shiftline.core.database import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Queue a side effect. A rollback drops it, and its failure is only logged."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    """Commit, return the connection to the pool, then run the queued side effects."""
    db.session.commit()
    for callback in db.session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("An after-commit callback failed; the transaction is committed")


@contextmanager
def transaction(*, autocommit: bool = False) -> Iterator[None]:
    """Commit when the block ends, or roll back when it raises.

    `autocommit` saves the round trips of BEGIN and COMMIT, for a block that needs no rollback,
    no lock and no SET LOCAL. Each statement has its own snapshot either way.
    """
    try:
        if autocommit:
            db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        yield
        commit_transaction()
    except BaseException:
        db.session.info.pop(CALLBACKS_KEY, None)
        db.session.rollback()
        raise
