import pytest

from tests.support.environment import create_app_with
from tests.support.factories import TODAY, generate_email

HTTPS = {"X-Forwarded-Proto": "https"}


@pytest.fixture(scope="module")
def proxied_client(database):
    return create_app_with(is_https_required=True, sign_up_rate_limit="1 per hour").test_client()


def sign_up_from(client, forwarded_for):
    body = {"email": generate_email(), "password": "long enough password", "clinicName": "Clinic"}
    headers = HTTPS | {"X-Forwarded-For": forwarded_for}
    return client.post("/auth/signup", json=body, headers=headers).status_code


@pytest.mark.parametrize("path", ["/me", "/socket.io/?EIO=4&transport=websocket"])
def test_plain_http_is_refused(proxied_client, path):
    response = proxied_client.get(path)

    assert (response.status_code, response.json["code"]) == (403, "https_required")


@pytest.mark.parametrize("path", ["/health", "/health/live"])
def test_health_check_is_served_over_plain_http(proxied_client, path):
    assert proxied_client.get(path).status_code == 204


def test_https_response_has_hsts(proxied_client):
    response = proxied_client.get("/me", headers=HTTPS)

    assert response.headers["Strict-Transport-Security"] == "max-age=63072000; includeSubDomains"


def test_forwarded_scheme_is_ignored_without_a_trusted_proxy():
    client = create_app_with(is_https_required=True, trusted_proxy_count=0).test_client()

    assert client.get("/me", headers=HTTPS).json["code"] == "https_required"


def test_rate_limit_counts_each_client_address_separately(proxied_client):
    sign_up_from(proxied_client, "192.0.2.1")

    assert sign_up_from(proxied_client, "192.0.2.2") == 201


def test_rate_limit_ignores_addresses_that_the_client_supplied(proxied_client):
    sign_up_from(proxied_client, "192.0.2.1")

    assert sign_up_from(proxied_client, "192.0.2.99, 192.0.2.1") == 429


def test_patient_data_forbids_caching(desk_client):
    response = desk_client.get(f"/appointments?date={TODAY}")

    assert response.headers["Cache-Control"] == "no-store"
