from datetime import UTC, date, datetime, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from baari.appointments.models import AppointmentStatus, PaymentState
from baari.billing.models import PayoutAccountState, TransactionKind
from baari.billing.payout_schemas import PayoutAccountView
from baari.billing.schemas import BasePaise
from baari.clinics.models import ClinicStatus
from baari.clinics.schemas import GstRateBasisPoints
from baari.core.clock import get_now
from baari.core.schemas import RequiredLine, Schema

MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_BACKDATING = timedelta(days=366)
MAX_PAYOUT_PAISE = 10**12


def normalize_occurred_at(occurred_at: datetime) -> datetime:
    """The ledger is append-only, so an implausible time could never be corrected."""
    earliest, latest = get_now() - MAX_BACKDATING, get_now() + MAX_CLOCK_SKEW
    if not earliest <= occurred_at <= latest:
        raise ValueError(f"must be between {earliest.isoformat()} and {latest.isoformat()}")
    return occurred_at.astimezone(UTC)


class PlatformClinicSummary(Schema):
    id: UUID
    name: str
    address: str
    city: str
    pincode: str | None


class PlatformClinicPage(Schema):
    items: list[PlatformClinicSummary]
    next_cursor: str | None


class PlatformDoctor(Schema):
    id: UUID
    name: str
    specialty: str
    department_name: str
    registration_no: str
    fee_paise: int


class PlatformClinic(PlatformClinicSummary):
    phone: str | None
    registration_no: str
    gst_rate_basis_points: int
    # The cover photo is first.
    photo_ids: list[UUID]
    doctors: list[PlatformDoctor]


class PlatformClinicStatus(Schema):
    status: ClinicStatus


class PlatformSlot(Schema):
    id: UUID
    starts_at: datetime
    ends_at: datetime


class PlatformSlotList(Schema):
    items: list[PlatformSlot]


class PlatformPatient(Schema):
    id: UUID


class PlatformBookingRequest(Schema):
    id: UUID
    slot_id: UUID
    patient_id: UUID


class PlatformAppointment(Schema):
    id: UUID
    doctor_id: UUID
    token: int
    service_date: date
    starts_at: datetime
    status: AppointmentStatus
    payment_state: PaymentState
    is_refund_due: bool


class ProviderEvent(Schema):
    provider_ref: RequiredLine
    occurred_at: Annotated[AwareDatetime, AfterValidator(normalize_occurred_at)]


class OnlinePaymentRequest(ProviderEvent):
    base_paise: BasePaise
    # The rate that the patient was charged, which the clinic may since have changed.
    gst_rate_basis_points: GstRateBasisPoints


class OnlineRefundRequest(ProviderEvent):
    payment_provider_ref: RequiredLine
    reason: RequiredLine


class PayoutRequest(ProviderEvent):
    total_paise: Annotated[int, Field(gt=0, le=MAX_PAYOUT_PAISE)]


class PlatformTransaction(Schema):
    id: UUID
    kind: TransactionKind
    base_paise: int
    gst_paise: int
    total_paise: int
    receipt_number: str | None


class PlatformPayoutAccount(PayoutAccountView):
    provider_account_id: str | None
    revision: int


class PayoutStateRequest(Schema):
    # The revision whose details were checked.
    revision: int
    state: PayoutAccountState
    provider_account_id: RequiredLine | None = None

    @model_validator(mode="after")
    def check_provider_account(self) -> Self:
        if self.state is PayoutAccountState.VERIFIED and self.provider_account_id is None:
            raise ValueError("providerAccountId is required when state is verified")
        return self


class PlatformReport(Schema):
    id: UUID
    appointment_id: UUID
    caption: str
    created_at: datetime


class PlatformReportList(Schema):
    items: list[PlatformReport]
