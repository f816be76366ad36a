from contextlib import contextmanager

import pytest
from sqlalchemy import Engine, event

from tests.audit.factories import list_audit_actions
from tests.billing.factories import create_payment, create_refund
from tests.patient_records.factories import open_record
from tests.recalls.factories import create_recall
from tests.reports.factories import create_report
from tests.support.clients import create_member_client, create_role_client
from tests.support.environment import execute_sql
from tests.support.factories import (
    create_appointment,
    create_doctor,
    create_member,
    create_patient,
    parse_ist,
)


@pytest.fixture
def failing_audit_commit():
    """The INSERT succeeds and the COMMIT fails, which is the latest that a write can fail."""
    execute_sql(
        "CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON audit_entry INITIALLY DEFERRED "
        "FOR EACH ROW EXECUTE FUNCTION refuse_modification()"
    )
    yield
    execute_sql("DROP TRIGGER fail_commit ON audit_entry")


@contextmanager
def record_statements():
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement, named=True)
    yield statements
    event.remove(Engine, "before_cursor_execute", append_statement)


def count_open_statements(client, patient):
    with record_statements() as statements:
        assert open_record(client, patient.id).status_code == 200
    return len(statements)


def test_record_holds_the_identity(desk_client, patient):
    assert open_record(desk_client, patient.id).json == {
        "id": str(patient.id),
        "name": "Asha Kulkarni",
        "phone": "+919822012345",
        "birthYear": 1975,
        "sex": "f",
        "visits": [],
        "recalls": [],
    }


def test_two_opens_write_two_entries(desk_client, patient):
    open_record(desk_client, patient.id)
    open_record(desk_client, patient.id)

    assert list_audit_actions(patient.id) == ["view", "view"]


@pytest.mark.parametrize("action", ["open", "phone"])
@pytest.mark.usefixtures("failing_audit_commit")
def test_failed_audit_write_returns_no_patient_data(desk_client, patient, action):
    response = desk_client.post(f"/patients/{patient.id}/{action}")

    assert response.status_code == 500
    assert set(response.json) == {"code", "message"}


def test_visits_are_newest_first_with_their_reports(desk_client, doctor, patient):
    earlier = create_appointment(doctor, parse_ist("09:00", "2026-12-14"), patient, "done")
    later = create_appointment(doctor, parse_ist("11:00"), patient)
    create_report(earlier, caption="Left wrist")

    visits = open_record(desk_client, patient.id).json["visits"]

    assert [
        (visit["appointment"]["id"], [report["caption"] for report in visit["reports"]])
        for visit in visits
    ] == [(str(later.id), []), (str(earlier.id), ["Left wrist"])]


def test_visit_shows_payments_less_refunds(desk_client, doctor, patient):
    appointment = create_appointment(doctor, patient=patient, status="done")
    create_refund(create_payment(appointment, base_paise=80000))
    create_payment(appointment, base_paise=50000)

    (visit,) = open_record(desk_client, patient.id).json["visits"]

    assert visit["paidPaise"] == 59000


def test_record_holds_open_recalls_of_any_date(desk_client, doctor, patient):
    create_recall(doctor, "2027-04-11", patient)
    create_recall(doctor, "2027-01-12", patient, status="dismissed")

    recalls = open_record(desk_client, patient.id).json["recalls"]

    assert [recall["dueOn"] for recall in recalls] == ["2027-04-11"]


def test_colleague_visit_is_read_only_for_a_doctor(clinic, doctor, patient):
    member = create_member(clinic, "doctor")
    create_appointment(create_doctor(clinic, staff_id=member.id), parse_ist("11:00"), patient)
    create_appointment(doctor, parse_ist("10:00"), patient)

    visits = open_record(create_member_client(member), patient.id).json["visits"]

    assert [visit["isReadOnly"] for visit in visits] == [False, True]


@pytest.mark.parametrize("action", ["open", "phone"])
def test_doctor_gets_404_for_a_colleague_patient(clinic, doctor, patient, action):
    create_appointment(doctor, patient=patient)

    response = create_role_client(clinic, "doctor").post(f"/patients/{patient.id}/{action}")

    assert response.status_code == 404


def test_200_visits_take_as_many_statements_as_one(clinic, desk_client, doctor, patient):
    create_report(create_appointment(doctor, patient=patient, status="done"))
    frequent_patient = create_patient(clinic)
    for _ in range(200):
        create_report(create_appointment(doctor, patient=frequent_patient, status="done"))

    assert count_open_statements(desk_client, patient) == 6
    assert count_open_statements(desk_client, frequent_patient) == 6
