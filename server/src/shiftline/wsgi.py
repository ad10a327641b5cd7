"""The production application, which gunicorn, Celery and the `flask` command load."""

from shiftline.app import create_app
from shiftline.core.config import load_production_settings
from shiftline.core.logs import configure_logging

configure_logging()
app = create_app(load_production_settings())
