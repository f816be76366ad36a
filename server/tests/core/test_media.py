import pytest

from baari.core.media import MediaStorage, build_image_response, get_media_storage
from tests.support.environment import get_app


@pytest.fixture(autouse=True)
def app_context():
    with get_app().app_context():
        yield


@pytest.fixture
def storage(tmp_path):
    return MediaStorage(str(tmp_path))


def test_object_is_read_back_unchanged(storage):
    object_key = storage.create_object("reports", b"chest x-ray")

    assert storage.read_object(object_key) == b"chest x-ray"


def test_object_is_encrypted_on_disk(storage, tmp_path):
    object_key = storage.create_object("reports", b"chest x-ray")

    assert b"chest x-ray" not in (tmp_path / object_key).read_bytes()


def test_deleted_object_leaves_no_file(storage, tmp_path):
    object_key = storage.create_object("reports", b"chest x-ray")

    storage.delete_object(object_key)

    assert not (tmp_path / object_key).exists()


def test_image_response_forbids_caching():
    object_key = get_media_storage().create_object("reports", b"chest x-ray")

    response = build_image_response(object_key, "image/png")

    assert response.headers["Cache-Control"] == "no-store"
