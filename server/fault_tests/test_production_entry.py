"""The production entry point behind the TLS proxy, with TLS to PostgreSQL and Redis."""

import json

import pytest
import requests

from baari.core.clock import get_today
from fault_tests.clients import NEW_PATIENT, ClinicClient, open_day_screens
from tests.support.factories import PASSWORD
from tests.support.live_server import wait_until


@pytest.fixture
def clinic(deployment):
    deployment.wait_for_feed_listeners()
    return ClinicClient(deployment)


@pytest.fixture
def stopped_redis(deployment, clinic):
    deployment.redis.stop()
    yield
    deployment.redis.start()


@pytest.fixture
def stopped_postgres(deployment):
    deployment.postgres.stop()
    yield
    deployment.postgres.start()


def request_reset_email(deployment, clinic):
    return deployment.send_request("POST", "/auth/forgot", json={"email": clinic.email})


def test_response_through_the_proxy_has_hsts(deployment):
    assert "Strict-Transport-Security" in deployment.send_request("GET", "/health").headers


def test_request_that_bypasses_the_proxy_is_refused(deployment):
    assert requests.get(f"{deployment.api.url}/me", timeout=10).json()["code"] == "https_required"


def test_feed_delivers_a_booking_over_wss(clinic):
    with open_day_screens(clinic, 1) as (screen,):
        booking = clinic.book_slot(clinic.slot_ids[0]).json()

        wait_until(lambda: screen.appointments == [booking])


def test_export_streams_through_the_proxy(deployment, clinic):
    payment = clinic.collect_payment(clinic.book_slot(clinic.slot_ids[0]).json()["id"]).json()
    query = {"period": "month", "date": str(get_today())}

    response = clinic.send_with_retries("GET", "/transactions/export", params=query)

    assert payment["receiptNumber"] in response.text


def test_oversized_upload_gets_the_api_error(deployment, clinic):
    files = {"file": ("photo.jpg", bytes(20 * 1024 * 1024))}

    response = deployment.send_request("POST", "/clinic/photos", clinic.access_token, files=files)

    assert response.json()["code"] == "payload_too_large"


def test_email_task_is_published_over_tls(deployment, clinic):
    assert request_reset_email(deployment, clinic).status_code == 202


def test_email_request_fails_clearly_without_redis(deployment, clinic, stopped_redis):
    assert request_reset_email(deployment, clinic).json()["code"] == "task_queue_unavailable"


def test_sign_in_works_without_redis(clinic, stopped_redis):
    response = clinic.post_json("/auth/signin", email=clinic.email, password=PASSWORD)

    assert response.status_code == 200


@pytest.mark.parametrize(("path", "expected_status"), [("/health", 503), ("/health/live", 204)])
def test_health_check_without_postgres(deployment, stopped_postgres, path, expected_status):
    assert deployment.send_request("GET", path).status_code == expected_status


def test_first_request_after_a_postgres_restart_succeeds(deployment, clinic):
    deployment.postgres.stop()
    deployment.postgres.start()

    assert deployment.send_request("GET", "/me", clinic.access_token).status_code == 200


def test_every_log_line_is_json(deployment, clinic):
    entries = [json.loads(line) for line in deployment.log_path.read_text().splitlines()]

    assert {entry["logger"] for entry in entries} >= {"gunicorn.error", "baari.request"}


def test_log_holds_no_personal_data(deployment, clinic):
    clinic.book_slot(clinic.slot_ids[0])

    log = deployment.log_path.read_text()

    personal_data = (NEW_PATIENT["name"], NEW_PATIENT["phone"], clinic.email, clinic.access_token)
    assert [value for value in personal_data if value in log] == []
