"""Development Celery entry point: `npm run dev:worker`."""

from dev.server.app import create_dev_app

celery = create_dev_app().extensions["celery"]
