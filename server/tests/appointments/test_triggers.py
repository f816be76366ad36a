"""The rules that hold for a writer that uses plain SQL."""

from datetime import date

import pytest
from psycopg.errors import ForeignKeyViolation, GeneratedAlways, RestrictViolation, UniqueViolation

from tests.appointments.actions import set_status_by_sql
from tests.slots.factories import read_slot_states
from tests.support.environment import execute_sql
from tests.support.factories import (
    create_appointment,
    create_clinic,
    create_doctor,
    create_patient,
    create_slot,
    parse_ist,
    reload_entity,
)


def insert_appointment(slot_id, patient_id):
    statement = "INSERT INTO appointment (slot_id, patient_id) VALUES (%s, %s) RETURNING token"
    return execute_sql(statement, [slot_id, patient_id])[0][0]


def test_insert_gets_the_next_token(doctor):
    first = create_appointment(doctor)

    assert insert_appointment(create_slot(doctor).id, first.patient_id) == 2


def test_insert_books_the_slot(clinic, doctor):
    slot = create_slot(doctor)

    insert_appointment(slot.id, create_patient(clinic).id)

    assert reload_entity(slot).state == "booked"


def test_insert_into_a_booked_slot_fails(doctor):
    first = create_appointment(doctor)

    with pytest.raises(UniqueViolation):
        insert_appointment(first.slot_id, first.patient_id)


def test_insert_for_a_patient_of_another_clinic_fails(doctor):
    with pytest.raises(ForeignKeyViolation):
        insert_appointment(create_slot(doctor).id, create_patient(create_clinic()).id)


def test_cancelled_token_is_not_reused_when_its_slot_is_rebooked(doctor):
    first = create_appointment(doctor)
    set_status_by_sql(first, "cancelled")

    assert insert_appointment(first.slot_id, first.patient_id) == 2


def test_tokens_count_per_doctor(clinic, doctor):
    create_appointment(doctor)

    assert create_appointment(create_doctor(clinic)).token == 1


def test_tokens_restart_at_ist_midnight(doctor):
    create_appointment(doctor, parse_ist("23:45"))

    assert create_appointment(doctor, parse_ist("00:00", "2027-01-12")).token == 1


def test_second_consultation_of_a_doctor_fails(doctor):
    create_appointment(doctor, status="in_consultation")
    second = create_appointment(doctor)

    with pytest.raises(UniqueViolation):
        set_status_by_sql(second, "in_consultation")


def test_token_after_a_cancelled_20_is_21(doctor):
    appointments = [create_appointment(doctor) for _ in range(20)]
    set_status_by_sql(appointments[-1], "cancelled")

    assert create_appointment(doctor).token == 21


def test_check_in_without_times_joins_the_end_of_the_queue(desk_client, doctor):
    long_ago = parse_ist("09:00", "2020-01-06")
    create_appointment(doctor, long_ago, status="checked_in", queued_at=long_ago)
    appointment = create_appointment(doctor)

    set_status_by_sql(appointment, "checked_in")

    assert desk_client.get(f"/appointments/{appointment.id}").json["queuePosition"] == 2


@pytest.mark.parametrize(
    ("status", "column"),
    [("checked_in", "checked_in_at"), ("in_consultation", "started_at"), ("done", "ended_at")],
)
def test_status_without_its_time_gets_the_transaction_time(appointment, status, column):
    statement = f"UPDATE appointment SET status = %s WHERE id = %s RETURNING {column} = now()"

    assert execute_sql(statement, [status, appointment.id]) == [(True,)]


@pytest.mark.parametrize(
    "assignment",
    [
        "token = 7",
        "service_date = service_date + 1",
        "starts_at = starts_at + interval '1 hour'",
        "doctor_id = gen_random_uuid()",
        "clinic_id = gen_random_uuid()",
    ],
)
def test_update_of_a_derived_column_fails(appointment, assignment):
    with pytest.raises(GeneratedAlways):
        execute_sql(f"UPDATE appointment SET {assignment} WHERE id = %s", [appointment.id])


def test_reschedule_may_repeat_the_unchanged_derived_columns(doctor, appointment):
    slot = create_slot(doctor, parse_ist("10:00", "2027-01-12"))

    rows = execute_sql(
        "UPDATE appointment SET slot_id = %s, token = token, service_date = service_date"
        " WHERE id = %s RETURNING service_date",
        [slot.id, appointment.id],
    )

    assert rows == [(date(2027, 1, 12),)]


def test_delete_reopens_the_slot(doctor, appointment):
    execute_sql("DELETE FROM appointment WHERE id = %s", [appointment.id])

    assert read_slot_states(doctor) == ["open"]


def test_delete_of_a_cancelled_appointment_keeps_the_rebooked_slot(doctor, appointment):
    set_status_by_sql(appointment, "cancelled")
    insert_appointment(appointment.slot_id, appointment.patient_id)

    execute_sql("DELETE FROM appointment WHERE id = %s", [appointment.id])

    assert read_slot_states(doctor) == ["booked"]


def test_start_of_a_booked_slot_cannot_change(appointment):
    statement = "UPDATE slot SET starts_at = starts_at - interval '5 minutes' WHERE id = %s"

    with pytest.raises(RestrictViolation):
        execute_sql(statement, [appointment.slot_id])
