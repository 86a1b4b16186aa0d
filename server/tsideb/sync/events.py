"""The devices' socket namespace. Devices only listen."""

from flask_socketio import join_room

from tsideb.auth.access import authenticate_device, get_socket_token
from tsideb.auth.tokens import DeviceClaims
from tsideb.error_handlers import refuse_connection_on_error
from tsideb.extensions import socketio
from tsideb.sync.live import get_room_name


def register_device_events() -> None:
    socketio.on_event("connect", connect_device)


def connect_device(auth: object = None) -> None:
    with refuse_connection_on_error():
        claims = DeviceClaims.decode_token(get_socket_token(auth))
        authenticate_device(claims)
    join_room(get_room_name(claims.device_id))
