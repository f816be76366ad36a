"""The sample clinic. Each run keeps what exists and brings the calendar up to the present."""

from baari.clinics.models import Clinic
from baari.core.database import db
from dev.server.seed.appointments import seed_appointments
from dev.server.seed.clinic import CLINIC_ID, create_clinic
from dev.server.seed.patients import create_patients
from dev.server.seed.slots import publish_slots


def seed_database() -> None:
    if db.session.get(Clinic, CLINIC_ID) is None:
        create_clinic()
        create_patients()
    publish_slots()
    seed_appointments()
    db.session.commit()
