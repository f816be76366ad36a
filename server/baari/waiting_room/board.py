"""What the waiting room may see: tokens and initials, and no patient's name or id."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import exists, select

from baari.appointments.models import Appointment
from baari.appointments.models import AppointmentStatus as Status
from baari.appointments.queries import list_views
from baari.appointments.schemas import AppointmentView
from baari.clinics.models import Clinic
from baari.core.clock import get_day_bounds, get_today
from baari.core.database import db
from baari.core.statements import fetch_one
from baari.doctors.models import Doctor
from baari.slots.models import Slot, SlotState
from baari.waiting_room.initials import format_initials
from baari.waiting_room.schemas import WaitingRoomBoard, WaitingRoomDoctor, WaitingRoomPatient


def list_scheduled_doctors(clinic_id: UUID, service_date: date) -> Sequence[Doctor]:
    """List the doctors who have a booking or a bookable slot on `service_date`."""
    day_start, day_end = get_day_bounds(service_date)
    has_slot = exists().where(
        Slot.doctor_id == Doctor.id,
        Slot.starts_at >= day_start,
        Slot.starts_at < day_end,
        (Slot.state == SlotState.BOOKED) | ((Slot.state == SlotState.OPEN) & Doctor.active),
    )
    return db.session.scalars(
        select(Doctor)
        .where(Doctor.clinic_id == clinic_id, has_slot)
        .order_by(Doctor.name, Doctor.id)
    ).all()


def mask_patient(appointment: AppointmentView) -> WaitingRoomPatient:
    return WaitingRoomPatient(
        token=appointment.token,
        initials=format_initials(appointment.patient_name),
        started_at=appointment.started_at,
    )


def build_doctor_panel(doctor: Doctor, appointments: list[AppointmentView]) -> WaitingRoomDoctor:
    views = [view for view in appointments if view.doctor_id == doctor.id]
    current = next((view for view in views if view.status is Status.IN_CONSULTATION), None)
    waiting = {view.queue_position: view for view in views if view.queue_position}
    return WaitingRoomDoctor(
        id=doctor.id,
        name=doctor.name,
        specialty=doctor.specialty,
        current_patient=mask_patient(current) if current else None,
        waiting_patients=[mask_patient(waiting[position]) for position in sorted(waiting)],
    )


def build_board(clinic_id: UUID) -> WaitingRoomBoard:
    today = get_today()
    appointments = list_views(
        Appointment.clinic_id == clinic_id,
        Appointment.service_date == today,
        Appointment.status.in_([Status.CHECKED_IN, Status.IN_CONSULTATION]),
    )
    doctors = list_scheduled_doctors(clinic_id, today)
    return WaitingRoomBoard(
        clinic_name=fetch_one(select(Clinic.name).where(Clinic.id == clinic_id)),
        doctors=[build_doctor_panel(doctor, appointments) for doctor in doctors],
    )
