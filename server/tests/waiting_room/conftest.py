import pytest

from tests.support.clients import create_role_client


@pytest.fixture
def board_client(clinic):
    """A session that opened the board with the exit PIN 4821."""
    client = create_role_client(clinic, "frontdesk")
    client.post("/waiting-room/open", json={"exitPin": "4821"})
    return client
