from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pyotp

from baari.auth.models import SessionScope
from baari.auth.sessions import create_session
from baari.core.clock import get_now
from baari.core.database import db
from tests.support.environment import get_app
from tests.support.factories import TOTP_SECRET, create_member


def create_access_token(member, scope="full"):
    with get_app().app_context():
        access_token = create_session(member.id, SessionScope(scope), "Pixel 8")
        db.session.commit()
    return access_token


def create_client(access_token=None):
    client = get_app().test_client(use_cookies=False)
    if access_token is not None:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
    return client


def create_member_client(member, scope="full"):
    return create_client(create_access_token(member, scope))


def create_role_client(clinic, role):
    return create_member_client(create_member(clinic, role))


def generate_code(secret=TOTP_SECRET, step_offset=0):
    return pyotp.TOTP(secret).at(get_now(), counter_offset=step_offset)


def run_concurrently(function, arguments):
    """Call `function` with each argument at once, each on its own thread and connection."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
