"""The application under test, on a database that belongs to this test process."""

import os
import tempfile
from base64 import b64encode
from contextlib import contextmanager
from functools import cache
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from baari.app import create_app
from baari.config import Settings
from baari.core.media import MediaStorage

SERVER_DIRECTORY = Path(__file__).parents[2]
BASE_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost"))


def generate_database_name():
    return f"baari_test_{uuid4().hex[:12]}"


def build_database_url(name):
    return BASE_URL.set(database=name).render_as_string(hide_password=False)


DATABASE_NAME = generate_database_name()
DATABASE_URL = build_database_url(DATABASE_NAME)
MAINTENANCE_URL = build_database_url("postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
MEDIA_DIRECTORY = Path(tempfile.gettempdir()) / DATABASE_NAME
PLATFORM_SERVICE_KEY = "p" * 32

SETTINGS = {
    "database_url": DATABASE_URL,
    "redis_url": "memory://",
    "media_url": str(MEDIA_DIRECTORY),
    "patient_app_url": "https://patients.example.com",
    "jwt_secret": "j" * 32,
    "hmac_key": "h" * 32,
    "platform_service_key": PLATFORM_SERVICE_KEY,
    "encryption_keys": {1: b64encode(b"e" * 32).decode()},
    "active_encryption_key_id": 1,
    "is_https_required": False,
    "mail_sender": "baari@example.com",
}


class RecordingMailer:
    def __init__(self):
        self.emails = []

    def send_email(self, recipient, subject, body):
        self.emails.append({"recipient": recipient, "subject": subject, "body": body})


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database."""
    name = generate_database_name()
    create_empty_database(name)
    try:
        yield build_database_url(name)
    finally:
        drop_database(name)


def build_alembic_config(database_url=DATABASE_URL):
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def create_empty_database(name):
    with psycopg.connect(MAINTENANCE_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")


def create_database():
    create_empty_database(DATABASE_NAME)
    command.upgrade(build_alembic_config(), "head")


def drop_database(name=DATABASE_NAME):
    """WITH (FORCE) needs a superuser if an autovacuum worker is connected; a plain DROP doesn't."""
    with psycopg.connect(MAINTENANCE_URL, autocommit=True) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(f"DROP DATABASE {name}")


@cache
def get_app():
    return create_app(Settings(**SETTINGS), RecordingMailer(), MediaStorage(str(MEDIA_DIRECTORY)))


def create_app_with(**setting_overrides):
    """A second application, for a test that needs other settings."""
    settings = Settings(**SETTINGS | setting_overrides)
    app = create_app(settings, RecordingMailer(), MediaStorage(settings.media_url))
    get_app().extensions["celery"].set_current()  # Shared tasks run on the current instance.
    return app


def execute_sql(statement, parameters=None):
    """Run `statement` as another writer of the database would, and return its rows."""
    with psycopg.connect(DATABASE_URL) as connection:
        cursor = connection.execute(statement, parameters)
        return cursor.fetchall() if cursor.description else []
