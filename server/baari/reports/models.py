from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import CreationTime, Model
from baari.core.encryption import EncryptedText
from baari.core.idempotency import IdempotentRow


class Report(IdempotentRow, Model):
    __tablename__ = "report"

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointment.id"), index=True)
    object_key: Mapped[str]
    thumbnail_object_key: Mapped[str]
    mime_type: Mapped[str]
    pixel_count: Mapped[int]
    caption: Mapped[str] = mapped_column("caption_enc", EncryptedText)
    shared_with_patient: Mapped[bool]
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("staff_member.id"))
    created_at: Mapped[CreationTime]
