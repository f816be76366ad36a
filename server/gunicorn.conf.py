"""Set the address with --bind and the number of processes with WEB_CONCURRENCY."""

from gunicorn.config import Config
from gunicorn.glogging import Logger

from baari.core.logs import configure_logging


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        configure_logging()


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
