from hashlib import sha256
from uuid import UUID

from sqlalchemy import select

from baari.appointments.queries import get_visible_appointment
from baari.audit.models import AuditAction
from baari.audit.service import write_audit_entry
from baari.auth.sessions import Actor
from baari.core.database import db
from baari.core.idempotency import calculate_request_hash, is_repeated_request
from baari.core.images import read_uploaded_image
from baari.core.media import get_media_storage
from baari.core.statements import lock_one
from baari.reports.models import Report
from baari.reports.schemas import ReportUpload


def get_patient_id(actor: Actor, appointment_id: UUID) -> UUID:
    """Raises NotFoundError unless `actor` may work on `appointment_id`."""
    return get_visible_appointment(actor, appointment_id).patient_id


def create_report(actor: Actor, appointment_id: UUID, upload: ReportUpload) -> Report:
    """Create the report `upload.id`, unless an identical request already has."""
    image = read_uploaded_image(upload.file)
    patient_id = get_patient_id(actor, appointment_id)
    # The thumbnail identifies the image, and is small enough to hash on the event loop.
    image_digest = sha256(image.thumbnail).hexdigest()
    request_hash = calculate_request_hash(upload, appointment_id, image_digest)
    if is_repeated_request(Report, upload.id, request_hash):
        return db.session.get_one(Report, upload.id)

    storage = get_media_storage()
    prefix = f"reports/{actor.clinic_id}"
    report = Report(
        id=upload.id,
        request_hash=request_hash,
        appointment_id=appointment_id,
        object_key=storage.create_object(prefix, image.content),
        thumbnail_object_key=storage.create_object(prefix, image.thumbnail),
        mime_type=image.mime_type,
        pixel_count=image.pixel_count,
        caption=upload.caption,
        shared_with_patient=upload.shared_with_patient,
        uploaded_by=actor.staff_id,
    )
    db.session.add(report)
    write_audit_entry(actor, patient_id, AuditAction.REPORT_UPLOAD)
    db.session.flush()
    return report


def lock_report_for_edit(actor: Actor, report_id: UUID) -> Report:
    """Authorise the edit, and write its audit entry."""
    report = lock_one(select(Report).where(Report.id == report_id))
    write_audit_entry(actor, get_patient_id(actor, report.appointment_id), AuditAction.EDIT)
    return report


def set_report_sharing(actor: Actor, report_id: UUID, is_shared: bool) -> Report:
    report = lock_report_for_edit(actor, report_id)
    report.shared_with_patient = is_shared
    return report


def delete_report(actor: Actor, report_id: UUID) -> None:
    report = lock_report_for_edit(actor, report_id)
    db.session.delete(report)
    # Commit first: a file without a row is unreachable, a row without its file is an error.
    db.session.commit()
    storage = get_media_storage()
    storage.delete_object(report.object_key)
    storage.delete_object(report.thumbnail_object_key)
