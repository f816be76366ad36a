from uuid import UUID

from baari.audit.models import AuditAction, AuditEntry
from baari.auth.sessions import Actor
from baari.core.clock import get_now
from baari.core.database import db


def write_audit_entry(actor: Actor, patient_id: UUID, action: AuditAction) -> None:
    """The entry commits with the request, before any of its response is sent."""
    db.session.add(
        AuditEntry(
            clinic_id=actor.clinic_id,
            staff_id=actor.staff_id,
            patient_id=patient_id,
            action=action,
            at=get_now(),
            device=actor.device,
        )
    )
