from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from baari.auth.models import Role
from baari.core.database import Model, PrimaryKey


class Invitation(Model):
    """Accepting or revoking the invitation deletes the row."""

    __tablename__ = "invitation"
    __table_args__ = (UniqueConstraint("clinic_id", "email"),)

    id: Mapped[PrimaryKey]
    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"))
    email: Mapped[str]
    role: Mapped[Role]
    # Null until the email task has generated the code.
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
