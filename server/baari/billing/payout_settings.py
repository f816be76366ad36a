"""A clinic's payout bank account and its counter UPI ID."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from baari.auth.sessions import Actor
from baari.auth.totp import consume_fresh_code
from baari.billing.models import PayoutAccount, PayoutAccountState, UpiAccount
from baari.billing.payout_schemas import PayoutAccountRequest, PayoutSettings, UpiIdRequest
from baari.core.database import db


def find_upi_id(clinic_id: UUID) -> str | None:
    return db.session.scalar(select(UpiAccount.upi_id).where(UpiAccount.clinic_id == clinic_id))


def get_payout_settings(clinic_id: UUID) -> PayoutSettings:
    return PayoutSettings(
        account=db.session.get(PayoutAccount, clinic_id), upi_id=find_upi_id(clinic_id)
    )


def save_payout_account(actor: Actor, request: PayoutAccountRequest) -> None:
    """Keep only the number's last 4 digits, and discard any earlier verification."""
    consume_fresh_code(actor.user_id, request.code)
    details = {
        "holder": request.holder,
        "account_last4": request.account_number[-4:],
        "ifsc": request.ifsc,
        "provider_account_id": None,
        "state": PayoutAccountState.PENDING,
    }
    db.session.execute(
        insert(PayoutAccount)
        .values(clinic_id=actor.clinic_id, revision=1, **details)
        .on_conflict_do_update(
            index_elements=[PayoutAccount.clinic_id],
            set_={**details, "revision": PayoutAccount.revision + 1},
        )
    )


def save_upi_id(actor: Actor, request: UpiIdRequest) -> None:
    consume_fresh_code(actor.user_id, request.code)
    if request.value is None:
        db.session.execute(delete(UpiAccount).where(UpiAccount.clinic_id == actor.clinic_id))
        return
    db.session.execute(
        insert(UpiAccount)
        .values(clinic_id=actor.clinic_id, upi_id=request.value)
        .on_conflict_do_update(
            index_elements=[UpiAccount.clinic_id], set_={"upi_id": request.value}
        )
    )
