from datetime import timedelta

import pytest

from tests.staff.factories import accept_invitation, invite_colleague
from tests.support.accounts import (
    complete_enrolment,
    create_session_client,
    recover_account,
    sign_in,
)
from tests.support.clients import create_member_client, run_concurrently
from tests.support.environment import execute_sql
from tests.support.factories import create_clinic, create_member


@pytest.fixture
def admin(clinic):
    return create_member(clinic, "admin", name="Anil Rao")


@pytest.fixture
def admin_client(admin):
    return create_member_client(admin)


@pytest.fixture
def member(clinic):
    return create_member(clinic, "frontdesk")


def change_role(client, member, role="accounts"):
    return client.put(f"/staff/{member.id}/role", json={"role": role})


def deactivate_member(client, member):
    return client.post(f"/staff/{member.id}/deactivate")


def reset_authenticator(client, member):
    return client.post(f"/staff/{member.id}/reset-authenticator")


def test_list_holds_the_clinic_members_by_name(admin_client, member):
    create_member(create_clinic())

    items = admin_client.get("/staff").json["items"]

    assert [item["name"] for item in items] == ["Anil Rao", "Neha Patil"]


def test_list_marks_the_last_admin(admin_client, member):
    items = admin_client.get("/staff").json["items"]

    assert [item["isLastAdmin"] for item in items] == [True, False]


def test_role_change_applies_to_the_next_session(admin_client, member):
    change_role(admin_client, member, "accounts")

    assert create_member_client(member).get("/me").json["role"] == "accounts"


@pytest.mark.parametrize("action", [change_role, deactivate_member, reset_authenticator])
def test_action_revokes_the_member_sessions(admin_client, member, action):
    member_client = create_member_client(member)

    action(admin_client, member)

    assert member_client.get("/me").status_code == 401


def test_reactivated_member_can_sign_in(admin_client, member):
    deactivate_member(admin_client, member)

    admin_client.post(f"/staff/{member.id}/reactivate")

    assert sign_in(member.email).status_code == 200


@pytest.mark.parametrize("action", [change_role, deactivate_member])
class TestRemovingAnAdmin:
    def test_last_admin_is_refused(self, admin_client, admin, action):
        response = action(admin_client, admin)

        assert (response.status_code, response.json["code"]) == (409, "last_admin")

    def test_another_admin_allows_it(self, clinic, admin_client, admin, action):
        create_member(clinic, "admin")

        assert action(admin_client, admin).status_code == 204

    def test_deactivated_admin_does_not_count(self, clinic, admin_client, admin, action):
        create_member(clinic, "admin", active=False)

        assert action(admin_client, admin).status_code == 409

    def test_unenrolled_admin_does_not_count(self, admin_client, admin, action):
        accept_invitation(invite_colleague(admin_client, role="admin"))

        assert action(admin_client, admin).status_code == 409

    def test_concurrent_requests_leave_one_admin(self, clinic, action):
        admins = [create_member(clinic, "admin") for _ in range(6)]
        arguments = [(create_member_client(admin), admin) for admin in admins]

        run_concurrently(lambda argument: action(*argument), arguments)

        assert execute_sql(
            "SELECT count(*) FROM staff_member WHERE clinic_id = %s AND role = 'admin' AND active",
            [clinic.id],
        ) == [(1,)]


def test_reset_code_leads_to_a_new_enrolment(admin_client, member):
    code = reset_authenticator(admin_client, member).json["code"]

    assert complete_enrolment(recover_account(member, code)).get("/me").json["id"] == str(member.id)


def test_password_alone_cannot_enrol_after_a_reset(admin_client, member):
    reset_authenticator(admin_client, member)

    assert create_session_client(sign_in(member.email)).post("/auth/totp/enrol").status_code == 403


def test_reset_shows_in_the_list(admin_client, member):
    reset_authenticator(admin_client, member)

    items = admin_client.get("/staff").json["items"]

    assert [item["hasAuthenticator"] for item in items] == [True, False]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(86399, 200), (86400, 422)])
def test_reset_code_expires_after_24_hours(
    admin_client, member, clock, elapsed_seconds, expected_status
):
    code = reset_authenticator(admin_client, member).json["code"]
    clock.shift(timedelta(seconds=elapsed_seconds))

    assert recover_account(member, code).status_code == expected_status


def test_admin_cannot_reset_own_authenticator(admin_client, admin):
    assert reset_authenticator(admin_client, admin).json["code"] == "own_authenticator"
