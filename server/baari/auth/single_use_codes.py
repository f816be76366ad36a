"""Random codes that a person types or pastes. Only their keyed hashes are stored."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete

from baari.auth.models import CodePurpose, SingleUseCode
from baari.core.clock import get_now
from baari.core.database import db
from baari.core.encryption import calculate_hmac

# Crockford's base 32, which omits I, L, O and U. 16 characters hold 80 bits.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 4
GROUP_LENGTH = 4
AMBIGUOUS_CHARACTERS = str.maketrans("ILO", "110")


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def hash_code(code: str) -> str:
    """Ignores case, whitespace and punctuation in `code`."""
    characters = "".join(filter(str.isalnum, code)).upper()
    return calculate_hmac(characters.translate(AMBIGUOUS_CHARACTERS))


def issue_code(user_id: UUID, purpose: CodePurpose, lifetime: timedelta | None) -> str:
    """With `lifetime=None` the code never expires."""
    code = generate_code()
    expires_at = None if lifetime is None else get_now() + lifetime
    db.session.add(
        SingleUseCode(
            user_id=user_id, purpose=purpose, code_hash=hash_code(code), expires_at=expires_at
        )
    )
    return code


def build_code_filter(code: str, *purposes: CodePurpose) -> ColumnElement[bool]:
    """Match the unexpired row of `code`, if it was issued for one of `purposes`."""
    return (
        (SingleUseCode.code_hash == hash_code(code))
        & SingleUseCode.purpose.in_(purposes)
        & (SingleUseCode.expires_at.is_(None) | (SingleUseCode.expires_at > get_now()))
    )


def redeem_code(user_id: UUID, code: str, *purposes: CodePurpose) -> bool:
    """Delete the user's `code`, and return whether it was valid."""
    deleted_id = db.session.scalar(
        delete(SingleUseCode)
        .where(SingleUseCode.user_id == user_id, build_code_filter(code, *purposes))
        .returning(SingleUseCode.id)
    )
    return deleted_id is not None


def revoke_codes(user_id: UUID, *purposes: CodePurpose) -> None:
    db.session.execute(
        delete(SingleUseCode).where(
            SingleUseCode.user_id == user_id, SingleUseCode.purpose.in_(purposes)
        )
    )
