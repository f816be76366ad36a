"""The production entry points, with a real Redis, a real worker and a local SMTP server."""

from email import message_from_bytes, policy

import pytest
import requests
from aiosmtpd.controller import Controller

from tests.support.clients import create_access_token
from tests.support.emails import extract_code, run_unresponsive_redis
from tests.support.environment import REDIS_URL
from tests.support.factories import PASSWORD
from tests.support.live_server import (
    find_free_port,
    run_celery,
    run_live_server,
    wait_until,
)


@pytest.fixture(autouse=True)
def clock():
    """Other processes read the real clock."""


class GreylistingHandler:
    """Defers the first message with a temporary error, and keeps the following ones."""

    def __init__(self):
        self.attempt_count = 0
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  aiosmtpd's hook name.
        self.attempt_count += 1
        if self.attempt_count == 1:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(GreylistingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def run_worker(**setting_overrides):
    options = ["--concurrency", "1", "--without-gossip", "--without-mingle"]
    return run_celery("worker", *options, **setting_overrides)


def test_worker_retries_until_smtp_accepts_a_usable_code(member, smtp_server, task_queue):
    settings = {
        "redis_url": REDIS_URL,
        "task_queue": task_queue,
        "smtp_host": smtp_server.hostname,
        "smtp_port": smtp_server.port,
        "smtp_use_starttls": False,
    }
    with run_worker(**settings), run_live_server(**settings) as url:
        requests.post(f"{url}/auth/forgot", json={"email": member.email}).raise_for_status()
        wait_until(lambda: smtp_server.handler.messages, timeout_seconds=60)
        (message,) = smtp_server.handler.messages
        body = {"code": extract_code(message.get_content()), "password": "a brand new password"}

        response = requests.post(f"{url}/auth/password/reset", json=body)

    assert (message["To"], response.status_code) == (member.email, 204)


def test_unresponsive_redis_fails_only_requests_that_send_email(member):
    credentials = {"email": member.email, "password": PASSWORD}
    headers = {"Authorization": f"Bearer {create_access_token(member)}"}

    with run_unresponsive_redis() as redis_url, run_live_server(redis_url=redis_url) as url:
        responses = [
            requests.post(f"{url}/auth/forgot", json={"email": member.email}),
            requests.post(f"{url}/auth/signin", json=credentials),
            requests.get(f"{url}/me", headers=headers),
        ]

    assert [response.status_code for response in responses] == [503, 200, 200]
