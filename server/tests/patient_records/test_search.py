import pytest

from tests.support.clients import create_member_client
from tests.support.factories import (
    create_appointment,
    create_clinic,
    create_doctor,
    create_member,
    create_patient,
)


def search_names(client, phone="9822012345"):
    items = client.post("/patients/search", json={"phone": phone}).json["items"]
    return sorted(item["name"] for item in items)


@pytest.mark.parametrize("phone", ["098220 12345", "+91-9822012345", "9822012345"])
def test_any_format_finds_the_whole_family(clinic, desk_client, phone):
    create_patient(clinic, name="Luv Joshi", birth_year=2020, sex="m")
    create_patient(clinic, name="Kush Joshi", birth_year=2020, sex="m")

    assert search_names(desk_client, phone) == ["Kush Joshi", "Luv Joshi"]


def test_nine_digit_number_is_refused(desk_client):
    response = desk_client.post("/patients/search", json={"phone": "982201234"})

    assert list(response.json["fieldErrors"]) == ["phone"]


def test_search_omits_other_clinics(desk_client):
    create_patient(create_clinic())

    assert search_names(desk_client) == []


def test_doctor_finds_only_own_patients(clinic):
    member = create_member(clinic, "doctor")
    own_patient = create_patient(clinic, name="Meera Joshi")
    create_appointment(create_doctor(clinic, staff_id=member.id), patient=own_patient)
    create_appointment(create_doctor(clinic), patient=create_patient(clinic, name="Aarav Joshi"))

    assert search_names(create_member_client(member)) == ["Meera Joshi"]


def test_search_results_carry_no_phone_number(clinic, desk_client):
    create_patient(clinic)

    (item,) = desk_client.post("/patients/search", json={"phone": "9822012345"}).json["items"]

    assert set(item) == {"id", "name", "birthYear", "sex"}


def test_phone_hash_differs_between_clinics(clinic):
    assert create_patient(clinic).phone_hash != create_patient(create_clinic()).phone_hash
