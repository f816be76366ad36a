from uuid import uuid4

import pytest

from tests.clinics.factories import create_photos
from tests.patient_records.factories import build_identity
from tests.support.factories import (
    TODAY,
    create_appointment,
    create_clinic,
    create_doctor,
    create_patient,
    create_slot,
    parse_ist,
)


def list_clinic_ids(client):
    page = client.get("/platform/clinics").json
    clinics = page["items"]
    while page["nextCursor"]:
        page = client.get("/platform/clinics", query_string={"cursor": page["nextCursor"]}).json
        clinics += page["items"]
    return [clinic["id"] for clinic in clinics]


def get_slots(client, doctor):
    query = {"doctorId": doctor.id, "date": TODAY}
    return client.get(f"/platform/clinics/{doctor.clinic_id}/slots", query_string=query)


def test_live_clinic_is_listed(platform_client, clinic):
    assert str(clinic.id) in list_clinic_ids(platform_client)


def test_profile_omits_inactive_doctors(platform_client, clinic, doctor):
    create_doctor(clinic, active=False)

    profile = platform_client.get(f"/platform/clinics/{clinic.id}").json

    assert [item["id"] for item in profile["doctors"]] == [str(doctor.id)]


def test_profile_lists_photos_in_order(platform_client, admin_client, clinic):
    photo_ids = create_photos(admin_client, 2)

    assert platform_client.get(f"/platform/clinics/{clinic.id}").json["photoIds"] == photo_ids


def test_photo_is_served_as_an_image(platform_client, admin_client, clinic):
    (photo_id,) = create_photos(admin_client, 1)

    response = platform_client.get(f"/platform/clinics/{clinic.id}/photos/{photo_id}")

    assert response.mimetype == "image/jpeg"


def test_only_open_future_slots_are_listed(platform_client, doctor):
    create_slot(doctor, parse_ist("09:55"))
    create_slot(doctor, state="blocked")
    create_appointment(doctor)
    open_slot = create_slot(doctor)

    slots = get_slots(platform_client, doctor).json["items"]

    assert [slot["id"] for slot in slots] == [str(open_slot.id)]


def test_inactive_doctor_has_no_open_slots(platform_client, clinic):
    doctor = create_doctor(clinic, active=False)
    create_slot(doctor)

    assert get_slots(platform_client, doctor).json["items"] == []


@pytest.mark.parametrize("status", ["draft", "suspended"])
class TestClinicThatIsNotLive:
    @pytest.fixture
    def clinic(self, status):
        return create_clinic(status=status)

    def test_is_not_listed(self, platform_client, clinic):
        assert str(clinic.id) not in list_clinic_ids(platform_client)

    def test_has_no_profile(self, platform_client, clinic):
        assert platform_client.get(f"/platform/clinics/{clinic.id}").status_code == 404

    def test_has_no_photos(self, platform_client, admin_client, clinic):
        (photo_id,) = create_photos(admin_client, 1)

        response = platform_client.get(f"/platform/clinics/{clinic.id}/photos/{photo_id}")

        assert response.status_code == 404

    def test_has_no_slots(self, platform_client, doctor):
        assert get_slots(platform_client, doctor).status_code == 404

    def test_takes_no_patient(self, platform_client, clinic):
        response = platform_client.post(
            f"/platform/clinics/{clinic.id}/patients", json=build_identity()
        )

        assert response.status_code == 404

    def test_takes_no_booking(self, platform_client, clinic, doctor):
        body = {
            "id": uuid4(),
            "slotId": create_slot(doctor).id,
            "patientId": create_patient(clinic).id,
        }

        response = platform_client.post(f"/platform/clinics/{clinic.id}/appointments", json=body)

        assert response.status_code == 404

    def test_has_no_reports(self, platform_client, clinic):
        response = platform_client.get(f"/platform/patients/{create_patient(clinic).id}/reports")

        assert response.status_code == 404
