from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select

from baari.core.clock import get_day_bounds
from baari.core.database import db, fetch_one
from baari.doctors.models import Doctor
from baari.doctors.service import get_doctor
from baari.slots.models import Slot


def list_slots(clinic_id: UUID, doctor_id: UUID, service_date: date) -> Sequence[Slot]:
    doctor = get_doctor(clinic_id, doctor_id)
    day_start, day_end = get_day_bounds(service_date)
    return db.session.scalars(
        select(Slot)
        .where(Slot.doctor_id == doctor.id, Slot.starts_at >= day_start, Slot.starts_at < day_end)
        .order_by(Slot.starts_at)
    ).all()


def get_slot(clinic_id: UUID, slot_id: UUID) -> Slot:
    return fetch_one(
        select(Slot).join(Doctor).where(Slot.id == slot_id, Doctor.clinic_id == clinic_id)
    )
