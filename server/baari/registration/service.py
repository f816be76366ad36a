from uuid import UUID

from sqlalchemy import select

from baari.auth.models import Role, StaffMember, User
from baari.auth.passwords import hash_password
from baari.auth.permissions import ROLE_PERMISSIONS
from baari.auth.schemas import PasswordSession
from baari.auth.service import create_password_session
from baari.auth.sessions import Actor
from baari.clinics.models import Clinic
from baari.core.database import db
from baari.doctors.models import Department, Doctor
from baari.registration.schemas import CurrentMember, SignUpRequest

DEFAULT_DEPARTMENT_NAME = "General"


def create_account(
    clinic_id: UUID, role: Role, email: str, password: str, name: str = ""
) -> PasswordSession:
    user = User(email=email, password_hash=hash_password(password))
    db.session.add(user)
    db.session.flush()
    member = StaffMember(clinic_id=clinic_id, user_id=user.id, name=name, email=email, role=role)
    db.session.add(member)
    db.session.flush()
    return create_password_session(user, member)


def sign_up(request: SignUpRequest) -> PasswordSession:
    clinic = Clinic(name=request.clinic_name)
    db.session.add(clinic)
    db.session.flush()
    db.session.add(Department(clinic_id=clinic.id, name=DEFAULT_DEPARTMENT_NAME))
    return create_account(clinic.id, Role.ADMIN, request.email, request.password)


def get_current_member(actor: Actor) -> CurrentMember:
    member, clinic, doctor_id = db.session.execute(
        select(StaffMember, Clinic, Doctor.id)
        .join(Clinic, Clinic.id == StaffMember.clinic_id)
        .outerjoin(Doctor, Doctor.staff_id == StaffMember.id)
        .where(StaffMember.id == actor.staff_id)
    ).one()
    return CurrentMember(
        id=member.id,
        name=member.name,
        email=member.email,
        role=member.role,
        permissions=sorted(ROLE_PERMISSIONS[member.role]),
        doctor_id=doctor_id,
        clinic=clinic,
    )


def rename_member(actor: Actor, name: str) -> None:
    db.session.get_one(StaffMember, actor.staff_id).name = name
