"""Clinic photos, and reports on recent visits."""

from io import BytesIO
from uuid import uuid4

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from baari.appointments.models import Appointment
from baari.audit.models import AuditAction, AuditEntry
from baari.auth.models import Role
from baari.clinics.photos import create_photo
from baari.clinics.schemas import ClinicPhotoUpload
from baari.core.database import db
from baari.core.images import SanitizedImage, sanitize_image
from baari.core.media import get_media_storage
from baari.reports.models import Report
from dev.server.seed import drawings
from dev.server.seed.clinic import CLINIC_ID, MENON_ID, RAO_ID, STAFF_IDS
from dev.server.seed.records import DEVICES

REPORTED_VISIT_COUNT = 6


def create_clinic_photos() -> None:
    for draw_photo in (
        drawings.draw_entrance,
        drawings.draw_reception,
        drawings.draw_consulting_room,
    ):
        file = FileStorage(BytesIO(draw_photo()), "photo.jpg")
        create_photo(CLINIC_ID, ClinicPhotoUpload(id=uuid4(), file=file))


def attach_report(visit: Appointment, image: SanitizedImage, caption: str, is_shared: bool) -> None:
    storage, prefix = get_media_storage(), f"reports/{CLINIC_ID}"
    uploader_id = STAFF_IDS[Role.DOCTOR if visit.doctor_id == RAO_ID else Role.ADMIN]
    db.session.add(
        Report(
            appointment_id=visit.id,
            object_key=storage.create_object(prefix, image.content),
            thumbnail_object_key=storage.create_object(prefix, image.thumbnail),
            mime_type=image.mime_type,
            pixel_count=image.pixel_count,
            caption=caption,
            shared_with_patient=is_shared,
            uploaded_by=uploader_id,
            created_at=visit.started_at,
        )
    )
    db.session.add(
        AuditEntry(
            clinic_id=CLINIC_ID,
            staff_id=uploader_id,
            patient_id=visit.patient_id,
            action=AuditAction.REPORT_UPLOAD,
            at=visit.started_at,
            device=DEVICES[Role.DOCTOR],
        )
    )


def create_reports() -> None:
    latest_visits = (
        select(Appointment)
        .where(Appointment.started_at.is_not(None))
        .order_by(Appointment.starts_at.desc())
        .limit(REPORTED_VISIT_COUNT)
    )
    chest_xray = sanitize_image(drawings.draw_chest_xray())
    ecg = sanitize_image(drawings.draw_ecg())
    knee_xray = sanitize_image(drawings.draw_knee_xray())
    for visit in db.session.scalars(latest_visits.where(Appointment.doctor_id == RAO_ID)).all():
        attach_report(visit, chest_xray, "Chest X-ray", is_shared=True)
        attach_report(visit, ecg, "ECG", is_shared=False)
    for visit in db.session.scalars(latest_visits.where(Appointment.doctor_id == MENON_ID)).all():
        attach_report(visit, knee_xray, "Right knee X-ray", is_shared=True)
