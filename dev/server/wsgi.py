"""Development API entry point: `npm run dev:api`."""

from baari.feed.listener import start_feed_listener
from dev.server.app import create_dev_app

app = create_dev_app()
start_feed_listener(app)
