from datetime import date, datetime, time, timedelta
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from baari.core.schemas import IstDate, Schema
from baari.slots.models import SlotState

MAX_RANGE_DAY_COUNT = 90
MAX_BULK_DOCTOR_COUNT = 100


class SlotQuery(Schema):
    doctor_id: UUID
    date: IstDate


class ExtraSlotRequest(SlotQuery):
    pass


class SlotView(Schema):
    id: UUID
    doctor_id: UUID
    starts_at: datetime
    ends_at: datetime
    state: SlotState
    bookable_until: datetime


class SlotList(Schema):
    items: list[SlotView]


class SlotSummary(Schema):
    # The IST date of the active doctors' last open or booked slot; null if all are over.
    last_slot_date: date | None


class BulkAction(StrEnum):
    PUBLISH = "publish"
    BLOCK = "block"
    UNBLOCK = "unblock"


def check_ist_time(value: time) -> time:
    if value != time(value.hour, value.minute):
        raise ValueError(f"must be HH:MM without seconds or an offset, got {value}")
    return value


IstTime = Annotated[time, AfterValidator(check_ist_time)]


class BulkSlotRequest(Schema):
    doctor_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_BULK_DOCTOR_COUNT)]
    start_date: IstDate
    end_date: IstDate
    # ISO weekdays: 1 is Monday.
    weekdays: Annotated[list[Annotated[int, Field(ge=1, le=7)]], Field(min_length=1)]
    start_time: IstTime
    end_time: IstTime
    # Only `publish` reads it.
    slot_duration_minutes: Annotated[int, Field(ge=5, le=60)] = 15
    action: BulkAction

    @property
    def slot_duration(self) -> timedelta:
        return timedelta(minutes=self.slot_duration_minutes)

    @field_validator("end_date")
    @classmethod
    def check_date_range(cls, end_date: date, info: ValidationInfo) -> date:
        if "start_date" in info.data:
            day_count = (end_date - info.data["start_date"]).days + 1
            if not 1 <= day_count <= MAX_RANGE_DAY_COUNT:
                raise ValueError(
                    f"range must span 1 to {MAX_RANGE_DAY_COUNT} days, got {day_count}"
                )
        return end_date

    @field_validator("end_time")
    @classmethod
    def check_time_range(cls, end_time: time, info: ValidationInfo) -> time:
        if "start_time" in info.data and end_time <= info.data["start_time"]:
            raise ValueError(f"must be after startTime {info.data['start_time']}, got {end_time}")
        return end_time


class RejectedSlot(Schema):
    doctor_name: str
    starts_at: datetime
    ends_at: datetime


class BulkSlotChanges(Schema):
    # The slots created, blocked or unblocked.
    slot_count: int
    # Publish: identical slots that exist and keep their state, and how many of them are blocked.
    existing_count: int
    existing_blocked_count: int
    # Publish: slots that overlap a different slot. The list holds the earliest 100.
    rejected_count: int
    rejected_slots: list[RejectedSlot]
