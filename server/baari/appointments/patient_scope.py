from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from baari.appointments.models import Appointment
from baari.appointments.queries import build_visibility_filter
from baari.auth.models import Role
from baari.auth.sessions import Actor
from baari.core.database import fetch_one
from baari.patients.models import Patient


def build_patient_filter(actor: Actor) -> ColumnElement[bool]:
    """Admit the clinic's patients; for the doctor role, those who have booked that doctor."""
    is_in_clinic = Patient.clinic_id == actor.clinic_id
    if actor.role is not Role.DOCTOR:
        return is_in_clinic
    has_visible_appointment = (
        exists()
        .where(Appointment.patient_id == Patient.id, build_visibility_filter(actor))
        .correlate(Patient)
    )
    return is_in_clinic & has_visible_appointment


def get_visible_patient(actor: Actor, patient_id: UUID) -> Patient:
    return fetch_one(select(Patient).where(Patient.id == patient_id, build_patient_filter(actor)))
