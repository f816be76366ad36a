from functools import partial

import pytest

from tests.appointments.actions import post_action
from tests.support.clients import create_role_client, run_concurrently
from tests.support.factories import create_appointment, create_doctor, parse_ist, reload_entity


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("booked", "check-in", "checked_in"),
        ("checked_in", "start", "in_consultation"),
        ("in_consultation", "end", "done"),
        ("booked", "no-show", "no_show"),
        ("checked_in", "no-show", "no_show"),
    ],
)
def test_allowed_transition(desk_client, doctor, status, action, expected_status):
    appointment = create_appointment(doctor, parse_ist("09:00"), status=status)

    assert post_action(desk_client, appointment, action).json["status"] == expected_status


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("booked", "start"),
        ("booked", "end"),
        ("booked", "undo"),
        ("checked_in", "check-in"),
        ("checked_in", "end"),
        ("in_consultation", "no-show"),
        ("done", "start"),
        ("done", "no-show"),
        ("no_show", "check-in"),
        ("cancelled", "check-in"),
    ],
)
def test_refused_transition_returns_the_current_state(admin_client, doctor, status, action):
    appointment = create_appointment(doctor, parse_ist("09:00"), status=status)

    response = post_action(admin_client, appointment, action)

    assert (response.status_code, response.json["currentAppointment"]["status"]) == (409, status)


def test_check_in_for_tomorrow_is_refused(desk_client, doctor):
    appointment = create_appointment(doctor, parse_ist("10:00", "2027-01-12"))

    assert post_action(desk_client, appointment, "check-in").status_code == 409


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(0, 409), (1, 200)])
def test_no_show_needs_the_slot_start(desk_client, doctor, clock, elapsed_seconds, expected_status):
    appointment = create_appointment(doctor, parse_ist("10:00"))
    clock.shift(elapsed_seconds)

    assert post_action(desk_client, appointment, "no-show").status_code == expected_status


def test_doctor_cannot_start_a_colleagues_appointment(clinic, doctor):
    appointment = create_appointment(doctor, status="checked_in")

    response = post_action(create_role_client(clinic, "doctor"), appointment, "start")

    assert response.status_code == 404


def test_start_names_the_doctors_current_consultation(desk_client, doctor):
    current = create_appointment(doctor, status="in_consultation")

    error = post_action(desk_client, create_appointment(doctor, status="checked_in"), "start").json

    assert (error["code"], error["currentAppointment"]["id"]) == ("doctor_busy", str(current.id))


@pytest.mark.parametrize("date", ["2027-01-11", "2027-01-10"])
def test_start_ends_the_named_consultation(desk_client, doctor, date):
    current = create_appointment(doctor, parse_ist("09:00", date), status="in_consultation")
    waiting = create_appointment(doctor, parse_ist("10:00"), status="checked_in")

    post_action(desk_client, waiting, "start", endAppointmentId=current.id)

    statuses = (reload_entity(current).status, reload_entity(waiting).status)
    assert statuses == ("done", "in_consultation")


def test_start_is_refused_when_another_consultation_replaced_the_named_one(desk_client, doctor):
    named = create_appointment(doctor, status="done")
    create_appointment(doctor, status="in_consultation")
    waiting = create_appointment(doctor, status="checked_in")

    response = post_action(desk_client, waiting, "start", endAppointmentId=named.id)

    assert response.json["code"] == "doctor_busy"


def test_start_does_not_end_another_doctors_consultation(desk_client, clinic, doctor):
    other = create_appointment(create_doctor(clinic), status="in_consultation")
    waiting = create_appointment(doctor, status="checked_in")

    post_action(desk_client, waiting, "start", endAppointmentId=other.id)

    assert reload_entity(other).status == "in_consultation"


def test_one_of_concurrent_starts_succeeds(desk_client, doctor):
    waiting = [create_appointment(doctor, status="checked_in") for _ in range(5)]

    responses = run_concurrently(lambda item: post_action(desk_client, item, "start"), waiting)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("status", "action"),
    [("booked", "no-show"), ("checked_in", "no-show"), ("in_consultation", "end")],
)
def test_undo_restores_the_previous_status(admin_client, doctor, status, action):
    appointment = create_appointment(doctor, parse_ist("09:00"), status=status)
    post_action(admin_client, appointment, action)

    assert post_action(admin_client, appointment, "undo").json["status"] == status


def test_undo_returns_to_the_queue_when_the_doctor_is_busy(admin_client, doctor):
    appointment = create_appointment(doctor, status="in_consultation")
    post_action(admin_client, appointment, "end")
    create_appointment(doctor, status="in_consultation")

    assert post_action(admin_client, appointment, "undo").json["status"] == "checked_in"


def test_undo_keeps_the_payment(admin_client, doctor):
    appointment = create_appointment(doctor, status="in_consultation", payment_state="paid_counter")
    post_action(admin_client, appointment, "end")

    assert post_action(admin_client, appointment, "undo").json["paymentState"] == "paid_counter"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(86_400, 200), (86_401, 409)])
def test_undo_lasts_24_hours(admin_client, clinic, doctor, clock, elapsed_seconds, expected_status):
    appointment = create_appointment(doctor, status="in_consultation")
    post_action(admin_client, appointment, "end")
    clock.shift(elapsed_seconds)

    response = post_action(create_role_client(clinic, "admin"), appointment, "undo")

    assert response.status_code == expected_status


@pytest.mark.parametrize("action", ["check-in", "no-show"])
def test_action_that_is_too_early_leaves_the_appointment_booked(desk_client, doctor, action):
    appointment = create_appointment(doctor, parse_ist("10:00", "2027-01-12"))

    post_action(desk_client, appointment, action)

    assert reload_entity(appointment).status == "booked"


@pytest.mark.parametrize(
    ("status", "action"),
    [("booked", "check-in"), ("checked_in", "start"), ("checked_in", "no-show")],
)
def test_response_equals_the_saved_appointment(desk_client, doctor, status, action):
    create_appointment(doctor, parse_ist("09:00"), status="checked_in")
    appointment = create_appointment(doctor, parse_ist("09:30"), status=status)

    response = post_action(desk_client, appointment, action)

    assert response.json == desk_client.get(f"/appointments/{appointment.id}").json


def test_one_of_concurrent_check_ins_succeeds(desk_client, appointment):
    responses = run_concurrently(partial(post_action, desk_client, appointment), ["check-in"] * 5)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
