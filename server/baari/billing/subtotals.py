"""A period's ledger, summed by kind and by each dimension of a summary, in one query."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, func, select

from baari.auth.models import StaffMember
from baari.billing.models import PaymentMethod, Transaction, TransactionKind
from baari.billing.periods import Bounds
from baari.billing.queries import build_period_filter
from baari.core.statements import execute_core, force_custom_plans
from baari.doctors.models import Doctor


class Subtotal(NamedTuple):
    """Each transaction is counted once for every dimension. A row's other dimensions are None."""

    kind: TransactionKind
    interval_start: datetime | None
    method: PaymentMethod | None
    doctor_id: UUID | None
    staff_id: UUID | None
    total_paise: int
    gst_paise: int
    row_count: int
    # Of the doctor or the staff member.
    person_name: str | None


def fetch_subtotals(
    clinic_id: UUID, bounds: Bounds, interval: timedelta, methods: Sequence[PaymentMethod]
) -> list[Subtotal]:
    """Payouts are left out."""
    start, _ = bounds
    dimensions = (
        func.date_bin(interval, Transaction.occurred_at, start).label("interval_start"),
        Transaction.method,
        Transaction.doctor_id,
        Transaction.staff_id,
    )
    # Grouping by all the dimensions first leaves far fewer rows for the four grouping sets.
    combinations = (
        select(
            Transaction.kind,
            *dimensions,
            func.sum(Transaction.total_paise).label("total_paise"),
            func.sum(Transaction.gst_paise).label("gst_paise"),
            func.count().label("row_count"),
        )
        .where(
            build_period_filter(clinic_id, bounds),
            Transaction.kind != TransactionKind.PAYOUT,
            Transaction.method.in_(methods),
        )
        .group_by(Transaction.kind, *dimensions)
        .subquery()
    )
    kind, *dimension_columns, total_paise, gst_paise, row_count = combinations.c
    subtotals = (
        select(
            kind,
            *dimension_columns,
            *(
                func.sum(column).cast(BigInteger).label(column.name)
                for column in (total_paise, gst_paise, row_count)
            ),
        )
        .group_by(kind, func.grouping_sets(*dimension_columns))
        .subquery()
    )
    person_name = func.coalesce(
        select(Doctor.name).where(Doctor.id == subtotals.c.doctor_id).scalar_subquery(),
        select(StaffMember.name).where(StaffMember.id == subtotals.c.staff_id).scalar_subquery(),
    )
    force_custom_plans()
    return [Subtotal._make(row) for row in execute_core(select(subtotals, person_name))]
