from sqlalchemy import ColumnElement, select

from baari.appointments.patient_scope import get_visible_patient
from baari.audit.models import AuditEntry
from baari.auth.models import StaffMember
from baari.auth.sessions import Actor
from baari.core.clock import get_day_bounds
from baari.core.pagination import fetch_page
from baari.patient_records.schemas import AuditEntryPage, AuditQuery
from baari.patients.models import Patient
from baari.staff.members import get_member

SELECT_ENTRIES = (
    select(
        AuditEntry.id,
        AuditEntry.staff_id,
        StaffMember.name.label("staff_name"),
        StaffMember.role.label("staff_role"),
        AuditEntry.patient_id,
        Patient.name.label("patient_name"),
        AuditEntry.action,
        AuditEntry.at,
        AuditEntry.device,
    )
    .join(StaffMember, StaffMember.id == AuditEntry.staff_id)
    .join(Patient, Patient.id == AuditEntry.patient_id)
)


def build_conditions(actor: Actor, query: AuditQuery) -> list[ColumnElement[bool]]:
    conditions = [AuditEntry.clinic_id == actor.clinic_id]
    if query.staff_id is not None:
        conditions.append(AuditEntry.staff_id == get_member(actor.clinic_id, query.staff_id).id)
    if query.patient_id is not None:
        conditions.append(AuditEntry.patient_id == get_visible_patient(actor, query.patient_id).id)
    if query.date is not None:
        day_start, day_end = get_day_bounds(query.date)
        conditions += [AuditEntry.at >= day_start, AuditEntry.at < day_end]
    return conditions


def list_entries(actor: Actor, query: AuditQuery) -> AuditEntryPage:
    statement = SELECT_ENTRIES.where(*build_conditions(actor, query))
    rows, next_cursor = fetch_page(statement, AuditEntry.at, AuditEntry.id, query.cursor)
    return AuditEntryPage(items=rows, next_cursor=next_cursor)
