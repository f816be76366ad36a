from datetime import datetime, timedelta

import pytest

from tests.appointments.actions import post_action
from tests.support.clients import create_role_client
from tests.support.factories import create_appointment, create_doctor, parse_ist


def create_queue(doctor, patient_count):
    first = create_appointment(doctor, parse_ist("10:00"), status="checked_in")
    others = [create_appointment(doctor, status="checked_in") for _ in range(patient_count - 1)]
    return [first, *others]


def create_consultations(doctor, durations_minutes, service_date="2027-01-10"):
    for index, duration_minutes in enumerate(durations_minutes):
        started_at = parse_ist("00:00", service_date) + timedelta(hours=index)
        ended_at = started_at + timedelta(minutes=duration_minutes)
        create_appointment(
            doctor, started_at, status="done", started_at=started_at, ended_at=ended_at
        )


def get_estimate(client, appointment):
    return client.get(f"/appointments/{appointment.id}/wait-estimate")


def test_move_to_end_passes_patients_who_checked_in_early(desk_client, doctor):
    first, _, _ = create_queue(doctor, 3)

    assert post_action(desk_client, first, "move-to-end").json["queuePosition"] == 3


def test_move_to_end_keeps_the_token_and_check_in_time(desk_client, doctor, clock):
    first, _ = create_queue(doctor, 2)
    clock.shift(600)

    view = post_action(desk_client, first, "move-to-end").json

    assert (view["token"], datetime.fromisoformat(view["checkedInAt"])) == (1, parse_ist("10:00"))


def test_move_to_end_requires_a_waiting_patient(desk_client, doctor):
    assert post_action(desk_client, create_appointment(doctor), "move-to-end").status_code == 409


def test_doctor_cannot_move_another_doctors_patient(clinic, doctor):
    (appointment,) = create_queue(doctor, 1)
    client = create_role_client(clinic, "doctor")

    assert post_action(client, appointment, "move-to-end").status_code == 404


def test_first_patient_of_a_free_doctor_has_no_wait(desk_client, doctor):
    (appointment,) = create_queue(doctor, 1)

    assert get_estimate(desk_client, appointment).json == {"aheadCount": 0, "waitMinutes": 0}


def test_patient_in_consultation_counts_as_ahead(desk_client, doctor):
    create_appointment(doctor, parse_ist("09:45"), status="in_consultation")
    (appointment,) = create_queue(doctor, 1)

    assert get_estimate(desk_client, appointment).json == {"aheadCount": 1, "waitMinutes": 15}


@pytest.mark.parametrize(
    ("durations_minutes", "expected_minutes"),
    [([], 30), ([4, 5, 6, 7], 30), ([4, 5, 6, 7, 55], 12), ([4, 5, 6, 7, 8, 55], 13)],
)
def test_estimate_uses_the_median_from_five_consultations(
    desk_client, doctor, durations_minutes, expected_minutes
):
    create_consultations(doctor, durations_minutes)
    _, _, third = create_queue(doctor, 3)

    assert get_estimate(desk_client, third).json["waitMinutes"] == expected_minutes


def test_estimate_uses_the_latest_twenty_consultations(desk_client, doctor):
    create_consultations(doctor, [40] * 21, "2027-01-09")
    create_consultations(doctor, [5] * 11, "2027-01-10")
    _, second = create_queue(doctor, 2)

    assert get_estimate(desk_client, second).json["waitMinutes"] == 5


def test_estimate_ignores_other_doctors(desk_client, clinic, doctor):
    other_doctor = create_doctor(clinic)
    create_consultations(other_doctor, [5] * 5)
    create_queue(other_doctor, 3)
    _, second = create_queue(doctor, 2)

    assert get_estimate(desk_client, second).json == {"aheadCount": 1, "waitMinutes": 15}


def test_estimate_requires_a_waiting_patient(desk_client, doctor):
    assert get_estimate(desk_client, create_appointment(doctor)).status_code == 409
