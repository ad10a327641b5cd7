"""The Celery entry point: `celery --app shiftline.worker worker --beat`."""

from shiftline.wsgi import app

celery = app.extensions["celery"]
