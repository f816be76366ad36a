import pytest

from tests.support.clients import create_client


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status", "expected_code"),
    [
        ("GET", "/unknown", "", 404, "not_found"),
        ("DELETE", "/health", "", 405, "bad_request"),
        ("POST", "/auth/signin", "{", 400, "bad_request"),
        ("POST", "/auth/signin", "[]", 422, "validation_failed"),
        pytest.param("POST", "/auth/signin", " " * 70_000, 413, "payload_too_large", id="large"),
    ],
)
def test_bad_request_gets_the_error_shape(method, path, body, expected_status, expected_code):
    response = create_client().open(path, method=method, data=body)

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
