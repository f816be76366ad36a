"""Bulk blocking and unblocking of existing slots."""

from uuid import UUID

from sqlalchemy import ColumnElement, false, func, or_, select, update

from baari.core.clock import get_now
from baari.core.database import db
from baari.doctors.service import lock_doctors
from baari.slots.intervals import list_windows
from baari.slots.models import Slot, SlotState
from baari.slots.schemas import BulkAction, BulkSlotChanges, BulkSlotRequest
from baari.slots.service import SLOT_RANGE

SOURCE_STATES = {BulkAction.BLOCK: SlotState.OPEN, BulkAction.UNBLOCK: SlotState.BLOCKED}
TARGET_STATES = {BulkAction.BLOCK: SlotState.BLOCKED, BulkAction.UNBLOCK: SlotState.OPEN}


def build_slot_filter(request: BulkSlotRequest, state: SlotState) -> ColumnElement[bool]:
    """Match the slots in `state` that overlap one of the request's windows and are not over."""
    overlaps = [SLOT_RANGE.op("&&")(func.tstzrange(*window)) for window in list_windows(request)]
    return (
        Slot.doctor_id.in_(request.doctor_ids)
        & (Slot.state == state)
        & (Slot.ends_at > get_now())
        & or_(false(), *overlaps)
    )


def preview_state_change(clinic_id: UUID, request: BulkSlotRequest) -> BulkSlotChanges:
    lock_doctors(clinic_id, request.doctor_ids)
    slot_filter = build_slot_filter(request, SOURCE_STATES[request.action])
    return build_changes(db.session.execute(select(func.count()).where(slot_filter)).scalar_one())


def apply_state_change(clinic_id: UUID, request: BulkSlotRequest) -> BulkSlotChanges:
    lock_doctors(clinic_id, request.doctor_ids)
    result = db.session.connection().execute(
        update(Slot)
        .where(build_slot_filter(request, SOURCE_STATES[request.action]))
        .values(state=TARGET_STATES[request.action])
    )
    return build_changes(result.rowcount)


def build_changes(slot_count: int) -> BulkSlotChanges:
    return BulkSlotChanges(
        slot_count=slot_count,
        existing_count=0,
        existing_blocked_count=0,
        rejected_count=0,
        rejected_slots=[],
    )
