"""The platform's completed payments, refunds and payouts, recorded for a clinic of any status."""

from collections.abc import Callable
from uuid import UUID, uuid5

from sqlalchemy import select

from baari.billing import ledger
from baari.billing.models import PaymentMethod, Transaction, TransactionKind
from baari.clinics.service import get_clinic
from baari.core.database import db
from baari.core.idempotency import calculate_request_hash, is_repeated_request
from baari.core.statements import fetch_one
from baari.platform_api.schemas import (
    OnlinePaymentRequest,
    OnlineRefundRequest,
    PayoutRequest,
    ProviderEvent,
)

PROVIDER_REF_NAMESPACE = UUID("6f0c2b1e-8a54-4d0b-9d57-3c1e7a9b42d6")


def record_provider_event(
    kind: TransactionKind,
    owner_id: UUID,
    event: ProviderEvent,
    record: Callable[[Transaction], None],
) -> Transaction:
    """Call `record` with a new row, unless an identical request has already recorded `event`.

    The row's id derives from `provider_ref`. `owner_id` is the id in the request's path.
    """
    transaction_id = uuid5(PROVIDER_REF_NAMESPACE, f"{kind}:{event.provider_ref}")
    request_hash = calculate_request_hash(event, owner_id)
    if not is_repeated_request(Transaction, transaction_id, request_hash):
        record(
            Transaction(
                id=transaction_id,
                request_hash=request_hash,
                kind=kind,
                method=PaymentMethod.ONLINE,
                provider_ref=event.provider_ref,
                occurred_at=event.occurred_at,
            )
        )
    return db.session.get_one(Transaction, transaction_id)


def record_online_payment(appointment_id: UUID, request: OnlinePaymentRequest) -> Transaction:
    def record(payment: Transaction) -> None:
        ledger.set_amounts(payment, request.base_paise, request.gst_rate_basis_points)
        ledger.record_transaction(payment, appointment_id)

    return record_provider_event(TransactionKind.ONLINE, appointment_id, request, record)


def record_online_refund(appointment_id: UUID, request: OnlineRefundRequest) -> Transaction:
    def record(refund: Transaction) -> None:
        payment = fetch_one(
            select(Transaction).where(
                Transaction.appointment_id == appointment_id,
                Transaction.kind == TransactionKind.ONLINE,
                Transaction.provider_ref == request.payment_provider_ref,
            )
        )
        refund.refund_reason = request.reason
        ledger.record_refund(refund, payment)

    return record_provider_event(TransactionKind.REFUND, appointment_id, request, record)


def record_payout(clinic_id: UUID, request: PayoutRequest) -> Transaction:
    def record(payout: Transaction) -> None:
        ledger.record_payout(payout, get_clinic(clinic_id).id, request.total_paise)

    return record_provider_event(TransactionKind.PAYOUT, clinic_id, request, record)
