from datetime import datetime
from uuid import UUID

from baari.core.schemas import IstDate, Schema
from baari.slots.models import SlotState


class SlotQuery(Schema):
    doctor_id: UUID
    date: IstDate


class SlotView(Schema):
    id: UUID
    doctor_id: UUID
    starts_at: datetime
    ends_at: datetime
    state: SlotState
    bookable_until: datetime


class SlotList(Schema):
    items: list[SlotView]
