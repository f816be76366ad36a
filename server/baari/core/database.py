"""The SQLAlchemy session and the conventions that all models share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, func, make_url
from sqlalchemy.orm import DeclarativeBase, mapped_column

from baari.core.clock import get_now

CONNECTION_OPTIONS = (
    "--statement_timeout=60s",
    # In a zone with daylight saving time, arithmetic on loaded instants can be an hour off.
    "--timezone=UTC",
    # JIT compilation and parallel workers take longer to start than these queries take to run.
    "--jit=off",
    "--max_parallel_workers_per_gather=0",
    # The default assumes a spinning disk, and scans every clinic's patients to join a day's.
    "--random_page_cost=1.1",
    # Lets a hospital's month be grouped in memory.
    "--work_mem=16MB",
)

PrimaryKey = Annotated[
    UUID, mapped_column(primary_key=True, default=uuid4, server_default=func.gen_random_uuid())
]
CreationTime = Annotated[datetime, mapped_column(default=get_now, server_default=func.now())]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=list_enum_values),
    }


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg driver for a libpq-style `database_url`."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_engine_options(pool_size: int) -> dict[str, Any]:
    return {
        "hide_parameters": True,
        "pool_size": pool_size,
        "max_overflow": 0,
        "pool_timeout": 10,
        # Reuses the connection that has most recently prepared its statements.
        "pool_use_lifo": True,
        # Replaces the connections that a restart of PostgreSQL has closed.
        "pool_pre_ping": True,
        "connect_args": {"connect_timeout": 5, "options": " ".join(CONNECTION_OPTIONS)},
    }
