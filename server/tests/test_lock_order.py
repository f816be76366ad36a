"""Requests of different features that lock the same doctors, appointments and slots."""

from functools import partial

import pytest

from tests.appointments.actions import post_action
from tests.billing.actions import collect_payment, refund_payment
from tests.billing.factories import create_payment
from tests.slots.factories import apply_bulk_action
from tests.support.clients import create_role_client, generate_code, run_concurrently
from tests.support.environment import execute_sql
from tests.support.factories import (
    PASSWORD,
    TODAY,
    create_appointment,
    create_doctor,
    create_slot,
)


@pytest.fixture
def responses(clinic, admin_client, desk_client):
    doctors = first_doctor, second_doctor = create_doctor(clinic), create_doctor(clinic)
    first, second = (create_appointment(doctor, status="checked_in") for doctor in doctors)
    first_slot, second_slot = (create_slot(doctor) for doctor in doctors)
    paid = create_appointment(first_doctor)
    block = {"action": "block", "startDate": TODAY, "endTime": "12:00"}
    deletion = {"password": PASSWORD, "code": generate_code(), "shouldCloseClinic": True}
    requests = [
        partial(post_action, desk_client, first, "reschedule", slotId=second_slot.id),
        partial(post_action, desk_client, second, "reschedule", slotId=first_slot.id),
        partial(post_action, desk_client, first, "start"),
        partial(post_action, desk_client, second, "move-to-end"),
        partial(post_action, desk_client, paid, "cancel", shouldBlockSlot=True),
        partial(collect_payment, desk_client, first),
        partial(refund_payment, create_role_client(clinic, "accounts"), create_payment(paid).id),
        partial(apply_bulk_action, admin_client, first_doctor, **block),
        partial(apply_bulk_action, admin_client, second_doctor, **block),
        partial(admin_client.post, f"/doctors/{second_doctor.id}/deactivate"),
        partial(admin_client.post, "/me/deletion", json=deletion),
    ]
    return run_concurrently(lambda send_request: send_request(), requests)


def test_concurrent_requests_do_not_deadlock(responses):
    assert [response.json for response in responses if response.status_code >= 500] == []


@pytest.mark.usefixtures("responses")
def test_booked_slots_are_exactly_the_held_ones_after_concurrent_requests(clinic):
    booked_slot_ids = execute_sql(
        "SELECT slot.id FROM slot JOIN doctor ON doctor.id = doctor_id"
        " WHERE clinic_id = %s AND state = 'booked'",
        [clinic.id],
    )
    held_slot_ids = execute_sql(
        "SELECT slot_id FROM appointment WHERE clinic_id = %s AND status <> 'cancelled'",
        [clinic.id],
    )

    assert sorted(booked_slot_ids) == sorted(held_slot_ids)
