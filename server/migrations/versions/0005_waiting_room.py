"""The waiting-room board's exit PIN."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "exit_pin",
        sa.Column(
            "session_id",
            sa.Uuid(),
            sa.ForeignKey("staff_session.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("pin_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
    )
