from datetime import datetime
from unittest.mock import ANY

import pytest

from tests.support.environment import execute_sql
from tests.support.factories import (
    create_appointment,
    create_clinic,
    create_doctor,
    create_slot,
    parse_ist,
)


def get_panels(client):
    return client.get("/waiting-room").json["doctors"]


def test_board_holds_only_tokens_and_initials(board_client, doctor):
    create_appointment(doctor, status="in_consultation")
    create_appointment(doctor, status="checked_in")

    assert board_client.get("/waiting-room").json == {
        "clinicName": "Sahyadri Family Clinic",
        "doctors": [
            {
                "id": str(doctor.id),
                "name": "Dr Anjali Rao",
                "specialty": "General Medicine",
                "currentPatient": {
                    "token": 1,
                    "initials": "A. K.",
                    "startedAt": ANY,
                },
                "waitingPatients": [{"token": 2, "initials": "A. K.", "startedAt": None}],
            }
        ],
    }


def test_current_patient_has_the_start_time(board_client, doctor):
    create_appointment(doctor, status="in_consultation")

    (panel,) = get_panels(board_client)

    assert datetime.fromisoformat(panel["currentPatient"]["startedAt"]) == parse_ist("10:00")


def test_waiting_patients_follow_the_queue_order(board_client, desk_client, doctor):
    first, _, _ = (create_appointment(doctor, status="checked_in") for _ in range(3))
    desk_client.post(f"/appointments/{first.id}/move-to-end")

    (panel,) = get_panels(board_client)

    assert [patient["token"] for patient in panel["waitingPatients"]] == [2, 3, 1]


@pytest.mark.parametrize("status", ["booked", "done", "no_show", "cancelled"])
def test_patient_outside_the_queue_is_omitted(board_client, doctor, status):
    create_appointment(doctor, status=status)

    (panel,) = get_panels(board_client)

    assert (panel["currentPatient"], panel["waitingPatients"]) == (None, [])


def test_consultation_left_open_yesterday_is_omitted(board_client, doctor):
    create_appointment(doctor, parse_ist("18:00", "2027-01-10"), status="in_consultation")
    create_slot(doctor, parse_ist("11:00"))

    assert get_panels(board_client)[0]["currentPatient"] is None


def test_doctor_without_slots_today_is_omitted(board_client, doctor):
    create_slot(doctor, parse_ist("10:00", "2027-01-12"))

    assert get_panels(board_client) == []


def test_doctor_with_only_blocked_slots_is_omitted(board_client, doctor):
    create_slot(doctor, state="blocked")

    assert get_panels(board_client) == []


def test_inactive_doctor_with_only_open_slots_is_omitted(board_client, clinic):
    create_slot(create_doctor(clinic, active=False))

    assert get_panels(board_client) == []


def test_inactive_doctor_with_a_waiting_patient_is_listed(board_client, doctor):
    create_appointment(doctor, status="checked_in")
    execute_sql("UPDATE doctor SET active = false WHERE id = %s", [doctor.id])

    assert len(get_panels(board_client)) == 1


def test_other_clinic_is_omitted(board_client):
    create_appointment(create_doctor(create_clinic()), status="checked_in")

    assert get_panels(board_client) == []
