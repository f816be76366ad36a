"""A clinic's status, which depends on both its profile and its doctors."""

from uuid import UUID

from sqlalchemy import exists, select

from baari.clinics.models import Clinic, ClinicStatus
from baari.clinics.schemas import ClinicPatch
from baari.clinics.service import apply_patch, get_clinic, lock_clinic
from baari.core.database import db
from baari.doctors.models import Doctor
from baari.doctors.schemas import SetupChecklist, SetupItem


def list_missing_items(clinic: Clinic) -> list[SetupItem]:
    has_active_doctor = select(exists().where(Doctor.clinic_id == clinic.id, Doctor.active))
    values = {
        SetupItem.NAME: clinic.name,
        SetupItem.ADDRESS: clinic.address,
        SetupItem.REGISTRATION_NO: clinic.registration_no,
        SetupItem.DOCTOR: db.session.scalar(has_active_doctor),
    }
    return [item for item, value in values.items() if not value]


def recompute_status(clinic: Clinic) -> None:
    """`clinic` must come from `lock_clinic`, which serialises the changes that affect status."""
    if clinic.status is not ClinicStatus.SUSPENDED:
        clinic.status = ClinicStatus.DRAFT if list_missing_items(clinic) else ClinicStatus.LIVE


def get_checklist(clinic_id: UUID) -> SetupChecklist:
    clinic = get_clinic(clinic_id)
    return SetupChecklist(status=clinic.status, missing_items=list_missing_items(clinic))


def update_clinic(clinic_id: UUID, patch: ClinicPatch) -> Clinic:
    clinic = lock_clinic(clinic_id)
    apply_patch(clinic, patch)
    recompute_status(clinic)
    return clinic
