from tests.support.clients import create_member_client
from tests.support.factories import (
    create_appointment,
    create_clinic,
    create_doctor,
    create_member,
    create_patient,
    parse_ist,
)


def create_visit(doctor, patient, date):
    starts_at = parse_ist("09:00", date)
    create_appointment(doctor, starts_at, patient, "done", checked_in_at=starts_at)


def list_recent_patients(client):
    return client.get("/patients/recent").json["items"]


def test_each_patient_is_listed_once_by_last_visit(clinic, doctor, desk_client):
    asha, raju = create_patient(clinic, name="Asha"), create_patient(clinic, name="Raju")
    create_visit(doctor, asha, "2027-01-04")
    create_visit(doctor, raju, "2027-01-05")
    create_visit(doctor, asha, "2027-01-06")

    assert [
        (item["name"], item["lastVisitDate"]) for item in list_recent_patients(desk_client)
    ] == [
        ("Asha", "2027-01-06"),
        ("Raju", "2027-01-05"),
    ]


def test_patient_who_has_not_checked_in_is_omitted(doctor, desk_client):
    create_appointment(doctor, status="booked")

    assert list_recent_patients(desk_client) == []


def test_other_clinics_are_omitted(desk_client):
    create_appointment(create_doctor(create_clinic()), status="done")

    assert list_recent_patients(desk_client) == []


def test_doctor_sees_no_patient_of_a_colleague(clinic, doctor):
    create_appointment(doctor, status="done")
    member = create_member(clinic, "doctor")
    create_doctor(clinic, staff_id=member.id)

    assert list_recent_patients(create_member_client(member)) == []


def test_recent_patients_carry_no_phone_number(doctor, desk_client):
    create_appointment(doctor, status="done")

    assert set(list_recent_patients(desk_client)[0]) == {
        "id",
        "name",
        "birthYear",
        "sex",
        "lastVisitDate",
    }
