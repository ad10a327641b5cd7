"""Every test in this directory runs on services that it starts, never on the machine's own."""

import secrets
from collections.abc import Callable, Iterator
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from shiftline.core.config import Settings
from shiftline.core.database import db
from shiftline.employees.models import Employee
from tests.interop.support.phone import Phone
from tests.interop.support.services import (
    CeleryService,
    GunicornService,
    PostgresService,
    RedisService,
    SmtpService,
)
from tests.support.network import LOOPBACK_ADDRESS


@pytest.fixture(scope="session")
def postgres() -> Iterator[PostgresService]:
    # pytest's temporary directory is closed to the user that PostgreSQL runs as.
    with TemporaryDirectory() as directory, PostgresService(Path(directory)) as service:
        service.execute_statement("CREATE USER shiftline")
        yield service


@pytest.fixture(scope="session")
def settings(settings: Settings, postgres: PostgresService) -> Settings:
    """The in-process application builds records in the database that gunicorn serves."""
    overrides = {
        "database_url": postgres.recreate_database("shiftline"),
        "secret_key": secrets.token_hex(),
    }
    return Settings(**dict(settings) | overrides)


@pytest.fixture
def restartable_postgres(app, postgres: PostgresService) -> Iterator[PostgresService]:
    """PostgreSQL for a test that stops it."""
    yield postgres
    if not postgres.is_ready():
        postgres.start()
    db.session().invalidate()
    db.engine.dispose()


@pytest.fixture
def redis(tmp_path: Path) -> Iterator[RedisService]:
    with RedisService(tmp_path) as service:
        yield service


@pytest.fixture
def smtp() -> Iterator[SmtpService]:
    service = SmtpService()
    service.start()
    yield service
    service.stop()


@pytest.fixture
def environment(app, settings: Settings, redis: RedisService, smtp: SmtpService) -> dict[str, str]:
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": redis.url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "MAIL_SERVER": LOOPBACK_ADDRESS,
        "MAIL_PORT": str(smtp.port),
        "MAIL_ENCRYPTION": "none",
        "MAIL_SENDER": str(settings.mail_sender),
        "PUBLIC_URL": str(settings.public_url),
    }


@pytest.fixture
def gunicorn(tmp_path: Path, environment: dict[str, str]) -> Iterator[GunicornService]:
    with GunicornService(tmp_path, environment) as service:
        yield service


@pytest.fixture
def celery(tmp_path: Path, environment: dict[str, str]) -> Iterator[CeleryService]:
    with CeleryService(tmp_path, environment) as service:
        yield service


@pytest.fixture
def create_phone(gunicorn: GunicornService, sign_in) -> Callable[[Employee], Phone]:
    """Return a signed-in phone for an employee."""
    return lambda employee: Phone(gunicorn.url, sign_in(employee).token)
