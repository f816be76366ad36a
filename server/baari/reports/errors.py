from http import HTTPStatus

from baari.core.errors import ApiError


class RecordNotOpenError(ApiError):
    """The member must open the patient's record again, which writes a new audit entry."""

    status = HTTPStatus.CONFLICT
    code = "record_not_open"
