worker_class = "gevent"
worker_connections = 10_000
# Open WebSockets hold a stopping worker for this long; clients then reconnect.
graceful_timeout = 10
# Signals control the server. Several servers on one host would share the default socket path.
control_socket_disable = True
