from datetime import timedelta

import pytest

from tests.support.accounts import (
    WRONG_CODE,
    create_session_client,
    request_password_reset,
    sign_in,
    submit_code,
)
from tests.support.clients import (
    create_client,
    create_member_client,
    generate_code,
    run_concurrently,
)
from tests.support.emails import disconnect_broker, receive_code, receive_emails
from tests.support.environment import execute_sql
from tests.support.factories import create_member, generate_email

NEW_PASSWORD = "a brand new password"


def reset_password(code, password=NEW_PASSWORD):
    return create_client().post("/auth/password/reset", json={"code": code, "password": password})


@pytest.fixture
def code(member):
    request_password_reset(member.email)
    return receive_code(member.email)


def test_unknown_and_known_emails_answer_alike(member):
    unknown_email = request_password_reset(generate_email())

    assert (unknown_email.status_code, unknown_email.data) == (
        202,
        request_password_reset(member.email).data,
    )


def test_unknown_email_receives_nothing():
    email = generate_email()
    request_password_reset(email)

    assert receive_emails(email) == []


def test_deactivated_member_receives_nothing(clinic):
    member = create_member(clinic, active=False)
    request_password_reset(member.email)

    assert receive_emails(member.email) == []


def test_reset_replaces_the_password(member, code):
    reset_password(code)

    assert sign_in(member.email, NEW_PASSWORD).status_code == 200
    assert sign_in(member.email).status_code == 401


def test_reset_revokes_sessions(member_client, code):
    reset_password(code)

    assert member_client.get("/me").status_code == 401


def test_reset_keeps_the_authenticator(member, code):
    reset_password(code)
    client = create_session_client(sign_in(member.email, NEW_PASSWORD))

    assert client.post("/auth/totp/enrol").status_code == 403
    assert submit_code(client, generate_code()).status_code == 200


def test_reset_keeps_the_count_of_failed_codes(member, code):
    for _ in range(4):
        submit_code(create_member_client(member, "password_only"), WRONG_CODE)
    reset_password(code)

    response = submit_code(create_member_client(member, "password_only"), WRONG_CODE)

    assert response.status_code == 423


def test_reset_discards_an_unconfirmed_secret(member, code):
    first_enrolment = create_member_client(member, "enrolment").post("/auth/totp/enrol")
    reset_password(code)

    second_enrolment = create_member_client(member, "enrolment").post("/auth/totp/enrol")

    assert second_enrolment.json["secret"] != first_enrolment.json["secret"]


def test_concurrent_resets_redeem_the_code_once(code):
    responses = run_concurrently(reset_password, [code] * 4)

    assert sorted(response.status_code for response in responses) == [204, 422, 422, 422]


def test_reset_revokes_the_codes_of_other_emails(member, code):
    request_password_reset(member.email)
    later_code = receive_code(member.email)
    reset_password(code)

    assert reset_password(later_code).json["code"] == "invalid_email_code"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(1799, 204), (1800, 422)])
def test_code_expires_after_30_minutes(code, clock, elapsed_seconds, expected_status):
    clock.shift(timedelta(seconds=elapsed_seconds))

    assert reset_password(code).status_code == expected_status


def test_short_password_leaves_the_code_usable(code):
    assert list(reset_password(code, "a" * 11).json["fieldErrors"]) == ["password"]
    assert reset_password(code).status_code == 204


def test_code_is_not_stored(member, code):
    rows = execute_sql("SELECT * FROM single_use_code WHERE user_id = %s", [member.user_id])

    assert len(rows) == 1
    assert code.replace("-", "") not in str(rows).replace("-", "")


def test_sixth_request_for_an_email_is_throttled(member):
    statuses = [request_password_reset(member.email).status_code for _ in range(6)]

    assert statuses == [202, 202, 202, 202, 202, 429]


def test_broker_outage_answers_alike_for_any_email(member):
    with disconnect_broker():
        codes = {
            request_password_reset(email).json["code"] for email in (member.email, generate_email())
        }

    assert codes == {"task_queue_unavailable"}
