from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import Model, PrimaryKey


class AuditAction(StrEnum):
    VIEW = "view"
    EDIT = "edit"
    REPORT_UPLOAD = "report_upload"


class AuditEntry(Model):
    """Append-only: a trigger refuses UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "audit_entry"
    __table_args__ = (
        Index(None, "clinic_id", "at", "id"),
        Index(None, "patient_id", "at"),
        Index(None, "staff_id", "at"),
    )

    id: Mapped[PrimaryKey]
    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"))
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_member.id"))
    patient_id: Mapped[UUID] = mapped_column(ForeignKey("patient.id"))
    action: Mapped[AuditAction]
    at: Mapped[datetime]
    device: Mapped[str]
