from collections.abc import Sequence
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select

from baari.clinics.errors import PhotoLimitReachedError
from baari.clinics.models import ClinicPhoto
from baari.clinics.schemas import ClinicPhotoUpload
from baari.clinics.service import lock_clinic
from baari.core.database import db
from baari.core.idempotency import calculate_request_hash, is_repeated_request
from baari.core.images import read_uploaded_image
from baari.core.media import get_media_storage
from baari.core.statements import fetch_one

MAX_PHOTO_COUNT = 10


def list_photos(clinic_id: UUID) -> Sequence[ClinicPhoto]:
    return db.session.scalars(
        select(ClinicPhoto)
        .where(ClinicPhoto.clinic_id == clinic_id)
        .order_by(ClinicPhoto.sort_order)
    ).all()


def get_photo(clinic_id: UUID, photo_id: UUID) -> ClinicPhoto:
    return fetch_one(
        select(ClinicPhoto).where(ClinicPhoto.id == photo_id, ClinicPhoto.clinic_id == clinic_id)
    )


def create_photo(clinic_id: UUID, upload: ClinicPhotoUpload) -> ClinicPhoto:
    """Append the photo `upload.id`, unless an identical request already has."""
    image = read_uploaded_image(upload.file)
    request_hash = calculate_request_hash(upload, clinic_id, sha256(image.thumbnail).hexdigest())
    if is_repeated_request(ClinicPhoto, upload.id, request_hash):
        return get_photo(clinic_id, upload.id)

    lock_clinic(clinic_id)
    photos = list_photos(clinic_id)
    if len(photos) >= MAX_PHOTO_COUNT:
        raise PhotoLimitReachedError(f"clinic already has {MAX_PHOTO_COUNT} photos")
    storage = get_media_storage()
    prefix = f"clinic-photos/{clinic_id}"
    photo = ClinicPhoto(
        id=upload.id,
        request_hash=request_hash,
        clinic_id=clinic_id,
        sort_order=photos[-1].sort_order + 1 if photos else 0,
        object_key=storage.create_object(prefix, image.content),
        thumbnail_object_key=storage.create_object(prefix, image.thumbnail),
        mime_type=image.mime_type,
    )
    db.session.add(photo)
    return photo


def set_cover_photo(clinic_id: UUID, photo_id: UUID) -> None:
    lock_clinic(clinic_id)
    photo = get_photo(clinic_id, photo_id)
    photo.sort_order = list_photos(clinic_id)[0].sort_order - 1


def delete_photo(clinic_id: UUID, photo_id: UUID) -> None:
    lock_clinic(clinic_id)
    photo = get_photo(clinic_id, photo_id)
    db.session.delete(photo)
    # Delete the files after the commit, so that no row references a missing file.
    db.session.commit()
    for object_key in (photo.object_key, photo.thumbnail_object_key):
        get_media_storage().delete_object(object_key)
