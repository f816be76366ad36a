from datetime import datetime

import pytest

from tests.slots.factories import (
    NEXT_MONDAY,
    apply_bulk_action,
    preview_bulk_action,
    read_slot_starts,
    read_slot_states,
)
from tests.support.clients import run_concurrently
from tests.support.factories import (
    TODAY,
    create_appointment,
    create_clinic,
    create_doctor,
    create_slot,
    parse_ist,
)


def test_publish_never_runs_past_the_end_time(admin_client, doctor):
    apply_bulk_action(admin_client, doctor, slotDurationMinutes=25)

    assert read_slot_starts(doctor) == ["09:00", "09:25"]


def test_publish_covers_only_the_selected_ist_weekdays(admin_client, doctor):
    apply_bulk_action(
        admin_client,
        doctor,
        endDate="2027-01-25",
        weekdays=[1, 7],
        startTime="00:00",
        endTime="00:15",
    )

    assert read_slot_starts(doctor, "%a %d") == ["Mon 18", "Sun 24", "Mon 25"]


def test_publish_omits_slots_that_are_over(admin_client, doctor):
    apply_bulk_action(admin_client, doctor, startDate=TODAY, endDate=TODAY, endTime="10:30")

    assert read_slot_starts(doctor) == ["10:00", "10:15"]


def test_publish_with_no_matching_weekday_creates_nothing(admin_client, doctor):
    assert apply_bulk_action(admin_client, doctor, weekdays=[2]).json["slotCount"] == 0


def test_publish_counts_each_doctor_once(admin_client, clinic, doctor):
    doctor_ids = [doctor.id, create_doctor(clinic).id, doctor.id]

    assert apply_bulk_action(admin_client, doctor, doctorIds=doctor_ids).json["slotCount"] == 8


def test_preview_counts_slots_without_creating_them(admin_client, doctor):
    result = preview_bulk_action(admin_client, doctor).json

    assert (result["slotCount"], read_slot_starts(doctor)) == (4, [])


def test_publishing_twice_creates_nothing(admin_client, doctor):
    apply_bulk_action(admin_client, doctor)

    result = apply_bulk_action(admin_client, doctor).json

    assert (result["slotCount"], result["existingCount"], result["rejectedCount"]) == (0, 4, 0)


def test_publish_keeps_blocked_and_booked_slots(admin_client, doctor):
    create_slot(doctor, parse_ist("09:00", NEXT_MONDAY), state="blocked")
    create_appointment(doctor, parse_ist("09:15", NEXT_MONDAY))

    apply_bulk_action(admin_client, doctor)

    assert read_slot_states(doctor) == ["blocked", "booked", "open", "open"]


def test_preview_counts_identical_slots_that_stay_blocked(admin_client, doctor):
    create_slot(doctor, parse_ist("09:00", NEXT_MONDAY), state="blocked")

    assert preview_bulk_action(admin_client, doctor).json["existingBlockedCount"] == 1


@pytest.mark.parametrize(
    ("existing_start", "duration_minutes", "expected_starts"),
    [
        pytest.param("08:45", 15, [], id="ends at the first start"),
        pytest.param("10:00", 15, [], id="starts at the last end"),
        pytest.param("08:50", 15, ["09:00"], id="crosses the first start"),
        pytest.param("09:20", 5, ["09:15"], id="inside one"),
        pytest.param("09:15", 30, ["09:15", "09:30"], id="same start, longer"),
    ],
)
def test_publish_lists_overlapping_slots_as_rejected(
    admin_client, doctor, existing_start, duration_minutes, expected_starts
):
    create_slot(doctor, parse_ist(existing_start, NEXT_MONDAY), duration_minutes)

    rejected_slots = apply_bulk_action(admin_client, doctor).json["rejectedSlots"]

    assert [datetime.fromisoformat(slot["startsAt"]) for slot in rejected_slots] == [
        parse_ist(start, NEXT_MONDAY) for start in expected_starts
    ]


def test_preview_lists_at_most_100_rejected_slots(admin_client, doctor):
    apply_bulk_action(admin_client, doctor, endTime="19:00", slotDurationMinutes=60)

    result = preview_bulk_action(admin_client, doctor, endTime="19:00", slotDurationMinutes=5).json

    assert (result["rejectedCount"], len(result["rejectedSlots"])) == (120, 100)


def test_publish_accepts_90_days(admin_client, doctor):
    response = apply_bulk_action(admin_client, doctor, startDate="2027-04-01", endDate="2027-06-29")

    assert response.json["slotCount"] == 360


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"startDate": "2027-04-01", "endDate": "2027-06-30"}, "endDate"),
        ({"endDate": "2027-01-17"}, "endDate"),
        ({"startDate": "2027-02-30"}, "startDate"),
        ({"startTime": "18:00", "endTime": "09:00"}, "endTime"),
        ({"endTime": "09:00"}, "endTime"),
        ({"startTime": "09:00Z"}, "startTime"),
        ({"startTime": "09:00:30"}, "startTime"),
        ({"slotDurationMinutes": 4}, "slotDurationMinutes"),
        ({"slotDurationMinutes": 61}, "slotDurationMinutes"),
        ({"endTime": "09:10"}, "slotDurationMinutes"),
        ({"weekdays": []}, "weekdays"),
        ({"weekdays": [0]}, "weekdays.0"),
        ({"doctorIds": []}, "doctorIds"),
    ],
)
def test_publish_names_the_invalid_field(admin_client, doctor, overrides, expected_field):
    response = apply_bulk_action(admin_client, doctor, **overrides)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [expected_field])


def test_publish_refuses_more_than_100000_slots(admin_client, clinic, doctor):
    response = apply_bulk_action(
        admin_client,
        doctor,
        doctorIds=[create_doctor(clinic).id for _ in range(4)],
        endDate="2027-04-17",
        startTime="00:00",
        endTime="23:55",
        slotDurationMinutes=5,
    )

    assert response.json["code"] == "too_many_slots"


def test_publish_applies_nothing_when_one_doctor_is_inactive(admin_client, clinic, doctor):
    doctor_ids = [doctor.id, create_doctor(clinic, active=False).id]

    response = apply_bulk_action(admin_client, doctor, doctorIds=doctor_ids)

    assert (response.json["code"], read_slot_starts(doctor)) == ("doctor_inactive", [])


def test_publish_applies_nothing_when_one_doctor_is_of_another_clinic(admin_client, doctor):
    doctor_ids = [doctor.id, create_doctor(create_clinic()).id]

    response = apply_bulk_action(admin_client, doctor, doctorIds=doctor_ids)

    assert (response.status_code, read_slot_starts(doctor)) == (404, [])


def test_concurrent_publishes_create_each_slot_once(admin_client, clinic, doctor):
    doctor_ids = [doctor.id, create_doctor(clinic).id]

    responses = run_concurrently(
        lambda ids: apply_bulk_action(admin_client, doctor, doctorIds=ids),
        [doctor_ids, doctor_ids[::-1]] * 2,
    )

    assert sorted(response.json["slotCount"] for response in responses) == [0, 0, 0, 8]
