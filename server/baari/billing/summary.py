"""Period totals. All come from one query, so that every breakdown agrees with its total."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from baari.billing.bills import count_outstanding
from baari.billing.models import (
    NET_SIGNS,
    PAYMENT_KINDS,
    PaymentMethod,
    TransactionKind,
)
from baari.billing.periods import Bounds, Period, get_period_bounds
from baari.billing.schemas import (
    CollectionSummary,
    CounterSummary,
    IntervalTotals,
    MethodTotals,
    OutstandingKind,
    PeriodQuery,
    PersonTotals,
)
from baari.billing.subtotals import Subtotal, fetch_subtotals
from baari.core.clock import get_today

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
COUNTER_METHODS = (PaymentMethod.CASH, PaymentMethod.UPI, PaymentMethod.CARD)
ALL_METHODS = (*COUNTER_METHODS, PaymentMethod.ONLINE)

Key = TypeVar("Key")


def calculate_totals(subtotals: Sequence[Subtotal]) -> dict[str, int]:
    """Return the fields of `Totals`. `subtotals` must all be of one dimension."""

    def sum_kind(kind: TransactionKind) -> int:
        return sum(row.total_paise for row in subtotals if row.kind is kind)

    return {
        "online_paise": sum_kind(TransactionKind.ONLINE),
        "counter_paise": sum_kind(TransactionKind.COUNTER),
        "refund_paise": sum_kind(TransactionKind.REFUND),
        "gst_paise": sum(NET_SIGNS[row.kind] * row.gst_paise for row in subtotals),
        "net_paise": sum(NET_SIGNS[row.kind] * row.total_paise for row in subtotals),
        "payment_count": sum(row.row_count for row in subtotals if row.kind in PAYMENT_KINDS),
    }


def calculate_grand_totals(subtotals: Sequence[Subtotal]) -> dict[str, int]:
    return calculate_totals([row for row in subtotals if row.method is not None])


def group_subtotals(
    subtotals: Sequence[Subtotal], get_key: Callable[[Subtotal], Key]
) -> defaultdict[Key, list[Subtotal]]:
    groups = defaultdict(list)
    for row in subtotals:
        groups[get_key(row)].append(row)
    return groups


def calculate_totals_by_interval(
    subtotals: Sequence[Subtotal], bounds: Bounds, interval: timedelta
) -> list[IntervalTotals]:
    start, end = bounds
    groups = group_subtotals(subtotals, lambda row: row.interval_start)
    starts = [start + index * interval for index in range((end - start) // interval)]
    return [IntervalTotals(starts_at=key, **calculate_totals(groups[key])) for key in starts]


def calculate_totals_by_method(
    subtotals: Sequence[Subtotal], methods: Sequence[PaymentMethod]
) -> list[MethodTotals]:
    groups = group_subtotals(subtotals, lambda row: row.method)
    return [MethodTotals(method=method, **calculate_totals(groups[method])) for method in methods]


def calculate_totals_by_person(
    subtotals: Sequence[Subtotal], get_person_id: Callable[[Subtotal], UUID | None]
) -> list[PersonTotals]:
    totals = [
        PersonTotals(id=person_id, name=rows[0].person_name, **calculate_totals(rows))
        for person_id, rows in group_subtotals(subtotals, get_person_id).items()
        if person_id is not None
    ]
    return sorted(totals, key=lambda person: (-person.net_paise, person.name))


def calculate_totals_by_collector(subtotals: Sequence[Subtotal]) -> list[PersonTotals]:
    return calculate_totals_by_person(subtotals, lambda row: row.staff_id)


def summarize_period(clinic_id: UUID, query: PeriodQuery) -> CollectionSummary:
    bounds = query.bounds
    interval = HOUR if query.period is Period.DAY else DAY
    subtotals = fetch_subtotals(clinic_id, bounds, interval, ALL_METHODS)
    return CollectionSummary(
        **calculate_grand_totals(subtotals),
        by_interval=calculate_totals_by_interval(subtotals, bounds, interval),
        by_method=calculate_totals_by_method(subtotals, ALL_METHODS),
        by_doctor=calculate_totals_by_person(subtotals, lambda row: row.doctor_id),
        by_collector=calculate_totals_by_collector(subtotals),
        done_unpaid_count=count_outstanding(clinic_id, OutstandingKind.DONE_UNPAID, bounds),
        refund_due_count=count_outstanding(clinic_id, OutstandingKind.REFUND_DUE, bounds),
    )


def summarize_counter_today(clinic_id: UUID) -> CounterSummary:
    today = get_today()
    bounds = get_period_bounds(Period.DAY, today)
    subtotals = fetch_subtotals(clinic_id, bounds, DAY, COUNTER_METHODS)
    return CounterSummary(
        **calculate_grand_totals(subtotals),
        date=today,
        by_method=calculate_totals_by_method(subtotals, COUNTER_METHODS),
        by_collector=calculate_totals_by_collector(subtotals),
    )
