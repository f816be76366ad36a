import fsspec
import pytest

from baari.core.media import MediaStorage, build_image_response, get_media_storage
from tests.support.environment import get_app


@pytest.fixture(autouse=True)
def app_context():
    with get_app().app_context():
        yield


@pytest.fixture(params=["", "memory://"], ids=["directory", "non-directory URL"])
def media_url(request, tmp_path):
    return f"{request.param}{tmp_path}"


@pytest.fixture
def storage(media_url):
    return MediaStorage(media_url)


def test_object_is_read_back_unchanged(storage):
    object_key = storage.create_object("reports", b"chest x-ray")

    assert storage.read_object(object_key) == b"chest x-ray"


def test_stored_object_is_encrypted(storage, media_url):
    object_key = storage.create_object("reports", b"chest x-ray")

    with fsspec.open(f"{media_url}/{object_key}") as file:
        assert b"chest x-ray" not in file.read()


def test_deleted_object_leaves_no_file(storage, media_url):
    object_key = storage.create_object("reports", b"chest x-ray")

    storage.delete_object(object_key)

    filesystem, path = fsspec.url_to_fs(f"{media_url}/{object_key}")
    assert not filesystem.exists(path)


def test_image_response_forbids_caching():
    object_key = get_media_storage().create_object("reports", b"chest x-ray")

    response = build_image_response(object_key, "image/png")

    assert response.headers["Cache-Control"] == "no-store"
