"""Replacing a lost authenticator, which takes the password and a single-use code."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from baari.auth.models import CodePurpose, SessionScope, SingleUseCode, User
from baari.auth.schemas import PasswordSession
from baari.auth.sessions import Actor, create_session, revoke_all_sessions
from baari.auth.single_use_codes import issue_code, redeem_code, revoke_codes
from baari.auth.totp import check_not_locked, lock_user, reject_attempt
from baari.core.database import db

RECOVERY_CODE_COUNT = 10
RESET_CODE_LIFETIME = timedelta(hours=24)
ENROLMENT_PURPOSES = (CodePurpose.RECOVERY, CodePurpose.AUTHENTICATOR_RESET)


def count_recovery_codes(user_id: UUID) -> int:
    return db.session.execute(
        select(func.count()).where(
            SingleUseCode.user_id == user_id, SingleUseCode.purpose == CodePurpose.RECOVERY
        )
    ).scalar_one()


def replace_recovery_codes(user_id: UUID) -> list[str]:
    lock_user(user_id)
    revoke_codes(user_id, CodePurpose.RECOVERY)
    return [issue_code(user_id, CodePurpose.RECOVERY, None) for _ in range(RECOVERY_CODE_COUNT)]


def remove_authenticator(user: User, staff_id: UUID) -> None:
    user.totp_secret = None
    user.pending_totp_secret = None
    user.last_totp_step = 0
    revoke_all_sessions(staff_id)


def recover_account(actor: Actor, code: str) -> PasswordSession:
    """Exchange `code` for an enrolment session. A wrong one counts towards the account's lock."""
    user = lock_user(actor.user_id)
    check_not_locked(user)
    if not redeem_code(user.id, code, *ENROLMENT_PURPOSES):
        reject_attempt(user)
    user.failed_attempt_count = 0
    remove_authenticator(user, actor.staff_id)
    access_token = create_session(actor.staff_id, SessionScope.ENROLMENT)
    return PasswordSession(access_token=access_token, is_enrolled=False)


def reset_authenticator(user_id: UUID, staff_id: UUID) -> str:
    """Return the only code that `recover_account` now accepts for this user.

    The recovery codes are revoked, because they may be stored on the lost phone.
    """
    remove_authenticator(lock_user(user_id), staff_id)
    revoke_codes(user_id, *ENROLMENT_PURPOSES)
    return issue_code(user_id, CodePurpose.AUTHENTICATOR_RESET, RESET_CODE_LIFETIME)
