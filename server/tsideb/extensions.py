"""Flask extensions and shared clients, which `create_app` configures."""

from flask import current_app
from flask_mail import Mail
from flask_socketio import SocketIO
from redis import Redis

mail = Mail()
socketio = SocketIO()


def get_redis() -> Redis:
    client: Redis = current_app.extensions["redis"]
    return client
