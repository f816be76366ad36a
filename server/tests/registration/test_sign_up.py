import pytest

from tests.support.accounts import complete_enrolment, create_session_client, sign_in, sign_up
from tests.support.environment import execute_sql
from tests.support.factories import create_member, generate_email


def test_sign_up_session_cannot_read_data():
    assert create_session_client(sign_up()).get("/me").status_code == 403


def test_enrolled_owner_is_admin_of_a_draft_clinic():
    member = complete_enrolment(sign_up()).get("/me").json

    assert (member["role"], member["clinic"]["status"]) == ("admin", "draft")


def test_sign_up_creates_the_general_department():
    clinic_id = complete_enrolment(sign_up()).get("/me").json["clinic"]["id"]

    rows = execute_sql("SELECT name FROM department WHERE clinic_id = %s", [clinic_id])

    assert rows == [("General",)]


def test_code_is_refused_before_a_secret_is_issued():
    client = create_session_client(sign_up())

    response = client.post("/auth/totp/verify", json={"code": "123456", "device": "Pixel 8"})

    assert response.json["code"] == "invalid_code"


def test_abandoned_sign_up_resumes_with_the_same_secret():
    email = generate_email()
    first_enrolment = create_session_client(sign_up(email=email)).post("/auth/totp/enrol")

    second_enrolment = create_session_client(sign_in(email)).post("/auth/totp/enrol")

    assert second_enrolment.json == first_enrolment.json


def test_sign_up_returns_409_for_a_registered_email(clinic):
    response = sign_up(email=create_member(clinic).email.upper())

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "clinic.in"),
        ("password", "a" * 11),
        ("clinicName", "   "),
        ("clinicName", "a\x00b"),
        ("clinicName", "a" * 121),
    ],
)
def test_invalid_field_gets_a_field_error(field, value):
    assert list(sign_up(**{field: value}).json["fieldErrors"]) == [field]
