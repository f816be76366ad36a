from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from baari.auth.models import Role
from baari.clinics.service import lock_clinic
from baari.core.database import db
from baari.core.errors import NotFoundError, ValidationFailedError
from baari.core.statements import fetch_one
from baari.doctors.clinic_setup import recompute_status
from baari.doctors.departments import get_department
from baari.doctors.errors import DoctorInactiveError
from baari.doctors.models import Doctor
from baari.doctors.schemas import DoctorRequest
from baari.staff.members import get_member

LINKABLE_ROLES = (Role.ADMIN, Role.DOCTOR)


def list_doctors(clinic_id: UUID) -> Sequence[Doctor]:
    return db.session.scalars(
        select(Doctor).where(Doctor.clinic_id == clinic_id).order_by(Doctor.name, Doctor.id)
    ).all()


def get_doctor(clinic_id: UUID, doctor_id: UUID) -> Doctor:
    return fetch_one(select(Doctor).where(Doctor.id == doctor_id, Doctor.clinic_id == clinic_id))


def lock_doctors(clinic_id: UUID, doctor_ids: Collection[UUID]) -> Sequence[Doctor]:
    """Lock in id order, so that concurrent writers of these doctors' slots cannot deadlock."""
    doctors = db.session.scalars(
        select(Doctor)
        .where(Doctor.id.in_(doctor_ids), Doctor.clinic_id == clinic_id)
        .order_by(Doctor.id)
        .with_for_update(key_share=True)
    ).all()
    if len(doctors) != len(set(doctor_ids)):
        raise NotFoundError("doctor_ids must all name doctors of this clinic")
    return doctors


def check_doctor_is_active(doctor: Doctor) -> None:
    if not doctor.active:
        raise DoctorInactiveError(f"doctor {doctor.id} is inactive")


def check_login_is_linkable(clinic_id: UUID, staff_id: UUID) -> None:
    member = get_member(clinic_id, staff_id)
    if not member.active or member.role not in LINKABLE_ROLES:
        raise ValidationFailedError({"staffId": "must be an active admin or doctor"})


def apply_request(doctor: Doctor, request: DoctorRequest) -> None:
    if request.staff_id is not None and request.staff_id != doctor.staff_id:
        check_login_is_linkable(doctor.clinic_id, request.staff_id)
    doctor.department_id = get_department(doctor.clinic_id, request.department_id).id
    doctor.staff_id = request.staff_id
    doctor.name = request.name
    doctor.specialty = request.specialty
    doctor.registration_no = request.registration_no
    doctor.fee_paise = request.fee_paise


def create_doctor(clinic_id: UUID, request: DoctorRequest) -> Doctor:
    clinic = lock_clinic(clinic_id)
    doctor = Doctor(clinic_id=clinic_id)
    apply_request(doctor, request)
    db.session.add(doctor)
    db.session.flush()
    recompute_status(clinic)
    return doctor


def update_doctor(clinic_id: UUID, doctor_id: UUID, request: DoctorRequest) -> Doctor:
    doctor = get_doctor(clinic_id, doctor_id)
    apply_request(doctor, request)
    return doctor


def set_doctor_active(clinic_id: UUID, doctor_id: UUID, *, is_active: bool) -> Doctor:
    clinic = lock_clinic(clinic_id)
    doctor = get_doctor(clinic_id, doctor_id)
    doctor.active = is_active
    recompute_status(clinic)
    return doctor
