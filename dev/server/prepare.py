"""Creates, migrates and seeds the development database: `npm run dev:prepare`."""

import shutil
import sys
from argparse import ArgumentParser

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.conninfo import conninfo_to_dict
from psycopg.sql import SQL, Identifier

from dev.server.app import create_dev_app
from dev.server.logins import LOGIN_FILE
from dev.server.seed import seed_database
from dev.server.settings import DEV_DIRECTORY, DevEnvironment

ALEMBIC_CONFIG_PATH = DEV_DIRECTORY.parent / "server" / "alembic.ini"


def create_database(database_url: str, should_reset: bool) -> None:
    name = conninfo_to_dict(database_url).get("dbname")
    if not name:
        sys.exit("DATABASE_URL must name a database, as in postgresql://localhost/baari_dev")
    identifier = Identifier(str(name))
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        if should_reset:
            connection.execute(SQL("DROP DATABASE IF EXISTS {}").format(identifier))
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            connection.execute(SQL("CREATE DATABASE {}").format(identifier))


def print_addresses(environment: DevEnvironment) -> None:
    print(f"Preview  http://127.0.0.1:{environment.preview_port}")
    print(f"API      http://{environment.dev_host}:{environment.api_port}")
    print(f"Emails   {environment.mail_directory}")


def print_logins() -> None:
    print(f"\nTest logins, all with the password {LOGIN_FILE.password}")
    for login in LOGIN_FILE.logins:
        print(f"  {login.role:<10} {login.email}")
    print("The preview shows their current codes, as does `npm run dev:code -- frontdesk`.\n")


def main() -> None:
    parser = ArgumentParser(prog="npm run dev:prepare --", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database, mail and media")
    parser.add_argument("--no-seed", action="store_true", help="skip the sample clinic")
    arguments = parser.parse_args()
    environment = DevEnvironment()

    try:
        create_database(environment.database_url, arguments.reset)
    except psycopg.Error as error:
        sys.exit(f"Cannot use the PostgreSQL server at DATABASE_URL: {str(error).splitlines()[0]}")
    if arguments.reset:
        shutil.rmtree(environment.mail_directory, ignore_errors=True)
        shutil.rmtree(environment.media_directory, ignore_errors=True)
    environment.mail_directory.mkdir(parents=True, exist_ok=True)

    attributes = {"database_url": environment.database_url}
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes=attributes), "head")
    print_addresses(environment)
    if not arguments.no_seed:
        with create_dev_app().app_context():
            seed_database()
        print_logins()


if __name__ == "__main__":
    main()
