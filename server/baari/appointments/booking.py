from uuid import UUID

from sqlalchemy import bindparam, select

from baari.appointments.errors import SlotUnavailableError
from baari.appointments.models import Appointment, AppointmentSource
from baari.appointments.schemas import BookingRequest
from baari.appointments.transitions import join_queue
from baari.core.clock import get_now
from baari.core.database import db, fetch_one
from baari.core.idempotency import calculate_request_hash, is_repeated_request
from baari.patients.models import Patient
from baari.patients.service import create_patient
from baari.slots.models import Slot
from baari.slots.service import get_slot

SELECT_PATIENT_ID = select(Patient.id).where(
    Patient.id == bindparam("patient_id"), Patient.clinic_id == bindparam("clinic_id")
)


def get_bookable_slot(clinic_id: UUID, slot_id: UUID) -> Slot:
    """Check the slot's time. The appointment trigger checks its state, under a lock."""
    slot = get_slot(clinic_id, slot_id)
    if get_now() > slot.bookable_until:
        raise SlotUnavailableError(f"slot was bookable until {slot.bookable_until.isoformat()}")
    return slot


def resolve_patient_id(clinic_id: UUID, request: BookingRequest) -> UUID:
    if request.new_patient is not None:
        return create_patient(clinic_id, request.new_patient).id
    return fetch_one(SELECT_PATIENT_ID, {"patient_id": request.patient_id, "clinic_id": clinic_id})


def book_slot(clinic_id: UUID, request: BookingRequest, source: AppointmentSource) -> None:
    """Create the appointment `request.id`, unless an identical request already has."""
    request_hash = calculate_request_hash(request, clinic_id)
    if is_repeated_request(Appointment, request.id, request_hash):
        return
    slot = get_bookable_slot(clinic_id, request.slot_id)
    appointment = Appointment(
        id=request.id,
        request_hash=request_hash,
        slot_id=slot.id,
        patient_id=resolve_patient_id(clinic_id, request),
        source=source,
    )
    if request.should_check_in:
        join_queue(appointment, slot.starts_at)
    db.session.add(appointment)
    db.session.flush()
