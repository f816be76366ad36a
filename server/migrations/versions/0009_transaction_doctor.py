"""A ledger row carries its appointment's doctor, so that period totals need no join."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

COPY_DOCTOR_IDS = """
UPDATE transaction SET doctor_id = appointment.doctor_id
FROM appointment WHERE appointment.id = transaction.appointment_id
"""

# The foreign key's cascade assigns both of its columns, so the first trigger can't list them.
# The key itself refuses any `doctor_id` but the appointment's.
APPEND_ONLY = """
CREATE TRIGGER refuse_modification
BEFORE UPDATE OF id, request_hash, clinic_id, kind, method, base_paise, gst_paise, total_paise,
    gst_rate_basis_points, occurred_at, receipt_number, provider_ref, staff_id, payment_id,
    refund_reason_enc
OR DELETE OR TRUNCATE ON transaction
FOR EACH STATEMENT EXECUTE FUNCTION refuse_modification();

CREATE TRIGGER refuse_appointment_change BEFORE UPDATE ON transaction
FOR EACH ROW WHEN (OLD.appointment_id IS DISTINCT FROM NEW.appointment_id)
EXECUTE FUNCTION refuse_modification();
"""


def upgrade() -> None:
    op.add_column("transaction", sa.Column("doctor_id", sa.Uuid(), nullable=True))
    op.drop_index("ix_transaction_clinic_id_occurred_at_id", "transaction")
    op.execute("DROP TRIGGER refuse_modification ON transaction")
    op.execute(COPY_DOCTOR_IDS)
    op.execute(APPEND_ONLY)

    op.create_unique_constraint("uq_appointment_id_doctor_id", "appointment", ["id", "doctor_id"])
    op.drop_constraint("fk_transaction_appointment_id", "transaction")
    op.create_foreign_key(
        "fk_transaction_appointment_id",
        "transaction",
        "appointment",
        ["appointment_id", "doctor_id"],
        ["id", "doctor_id"],
        onupdate="CASCADE",
        match="FULL",
    )
    op.create_index(
        "ix_transaction_clinic_id_occurred_at_id",
        "transaction",
        ["clinic_id", "occurred_at", "id"],
        postgresql_include=["kind", "method", "doctor_id", "staff_id", "total_paise", "gst_paise"],
    )
