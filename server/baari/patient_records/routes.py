from uuid import UUID

from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.patient_records import audit_log, records, search
from baari.patient_records.schemas import (
    AuditEntryPage,
    AuditQuery,
    PatientList,
    PatientPhone,
    PatientRecord,
    PatientSearchRequest,
    RecentPatientList,
)
from baari.patients.schemas import PatientIdentity, PatientSummary

blueprint = APIBlueprint("patient_records", __name__)


@blueprint.post("/patients/search")
@require_permission(Permission.VIEW_PATIENTS)
@blueprint.input(PatientSearchRequest, arg_name="body")
@blueprint.output(PatientList)
def search_patients(body: PatientSearchRequest) -> PatientList:
    """A POST, so that the phone number stays out of URLs and access logs."""
    return PatientList(items=search.search_patients(get_actor(), body.phone))


@blueprint.get("/patients/recent")
@require_permission(Permission.VIEW_PATIENTS)
@blueprint.output(RecentPatientList)
def list_recent_patients() -> RecentPatientList:
    return RecentPatientList(items=search.list_recent_patients(get_actor()))


@blueprint.post("/patients/<uuid:patient_id>/open")
@require_permission(Permission.VIEW_PATIENTS)
@blueprint.output(PatientRecord)
def open_patient_record(patient_id: UUID) -> PatientRecord:
    """Commits a `view` audit entry, then returns the record."""
    return records.open_record(get_actor(), patient_id)


@blueprint.post("/patients/<uuid:patient_id>/phone")
@require_permission(Permission.VIEW_PATIENTS)
@blueprint.output(PatientPhone)
def reveal_patient_phone(patient_id: UUID) -> PatientPhone:
    """Commits a `view` audit entry, then returns the number to call."""
    return PatientPhone(phone=records.reveal_phone(get_actor(), patient_id))


@blueprint.put("/patients/<uuid:patient_id>")
@require_permission(Permission.EDIT_PATIENTS)
@blueprint.input(PatientIdentity, arg_name="body")
@blueprint.output(PatientSummary)
def update_patient(patient_id: UUID, body: PatientIdentity) -> PatientSummary:
    return PatientSummary.model_validate(records.update_identity(get_actor(), patient_id, body))


@blueprint.get("/audit-entries")
@require_permission(Permission.VIEW_AUDIT_LOG)
@blueprint.input(AuditQuery, location="query", arg_name="query")
@blueprint.output(AuditEntryPage)
def list_audit_entries(query: AuditQuery) -> AuditEntryPage:
    return audit_log.list_entries(get_actor(), query)
