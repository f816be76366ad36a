"""`tests/test_route_access.py` shows that no staff session reaches a platform route."""

import pytest

from tests.platform_api.route_cases import ROUTE_NAMES
from tests.support.clients import create_client
from tests.support.environment import PLATFORM_SERVICE_KEY
from tests.test_route_access import PRIVATE_ROUTES, send_empty_request


def test_service_key_reaches_the_platform_routes_and_no_staff_route(platform_client):
    admitted_routes = {
        name
        for name in PRIVATE_ROUTES
        if send_empty_request(platform_client, name).status_code != 401
    }

    assert admitted_routes == set(ROUTE_NAMES)


@pytest.mark.parametrize("key", ["", PLATFORM_SERVICE_KEY[:-1], f"{PLATFORM_SERVICE_KEY}p", "é"])
def test_wrong_key_is_refused(key):
    assert create_client(key).get("/platform/clinics").status_code == 401
