"""The only writer of ledger rows and of an appointment's payment state.

Lock order: appointment, receipt counter.
"""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from baari.appointments.models import Appointment, AppointmentStatus, PaymentState
from baari.billing.errors import AlreadyPaidError, AppointmentCancelledError
from baari.billing.gst import calculate_gst_paise
from baari.billing.models import PAYMENT_KINDS, Transaction, TransactionKind
from baari.billing.receipt_numbers import allocate_receipt_number
from baari.core.database import db
from baari.core.statements import lock_one

Refund = aliased(Transaction)

PAID_STATES = {
    TransactionKind.ONLINE: PaymentState.PAID_ONLINE,
    TransactionKind.COUNTER: PaymentState.PAID_COUNTER,
}


def set_amounts(transaction: Transaction, base_paise: int, gst_rate_basis_points: int) -> None:
    transaction.base_paise = base_paise
    transaction.gst_rate_basis_points = gst_rate_basis_points
    transaction.gst_paise = calculate_gst_paise(base_paise, gst_rate_basis_points)
    transaction.total_paise = base_paise + transaction.gst_paise


def check_collectable(appointment: Appointment) -> None:
    if appointment.status is AppointmentStatus.CANCELLED:
        raise AppointmentCancelledError(f"appointment {appointment.id} is cancelled")
    if appointment.unrefunded_payment_count > 0:
        raise AlreadyPaidError(f"appointment {appointment.id} is {appointment.payment_state}")


def update_payment_state(appointment: Appointment) -> None:
    """The state names the earliest payment that has no refund."""
    kinds = db.session.scalars(
        select(Transaction.kind)
        .where(
            Transaction.appointment_id == appointment.id,
            Transaction.kind.in_(PAYMENT_KINDS),
            ~exists().where(Refund.payment_id == Transaction.id),
        )
        .order_by(Transaction.occurred_at, Transaction.receipt_number)
    ).all()
    appointment.unrefunded_payment_count = len(kinds)
    appointment.payment_state = PAID_STATES[kinds[0]] if kinds else PaymentState.REFUNDED


def record_transaction(transaction: Transaction, appointment_id: UUID | None) -> None:
    """Append a payment or a refund to an appointment that the caller has authorised.

    An online payment is never refused, because the provider has already charged it.
    """
    appointment = lock_one(select(Appointment).where(Appointment.id == appointment_id))
    if transaction.kind is TransactionKind.COUNTER:
        check_collectable(appointment)
    transaction.appointment_id = appointment.id
    transaction.doctor_id = appointment.doctor_id
    transaction.clinic_id = appointment.clinic_id
    if transaction.kind in PAYMENT_KINDS:
        transaction.receipt_number = allocate_receipt_number(
            appointment.clinic_id, transaction.occurred_at
        )
    db.session.add(transaction)
    db.session.flush()
    update_payment_state(appointment)


def record_refund(refund: Transaction, payment: Transaction) -> None:
    """Reverse `payment` in full. `uq_transaction_payment_id` refuses a second refund."""
    refund.kind = TransactionKind.REFUND
    refund.payment_id = payment.id
    refund.method = payment.method
    set_amounts(refund, payment.base_paise, payment.gst_rate_basis_points)
    record_transaction(refund, payment.appointment_id)


def record_payout(payout: Transaction, clinic_id: UUID, total_paise: int) -> None:
    payout.clinic_id = clinic_id
    set_amounts(payout, total_paise, gst_rate_basis_points=0)
    db.session.add(payout)
    db.session.flush()
