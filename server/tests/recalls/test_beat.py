"""`celery beat` on the production entry point, with a real Redis."""

import json
from datetime import timedelta

import pytest
from celery.beat import PersistentScheduler
from redis import Redis

from tests.support.environment import REDIS_URL, get_app
from tests.support.live_server import run_celery, wait_until


@pytest.fixture(autouse=True)
def clock():
    """The beat process reads the real clock."""


@pytest.fixture
def overdue_schedule_path(tmp_path):
    """Beat's state after two days without a run, which makes the digest due at any hour."""
    path = str(tmp_path / "beat")
    scheduler = PersistentScheduler(get_app().extensions["celery"], schedule_filename=path)
    scheduler.schedule["recall_digests"].last_run_at -= timedelta(days=2)
    scheduler.close()
    return path


def test_beat_publishes_the_overdue_digest_task(overdue_schedule_path, task_queue):
    settings = {"redis_url": REDIS_URL, "task_queue": task_queue}

    with (
        Redis.from_url(REDIS_URL) as redis,
        run_celery("beat", "--schedule", overdue_schedule_path, **settings),
    ):
        wait_until(lambda: redis.llen(task_queue), timeout_seconds=60)
        first_message = json.loads(redis.rpop(task_queue))

    assert first_message["headers"]["task"] == "baari.recalls.tasks.enqueue_recall_digests"
