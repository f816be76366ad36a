"""Runs the tasks that requests published to the in-memory broker, as a worker would."""

import re
import socket
from contextlib import contextmanager
from unittest.mock import patch

from tests.support.environment import get_app


def consume_task_messages():
    celery = get_app().extensions["celery"]
    with celery.connection_for_read() as connection, connection.SimpleQueue("celery") as queue:
        while queue.qsize():
            message = queue.get_nowait()
            message.ack()
            yield message


def run_queued_tasks():
    for message in consume_task_messages():
        args, _, _ = message.decode()
        get_app().extensions["celery"].tasks[message.headers["task"]](*args)


def list_sent_emails(recipient):
    emails = get_app().extensions["mailer"].emails
    return [email for email in emails if email["recipient"] == recipient]


def receive_emails(recipient):
    run_queued_tasks()
    return list_sent_emails(recipient)


def extract_code(body):
    return re.search(r"\w{4}(-\w{4}){3}", body)[0]


def receive_code(recipient):
    return extract_code(receive_emails(recipient)[-1]["body"])


@contextmanager
def run_unresponsive_redis():
    """Yield the URL of a socket that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield f"redis://127.0.0.1:{listener.getsockname()[1]}"


@contextmanager
def disconnect_broker():
    celery = get_app().extensions["celery"]
    with run_unresponsive_redis() as url, patch.dict(celery.conf.changes, broker_write_url=url):
        yield
