from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator

from baari.appointments.schemas import AppointmentView
from baari.billing.models import PaymentMethod, TransactionKind
from baari.billing.periods import Bounds, Period, get_period_bounds
from baari.core.pagination import PageQuery
from baari.core.schemas import IstDate, RequiredLine, Schema

MIN_BASE_PAISE = 100
MAX_BASE_PAISE = 10_000_000


def check_base_paise(base_paise: int) -> int:
    if not MIN_BASE_PAISE <= base_paise <= MAX_BASE_PAISE:
        raise ValueError(
            f"base_paise must be between {MIN_BASE_PAISE} and {MAX_BASE_PAISE}, got {base_paise}"
        )
    return base_paise


BasePaise = Annotated[int, AfterValidator(check_base_paise)]


class CollectionRequest(Schema):
    id: UUID
    base_paise: BasePaise
    method: Literal["cash", "upi", "card"]


class RefundRequest(Schema):
    id: UUID
    reason: RequiredLine


class PeriodQuery(Schema):
    period: Period
    # Any date in the period.
    date: IstDate

    @property
    def bounds(self) -> Bounds:
        return get_period_bounds(self.period, self.date)


class LedgerQuery(PeriodQuery, PageQuery):
    kind: TransactionKind | None = None
    method: PaymentMethod | None = None
    doctor_id: UUID | None = None


class TransactionView(Schema):
    id: UUID
    kind: TransactionKind
    method: PaymentMethod
    base_paise: int
    gst_paise: int
    total_paise: int
    gst_rate_basis_points: int
    occurred_at: datetime
    appointment_id: UUID | None
    patient_name: str | None
    doctor_name: str | None
    staff_name: str | None
    provider_ref: str | None
    # On a refund, the number of the receipt that it reverses.
    receipt_number: str | None
    refund_reason: str | None
    # On a payment, the time of its refund.
    refunded_at: datetime | None


class TransactionPage(Schema):
    items: list[TransactionView]
    next_cursor: str | None


class ReceiptIssuer(Schema):
    name: str
    address: str
    city: str
    pincode: str | None
    phone: str | None
    registration_no: str
    gstin: str | None


class Bill(Schema):
    """What the desk needs to collect an appointment's fee and to print its receipts."""

    appointment: AppointmentView
    fee_paise: int
    gst_rate_basis_points: int
    upi_id: str | None
    clinic: ReceiptIssuer
    # Newest first.
    payments: list[TransactionView]


class OutstandingKind(StrEnum):
    DONE_UNPAID = "done_unpaid"
    REFUND_DUE = "refund_due"


class OutstandingQuery(PeriodQuery, PageQuery):
    kind: OutstandingKind


class OutstandingPage(Schema):
    items: list[AppointmentView]
    next_cursor: str | None


class Totals(Schema):
    online_paise: int
    counter_paise: int
    refund_paise: int
    # The GST within `net_paise`.
    gst_paise: int
    net_paise: int
    payment_count: int


class IntervalTotals(Totals):
    starts_at: datetime


class MethodTotals(Totals):
    method: PaymentMethod


class PersonTotals(Totals):
    id: UUID
    name: str


class CollectionSummary(Totals):
    # Each hour of a day, or each day of a week or month.
    by_interval: list[IntervalTotals]
    by_method: list[MethodTotals]
    by_doctor: list[PersonTotals]
    # Counter payments and their refunds, by the member who recorded each.
    by_collector: list[PersonTotals]
    done_unpaid_count: int
    refund_due_count: int


class CounterSummary(Totals):
    date: date
    by_method: list[MethodTotals]
    by_collector: list[PersonTotals]
