"""Creates an additional slot in the first gap of a doctor's day."""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select

from baari.core.clock import IST, get_day_bounds, get_now, get_today
from baari.core.database import db
from baari.doctors.service import check_doctor_is_active, lock_doctors
from baari.slots.errors import NoFreeTimeError
from baari.slots.intervals import Interval, find_first_gap
from baari.slots.models import Slot
from baari.slots.service import get_states_by_interval, list_slots

DEFAULT_DURATION = timedelta(minutes=15)
DEFAULT_OPENING_TIME = time(9, tzinfo=IST)
START_STEP_MINUTES = 5


def get_latest_duration(doctor_id: UUID, before: datetime) -> timedelta:
    latest_slot = db.session.scalar(
        select(Slot)
        .where(Slot.doctor_id == doctor_id, Slot.starts_at < before)
        .order_by(Slot.starts_at.desc())
        .limit(1)
    )
    return latest_slot.ends_at - latest_slot.starts_at if latest_slot else DEFAULT_DURATION


def get_earliest_start(clinic_id: UUID, doctor_id: UUID, service_date: date) -> datetime:
    """An extra slot precedes neither the current time nor the doctor's first slot of the day."""
    now = get_now()
    rounded_now = now.replace(
        minute=now.minute - now.minute % START_STEP_MINUTES, second=0, microsecond=0
    )
    if slots := list_slots(clinic_id, doctor_id, service_date):
        return max(rounded_now, slots[0].starts_at)
    if service_date > get_today():
        return datetime.combine(service_date, DEFAULT_OPENING_TIME)
    return rounded_now


def create_extra_slot(clinic_id: UUID, doctor_id: UUID, service_date: date) -> Slot:
    (doctor,) = lock_doctors(clinic_id, [doctor_id])
    check_doctor_is_active(doctor)
    day_start, day_end = get_day_bounds(service_date)
    duration = get_latest_duration(doctor_id, day_end)
    occupied = list(get_states_by_interval(doctor_id, Interval(day_start, day_end + duration)))
    gap = find_first_gap(get_earliest_start(clinic_id, doctor_id, service_date), duration, occupied)
    if gap.starts_at >= day_end:
        raise NoFreeTimeError(f"doctor {doctor_id} has no free {duration} left on {service_date}")
    slot = Slot(doctor_id=doctor_id, starts_at=gap.starts_at, ends_at=gap.ends_at)
    db.session.add(slot)
    db.session.flush()
    return slot
