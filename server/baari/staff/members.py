from uuid import UUID

from sqlalchemy import func, select

from baari.auth.models import StaffMember, User
from baari.core.database import db
from baari.staff.schemas import StaffMemberView


def list_members(clinic_id: UUID) -> list[StaffMemberView]:
    """Members who deleted their account have no user, and are left out."""
    rows = db.session.execute(
        select(
            StaffMember.id,
            StaffMember.name,
            User.email,
            StaffMember.role,
            StaffMember.active,
            User.totp_secret.is_not(None).label("has_authenticator"),
        )
        .join_from(StaffMember, User)
        .where(StaffMember.clinic_id == clinic_id)
        .order_by(func.lower(StaffMember.name), StaffMember.id)
    )
    return [StaffMemberView.model_validate(row) for row in rows]
