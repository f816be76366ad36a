"""A doctor's queue of checked-in patients: its order and the estimated wait."""

from datetime import timedelta
from statistics import median
from uuid import UUID

from sqlalchemy import ColumnElement, Interval, func, select, type_coerce

from baari.appointments.locks import check_status, lock_appointment, lock_appointment_doctor
from baari.appointments.models import Appointment
from baari.appointments.models import AppointmentStatus as Status
from baari.appointments.queries import HAS_APPOINTMENT_ID, get_visible_appointment
from baari.appointments.schemas import WaitEstimate
from baari.appointments.views import build_queue_position
from baari.auth.sessions import Actor
from baari.core.clock import get_now
from baari.core.database import db
from baari.core.statements import fetch_one
from baari.slots.service import get_slot

MIN_SAMPLE_SIZE = 5
MAX_SAMPLE_SIZE = 20

SELECT_QUEUE_POSITION = select(build_queue_position(Appointment)).where(HAS_APPOINTMENT_ID)


def build_same_queue_filter(appointment: Appointment, status: Status) -> ColumnElement[bool]:
    return (
        (Appointment.doctor_id == appointment.doctor_id)
        & (Appointment.service_date == appointment.service_date)
        & (Appointment.status == status)
    )


def move_to_queue_end(actor: Actor, appointment_id: UUID) -> None:
    lock_appointment_doctor(actor, appointment_id)
    appointment = lock_appointment(actor, appointment_id, Status.CHECKED_IN)
    # A patient who checks in early is queued at the slot's start, which can be after now.
    last_queued_at = db.session.execute(
        select(func.greatest(func.max(Appointment.queued_at), get_now())).where(
            build_same_queue_filter(appointment, Status.CHECKED_IN)
        )
    ).scalar_one()
    appointment.queued_at = last_queued_at + timedelta.resolution


def count_patients_ahead(appointment: Appointment) -> int:
    """Count those who are earlier in the queue, and the one in consultation."""
    queue_position = fetch_one(SELECT_QUEUE_POSITION, {"appointment_id": appointment.id})
    consultation_count = fetch_one(
        select(func.count()).where(build_same_queue_filter(appointment, Status.IN_CONSULTATION))
    )
    return queue_position - 1 + consultation_count


def estimate_consultation_duration(appointment: Appointment) -> timedelta:
    """The doctor's recent median, or the slot's length below `MIN_SAMPLE_SIZE` consultations."""
    duration = type_coerce(Appointment.ended_at - Appointment.started_at, Interval)
    recent_durations = db.session.scalars(
        select(duration)
        .where(Appointment.doctor_id == appointment.doctor_id, duration.is_not(None))
        .order_by(Appointment.service_date.desc(), Appointment.ended_at.desc())
        .limit(MAX_SAMPLE_SIZE)
    ).all()
    if len(recent_durations) >= MIN_SAMPLE_SIZE:
        return timedelta(seconds=median(sample.total_seconds() for sample in recent_durations))
    slot = get_slot(appointment.clinic_id, appointment.slot_id)
    return slot.ends_at - slot.starts_at


def estimate_wait(actor: Actor, appointment_id: UUID) -> WaitEstimate:
    appointment = get_visible_appointment(actor, appointment_id)
    check_status(appointment, Status.CHECKED_IN)
    ahead_count = count_patients_ahead(appointment)
    wait = ahead_count * estimate_consultation_duration(appointment)
    return WaitEstimate(ahead_count=ahead_count, wait_minutes=round(wait / timedelta(minutes=1)))
