"""Finished past days, a day in progress and advance bookings.

Each random choice is seeded by its slot, so that a second run repeats the first one's choices.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random
from uuid import UUID

from sqlalchemy import select

from baari.appointments.models import Appointment, AppointmentSource
from baari.appointments.models import AppointmentStatus as Status
from baari.appointments.transitions import UNDO_WINDOW
from baari.core.clock import get_now, get_today, to_ist_date
from baari.core.database import db
from baari.doctors.models import Doctor
from baari.patients.models import Patient
from baari.slots.models import Slot, SlotState
from dev.server.seed.clinic import CLINIC_ID, MENON_ID, SHAIKH_ID, list_active_doctors
from dev.server.seed.sampling import draw_boolean

OCCUPANCY = 0.7
NO_SHOW_RATE = 0.06
ADULT_AGE = 16
# Today's slots that stay unfinished however late it is: consulting, two waiting, booked, open.
MIN_REMAINING_SLOT_COUNT = 5


@dataclass
class Entry:
    """A slot and the appointment that holds it."""

    slot: Slot
    appointment: Appointment | None

    @property
    def status(self) -> Status | None:
        return self.appointment.status if self.appointment else None

    @property
    def key(self) -> str:
        return f"{self.slot.doctor_id}:{self.slot.starts_at.timestamp()}"

    def create_random(self, purpose: str) -> Random:
        return Random(f"{purpose}:{self.key}")

    def draw_minutes(self, purpose: str, minimum: int, maximum: int) -> timedelta:
        return timedelta(minutes=self.create_random(purpose).uniform(minimum, maximum))

    def draw_boolean(self, purpose: str, probability: float) -> bool:
        return draw_boolean(purpose, self.key, probability)


class DoctorDay:
    def __init__(self, entries: list[Entry], patient_ids: list[UUID]) -> None:
        """Today's queue is filled from the start of `patient_ids`, other slots at random."""
        self.entries = entries
        booked_ids = {entry.appointment.patient_id for entry in entries if entry.appointment}
        self.patient_ids = [id_ for id_ in patient_ids if id_ not in booked_ids]

    def ensure_appointment(self, entry: Entry, patient_index: int | None = None) -> Appointment:
        if entry.appointment is None:
            if patient_index is None:
                patient_index = entry.create_random("patient").randrange(len(self.patient_ids))
            is_from_app = entry.draw_boolean("source", 0.55)
            entry.appointment = Appointment(
                slot_id=entry.slot.id,
                patient_id=self.patient_ids.pop(patient_index),
                source=AppointmentSource.APP if is_from_app else AppointmentSource.WALKIN,
                status=Status.BOOKED,
                created_at=min(entry.slot.starts_at, get_now())
                - entry.draw_minutes("lead", 40, 600),
            )
            db.session.add(entry.appointment)
        return entry.appointment

    def book_some(self, entries: list[Entry], occupancy: float) -> None:
        for entry in entries:
            if entry.draw_boolean("occupancy", occupancy):
                self.ensure_appointment(entry)

    def finish_visit(self, entry: Entry) -> None:
        appointment = self.ensure_appointment(entry)
        duration = entry.draw_minutes("duration", 6, 13)
        ended_at = min(entry.slot.ends_at, get_now())
        appointment.status = Status.DONE
        appointment.ended_at = ended_at
        appointment.started_at = ended_at - duration
        appointment.checked_in_at = ended_at - duration - entry.draw_minutes("wait", 3, 22)
        appointment.queued_at = max(entry.slot.starts_at, appointment.checked_in_at)
        appointment.undo_allowed_until = ended_at + UNDO_WINDOW

    def finish_slots(self, entries: list[Entry]) -> None:
        self.book_some(entries, OCCUPANCY)
        for entry in entries:
            if entry.appointment is None or entry.status in (Status.DONE, Status.NO_SHOW):
                continue
            is_absent = entry.status is Status.BOOKED and entry.slot.ends_at < get_now()
            if is_absent and entry.draw_boolean("no-show", NO_SHOW_RATE):
                entry.appointment.status = Status.NO_SHOW
                entry.appointment.undo_allowed_until = entry.slot.ends_at + UNDO_WINDOW
            else:
                self.finish_visit(entry)

    def check_in_patient(self, entry: Entry, queue_index: int) -> None:
        appointment = self.ensure_appointment(entry, patient_index=0)
        if appointment.status is Status.BOOKED:
            wait = entry.draw_minutes("wait", 1, 9) + timedelta(minutes=12 * (2 - queue_index))
            appointment.status = Status.CHECKED_IN
            appointment.checked_in_at = get_now() - wait
            appointment.queued_at = max(entry.slot.starts_at, appointment.checked_in_at)

    def start_consultation(self, entry: Entry) -> None:
        db.session.flush()  # Frees uq_appointment_consultation first.
        appointment = self.ensure_appointment(entry)
        appointment.status = Status.IN_CONSULTATION
        appointment.started_at = get_now() - entry.draw_minutes("elapsed", 2, 9)

    def advance_to_present(self, should_consult: bool) -> None:
        """Leaves done, waiting and booked appointments and an open slot, at any hour."""
        pending = [e for e in self.entries if e.status not in (Status.DONE, Status.NO_SHOW)]
        elapsed_count = sum(entry.slot.ends_at <= get_now() for entry in pending)
        has_done_visit = any(entry.status is Status.DONE for entry in self.entries)
        finished_count = min(
            max(elapsed_count, 0 if has_done_visit else 1),
            max(len(pending) - MIN_REMAINING_SLOT_COUNT, 0),
        )
        finished, remaining = pending[:finished_count], pending[finished_count:]
        self.finish_slots(finished)
        if finished and not has_done_visit:
            self.finish_visit(finished[-1])

        for queue_index, entry in enumerate(remaining[:3]):
            self.check_in_patient(entry, queue_index)
        is_consulting = any(entry.status is Status.IN_CONSULTATION for entry in remaining)
        if remaining and should_consult and not is_consulting:
            self.start_consultation(remaining[0])
        for entry in remaining[3:4]:
            self.ensure_appointment(entry)
        self.book_some(remaining[4:-1], OCCUPANCY / 2)


