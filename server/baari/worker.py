"""Celery entry point: `celery -A baari.worker worker` and `celery -A baari.worker beat`."""

from celery.signals import setup_logging

from baari.production import create_production_app

celery = create_production_app().extensions["celery"]


@setup_logging.connect
def keep_log_configuration(**_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""
