from http import HTTPStatus

from baari.core.errors import ApiError


class InvalidExitPinError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_exit_pin"
