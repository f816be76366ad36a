import pytest

from baari.slots.models import Slot
from tests.appointments.actions import post_action
from tests.support.clients import run_concurrently
from tests.support.factories import (
    create_appointment,
    create_clinic,
    create_doctor,
    create_slot,
    parse_ist,
    reload_entity,
)

TOMORROW = "2027-01-12"
PAID_ONLINE = {"payment_state": "paid_online", "unrefunded_payment_count": 1}


def get_slot_state(slot_id):
    return reload_entity(Slot(id=slot_id)).state


def post_reschedule(client, appointment, slot, **body):
    return post_action(client, appointment, "reschedule", slotId=slot.id, **body)


@pytest.mark.parametrize("status", ["booked", "checked_in"])
def test_cancel_applies_to_a_pending_appointment(desk_client, doctor, status):
    appointment = create_appointment(doctor, status=status)

    assert post_action(desk_client, appointment, "cancel").json["status"] == "cancelled"


@pytest.mark.parametrize("action", ["cancel", "reschedule"])
@pytest.mark.parametrize("status", ["in_consultation", "done", "no_show", "cancelled"])
def test_other_status_is_refused_with_the_current_state(desk_client, doctor, action, status):
    appointment = create_appointment(doctor, status=status)

    response = post_action(desk_client, appointment, action, slotId=create_slot(doctor).id)

    assert (response.status_code, response.json["currentAppointment"]["status"]) == (409, status)


@pytest.mark.parametrize("action", ["cancel", "reschedule"])
@pytest.mark.parametrize(
    ("body", "expected_state"), [({}, "open"), ({"shouldBlockSlot": True}, "blocked")]
)
def test_released_slot_state(desk_client, doctor, action, body, expected_state):
    appointment = create_appointment(doctor)

    post_action(desk_client, appointment, action, slotId=create_slot(doctor).id, **body)

    assert get_slot_state(appointment.slot_id) == expected_state


@pytest.mark.parametrize("action", ["cancel", "reschedule"])
def test_appointment_that_left_the_expected_slot_is_refused(desk_client, doctor, action):
    appointment = create_appointment(doctor)
    post_reschedule(desk_client, appointment, create_slot(doctor))

    response = post_action(
        desk_client,
        appointment,
        action,
        slotId=create_slot(doctor).id,
        expectedSlotId=appointment.slot_id,
    )

    assert (response.status_code, response.json["code"]) == (409, "appointment_moved")


def test_paid_cancellation_is_due_a_refund(desk_client, doctor):
    appointment = create_appointment(doctor, **PAID_ONLINE)

    assert post_action(desk_client, appointment, "cancel").json["isRefundDue"] is True


def test_reschedule_books_the_new_slot(desk_client, doctor):
    appointment = create_appointment(doctor)
    slot = create_slot(doctor)

    post_reschedule(desk_client, appointment, slot)

    assert get_slot_state(slot.id) == "booked"


def test_reschedule_keeps_the_payment(desk_client, doctor):
    appointment = create_appointment(doctor, **PAID_ONLINE)

    view = post_reschedule(desk_client, appointment, create_slot(doctor)).json

    assert (view["paymentState"], view["isRefundDue"]) == ("paid_online", False)


@pytest.mark.parametrize(
    ("is_same_doctor", "service_date", "expected_token"),
    [(True, "2027-01-11", 2), (True, TOMORROW, 1), (False, "2027-01-11", 1)],
)
def test_reschedule_takes_a_new_token_if_doctor_or_day_changes(
    desk_client, clinic, doctor, is_same_doctor, service_date, expected_token
):
    create_appointment(doctor)
    appointment = create_appointment(doctor)
    new_doctor = doctor if is_same_doctor else create_doctor(clinic)
    slot = create_slot(new_doctor, parse_ist("15:00", service_date))

    assert post_reschedule(desk_client, appointment, slot).json["token"] == expected_token


def test_reschedule_within_the_day_requeues_at_the_new_slot(desk_client, doctor):
    appointment = create_appointment(doctor, status="checked_in")
    create_appointment(doctor, status="checked_in")

    view = post_reschedule(desk_client, appointment, create_slot(doctor)).json

    assert (view["status"], view["queuePosition"]) == ("checked_in", 2)


def test_reschedule_to_another_day_clears_the_check_in(desk_client, doctor):
    appointment = create_appointment(doctor, status="checked_in")
    slot = create_slot(doctor, parse_ist("10:00", TOMORROW))

    view = post_reschedule(desk_client, appointment, slot).json

    assert (view["status"], view["checkedInAt"]) == ("booked", None)


@pytest.mark.parametrize(
    ("start_time", "state"), [("11:00", "blocked"), ("09:44:59", "open")], ids=["blocked", "over"]
)
def test_reschedule_to_an_unavailable_slot_is_refused(desk_client, doctor, start_time, state):
    appointment = create_appointment(doctor)
    slot = create_slot(doctor, parse_ist(start_time), state=state)

    assert post_reschedule(desk_client, appointment, slot).json["code"] == "slot_unavailable"


def test_reschedule_to_another_clinics_slot_returns_404(desk_client, doctor):
    slot = create_slot(create_doctor(create_clinic()))

    assert post_reschedule(desk_client, create_appointment(doctor), slot).status_code == 404


def test_failed_reschedule_keeps_the_old_slot_booked(desk_client, doctor):
    appointment = create_appointment(doctor)
    taken_slot = Slot(id=create_appointment(doctor).slot_id)

    response = post_reschedule(desk_client, appointment, taken_slot, shouldBlockSlot=True)

    assert (response.json["code"], get_slot_state(appointment.slot_id)) == ("slot_taken", "booked")


def test_repeated_reschedule_keeps_the_new_slot_booked(desk_client, doctor):
    appointment = create_appointment(doctor)
    slot = create_slot(doctor)
    body = {"shouldBlockSlot": True, "expectedSlotId": appointment.slot_id}
    post_reschedule(desk_client, appointment, slot, **body)

    response = post_reschedule(desk_client, appointment, slot, **body)

    assert (response.status_code, get_slot_state(slot.id)) == (200, "booked")


def test_concurrent_reschedules_to_one_slot_admit_one(desk_client, doctor):
    appointments = [create_appointment(doctor) for _ in range(4)]
    slot = create_slot(doctor)

    responses = run_concurrently(
        lambda appointment: post_reschedule(desk_client, appointment, slot), appointments
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
