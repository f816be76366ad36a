from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from baari.config import get_settings
from baari.core.database import CreationTime, Model, PrimaryKey
from baari.core.idempotency import IdempotentRow

DEFAULT_GST_RATE_BASIS_POINTS = 1800


class ClinicStatus(StrEnum):
    DRAFT = "draft"
    LIVE = "live"
    SUSPENDED = "suspended"


class Clinic(Model):
    __tablename__ = "clinic"
    __table_args__ = (
        CheckConstraint("gst_rate_basis_points BETWEEN 0 AND 10000", name="gst_rate"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    city: Mapped[str] = mapped_column(default="")
    pincode: Mapped[str | None]
    registration_no: Mapped[str] = mapped_column(default="")
    gstin: Mapped[str | None]
    phone: Mapped[str | None]
    status: Mapped[ClinicStatus] = mapped_column(default=ClinicStatus.DRAFT)
    gst_rate_basis_points: Mapped[int] = mapped_column(default=DEFAULT_GST_RATE_BASIS_POINTS)
    is_gst_rate_confirmed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    @property
    def booking_url(self) -> str:
        """The clinic's page in the patient app."""
        return f"{get_settings().patient_app_url.rstrip('/')}/clinics/{self.id}"


class ClinicPhoto(IdempotentRow, Model):
    __tablename__ = "clinic_photo"

    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"), index=True)
    # The display order. The clinic's lowest value is its cover photo.
    sort_order: Mapped[int]
    object_key: Mapped[str]
    thumbnail_object_key: Mapped[str]
    mime_type: Mapped[str]
