"""Creates that carry a client-generated id are safe to repeat."""

from functools import cache
from uuid import UUID

from sqlalchemy import BigInteger, Select, bindparam, func, select
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import PrimaryKey
from baari.core.encryption import calculate_hmac
from baari.core.errors import IdConflictError
from baari.core.schemas import Schema
from baari.core.statements import execute_core


class IdempotentRow:
    """Model mixin. `request_hash` is null on rows that other writers insert."""

    id: Mapped[PrimaryKey]
    request_hash: Mapped[str | None] = mapped_column(deferred=True)

    @classmethod
    @cache
    def select_request_hash(cls) -> Select[str | None]:
        return select(cls.request_hash).where(cls.id == bindparam("row_id"))


ACQUIRE_ADVISORY_LOCK = select(func.pg_advisory_xact_lock(bindparam("lock_key", type_=BigInteger)))


def calculate_request_hash(body: Schema, *context: object) -> str:
    """`context` holds what else identifies the request: the clinic id and any path ids."""
    return calculate_hmac(":".join([*map(str, context), body.model_dump_json()]))


def is_repeated_request(model: type[IdempotentRow], row_id: UUID, request_hash: str) -> bool:
    """Return whether this request already created `row_id`; raise if another request did."""
    # The lock makes a retry wait for a first attempt that is still in progress.
    lock_key = int.from_bytes(row_id.bytes[8:], signed=True)
    execute_core(ACQUIRE_ADVISORY_LOCK, {"lock_key": lock_key})
    row = execute_core(model.select_request_hash(), {"row_id": row_id}).first()
    if row is not None and row.request_hash != request_hash:
        raise IdConflictError(f"id {row_id} was already used with a different body")
    return row is not None
