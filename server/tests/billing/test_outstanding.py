from tests.appointments.actions import set_status_by_sql
from tests.billing.actions import get_period, get_summary
from tests.billing.factories import create_payment, create_refund
from tests.support.factories import TODAY, create_appointment, parse_ist


def list_outstanding_ids(client, kind, **period):
    page = get_period(client, "/collections/outstanding", kind=kind, **period).json
    return [appointment["id"] for appointment in page["items"]]


def test_done_unpaid_lists_only_finished_visits_without_a_payment(admin_client, doctor):
    unpaid = create_appointment(doctor, status="done")
    create_payment(create_appointment(doctor, status="done"))
    create_appointment(doctor, status="checked_in")

    assert list_outstanding_ids(admin_client, "done_unpaid") == [str(unpaid.id)]


def test_done_unpaid_is_limited_to_the_period(admin_client, doctor):
    create_appointment(doctor, parse_ist("00:00", "2027-01-12"), status="done")

    assert list_outstanding_ids(admin_client, "done_unpaid") == []


def test_paid_cancellation_is_refund_due_in_any_period(admin_client, appointment):
    create_payment(appointment)
    set_status_by_sql(appointment, "cancelled")

    ids = list_outstanding_ids(admin_client, "refund_due", date="2027-06-01")

    assert ids == [str(appointment.id)]


def test_refund_clears_refund_due(admin_client, appointment):
    payment = create_payment(appointment)
    set_status_by_sql(appointment, "cancelled")

    create_refund(payment)

    assert list_outstanding_ids(admin_client, "refund_due") == []


def test_summary_counts_both_lists(admin_client, doctor):
    for _ in range(2):
        create_appointment(doctor, status="done")
    create_payment(create_appointment(doctor, status="cancelled"), method="online")

    summary = get_summary(admin_client)

    assert (summary["doneUnpaidCount"], summary["refundDueCount"]) == (2, 1)


def test_picker_omits_paid_and_cancelled_appointments(desk_client, doctor):
    unpaid = create_appointment(doctor)
    create_payment(create_appointment(doctor))
    create_appointment(doctor, status="cancelled")

    items = desk_client.get("/collections/collectable", query_string={"date": TODAY}).json["items"]

    assert [appointment["id"] for appointment in items] == [str(unpaid.id)]
