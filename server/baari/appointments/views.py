"""Statements that select the fields of `AppointmentView`."""

from typing import Any

from sqlalchemy import ColumnElement, Insert, Select, Update, case, func, select, tuple_
from sqlalchemy.orm import aliased

from baari.appointments.models import Appointment, AppointmentStatus, build_refund_due_filter
from baari.core.statements import build_literal
from baari.doctors.models import Doctor
from baari.patients.models import Patient


def build_queue_position(appointment: type[Appointment]) -> ColumnElement[int]:
    """1 for the doctor's next patient; null unless the appointment is checked in."""
    checked_in = build_literal(AppointmentStatus.CHECKED_IN)
    earlier = aliased(Appointment)
    earlier_count = select(func.count()).where(
        earlier.doctor_id == appointment.doctor_id,
        earlier.service_date == appointment.service_date,
        earlier.status == checked_in,
        tuple_(earlier.queued_at, earlier.token) < tuple_(appointment.queued_at, appointment.token),
    )
    return case((appointment.status == checked_in, earlier_count.scalar_subquery() + 1))


def select_views(appointment: type[Appointment]) -> Select[*tuple[Any, ...]]:
    """`appointment` is the model or an alias of it."""
    # The second condition keeps the join from scanning other clinics' doctors.
    is_doctor = (Doctor.id == appointment.doctor_id) & (Doctor.clinic_id == appointment.clinic_id)
    return (
        select(
            appointment.id,
            appointment.slot_id,
            appointment.patient_id,
            Patient.name.label("patient_name"),
            appointment.doctor_id,
            Doctor.name.label("doctor_name"),
            appointment.source,
            appointment.token,
            appointment.status,
            appointment.payment_state,
            build_refund_due_filter(appointment).label("is_refund_due"),
            appointment.service_date,
            appointment.starts_at,
            appointment.checked_in_at,
            appointment.started_at,
            appointment.ended_at,
            build_queue_position(appointment).label("queue_position"),
            appointment.starts_at.label("no_show_allowed_after"),
            appointment.undo_allowed_until,
        )
        .join(Patient, Patient.id == appointment.patient_id)
        .join(Doctor, is_doctor)
    )


def select_written_view(write: Insert | Update) -> Select[*tuple[Any, ...]]:
    """Run `write` and select the view of its row, in one statement."""
    written_row = write.returning(*Appointment.__table__.columns).cte("written_appointment")
    return select_views(aliased(Appointment, written_row))
