import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import pytest
import requests
from sqlalchemy import text

from shiftline.core.database import db
from tests.interop.support.phone import LATITUDE, LONGITUDE, Phone
from tests.interop.support.processes import WAIT_TIMEOUT_SECONDS
from tests.support.builders import PASSWORD


@contextmanager
def alter_table(name: str, change: str, reversal: str) -> Iterator[None]:
    db.session.execute(text(f"ALTER TABLE {name} {change}"))
    db.session.commit()
    try:
        yield
    finally:
        db.session.execute(text(f"ALTER TABLE {name} {reversal}"))
        db.session.commit()


def reject_inserts(table_name: str):
    return alter_table(
        table_name, "ADD CONSTRAINT rejected CHECK (false) NOT VALID", "DROP CONSTRAINT rejected"
    )


def test_gunicorn_exits_with_a_weak_secret_key(environment, tmp_path):
    command = [sys.executable, "-m", "gunicorn", "--config=python:shiftline.gunicorn_config"]

    result = subprocess.run(
        [*command, "--bind=127.0.0.1:0"],
        env=environment | {"SECRET_KEY": "x" * 64},
        cwd=tmp_path,
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr


def test_forwarded_scheme_is_ignored_by_default(gunicorn):
    headers = {"X-Forwarded-Proto": "https"}

    response = Phone(gunicorn.url).send_request(
        "GET", "/admin", headers=headers, allow_redirects=False
    )

    assert response.headers["Location"] == f"{gunicorn.url}/admin/"


def test_log_of_failed_calls_holds_no_secret(gunicorn, employee):
    phone, reset_token = Phone(gunicorn.url), secrets.token_urlsafe()
    phone.sign_in(employee.company.code, employee.account, PASSWORD)

    with reject_inserts("auth_sessions"), pytest.raises(requests.HTTPError, match="500"):
        phone.sign_in(employee.company.code, employee.account, PASSWORD)
    with reject_inserts("punches"), pytest.raises(requests.HTTPError, match="500"):
        phone.record_punch()
    with alter_table("password_resets", "RENAME token_hash TO x", "RENAME x TO token_hash"):
        phone.send_request("POST", f"/password-reset/{reset_token}", data={"password": PASSWORD})

    log = gunicorn.read_log()
    secret_values = [PASSWORD, phone.token, reset_token, str(LATITUDE), str(LONGITUDE)]
    assert log.count("Exception on") == 3
    assert [value for value in secret_values if value in log] == []
