"""The Celery entry point: `celery --app shiftline.worker worker --beat`."""

from shiftline.app import create_app

celery = create_app().extensions["celery"]
