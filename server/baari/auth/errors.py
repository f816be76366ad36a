from http import HTTPStatus

from baari.auth.models import SessionScope
from baari.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"


class WrongScopeError(ApiError):
    """Names the session's scope, so that a client that missed a change of scope can follow it."""

    status = HTTPStatus.FORBIDDEN
    code = "wrong_scope"

    def __init__(self, scope: SessionScope, *allowed_scopes: SessionScope) -> None:
        message = f"session scope must be {' or '.join(allowed_scopes)}, got {scope}"
        super().__init__(message, session_scope=scope)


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


class IncorrectPasswordError(ApiError):
    """A signed-in member's confirmation failed. It isn't a 401, because the session stays valid."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "incorrect_password"


class InvalidEmailCodeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_email_code"


class AuthenticatorRemovedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "authenticator_removed"
