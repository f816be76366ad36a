from uuid import uuid4

from baari.billing import ledger
from baari.billing.models import (
    PaymentMethod,
    PayoutAccount,
    PayoutAccountState,
    Transaction,
    TransactionKind,
)
from baari.core.clock import get_now
from baari.core.database import db
from tests.support.environment import get_app
from tests.support.factories import save_entity


def create_payment(appointment, base_paise=50000, method="cash", **overrides):
    kind = TransactionKind.ONLINE if method == "online" else TransactionKind.COUNTER
    fields = {"id": uuid4(), "occurred_at": get_now(), **overrides}
    payment = Transaction(kind=kind, method=PaymentMethod(method), **fields)
    ledger.set_amounts(payment, base_paise, 1800)
    with get_app().app_context():
        ledger.record_transaction(payment, appointment.id)
        db.session.commit()
    return payment


def create_refund(payment, **overrides):
    refund = Transaction(**{"id": uuid4(), "occurred_at": get_now(), **overrides})
    with get_app().app_context():
        ledger.record_refund(refund, payment)
        db.session.commit()
    return refund


def create_payout(clinic, total_paise=100000, **overrides):
    fields = {"occurred_at": get_now(), **overrides}
    payout = Transaction(kind=TransactionKind.PAYOUT, method=PaymentMethod.ONLINE, **fields)
    with get_app().app_context():
        ledger.record_payout(payout, clinic.id, total_paise)
        db.session.commit()
    return payout


def create_payout_account(clinic, **overrides):
    fields = {
        "holder": "Sahyadri Family Clinic",
        "account_last4": "6789",
        "ifsc": "HDFC0001234",
        "state": PayoutAccountState.PENDING,
        "revision": 1,
        **overrides,
    }
    return save_entity(PayoutAccount(clinic_id=clinic.id, **fields))
