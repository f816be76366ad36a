from uuid import UUID

from sqlalchemy import select

from baari.clinics.models import Clinic
from baari.clinics.schemas import ClinicPatch
from baari.core.statements import fetch_one, lock_one


def get_clinic(clinic_id: UUID) -> Clinic:
    return fetch_one(select(Clinic).where(Clinic.id == clinic_id))


def lock_clinic(clinic_id: UUID) -> Clinic:
    """Take this lock before any doctor's."""
    return lock_one(select(Clinic).where(Clinic.id == clinic_id))


def apply_patch(clinic: Clinic, patch: ClinicPatch) -> None:
    for field_name in patch.model_fields_set:
        setattr(clinic, field_name, getattr(patch, field_name))
    if "gst_rate_basis_points" in patch.model_fields_set:
        clinic.is_gst_rate_confirmed = True
