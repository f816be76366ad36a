"""Properties that hold for any sequence of payments, refunds and payouts."""

from datetime import date, timedelta
from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.billing.actions import export_rows, get_summary, list_ledger
from tests.billing.factories import create_payment, create_payout, create_refund
from tests.support.clients import create_role_client
from tests.support.factories import create_appointment, create_clinic, create_doctor, parse_ist

TOTAL_FIELDS = ["onlinePaise", "counterPaise", "refundPaise", "gstPaise", "netPaise"]
SIGNS = {"online": 1, "counter": 1, "refund": -1, "payout": 0}
MIDNIGHT = parse_ist("00:00", "2026-04-01")
# The week of 30 March 2026 spans the end of a month and of a financial year.
WEEK_DATES = [date(2026, 3, 30) + timedelta(days=index) for index in range(7)]
MONTH_DATES = [date(2026, 3, day) for day in range(1, 32)]

instants = st.builds(
    lambda day_offset, second_offset: MIDNIGHT + timedelta(day_offset, second_offset),
    st.integers(-4, 6),
    st.sampled_from([-1, 0, 1]) | st.integers(0, 86399),
)
payments = st.fixed_dictionaries(
    {
        "base_paise": st.integers(100, 10_000_000),
        "method": st.sampled_from(["online", "cash", "upi", "card"]),
        "occurred_at": instants,
    }
)
ledgers = st.lists(st.tuples(payments, st.none() | instants), min_size=1, max_size=8)


def create_ledger_client(entries):
    """`entries` pairs each payment's fields with the time of its refund, if it has one."""
    clinic = create_clinic()
    doctor = create_doctor(clinic)
    create_payout(clinic, occurred_at=MIDNIGHT)
    for payment_fields, refunded_at in entries:
        payment = create_payment(create_appointment(doctor), **payment_fields)
        if refunded_at is not None:
            create_refund(payment, occurred_at=refunded_at)
    return create_role_client(clinic, "accounts")


def sum_totals(summaries):
    return {field: sum(summary[field] for summary in summaries) for field in TOTAL_FIELDS}


@settings(max_examples=10)
@given(ledgers)
def test_days_sum_to_the_week_and_the_month(entries):
    client = create_ledger_client(entries)

    for period, dates in [("week", WEEK_DATES), ("month", MONTH_DATES)]:
        days = [get_summary(client, "day", day) for day in dates]
        assert sum_totals(days) == sum_totals([get_summary(client, period, dates[0])])


@settings(max_examples=15)
@given(ledgers)
def test_breakdowns_sum_to_the_summary(entries):
    summary = get_summary(create_ledger_client(entries), "week", WEEK_DATES[0])

    for breakdown in ("byInterval", "byMethod", "byDoctor"):
        assert sum_totals(summary[breakdown]) == sum_totals([summary])


@settings(max_examples=15)
@given(ledgers)
def test_summary_ledger_and_export_agree(entries):
    client = create_ledger_client(entries)

    summary = get_summary(client, "week", WEEK_DATES[0])
    ledger = list_ledger(client, "week", WEEK_DATES[0])["items"]
    export = export_rows(client, "week", WEEK_DATES[0])

    for summary_field, ledger_field, column in [
        ("netPaise", "totalPaise", "Total (INR)"),
        ("gstPaise", "gstPaise", "GST (INR)"),
    ]:
        ledger_paise = sum(SIGNS[row["kind"]] * row[ledger_field] for row in ledger)
        export_paise = sum(Decimal(row[column] or 0) * 100 for row in export)
        assert summary[summary_field] == ledger_paise == export_paise
