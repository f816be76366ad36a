"""Erases a login. The member's row keeps its name, for the audit log and the ledger."""

from uuid import UUID

from sqlalchemy import delete, update

from baari.auth.models import StaffMember, User
from baari.auth.password_changes import confirm_password
from baari.auth.sessions import Actor
from baari.auth.totp import consume_fresh_code
from baari.clinics.models import Clinic, ClinicStatus
from baari.core.clock import get_now
from baari.core.database import db
from baari.doctors.models import Doctor
from baari.doctors.service import list_doctors, lock_doctors
from baari.registration.schemas import AccountDeletionPreview, DeleteAccountRequest
from baari.slots.models import BOOKING_GRACE_PERIOD, Slot, SlotState
from baari.staff.members import check_not_last_admin, is_last_admin, lock_member
from baari.staff.models import Invitation


def close_clinic(clinic_id: UUID) -> None:
    db.session.get_one(Clinic, clinic_id).status = ClinicStatus.SUSPENDED
    db.session.execute(delete(Invitation).filter_by(clinic_id=clinic_id))
    db.session.execute(update(StaffMember).filter_by(clinic_id=clinic_id).values(active=False))
    doctor_ids = [doctor.id for doctor in list_doctors(clinic_id)]
    lock_doctors(clinic_id, doctor_ids)
    db.session.execute(
        update(Slot)
        .where(
            Slot.doctor_id.in_(doctor_ids),
            Slot.state == SlotState.OPEN,
            Slot.starts_at >= get_now() - BOOKING_GRACE_PERIOD,
        )
        .values(state=SlotState.BLOCKED)
    )


def erase_account(member: StaffMember) -> None:
    """Closes the clinic if `member`, which comes from `lock_member`, is its last admin."""
    if is_last_admin(member):
        close_clinic(member.clinic_id)
    db.session.execute(update(Doctor).filter_by(staff_id=member.id).values(staff_id=None))
    member.active = False
    member.email = None
    db.session.execute(delete(User).filter_by(id=member.user_id))


def preview_deletion(actor: Actor) -> AccountDeletionPreview:
    member = db.session.get_one(StaffMember, actor.staff_id)
    return AccountDeletionPreview(is_last_admin=is_last_admin(member))


def delete_own_account(actor: Actor, request: DeleteAccountRequest) -> None:
    confirm_password(actor.user_id, request.password)
    consume_fresh_code(actor.user_id, request.code)
    member = lock_member(actor.clinic_id, actor.staff_id)
    if not request.should_close_clinic:
        check_not_last_admin(member)
    erase_account(member)
