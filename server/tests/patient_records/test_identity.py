import pytest

from tests.audit.factories import list_audit_actions
from tests.patient_records.factories import build_identity, open_record


@pytest.mark.parametrize("name", ["K. D'Souza", "Raju", "प्रिया"])
def test_name_is_saved_unchanged(desk_client, patient, name):
    desk_client.put(f"/patients/{patient.id}", json=build_identity(name=name))

    assert open_record(desk_client, patient.id).json["name"] == name


def test_patient_is_found_by_the_new_number(desk_client, patient):
    desk_client.put(f"/patients/{patient.id}", json=build_identity(phone="098220 54321"))

    items = desk_client.post("/patients/search", json={"phone": "9822054321"}).json["items"]

    assert [item["id"] for item in items] == [str(patient.id)]


def test_edit_writes_an_edit_entry(desk_client, patient):
    desk_client.put(f"/patients/{patient.id}", json=build_identity(birthYear=1976))

    assert list_audit_actions(patient.id) == ["edit"]


def test_future_birth_year_is_refused(desk_client, patient):
    response = desk_client.put(f"/patients/{patient.id}", json=build_identity(birthYear=2028))

    assert list(response.json["fieldErrors"]) == ["birthYear"]


def test_call_returns_the_number(desk_client, patient):
    assert desk_client.post(f"/patients/{patient.id}/phone").json == {"phone": "+919822012345"}


def test_call_writes_a_view_entry(desk_client, patient):
    desk_client.post(f"/patients/{patient.id}/phone")

    assert list_audit_actions(patient.id) == ["view"]
