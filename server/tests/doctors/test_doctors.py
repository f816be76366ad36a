from uuid import uuid4

import pytest

from tests.doctors.factories import build_doctor_body
from tests.support.clients import create_member_client
from tests.support.factories import (
    create_appointment,
    create_clinic,
    create_doctor,
    create_member,
    create_patient,
    create_slot,
    parse_ist,
    reload_entity,
)


def add_doctor(client, clinic, **overrides):
    return client.post("/doctors", json=build_doctor_body(clinic, **overrides))


def test_created_doctor_is_listed_as_active(admin_client, clinic):
    add_doctor(admin_client, clinic)

    (doctor,) = admin_client.get("/doctors").json["items"]

    assert (doctor["name"], doctor["active"]) == ("Dr Suresh Menon", True)


def test_update_changes_the_fee(admin_client, clinic, doctor):
    admin_client.put(f"/doctors/{doctor.id}", json=build_doctor_body(clinic, feePaise=0))

    assert reload_entity(doctor).fee_paise == 0


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("registrationNo", ""), ("feePaise", -1), ("feePaise", 10_000_001)],
)
def test_create_names_the_invalid_field(admin_client, clinic, field, value):
    assert list(add_doctor(admin_client, clinic, **{field: value}).json["fieldErrors"]) == [field]


@pytest.mark.parametrize("role", ["admin", "doctor"])
def test_linked_login_gets_the_doctor_id(admin_client, clinic, role):
    member = create_member(clinic, role)

    doctor = add_doctor(admin_client, clinic, staffId=member.id).json

    assert create_member_client(member).get("/me").json["doctorId"] == doctor["id"]


@pytest.mark.parametrize(("role", "is_active"), [("frontdesk", True), ("doctor", False)])
def test_only_an_active_admin_or_doctor_can_be_linked(admin_client, clinic, role, is_active):
    member = create_member(clinic, role, active=is_active)

    response = add_doctor(admin_client, clinic, staffId=member.id)

    assert list(response.json["fieldErrors"]) == ["staffId"]


def test_doctor_stays_editable_after_the_linked_login_is_deactivated(admin_client, clinic):
    member = create_member(clinic, "doctor", active=False)
    doctor = create_doctor(clinic, staff_id=member.id)

    response = admin_client.put(
        f"/doctors/{doctor.id}", json=build_doctor_body(clinic, staffId=member.id)
    )

    assert response.status_code == 200


def test_login_links_to_one_doctor(admin_client, clinic):
    member = create_member(clinic, "doctor")
    create_doctor(clinic, staff_id=member.id)

    response = add_doctor(admin_client, clinic, staffId=member.id)

    assert response.json["code"] == "login_already_linked"


def test_another_clinics_login_cannot_be_linked(admin_client, clinic):
    member = create_member(create_clinic(), "doctor")

    assert add_doctor(admin_client, clinic, staffId=member.id).status_code == 404


def test_upcoming_appointments_are_the_unseen_ones_from_today_on(admin_client, doctor):
    create_appointment(doctor, parse_ist("09:00", "2027-01-10"))
    create_appointment(doctor, parse_ist("09:00"), status="done")
    waiting = create_appointment(doctor, status="checked_in")
    create_appointment(doctor, status="cancelled")
    booked = create_appointment(doctor, parse_ist("09:00", "2027-01-18"))

    items = admin_client.get(f"/doctors/{doctor.id}/upcoming-appointments").json["items"]

    assert [item["id"] for item in items] == [str(waiting.id), str(booked.id)]


def test_deactivated_doctors_open_slot_cannot_be_booked(admin_client, clinic, doctor):
    body = {
        "id": uuid4(),
        "slotId": create_slot(doctor).id,
        "patientId": create_patient(clinic).id,
        "shouldCheckIn": False,
    }
    admin_client.post(f"/doctors/{doctor.id}/deactivate")

    assert admin_client.post("/appointments", json=body).json["code"] == "slot_unavailable"
