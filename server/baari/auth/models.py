from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import CreationTime, Model, PrimaryKey
from baari.core.encryption import EncryptedText


class Role(StrEnum):
    ADMIN = "admin"
    FRONTDESK = "frontdesk"
    DOCTOR = "doctor"
    ACCOUNTS = "accounts"


class SessionScope(StrEnum):
    ENROLMENT = "enrolment"  # Password-only; may register an authenticator.
    PASSWORD_ONLY = "password_only"
    FULL = "full"
    WAITING_ROOM = "waiting_room"


class CodePurpose(StrEnum):
    PASSWORD_RESET = "password_reset"
    RECOVERY = "recovery"  # Kept by the member.
    AUTHENTICATOR_RESET = "authenticator_reset"  # Issued by an admin or the operator.


class User(Model):
    __tablename__ = "user_account"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Stays true after an authenticator reset, so that a password alone never re-enrols.
    is_enrolled: Mapped[bool] = mapped_column(default=False)
    totp_secret: Mapped[str | None] = mapped_column("totp_secret_enc", EncryptedText)
    pending_totp_secret: Mapped[str | None] = mapped_column(
        "pending_totp_secret_enc", EncryptedText
    )
    last_totp_step: Mapped[int] = mapped_column(default=0)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class StaffMember(Model):
    """A trigger deletes the member's sessions when `role` or `active` changes."""

    __tablename__ = "staff_member"

    id: Mapped[PrimaryKey]
    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_account.id", ondelete="SET NULL"), unique=True
    )
    name: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)


class Session(Model):
    """Deleting the row revokes the session, and a trigger tells the feed to disconnect it."""

    __tablename__ = "staff_session"

    id: Mapped[PrimaryKey]
    staff_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff_member.id", ondelete="CASCADE"), index=True
    )
    scope: Mapped[SessionScope]
    device: Mapped[str]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SingleUseCode(Model):
    """Redeeming the code deletes the row."""

    __tablename__ = "single_use_code"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id", ondelete="CASCADE"), index=True
    )
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime | None]
