from tests.support.accounts import WRONG_CODE, create_session_client, sign_in, submit_code
from tests.support.clients import create_client
from tests.support.factories import PASSWORD, create_member, generate_email


def fail_sign_in(email, attempt_count):
    for _ in range(attempt_count):
        sign_in(email, "wrong password")


def test_email_is_trimmed_and_case_insensitive(clinic):
    create_member(clinic, email="desk@clinic.in")

    assert sign_in(" Desk@Clinic.in ").status_code == 200


def test_unknown_email_and_wrong_password_answer_alike(member):
    unknown_email = sign_in(generate_email())
    wrong_password = sign_in(member.email, "wrong password")

    assert (unknown_email.status_code, unknown_email.json) == (401, wrong_password.json)


def test_deactivated_member_cannot_sign_in(clinic):
    member = create_member(clinic, active=False)

    assert sign_in(member.email).status_code == 401


def test_password_session_cannot_read_data(member):
    client = create_session_client(sign_in(member.email))

    assert client.get("/me").status_code == 403


def test_enrolled_account_cannot_enrol_again(member):
    client = create_session_client(sign_in(member.email))

    assert client.post("/auth/totp/enrol").status_code == 403


def test_ten_wrong_passwords_throttle_the_email(member):
    fail_sign_in(member.email, 10)

    response = sign_in(member.email)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_throttle_does_not_apply_to_a_colleague_at_the_same_address(member, clinic):
    fail_sign_in(member.email, 10)

    assert sign_in(create_member(clinic).email).status_code == 200


def test_successful_sign_ins_are_not_throttled(member):
    assert {sign_in(member.email).status_code for _ in range(11)} == {200}


def test_throttle_does_not_apply_to_another_address(member):
    fail_sign_in(member.email, 10)

    response = create_client().post(
        "/auth/signin",
        json={"email": member.email, "password": PASSWORD},
        environ_base={"REMOTE_ADDR": "203.0.113.7"},
    )

    assert response.status_code == 200


def test_sign_in_keeps_the_count_of_failed_codes(member):
    first_client = create_session_client(sign_in(member.email))
    for _ in range(4):
        submit_code(first_client, WRONG_CODE)

    response = submit_code(create_session_client(sign_in(member.email)), WRONG_CODE)

    assert (response.status_code, response.json["retryAfterSeconds"]) == (423, 900)
