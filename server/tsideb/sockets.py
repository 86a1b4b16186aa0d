"""Configures the Socket.IO server for devices and tills."""

import logging
from typing import Literal

from flask import Flask
from gevent.monkey import is_module_patched
from redis import ConnectionPool

from tsideb.config import Config
from tsideb.extensions import socketio
from tsideb.sync.events import register_device_events
from tsideb.till.events import register_till_events

MAX_MESSAGE_BYTES = 1_000_000


def configure_sockets(app: Flask, config: Config) -> None:
    def is_origin_allowed(origin: str | None, environ: dict[str, str] | None = None) -> bool:
        # React Native's WebSocket sends the server's own address as its Origin.
        host = (environ or {}).get("HTTP_HOST")
        return origin in (f"http://{host}", f"https://{host}", *config.cors_origins)

    redis_url = config.redis_url.get_secret_value()
    async_mode: Literal["gevent", "threading"] = "gevent" if is_module_patched("socket") else "threading"
    socketio.init_app(
        app,
        async_mode=async_mode,
        message_queue=redis_url,
        channel=get_channel_name(redis_url),
        transports=["websocket"],
        cors_allowed_origins=is_origin_allowed,
        # Without these, both libraries add handlers that bypass the redacting formatter.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # A till's sales are then stored one at a time, in the order in which it sent them.
        async_handlers=False,
    )
    register_device_events()
    register_till_events()


def get_channel_name(redis_url: str) -> str:
    """Redis pub/sub ignores the database number, so the name has to separate deployments."""
    return f"tsideb-live-{ConnectionPool.from_url(redis_url).connection_kwargs.get('db', 0)}"
