import pytest

from tests.slots.factories import (
    NEXT_MONDAY,
    apply_bulk_action,
    preview_bulk_action,
    read_slot_states,
)
from tests.support.factories import (
    TODAY,
    create_appointment,
    create_clinic,
    create_doctor,
    create_slot,
    parse_ist,
)

BLOCK_NEXT_WEEK = {"action": "block", "endDate": "2027-01-24", "weekdays": [1, 2, 3, 4, 5]}


@pytest.fixture
def appointments(doctor):
    """Three bookings on weekdays of next week, followed by an open slot on Friday."""
    bookings = [
        create_appointment(doctor, parse_ist("09:00", date))
        for date in ("2027-01-18", "2027-01-19", "2027-01-20")
    ]
    create_slot(doctor, parse_ist("09:00", "2027-01-22"))
    return bookings


def test_block_preview_lists_booked_slots_as_conflicts(admin_client, doctor, appointments):
    result = preview_bulk_action(admin_client, doctor, **BLOCK_NEXT_WEEK).json

    assert [conflict["id"] for conflict in result["conflicts"]] == [
        str(appointment.id) for appointment in appointments
    ]


def test_block_preview_counts_open_slots_without_changing_them(admin_client, doctor, appointments):
    result = preview_bulk_action(admin_client, doctor, **BLOCK_NEXT_WEEK).json

    assert (result["slotCount"], read_slot_states(doctor)[-1]) == (1, "open")


def test_block_skips_booked_slots(admin_client, doctor, appointments):
    apply_bulk_action(admin_client, doctor, **BLOCK_NEXT_WEEK)

    assert read_slot_states(doctor) == ["booked", "booked", "booked", "blocked"]


def test_block_reports_a_booking_made_after_the_preview(admin_client, doctor, appointments):
    preview_bulk_action(admin_client, doctor, **BLOCK_NEXT_WEEK)
    create_appointment(doctor, parse_ist("09:00", "2027-01-21"))

    assert len(apply_bulk_action(admin_client, doctor, **BLOCK_NEXT_WEEK).json["conflicts"]) == 4


def test_cancelled_appointment_is_no_conflict(admin_client, doctor):
    create_appointment(doctor, parse_ist("09:00", NEXT_MONDAY), status="cancelled")

    assert preview_bulk_action(admin_client, doctor, action="block").json["conflicts"] == []


@pytest.mark.parametrize(
    ("date", "start", "expected_state"),
    [
        pytest.param(NEXT_MONDAY, "08:45", "open", id="ends at the start time"),
        pytest.param(NEXT_MONDAY, "08:50", "blocked", id="crosses the start time"),
        pytest.param(NEXT_MONDAY, "09:50", "blocked", id="crosses the end time"),
        pytest.param(NEXT_MONDAY, "10:00", "open", id="starts at the end time"),
        pytest.param("2027-01-23", "09:00", "open", id="another weekday"),
        pytest.param("2027-01-25", "09:00", "open", id="after the end date"),
    ],
)
def test_block_covers_slots_that_overlap_the_hours(
    admin_client, doctor, date, start, expected_state
):
    create_slot(doctor, parse_ist(start, date))

    apply_bulk_action(admin_client, doctor, **BLOCK_NEXT_WEEK)

    assert read_slot_states(doctor) == [expected_state]


def test_block_with_no_matching_weekday_changes_nothing(admin_client, doctor):
    create_slot(doctor, parse_ist("09:00", NEXT_MONDAY))

    apply_bulk_action(admin_client, doctor, action="block", weekdays=[2])

    assert read_slot_states(doctor) == ["open"]


def test_block_ignores_slots_that_are_over(admin_client, doctor):
    create_slot(doctor, parse_ist("09:45"))

    apply_bulk_action(admin_client, doctor, action="block", startDate=TODAY)

    assert read_slot_states(doctor) == ["open"]


def test_block_ignores_other_doctors(admin_client, clinic, doctor):
    colleague = create_doctor(clinic)
    create_slot(colleague, parse_ist("09:00", NEXT_MONDAY))

    apply_bulk_action(admin_client, doctor, action="block")

    assert read_slot_states(colleague) == ["open"]


@pytest.mark.parametrize("send_request", [preview_bulk_action, apply_bulk_action])
def test_block_returns_404_for_another_clinics_doctor(admin_client, send_request):
    doctor = create_doctor(create_clinic())

    assert send_request(admin_client, doctor, action="block").status_code == 404


def test_unblock_reopens_only_blocked_slots(admin_client, doctor):
    create_slot(doctor, parse_ist("09:00", NEXT_MONDAY), state="blocked")
    create_appointment(doctor)

    result = apply_bulk_action(admin_client, doctor, action="unblock").json

    assert (result["slotCount"], read_slot_states(doctor)) == (1, ["open", "booked"])


@pytest.mark.parametrize(
    ("state", "action", "expected_state"),
    [("open", "block", "blocked"), ("blocked", "block", "blocked"), ("blocked", "unblock", "open")],
)
def test_one_slot_changes_state(admin_client, doctor, state, action, expected_state):
    slot = create_slot(doctor, state=state)

    admin_client.post(f"/slots/{slot.id}/{action}")

    assert read_slot_states(doctor) == [expected_state]


@pytest.mark.parametrize("action", ["block", "unblock"])
def test_booked_slot_refuses_a_state_change(admin_client, doctor, action):
    appointment = create_appointment(doctor)

    response = admin_client.post(f"/slots/{appointment.slot_id}/{action}")

    assert response.json["code"] == "slot_booked"
