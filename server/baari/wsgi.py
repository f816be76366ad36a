"""API entry point: `gunicorn baari.wsgi:app`."""

from baari.feed.listener import start_feed_listener
from baari.production import create_production_app

app = create_production_app()
start_feed_listener(app)
