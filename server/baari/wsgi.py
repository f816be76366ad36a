"""API entry point: `gunicorn baari.wsgi:app`."""

import gc

from baari.feed.listener import start_feed_listener
from baari.production import create_production_app

app = create_production_app()
start_feed_listener(app)
# Spares each full garbage collection a scan of everything that was imported.
gc.collect()
gc.freeze()
# The default of 700 starts several collections within one day list.
gc.set_threshold(10_000)
