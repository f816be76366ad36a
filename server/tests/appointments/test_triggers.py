"""The rules that hold for a writer that uses plain SQL."""

import pytest
from psycopg.errors import ForeignKeyViolation, UniqueViolation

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


def cancel_appointment(appointment):
    execute_sql("UPDATE appointment SET status = 'cancelled' WHERE id = %s", [appointment.id])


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
    cancel_appointment(first)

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
        execute_sql("UPDATE appointment SET status = 'in_consultation' WHERE id = %s", [second.id])
