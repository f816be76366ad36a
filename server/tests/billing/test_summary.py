from datetime import datetime

import pytest

from tests.appointments.actions import post_action
from tests.billing.actions import collect_payment, get_summary, refund_payment
from tests.billing.factories import create_payment, create_payout, create_refund
from tests.support.clients import create_role_client
from tests.support.factories import (
    create_appointment,
    create_clinic,
    create_doctor,
    create_member,
    create_slot,
    parse_ist,
)


def map_net_paise(rows, key):
    return {row[key]: row["netPaise"] for row in rows}


def test_net_is_online_plus_counter_minus_refunds(admin_client, doctor):
    create_payment(create_appointment(doctor), base_paise=100000, method="online")
    create_payment(create_appointment(doctor), base_paise=50000)
    create_refund(create_payment(create_appointment(doctor), base_paise=10000))

    summary = get_summary(admin_client)

    assert [summary[f"{name}Paise"] for name in ("online", "counter", "refund", "net")] == [
        118000,
        70800,
        11800,
        177000,
    ]


def test_two_collections_and_one_refund_net_one_collection(admin_client, appointment):
    refund_payment(admin_client, collect_payment(admin_client, appointment).json["id"])
    collect_payment(admin_client, appointment)

    summary = get_summary(admin_client)

    assert (summary["netPaise"], summary["gstPaise"]) == (59000, 9000)


def test_gst_total_sums_the_stored_values(admin_client, doctor):
    for _ in range(2):
        create_payment(create_appointment(doctor), base_paise=50025)

    assert get_summary(admin_client)["gstPaise"] == 18010


def test_totals_exceed_32_bits(admin_client, doctor):
    for _ in range(2):
        create_payment(create_appointment(doctor), base_paise=1_500_000_000)

    assert get_summary(admin_client)["netPaise"] == 3_540_000_000


def test_payout_is_not_counted(admin_client, clinic):
    create_payout(clinic)

    assert get_summary(admin_client)["netPaise"] == 0


def test_other_clinic_is_not_counted(admin_client):
    create_payment(create_appointment(create_doctor(create_clinic())))

    assert get_summary(admin_client)["netPaise"] == 0


@pytest.mark.parametrize(
    ("instant", "period", "date", "expected_paise"),
    [
        ("2026-03-31T18:20Z", "month", "2026-03-01", 59000),
        ("2026-03-31T18:20Z", "month", "2026-04-01", 0),
        ("2026-03-31T18:30Z", "month", "2026-03-31", 0),
        ("2026-03-31T18:30Z", "month", "2026-04-30", 59000),
        ("2026-03-29T18:30Z", "week", "2026-03-29", 0),
        ("2026-03-29T18:30Z", "week", "2026-04-05", 59000),
        ("2024-02-29T12:00Z", "month", "2024-02-01", 59000),
    ],
)
def test_row_counts_in_its_ist_period(
    admin_client, appointment, instant, period, date, expected_paise
):
    create_payment(appointment, occurred_at=datetime.fromisoformat(instant))

    assert get_summary(admin_client, period, date)["netPaise"] == expected_paise


def test_collection_at_2350_ist_counts_in_that_day(clock, clinic, appointment):
    clock.move_to(parse_ist("23:50").timestamp())
    client = create_role_client(clinic, "admin")

    collect_payment(client, appointment)

    assert get_summary(client, date="2027-01-11")["netPaise"] == 59000
    assert get_summary(client, date="2027-01-12")["netPaise"] == 0


def test_refund_counts_on_its_own_day(admin_client, appointment):
    create_refund(create_payment(appointment, occurred_at=parse_ist("10:00", "2027-01-09")))

    assert get_summary(admin_client, date="2027-01-09")["netPaise"] == 59000
    assert get_summary(admin_client)["netPaise"] == -59000


@pytest.mark.parametrize(
    ("period", "interval_count", "index"), [("day", 24, 9), ("week", 7, 0), ("month", 31, 10)]
)
def test_intervals_cover_the_period(admin_client, appointment, period, interval_count, index):
    create_payment(appointment, occurred_at=parse_ist("09:59"))

    intervals = get_summary(admin_client, period)["byInterval"]

    assert (len(intervals), intervals[index]["counterPaise"]) == (interval_count, 59000)


def test_breakdown_by_method_is_net_of_refunds(admin_client, doctor):
    create_payment(create_appointment(doctor), method="upi")
    create_refund(create_payment(create_appointment(doctor), method="cash"))

    rows = get_summary(admin_client)["byMethod"]

    assert map_net_paise(rows, "method") == {"cash": 0, "upi": 59000, "card": 0, "online": 0}


def test_breakdown_by_doctor(admin_client, clinic, appointment):
    create_payment(appointment)
    create_payment(create_appointment(create_doctor(clinic, name="Dr Menon")), base_paise=10000)

    rows = get_summary(admin_client)["byDoctor"]

    assert map_net_paise(rows, "name") == {"Dr Anjali Rao": 59000, "Dr Menon": 11800}


def test_payment_counts_for_the_doctor_after_a_reschedule(admin_client, clinic, appointment):
    create_payment(appointment)
    slot = create_slot(create_doctor(clinic, name="Dr Menon"))

    post_action(admin_client, appointment, "reschedule", slotId=slot.id)

    assert map_net_paise(get_summary(admin_client)["byDoctor"], "name") == {"Dr Menon": 59000}


def test_breakdown_by_collector_omits_online_payments(admin_client, clinic, doctor):
    create_payment(create_appointment(doctor), staff_id=create_member(clinic, name="Raju").id)
    create_payment(create_appointment(doctor), method="online")

    assert map_net_paise(get_summary(admin_client)["byCollector"], "name") == {"Raju": 59000}


def test_counter_summary_holds_only_todays_counter_money(desk_client, doctor):
    create_payment(create_appointment(doctor), method="card")
    create_payment(create_appointment(doctor), occurred_at=parse_ist("23:59", "2027-01-10"))
    create_refund(create_payment(create_appointment(doctor), method="online"))

    summary = desk_client.get("/collections/counter-summary").json

    assert map_net_paise(summary["byMethod"], "method") == {"cash": 0, "upi": 0, "card": 59000}
    assert (summary["netPaise"], summary["onlinePaise"], summary["refundPaise"]) == (59000, 0, 0)
