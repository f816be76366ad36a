from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    case,
)
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import Model
from baari.core.encryption import EncryptedText
from baari.core.idempotency import IdempotentRow


class TransactionKind(StrEnum):
    ONLINE = "online"
    COUNTER = "counter"
    REFUND = "refund"
    PAYOUT = "payout"


class PaymentMethod(StrEnum):
    ONLINE = "online"
    CASH = "cash"
    UPI = "upi"
    CARD = "card"


class PayoutAccountState(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


PAYMENT_KINDS = (TransactionKind.ONLINE, TransactionKind.COUNTER)

# Amounts are stored positive. A row adds its amount times this sign to net collections.
NET_SIGNS = {
    TransactionKind.ONLINE: 1,
    TransactionKind.COUNTER: 1,
    TransactionKind.REFUND: -1,
    TransactionKind.PAYOUT: 0,
}


class Transaction(IdempotentRow, Model):
    """A ledger row. Triggers refuse DELETE, TRUNCATE and any UPDATE but that of `doctor_id`."""

    __tablename__ = "transaction"
    __table_args__ = (
        CheckConstraint("base_paise > 0 AND gst_paise >= 0", name="positive_amount"),
        CheckConstraint("total_paise = base_paise + gst_paise", name="total"),
        CheckConstraint("(kind = 'payout') = (appointment_id IS NULL)", name="appointment"),
        CheckConstraint("(kind = 'refund') = (payment_id IS NOT NULL)", name="payment"),
        CheckConstraint(
            "(kind IN ('online', 'counter')) = (receipt_number IS NOT NULL)", name="receipt"
        ),
        UniqueConstraint("clinic_id", "receipt_number"),
        UniqueConstraint("provider_ref", "kind"),
        ForeignKeyConstraint(
            ["appointment_id", "doctor_id"],
            ["appointment.id", "appointment.doctor_id"],
            onupdate="CASCADE",
            match="FULL",
        ),
        # Period totals read only this index.
        Index(
            None,
            "clinic_id",
            "occurred_at",
            "id",
            postgresql_include=[
                "kind",
                "method",
                "doctor_id",
                "staff_id",
                "total_paise",
                "gst_paise",
            ],
        ),
    )

    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"))
    appointment_id: Mapped[UUID | None] = mapped_column(index=True)
    # The appointment's current doctor: the foreign key's cascade follows a reschedule.
    doctor_id: Mapped[UUID | None]
    kind: Mapped[TransactionKind]
    method: Mapped[PaymentMethod]
    base_paise: Mapped[int] = mapped_column(BigInteger)
    gst_paise: Mapped[int] = mapped_column(BigInteger)
    total_paise: Mapped[int] = mapped_column(BigInteger)
    gst_rate_basis_points: Mapped[int]
    occurred_at: Mapped[datetime]
    receipt_number: Mapped[str | None]
    # A row has `provider_ref` if the platform recorded it, and `staff_id` if a member did.
    provider_ref: Mapped[str | None]
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_member.id"))
    # The payment that this refund reverses.
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("transaction.id"), unique=True)
    refund_reason: Mapped[str | None] = mapped_column("refund_reason_enc", EncryptedText)


NET_SIGN = case(*((Transaction.kind == kind, sign) for kind, sign in NET_SIGNS.items()))
NET_PAISE = NET_SIGN * Transaction.total_paise


class ReceiptCounter(Model):
    """A row, unlike a sequence, rolls back with its transaction and so leaves no gap."""

    __tablename__ = "receipt_counter"

    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"), primary_key=True)
    # The calendar year in which the financial year starts.
    financial_year: Mapped[int] = mapped_column(primary_key=True)
    last_serial_number: Mapped[int]


class PayoutAccount(Model):
    __tablename__ = "payout_account"
    __table_args__ = (CheckConstraint("account_last4 ~ '^[0-9]{4}$'", name="last4"),)

    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"), primary_key=True)
    holder: Mapped[str]
    account_last4: Mapped[str]
    ifsc: Mapped[str]
    provider_account_id: Mapped[str | None]
    state: Mapped[PayoutAccountState]
    # Incremented by each edit, so that the platform can't verify details that it hasn't read.
    revision: Mapped[int]


class UpiAccount(Model):
    __tablename__ = "upi_account"

    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinic.id"), primary_key=True)
    upi_id: Mapped[str]
