"""Indexes of the few appointments that are waiting, unpaid or due a refund."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index(
        "ix_appointment_waiting",
        "appointment",
        ["doctor_id", "service_date", "queued_at", "token"],
        postgresql_where=sa.text("status = 'checked_in'"),
    )
    op.create_index(
        "ix_appointment_unpaid",
        "appointment",
        ["clinic_id", "service_date"],
        postgresql_where=sa.text("unrefunded_payment_count = 0"),
    )
    op.create_index(
        "ix_appointment_refund_due",
        "appointment",
        ["clinic_id"],
        postgresql_where=sa.text(
            "unrefunded_payment_count > 1"
            " OR (unrefunded_payment_count > 0 AND status = 'cancelled')"
        ),
    )
