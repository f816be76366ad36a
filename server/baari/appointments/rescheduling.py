"""Cancel and reschedule. They take a clinic, not an actor, so the platform API can call them."""

from uuid import UUID

from sqlalchemy import select, update

from baari.appointments.booking import get_bookable_slot
from baari.appointments.errors import AppointmentMovedError
from baari.appointments.locks import check_status
from baari.appointments.models import Appointment
from baari.appointments.models import AppointmentStatus as Status
from baari.appointments.queries import get_view
from baari.appointments.schemas import CancelRequest, RescheduleRequest
from baari.core.clock import to_ist_date
from baari.core.database import db
from baari.core.statements import lock_one
from baari.slots.models import Slot, SlotState


def lock_pending_appointment(clinic_id: UUID, appointment_id: UUID) -> Appointment:
    appointment = lock_one(
        select(Appointment).where(
            Appointment.id == appointment_id, Appointment.clinic_id == clinic_id
        )
    )
    check_status(appointment, Status.BOOKED, Status.CHECKED_IN)
    return appointment


def check_slot_unchanged(appointment: Appointment, expected_slot_id: UUID | None) -> None:
    if expected_slot_id not in (None, appointment.slot_id):
        raise AppointmentMovedError(
            f"slot_id must be {expected_slot_id}, got {appointment.slot_id}",
            current_appointment=get_view(appointment.id),
        )


def block_released_slot(slot_id: UUID) -> None:
    db.session.flush()  # The appointment trigger reopens the slot, so it must run first.
    db.session.execute(update(Slot).where(Slot.id == slot_id).values(state=SlotState.BLOCKED))


def cancel_appointment(clinic_id: UUID, appointment_id: UUID, request: CancelRequest) -> None:
    appointment = lock_pending_appointment(clinic_id, appointment_id)
    check_slot_unchanged(appointment, request.expected_slot_id)
    appointment.status = Status.CANCELLED
    if request.should_block_slot:
        block_released_slot(appointment.slot_id)


def reschedule_appointment(
    clinic_id: UUID, appointment_id: UUID, request: RescheduleRequest
) -> None:
    """A checked-in patient stays checked in, unless the service date changes."""
    appointment = lock_pending_appointment(clinic_id, appointment_id)
    previous_slot_id = appointment.slot_id
    if previous_slot_id == request.slot_id:
        return  # A retry after a lost response.
    check_slot_unchanged(appointment, request.expected_slot_id)
    slot = get_bookable_slot(clinic_id, request.slot_id)

    appointment.slot_id = slot.id
    if appointment.checked_in_at and to_ist_date(slot.starts_at) == appointment.service_date:
        appointment.queued_at = max(slot.starts_at, appointment.checked_in_at)
    else:
        appointment.status = Status.BOOKED
        appointment.checked_in_at = None
        appointment.queued_at = None
    if request.should_block_slot:
        block_released_slot(previous_slot_id)
