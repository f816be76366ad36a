from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from baari.appointments.models import AppointmentSource, AppointmentStatus, PaymentState
from baari.core.schemas import IstDate, Schema
from baari.patients.schemas import PatientIdentity
from baari.slots.schemas import BulkSlotChanges


class AppointmentQuery(Schema):
    date: IstDate


class AppointmentView(Schema):
    id: UUID
    slot_id: UUID
    patient_id: UUID
    patient_name: str
    doctor_id: UUID
    doctor_name: str
    source: AppointmentSource
    token: int
    status: AppointmentStatus
    payment_state: PaymentState
    is_refund_due: bool
    service_date: date
    starts_at: datetime
    checked_in_at: datetime | None
    started_at: datetime | None
    ended_at: datetime | None
    queue_position: int | None
    no_show_allowed_after: datetime
    undo_allowed_until: datetime | None


class AppointmentList(Schema):
    items: list[AppointmentView]


class BookingRequest(Schema):
    id: UUID
    slot_id: UUID
    should_check_in: bool
    patient_id: UUID | None = None
    new_patient: PatientIdentity | None = None

    @model_validator(mode="after")
    def check_one_patient(self) -> Self:
        if (self.patient_id is None) == (self.new_patient is None):
            raise ValueError("exactly one of patientId and newPatient is required")
        return self


class StartRequest(Schema):
    # The doctor's current consultation, which the user has agreed to end.
    end_appointment_id: UUID | None = None


class CancelRequest(Schema):
    # Leaves the released slot blocked instead of open.
    should_block_slot: bool = False
    # The slot that the user saw. The request is refused if the appointment has left it.
    expected_slot_id: UUID | None = None


class RescheduleRequest(CancelRequest):
    slot_id: UUID


class WaitEstimate(Schema):
    ahead_count: int
    wait_minutes: int


class BulkSlotResult(BulkSlotChanges):
    # Block: the appointments whose slots stay booked.
    conflicts: list[AppointmentView]
