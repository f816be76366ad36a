from http import HTTPStatus

from baari.core.errors import ApiError


class PayoutAccountChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "payout_account_changed"


class ClinicClosedError(ApiError):
    """The clinic's last admin deleted their account."""

    status = HTTPStatus.CONFLICT
    code = "clinic_closed"
