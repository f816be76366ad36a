from uuid import UUID

from sqlalchemy import Select, exists, func, select

from baari.auth import recovery
from baari.auth.models import Role, StaffMember, User
from baari.auth.sessions import Actor
from baari.clinics.service import lock_clinic
from baari.core.database import db
from baari.core.statements import fetch_one, lock_one
from baari.staff.errors import LastAdminError, OwnAuthenticatorError
from baari.staff.schemas import StaffMemberView


def list_members(clinic_id: UUID) -> list[StaffMemberView]:
    """Members who deleted their account have no user, and are left out."""
    rows = db.session.execute(
        select(StaffMember, User.email, User.totp_secret.is_not(None))
        .join_from(StaffMember, User)
        .where(StaffMember.clinic_id == clinic_id)
        .order_by(func.lower(StaffMember.name), StaffMember.id)
    )
    return [
        StaffMemberView(
            id=member.id,
            name=member.name,
            email=email,
            role=member.role,
            active=member.active,
            has_authenticator=has_authenticator,
            is_last_admin=is_last_admin(member),
        )
        for member, email, has_authenticator in rows
    ]


def select_member(clinic_id: UUID, staff_id: UUID) -> Select[StaffMember]:
    return select(StaffMember).where(StaffMember.id == staff_id, StaffMember.clinic_id == clinic_id)


def get_member(clinic_id: UUID, staff_id: UUID) -> StaffMember:
    return fetch_one(select_member(clinic_id, staff_id))


def lock_member(clinic_id: UUID, staff_id: UUID) -> StaffMember:
    """Locks the clinic first, so that its admins change one at a time."""
    lock_clinic(clinic_id)
    return lock_one(select_member(clinic_id, staff_id).where(StaffMember.user_id.is_not(None)))


def is_last_admin(member: StaffMember) -> bool:
    """Another admin counts only once enrolled: until then an invitation can replace the account."""
    if member.role is not Role.ADMIN or not member.active:
        return False
    has_other_admin = exists().where(
        StaffMember.clinic_id == member.clinic_id,
        StaffMember.id != member.id,
        StaffMember.role == Role.ADMIN,
        StaffMember.active,
        StaffMember.user_id == User.id,
        User.is_enrolled,
    )
    return not db.session.scalar(select(has_other_admin))


def check_not_last_admin(member: StaffMember) -> None:
    if is_last_admin(member):
        raise LastAdminError(f"staff member {member.id} is the clinic's last active admin")


def change_role(clinic_id: UUID, staff_id: UUID, role: Role) -> None:
    member = lock_member(clinic_id, staff_id)
    if role is not Role.ADMIN:
        check_not_last_admin(member)
    member.role = role


def deactivate_member(clinic_id: UUID, staff_id: UUID) -> None:
    member = lock_member(clinic_id, staff_id)
    check_not_last_admin(member)
    member.active = False


def reactivate_member(clinic_id: UUID, staff_id: UUID) -> None:
    lock_member(clinic_id, staff_id).active = True


def reset_authenticator(actor: Actor, staff_id: UUID) -> str:
    """Return the code that the admin hands to the member."""
    if staff_id == actor.staff_id:
        raise OwnAuthenticatorError("staff_id must name another member")
    user = fetch_one(
        select(User)
        .join(StaffMember)
        .where(StaffMember.id == staff_id, StaffMember.clinic_id == actor.clinic_id)
    )
    return recovery.reset_authenticator(user.id, staff_id)
