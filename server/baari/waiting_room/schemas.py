from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from baari.core.schemas import Schema


class ExitPinRequest(Schema):
    exit_pin: Annotated[str, StringConstraints(pattern="^[0-9]{4}$")]


class WaitingRoomPatient(Schema):
    token: int
    initials: str
    started_at: datetime | None


class WaitingRoomDoctor(Schema):
    id: UUID
    name: str
    specialty: str
    current_patient: WaitingRoomPatient | None
    # In queue order.
    waiting_patients: list[WaitingRoomPatient]


class WaitingRoomBoard(Schema):
    clinic_name: str
    doctors: list[WaitingRoomDoctor]
