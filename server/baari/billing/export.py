"""The ledger as CSV for spreadsheets."""

import csv
from collections.abc import Iterable, Iterator
from datetime import datetime
from decimal import Decimal
from functools import lru_cache
from io import StringIO
from typing import NamedTuple
from uuid import UUID

from baari.billing.models import NET_SIGNS, PaymentMethod, Transaction, TransactionKind
from baari.billing.periods import Bounds
from baari.billing.queries import SELECT_TRANSACTIONS, build_period_filter
from baari.core.clock import IST
from baari.core.statements import execute_core

BATCH_ROW_COUNT = 500
# Without it, Excel reads the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

HEADER = (
    "Date (IST)",
    "Time (IST)",
    "Type",
    "Receipt no.",
    "Patient",
    "Doctor",
    "Method",
    "Base (INR)",
    "GST rate (%)",
    "GST (INR)",
    "Total (INR)",
    "Payout (INR)",
    "Recorded by",
    "Reference",
    "Refund reason",
)
KIND_LABELS = {
    TransactionKind.ONLINE: "Online payment",
    TransactionKind.COUNTER: "Counter payment",
    TransactionKind.REFUND: "Refund",
    TransactionKind.PAYOUT: "Payout",
}
METHOD_LABELS = {
    PaymentMethod.ONLINE: "Online",
    PaymentMethod.CASH: "Cash",
    PaymentMethod.UPI: "UPI",
    PaymentMethod.CARD: "Card",
}

Cell = str | None


class LedgerRow(NamedTuple):
    """The columns of SELECT_TRANSACTIONS that the file shows."""

    occurred_at: datetime
    kind: TransactionKind
    method: PaymentMethod
    base_paise: int
    gst_rate_basis_points: int
    gst_paise: int
    total_paise: int
    receipt_number: str | None
    patient_name: str | None
    doctor_name: str | None
    staff_name: str | None
    provider_ref: str | None
    refund_reason: str | None


SELECT_LEDGER_ROWS = SELECT_TRANSACTIONS.with_only_columns(
    *(SELECT_TRANSACTIONS.selected_columns[name] for name in LedgerRow._fields)
).order_by(Transaction.occurred_at, Transaction.receipt_number, Transaction.id)


def escape_formula(text: str | None) -> str | None:
    return f"'{text}" if text and text.startswith(FORMULA_PREFIXES) else text


@lru_cache
def format_hundredths(value: int) -> str:
    return str(Decimal(value).scaleb(-2))


def build_amount_cells(transaction: LedgerRow) -> tuple[Cell, ...]:
    """Refunds are negative and payouts have their own column, so the Total column sums to net."""
    if transaction.kind is TransactionKind.PAYOUT:
        return (None, None, None, None, format_hundredths(transaction.total_paise))
    sign = NET_SIGNS[transaction.kind]
    return (
        format_hundredths(sign * transaction.base_paise),
        format_hundredths(transaction.gst_rate_basis_points),
        format_hundredths(sign * transaction.gst_paise),
        format_hundredths(sign * transaction.total_paise),
        None,
    )


def build_cells(transaction: LedgerRow) -> tuple[Cell, ...]:
    occurred_at = transaction.occurred_at.astimezone(IST)
    return (
        occurred_at.date().isoformat(),
        occurred_at.time().isoformat("minutes"),
        KIND_LABELS[transaction.kind],
        transaction.receipt_number,
        escape_formula(transaction.patient_name),
        escape_formula(transaction.doctor_name),
        METHOD_LABELS[transaction.method],
        *build_amount_cells(transaction),
        escape_formula(transaction.staff_name),
        escape_formula(transaction.provider_ref),
        escape_formula(transaction.refund_reason),
    )


def format_rows(rows: Iterable[Iterable[Cell]]) -> str:
    buffer = StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()


def generate_csv(clinic_id: UUID, bounds: Bounds) -> Iterator[str]:
    """Yield the file in chunks, oldest row first, reading from a server-side cursor."""
    result = execute_core(
        SELECT_LEDGER_ROWS.where(build_period_filter(clinic_id, bounds)).execution_options(
            yield_per=BATCH_ROW_COUNT
        )
    )
    yield BYTE_ORDER_MARK + format_rows([HEADER])
    for rows in result.partitions():
        yield format_rows(build_cells(LedgerRow._make(row)) for row in rows)
