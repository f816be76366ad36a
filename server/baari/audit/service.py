from datetime import datetime
from uuid import UUID

from sqlalchemy import insert, select

from baari.audit.models import AuditAction, AuditEntry
from baari.auth.sessions import Actor
from baari.core.clock import get_now
from baari.core.database import db
from baari.core.statements import execute_core

INSERT_ENTRY = insert(AuditEntry)


def write_audit_entry(actor: Actor, patient_id: UUID, action: AuditAction) -> None:
    """The entry commits with the request, before any of its response is sent."""
    entry = {
        "clinic_id": actor.clinic_id,
        "staff_id": actor.staff_id,
        "patient_id": patient_id,
        "action": action,
        "at": get_now(),
        "device": actor.device,
    }
    execute_core(INSERT_ENTRY, entry)


def has_viewed_patient_since(actor: Actor, patient_id: UUID, since: datetime) -> bool:
    entries = select(AuditEntry.id).where(
        AuditEntry.patient_id == patient_id,
        AuditEntry.staff_id == actor.staff_id,
        AuditEntry.action == AuditAction.VIEW,
        AuditEntry.at >= since,
    )
    return db.session.scalar(entries.limit(1)) is not None
