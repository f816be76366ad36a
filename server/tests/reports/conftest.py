import pytest

from tests.support.factories import create_appointment


@pytest.fixture
def appointment(doctor):
    return create_appointment(doctor, status="in_consultation")
