import re
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints, ValidationInfo, field_validator

from baari.auth.schemas import TotpCode
from baari.billing.models import PayoutAccountState
from baari.clinics.validation import remove_separators
from baari.core.schemas import RequiredLine, Schema


def normalize_ifsc(text: str) -> str:
    ifsc = "".join(text.split()).upper()
    if not re.fullmatch("[A-Z]{4}0[A-Z0-9]{6}", ifsc):
        raise ValueError("must be 4 letters, a zero, and 6 letters or digits")
    return ifsc


def normalize_account_number(text: str) -> str:
    digits = remove_separators(text)
    if not re.fullmatch("[0-9]{9,18}", digits):
        raise ValueError("must be 9 to 18 digits")
    return digits


def normalize_upi_id(text: str) -> str:
    upi_id = text.strip().lower()
    if not re.fullmatch("[a-z0-9._-]+@[a-z][a-z0-9.]+", upi_id):
        raise ValueError("must have the form name@bank")
    return upi_id


Ifsc = Annotated[str, StringConstraints(max_length=40), AfterValidator(normalize_ifsc)]
AccountNumber = Annotated[
    str,
    StringConstraints(max_length=40),
    AfterValidator(normalize_account_number),
    Field(repr=False),
]
UpiId = Annotated[str, StringConstraints(max_length=120), AfterValidator(normalize_upi_id)]


class PayoutAccountRequest(Schema):
    holder: RequiredLine
    account_number: AccountNumber
    account_number_confirmation: AccountNumber
    ifsc: Ifsc
    code: TotpCode

    @field_validator("account_number_confirmation")
    @classmethod
    def check_confirmation(cls, confirmation: str, info: ValidationInfo) -> str:
        if confirmation != info.data.get("account_number"):
            raise ValueError("must equal accountNumber")
        return confirmation


class UpiIdRequest(Schema):
    # Null removes the saved ID.
    value: UpiId | None
    code: TotpCode


class PayoutAccountView(Schema):
    holder: str
    account_last4: str
    ifsc: str
    state: PayoutAccountState


class PayoutSettings(Schema):
    account: PayoutAccountView | None
    upi_id: str | None
