from http import HTTPStatus

from baari.core.errors import ApiError


class PhotoLimitReachedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "photo_limit_reached"
