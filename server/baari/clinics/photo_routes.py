from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.clinics import photos
from baari.clinics.schemas import ClinicPhotoList, ClinicPhotoUpload, ClinicPhotoView
from baari.core.media import IMAGE_SCHEMA, build_image_response
from baari.core.schemas import NO_CONTENT

blueprint = APIBlueprint("photos", __name__, url_prefix="/clinic/photos")


@blueprint.get("")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(ClinicPhotoList)
def list_clinic_photos() -> ClinicPhotoList:
    return ClinicPhotoList(items=photos.list_photos(get_actor().clinic_id))


@blueprint.post("")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(ClinicPhotoUpload, location="files", arg_name="upload")
@blueprint.output(ClinicPhotoView, status_code=201)
def upload_clinic_photo(upload: ClinicPhotoUpload) -> ClinicPhotoView:
    return ClinicPhotoView.model_validate(photos.create_photo(get_actor().clinic_id, upload))


@blueprint.post("/<uuid:photo_id>/cover")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output({}, status_code=204)
def set_cover_photo(photo_id: UUID) -> str:
    photos.set_cover_photo(get_actor().clinic_id, photo_id)
    return NO_CONTENT


@blueprint.delete("/<uuid:photo_id>")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output({}, status_code=204)
def delete_clinic_photo(photo_id: UUID) -> str:
    photos.delete_photo(get_actor().clinic_id, photo_id)
    return NO_CONTENT


@blueprint.get("/<uuid:photo_id>/image")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(IMAGE_SCHEMA, content_type="image/*")
def get_clinic_photo_image(photo_id: UUID) -> Response:
    photo = photos.get_photo(get_actor().clinic_id, photo_id)
    return build_image_response(photo.object_key, photo.mime_type)


@blueprint.get("/<uuid:photo_id>/thumbnail")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(IMAGE_SCHEMA, content_type="image/*")
def get_clinic_photo_thumbnail(photo_id: UUID) -> Response:
    photo = photos.get_photo(get_actor().clinic_id, photo_id)
    return build_image_response(photo.thumbnail_object_key, photo.mime_type)
