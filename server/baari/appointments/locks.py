"""Row locks and status checks for the changes that read an appointment before they write it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from baari.appointments.errors import InvalidTransitionError
from baari.appointments.models import Appointment
from baari.appointments.models import AppointmentStatus as Status
from baari.appointments.queries import SELECT_VISIBLE_APPOINTMENT, get_view
from baari.appointments.schemas import AppointmentView
from baari.auth.sessions import Actor
from baari.core.database import db
from baari.core.statements import add_row_lock, build_literal, fetch_one
from baari.doctors.models import Doctor
from baari.doctors.scope import bind_actor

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


def build_status_error(
    view: AppointmentView, allowed_statuses: Sequence[Status]
) -> InvalidTransitionError:
    return InvalidTransitionError(
        f"status must be {' or '.join(allowed_statuses)}, got {view.status}",
        current_appointment=view,
    )


def check_status(appointment: Appointment, *allowed_statuses: Status) -> None:
    if appointment.status not in allowed_statuses:
        raise build_status_error(get_view(appointment.id), allowed_statuses)


def lock_appointment(actor: Actor, appointment_id: UUID, *allowed_statuses: Status) -> Appointment:
    appointment = fetch_one(LOCK_APPOINTMENT, bind_actor(actor, appointment_id=appointment_id))
    check_status(appointment, *allowed_statuses)
    return appointment


def lock_appointment_doctor(actor: Actor, appointment_id: UUID) -> None:
    """Serialise the changes that can begin one of this doctor's consultations."""
    fetch_one(LOCK_DOCTOR, bind_actor(actor, appointment_id=appointment_id))


def lock_current_consultation(doctor_id: UUID) -> Appointment | None:
    return db.session.scalar(LOCK_CONSULTATION, {"doctor_id": doctor_id})
