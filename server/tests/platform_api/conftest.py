import pytest

from tests.support.clients import create_client
from tests.support.environment import PLATFORM_SERVICE_KEY
from tests.support.factories import create_clinic


@pytest.fixture
def clinic():
    return create_clinic(
        address="14 Karve Road",
        city="Pune",
        pincode="411004",
        phone="+912025431234",
        registration_no="PMC/2019/0457",
        status="live",
    )


@pytest.fixture
def platform_client():
    return create_client(PLATFORM_SERVICE_KEY)
