from hmac import compare_digest

from flask import request

from baari.config import get_settings
from baari.core.access import View, declare_access_rule
from baari.core.errors import UnauthenticatedError


def check_service_key() -> None:
    expected_header = f"Bearer {get_settings().platform_service_key.get_secret_value()}"
    header = request.headers.get("Authorization", "")
    if not compare_digest(header.encode(), expected_header.encode()):
        raise UnauthenticatedError("Authorization header must hold the platform service key")


def require_service_key(view: View) -> View:
    return declare_access_rule(check_service_key)(view)
