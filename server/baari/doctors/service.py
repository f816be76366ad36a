from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from baari.core.database import db, fetch_one
from baari.doctors.models import Doctor


def list_doctors(clinic_id: UUID) -> Sequence[Doctor]:
    return db.session.scalars(
        select(Doctor).where(Doctor.clinic_id == clinic_id).order_by(Doctor.name, Doctor.id)
    ).all()


def get_doctor(clinic_id: UUID, doctor_id: UUID) -> Doctor:
    return fetch_one(select(Doctor).where(Doctor.id == doctor_id, Doctor.clinic_id == clinic_id))
