"""The ledger, receipts and the payout account."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

APPEND_ONLY = """
CREATE TRIGGER refuse_modification BEFORE UPDATE OR DELETE OR TRUNCATE ON transaction
FOR EACH STATEMENT EXECUTE FUNCTION refuse_modification();
"""


def upgrade() -> None:
    op.create_table(
        "payout_account",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("holder", sa.Text(), nullable=False),
        sa.Column("account_last4", sa.Text(), nullable=False),
        sa.Column("ifsc", sa.Text(), nullable=False),
        sa.Column("provider_account_id", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("pending", "verified", "rejected", name="payoutaccountstate"),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.CheckConstraint("account_last4 ~ '^[0-9]{4}$'", name=op.f("ck_payout_account_last4")),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_payout_account_clinic_id")
        ),
        sa.PrimaryKeyConstraint("clinic_id", name=op.f("pk_payout_account")),
    )
    op.create_table(
        "receipt_counter",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("financial_year", sa.Integer(), nullable=False),
        sa.Column("last_serial_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_receipt_counter_clinic_id")
        ),
        sa.PrimaryKeyConstraint("clinic_id", "financial_year", name=op.f("pk_receipt_counter")),
    )
    op.create_table(
        "upi_account",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("upi_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_upi_account_clinic_id")
        ),
        sa.PrimaryKeyConstraint("clinic_id", name=op.f("pk_upi_account")),
    )
    op.create_table(
        "transaction",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("online", "counter", "refund", "payout", name="transactionkind"),
            nullable=False,
        ),
        sa.Column(
            "method", sa.Enum("online", "cash", "upi", "card", name="paymentmethod"), nullable=False
        ),
        sa.Column("base_paise", sa.BigInteger(), nullable=False),
        sa.Column("gst_paise", sa.BigInteger(), nullable=False),
        sa.Column("total_paise", sa.BigInteger(), nullable=False),
        sa.Column("gst_rate_basis_points", sa.Integer(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("receipt_number", sa.Text(), nullable=True),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("refund_reason_enc", sa.LargeBinary(), nullable=True),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(kind = 'payout') = (appointment_id IS NULL)", name=op.f("ck_transaction_appointment")
        ),
        sa.CheckConstraint(
            "(kind = 'refund') = (payment_id IS NOT NULL)", name=op.f("ck_transaction_payment")
        ),
        sa.CheckConstraint(
            "(kind IN ('online', 'counter')) = (receipt_number IS NOT NULL)",
            name=op.f("ck_transaction_receipt"),
        ),
        sa.CheckConstraint(
            "base_paise > 0 AND gst_paise >= 0", name=op.f("ck_transaction_positive_amount")
        ),
        sa.CheckConstraint(
            "total_paise = base_paise + gst_paise", name=op.f("ck_transaction_total")
        ),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointment.id"], name=op.f("fk_transaction_appointment_id")
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_transaction_clinic_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["transaction.id"], name=op.f("fk_transaction_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_member.id"], name=op.f("fk_transaction_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transaction")),
        sa.UniqueConstraint(
            "clinic_id", "receipt_number", name=op.f("uq_transaction_clinic_id_receipt_number")
        ),
        sa.UniqueConstraint("payment_id", name=op.f("uq_transaction_payment_id")),
        sa.UniqueConstraint("provider_ref", "kind", name=op.f("uq_transaction_provider_ref_kind")),
    )
    op.create_index(
        op.f("ix_transaction_appointment_id"), "transaction", ["appointment_id"], unique=False
    )
    op.create_index(
        op.f("ix_transaction_clinic_id_occurred_at_id"),
        "transaction",
        ["clinic_id", "occurred_at", "id"],
        unique=False,
    )
    op.execute(APPEND_ONLY)
