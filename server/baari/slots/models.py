from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import Model, PrimaryKey

BOOKING_GRACE_PERIOD = timedelta(minutes=15)


class SlotState(StrEnum):
    OPEN = "open"
    BLOCKED = "blocked"
    BOOKED = "booked"


class Slot(Model):
    """The half-open interval [starts_at, ends_at). Appointment triggers set `booked`."""

    __tablename__ = "slot"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
        ExcludeConstraint(
            ("doctor_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            name="ex_slot_overlap",
        ),
        Index(None, "doctor_id", "starts_at"),
    )

    id: Mapped[PrimaryKey]
    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("doctor.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    state: Mapped[SlotState] = mapped_column(server_default=SlotState.OPEN.value)

    @property
    def bookable_until(self) -> datetime:
        return self.starts_at + BOOKING_GRACE_PERIOD
