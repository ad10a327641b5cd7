import os
import threading
from collections.abc import Callable, Iterator
from datetime import timedelta

import flask_migrate
import pytest
from aiosmtpd.controller import Controller
from flask import Flask, has_request_context
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, text

from shiftline.app import create_app
from shiftline.auth.sessions import create_session
from shiftline.auth.tokens import encode_session_token
from shiftline.core.config import Settings
from shiftline.core.database import Base, db
from shiftline.core.rate_limits import RateLimiter
from shiftline.employees.models import Company, Employee, Role
from tests.support.builders import create_company, create_employee
from tests.support.client import ApiClient
from tests.support.clock import FakeClock
from tests.support.database import create_empty_database, get_database_url
from tests.support.mail import Mailbox, start_smtp_server
from tests.support.network import find_free_port

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")

SignIn = Callable[[Employee], ApiClient]


@pytest.fixture(scope="session")
def smtp_server() -> Iterator[Controller]:
    server = start_smtp_server(Mailbox(), find_free_port())
    yield server
    server.stop()


@pytest.fixture
def mailbox(smtp_server: Controller) -> Mailbox:
    """The mail that the application sends during the test."""
    smtp_server.handler.reset()
    return smtp_server.handler


@pytest.fixture(scope="session")
def settings(tmp_path_factory: pytest.TempPathFactory, smtp_server: Controller) -> Settings:
    worker_name = os.environ.get("PYTEST_XDIST_WORKER")
    return Settings(
        database_url=get_database_url(f"_test_{worker_name}" if worker_name else "_test"),
        secret_key="test-secret-key-with-at-least-32-characters",
        redis_url=None,
        upload_directory=tmp_path_factory.mktemp("uploads"),
        mail_server=smtp_server.hostname,
        mail_port=smtp_server.port,
        mail_encryption="none",
        mail_sender="Shiftline <shiftline@example.com>",
        public_url="https://shiftline.example",
    )


@pytest.fixture(scope="session")
def migrated_app(settings: Settings) -> Flask:
    create_empty_database(settings.database_url)
    app = create_app(settings, FakeClock())
    app.testing = True
    app.test_client_class = ApiClient
    with app.app_context():
        flask_migrate.upgrade()
    return app


def wait_for_long_tasks(app: Flask) -> None:
    """A task that `queue_long_task` started must not write to the next test's tables."""
    for thread in threading.enumerate():
        if thread.name in app.extensions["celery"].tasks:
            thread.join()


@pytest.fixture
def app(migrated_app: Flask) -> Iterator[Flask]:
    """The application with empty tables and an active context, so that `db.session` works."""
    migrated_app.extensions["clock"].reset()
    migrated_app.extensions["rate_limiter"] = RateLimiter()
    with migrated_app.app_context():
        tables = reversed(Base.metadata.sorted_tables)
        db.session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
        db.session.commit()
        yield migrated_app
    wait_for_long_tasks(migrated_app)


@pytest.fixture
def clock(app: Flask) -> FakeClock:
    return app.extensions["clock"]


@pytest.fixture
def statements(app: Flask) -> Iterator[list[str]]:
    """The SQL that requests have run. Clear it before the request under test."""
    recorded: list[str] = []

    def record_statement(statement: str, **_: object) -> None:
        if has_request_context():
            recorded.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
    yield recorded
    event.remove(db.engine, "before_cursor_execute", record_statement)


@pytest.fixture
def company(app: Flask) -> Company:
    return create_company(code="NORTH")


@pytest.fixture
def other_company(app: Flask) -> Company:
    return create_company(code="SOUTH")


@pytest.fixture
def supervisor(company: Company) -> Employee:
    return create_employee(company, Role.SUPERVISOR)


@pytest.fixture
def employee(company: Company, supervisor: Employee) -> Employee:
    return create_employee(company, supervisor=supervisor)


@pytest.fixture
def planner(company: Company) -> Employee:
    return create_employee(company, Role.PLANNER)


@pytest.fixture
def admin(company: Company) -> Employee:
    return create_employee(company, Role.ADMIN)


@pytest.fixture
def client(app: Flask) -> ApiClient:
    """A client with no token."""
    return app.test_client()


@pytest.fixture
def sign_in(app: Flask, clock: FakeClock) -> SignIn:
    """Return a client for an employee. Its session is valid at any time that a test sets."""

    def create_client(employee: Employee) -> ApiClient:
        session = create_session(employee, clock(), lifetime=timedelta(days=36500))
        db.session.commit()
        client = app.test_client()
        client.token = encode_session_token(session)
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        return client

    return create_client


@pytest.fixture
def employee_client(sign_in: SignIn, employee: Employee) -> ApiClient:
    return sign_in(employee)


@pytest.fixture
def supervisor_client(sign_in: SignIn, supervisor: Employee) -> ApiClient:
    return sign_in(supervisor)


@pytest.fixture
def planner_client(sign_in: SignIn, planner: Employee) -> ApiClient:
    return sign_in(planner)


@pytest.fixture
def admin_client(sign_in: SignIn, admin: Employee) -> ApiClient:
    return sign_in(admin)