def list_patient_ids(doctor: Doctor) -> list[UUID]:
    """The paediatrician has the children. The other two start at opposite ends of the adults."""
    is_child = Patient.birth_year > get_today().year - ADULT_AGE
    patient_ids = list(
        db.session.scalars(
            select(Patient.id)
            .where(Patient.clinic_id == CLINIC_ID, is_child == (doctor.id == SHAIKH_ID))
            .order_by(Patient.created_at)
        )
    )
    return patient_ids[::-1] if doctor.id == MENON_ID else patient_ids


def load_entries_by_date(doctor: Doctor) -> dict[date, list[Entry]]:
    holds_slot = (Appointment.slot_id == Slot.id) & (Appointment.status != Status.CANCELLED)
    entries_by_date = defaultdict(list)
    for slot, appointment in db.session.execute(
        select(Slot, Appointment)
        .outerjoin(Appointment, holds_slot)
        .where(Slot.doctor_id == doctor.id, Slot.state != SlotState.BLOCKED)
        .order_by(Slot.starts_at)
    ):
        entries_by_date[to_ist_date(slot.starts_at)].append(Entry(slot, appointment))
    return entries_by_date


def seed_appointments() -> None:
    for doctor in list_active_doctors():
        patient_ids = list_patient_ids(doctor)
        for service_date, entries in load_entries_by_date(doctor).items():
            day = DoctorDay(entries, patient_ids)
            day_offset = (service_date - get_today()).days
            if day_offset < 0:
                day.finish_slots(entries)
            elif day_offset == 0:
                # One doctor is between patients, so that Start is available without a prompt.
                day.advance_to_present(should_consult=doctor.id != SHAIKH_ID)
            else:
                day.book_some(entries[:-1], OCCUPANCY / (1 + day_offset))
