"""Set the address with --bind and the number of processes with WEB_CONCURRENCY."""

import gc

from gunicorn.config import Config
from gunicorn.glogging import Logger

from baari.core.logs import configure_logging


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        configure_logging()


def pre_fork(_server: object, _worker: object) -> None:
    """A worker's garbage collections then leave the master's pages shared."""
    gc.freeze()


wsgi_app = "baari.wsgi:app"
logger_class = JsonLogger
worker_class = "gevent"
worker_connections = 10_000
# Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
# Open WebSockets hold a stopping worker for this long; clients then reconnect.
graceful_timeout = 10
# Signals control the server. Several servers on one host would share the default socket path.
control_socket_disable = True
# TRUSTED_PROXY_COUNT alone decides which forwarded headers are believed.
forwarded_allow_ips = ""
