"""Appointment reads. They select columns, which is twice as fast as loading entities."""

from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, case, func, literal_column, select, tuple_
from sqlalchemy.orm import aliased

from baari.appointments.models import IS_REFUND_DUE, Appointment, AppointmentStatus
from baari.appointments.schemas import AppointmentView
from baari.auth.sessions import Actor
from baari.core.database import fetch_dicts
from baari.core.errors import NotFoundError
from baari.doctors.models import Doctor
from baari.doctors.scope import build_doctor_filter
from baari.patients.models import Patient

view_list_adapter = TypeAdapter(list[AppointmentView])

Waiting = aliased(Appointment)

# 1 for the doctor's next patient; null unless the appointment is checked in.
QUEUE_POSITION = case(
    (
        Appointment.status == AppointmentStatus.CHECKED_IN,
        select(func.count())
        .where(
            Waiting.doctor_id == Appointment.doctor_id,
            Waiting.service_date == Appointment.service_date,
            # Not a parameter, so that the prepared statement's plan can use the partial index.
            Waiting.status == literal_column(f"'{AppointmentStatus.CHECKED_IN}'"),
            tuple_(Waiting.queued_at, Waiting.token)
            <= tuple_(Appointment.queued_at, Appointment.token),
        )
        .scalar_subquery(),
    )
)

SELECT_VIEWS = (
    select(
        Appointment.id,
        Appointment.slot_id,
        Appointment.patient_id,
        Patient.name.label("patient_name"),
        Appointment.doctor_id,
        Doctor.name.label("doctor_name"),
        Appointment.source,
        Appointment.token,
        Appointment.status,
        Appointment.payment_state,
        IS_REFUND_DUE.label("is_refund_due"),
        Appointment.service_date,
        Appointment.starts_at,
        Appointment.checked_in_at,
        Appointment.started_at,
        Appointment.ended_at,
        QUEUE_POSITION.label("queue_position"),
        Appointment.starts_at.label("no_show_allowed_after"),
        Appointment.undo_allowed_until,
    )
    .join(Patient, Patient.id == Appointment.patient_id)
    .join(Doctor, Doctor.id == Appointment.doctor_id)
    .order_by(Appointment.starts_at, Doctor.name, Appointment.token)
)


def build_visibility_filter(actor: Actor) -> ColumnElement[bool]:
    return (Appointment.clinic_id == actor.clinic_id) & build_doctor_filter(
        actor, Appointment.doctor_id
    )


def select_visible_appointment(actor: Actor, appointment_id: UUID) -> Select[Appointment]:
    return select(Appointment).where(
        Appointment.id == appointment_id, build_visibility_filter(actor)
    )


def list_views(*conditions: ColumnElement[bool]) -> list[AppointmentView]:
    return view_list_adapter.validate_python(fetch_dicts(SELECT_VIEWS.where(*conditions)))


def get_view(appointment_id: UUID, *conditions: ColumnElement[bool]) -> AppointmentView:
    """Without `conditions`, the caller must already have authorised `appointment_id`."""
    views = list_views(Appointment.id == appointment_id, *conditions)
    if not views:
        raise NotFoundError(f"appointment {appointment_id} not found")
    return views[0]


def list_day(actor: Actor, service_date: date) -> list[AppointmentView]:
    return list_views(build_visibility_filter(actor), Appointment.service_date == service_date)
