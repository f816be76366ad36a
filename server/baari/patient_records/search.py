from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from baari.appointments.models import Appointment
from baari.appointments.patient_scope import IS_PATIENT_VISIBLE
from baari.appointments.queries import IS_APPOINTMENT_VISIBLE
from baari.auth.sessions import Actor
from baari.core.clock import get_today
from baari.core.statements import fetch_dicts
from baari.doctors.scope import bind_actor
from baari.patient_records.schemas import RecentPatient
from baari.patients.models import Patient
from baari.patients.schemas import PatientSummary
from baari.patients.service import calculate_phone_hash

RECENT_PERIOD = timedelta(days=30)
RECENT_PATIENT_COUNT = 20

SELECT_SUMMARIES = select(Patient.id, Patient.name.label("name"), Patient.birth_year, Patient.sex)
SELECT_BY_PHONE = SELECT_SUMMARIES.where(
    Patient.phone_hash == bindparam("phone_hash"), IS_PATIENT_VISIBLE
).order_by(Patient.created_at, Patient.id)


def search_patients(actor: Actor, e164_phone: str) -> list[PatientSummary]:
    phone_hash = calculate_phone_hash(actor.clinic_id, e164_phone)
    rows = fetch_dicts(SELECT_BY_PHONE, bind_actor(actor, phone_hash=phone_hash))
    return [PatientSummary.model_validate(row) for row in rows]


def list_recent_patients(actor: Actor) -> list[RecentPatient]:
    """Return the patients who checked in last, within RECENT_PERIOD."""
    is_visible_check_in = IS_APPOINTMENT_VISIBLE & Appointment.checked_in_at.is_not(None)
    visit = aliased(Appointment)
    last_visit_id = (
        select(Appointment.id)
        .where(Appointment.patient_id == visit.patient_id, is_visible_check_in)
        .order_by(Appointment.checked_in_at.desc(), Appointment.id)
        .limit(1)
    )
    # Reads the days newest first and stops at the limit, instead of grouping the whole period.
    rows = fetch_dicts(
        SELECT_SUMMARIES.add_columns(visit.service_date.label("last_visit_date"))
        .join(visit, visit.patient_id == Patient.id)
        .where(
            visit.clinic_id == actor.clinic_id,
            visit.service_date >= get_today() - RECENT_PERIOD,
            visit.checked_in_at.is_not(None),
            visit.id == last_visit_id.scalar_subquery(),
        )
        .order_by(visit.service_date.desc(), visit.checked_in_at.desc(), Patient.id)
        .limit(RECENT_PATIENT_COUNT),
        bind_actor(actor),
    )
    return [RecentPatient.model_validate(row) for row in rows]
