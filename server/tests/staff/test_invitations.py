from datetime import timedelta

import pytest

from tests.staff.factories import accept_invitation, invite_colleague, send_invitation
from tests.support.clients import create_role_client
from tests.support.emails import disconnect_broker, receive_code, receive_emails
from tests.support.environment import execute_sql
from tests.support.factories import create_clinic, create_member, generate_email


@pytest.fixture
def email():
    return generate_email()


def list_invitations(client):
    return client.get("/staff").json["invitations"]


def get_invitation_path(client):
    return f"/staff/invitations/{list_invitations(client)[0]['id']}"


def test_invitation_is_listed_with_a_normalized_email(admin_client):
    send_invitation(admin_client, " New.Desk@Clinic.in ")

    assert [item["email"] for item in list_invitations(admin_client)] == ["new.desk@clinic.in"]


def test_email_names_the_clinic_as_typed(email):
    admin_client = create_role_client(create_clinic(name="<b>{code}</b> क्लिनिक"), "admin")

    send_invitation(admin_client, email)

    assert receive_emails(email)[0]["subject"] == "Join <b>{code}</b> क्लिनिक on Baari"


def test_member_cannot_be_invited(admin_client, clinic):
    response = send_invitation(admin_client, create_member(clinic, active=False).email)

    assert (response.status_code, response.json["code"]) == (409, "already_member")


def test_second_invitation_is_refused(admin_client, email):
    send_invitation(admin_client, email)

    assert send_invitation(admin_client, email).json["code"] == "already_invited"


def test_invitation_does_not_disclose_another_clinic_account(admin_client):
    assert send_invitation(admin_client, create_member(create_clinic()).email).status_code == 201


def test_resend_revokes_the_previous_code(admin_client):
    code = invite_colleague(admin_client)

    admin_client.post(f"{get_invitation_path(admin_client)}/resend")

    assert accept_invitation(code).json["code"] == "invalid_email_code"


def test_resend_renews_an_expired_invitation(admin_client, clinic, email, clock):
    invite_colleague(admin_client, email)
    path = get_invitation_path(admin_client)
    clock.shift(timedelta(days=8))

    create_role_client(clinic, "admin").post(f"{path}/resend")

    assert accept_invitation(receive_code(email)).status_code == 201


def test_revoked_invitation_cannot_be_accepted(admin_client):
    code = invite_colleague(admin_client)

    admin_client.delete(get_invitation_path(admin_client))

    assert accept_invitation(code).json["code"] == "invalid_email_code"


def test_invitation_revoked_before_its_task_runs_sends_nothing(admin_client, email):
    send_invitation(admin_client, email)

    admin_client.delete(get_invitation_path(admin_client))

    assert receive_emails(email) == []


def test_invitation_can_be_repeated_after_a_broker_outage(admin_client, email):
    with disconnect_broker():
        failed_response = send_invitation(admin_client, email)

    assert (failed_response.status_code, failed_response.json["code"]) == (
        503,
        "task_queue_unavailable",
    )
    assert send_invitation(admin_client, email).status_code == 201


def test_failed_resend_keeps_the_previous_code(admin_client):
    code = invite_colleague(admin_client)

    with disconnect_broker():
        admin_client.post(f"{get_invitation_path(admin_client)}/resend")

    assert accept_invitation(code).status_code == 201


def test_code_is_not_stored(admin_client, email):
    code = invite_colleague(admin_client, email)

    (row,) = execute_sql("SELECT * FROM invitation WHERE email = %s", [email])

    assert code.replace("-", "") not in str(row).replace("-", "")
