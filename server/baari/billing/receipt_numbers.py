from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from baari.billing.models import ReceiptCounter
from baari.billing.periods import get_financial_year
from baari.core.database import db


def allocate_receipt_number(clinic_id: UUID, occurred_at: datetime) -> str:
    """Return the next number, such as `R/26-27/000001`. Locks the counter until commit."""
    year = get_financial_year(occurred_at)
    serial_number = db.session.scalar(
        insert(ReceiptCounter)
        .values(clinic_id=clinic_id, financial_year=year, last_serial_number=1)
        .on_conflict_do_update(
            index_elements=[ReceiptCounter.clinic_id, ReceiptCounter.financial_year],
            set_={"last_serial_number": ReceiptCounter.last_serial_number + 1},
        )
        .returning(ReceiptCounter.last_serial_number)
    )
    return f"R/{year % 100:02}-{(year + 1) % 100:02}/{serial_number:06}"
