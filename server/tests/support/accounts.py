"""The requests of sign-up, sign-in, enrolment and recovery."""

from tests.support.clients import create_client, generate_code
from tests.support.factories import PASSWORD, generate_email

WRONG_CODE = "000000"


def sign_in(email, password=PASSWORD):
    return create_client().post("/auth/signin", json={"email": email, "password": password})


def submit_code(client, code):
    return client.post("/auth/totp/verify", json={"code": code, "device": "Pixel 8"})


def create_session_client(response):
    return create_client(response.json["accessToken"])


def complete_enrolment(response):
    """Take the response that issued an enrolment session, and return a full session's client."""
    client = create_session_client(response)
    secret = client.post("/auth/totp/enrol").json["secret"]
    return create_session_client(submit_code(client, generate_code(secret)))


def recover_account(member, code):
    return create_session_client(sign_in(member.email)).post("/auth/recover", json={"code": code})


def sign_up(**overrides):
    body = {"email": generate_email(), "password": PASSWORD, "clinicName": "Lotus Clinic"}
    return create_client().post("/auth/signup", json=body | overrides)


def request_password_reset(email):
    return create_client().post("/auth/forgot", json={"email": email})
