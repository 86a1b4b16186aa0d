"""gunicorn reads this file from its working directory."""

worker_class = "gevent"
# Each device holds one socket and one HTTP connection.
worker_connections = 4000
# Longer than a proxy's idle timeout, so that the proxy never reuses a connection as it closes.
keepalive = 130
# Sockets never end by themselves, so a restart always waits this long.
graceful_timeout = 5
# Its default path is the same for every instance on a host.
control_socket_disable = True
