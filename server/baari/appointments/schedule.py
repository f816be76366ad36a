"""Changes to doctors' schedules, with the appointments that they affect."""

from uuid import UUID

from sqlalchemy import select

from baari.appointments.models import Appointment, AppointmentStatus
from baari.appointments.queries import list_views
from baari.appointments.schemas import AppointmentView, BulkSlotResult
from baari.core.clock import get_today
from baari.doctors.service import get_doctor
from baari.slots import blocking, publishing
from baari.slots.models import Slot, SlotState
from baari.slots.schemas import BulkAction, BulkSlotRequest


def list_conflicts(clinic_id: UUID, request: BulkSlotRequest) -> list[AppointmentView]:
    if request.action is not BulkAction.BLOCK:
        return []
    booked_slot_ids = select(Slot.id).where(blocking.build_slot_filter(request, SlotState.BOOKED))
    return list_views(
        Appointment.clinic_id == clinic_id,
        Appointment.slot_id.in_(booked_slot_ids),
        Appointment.status != AppointmentStatus.CANCELLED,
    )


def preview_bulk_action(clinic_id: UUID, request: BulkSlotRequest) -> BulkSlotResult:
    if request.action is BulkAction.PUBLISH:
        changes = publishing.preview_publishing(clinic_id, request)
    else:
        changes = blocking.preview_state_change(clinic_id, request)
    return BulkSlotResult(**dict(changes), conflicts=list_conflicts(clinic_id, request))


def apply_bulk_action(clinic_id: UUID, request: BulkSlotRequest) -> BulkSlotResult:
    if request.action is BulkAction.PUBLISH:
        changes = publishing.publish_slots(clinic_id, request)
    else:
        changes = blocking.apply_state_change(clinic_id, request)
    # Listed after the update, so that a booking that locked a slot first is included.
    return BulkSlotResult(**dict(changes), conflicts=list_conflicts(clinic_id, request))


def list_upcoming_appointments(clinic_id: UUID, doctor_id: UUID) -> list[AppointmentView]:
    """Return the patients that the doctor has yet to see, from today on."""
    return list_views(
        Appointment.doctor_id == get_doctor(clinic_id, doctor_id).id,
        Appointment.service_date >= get_today(),
        Appointment.status.in_([AppointmentStatus.BOOKED, AppointmentStatus.CHECKED_IN]),
    )
