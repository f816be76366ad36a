from baari.audit.models import AuditEntry
from baari.core.clock import get_now
from tests.support.environment import execute_sql
from tests.support.factories import save_entity


def create_audit_entry(member, patient, **overrides):
    fields = {"action": "view", "at": get_now(), "device": "Pixel 8", **overrides}
    return save_entity(
        AuditEntry(clinic_id=member.clinic_id, staff_id=member.id, patient_id=patient.id, **fields)
    )


def list_audit_actions(patient_id):
    rows = execute_sql("SELECT action FROM audit_entry WHERE patient_id = %s", [patient_id])
    return [action for (action,) in rows]
