from uuid import uuid4

import pytest

from tests.billing.actions import collect_payment, count_transactions, get_bill, get_summary
from tests.billing.factories import create_payment
from tests.support.clients import run_concurrently
from tests.support.factories import create_appointment, reload_entity


@pytest.fixture
def provider_ref():
    return f"pay_{uuid4().hex}"


def post_event(client, path, **fields):
    body = {"providerRef": uuid4().hex, "occurredAt": "2027-01-11T09:58:00+05:30"}
    return client.post(f"/platform{path}", json=body | fields)


def post_payment(client, appointment, **overrides):
    fields = {"basePaise": 50000, "gstRateBasisPoints": 1800, **overrides}
    return post_event(client, f"/appointments/{appointment.id}/payments", **fields)


def post_refund(client, appointment, payment_ref, **overrides):
    fields = {"paymentProviderRef": payment_ref, "reason": "Cancelled by the patient", **overrides}
    return post_event(client, f"/appointments/{appointment.id}/refunds", **fields)


def test_payment_marks_the_appointment_paid_online(platform_client, appointment):
    post_payment(platform_client, appointment)

    assert reload_entity(appointment).payment_state == "paid_online"


def test_payment_keeps_the_rate_that_was_charged(platform_client, appointment):
    response = post_payment(platform_client, appointment, gstRateBasisPoints=500)

    assert response.json["totalPaise"] == 52500


def test_payment_counts_on_the_day_that_it_occurred(platform_client, admin_client, appointment):
    post_payment(platform_client, appointment, occurredAt="2027-01-10T23:50:00+05:30")

    assert get_summary(admin_client, date="2027-01-10")["onlinePaise"] == 59000


@pytest.mark.parametrize(
    "occurred_at", ["2027-01-11T10:05:01+05:30", "1970-01-01T00:00:00Z", "2027-01-11T09:00:00"]
)
def test_implausible_time_is_refused(platform_client, appointment, occurred_at):
    response = post_payment(platform_client, appointment, occurredAt=occurred_at)

    assert list(response.json["fieldErrors"]) == ["occurredAt"]


def test_concurrent_repeats_write_one_payment(platform_client, clinic, appointment, provider_ref):
    responses = run_concurrently(
        lambda ref: post_payment(platform_client, appointment, providerRef=ref), [provider_ref] * 5
    )

    assert [response.status_code for response in responses] == [201] * 5
    assert count_transactions(clinic) == 1


def test_provider_ref_cannot_name_two_payments(platform_client, doctor, provider_ref):
    post_payment(platform_client, create_appointment(doctor), providerRef=provider_ref)

    response = post_payment(platform_client, create_appointment(doctor), providerRef=provider_ref)

    assert response.json["code"] == "id_conflict"


def test_payment_after_a_counter_one_is_refund_due(platform_client, desk_client, appointment):
    create_payment(appointment, method="cash")

    response = post_payment(platform_client, appointment)

    assert response.status_code == 201
    assert get_bill(desk_client, appointment)["appointment"]["isRefundDue"] is True


def test_payment_racing_the_desk_is_counted(platform_client, desk_client, clinic, appointment):
    requests = [
        lambda: post_payment(platform_client, appointment),
        lambda: collect_payment(desk_client, appointment),
    ]

    online_response, _ = run_concurrently(lambda send_request: send_request(), requests)

    assert online_response.status_code == 201
    assert reload_entity(appointment).unrefunded_payment_count == count_transactions(clinic)


def test_refund_marks_the_appointment_refunded(platform_client, appointment, provider_ref):
    post_payment(platform_client, appointment, providerRef=provider_ref)

    post_refund(platform_client, appointment, provider_ref)

    assert reload_entity(appointment).payment_state == "refunded"


def test_repeated_refund_returns_the_same_row(platform_client, appointment, provider_ref):
    post_payment(platform_client, appointment, providerRef=provider_ref)

    first, second = (
        post_refund(platform_client, appointment, provider_ref, providerRef=f"r{provider_ref}")
        for _ in range(2)
    )

    assert (second.status_code, second.json) == (201, first.json)


def test_second_refund_is_refused(platform_client, appointment, provider_ref):
    post_payment(platform_client, appointment, providerRef=provider_ref)
    post_refund(platform_client, appointment, provider_ref)

    response = post_refund(platform_client, appointment, provider_ref)

    assert response.json["code"] == "already_refunded"


def test_refund_of_an_unknown_payment_is_404(platform_client, appointment, provider_ref):
    assert post_refund(platform_client, appointment, provider_ref).status_code == 404


def test_suspended_clinic_can_still_be_refunded(platform_client, clinic, appointment, provider_ref):
    post_payment(platform_client, appointment, providerRef=provider_ref)
    platform_client.post(f"/platform/clinics/{clinic.id}/suspend")

    assert post_refund(platform_client, appointment, provider_ref).status_code == 201


def test_repeated_payout_writes_one_row(platform_client, clinic, provider_ref):
    for _ in range(2):
        post_event(
            platform_client,
            f"/clinics/{clinic.id}/payouts",
            providerRef=provider_ref,
            totalPaise=5_000_000_000,
        )

    assert count_transactions(clinic) == 1
