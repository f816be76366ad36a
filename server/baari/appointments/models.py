from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FetchedValue,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import CreationTime, Model
from baari.core.idempotency import IdempotentRow
from baari.core.statements import build_literal


class AppointmentSource(StrEnum):
    APP = "app"
    WALKIN = "walkin"


class AppointmentStatus(StrEnum):
    BOOKED = "booked"
    CHECKED_IN = "checked_in"
    IN_CONSULTATION = "in_consultation"
    DONE = "done"
    NO_SHOW = "no_show"
    CANCELLED = "cancelled"


class PaymentState(StrEnum):
    UNPAID = "unpaid"
    PAID_ONLINE = "paid_online"
    PAID_COUNTER = "paid_counter"
    REFUNDED = "refunded"


class Appointment(IdempotentRow, Model):
    """Triggers claim and release the slot, assign the token and notify the feed."""

    __tablename__ = "appointment"
    __table_args__ = (
        ForeignKeyConstraint(["patient_id", "clinic_id"], ["patient.id", "patient.clinic_id"]),
        UniqueConstraint("id", "doctor_id"),
        Index(
            "uq_appointment_slot",
            "slot_id",
            unique=True,
            postgresql_where=text("status <> 'cancelled'"),
        ),
        Index(
            "uq_appointment_consultation",
            "doctor_id",
            unique=True,
            postgresql_where=text("status = 'in_consultation'"),
        ),
        Index("uq_appointment_token", "doctor_id", "service_date", "token", unique=True),
        Index(None, "clinic_id", "service_date"),
        Index(
            "ix_appointment_waiting",
            "doctor_id",
            "service_date",
            "queued_at",
            "token",
            postgresql_where=text("status = 'checked_in'"),
        ),
        Index(
            "ix_appointment_unpaid",
            "clinic_id",
            "service_date",
            postgresql_where=text("unrefunded_payment_count = 0"),
        ),
        Index(
            "ix_appointment_refund_due",
            "clinic_id",
            postgresql_where=text(
                "unrefunded_payment_count > 1"
                " OR (unrefunded_payment_count > 0 AND status = 'cancelled')"
            ),
        ),
    )

    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slot.id"))
    patient_id: Mapped[UUID] = mapped_column(index=True)
    source: Mapped[AppointmentSource] = mapped_column(server_default=AppointmentSource.APP.value)
    status: Mapped[AppointmentStatus] = mapped_column(server_default=AppointmentStatus.BOOKED.value)
    created_at: Mapped[CreationTime]

    # Set by trigger from the slot, on insert and when `slot_id` changes. Read-only.
    clinic_id: Mapped[UUID] = mapped_column(server_default=FetchedValue())
    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("doctor.id"), server_default=FetchedValue())
    service_date: Mapped[date] = mapped_column(server_default=FetchedValue())
    starts_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())
    token: Mapped[int] = mapped_column(server_default=FetchedValue())

    checked_in_at: Mapped[datetime | None]
    # The waiting order is (queued_at, token).
    queued_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # Set while the status is `done` or `no_show`.
    undo_allowed_until: Mapped[datetime | None]

    # Written only by `baari.billing`.
    payment_state: Mapped[PaymentState] = mapped_column(server_default=PaymentState.UNPAID.value)
    unrefunded_payment_count: Mapped[int] = mapped_column(server_default="0")


IS_UNPAID = Appointment.unrefunded_payment_count == build_literal(0)


def build_refund_due_filter(appointment: type[Appointment]) -> ColumnElement[bool]:
    payment_count = appointment.unrefunded_payment_count
    is_cancelled = appointment.status == build_literal(AppointmentStatus.CANCELLED)
    return (payment_count > build_literal(1)) | ((payment_count > build_literal(0)) & is_cancelled)


class TokenCounter(Model):
    """Written only by the appointment trigger."""

    __tablename__ = "token_counter"

    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("doctor.id"), primary_key=True)
    service_date: Mapped[date] = mapped_column(primary_key=True)
    last_token_number: Mapped[int]
