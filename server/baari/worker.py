"""Celery entry point: `celery -A baari.worker worker` and `celery -A baari.worker beat`."""

from baari.production import create_production_app

celery = create_production_app().extensions["celery"]
