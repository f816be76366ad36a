"""Sahyadri Family Clinic, its staff and its doctors. All names and numbers are invented."""

from collections.abc import Sequence
from uuid import UUID, uuid4, uuid5

from sqlalchemy import select

from baari.auth.models import Role, StaffMember, User
from baari.auth.passwords import hash_password
from baari.clinics.models import Clinic, ClinicStatus
from baari.core.clock import get_now
from baari.core.database import db
from baari.doctors.models import Department, Doctor
from baari.staff.invitations import INVITATION_LIFETIME
from baari.staff.models import Invitation
from dev.server.logins import LOGIN_FILE

CLINIC_ID = UUID("5a1a0d21-0000-4000-8000-000000000001")
STAFF_IDS = {role: uuid5(CLINIC_ID, role) for role in Role}
RAO_ID, MENON_ID, SHAIKH_ID = (uuid5(CLINIC_ID, name) for name in ("rao", "menon", "shaikh"))
DOCTOR_IDS = (RAO_ID, MENON_ID, SHAIKH_ID)


def create_staff() -> None:
    password_hash = hash_password(LOGIN_FILE.password)
    for login in LOGIN_FILE.logins:
        user = User(
            email=login.email,
            password_hash=password_hash,
            is_enrolled=True,
            totp_secret=login.totp_secret,
        )
        db.session.add(user)
        db.session.flush()
        db.session.add(
            StaffMember(
                id=STAFF_IDS[login.role],
                clinic_id=CLINIC_ID,
                user_id=user.id,
                name=login.name,
                email=login.email,
                role=login.role,
            )
        )


def create_invitation() -> None:
    db.session.add(
        Invitation(
            clinic_id=CLINIC_ID,
            email="suresh.menon@sahyadri.example.com",
            role=Role.DOCTOR,
            expires_at=get_now() + INVITATION_LIFETIME,
        )
    )


def create_doctors() -> None:
    general = Department(id=uuid4(), clinic_id=CLINIC_ID, name="General")
    child_health = Department(id=uuid4(), clinic_id=CLINIC_ID, name="Child Health")
    db.session.add_all([general, child_health])
    db.session.flush()
    db.session.add_all(
        [
            Doctor(
                id=RAO_ID,
                clinic_id=CLINIC_ID,
                staff_id=STAFF_IDS[Role.DOCTOR],
                department_id=general.id,
                name="Dr Anjali Rao",
                specialty="General Medicine",
                registration_no="MMC 2009/04/1182",
                fee_paise=50_000,
            ),
            Doctor(
                id=MENON_ID,
                clinic_id=CLINIC_ID,
                department_id=general.id,
                name="Dr Suresh Menon",
                specialty="Orthopaedics",
                registration_no="MMC 2003/11/0476",
                fee_paise=70_000,
            ),
            Doctor(
                id=SHAIKH_ID,
                clinic_id=CLINIC_ID,
                department_id=child_health.id,
                name="Dr Zoya Shaikh",
                specialty="Paediatrics",
                registration_no="MMC 2014/07/2931",
                fee_paise=60_000,
            ),
        ]
    )


def create_clinic() -> None:
    db.session.add(
        Clinic(
            id=CLINIC_ID,
            name="Sahyadri Family Clinic",
            address="14 Mayur Colony, Kothrud",
            city="Pune",
            pincode="411038",
            registration_no="PMC/NH/2016/0412",
            gstin="27AAPFU0939F1ZV",
            phone="+912025431200",
            status=ClinicStatus.LIVE,
            is_gst_rate_confirmed=True,
        )
    )
    db.session.flush()
    create_staff()
    create_invitation()
    create_doctors()


def list_active_doctors() -> Sequence[Doctor]:
    return db.session.scalars(
        select(Doctor).where(Doctor.id.in_(DOCTOR_IDS), Doctor.active).order_by(Doctor.name)
    ).all()
