"""The platform's decisions about a clinic: its suspension and its payout account's state."""

from uuid import UUID

from sqlalchemy import Select, exists, select

from baari.auth.models import StaffMember
from baari.billing.models import PayoutAccount
from baari.clinics.models import Clinic, ClinicStatus
from baari.clinics.service import lock_clinic
from baari.core.database import db
from baari.core.statements import fetch_one, lock_one
from baari.doctors.clinic_setup import recompute_status
from baari.platform_api.errors import ClinicClosedError, PayoutAccountChangedError
from baari.platform_api.schemas import PayoutStateRequest


def suspend_clinic(clinic_id: UUID) -> Clinic:
    clinic = lock_clinic(clinic_id)
    clinic.status = ClinicStatus.SUSPENDED
    return clinic


def restore_clinic(clinic_id: UUID) -> Clinic:
    """The clinic becomes live only if its setup is complete."""
    clinic = lock_clinic(clinic_id)
    has_active_member = exists().where(StaffMember.clinic_id == clinic_id, StaffMember.active)
    if not db.session.scalar(select(has_active_member)):
        raise ClinicClosedError(f"clinic {clinic_id} has no active staff")
    clinic.status = ClinicStatus.DRAFT
    recompute_status(clinic)
    return clinic


def select_payout_account(clinic_id: UUID) -> Select[PayoutAccount]:
    return select(PayoutAccount).where(PayoutAccount.clinic_id == clinic_id)


def get_payout_account(clinic_id: UUID) -> PayoutAccount:
    return fetch_one(select_payout_account(clinic_id))


def set_payout_state(clinic_id: UUID, request: PayoutStateRequest) -> PayoutAccount:
    account = lock_one(select_payout_account(clinic_id))
    if request.revision != account.revision:
        raise PayoutAccountChangedError(
            f"revision must be {account.revision}, got {request.revision}"
        )
    account.state = request.state
    account.provider_account_id = request.provider_account_id
    return account
