"""Changing a password, with the current one or with an emailed code."""

from uuid import UUID, uuid4

from sqlalchemy import select

from baari.auth.errors import IncorrectPasswordError, InvalidEmailCodeError
from baari.auth.models import CodePurpose, SingleUseCode, StaffMember, User
from baari.auth.passwords import hash_password, verify_password
from baari.auth.service import find_active_account
from baari.auth.sessions import Actor, revoke_all_sessions, revoke_other_sessions
from baari.auth.single_use_codes import build_code_filter, redeem_code, revoke_codes
from baari.auth.tasks import send_password_reset_email
from baari.auth.totp import lock_user
from baari.core.database import db
from baari.core.tasks import enqueue_task


def confirm_password(user_id: UUID, password: str) -> None:
    """The calling route needs `limit_incorrect_passwords`."""
    if not verify_password(db.session.get_one(User, user_id).password_hash, password):
        raise IncorrectPasswordError("password does not match")


def set_password(user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    revoke_codes(user.id, CodePurpose.PASSWORD_RESET)


def change_password(actor: Actor, current_password: str, new_password: str) -> None:
    user = lock_user(actor.user_id)
    confirm_password(user.id, current_password)
    set_password(user, new_password)
    revoke_other_sessions(actor)


def request_password_reset(email: str) -> None:
    account = find_active_account(email)
    # An unknown email also enqueues a task, so that it answers alike when the broker is down.
    user_id = uuid4() if account is None else account.User.id
    enqueue_task(send_password_reset_email, str(user_id))


def reset_password(code: str, password: str) -> None:
    """Keeps the authenticator and the count of failed codes."""
    user = db.session.scalar(
        select(User)
        .join(SingleUseCode)
        .where(build_code_filter(code, CodePurpose.PASSWORD_RESET))
        .with_for_update(key_share=True, of=User)
    )
    if user is None or not redeem_code(user.id, code, CodePurpose.PASSWORD_RESET):
        raise InvalidEmailCodeError("code is unknown, used or expired")
    set_password(user, password)
    # Whoever held the previous password may have read an unconfirmed secret.
    user.pending_totp_secret = None
    revoke_all_sessions(db.session.scalars(select(StaffMember.id).filter_by(user_id=user.id)).one())
