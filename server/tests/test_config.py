import pytest
from pydantic import ValidationError

from baari.config import Settings
from tests.support.environment import SERVER_DIRECTORY, SETTINGS


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"jwt_secret": "short"}, "jwt_secret"),
        ({"encryption_keys": {1: "c2hvcnQ="}}, "encryption_keys"),
        ({"active_encryption_key_id": 2}, "ENCRYPTION_KEYS has no key with id 2"),
        ({"redis_url": "rediss://127.0.0.1"}, "ssl_cert_reqs=required"),
        ({"sign_up_rate_limit": "often"}, "sign_up_rate_limit"),
    ],
)
def test_invalid_setting_is_named(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        Settings(**SETTINGS | overrides)


@pytest.mark.parametrize("name", Settings.model_fields)
def test_setting_is_documented(name):
    assert f"`{name.upper()}`" in (SERVER_DIRECTORY.parent / "docs/configuration.md").read_text()
