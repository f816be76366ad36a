import pytest

from tests.audit.factories import create_audit_entry
from tests.billing.actions import list_ledger
from tests.billing.factories import create_payment
from tests.slots.factories import read_slot_states
from tests.staff.factories import accept_invitation, invite_colleague
from tests.support.accounts import WRONG_CODE
from tests.support.clients import create_member_client, generate_code, run_concurrently
from tests.support.environment import execute_sql
from tests.support.factories import (
    PASSWORD,
    create_appointment,
    create_clinic,
    create_doctor,
    create_member,
    create_slot,
    reload_entity,
)


def delete_account(client, **overrides):
    body = {"password": PASSWORD, "code": generate_code()}
    return client.post("/me/deletion", json=body | overrides)


@pytest.fixture
def member(clinic):
    return create_member(clinic, "doctor")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"password": "wrong password"}, "incorrect_password"),
        ({"code": WRONG_CODE}, "invalid_code"),
    ],
)
def test_deletion_needs_the_password_and_a_code(desk_client, overrides, expected_code):
    assert delete_account(desk_client, **overrides).json["code"] == expected_code


def test_deletion_erases_the_credentials_and_the_email(member):
    delete_account(create_member_client(member))

    assert execute_sql("SELECT id FROM user_account WHERE id = %s", [member.user_id]) == []
    assert reload_entity(member).email is None


def test_deletion_ends_the_session(desk_client):
    delete_account(desk_client)

    assert desk_client.get("/me").status_code == 401


def test_deletion_keeps_audit_entries(member, patient):
    create_audit_entry(member, patient)

    delete_account(create_member_client(member))

    assert execute_sql(
        "SELECT name, user_id FROM audit_entry JOIN staff_member ON staff_member.id = staff_id"
        " WHERE staff_id = %s",
        [member.id],
    ) == [("Neha Patil", None)]


def test_deletion_keeps_ledger_rows(admin_client, clinic, appointment):
    collector = create_member(clinic, "frontdesk", name="Sunita Pawar")
    create_payment(appointment, staff_id=collector.id)

    delete_account(create_member_client(collector))

    assert [row["staffName"] for row in list_ledger(admin_client)["items"]] == ["Sunita Pawar"]


def test_deletion_unlinks_the_doctor(clinic, member):
    doctor = create_doctor(clinic, staff_id=member.id)

    delete_account(create_member_client(member))

    assert reload_entity(doctor).staff_id is None


def test_deleted_member_cannot_be_reactivated(admin_client, member):
    delete_account(create_member_client(member))

    assert admin_client.post(f"/staff/{member.id}/reactivate").status_code == 404


def test_preview_identifies_the_last_admin(admin_client, desk_client):
    assert admin_client.get("/me/deletion").json == {"isLastAdmin": True}
    assert desk_client.get("/me/deletion").json == {"isLastAdmin": False}


def test_last_admin_is_refused_without_consent(admin_client):
    response = delete_account(admin_client)

    assert (response.status_code, response.json["code"]) == (409, "last_admin")


def test_two_admins_deleting_concurrently_leave_one(clinic):
    clients = [create_member_client(create_member(clinic, "admin")) for _ in range(2)]

    responses = run_concurrently(delete_account, clients)

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_clinic_with_another_admin_stays_open(admin_client, clinic):
    create_member(clinic, "admin")

    delete_account(admin_client, shouldCloseClinic=True)

    assert reload_entity(clinic).status == "draft"


class TestLastAdminWithConsent:
    def test_clinic_is_suspended(self, admin_client, clinic):
        delete_account(admin_client, shouldCloseClinic=True)

        assert reload_entity(clinic).status == "suspended"

    def test_staff_are_deactivated(self, admin_client, member):
        delete_account(admin_client, shouldCloseClinic=True)

        assert reload_entity(member).active is False

    def test_only_open_slots_are_blocked(self, admin_client, doctor):
        create_slot(doctor)
        create_appointment(doctor)

        delete_account(admin_client, shouldCloseClinic=True)

        assert read_slot_states(doctor) == ["blocked", "booked"]

    def test_invitations_are_revoked(self, admin_client):
        code = invite_colleague(admin_client)

        delete_account(admin_client, shouldCloseClinic=True)

        assert accept_invitation(code).json["code"] == "invalid_email_code"

    def test_other_clinic_is_unaffected(self, admin_client):
        other_clinic = create_clinic()
        other_member = create_member(other_clinic)
        other_slot = create_slot(create_doctor(other_clinic))

        delete_account(admin_client, shouldCloseClinic=True)

        assert reload_entity(other_member).active is True
        assert reload_entity(other_slot).state == "open"
