"""The development application for `flask --app dev/server/cli.py COMMAND`. It needs no Redis."""

import os

from databases import get_database_url
from main import create_dev_app

app = create_dev_app(get_database_url(), int(os.environ.get("API_PORT") or 8000))
