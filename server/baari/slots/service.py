from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select

from baari.core.clock import get_day_bounds, get_now, to_ist_date
from baari.core.database import db
from baari.core.statements import fetch_one, lock_one
from baari.doctors.models import Doctor
from baari.doctors.service import get_doctor
from baari.slots.errors import SlotBookedError
from baari.slots.intervals import Interval
from baari.slots.models import Slot, SlotState

# The expression that the exclusion constraint indexes.
SLOT_RANGE = func.tstzrange(Slot.starts_at, Slot.ends_at)

SELECT_SLOT = select(Slot).where(
    Slot.id == bindparam("slot_id"),
    Slot.doctor_id.in_(select(Doctor.id).where(Doctor.clinic_id == bindparam("clinic_id"))),
)


def list_slots(clinic_id: UUID, doctor_id: UUID, service_date: date) -> Sequence[Slot]:
    doctor = get_doctor(clinic_id, doctor_id)
    day_start, day_end = get_day_bounds(service_date)
    return db.session.scalars(
        select(Slot)
        .where(Slot.doctor_id == doctor.id, Slot.starts_at >= day_start, Slot.starts_at < day_end)
        .order_by(Slot.starts_at)
    ).all()


def get_slot(clinic_id: UUID, slot_id: UUID) -> Slot:
    return fetch_one(SELECT_SLOT, {"slot_id": slot_id, "clinic_id": clinic_id})


def set_slot_state(clinic_id: UUID, slot_id: UUID, state: SlotState) -> Slot:
    slot = lock_one(SELECT_SLOT, {"slot_id": slot_id, "clinic_id": clinic_id})
    if slot.state is SlotState.BOOKED:
        raise SlotBookedError(f"slot {slot_id} is booked")
    slot.state = state
    return slot


def get_states_by_interval(doctor_id: UUID, bounds: Interval) -> dict[Interval, SlotState]:
    """Return the doctor's slots that overlap `bounds`, in time order."""
    rows = db.session.execute(
        select(Slot.starts_at, Slot.ends_at, Slot.state)
        .where(Slot.doctor_id == doctor_id, SLOT_RANGE.op("&&")(func.tstzrange(*bounds)))
        .order_by(Slot.starts_at)
    )
    return {Interval(starts_at, ends_at): state for starts_at, ends_at, state in rows}


def get_last_slot_date(clinic_id: UUID) -> date | None:
    now = get_now()
    last_start = (
        select(func.max(Slot.starts_at))
        .where(Slot.doctor_id == Doctor.id, Slot.state != SlotState.BLOCKED)
        # The bound on `starts_at` keeps the index scan out of the doctor's history.
        .where(Slot.ends_at > now, Slot.starts_at > now - timedelta(days=1))
        .scalar_subquery()
    )
    starts_at = db.session.scalar(
        select(func.max(last_start)).where(Doctor.clinic_id == clinic_id, Doctor.active)
    )
    return to_ist_date(starts_at) if starts_at else None
