"""Payments and refunds for the seeded visits, weekly payouts and the payout settings."""

from datetime import timedelta
from random import Random
from uuid import uuid4, uuid5

from sqlalchemy import func, select

from baari.appointments.models import (
    Appointment,
    AppointmentSource,
    AppointmentStatus,
    PaymentState,
)
from baari.auth.models import Role
from baari.billing import ledger
from baari.billing.models import (
    PaymentMethod,
    PayoutAccount,
    PayoutAccountState,
    Transaction,
    TransactionKind,
    UpiAccount,
)
from baari.billing.periods import Period, get_period_bounds
from baari.billing.queries import build_period_filter
from baari.clinics.models import Clinic
from baari.core.clock import get_now, get_today
from baari.core.database import db
from baari.doctors.models import Doctor
from dev.server.seed.clinic import CLINIC_ID, STAFF_IDS
from dev.server.seed.sampling import draw_boolean
from dev.server.seed.slots import HISTORY_DAY_COUNT

COUNTER_METHOD_WEIGHTS = {PaymentMethod.UPI: 5, PaymentMethod.CASH: 4, PaymentMethod.CARD: 1}
REFUND_REASONS = ("Follow-up within 7 days is free", "Charged twice", "Fee waived by the doctor")


def create_payout_settings() -> None:
    db.session.add(UpiAccount(clinic_id=CLINIC_ID, upi_id="sahyadriclinic@examplebank"))
    db.session.add(
        PayoutAccount(
            clinic_id=CLINIC_ID,
            holder="Sahyadri Family Clinic",
            account_last4="6789",
            ifsc="HDFC0001234",
            provider_account_id="acct_sahyadri",
            state=PayoutAccountState.VERIFIED,
            revision=1,
        )
    )


def build_payment(appointment: Appointment) -> Transaction | None:
    """Return None for an appointment that stays unpaid."""
    if appointment.source is AppointmentSource.APP and draw_boolean("online", appointment.id, 0.6):
        return Transaction(
            id=uuid4(),
            kind=TransactionKind.ONLINE,
            method=PaymentMethod.ONLINE,
            provider_ref=f"pay_{appointment.id.hex[:14]}",
            occurred_at=appointment.created_at,
        )
    unpaid_rate = 0.2 if appointment.service_date == get_today() else 0.01
    if appointment.ended_at is None or draw_boolean("unpaid", appointment.id, unpaid_rate):
        return None
    (method,) = Random(appointment.id.int).choices(
        list(COUNTER_METHOD_WEIGHTS), list(COUNTER_METHOD_WEIGHTS.values())
    )
    collector = Role.FRONTDESK if draw_boolean("collector", appointment.id, 0.8) else Role.ACCOUNTS
    return Transaction(
        id=uuid4(),
        kind=TransactionKind.COUNTER,
        method=method,
        staff_id=STAFF_IDS[collector],
        occurred_at=min(appointment.ended_at + timedelta(minutes=2), get_now()),
    )


def refund_payment(payment: Transaction) -> None:
    refund = Transaction(
        id=uuid4(),
        staff_id=STAFF_IDS[Role.ACCOUNTS],
        refund_reason=Random(payment.id.int).choice(REFUND_REASONS),
        occurred_at=min(payment.occurred_at + timedelta(minutes=20), get_now()),
    )
    ledger.record_refund(refund, payment)


def record_payments() -> None:
    gst_rate_basis_points = db.session.get_one(Clinic, CLINIC_ID).gst_rate_basis_points
    payments = []
    for appointment, fee_paise in db.session.execute(
        select(Appointment, Doctor.fee_paise)
        .join(Doctor)
        .where(
            Appointment.clinic_id == CLINIC_ID,
            Appointment.payment_state == PaymentState.UNPAID,
            Appointment.status != AppointmentStatus.CANCELLED,
        )
    ):
        if payment := build_payment(appointment):
            payment.appointment_id = appointment.id
            ledger.set_amounts(payment, fee_paise, gst_rate_basis_points)
            payments.append(payment)

    # In time order, so that the receipt numbers ascend.
    for payment in sorted(payments, key=lambda payment: payment.occurred_at):
        ledger.record_transaction(payment, payment.appointment_id)
        if payment.kind is TransactionKind.COUNTER and draw_boolean("refund", payment.id, 0.015):
            refund_payment(payment)


def record_payouts() -> None:
    """Each finished week's online payments are paid out when the week ends."""
    for day_count in range(7, HISTORY_DAY_COUNT + 1, 7):
        bounds = get_period_bounds(Period.WEEK, get_today() - timedelta(days=day_count))
        _, week_end = bounds
        payout_id = uuid5(CLINIC_ID, f"payout:{week_end}")
        online_paise = db.session.scalar(
            select(func.sum(Transaction.total_paise)).where(
                build_period_filter(CLINIC_ID, bounds), Transaction.kind == TransactionKind.ONLINE
            )
        )
        if online_paise and db.session.get(Transaction, payout_id) is None:
            payout = Transaction(
                id=payout_id,
                kind=TransactionKind.PAYOUT,
                method=PaymentMethod.ONLINE,
                provider_ref=f"pout_{payout_id.hex[:14]}",
                occurred_at=week_end,
            )
            ledger.record_payout(payout, CLINIC_ID, int(online_paise))
