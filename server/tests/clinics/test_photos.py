from uuid import uuid4

import pytest

from tests.clinics.factories import create_photos, upload_photo
from tests.support.clients import run_concurrently
from tests.support.environment import MEDIA_DIRECTORY
from tests.support.images import build_image, open_image


def list_photo_ids(client):
    return [photo["id"] for photo in client.get("/clinic/photos").json["items"]]


def count_files(clinic):
    return len(list((MEDIA_DIRECTORY / "clinic-photos" / str(clinic.id)).iterdir()))


def test_photos_are_listed_in_upload_order(admin_client):
    photo_ids = create_photos(admin_client, 3)

    assert list_photo_ids(admin_client) == photo_ids


def test_cover_photo_is_listed_first(admin_client):
    first_id, second_id, third_id = create_photos(admin_client, 3)

    admin_client.post(f"/clinic/photos/{third_id}/cover")

    assert list_photo_ids(admin_client) == [third_id, first_id, second_id]


@pytest.mark.parametrize(("variant", "expected_width"), [("image", 960), ("thumbnail", 480)])
def test_photo_is_served_in_two_sizes(admin_client, variant, expected_width):
    photo_id = upload_photo(admin_client, content=build_image(size=(960, 640))).json["id"]

    response = admin_client.get(f"/clinic/photos/{photo_id}/{variant}")

    assert open_image(response.data).width == expected_width


def test_eleventh_photo_is_refused_and_not_stored(admin_client, clinic):
    create_photos(admin_client, 10)

    response = upload_photo(admin_client)

    assert (response.json["code"], count_files(clinic)) == ("photo_limit_reached", 20)


def test_concurrent_uploads_stop_at_ten(admin_client):
    create_photos(admin_client, 8)

    run_concurrently(lambda _: upload_photo(admin_client), range(4))

    assert len(list_photo_ids(admin_client)) == 10


def test_repeated_upload_creates_one_photo(admin_client):
    photo_id = str(uuid4())

    statuses = [upload_photo(admin_client, photo_id).status_code for _ in range(2)]

    assert (statuses, list_photo_ids(admin_client)) == ([201, 201], [photo_id])


def test_file_that_is_no_image_is_refused(admin_client):
    assert upload_photo(admin_client, content=b"%PDF-1.7").status_code == 415


def test_delete_removes_the_photo_and_its_files(admin_client, clinic):
    (photo_id,) = create_photos(admin_client, 1)

    admin_client.delete(f"/clinic/photos/{photo_id}")

    assert (list_photo_ids(admin_client), count_files(clinic)) == ([], 0)
