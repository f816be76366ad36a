"""Status changes: booked, checked_in, in_consultation, done; no_show; and their undo."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from baari.appointments import errors
from baari.appointments.models import Appointment
from baari.appointments.models import AppointmentStatus as Status
from baari.appointments.queries import SELECT_VISIBLE_APPOINTMENT, get_view
from baari.auth.sessions import Actor
from baari.core.clock import get_now, get_today, to_ist_date
from baari.core.database import add_row_lock, build_literal, db, fetch_one
from baari.doctors.models import Doctor
from baari.doctors.scope import bind_actor

UNDO_WINDOW = timedelta(hours=24)

LOCK_APPOINTMENT = add_row_lock(SELECT_VISIBLE_APPOINTMENT)
LOCK_DOCTOR = add_row_lock(
    select(Doctor.id).where(
        Doctor.id
        == SELECT_VISIBLE_APPOINTMENT.with_only_columns(Appointment.doctor_id).scalar_subquery()
    )
)
LOCK_CONSULTATION = add_row_lock(
    select(Appointment).where(
        Appointment.doctor_id == bindparam("doctor_id"),
        Appointment.status == build_literal(Status.IN_CONSULTATION),
    )
)


def check_status(appointment: Appointment, *allowed_statuses: Status) -> None:
    if appointment.status not in allowed_statuses:
        raise errors.InvalidTransitionError(
            f"status must be {' or '.join(allowed_statuses)}, got {appointment.status}",
            current_appointment=get_view(appointment.id),
        )


def lock_appointment(actor: Actor, appointment_id: UUID, *allowed_statuses: Status) -> Appointment:
    appointment = fetch_one(LOCK_APPOINTMENT, bind_actor(actor, appointment_id=appointment_id))
    check_status(appointment, *allowed_statuses)
    return appointment


def lock_appointment_doctor(actor: Actor, appointment_id: UUID) -> None:
    """Serialise the changes that can begin one of this doctor's consultations."""
    fetch_one(LOCK_DOCTOR, bind_actor(actor, appointment_id=appointment_id))


def lock_current_consultation(doctor_id: UUID) -> Appointment | None:
    return db.session.scalar(LOCK_CONSULTATION, {"doctor_id": doctor_id})


def join_queue(appointment: Appointment, slot_start: datetime) -> None:
    service_date = to_ist_date(slot_start)
    if service_date != get_today():
        raise errors.NotTodayError(f"check-in requires today's slot, got {service_date}")
    now = get_now()
    appointment.status = Status.CHECKED_IN
    appointment.checked_in_at = now
    appointment.queued_at = max(slot_start, now)


def finish_consultation(appointment: Appointment) -> None:
    now = get_now()
    appointment.status = Status.DONE
    appointment.ended_at = now
    appointment.undo_allowed_until = now + UNDO_WINDOW


def check_in_patient(actor: Actor, appointment_id: UUID) -> None:
    appointment = lock_appointment(actor, appointment_id, Status.BOOKED)
    join_queue(appointment, appointment.starts_at)


def start_consultation(actor: Actor, appointment_id: UUID, end_appointment_id: UUID | None) -> None:
    """The doctor's current consultation is ended only if it is `end_appointment_id`."""
    lock_appointment_doctor(actor, appointment_id)
    appointment = lock_appointment(actor, appointment_id, Status.CHECKED_IN)
    current = lock_current_consultation(appointment.doctor_id)
    if current is not None:
        if current.id != end_appointment_id:
            raise errors.DoctorBusyError(
                f"appointment {current.id} is in consultation",
                current_appointment=get_view(current.id),
            )
        finish_consultation(current)
        db.session.flush()  # Frees uq_appointment_consultation before the next update.
    appointment.status = Status.IN_CONSULTATION
    appointment.started_at = get_now()


def end_consultation(actor: Actor, appointment_id: UUID) -> None:
    finish_consultation(lock_appointment(actor, appointment_id, Status.IN_CONSULTATION))


def mark_no_show(actor: Actor, appointment_id: UUID) -> None:
    appointment = lock_appointment(actor, appointment_id, Status.BOOKED, Status.CHECKED_IN)
    now = get_now()
    if now <= appointment.starts_at:
        raise errors.NoShowTooEarlyError(
            f"no-show is allowed after {appointment.starts_at.isoformat()}"
        )
    appointment.status = Status.NO_SHOW
    appointment.undo_allowed_until = now + UNDO_WINDOW


def undo_final_status(actor: Actor, appointment_id: UUID) -> None:
    lock_appointment_doctor(actor, appointment_id)
    appointment = lock_appointment(actor, appointment_id, Status.DONE, Status.NO_SHOW)
    if appointment.undo_allowed_until is None or get_now() > appointment.undo_allowed_until:
        raise errors.UndoExpiredError(f"undo was allowed until {appointment.undo_allowed_until}")

    if appointment.status is Status.NO_SHOW:
        appointment.status = Status.CHECKED_IN if appointment.checked_in_at else Status.BOOKED
    elif lock_current_consultation(appointment.doctor_id) is None:
        appointment.status = Status.IN_CONSULTATION
    else:
        appointment.status = Status.CHECKED_IN
        appointment.started_at = None
    appointment.ended_at = None
    appointment.undo_allowed_until = None
