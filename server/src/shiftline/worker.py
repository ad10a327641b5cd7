"""The Celery entry point: `celery --app shiftline.worker worker --beat`."""

from shiftline import wsgi

app = wsgi.app.extensions["celery"]
