"""Sign-in: a password gives a limited session, and a code exchanges it for a full one."""

import pyotp
from sqlalchemy import Row, select

from baari.auth.errors import AuthenticatorRemovedError, InvalidCredentialsError
from baari.auth.models import SessionScope, StaffMember, User
from baari.auth.passwords import get_dummy_hash, verify_password
from baari.auth.schemas import Enrolment, PasswordSession
from baari.auth.sessions import Actor, create_session, revoke_all_sessions, revoke_session
from baari.auth.totp import consume_code, lock_user
from baari.core.database import db

TOTP_ISSUER = "Baari"


def create_password_session(user: User, member: StaffMember) -> PasswordSession:
    scope = SessionScope.PASSWORD_ONLY if user.is_enrolled else SessionScope.ENROLMENT
    return PasswordSession(
        access_token=create_session(member.id, scope), is_enrolled=user.is_enrolled
    )


def find_active_account(email: str) -> Row[User, StaffMember] | None:
    return db.session.execute(
        select(User, StaffMember).join(StaffMember).where(User.email == email, StaffMember.active)
    ).first()


def sign_in(email: str, password: str) -> PasswordSession:
    row = find_active_account(email)
    password_hash = get_dummy_hash() if row is None else row.User.password_hash
    if not verify_password(password_hash, password) or row is None:
        raise InvalidCredentialsError("email or password is incorrect")
    return create_password_session(row.User, row.StaffMember)


def start_enrolment(actor: Actor) -> Enrolment:
    """Repeated calls return the same secret, so an interrupted enrolment can resume."""
    user = lock_user(actor.user_id)
    secret = user.pending_totp_secret or pyotp.random_base32()
    user.pending_totp_secret = secret
    otpauth_url = pyotp.TOTP(secret).provisioning_uri(name=user.email, issuer_name=TOTP_ISSUER)
    return Enrolment(secret=secret, otpauth_url=otpauth_url)


def verify_code(actor: Actor, code: str, device: str) -> str:
    """Return the access token of a new full session."""
    user = lock_user(actor.user_id)
    if actor.scope is SessionScope.ENROLMENT:
        consume_code(user, user.pending_totp_secret, code)
        user.totp_secret, user.pending_totp_secret = user.pending_totp_secret, None
        user.is_enrolled = True
        revoke_all_sessions(actor.staff_id)
    elif user.totp_secret is None:
        raise AuthenticatorRemovedError("account has no authenticator; use /auth/recover")
    else:
        consume_code(user, user.totp_secret, code)
        revoke_session(actor.session_id)
    return create_session(actor.staff_id, SessionScope.FULL, device)
