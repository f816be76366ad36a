from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import func, select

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
    rows = db.session.execute(
        select(
            Patient.id,
            Patient.name,
            Patient.birth_year,
            Patient.sex,
            func.max(Appointment.service_date).label("last_visit_date"),
        )
        .join(Appointment, Appointment.patient_id == Patient.id)
        .where(
            build_visibility_filter(actor),
            Appointment.service_date >= get_today() - RECENT_PERIOD,
            Appointment.checked_in_at.is_not(None),
        )
        .group_by(Patient.id)
        .order_by(func.max(Appointment.checked_in_at).desc(), Patient.id)
        .limit(RECENT_PATIENT_COUNT)
    )
    return [RecentPatient.model_validate(row) for row in rows]
