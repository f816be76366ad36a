import pytest

from tests.support.accounts import (
    complete_enrolment,
    create_session_client,
    recover_account,
    request_password_reset,
    sign_in,
    submit_code,
)
from tests.support.clients import generate_code
from tests.support.emails import receive_code
from tests.support.environment import get_app
from tests.support.factories import PASSWORD, create_member

UNKNOWN_CODE = "AAAA-AAAA-AAAA-AAAA"


def replace_codes(client, password=PASSWORD):
    return client.post("/auth/recovery-codes", json={"password": password})


def count_codes(client):
    return client.get("/auth/recovery-codes").json["remainingCount"]


def run_reset_command(email):
    return get_app().test_cli_runner().invoke(args=["auth", "reset-authenticator", email])


@pytest.fixture
def codes(member_client):
    return replace_codes(member_client).json["codes"]


def test_member_starts_without_codes(member_client):
    assert count_codes(member_client) == 0


def test_member_gets_ten_distinct_codes(codes):
    assert len(set(codes)) == 10


def test_creating_codes_needs_the_password(member_client):
    assert replace_codes(member_client, "wrong password").json["code"] == "incorrect_password"


def test_new_codes_revoke_the_previous_ones(member, member_client, codes):
    replace_codes(member_client)

    assert recover_account(member, codes[0]).json["code"] == "invalid_code"


def test_code_gives_no_access_to_data(member, codes):
    assert create_session_client(recover_account(member, codes[0])).get("/me").status_code == 403


def test_new_enrolment_leaves_nine_codes(member, codes):
    assert count_codes(complete_enrolment(recover_account(member, codes[0]))) == 9


def test_recovery_revokes_sessions(member, member_client, codes):
    recover_account(member, codes[0])

    assert member_client.get("/me").status_code == 401


def test_recovery_disables_the_lost_authenticator(member, codes):
    recover_account(member, codes[0])

    response = submit_code(create_session_client(sign_in(member.email)), generate_code())

    assert response.json["code"] == "authenticator_removed"


def test_password_alone_cannot_resume_an_abandoned_recovery(member, codes):
    recover_account(member, codes[0])

    assert create_session_client(sign_in(member.email)).post("/auth/totp/enrol").status_code == 403


def test_code_works_once(member, codes):
    recover_account(member, codes[0])

    assert recover_account(member, codes[0]).json["code"] == "invalid_code"


def test_colleague_code_is_refused(clinic, codes):
    assert recover_account(create_member(clinic), codes[0]).json["code"] == "invalid_code"


def test_password_reset_code_is_refused(member):
    request_password_reset(member.email)

    assert recover_account(member, receive_code(member.email)).json["code"] == "invalid_code"


def test_five_wrong_codes_lock_the_account(member, codes):
    for _ in range(5):
        recover_account(member, UNKNOWN_CODE)

    assert recover_account(member, codes[0]).status_code == 423


def test_operator_command_prints_a_code_that_leads_to_enrolment(member):
    code = run_reset_command(member.email.upper()).output.strip()

    assert complete_enrolment(recover_account(member, code)).get("/me").status_code == 200


def test_operator_command_revokes_the_recovery_codes(member, codes):
    run_reset_command(member.email)

    assert recover_account(member, codes[0]).json["code"] == "invalid_code"


def test_operator_command_names_an_unknown_email():
    result = run_reset_command("nobody@example.com")

    assert result.exit_code == 1
    assert result.output == "Error: no active account has the email nobody@example.com\n"
