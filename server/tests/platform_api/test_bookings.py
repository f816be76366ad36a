from uuid import uuid4

import pytest

from tests.billing.factories import create_payment
from tests.patient_records.factories import build_identity
from tests.support.clients import run_concurrently
from tests.support.factories import (
    TODAY,
    create_appointment,
    create_clinic,
    create_doctor,
    create_patient,
    create_slot,
    reload_entity,
)


def register_patient(client, clinic, **overrides):
    response = client.post(
        f"/platform/clinics/{clinic.id}/patients", json=build_identity(**overrides)
    )
    return response.json["id"]


def book_slot(client, clinic, slot, **overrides):
    body = {"id": uuid4(), "slotId": slot.id, "patientId": register_patient(client, clinic)}
    return client.post(f"/platform/clinics/{clinic.id}/appointments", json=body | overrides)


def cancel_booking(client, appointment):
    return client.post(f"/platform/appointments/{appointment.id}/cancel")


def test_known_patient_is_reused(platform_client, clinic):
    patient = create_patient(clinic)

    patient_id = register_patient(
        platform_client, clinic, name="asha kulkarni", phone="098220 12345"
    )

    assert patient_id == str(patient.id)


@pytest.mark.parametrize(
    "difference",
    [{"name": "Usha Kulkarni"}, {"birthYear": 2001}, {"sex": "m"}, {"phone": "9822054321"}],
)
def test_different_identity_is_a_new_patient(platform_client, clinic, difference):
    patient = create_patient(clinic)

    assert register_patient(platform_client, clinic, **difference) != str(patient.id)


def test_concurrent_retries_create_one_patient(platform_client, clinic):
    patient_ids = run_concurrently(lambda _: register_patient(platform_client, clinic), range(5))

    assert len(set(patient_ids)) == 1


def test_booking_reaches_the_desk(platform_client, desk_client, clinic, doctor):
    book_slot(platform_client, clinic, create_slot(doctor))

    (row,) = desk_client.get("/appointments", query_string={"date": TODAY}).json["items"]
    assert (row["patientName"], row["source"], row["status"]) == ("Asha Kulkarni", "app", "booked")


def test_taken_slot_is_refused(platform_client, clinic, doctor):
    slot = create_slot(doctor)
    book_slot(platform_client, clinic, slot)

    assert book_slot(platform_client, clinic, slot).json["code"] == "slot_taken"


def test_patient_of_another_clinic_is_refused(platform_client, clinic, doctor):
    patient = create_patient(create_clinic())

    response = book_slot(platform_client, clinic, create_slot(doctor), patientId=patient.id)

    assert response.status_code == 404


def test_cancel_reopens_the_slot(platform_client, clinic, doctor):
    slot = create_slot(doctor)
    appointment_id = book_slot(platform_client, clinic, slot).json["id"]

    platform_client.post(f"/platform/appointments/{appointment_id}/cancel")

    assert reload_entity(slot).state == "open"


def test_cancel_can_be_repeated(platform_client, appointment):
    cancel_booking(platform_client, appointment)

    assert cancel_booking(platform_client, appointment).json["status"] == "cancelled"


def test_paid_cancellation_is_refund_due(platform_client, appointment):
    create_payment(appointment, method="online")

    assert cancel_booking(platform_client, appointment).json["isRefundDue"] is True


def test_finished_visit_cannot_be_cancelled(platform_client, doctor):
    response = cancel_booking(platform_client, create_appointment(doctor, status="done"))

    assert response.json["code"] == "invalid_transition"


def test_refused_cancellation_returns_no_patient_data(platform_client, doctor):
    response = cancel_booking(platform_client, create_appointment(doctor, status="done"))

    assert set(response.json) == {"code", "message"}


def test_slot_of_another_clinic_is_refused(platform_client, clinic):
    slot = create_slot(create_doctor(create_clinic()))

    assert book_slot(platform_client, clinic, slot).status_code == 404
