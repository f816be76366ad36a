from collections import Counter
from uuid import uuid4

import pytest

from tests.billing.actions import (
    collect_payment,
    count_transactions,
    get_bill,
    list_ledger,
    set_gst_rate,
)
from tests.billing.factories import create_payment
from tests.support.clients import create_role_client, run_concurrently
from tests.support.factories import create_appointment, reload_entity


def test_collection_adds_18_percent_gst_by_default(desk_client, appointment):
    payment = collect_payment(desk_client, appointment, basePaise=50000).json

    assert [payment["basePaise"], payment["gstPaise"], payment["totalPaise"]] == [
        50000,
        9000,
        59000,
    ]


def test_collection_at_an_exempt_clinic_has_no_gst(desk_client, clinic, appointment):
    set_gst_rate(clinic, 0)

    assert collect_payment(desk_client, appointment).json["totalPaise"] == 50000


def test_row_keeps_its_rate_when_the_clinic_rate_changes(admin_client, clinic, appointment):
    collect_payment(admin_client, appointment)

    set_gst_rate(clinic, 500)

    (row,) = list_ledger(admin_client)["items"]
    assert (row["gstRateBasisPoints"], row["gstPaise"]) == (1800, 9000)


def test_collection_marks_the_appointment_paid(desk_client, appointment):
    collect_payment(desk_client, appointment)

    assert reload_entity(appointment).payment_state == "paid_counter"


def test_collection_names_its_collector(desk_client, appointment):
    assert collect_payment(desk_client, appointment).json["staffName"] == "Neha Patil"


def test_bill_offers_the_doctor_fee_and_the_clinic_rate(desk_client, appointment):
    bill = get_bill(desk_client, appointment)

    assert (bill["feePaise"], bill["gstRateBasisPoints"]) == (50000, 1800)


@pytest.mark.parametrize("base_paise", [100, 10_000_000])
def test_amount_at_a_limit_is_accepted(desk_client, appointment, base_paise):
    assert collect_payment(desk_client, appointment, basePaise=base_paise).status_code == 201


@pytest.mark.parametrize("base_paise", [-50000, 0, 99, 123.4, 10_000_001])
def test_invalid_amount_is_refused(desk_client, clinic, appointment, base_paise):
    response = collect_payment(desk_client, appointment, basePaise=base_paise)

    assert list(response.json["fieldErrors"]) == ["basePaise"]
    assert count_transactions(clinic) == 0


def test_desk_cannot_record_the_online_method(desk_client, appointment):
    response = collect_payment(desk_client, appointment, method="online")

    assert list(response.json["fieldErrors"]) == ["method"]


@pytest.mark.parametrize("method", ["cash", "online"])
def test_paid_appointment_is_refused(desk_client, clinic, appointment, method):
    create_payment(appointment, method=method)

    assert collect_payment(desk_client, appointment).json["code"] == "already_paid"
    assert count_transactions(clinic) == 1


def test_cancelled_appointment_is_refused(desk_client, clinic, doctor):
    response = collect_payment(desk_client, create_appointment(doctor, status="cancelled"))

    assert response.json["code"] == "appointment_cancelled"
    assert count_transactions(clinic) == 0


def test_retry_after_a_lost_response_returns_the_same_row(desk_client, clinic, appointment):
    payment_id = uuid4()
    first_response = collect_payment(desk_client, appointment, id=payment_id)

    second_response = collect_payment(desk_client, appointment, id=payment_id)

    assert second_response.json == first_response.json
    assert count_transactions(clinic) == 1


def test_concurrent_retries_write_one_row(desk_client, clinic, appointment):
    responses = run_concurrently(
        lambda payment_id: collect_payment(desk_client, appointment, id=payment_id), [uuid4()] * 5
    )

    assert [response.status_code for response in responses] == [201] * 5
    assert count_transactions(clinic) == 1


def test_same_id_with_another_amount_is_refused(desk_client, appointment):
    payment_id = uuid4()
    collect_payment(desk_client, appointment, id=payment_id)

    response = collect_payment(desk_client, appointment, id=payment_id, basePaise=60000)

    assert response.json["code"] == "id_conflict"


def test_only_one_of_two_concurrent_desks_collects(clinic, appointment):
    clients = [create_role_client(clinic, "frontdesk") for _ in range(2)]

    responses = run_concurrently(lambda client: collect_payment(client, appointment), clients)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 1}
