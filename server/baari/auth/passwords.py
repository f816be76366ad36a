from functools import cache
from secrets import token_hex

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from baari.core.threadpool import run_in_threadpool

hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return run_in_threadpool(hasher.hash, password)


@cache
def get_dummy_hash() -> str:
    """A hash to verify for unknown emails, so that they take as long as known ones."""
    return hash_password(token_hex())


def verify_password(password_hash: str, password: str) -> bool:
    try:
        return run_in_threadpool(hasher.verify, password_hash, password)
    except VerifyMismatchError:
        return False
