from contextlib import suppress
from unittest.mock import Mock

from shiftline.core.database import db
from shiftline.core.transaction import run_after_commit, transaction


def test_callback_runs_after_the_commit(company):
    open_transaction_flags = []

    with transaction():
        company.name = "Renamed"
        run_after_commit(lambda: open_transaction_flags.append(db.session().in_transaction()))

    assert open_transaction_flags == [False]


def test_rollback_drops_callbacks(app):
    callback = Mock()
    with suppress(ValueError), transaction():
        run_after_commit(callback)
        raise ValueError

    with transaction():
        pass

    callback.assert_not_called()


def test_failed_callback_does_not_stop_the_next(app):
    callback = Mock()

    with transaction():
        run_after_commit(Mock(side_effect=ConnectionError))
        run_after_commit(callback)

    callback.assert_called_once()


def test_autocommit_does_not_apply_to_the_next_transaction(company):
    with transaction(autocommit=True):
        db.session.refresh(company)

    with suppress(ValueError), transaction():
        company.name = "Renamed"
        db.session.flush()
        raise ValueError

    assert company.name != "Renamed"
