"""Authenticator codes (RFC 6238) and the lock that follows repeated failures."""

from datetime import timedelta
from hmac import compare_digest
from math import ceil
from typing import NoReturn
from uuid import UUID

from pyotp import TOTP
from sqlalchemy import select

from baari.auth.errors import AccountLockedError, CodeAlreadyUsedError, InvalidCodeError
from baari.auth.models import User
from baari.core.clock import get_now
from baari.core.database import db
from baari.core.statements import lock_one

MAX_FAILED_ATTEMPT_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)


def lock_user(user_id: UUID) -> User:
    return lock_one(select(User).where(User.id == user_id))


def check_not_locked(user: User) -> None:
    now = get_now()
    if user.locked_until is not None and user.locked_until > now:
        retry_after_seconds = ceil((user.locked_until - now).total_seconds())
        raise AccountLockedError(
            f"account is locked for {retry_after_seconds} s",
            retry_after_seconds=retry_after_seconds,
        )


def reject_attempt(user: User) -> NoReturn:
    """Count a wrong code and raise. Commits, because the error rolls the request back."""
    user.failed_attempt_count += 1
    remaining_attempt_count = MAX_FAILED_ATTEMPT_COUNT - user.failed_attempt_count
    if remaining_attempt_count == 0:
        user.failed_attempt_count = 0
        user.locked_until = get_now() + LOCK_DURATION
    db.session.commit()
    check_not_locked(user)
    raise InvalidCodeError("code does not match", remaining_attempt_count=remaining_attempt_count)


def find_matching_step(secret: str, code: str) -> int | None:
    totp = TOTP(secret)
    current_step = totp.timecode(get_now())
    for step in (current_step + 1, current_step, current_step - 1):
        if compare_digest(totp.generate_otp(step), code):
            return step
    return None


def consume_code(user: User, secret: str | None, code: str) -> None:
    """Accept `code` once, or raise. `user` comes from `lock_user`.

    Call it before any other write of the request: a failure commits.
    """
    check_not_locked(user)
    step = None if secret is None else find_matching_step(secret, code)
    if step is None:
        reject_attempt(user)
    if step <= user.last_totp_step:
        raise CodeAlreadyUsedError("code's time step was already used")
    user.last_totp_step = step
    user.failed_attempt_count = 0


def consume_fresh_code(user_id: UUID, code: str) -> None:
    """Confirm a sensitive action of a signed-in user."""
    user = lock_user(user_id)
    consume_code(user, user.totp_secret, code)
