from uuid import UUID

from sqlalchemy import bindparam, insert

from baari.appointments.errors import SlotUnavailableError
from baari.appointments.models import Appointment, AppointmentSource
from baari.appointments.models import AppointmentStatus as Status
from baari.appointments.queries import get_view
from baari.appointments.schemas import AppointmentView, BookingRequest
from baari.appointments.transitions import check_is_today
from baari.appointments.views import select_written_view
from baari.core.clock import get_now, to_ist_date
from baari.core.idempotency import calculate_request_hash, is_repeated_request
from baari.core.statements import fetch_dicts
from baari.patients.service import create_patient
from baari.slots.models import Slot
from baari.slots.service import get_slot

INSERTED_COLUMNS = (
    Appointment.id,
    Appointment.request_hash,
    Appointment.slot_id,
    Appointment.patient_id,
    Appointment.source,
    Appointment.status,
    Appointment.created_at,
    Appointment.checked_in_at,
)
INSERT_APPOINTMENT = select_written_view(
    insert(Appointment).values(
        {column: bindparam(f"new_{column.key}") for column in INSERTED_COLUMNS}
    )
)


def get_bookable_slot(clinic_id: UUID, slot_id: UUID) -> Slot:
    """Check the slot's time. The appointment trigger checks its state, under a lock."""
    slot = get_slot(clinic_id, slot_id)
    if get_now() > slot.bookable_until:
        raise SlotUnavailableError(f"slot was bookable until {slot.bookable_until.isoformat()}")
    return slot


def book_slot(
    clinic_id: UUID, request: BookingRequest, source: AppointmentSource
) -> AppointmentView:
    """Create the appointment `request.id`, unless an identical request already has.

    A foreign key refuses a patient who is not of the slot's clinic.
    """
    request_hash = calculate_request_hash(request, clinic_id)
    if is_repeated_request(Appointment, request.id, request_hash):
        return get_view(request.id)
    slot = get_bookable_slot(clinic_id, request.slot_id)
    if request.should_check_in:
        check_is_today(to_ist_date(slot.starts_at))
    patient_id = request.patient_id
    if request.new_patient is not None:
        patient_id = create_patient(clinic_id, request.new_patient).id

    now = get_now()
    parameters = {
        "new_id": request.id,
        "new_request_hash": request_hash,
        "new_slot_id": slot.id,
        "new_patient_id": patient_id,
        "new_source": source,
        "new_status": Status.CHECKED_IN if request.should_check_in else Status.BOOKED,
        "new_created_at": now,
        "new_checked_in_at": now if request.should_check_in else None,
    }
    (row,) = fetch_dicts(INSERT_APPOINTMENT, parameters)
    return AppointmentView.model_validate(row)
