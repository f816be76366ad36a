from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import AfterValidator, Field

from baari.clinics.models import ClinicStatus
from baari.clinics.validation import normalize_gstin, normalize_pincode
from baari.core.schemas import OptionalLine, Paragraph, Phone, RequiredLine, Schema

GstRateBasisPoints = Annotated[int, Field(ge=0, le=10_000)]


class ClinicView(Schema):
    id: UUID
    name: str
    address: str
    city: str
    pincode: str | None
    registration_no: str
    gstin: str | None
    phone: str | None
    status: ClinicStatus
    gst_rate_basis_points: int
    is_gst_rate_confirmed: bool
    booking_url: str


class ClinicPatch(Schema):
    """An omitted field keeps its stored value; the defaults here are never written."""

    name: RequiredLine = ""
    address: Paragraph = ""
    city: OptionalLine = ""
    pincode: Annotated[str, AfterValidator(normalize_pincode)] | None = None
    registration_no: OptionalLine = ""
    gstin: Annotated[str, AfterValidator(normalize_gstin)] | None = None
    phone: Phone | None = None
    gst_rate_basis_points: GstRateBasisPoints = 0


class ClinicPhotoUpload(Schema):
    id: UUID
    file: UploadFile = Field(exclude=True)


class ClinicPhotoView(Schema):
    id: UUID


class ClinicPhotoList(Schema):
    # The first is the cover photo.
    items: list[ClinicPhotoView]
