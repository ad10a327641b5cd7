import signal
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import psycopg
import pytest
import requests

from tests.interop.support.phone import Phone
from tests.interop.support.processes import wait_until
from tests.support.builders import create_employee

PHONE_COUNT = 120
CLIENT_COUNT = 8
PUNCH_COUNT_BEFORE_FAULT = 40


class PunchBurst:
    """Each phone repeats its punch, with the same idempotency key, until it is acknowledged."""

    def __init__(self) -> None:
        self.acknowledged_ids: list[str] = []
        self.failure_count = 0

    def attempt_punch(self, phone: Phone) -> bool:
        try:
            punch = phone.record_punch(headers={"Idempotency-Key": "clock-in"})
        except requests.RequestException as error:
            if error.response is not None and error.response.status_code != 503:
                raise
            self.failure_count += 1
            return False
        self.acknowledged_ids.append(punch["id"])
        return True

    def send_punch(self, phone: Phone) -> None:
        wait_until(lambda: self.attempt_punch(phone))


def is_any_query_blocked(connection: psycopg.Connection) -> bool:
    return connection.execute("SELECT 1 FROM pg_locks WHERE NOT granted").rowcount > 0


@pytest.fixture
def run_burst(company, create_phone, settings):
    employees = [create_employee(company) for _ in range(PHONE_COUNT)]
    phones = [create_phone(employee) for employee in employees]

    def run_with_fault(cause_fault: Callable[[], None]) -> PunchBurst:
        burst = PunchBurst()
        with (
            ThreadPoolExecutor(CLIENT_COUNT) as executor,
            closing(psycopg.connect(settings.database_url)) as connection,
        ):
            # The lock keeps the first punch in its transaction, so the fault always interrupts one.
            connection.execute("SELECT FROM employees WHERE id = %s FOR UPDATE", [employees[0].id])
            futures = [executor.submit(burst.send_punch, phone) for phone in phones]
            wait_until(lambda: is_any_query_blocked(connection))
            wait_until(lambda: len(burst.acknowledged_ids) >= PUNCH_COUNT_BEFORE_FAULT)
            cause_fault()
        for future in futures:
            future.result()
        return burst

    return run_with_fault


def assert_stored_exactly_once(burst: PunchBurst, database_url: str) -> None:
    with psycopg.connect(database_url) as connection:
        stored_ids = [str(row[0]) for row in connection.execute("SELECT id FROM punches")]
    assert burst.failure_count > 0
    assert len(stored_ids) == PHONE_COUNT
    assert sorted(stored_ids) == sorted(burst.acknowledged_ids)


def test_punches_survive_killed_workers(run_burst, gunicorn, settings):
    burst = run_burst(gunicorn.kill_workers)

    assert_stored_exactly_once(burst, settings.database_url)


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGQUIT], ids=["shutdown", "crash"])
def test_punches_survive_a_postgresql_restart(
    run_burst, restartable_postgres, settings, stop_signal
):
    def restart_postgres() -> None:
        restartable_postgres.stop(stop_signal)
        restartable_postgres.start()

    burst = run_burst(restart_postgres)

    assert_stored_exactly_once(burst, settings.database_url)
