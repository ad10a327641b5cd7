import enum
from datetime import datetime
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, event, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from shiftline.core.config import Settings
from shiftline.core.query_timeout import TimeoutConnection

CONNECTION_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 10

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def list_enum_values(enum_type: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            dict[str, Any]: JSONB,
            enum.Enum: Enum(
                enum.Enum, native_enum=False, length=32, values_callable=list_enum_values
            ),
        },
    )


class UuidPrimaryKey:
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def find_migrations_directory() -> Path:
    """The wheel holds the migrations inside the package; a checkout holds them beside `src`."""
    package_directory = Path(__file__).parents[1]
    packaged_directory = package_directory / "migrations"
    if packaged_directory.is_dir():
        return packaged_directory
    return package_directory.parents[1] / "migrations"


def open_connection(cparams: dict[str, Any], **_: object) -> TimeoutConnection:
    return TimeoutConnection.connect(**cparams)


def init_database(app: Flask, settings: Settings) -> None:
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        # An overflow connection is closed after one use, so a burst would start a backend per call.
        "max_overflow": 0,
        "pool_use_lifo": True,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        # Parameters include password hashes and coordinates, which must stay out of logs.
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECTION_TIMEOUT_SECONDS,
            # Ends a connection whose host has stopped acknowledging packets.
            "tcp_user_timeout": CONNECTION_TIMEOUT_SECONDS * 1000,
            "options": "-c timezone=UTC",
        },
    }
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "do_connect", open_connection, named=True)
    Migrate(app, db, directory=str(find_migrations_directory()))
