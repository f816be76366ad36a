from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import CreationTime, Model
from baari.core.encryption import EncryptedText
from baari.core.idempotency import IdempotentRow
from baari.core.statements import build_literal


class RecallStatus(StrEnum):
    DUE = "due"
    CALLED = "called"
    BOOKED = "booked"
    DISMISSED = "dismissed"


class Recall(IdempotentRow, Model):
    __tablename__ = "recall"
    __table_args__ = (
        Index(None, "doctor_id", "due_on", postgresql_where=text("status IN ('due', 'called')")),
    )

    patient_id: Mapped[UUID] = mapped_column(ForeignKey("patient.id"), index=True)
    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("doctor.id"))
    due_on: Mapped[date]
    status: Mapped[RecallStatus] = mapped_column(default=RecallStatus.DUE)
    note: Mapped[str] = mapped_column("note_enc", EncryptedText)
    created_at: Mapped[CreationTime]


IS_OPEN = Recall.status.in_([build_literal(RecallStatus.DUE), build_literal(RecallStatus.CALLED)])


class RecallDigest(Model):
    """Records that a member has been sent that day's email."""

    __tablename__ = "recall_digest"

    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_member.id"), primary_key=True)
    sent_on: Mapped[date] = mapped_column(primary_key=True)
