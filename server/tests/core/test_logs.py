import json
import logging

import pytest
from celery.app.trace import LOG_FAILURE
from celery.exceptions import Retry

from baari.core.logs import JsonFormatter
from baari.patient_records import search

logger = logging.getLogger(__name__)


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


@pytest.fixture
def failing_search(monkeypatch):
    def raise_with_phone(_actor, phone):
        raise RuntimeError(f"cannot search for {phone}") from KeyError(phone)

    monkeypatch.setattr(search, "search_patients", raise_with_phone)


def test_request_is_logged_by_route_without_its_input(desk_client, read_log):
    response = desk_client.get("/appointments?date=2027-01-11")

    (entry,) = read_log()
    del entry["time"], entry["durationMs"]
    assert entry == {
        "level": "INFO",
        "logger": "baari.request",
        "message": "request",
        "requestId": response.headers["X-Request-Id"],
        "method": "GET",
        "route": "/appointments",
        "status": 200,
    }


def test_request_id_of_the_proxy_is_kept(desk_client):
    response = desk_client.get("/me", headers={"X-Request-Id": "a1" * 16})

    assert response.headers["X-Request-Id"] == "a1" * 16


def test_free_text_is_not_accepted_as_a_request_id(desk_client, read_log):
    desk_client.get("/me", headers={"X-Request-Id": "Asha Kulkarni"})

    assert "Asha" not in str(read_log())


def test_exception_is_logged_with_its_type_and_request_id(desk_client, failing_search, read_log):
    response = desk_client.post("/patients/search", json={"phone": "9822012345"})

    entry = read_log()[0]
    assert entry["exception"]["type"] == "builtins.RuntimeError"
    assert entry["requestId"] == response.headers["X-Request-Id"]


def test_exception_text_is_not_logged(desk_client, failing_search, read_log):
    response = desk_client.post("/patients/search", json={"phone": "9822012345"})

    assert response.status_code == 500
    assert "9822012345" not in str(read_log())


def test_exception_argument_is_logged_as_its_type(read_log):
    logger.warning("send failed: %s", ValueError("asha@example.com"))

    assert read_log()[0]["message"] == "send failed: ValueError"


@pytest.mark.parametrize(
    ("exception_text", "expected"),
    [
        ("SMTPRecipientsRefused({'asha@example.com': 550})", "SMTPRecipientsRefused"),
        (str(Retry(exc=ValueError("asha@example.com"), when=5)), "ValueError"),
        ("asha@example.com", "[redacted]"),
    ],
)
def test_task_failure_is_logged_without_its_exception_text(read_log, exception_text, expected):
    context = {"name": "send", "id": "1", "description": "raised", "exc": exception_text}

    logger.error(LOG_FAILURE, context)

    assert read_log()[0]["message"] == f"Task send[1] raised: {expected}"
