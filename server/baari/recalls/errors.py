from http import HTTPStatus

from baari.core.errors import ApiError


class RecallChangedError(ApiError):
    """Another device changed the recall after the caller read it."""

    status = HTTPStatus.CONFLICT
    code = "recall_changed"
