"""Builders of committed rows. Tests are isolated because each creates its own clinic."""

from datetime import datetime, timedelta
from functools import cache
from uuid import uuid4

from sqlalchemy import func, select

from baari.appointments.models import Appointment
from baari.auth.models import Role, StaffMember, User
from baari.auth.passwords import hash_password
from baari.clinics.models import Clinic
from baari.core.clock import IST, get_now
from baari.core.database import db
from baari.doctors.models import Department, Doctor
from baari.patients import service as patient_service
from baari.patients.schemas import PatientIdentity
from baari.slots.models import Slot
from tests.support.environment import get_app

PASSWORD = "correct horse battery"
TOTP_SECRET = "JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP"
TODAY = "2027-01-11"  # A Monday.


def parse_ist(time, date=TODAY):
    return datetime.fromisoformat(f"{date}T{time}").replace(tzinfo=IST)


def save_entity(entity):
    with get_app().app_context():
        db.session.add(entity)
        db.session.commit()
    return entity


def reload_entity(entity):
    with get_app().app_context():
        return db.session.get(type(entity), entity.id)


@cache
def get_password_hash():
    return hash_password(PASSWORD)


def generate_email():
    return f"{uuid4().hex}@example.com"


def create_clinic(**overrides):
    return save_entity(Clinic(**{"name": "Sahyadri Family Clinic", **overrides}))


def create_member(clinic, role="admin", **overrides):
    email = overrides.pop("email", generate_email())
    user = save_entity(
        User(
            email=email,
            password_hash=get_password_hash(),
            is_enrolled=True,
            totp_secret=TOTP_SECRET,
        )
    )
    fields = {"name": "Neha Patil", "email": email, "role": Role(role), **overrides}
    return save_entity(StaffMember(clinic_id=clinic.id, user_id=user.id, **fields))


def create_department(clinic, name=None):
    return save_entity(Department(clinic_id=clinic.id, name=name or uuid4().hex))


def create_doctor(clinic, **overrides):
    fields = {
        "name": "Dr Anjali Rao",
        "specialty": "General Medicine",
        "registration_no": "MMC 2009/04/1182",
        "fee_paise": 50000,
        "department_id": overrides.get("department_id") or create_department(clinic).id,
        **overrides,
    }
    return save_entity(Doctor(clinic_id=clinic.id, **fields))


def create_patient(clinic, **overrides):
    fields = {"name": "Asha Kulkarni", "phone": "9822012345", "birth_year": 1975, "sex": "f"}
    with get_app().app_context():
        patient = patient_service.create_patient(clinic.id, PatientIdentity(**fields | overrides))
        db.session.commit()
    return patient


def create_slot(doctor, starts_at=None, duration_minutes=15, **overrides):
    """By default the slot starts after the doctor's last one, or now if there is none."""
    if starts_at is None:
        with get_app().app_context():
            last_end = select(func.max(Slot.ends_at)).where(Slot.doctor_id == doctor.id)
            starts_at = db.session.scalar(last_end) or get_now()
    ends_at = starts_at + timedelta(minutes=duration_minutes)
    return save_entity(Slot(doctor_id=doctor.id, starts_at=starts_at, ends_at=ends_at, **overrides))


def create_appointment(doctor, starts_at=None, patient=None, status="booked", **overrides):
    slot = create_slot(doctor, starts_at)
    patient = patient or create_patient(Clinic(id=doctor.clinic_id))
    now = get_now()
    fields = {}
    if status in ("checked_in", "in_consultation", "done"):
        fields |= {"checked_in_at": now, "queued_at": max(now, slot.starts_at)}
    if status in ("in_consultation", "done"):
        fields |= {"started_at": now}
    if status == "done":
        fields |= {"ended_at": now}
    return save_entity(
        Appointment(slot_id=slot.id, patient_id=patient.id, status=status, **fields | overrides)
    )
