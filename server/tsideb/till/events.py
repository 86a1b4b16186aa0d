"""The tills' socket namespace. A till can send sales and receives only their acknowledgements."""

import logging
from collections.abc import Callable

from flask import current_app, request, session
from flask.ctx import AppContext
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from tsideb.auth.access import authenticate_device, get_socket_token
from tsideb.auth.tokens import TillClaims
from tsideb.clock import SECOND_MS
from tsideb.error_handlers import convert_exception, refuse_connection_on_error
from tsideb.errors import ApiError, ErrorResponse, convert_validation_error
from tsideb.extensions import socketio
from tsideb.till import status
from tsideb.till.sales import record_sale
from tsideb.till.schemas import TillSale

NAMESPACE = "/till"

logger = logging.getLogger(__name__)


def register_till_events() -> None:
    socketio.on_event("connect", connect_till, NAMESPACE)
    socketio.on_event("disconnect", disconnect_till, NAMESPACE)
    socketio.on_event("sale", receive_sale, NAMESPACE)


def connect_till(auth: object = None) -> None:
    with refuse_connection_on_error():
        claims = TillClaims.decode_token(get_socket_token(auth))
        authenticate_device(claims)
        status.mark_connected(claims, _get_socket_id())
    session["claims"] = claims
    socketio.start_background_task(_send_heartbeats, current_app.app_context, claims, _get_socket_id())


def disconnect_till(_reason: object = None) -> None:
    status.mark_disconnected(session["claims"], _get_socket_id())


def receive_sale(message: object = None, *_extra_arguments: object) -> dict[str, object]:
    """The return value is the acknowledgement, so it is sent after the commit."""
    try:
        authenticate_device(session["claims"])
        return record_sale(session["claims"], _parse_sale(message)).model_dump(mode="json")
    except Exception as error:
        return ErrorResponse(error=convert_exception(error).body).model_dump(mode="json")


def _parse_sale(message: object) -> TillSale:
    try:
        return TillSale.model_validate(message)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def _send_heartbeats(create_context: Callable[[], AppContext], claims: TillClaims, socket_id: str) -> None:
    """Refresh the till's last-seen time while its socket is open, and close the socket once it is revoked."""
    while True:
        socketio.sleep(status.HEARTBEAT_INTERVAL_MS // SECOND_MS)
        if not socketio.server.manager.is_connected(socket_id, NAMESPACE):
            return
        try:
            with create_context():
                authenticate_device(claims)
        except ApiError:
            socketio.server.disconnect(socket_id, NAMESPACE)
        except SQLAlchemyError:
            logger.exception("heartbeat of till %s failed", claims.device_id)


def _get_socket_id() -> str:
    # Flask-SocketIO adds `sid` to the request.
    return str(vars(request)["sid"])
