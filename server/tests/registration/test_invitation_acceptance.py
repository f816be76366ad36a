from datetime import timedelta

import pytest

from tests.staff.factories import accept_invitation, invite_colleague
from tests.support.accounts import complete_enrolment, create_session_client, sign_up
from tests.support.clients import create_client, run_concurrently
from tests.support.factories import create_clinic, create_member, generate_email


def preview_invitation(code):
    return create_client().post("/auth/invitation/preview", json={"code": code})


def test_preview_describes_the_invitation(admin_client):
    code = invite_colleague(admin_client, "accounts@example.com", "accounts")

    assert preview_invitation(code).json == {
        "clinicName": "Sahyadri Family Clinic",
        "email": "accounts@example.com",
        "role": "accounts",
    }


def test_invitee_cannot_read_data_before_enrolment(admin_client):
    client = create_session_client(accept_invitation(invite_colleague(admin_client)))

    assert client.get("/me").status_code == 403


def test_enrolled_invitee_has_the_invited_role(admin_client, clinic):
    code = invite_colleague(admin_client, role="accounts")

    member = complete_enrolment(accept_invitation(code)).get("/me").json

    assert (member["name"], member["role"]) == ("Imran Qureshi", "accounts")
    assert member["clinic"]["id"] == str(clinic.id)


def test_concurrent_requests_accept_once(admin_client):
    responses = run_concurrently(accept_invitation, [invite_colleague(admin_client)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(604799, 201), (604800, 422)])
def test_code_expires_after_7_days(admin_client, clock, elapsed_seconds, expected_status):
    code = invite_colleague(admin_client)
    clock.shift(timedelta(seconds=elapsed_seconds))

    assert accept_invitation(code).status_code == expected_status


def test_blank_name_gets_a_field_error(admin_client):
    response = accept_invitation(invite_colleague(admin_client), name="  ")

    assert list(response.json["fieldErrors"]) == ["name"]


def test_acceptance_replaces_an_unenrolled_sign_up(admin_client):
    email = generate_email()
    sign_up_client = create_session_client(sign_up(email=email))

    response = accept_invitation(invite_colleague(admin_client, email))

    assert response.status_code == 201
    assert sign_up_client.post("/auth/totp/enrol").status_code == 401


def test_acceptance_replaces_a_deactivated_account(admin_client):
    email = create_member(create_clinic(), active=False).email

    assert accept_invitation(invite_colleague(admin_client, email)).status_code == 201


@pytest.mark.parametrize("send_request", [preview_invitation, accept_invitation])
def test_account_in_use_must_be_deleted_first(admin_client, send_request):
    email = create_member(create_clinic()).email

    response = send_request(invite_colleague(admin_client, email))

    assert (response.status_code, response.json["code"]) == (409, "email_taken")
