from io import BytesIO
from uuid import uuid4

from tests.support.images import build_image


def upload_photo(client, photo_id=None, content=None):
    form = {"id": photo_id or str(uuid4()), "file": (BytesIO(content or build_image()), "a.jpg")}
    return client.post("/clinic/photos", data=form)


def create_photos(client, photo_count):
    """Return the ids, in upload order."""
    return [upload_photo(client).json["id"] for _ in range(photo_count)]
