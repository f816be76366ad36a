"""Keyset pagination, newest first, over a timestamp column and an id column."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from baari.core.errors import ValidationFailedError
from baari.core.schemas import Schema
from baari.core.statements import fetch_dicts

PAGE_SIZE = 50
cursor_adapter = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=200)


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise ValidationFailedError({"cursor": "must be a nextCursor value"}) from None


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
) -> tuple[list[dict[str, Any]], str | None]:
    """Return one page and the next page's cursor. `statement` must select both columns."""
    if cursor is not None:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)
    rows = fetch_dicts(statement)
    if len(rows) <= PAGE_SIZE:
        return rows, None
    last_row = rows[PAGE_SIZE - 1]
    position = (last_row[time_column.key], last_row[id_column.key])
    return rows[:PAGE_SIZE], urlsafe_b64encode(cursor_adapter.dump_json(position)).decode()
