import pytest

from tests.doctors.factories import build_doctor_body
from tests.support.clients import create_role_client, run_concurrently
from tests.support.factories import create_appointment, create_clinic, create_doctor

PROFILE = {"address": "12 FC Road", "registrationNo": "PMC/2019/0421"}


def get_checklist(client):
    return client.get("/clinic/setup").json


@pytest.fixture
def live_client(admin_client, doctor):
    assert admin_client.patch("/clinic", json=PROFILE).json["status"] == "live"
    return admin_client


def test_new_clinic_lacks_all_but_its_name(admin_client):
    assert get_checklist(admin_client)["missingItems"] == ["address", "registrationNo", "doctor"]


def test_clinic_without_doctors_stays_draft(admin_client):
    admin_client.patch("/clinic", json=PROFILE)

    assert get_checklist(admin_client) == {"status": "draft", "missingItems": ["doctor"]}


def test_first_doctor_makes_the_clinic_live(admin_client, clinic):
    admin_client.patch("/clinic", json=PROFILE)

    admin_client.post("/doctors", json=build_doctor_body(clinic))

    assert get_checklist(admin_client) == {"status": "live", "missingItems": []}


@pytest.mark.parametrize("field", ["address", "registrationNo"])
def test_blank_required_field_returns_the_clinic_to_draft(live_client, field):
    assert live_client.patch("/clinic", json={field: "   "}).json["status"] == "draft"


def test_deactivating_the_last_doctor_returns_the_clinic_to_draft(live_client, doctor):
    live_client.post(f"/doctors/{doctor.id}/deactivate")

    assert get_checklist(live_client)["status"] == "draft"


def test_reactivating_a_doctor_makes_the_clinic_live_again(live_client, doctor):
    live_client.post(f"/doctors/{doctor.id}/deactivate")

    live_client.post(f"/doctors/{doctor.id}/reactivate")

    assert get_checklist(live_client)["status"] == "live"


def test_concurrent_deactivations_of_all_doctors_leave_draft(live_client, clinic, doctor):
    doctors = [doctor, create_doctor(clinic), create_doctor(clinic)]

    run_concurrently(lambda doctor: live_client.post(f"/doctors/{doctor.id}/deactivate"), doctors)

    assert get_checklist(live_client)["status"] == "draft"


def test_suspended_clinic_stays_suspended():
    clinic = create_clinic(status="suspended")
    create_doctor(clinic)

    response = create_role_client(clinic, "admin").patch("/clinic", json=PROFILE)

    assert response.json["status"] == "suspended"


def test_appointments_stay_workable_after_a_return_to_draft(live_client, doctor):
    appointment = create_appointment(doctor)
    live_client.post(f"/doctors/{doctor.id}/deactivate")

    assert live_client.post(f"/appointments/{appointment.id}/check-in").status_code == 200


def test_appointments_stay_workable_at_a_suspended_clinic():
    clinic = create_clinic(status="suspended")
    appointment = create_appointment(create_doctor(clinic))

    response = create_role_client(clinic, "frontdesk").post(
        f"/appointments/{appointment.id}/check-in"
    )

    assert response.status_code == 200
