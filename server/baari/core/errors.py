"""API errors. A feature declares its own subclasses in its `errors` module."""

from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    """Answered as `{code, message, **extras}`. `message` holds no secret or patient identifier."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[str]
    # Database constraints whose violation is answered with this error.
    constraint_names: ClassVar[tuple[str, ...]] = ()

    def __init__(self, message: str, **extras: object) -> None:
        super().__init__(message)
        self.message = message
        self.extras = extras


class BadRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class HttpsRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "https_required"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    constraint_names = ("fk_appointment_patient_id",)


class IdConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "id_conflict"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class UnsupportedImageError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_image"


class ValidationFailedError(ApiError):
    """`field_errors` maps a request field's JSON path to a message."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validation_failed"

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(f"invalid fields: {', '.join(field_errors)}", field_errors=field_errors)


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"


class DatabaseUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"


class TaskQueueUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "task_queue_unavailable"
