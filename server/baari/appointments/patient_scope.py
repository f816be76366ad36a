from uuid import UUID

from sqlalchemy import bindparam, exists, select

from baari.appointments.models import Appointment
from baari.appointments.queries import IS_APPOINTMENT_VISIBLE
from baari.auth.sessions import Actor
from baari.core.statements import fetch_one
from baari.doctors.scope import ACTOR_CLINIC_ID, IS_ACTOR_DOCTOR, bind_actor
from baari.patients.models import Patient

HAS_VISIBLE_APPOINTMENT = (
    exists().where(Appointment.patient_id == Patient.id, IS_APPOINTMENT_VISIBLE).correlate(Patient)
)
# The clinic's patients; for the doctor role, those who have booked that doctor.
IS_PATIENT_VISIBLE = (Patient.clinic_id == ACTOR_CLINIC_ID) & (
    ~IS_ACTOR_DOCTOR | HAS_VISIBLE_APPOINTMENT
)

SELECT_VISIBLE_PATIENT = select(Patient).where(
    Patient.id == bindparam("patient_id"), IS_PATIENT_VISIBLE
)


def get_visible_patient(actor: Actor, patient_id: UUID) -> Patient:
    return fetch_one(SELECT_VISIBLE_PATIENT, bind_actor(actor, patient_id=patient_id))
