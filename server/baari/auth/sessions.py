"""Sessions are database rows; an access token is a JWT that names one."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update

from baari.auth.models import Role, Session, SessionScope, StaffMember, User
from baari.config import get_settings
from baari.core.clock import get_now
from baari.core.database import db
from baari.core.errors import UnauthenticatedError
from baari.core.statements import execute_core

JWT_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 4096
PASSWORD_ONLY_LIFETIME = timedelta(minutes=10)
FULL_LIFETIME = timedelta(days=14)
IDLE_TIMEOUT = timedelta(hours=24)
# Bounds the writes that requests make to `last_used_at`.
ACTIVITY_RESOLUTION = timedelta(minutes=1)

# Takes the bind parameter `now`.
IS_SESSION_CURRENT = (Session.expires_at > bindparam("now")) & (
    Session.last_used_at + IDLE_TIMEOUT > bindparam("now")
)

SELECT_ACTOR = (
    select(
        Session.id,
        Session.scope,
        Session.device,
        StaffMember.id,
        User.id,
        StaffMember.clinic_id,
        StaffMember.role,
        Session.last_used_at,
    )
    .join_from(Session, StaffMember)
    .join(User)
    .where(Session.id == bindparam("session_id"), StaffMember.active, IS_SESSION_CURRENT)
)


@dataclass(frozen=True)
class Actor:
    """The staff member and session behind a request."""

    session_id: UUID
    scope: SessionScope
    device: str
    staff_id: UUID
    user_id: UUID
    clinic_id: UUID
    role: Role
    last_used_at: datetime


def get_jwt_secret() -> str:
    return get_settings().jwt_secret.get_secret_value()


def create_session(staff_id: UUID, scope: SessionScope, device: str = "") -> str:
    """Return the new session's access token. Also deletes the member's expired sessions."""
    now = get_now()
    db.session.execute(
        delete(Session).where(Session.staff_id == staff_id, Session.expires_at <= now)
    )
    lifetime = FULL_LIFETIME if scope is SessionScope.FULL else PASSWORD_ONLY_LIFETIME
    session = Session(
        staff_id=staff_id, scope=scope, device=device, last_used_at=now, expires_at=now + lifetime
    )
    db.session.add(session)
    db.session.flush()
    claims = {"sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, jwt.Key.load(get_jwt_secret(), JWT_ALGORITHM), JWT_ALGORITHM)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_session_id(access_token: str, jwt_secret: str) -> UUID:
    """A cached token may since have expired, but its session's `expires_at` is the same instant."""
    try:
        claims = jwt.decode(access_token, jwt.Key.load(jwt_secret, JWT_ALGORITHM), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("access_token is invalid or expired") from None
    return UUID(claims["sid"])


def authenticate_token(access_token: str) -> Actor:
    session_id = decode_session_id(access_token, get_jwt_secret())
    now = get_now()
    row = execute_core(SELECT_ACTOR, {"session_id": session_id, "now": now}).first()
    if row is None:
        raise UnauthenticatedError("session has ended")

    actor = Actor(*row)
    if now - actor.last_used_at >= ACTIVITY_RESOLUTION:
        db.session.execute(
            update(Session).where(Session.id == actor.session_id).values(last_used_at=now)
        )
        db.session.commit()
    return actor


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(Session).where(Session.id == session_id))


def revoke_all_sessions(staff_id: UUID) -> None:
    db.session.execute(delete(Session).where(Session.staff_id == staff_id))


def revoke_other_sessions(actor: Actor) -> None:
    db.session.execute(
        delete(Session).where(Session.staff_id == actor.staff_id, Session.id != actor.session_id)
    )
