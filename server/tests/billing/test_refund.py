from collections import Counter
from uuid import uuid4

import pytest

from tests.billing.actions import (
    collect_payment,
    count_transactions,
    get_bill,
    refund_payment,
    set_gst_rate,
)
from tests.billing.factories import create_payment, create_refund
from tests.support.clients import run_concurrently
from tests.support.environment import execute_sql
from tests.support.factories import reload_entity


@pytest.fixture
def payment(appointment):
    return create_payment(appointment, base_paise=50025, method="upi")


def test_refund_is_a_new_row_for_the_full_amount(admin_client, payment):
    refund = refund_payment(admin_client, payment.id).json

    assert (refund["kind"], refund["method"], refund["totalPaise"]) == ("refund", "upi", 59030)


def test_refund_names_the_receipt_that_it_reverses(admin_client, payment):
    assert refund_payment(admin_client, payment.id).json["receiptNumber"] == "R/26-27/000001"


def test_refund_uses_the_rate_of_its_payment(admin_client, clinic, payment):
    set_gst_rate(clinic, 0)

    assert refund_payment(admin_client, payment.id).json["gstPaise"] == 9005


def test_refund_marks_the_appointment_refunded(admin_client, appointment, payment):
    refund_payment(admin_client, payment.id)

    assert reload_entity(appointment).payment_state == "refunded"


def test_bill_shows_when_a_payment_was_refunded(admin_client, appointment, payment):
    refund = refund_payment(admin_client, payment.id).json

    assert get_bill(admin_client, appointment)["payments"][0]["refundedAt"] == refund["occurredAt"]


def test_refunded_appointment_can_be_collected_again(admin_client, appointment, payment):
    refund_payment(admin_client, payment.id)

    assert collect_payment(admin_client, appointment).status_code == 201


def test_refund_of_a_duplicate_leaves_the_other_payment(admin_client, appointment, payment):
    create_payment(appointment, method="online")

    refund_payment(admin_client, payment.id)

    view = get_bill(admin_client, appointment)["appointment"]
    assert (view["paymentState"], view["isRefundDue"]) == ("paid_online", False)


@pytest.mark.parametrize("reason", ["", "   "])
def test_refund_requires_a_reason(admin_client, payment, reason):
    response = refund_payment(admin_client, payment.id, reason=reason)

    assert list(response.json["fieldErrors"]) == ["reason"]


def test_reason_is_encrypted_in_the_database(admin_client, payment):
    refund_payment(admin_client, payment.id, reason="Asha felt unwell")

    rows = execute_sql(
        "SELECT refund_reason_enc FROM transaction WHERE payment_id = %s", [payment.id]
    )
    assert b"Asha" not in rows[0][0]


def test_second_refund_is_refused(admin_client, clinic, payment):
    refund_payment(admin_client, payment.id)

    assert refund_payment(admin_client, payment.id).json["code"] == "already_refunded"
    assert count_transactions(clinic) == 2


def test_retried_refund_returns_the_same_row(admin_client, payment):
    refund_id = uuid4()
    first_response = refund_payment(admin_client, payment.id, id=refund_id)

    assert refund_payment(admin_client, payment.id, id=refund_id).json == first_response.json


def test_only_one_of_concurrent_refunds_succeeds(admin_client, payment):
    responses = run_concurrently(
        lambda payment_id: refund_payment(admin_client, payment_id), [payment.id] * 5
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 4}


def test_staff_cannot_refund_an_online_payment(admin_client, appointment):
    payment = create_payment(appointment, method="online")

    assert refund_payment(admin_client, payment.id).json["code"] == "not_refundable"


def test_refund_cannot_be_refunded(admin_client, payment):
    assert refund_payment(admin_client, create_refund(payment).id).json["code"] == "not_refundable"
