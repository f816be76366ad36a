"""Reports and recalls."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), primary_key=True),
        sa.Column("request_hash", sa.Text()),
        sa.Column("appointment_id", sa.Uuid(), sa.ForeignKey("appointment.id"), nullable=False),
        sa.Column("object_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_object_key", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("pixel_count", sa.Integer(), nullable=False),
        sa.Column("caption_enc", sa.LargeBinary(), nullable=False),
        sa.Column("shared_with_patient", sa.Boolean(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), sa.ForeignKey("staff_member.id"), nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index("ix_report_appointment_id", "report", ["appointment_id"])

    op.create_table(
        "recall",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), primary_key=True),
        sa.Column("request_hash", sa.Text()),
        sa.Column("patient_id", sa.Uuid(), sa.ForeignKey("patient.id"), nullable=False),
        sa.Column("doctor_id", sa.Uuid(), sa.ForeignKey("doctor.id"), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("due", "called", "booked", "dismissed", name="recallstatus"),
            nullable=False,
        ),
        sa.Column("note_enc", sa.LargeBinary(), nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index("ix_recall_patient_id", "recall", ["patient_id"])
    op.create_index(
        "ix_recall_doctor_id_due_on",
        "recall",
        ["doctor_id", "due_on"],
        postgresql_where=sa.text("status IN ('due', 'called')"),
    )

    op.create_table(
        "recall_digest",
        sa.Column("staff_id", sa.Uuid(), sa.ForeignKey("staff_member.id"), primary_key=True),
        sa.Column("sent_on", sa.Date(), primary_key=True),
    )
