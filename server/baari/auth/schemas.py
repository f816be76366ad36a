import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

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
SingleUseCodeText = Annotated[str, StringConstraints(min_length=1, max_length=100)]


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


class ForgotPasswordRequest(Schema):
    email: Email


class SingleUseCodeRequest(Schema):
    code: SingleUseCodeText


class ResetPasswordRequest(SingleUseCodeRequest):
    password: NewPassword


class ChangePasswordRequest(Schema):
    current_password: Password
    new_password: NewPassword


class PasswordConfirmation(Schema):
    password: Password


class RecoveryCodeStatus(Schema):
    remaining_count: int


class RecoveryCodes(Schema):
    codes: list[str]


class SignedInDevice(Schema):
    id: UUID
    device: str
    created_at: datetime
    last_used_at: datetime
    is_current: bool


class SignedInDeviceList(Schema):
    items: list[SignedInDevice]
