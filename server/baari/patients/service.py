from uuid import UUID

from baari.core.database import db
from baari.core.encryption import calculate_hmac
from baari.patients.models import Patient
from baari.patients.schemas import PatientIdentity


def calculate_phone_hash(clinic_id: UUID, e164_phone: str) -> str:
    return calculate_hmac(f"{clinic_id}:{e164_phone}")


def set_identity(patient: Patient, identity: PatientIdentity) -> None:
    patient.name = identity.name
    patient.phone = identity.phone
    patient.phone_hash = calculate_phone_hash(patient.clinic_id, identity.phone)
    patient.birth_year = identity.birth_year
    patient.sex = identity.sex


def create_patient(clinic_id: UUID, identity: PatientIdentity) -> Patient:
    patient = Patient(clinic_id=clinic_id)
    set_identity(patient, identity)
    db.session.add(patient)
    db.session.flush()
    return patient
