"""The production entry point under gunicorn, on the test database."""

import json
import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass

import requests

from tests.support.environment import SERVER_DIRECTORY, SETTINGS


def wait_until(predicate, timeout_seconds=20):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate stayed false for {timeout_seconds} s"
        time.sleep(0.02)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_process_environment(**overrides):
    return os.environ | {
        name.upper(): value if isinstance(value, str) else json.dumps(value)
        for name, value in (SETTINGS | overrides).items()
    }


@dataclass(frozen=True)
class LiveServer:
    port: int
    process: subprocess.Popen

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"


@contextmanager
def run_process(arguments, **options):
    with subprocess.Popen(arguments, **options) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_gunicorn(log_file=None, **setting_overrides):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["--bind", f"fd://{listener.fileno()}", "--graceful-timeout", "1"]
        with run_process(
            [sys.executable, "-m", "gunicorn", *arguments],
            cwd=SERVER_DIRECTORY,
            env=build_process_environment(**setting_overrides),
            pass_fds=[listener.fileno()],
            stderr=log_file,
        ) as process:
            server = LiveServer(listener.getsockname()[1], process)
            # The listening socket queues this request until the worker has started.
            requests.get(f"{server.url}/health", timeout=60).raise_for_status()
            yield server


@contextmanager
def run_live_server(**setting_overrides):
    with run_gunicorn(**setting_overrides) as server:
        yield server.url


def run_celery(*arguments, **setting_overrides):
    return run_process(
        [sys.executable, "-m", "celery", "--app", "baari.worker", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_process_environment(**setting_overrides),
    )
