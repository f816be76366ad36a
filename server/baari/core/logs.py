"""One JSON object a line on standard error, without personal data.

An exception's text can quote a name, an address or a row, so only its type and frames are logged.
gunicorn's master process imports this module before gevent patches it: keep it free of Flask.
"""

import json
import logging
import re
import traceback
from collections.abc import Mapping
from contextvars import ContextVar
from copy import copy
from datetime import UTC, datetime

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

# The keys under which Celery passes the `repr` of an exception or a task's result to a message.
CELERY_REPR_KEYS = ("exc", "return_value")
REPR_TYPE_PATTERN = re.compile(r"(?:Retry in [\d.]+s: )?(\w+)\(")


def redact_repr(text: object) -> str:
    match = REPR_TYPE_PATTERN.match(str(text))
    return match[1] if match else "[redacted]"


def redact_arguments(record: logging.LogRecord) -> logging.LogRecord:
    def redact_value(value: object) -> object:
        return type(value).__name__ if isinstance(value, BaseException) else value

    redacted = copy(record)
    redacted.msg = redact_value(record.msg)
    if isinstance(record.args, Mapping):
        redacted.args = {
            key: redact_repr(value) if key in CELERY_REPR_KEYS else redact_value(value)
            for key, value in record.args.items()
        }
    elif record.args:
        redacted.args = tuple(map(redact_value, record.args))
    return redacted


def describe_exception(error: BaseException) -> dict[str, object]:
    frames = traceback.extract_tb(error.__traceback__)
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
    }
    if error.__cause__ is not None:
        description["cause"] = describe_exception(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    """Adds the mapping passed as `extra={"fields": ...}` to the line."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": redact_arguments(record).getMessage(),
            "requestId": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1] is not None:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)
    logging.getLogger("gunicorn.error").handlers = [handler]
    # Without a level these add a plain-text handler, and at INFO they log every packet.
    for name in ("engineio.server", "socketio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)
