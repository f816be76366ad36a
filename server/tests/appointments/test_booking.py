from collections import Counter
from uuid import uuid4

import pytest

from tests.support.clients import run_concurrently
from tests.support.environment import execute_sql
from tests.support.factories import (
    create_clinic,
    create_doctor,
    create_patient,
    create_slot,
    parse_ist,
    reload_entity,
)

NEW_PATIENT = {"name": "Meera Joshi", "phone": "9822012345", "birthYear": 1992, "sex": "f"}


def book_slot(client, slot, **overrides):
    body = {"id": uuid4(), "slotId": slot.id, "shouldCheckIn": True, "newPatient": NEW_PATIENT}
    return client.post("/appointments", json=body | overrides)


def count_patients(clinic):
    return execute_sql("SELECT count(*) FROM patient WHERE clinic_id = %s", [clinic.id])[0][0]


def test_walk_in_is_created_checked_in(desk_client, doctor):
    appointment = book_slot(desk_client, create_slot(doctor)).json

    assert (appointment["source"], appointment["status"]) == ("walkin", "checked_in")


def test_booking_ahead_is_created_booked(desk_client, doctor):
    slot = create_slot(doctor, parse_ist("10:00", "2027-01-12"))

    appointment = book_slot(desk_client, slot, shouldCheckIn=False).json

    assert (appointment["source"], appointment["status"]) == ("walkin", "booked")


def test_walk_in_for_tomorrow_is_refused(desk_client, doctor):
    slot = create_slot(doctor, parse_ist("10:00", "2027-01-12"))

    assert book_slot(desk_client, slot).json["code"] == "not_today"


def test_booking_marks_the_slot_booked(desk_client, doctor):
    slot = create_slot(doctor)

    book_slot(desk_client, slot)

    assert reload_entity(slot).state == "booked"


@pytest.mark.parametrize("name", ["K. D'Souza", "Raju", "प्रिया"])
def test_name_is_saved_unchanged(desk_client, doctor, name):
    response = book_slot(desk_client, create_slot(doctor), newPatient=NEW_PATIENT | {"name": name})

    assert response.json["patientName"] == name


@pytest.mark.parametrize(("time", "expected_status"), [("10:15:00", 201), ("10:15:01", 409)])
def test_slot_is_bookable_for_15_minutes(desk_client, doctor, clock, time, expected_status):
    slot = create_slot(doctor, parse_ist("10:00"))
    clock.move_to(parse_ist(time).timestamp())

    assert book_slot(desk_client, slot).status_code == expected_status


def test_blocked_slot_is_unavailable(desk_client, doctor):
    slot = create_slot(doctor, state="blocked")

    assert book_slot(desk_client, slot).json["code"] == "slot_unavailable"


def test_slot_of_inactive_doctor_is_unavailable(desk_client, clinic):
    slot = create_slot(create_doctor(clinic, active=False))

    assert book_slot(desk_client, slot).json["code"] == "slot_unavailable"


def test_patient_of_other_clinic_is_not_found(desk_client, doctor):
    patient = create_patient(create_clinic())

    response = book_slot(desk_client, create_slot(doctor), patientId=patient.id, newPatient=None)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("phone", "982201234"), ("birthYear", 2028), ("birthYear", 1899), ("sex", "")],
)
def test_invalid_patient_gets_a_field_error(desk_client, doctor, field, value):
    response = book_slot(desk_client, create_slot(doctor), newPatient=NEW_PATIENT | {field: value})

    assert list(response.json["fieldErrors"]) == [f"newPatient.{field}"]


def test_one_of_20_concurrent_bookings_takes_the_slot(desk_client, doctor):
    slots = [create_slot(doctor)] * 20

    responses = run_concurrently(lambda slot: book_slot(desk_client, slot), slots)

    outcomes = Counter((response.status_code, response.json.get("code")) for response in responses)
    assert outcomes == {(201, None): 1, (409, "slot_taken"): 19}


def test_refused_concurrent_bookings_leave_no_patient(desk_client, clinic, doctor):
    run_concurrently(lambda slot: book_slot(desk_client, slot), [create_slot(doctor)] * 20)

    assert count_patients(clinic) == 1


def test_20_concurrent_bookings_get_tokens_1_to_20(desk_client, doctor):
    slots = [create_slot(doctor) for _ in range(20)]

    responses = run_concurrently(lambda slot: book_slot(desk_client, slot), slots)

    assert sorted(response.json["token"] for response in responses) == list(range(1, 21))


def test_concurrent_retries_return_the_same_appointment(desk_client, doctor):
    slot = create_slot(doctor)

    responses = run_concurrently(
        lambda row_id: book_slot(desk_client, slot, id=row_id), [uuid4()] * 5
    )

    assert [response.json["token"] for response in responses] == [1] * 5


def test_repeated_id_with_another_body_is_a_conflict(desk_client, doctor):
    appointment_id = uuid4()
    book_slot(desk_client, create_slot(doctor), id=appointment_id)

    response = book_slot(desk_client, create_slot(doctor), id=appointment_id)

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")


def test_walk_in_queues_behind_a_waiting_patient(desk_client, doctor):
    book_slot(desk_client, create_slot(doctor))

    assert book_slot(desk_client, create_slot(doctor)).json["queuePosition"] == 2
