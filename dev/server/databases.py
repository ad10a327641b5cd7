"""Creates the databases of the development server and the benchmarks."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///shiftline_dev"
CONNECTION_TIMEOUT_SECONDS = 5


def get_database_url(name_suffix: str = "") -> str:
    """Return `DATABASE_URL` with `name_suffix` appended to the database name."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def prepare_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database if it is missing. `reset` drops it first."""
    name = make_url(database_url).database or ""
    identifier = sql.Identifier(name)
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECTION_TIMEOUT_SECONDS
    ) as connection:
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
