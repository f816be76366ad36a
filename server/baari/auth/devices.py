"""A member's own sessions that have passed the second factor."""

from uuid import UUID

from sqlalchemy import select

from baari.auth.models import Session, SessionScope
from baari.auth.schemas import SignedInDevice
from baari.auth.sessions import IS_SESSION_CURRENT, Actor, revoke_session
from baari.core.clock import get_now
from baari.core.statements import fetch_dicts, fetch_one


def list_devices(actor: Actor) -> list[SignedInDevice]:
    """The current session comes first, then the most recently used."""
    is_current = (Session.id == actor.session_id).label("is_current")
    statement = (
        select(Session.id, Session.device, Session.created_at, Session.last_used_at, is_current)
        .where(
            Session.staff_id == actor.staff_id,
            Session.scope.in_([SessionScope.FULL, SessionScope.WAITING_ROOM]),
            IS_SESSION_CURRENT,
        )
        .order_by(is_current.desc(), Session.last_used_at.desc())
    )
    rows = fetch_dicts(statement, {"now": get_now()})
    return [SignedInDevice.model_validate(row) for row in rows]


def sign_out_device(actor: Actor, session_id: UUID) -> None:
    session = fetch_one(select(Session).filter_by(id=session_id, staff_id=actor.staff_id))
    revoke_session(session.id)
