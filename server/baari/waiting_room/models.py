from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from baari.core.database import Model


class ExitPin(Model):
    """Exists while its session has the scope `waiting_room`."""

    __tablename__ = "exit_pin"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff_session.id", ondelete="CASCADE"), primary_key=True
    )
    pin_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
