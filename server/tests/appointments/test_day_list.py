from datetime import datetime

import pytest

from tests.support.clients import create_member_client, create_role_client
from tests.support.factories import (
    TODAY,
    create_appointment,
    create_clinic,
    create_doctor,
    create_member,
    parse_ist,
)


def list_field(client, field, date=TODAY):
    return [item[field] for item in client.get(f"/appointments?date={date}").json["items"]]


def test_list_is_ordered_by_slot_start(desk_client, doctor):
    create_appointment(doctor, parse_ist("12:00"))
    create_appointment(doctor, parse_ist("11:00"))

    assert list_field(desk_client, "token") == [2, 1]


@pytest.mark.parametrize(("date", "expected_tokens"), [("2027-01-10", []), ("2027-01-11", [1])])
def test_appointment_is_listed_under_its_ist_date(desk_client, doctor, date, expected_tokens):
    create_appointment(doctor, datetime.fromisoformat("2027-01-10T18:45Z"))

    assert list_field(desk_client, "token", date) == expected_tokens


def test_list_omits_other_clinics(desk_client):
    create_appointment(create_doctor(create_clinic()))

    assert list_field(desk_client, "id") == []


def test_doctor_sees_only_own_appointments(clinic, doctor):
    member = create_member(clinic, "doctor")
    own = create_appointment(create_doctor(clinic, staff_id=member.id))
    create_appointment(doctor)

    assert list_field(create_member_client(member), "id") == [str(own.id)]


def test_unlinked_doctor_sees_nothing(clinic, doctor):
    create_appointment(doctor)

    assert list_field(create_role_client(clinic, "doctor"), "id") == []


def test_late_patient_queues_by_check_in_time(desk_client, doctor):
    late = create_appointment(doctor, parse_ist("09:00"))
    create_appointment(
        doctor, parse_ist("09:30"), status="checked_in", queued_at=parse_ist("09:30")
    )

    desk_client.post(f"/appointments/{late.id}/check-in")

    assert list_field(desk_client, "queuePosition") == [2, 1]


def test_early_patient_queues_by_slot_start(desk_client, doctor, clock):
    on_time = create_appointment(doctor, parse_ist("10:15"))
    early = create_appointment(doctor, parse_ist("11:00"))

    desk_client.post(f"/appointments/{early.id}/check-in")
    clock.shift(600)
    desk_client.post(f"/appointments/{on_time.id}/check-in")

    assert list_field(desk_client, "queuePosition") == [1, 2]


def test_equal_queue_times_are_ordered_by_token(desk_client, doctor):
    create_appointment(doctor, parse_ist("09:30"), status="checked_in")
    create_appointment(doctor, parse_ist("09:00"), status="checked_in")

    assert list_field(desk_client, "queuePosition") == [2, 1]


@pytest.mark.parametrize("status", ["booked", "checked_in", "done"])
def test_item_equals_the_appointment_read_alone(desk_client, doctor, clock, status):
    clock.shift(0.25)  # So that the times have a fraction of a second.
    appointment = create_appointment(doctor, status=status)

    items = desk_client.get(f"/appointments?date={TODAY}").json["items"]

    assert items == [desk_client.get(f"/appointments/{appointment.id}").json]
