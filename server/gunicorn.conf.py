worker_class = "gevent"
worker_connections = 10_000
# Open WebSockets hold a stopping worker for this long; clients then reconnect.
graceful_timeout = 10
