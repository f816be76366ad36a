from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import CreationTime, Model, PrimaryKey
from baari.core.encryption import EncryptedText


class Sex(StrEnum):
    FEMALE = "f"
    MALE = "m"
    OTHER = "other"


class Patient(Model):
    __tablename__ = "patient"
    __table_args__ = (UniqueConstraint("id", "clinic_id"),)

    id: Mapped[PrimaryKey]
    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"))
    name: Mapped[str] = mapped_column("name_enc", EncryptedText)
    phone: Mapped[str] = mapped_column("phone_enc", EncryptedText)
    # Not unique: a family shares one number.
    phone_hash: Mapped[str] = mapped_column(index=True)
    birth_year: Mapped[int]
    sex: Mapped[Sex]
    created_at: Mapped[CreationTime]
