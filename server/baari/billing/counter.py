"""Payments and refunds that staff record at the desk."""

from uuid import UUID

from sqlalchemy import select

from baari.appointments.models import Appointment
from baari.auth.sessions import Actor
from baari.billing import ledger
from baari.billing.errors import NotRefundableError
from baari.billing.models import PaymentMethod, Transaction, TransactionKind
from baari.billing.schemas import CollectionRequest, RefundRequest
from baari.clinics.models import Clinic
from baari.core.clock import get_now
from baari.core.idempotency import calculate_request_hash, is_repeated_request
from baari.core.statements import fetch_one


def collect_payment(actor: Actor, appointment_id: UUID, request: CollectionRequest) -> None:
    """Create the transaction `request.id`, unless an identical request already has."""
    request_hash = calculate_request_hash(request, actor.clinic_id, appointment_id)
    if is_repeated_request(Transaction, request.id, request_hash):
        return
    gst_rate_basis_points = fetch_one(
        select(Clinic.gst_rate_basis_points)
        .join(Appointment, Appointment.clinic_id == Clinic.id)
        .where(Appointment.id == appointment_id, Clinic.id == actor.clinic_id)
    )
    payment = Transaction(
        id=request.id,
        request_hash=request_hash,
        kind=TransactionKind.COUNTER,
        method=PaymentMethod(request.method),
        occurred_at=get_now(),
        staff_id=actor.staff_id,
    )
    ledger.set_amounts(payment, request.base_paise, gst_rate_basis_points)
    ledger.record_transaction(payment, appointment_id)


def refund_payment(actor: Actor, payment_id: UUID, request: RefundRequest) -> None:
    """Create the transaction `request.id`, unless an identical request already has."""
    request_hash = calculate_request_hash(request, actor.clinic_id, payment_id)
    if is_repeated_request(Transaction, request.id, request_hash):
        return
    payment = fetch_one(
        select(Transaction).where(
            Transaction.id == payment_id, Transaction.clinic_id == actor.clinic_id
        )
    )
    if payment.kind is not TransactionKind.COUNTER:
        raise NotRefundableError(f"kind must be counter, got {payment.kind}")
    refund = Transaction(
        id=request.id,
        request_hash=request_hash,
        occurred_at=get_now(),
        staff_id=actor.staff_id,
        refund_reason=request.reason,
    )
    ledger.record_refund(refund, payment)
