"""The development server: creates and migrates the database, seeds it once, and serves the API."""

from gevent import monkey

monkey.patch_all()

# ruff: noqa: E402
import argparse
import os
import secrets
import sys
import threading
from contextlib import suppress
from datetime import datetime
from pathlib import Path

import flask_migrate
import psycopg
from flask import Flask
from pydantic import SecretStr

import dev_routes
import mail_inbox
from adjustable_clock import AdjustableClock
from databases import get_database_url, prepare_database
from preview_origin import allow_preview_origin
from seed import seed_database
from shiftline.app import create_app
from shiftline.assistant.intents.cache import get_intent_model
from shiftline.core.config import Settings

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
CACHE_DIRECTORY = DATA_DIRECTORY / "cache"
HOST = "127.0.0.1"


def load_secret_key() -> SecretStr:
    """The key is kept in a file, so that sessions survive a restart."""
    path = DATA_DIRECTORY / "secret-key"
    if not path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        path.write_text(secrets.token_hex())
    return SecretStr(path.read_text())


def create_dev_app(database_url: str, port: int) -> Flask:
    settings = Settings(
        database_url=database_url,
        secret_key=load_secret_key(),
        session_cookie_secure=False,
        upload_directory=DATA_DIRECTORY / "uploads",
        cache_directory=CACHE_DIRECTORY,
        # Tests and load tools send many calls from a few accounts.
        employee_calls_per_minute=1_000_000,
        mail_server=HOST,
        mail_port=mail_inbox.start_mail_server(HOST),
        mail_encryption="none",
        mail_sender="Shiftline <shiftline@example.com>",
        public_url=f"http://{HOST}:{port}",
    )
    app = create_app(settings, AdjustableClock())
    app.register_blueprint(dev_routes.blueprint)
    app.register_blueprint(mail_inbox.blueprint)
    allow_preview_origin(app)
    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument(
        "--now", type=datetime.fromisoformat, help="start the clock at this time, with an offset"
    )
    arguments = parser.parse_args()
    port = int(os.environ.get("API_PORT") or 8000)

    database_url = get_database_url()
    try:
        prepare_database(database_url, reset=arguments.reset)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not available (start it, or set DATABASE_URL): {reason}")

    # Train while the seed runs, so that the first question does not wait.
    threading.Thread(target=get_intent_model, args=[CACHE_DIRECTORY], daemon=True).start()
    app = create_dev_app(database_url, port)
    app.extensions["clock"].set(arguments.now)
    with app.app_context():
        flask_migrate.upgrade()
        seed_database(app.extensions["clock"]())

    print(f"Shiftline API: http://{HOST}:{port}", flush=True)
    try:
        with suppress(KeyboardInterrupt):
            app.extensions["socketio"].run(app, HOST, port)
    except OSError as error:
        sys.exit(f"Cannot listen on {HOST}:{port} (set API_PORT): {error.strerror}")


if __name__ == "__main__":
    main()
