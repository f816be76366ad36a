from sqlalchemy import select

from baari.auth.errors import EmailTakenError
from baari.auth.models import StaffMember, User
from baari.auth.schemas import PasswordSession
from baari.clinics.models import Clinic
from baari.core.database import db
from baari.registration.account_deletion import erase_account
from baari.registration.schemas import AcceptInvitationRequest, InvitationPreview
from baari.registration.service import create_account
from baari.staff.invitations import lock_invitation_by_code
from baari.staff.members import lock_member


def find_replaceable_member(email: str) -> StaffMember | None:
    """Return the member that holds `email`, or raise if its account is in use.

    An unenrolled or deactivated account is replaceable: it has no full session in which its
    owner could delete it.
    """
    user = db.session.scalar(select(User).filter_by(email=email).with_for_update(key_share=True))
    if user is None:
        return None
    member = db.session.scalars(select(StaffMember).filter_by(user_id=user.id)).one()
    if user.is_enrolled and member.active:
        raise EmailTakenError("the invited email belongs to an account that must be deleted first")
    return member


def preview_invitation(code: str) -> InvitationPreview:
    """Raises whatever `accept_invitation` would, before the invitee fills in the form."""
    invitation = lock_invitation_by_code(code)
    find_replaceable_member(invitation.email)
    return InvitationPreview(
        clinic_name=db.session.get_one(Clinic, invitation.clinic_id).name,
        email=invitation.email,
        role=invitation.role,
    )


def accept_invitation(request: AcceptInvitationRequest) -> PasswordSession:
    invitation = lock_invitation_by_code(request.code)
    replaced_member = find_replaceable_member(invitation.email)
    if replaced_member is not None:
        erase_account(lock_member(replaced_member.clinic_id, replaced_member.id))
    db.session.delete(invitation)
    return create_account(
        invitation.clinic_id, invitation.role, invitation.email, request.password, request.name
    )
