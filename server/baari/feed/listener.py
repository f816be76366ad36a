"""Relays PostgreSQL notifications to this process's sockets.

Every process listens for itself, so no message queue is involved.
"""

import json
from uuid import UUID

import psycopg
from flask import Flask
from flask_socketio import SocketIO
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from baari.auth.models import Session
from baari.auth.sessions import IS_SESSION_CURRENT
from baari.core.clock import get_now
from baari.core.database import db
from baari.feed.sockets import (
    NAMESPACE,
    SESSION_ROOM_PREFIX,
    format_clinic_room,
    format_session_room,
)

RECONNECT_DELAY_SECONDS = 1
SESSION_CHECK_INTERVAL_SECONDS = 30


class FeedListener:
    def __init__(self, app: Flask) -> None:
        self.app = app
        self.socketio: SocketIO = app.extensions["socketio"]
        self.database_url: str = app.extensions["settings"].database_url

    def run_forever(self) -> None:
        while True:
            try:
                self.relay_notifications()
            except (psycopg.Error, SQLAlchemyError) as error:
                self.app.logger.warning("feed listener lost its connection: %s", error)
                self.socketio.sleep(RECONNECT_DELAY_SECONDS)

    def relay_notifications(self) -> None:
        with psycopg.connect(self.database_url, autocommit=True, keepalives_idle=10) as connection:
            connection.execute("LISTEN appointment_changed; LISTEN session_revoked")
            # Sockets that connected earlier may have missed events; they refetch on reconnect.
            self.disconnect_room(None)
            while True:
                for notification in connection.notifies(timeout=SESSION_CHECK_INTERVAL_SECONDS):
                    self.relay_notification(notification)
                self.disconnect_ended_sessions()

    def relay_notification(self, notification: psycopg.Notify) -> None:
        if notification.channel == "session_revoked":
            self.disconnect_room(format_session_room(notification.payload))
        else:
            change = json.loads(notification.payload)
            room = format_clinic_room(change["clinicId"])
            self.socketio.emit(change["event"], change["data"], to=room)

    def disconnect_room(self, room: str | None) -> None:
        """`room=None` is every socket."""
        server = self.socketio.server
        for socket_id, _ in list(server.manager.get_participants(NAMESPACE, room)):
            server.disconnect(socket_id, NAMESPACE)

    def disconnect_ended_sessions(self) -> None:
        """A session that expires sends no notification."""
        rooms = self.socketio.server.manager.rooms.get(NAMESPACE, {})
        connected_ids = {
            UUID(room.removeprefix(SESSION_ROOM_PREFIX))
            for room in rooms
            if room and room.startswith(SESSION_ROOM_PREFIX)
        }
        with self.app.app_context():
            statement = select(Session.id).where(Session.id.in_(connected_ids), IS_SESSION_CURRENT)
            current_ids = set(db.session.scalars(statement, {"now": get_now()}))
        for session_id in connected_ids - current_ids:
            self.disconnect_room(format_session_room(session_id))


def start_feed_listener(app: Flask) -> None:
    listener = FeedListener(app)
    listener.socketio.start_background_task(listener.run_forever)
