"""Every function here that reveals or changes a patient's identity writes an audit entry."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import bindparam, func, select

from baari.appointments.models import Appointment
from baari.appointments.patient_scope import get_visible_patient
from baari.appointments.queries import IS_APPOINTMENT_VISIBLE, SELECT_VIEWS
from baari.audit.models import AuditAction
from baari.audit.service import write_audit_entry
from baari.auth.sessions import Actor
from baari.billing.models import NET_PAISE, Transaction
from baari.core.statements import fetch_dicts
from baari.doctors.scope import bind_actor
from baari.patient_records.schemas import PatientRecord, Visit
from baari.patients.models import Patient
from baari.patients.schemas import PatientIdentity
from baari.patients.service import set_identity
from baari.recalls.queries import list_open_recalls
from baari.reports.models import Report
from baari.reports.queries import list_patient_reports

PAID_PAISE = (
    select(func.coalesce(func.sum(NET_PAISE), 0))
    .where(Transaction.appointment_id == Appointment.id)
    .scalar_subquery()
)
SELECT_VISITS = SELECT_VIEWS.where(Appointment.patient_id == bindparam("patient_id")).add_columns(
    PAID_PAISE.label("paid_paise"), IS_APPOINTMENT_VISIBLE.is_not(True).label("is_read_only")
)


def access_patient(actor: Actor, patient_id: UUID, action: AuditAction) -> Patient:
    patient = get_visible_patient(actor, patient_id)
    write_audit_entry(actor, patient.id, action)
    return patient


def list_visits(actor: Actor, patient_id: UUID) -> list[Visit]:
    rows = fetch_dicts(SELECT_VISITS, bind_actor(actor, patient_id=patient_id))

    reports_by_appointment_id: defaultdict[UUID, list[Report]] = defaultdict(list)
    for report in list_patient_reports(patient_id):
        reports_by_appointment_id[report.appointment_id].append(report)

    return [
        Visit(
            appointment=row,
            paid_paise=row["paid_paise"],
            is_read_only=row["is_read_only"],
            reports=reports_by_appointment_id[row["id"]],
        )
        for row in reversed(rows)
    ]


def open_record(actor: Actor, patient_id: UUID) -> PatientRecord:
    patient = access_patient(actor, patient_id, AuditAction.VIEW)
    return PatientRecord(
        id=patient.id,
        name=patient.name,
        phone=patient.phone,
        birth_year=patient.birth_year,
        sex=patient.sex,
        visits=list_visits(actor, patient.id),
        recalls=list_open_recalls(actor, patient.id),
    )


def reveal_phone(actor: Actor, patient_id: UUID) -> str:
    return access_patient(actor, patient_id, AuditAction.VIEW).phone


def update_identity(actor: Actor, patient_id: UUID, identity: PatientIdentity) -> Patient:
    patient = access_patient(actor, patient_id, AuditAction.EDIT)
    set_identity(patient, identity)
    return patient
