from http import HTTPStatus

from baari.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"


class EmailTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "email_taken"
    constraint_names = ("uq_user_account_email",)


class InvalidCodeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_code"


class CodeAlreadyUsedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "code_already_used"


class AccountLockedError(ApiError):
    status = HTTPStatus.LOCKED
    code = "account_locked"
