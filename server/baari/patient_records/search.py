from collections.abc import Sequence

from sqlalchemy import select

from baari.appointments.patient_scope import build_patient_filter
from baari.auth.sessions import Actor
from baari.core.database import db
from baari.patients.models import Patient
from baari.patients.service import calculate_phone_hash


def search_patients(actor: Actor, e164_phone: str) -> Sequence[Patient]:
    phone_hash = calculate_phone_hash(actor.clinic_id, e164_phone)
    return db.session.scalars(
        select(Patient)
        .where(Patient.phone_hash == phone_hash, build_patient_filter(actor))
        .order_by(Patient.created_at, Patient.id)
    ).all()
