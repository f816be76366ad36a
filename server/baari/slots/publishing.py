"""Bulk creation of slots."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from heapq import nsmallest
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, func, insert, literal, select

from baari.core.clock import get_now
from baari.core.database import db
from baari.core.errors import ValidationFailedError
from baari.doctors.models import Doctor
from baari.doctors.service import check_doctor_is_active, lock_doctors
from baari.slots.errors import TooManySlotsError
from baari.slots.intervals import Interval, find_overlap, list_windows, split_interval
from baari.slots.models import Slot, SlotState
from baari.slots.schemas import BulkSlotChanges, BulkSlotRequest, RejectedSlot
from baari.slots.service import get_states_by_interval

MAX_PUBLISHED_SLOT_COUNT = 100_000
MAX_LISTED_REJECTION_COUNT = 100


@dataclass
class DoctorPlan:
    doctor: Doctor
    new_intervals: list[Interval] = field(default_factory=list)
    rejected_intervals: list[Interval] = field(default_factory=list)
    existing_states: list[SlotState] = field(default_factory=list)


def list_candidates(request: BulkSlotRequest) -> list[Interval]:
    """Return one doctor's requested slots, without those that are over."""
    duration = request.slot_duration
    windows = list_windows(request)
    intervals = [interval for window in windows for interval in split_interval(window, duration)]
    if windows and not intervals:
        raise ValidationFailedError(
            {"slotDurationMinutes": "must not exceed the time from startTime to endTime"}
        )
    now = get_now()
    return [interval for interval in intervals if interval.ends_at > now]


def build_doctor_plan(doctor: Doctor, candidates: Sequence[Interval]) -> DoctorPlan:
    check_doctor_is_active(doctor)
    plan = DoctorPlan(doctor)
    if not candidates:
        return plan
    bounds = Interval(candidates[0].starts_at, candidates[-1].ends_at)
    states = get_states_by_interval(doctor.id, bounds)
    occupied = list(states)
    for candidate in candidates:
        if candidate in states:
            plan.existing_states.append(states[candidate])
        elif find_overlap(candidate, occupied):
            plan.rejected_intervals.append(candidate)
        else:
            plan.new_intervals.append(candidate)
    return plan


def build_plans(clinic_id: UUID, request: BulkSlotRequest) -> list[DoctorPlan]:
    candidates = list_candidates(request)
    slot_count = len(candidates) * len(set(request.doctor_ids))
    if slot_count > MAX_PUBLISHED_SLOT_COUNT:
        raise TooManySlotsError(
            f"request must cover at most {MAX_PUBLISHED_SLOT_COUNT} slots, got {slot_count}"
        )
    doctors = lock_doctors(clinic_id, request.doctor_ids)
    return [build_doctor_plan(doctor, candidates) for doctor in doctors]


def summarize_plans(plans: Sequence[DoctorPlan]) -> BulkSlotChanges:
    states = [state for plan in plans for state in plan.existing_states]
    rejections = [
        (interval, plan.doctor.name) for plan in plans for interval in plan.rejected_intervals
    ]
    return BulkSlotChanges(
        slot_count=sum(len(plan.new_intervals) for plan in plans),
        existing_count=len(states),
        existing_blocked_count=states.count(SlotState.BLOCKED),
        rejected_count=len(rejections),
        rejected_slots=[
            RejectedSlot(doctor_name=doctor_name, **interval._asdict())
            for interval, doctor_name in nsmallest(MAX_LISTED_REJECTION_COUNT, rejections)
        ],
    )


def insert_slots(doctor_id: UUID, intervals: Sequence[Interval], duration: timedelta) -> None:
    """The starts are sent as Unix times, because psycopg is slow to encode datetime arrays."""
    timestamps = [int(interval.starts_at.timestamp()) for interval in intervals]
    starts_at = func.to_timestamp(
        func.unnest(literal(timestamps, ARRAY(BigInteger))).column_valued()
    )
    rows = select(literal(doctor_id), starts_at, starts_at + duration)
    columns = [Slot.doctor_id, Slot.starts_at, Slot.ends_at]
    db.session.execute(insert(Slot).from_select(columns, rows, include_defaults=False))


def preview_publishing(clinic_id: UUID, request: BulkSlotRequest) -> BulkSlotChanges:
    return summarize_plans(build_plans(clinic_id, request))


def publish_slots(clinic_id: UUID, request: BulkSlotRequest) -> BulkSlotChanges:
    plans = build_plans(clinic_id, request)
    for plan in plans:
        insert_slots(plan.doctor.id, plan.new_intervals, request.slot_duration)
    return summarize_plans(plans)
