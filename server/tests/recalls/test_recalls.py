import pytest

from tests.recalls.factories import build_recall_body, create_recall
from tests.support.clients import create_member_client, create_role_client
from tests.support.factories import (
    create_appointment,
    create_clinic,
    create_doctor,
    create_member,
    reload_entity,
)


def list_field(client, field):
    return [item[field] for item in client.get("/recalls").json["items"]]


def set_status(client, recall, status, expected_status="due"):
    body = {"status": status, "expectedStatus": expected_status}
    return client.patch(f"/recalls/{recall.id}", json=body)


def test_new_recall_is_due(admin_client, doctor, patient):
    body = build_recall_body(doctor, patient, note="After 5 pm")

    recall = admin_client.post("/recalls", json=body).json

    assert (recall["status"], recall["dueOn"], recall["note"]) == (
        "due",
        "2027-01-18",
        "After 5 pm",
    )


def test_repeated_request_creates_one_recall(admin_client, doctor, patient):
    body = build_recall_body(doctor, patient)

    admin_client.post("/recalls", json=body)
    admin_client.post("/recalls", json=body)

    assert list_field(admin_client, "id") == [str(body["id"])]


@pytest.mark.parametrize(("due_on", "expected_status"), [("2027-01-10", 422), ("2027-01-11", 201)])
def test_due_date_is_today_or_later(admin_client, doctor, patient, due_on, expected_status):
    response = admin_client.post("/recalls", json=build_recall_body(doctor, patient, dueOn=due_on))

    assert response.status_code == expected_status


def test_list_runs_from_overdue_to_seven_days_ahead(desk_client, doctor):
    for due_on in ("2027-01-19", "2027-01-18", "2026-11-02", "2027-01-11"):
        create_recall(doctor, due_on)

    assert list_field(desk_client, "dueOn") == ["2026-11-02", "2027-01-11", "2027-01-18"]


@pytest.mark.parametrize(
    ("status", "expected_statuses"), [("called", ["called"]), ("booked", []), ("dismissed", [])]
)
def test_only_called_stays_on_the_list(desk_client, doctor, status, expected_statuses):
    set_status(desk_client, create_recall(doctor), status)

    assert list_field(desk_client, "status") == expected_statuses


def test_dismissal_can_be_undone(desk_client, doctor):
    recall = create_recall(doctor, status="dismissed")

    set_status(desk_client, recall, "due", expected_status="dismissed")

    assert list_field(desk_client, "status") == ["due"]


def test_stale_device_cannot_reopen_a_booked_recall(desk_client, doctor):
    recall = create_recall(doctor, status="booked")

    assert set_status(desk_client, recall, "called").json["code"] == "recall_changed"
    assert reload_entity(recall).status == "booked"


def test_repeated_status_change_succeeds(desk_client, doctor):
    assert (
        set_status(desk_client, create_recall(doctor, status="called"), "called").status_code == 200
    )


def test_list_carries_no_phone_number(desk_client, doctor):
    create_recall(doctor)

    assert set(list_field(desk_client, "patient")[0]) == {"id", "name", "birthYear", "sex"}


def test_list_omits_other_clinics(desk_client):
    create_recall(create_doctor(create_clinic()))

    assert list_field(desk_client, "id") == []


class TestDoctorRole:
    @pytest.fixture
    def member(self, clinic):
        return create_member(clinic, "doctor")

    @pytest.fixture
    def own_doctor(self, clinic, member, patient):
        doctor = create_doctor(clinic, staff_id=member.id)
        create_appointment(doctor, patient=patient)
        return doctor

    def test_lists_only_own_recalls(self, member, own_doctor, doctor, patient):
        own_recall = create_recall(own_doctor, patient=patient)
        create_recall(doctor, patient=patient)

        assert list_field(create_member_client(member), "id") == [str(own_recall.id)]

    def test_creates_own_recall(self, member, own_doctor, patient):
        body = build_recall_body(own_doctor, patient)

        assert create_member_client(member).post("/recalls", json=body).status_code == 201

    @pytest.mark.usefixtures("own_doctor")
    def test_cannot_create_a_colleague_recall(self, member, doctor, patient):
        body = build_recall_body(doctor, patient)

        assert create_member_client(member).post("/recalls", json=body).status_code == 404

    def test_cannot_change_a_colleague_recall(self, clinic, doctor):
        client = create_role_client(clinic, "doctor")

        assert set_status(client, create_recall(doctor), "called").status_code == 404
