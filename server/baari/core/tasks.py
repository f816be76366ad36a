"""Celery: tasks run in the application context, and publishing fails fast."""

from smtplib import SMTPException
from typing import Any, TypedDict

from celery import Celery, Task
from celery.exceptions import SoftTimeLimitExceeded
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from baari.config import Settings
from baari.core.errors import TaskQueueUnavailableError


class RetryOptions(TypedDict):
    autoretry_for: tuple[type[Exception], ...]
    retry_backoff: int
    max_retries: int
    soft_time_limit: int
    time_limit: int


# The time limits bound an SMTP server that answers too slowly.
EMAIL_TASK_OPTIONS: RetryOptions = {
    "autoretry_for": (SMTPException, OSError, SoftTimeLimitExceeded),
    "retry_backoff": 5,
    "max_retries": 5,
    "soft_time_limit": 30,
    "time_limit": 45,
}


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task[Any, Any]):
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery[Any] = Celery(app.name, broker=settings.redis_url, task_cls=AppContextTask)
    celery.conf.update(
        task_default_queue=settings.task_queue, task_ignore_result=True, timezone="Asia/Kolkata"
    )
    return celery


def enqueue_task(task: Task[..., Any], *args: str) -> None:
    """Publish `task`. Commit the rows that it reads first; `args` are ids, never personal data."""
    celery: Celery = current_app.extensions["celery"]
    transport_options = {"socket_timeout": 1, "socket_connect_timeout": 1, "max_retries": 0}
    try:
        with celery.connection_for_write(transport_options=transport_options) as connection:
            celery.send_task(task.name, args, connection=connection, retry=False)
    except OperationalError as error:
        raise TaskQueueUnavailableError("the broker at REDIS_URL is unreachable") from error
