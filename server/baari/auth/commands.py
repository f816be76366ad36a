"""Operator commands: `flask --app baari.production:create_production_app auth COMMAND`."""

import click
from flask.cli import with_appcontext

from baari.auth import recovery
from baari.auth.service import find_active_account
from baari.core.database import db


@click.command("reset-authenticator")
@click.argument("email")
@with_appcontext
def reset_authenticator(email: str) -> None:
    """Remove the authenticator of EMAIL, end its sessions and print a recovery code.

    Verify the person's identity first. The code works once, for 24 hours, with their password.
    """
    account = find_active_account(email.strip().lower())
    if account is None:
        raise click.ClickException(f"no active account has the email {email}")
    code = recovery.reset_authenticator(account.User.id, account.StaffMember.id)
    db.session.commit()
    click.echo(code)
