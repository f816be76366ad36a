from datetime import datetime
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from baari.core.schemas import OptionalLine, Schema


class ReportUpload(Schema):
    id: UUID
    file: UploadFile = Field(exclude=True)
    caption: OptionalLine = ""
    shared_with_patient: bool


class ReportSharingRequest(Schema):
    shared_with_patient: bool


class ReportView(Schema):
    id: UUID
    appointment_id: UUID
    object_key: str
    # Lets a phone scale down an image that it has too little memory to draw.
    pixel_count: int
    caption: str
    shared_with_patient: bool
    created_at: datetime
