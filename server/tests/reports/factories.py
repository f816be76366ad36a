from io import BytesIO
from uuid import uuid4

from baari.clinics.models import Clinic
from baari.core.media import get_media_storage
from baari.reports.models import Report
from tests.support.environment import get_app
from tests.support.factories import create_member, save_entity
from tests.support.images import build_image


def create_report(appointment, content=None, **overrides):
    content = content or build_image()
    with get_app().app_context():
        object_key = get_media_storage().create_object("reports", content)
        thumbnail_object_key = get_media_storage().create_object("reports", content)
    fields = {"caption": "Chest X-ray", "shared_with_patient": True, **overrides}
    return save_entity(
        Report(
            appointment_id=appointment.id,
            object_key=object_key,
            thumbnail_object_key=thumbnail_object_key,
            mime_type="image/jpeg",
            pixel_count=120_000,
            uploaded_by=create_member(Clinic(id=appointment.clinic_id)).id,
            **fields,
        )
    )


def build_upload_request(appointment, content=None, **overrides):
    """Return the test client's arguments."""
    form = {
        "id": str(uuid4()),
        "file": (BytesIO(content or build_image()), "रिपोर्ट.jpg"),
        "caption": "Chest X-ray",
        "sharedWithPatient": "true",
        **overrides,
    }
    return {"path": f"/appointments/{appointment.id}/reports", "data": form}
