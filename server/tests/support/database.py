import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///shiftline_dev"


def get_database_url(name_suffix: str = "") -> str:
    """Return `DATABASE_URL` with `name_suffix` appended to the database name."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def create_empty_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    with psycopg.connect(database_url) as connection:
        connection.execute("DROP SCHEMA IF EXISTS public CASCADE; CREATE SCHEMA public")
