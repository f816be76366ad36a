from http import HTTPStatus

from baari.core.errors import ApiError


class AlreadyPaidError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "already_paid"


class AppointmentCancelledError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "appointment_cancelled"


class AlreadyRefundedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "already_refunded"
    constraint_names = ("uq_transaction_payment_id",)


class NotRefundableError(ApiError):
    """Staff can refund only counter payments."""

    status = HTTPStatus.CONFLICT
    code = "not_refundable"
