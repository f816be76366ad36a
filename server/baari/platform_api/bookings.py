from uuid import UUID

from sqlalchemy import select

from baari.appointments.booking import book_slot
from baari.appointments.errors import InvalidTransitionError
from baari.appointments.models import Appointment, AppointmentSource, AppointmentStatus
from baari.appointments.queries import get_view
from baari.appointments.rescheduling import cancel_appointment
from baari.appointments.schemas import BookingRequest, CancelRequest
from baari.core.database import db
from baari.core.statements import lock_one
from baari.patients.models import Patient
from baari.patients.schemas import PatientIdentity
from baari.patients.service import calculate_phone_hash, create_patient
from baari.platform_api.directory import get_live_clinic, select_live_clinic
from baari.platform_api.schemas import PlatformAppointment, PlatformBookingRequest


def find_or_create_patient(clinic_id: UUID, identity: PatientIdentity) -> Patient:
    """Reuse the patient whose whole identity matches, ignoring the case of the name."""
    # The lock keeps concurrent retries from each creating the patient.
    clinic = lock_one(select_live_clinic(clinic_id))
    candidates = db.session.scalars(
        select(Patient)
        .where(
            Patient.phone_hash == calculate_phone_hash(clinic.id, identity.phone),
            Patient.birth_year == identity.birth_year,
            Patient.sex == identity.sex,
        )
        .order_by(Patient.created_at, Patient.id)
    )
    for patient in candidates:
        if patient.name.casefold() == identity.name.casefold():
            return patient
    return create_patient(clinic.id, identity)


def create_booking(clinic_id: UUID, request: PlatformBookingRequest) -> PlatformAppointment:
    booking = BookingRequest(
        id=request.id, slot_id=request.slot_id, patient_id=request.patient_id, should_check_in=False
    )
    view = book_slot(get_live_clinic(clinic_id).id, booking, AppointmentSource.APP)
    return PlatformAppointment.model_validate(view)


def cancel_booking(appointment_id: UUID) -> PlatformAppointment:
    """Safe to repeat, and allowed whatever the clinic's status."""
    appointment = lock_one(select(Appointment).where(Appointment.id == appointment_id))
    if appointment.status is not AppointmentStatus.CANCELLED:
        try:
            cancel_appointment(appointment.clinic_id, appointment.id, CancelRequest())
        except InvalidTransitionError as error:
            # The original error carries the staff's view, which includes the patient's name.
            raise InvalidTransitionError(error.message) from None
    return PlatformAppointment.model_validate(get_view(appointment_id))
