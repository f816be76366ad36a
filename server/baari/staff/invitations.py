from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from baari.core.database import db
from baari.staff.models import Invitation


def list_invitations(clinic_id: UUID) -> Sequence[Invitation]:
    return db.session.scalars(
        select(Invitation).where(Invitation.clinic_id == clinic_id).order_by(Invitation.email)
    ).all()
