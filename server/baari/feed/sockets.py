"""Socket.IO connections. Each joins its clinic's room and its session's room."""

from uuid import UUID

from flask import Flask
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from sqlalchemy.exc import SQLAlchemyError

from baari.auth.models import SessionScope
from baari.auth.sessions import authenticate_token
from baari.core.errors import DatabaseUnavailableError, UnauthenticatedError

NAMESPACE = "/"
FEED_SCOPES = (SessionScope.FULL, SessionScope.WAITING_ROOM)
SESSION_ROOM_PREFIX = "session:"


def format_clinic_room(clinic_id: UUID | str) -> str:
    return f"clinic:{clinic_id}"


def format_session_room(session_id: UUID | str) -> str:
    return f"{SESSION_ROOM_PREFIX}{session_id}"


def accept_connection(auth: object = None) -> None:
    access_token = auth.get("accessToken") if isinstance(auth, dict) else None
    try:
        actor = authenticate_token(str(access_token))
    except UnauthenticatedError as error:
        raise ConnectionRefusedError(error.code) from None
    except SQLAlchemyError:
        # An unhandled exception would leave the client waiting for an answer.
        raise ConnectionRefusedError(DatabaseUnavailableError.code) from None
    if actor.scope not in FEED_SCOPES:
        raise ConnectionRefusedError(UnauthenticatedError.code)
    join_room(format_session_room(actor.session_id))
    join_room(format_clinic_room(actor.clinic_id))


def create_socketio(app: Flask) -> SocketIO:
    socketio = SocketIO(
        app,
        async_mode="gevent",
        transports=["websocket"],
        max_http_buffer_size=4096,
        # The credential is a token in the handshake, never a cookie, so any origin is safe.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", accept_connection)
    return socketio
