"""Narrows a session to the board, and restores it when the exit PIN matches."""

from hmac import compare_digest
from typing import NoReturn
from uuid import UUID

from sqlalchemy import select

from baari.auth.errors import WrongScopeError
from baari.auth.models import Session, SessionScope
from baari.auth.sessions import revoke_session
from baari.core.database import db
from baari.core.encryption import calculate_hmac
from baari.core.errors import UnauthenticatedError
from baari.waiting_room.errors import InvalidExitPinError
from baari.waiting_room.models import ExitPin

MAX_FAILED_ATTEMPT_COUNT = 5


def hash_exit_pin(session_id: UUID, exit_pin: str) -> str:
    return calculate_hmac(f"{session_id}:{exit_pin}")


def lock_session(session_id: UUID, expected_scope: SessionScope) -> Session:
    """Repeat the route's scope check under a lock: a concurrent request may have changed it."""
    session = db.session.scalar(select(Session).where(Session.id == session_id).with_for_update())
    if session is None:
        raise UnauthenticatedError("session has ended")
    if session.scope is not expected_scope:
        raise WrongScopeError(session.scope, expected_scope)
    return session


def narrow_session(session_id: UUID, exit_pin: str) -> None:
    session = lock_session(session_id, SessionScope.FULL)
    session.scope = SessionScope.WAITING_ROOM
    db.session.add(ExitPin(session_id=session_id, pin_hash=hash_exit_pin(session_id, exit_pin)))


def reject_exit_pin(stored_pin: ExitPin) -> NoReturn:
    """Count a wrong PIN and raise. Commits, because the error rolls the request back."""
    stored_pin.failed_attempt_count += 1
    remaining_attempt_count = MAX_FAILED_ATTEMPT_COUNT - stored_pin.failed_attempt_count
    if remaining_attempt_count == 0:
        revoke_session(stored_pin.session_id)
        db.session.commit()
        raise UnauthenticatedError(f"exit_pin was wrong {MAX_FAILED_ATTEMPT_COUNT} times")
    db.session.commit()
    raise InvalidExitPinError(
        "exit_pin does not match", remaining_attempt_count=remaining_attempt_count
    )


def restore_session(session_id: UUID, exit_pin: str) -> None:
    session = lock_session(session_id, SessionScope.WAITING_ROOM)
    stored_pin = db.session.get_one(ExitPin, session_id)
    if not compare_digest(stored_pin.pin_hash, hash_exit_pin(session_id, exit_pin)):
        reject_exit_pin(stored_pin)
    session.scope = SessionScope.FULL
    db.session.delete(stored_pin)
