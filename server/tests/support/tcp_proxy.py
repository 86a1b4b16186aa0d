"""A proxy in front of PostgreSQL or Redis. Stopping it is what their restart looks like to the server."""

import select
import socket
import threading
from contextlib import contextmanager, suppress

from sqlalchemy import make_url

from tests.support.services import open_listener


class TcpProxy:
    def __init__(self, target_url, default_port):
        target = make_url(target_url)
        self.target_address = (target.host, target.port or default_port)
        self.listener = open_listener()
        self.connections = []
        self.is_available = True
        proxied = target.set(host="127.0.0.1", port=self.listener.getsockname()[1])
        self.url = proxied.render_as_string(hide_password=False)
        threading.Thread(target=self.accept_connections, daemon=True).start()

    @contextmanager
    def simulate_outage(self):
        self.is_available = False
        self.drop_connections()
        try:
            yield
        finally:
            self.is_available = True

    def drop_connections(self):
        while self.connections:
            with suppress(OSError):
                self.connections.pop().shutdown(socket.SHUT_RDWR)

    def close(self):
        self.connections.append(self.listener)
        self.drop_connections()
        self.listener.close()

    def accept_connections(self):
        with suppress(OSError):
            while True:
                connection, _ = self.listener.accept()
                self.connections.append(connection)
                threading.Thread(target=self.relay_bytes, args=[connection], daemon=True).start()

    def relay_bytes(self, client):
        with suppress(OSError), client, socket.create_connection(self.target_address) as server:
            while self.is_available:
                source = select.select([client, server], [], [])[0][0]
                data = source.recv(65536)
                if not data:
                    return
                (server if source is client else client).sendall(data)
