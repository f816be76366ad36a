import pytest

from tests.support.clients import create_member_client
from tests.support.factories import create_member


@pytest.fixture
def member(clinic):
    return create_member(clinic)


@pytest.fixture
def member_client(member):
    return create_member_client(member)
