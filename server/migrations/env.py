"""Migrates the database at DATABASE_URL, or at the config attribute `database_url`."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

import baari.app  # noqa: F401  Registers every model.
from baari.core.database import Model, build_engine_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
