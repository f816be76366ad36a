"""Prints a test login's current authenticator code: `npm run dev:code -- frontdesk`."""

from argparse import ArgumentParser

from pyotp import TOTP

from dev.server.logins import LOGIN_FILE


def main() -> None:
    logins = {key: login for login in LOGIN_FILE.logins for key in (login.role.value, login.email)}
    parser = ArgumentParser(prog="npm run dev:code --", description=__doc__)
    parser.add_argument("login", choices=logins, metavar="ROLE_OR_EMAIL")
    print(TOTP(logins[parser.parse_args().login].totp_secret).now())


if __name__ == "__main__":
    main()
