from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import aliased

from baari.appointments.models import Appointment
from baari.appointments.patient_scope import build_patient_filter
from baari.appointments.queries import build_visibility_filter
from baari.auth.sessions import Actor
from baari.core.clock import get_today
from baari.core.database import db
from baari.patient_records.schemas import RecentPatient
from baari.patients.models import Patient
from baari.patients.service import calculate_phone_hash

RECENT_PERIOD = timedelta(days=30)
RECENT_PATIENT_COUNT = 20


def search_patients(actor: Actor, e164_phone: str) -> Sequence[Patient]:
    phone_hash = calculate_phone_hash(actor.clinic_id, e164_phone)
    return db.session.scalars(
        select(Patient)
        .where(Patient.phone_hash == phone_hash, build_patient_filter(actor))
        .order_by(Patient.created_at, Patient.id)
    ).all()


def list_recent_patients(actor: Actor) -> list[RecentPatient]:
    """Return the patients who checked in last, within RECENT_PERIOD."""
    is_visible_check_in = build_visibility_filter(actor) & Appointment.checked_in_at.is_not(None)
    visit = aliased(Appointment)
    last_visit_id = (
        select(Appointment.id)
        .where(Appointment.patient_id == visit.patient_id, is_visible_check_in)
        .order_by(Appointment.checked_in_at.desc(), Appointment.id)
        .limit(1)
    )
    # Reads the days newest first and stops at the limit, instead of grouping the whole period.
    rows = db.session.execute(
        select(
            Patient.id,
            Patient.name,
            Patient.birth_year,
            Patient.sex,
            visit.service_date.label("last_visit_date"),
        )
        .join(visit, visit.patient_id == Patient.id)
        .where(
            visit.clinic_id == actor.clinic_id,
            visit.service_date >= get_today() - RECENT_PERIOD,
            visit.checked_in_at.is_not(None),
            visit.id == last_visit_id.scalar_subquery(),
        )
        .order_by(visit.service_date.desc(), visit.checked_in_at.desc(), Patient.id)
        .limit(RECENT_PATIENT_COUNT)
    )
    return [RecentPatient.model_validate(row) for row in rows]
