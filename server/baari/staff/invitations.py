from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from baari.auth.errors import InvalidEmailCodeError
from baari.auth.models import Role, StaffMember
from baari.auth.single_use_codes import hash_code
from baari.core.clock import get_now
from baari.core.database import db
from baari.core.errors import TaskQueueUnavailableError
from baari.core.statements import lock_one
from baari.core.tasks import enqueue_task
from baari.staff.errors import AlreadyMemberError
from baari.staff.models import Invitation
from baari.staff.tasks import send_invitation_email

INVITATION_LIFETIME = timedelta(days=7)


def list_invitations(clinic_id: UUID) -> Sequence[Invitation]:
    return db.session.scalars(
        select(Invitation).where(Invitation.clinic_id == clinic_id).order_by(Invitation.email)
    ).all()


def lock_invitation(clinic_id: UUID, invitation_id: UUID) -> Invitation:
    return lock_one(select(Invitation).filter_by(id=invitation_id, clinic_id=clinic_id))


def lock_invitation_by_code(code: str) -> Invitation:
    invitation = db.session.scalar(
        select(Invitation)
        .where(Invitation.code_hash == hash_code(code), Invitation.expires_at > get_now())
        .with_for_update()
    )
    if invitation is None:
        raise InvalidEmailCodeError("code is unknown, used or expired")
    return invitation


def create_invitation(clinic_id: UUID, email: str, role: Role) -> Invitation:
    is_member = exists().where(StaffMember.clinic_id == clinic_id, StaffMember.email == email)
    if db.session.scalar(select(is_member)):
        raise AlreadyMemberError("email belongs to a member of this clinic")
    invitation = Invitation(
        clinic_id=clinic_id, email=email, role=role, expires_at=get_now() + INVITATION_LIFETIME
    )
    db.session.add(invitation)
    db.session.commit()
    try:
        enqueue_task(send_invitation_email, str(invitation.id))
    except TaskQueueUnavailableError:
        db.session.delete(invitation)
        db.session.commit()
        raise
    return invitation


def resend_invitation(clinic_id: UUID, invitation_id: UUID) -> Invitation:
    """Revokes the previous code. The task waits for this transaction's lock on the row."""
    invitation = lock_invitation(clinic_id, invitation_id)
    invitation.code_hash = None
    invitation.expires_at = get_now() + INVITATION_LIFETIME
    enqueue_task(send_invitation_email, str(invitation.id))
    return invitation


def revoke_invitation(clinic_id: UUID, invitation_id: UUID) -> None:
    db.session.delete(lock_invitation(clinic_id, invitation_id))
