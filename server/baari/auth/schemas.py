import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from baari.core.schemas import Email, RequiredLine, Schema


def normalize_totp_code(text: str) -> str:
    code = "".join(text.split())
    if not re.fullmatch("[0-9]{6}", code):
        raise ValueError("must be 6 digits")
    return code


Password = Annotated[str, StringConstraints(min_length=1, max_length=128)]
NewPassword = Annotated[str, StringConstraints(min_length=12, max_length=128)]
TotpCode = Annotated[str, StringConstraints(max_length=20), AfterValidator(normalize_totp_code)]


class SignInRequest(Schema):
    email: Email
    password: Password


class PasswordSession(Schema):
    access_token: str
    is_enrolled: bool


class Enrolment(Schema):
    secret: str
    otpauth_url: str


class VerifyCodeRequest(Schema):
    code: TotpCode
    device: RequiredLine


class FullSession(Schema):
    access_token: str
