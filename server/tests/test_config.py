import subprocess
import sys

import pytest
from pydantic import ValidationError

from baari.config import Settings
from tests.support.environment import SERVER_DIRECTORY, SETTINGS
from tests.support.live_server import build_process_environment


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


def test_production_entry_refuses_to_start_and_names_the_missing_key():
    environment = build_process_environment()
    del environment["JWT_SECRET"]

    result = subprocess.run(
        [sys.executable, "-m", "gunicorn", "--bind", "127.0.0.1:0"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert result.returncode != 0
    assert "invalid setting JWT_SECRET: Field required" in result.stderr
