"""Converts every exception to the one error shape."""

from http import HTTPStatus
from math import ceil
from typing import cast

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify
from flask_limiter import RateLimitExceeded, RequestLimit
from psycopg import Error as DriverError
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from baari.core import errors
from baari.core.clock import get_now
from baari.core.errors import ApiError
from baari.core.rate_limits import limiter

FRAMEWORK_ERRORS: dict[int, type[ApiError]] = {
    HTTPStatus.NOT_FOUND: errors.NotFoundError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: errors.PayloadTooLargeError,
    HTTPStatus.INTERNAL_SERVER_ERROR: errors.InternalError,
}


def render_api_error(error: ApiError) -> Response:
    extras = {to_camel(name): value for name, value in error.extras.items()}
    response = jsonify(code=error.code, message=error.message, **to_jsonable_python(extras))
    response.status_code = error.status
    return response


def render_framework_error(error: HTTPError) -> Response:
    if error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        # `detail` is {location: {field: [message]}}.
        detail = cast(dict[str, dict[str, list[str]]], error.detail)
        field_errors = {
            field: messages[0] for fields in detail.values() for field, messages in fields.items()
        }
        return render_api_error(errors.ValidationFailedError(field_errors))
    error_class = FRAMEWORK_ERRORS.get(error.status_code, errors.BadRequestError)
    response = render_api_error(error_class(str(error.message)))
    response.status_code = error.status_code
    return response


def render_integrity_error(error: IntegrityError) -> Response:
    constraint_name = cast(DriverError, error.orig).diag.constraint_name
    for error_class in ApiError.__subclasses__():
        if constraint_name in error_class.constraint_names:
            return render_api_error(error_class(f"constraint {constraint_name} is violated"))
    # The driver's message quotes the row's values, so only the name is logged.
    current_app.logger.error("constraint %s has no ApiError subclass", constraint_name)
    return render_api_error(errors.InternalError("unexpected constraint violation"))


def render_database_outage(error: Exception) -> Response:
    current_app.logger.error("database is unavailable", exc_info=error)
    return render_api_error(errors.DatabaseUnavailableError("database is unavailable"))


def render_rate_limit_error(error: RateLimitExceeded) -> Response:
    reset_timestamp = cast(RequestLimit, limiter.current_limit).reset_at
    return render_api_error(
        errors.RateLimitedError(
            f"limit of {error.description} is exceeded",
            retry_after_seconds=ceil(reset_timestamp - get_now().timestamp()),
        )
    )


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_framework_error)
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(IntegrityError, render_integrity_error)
    app.register_error_handler(OperationalError, render_database_outage)
    app.register_error_handler(PoolTimeoutError, render_database_outage)
    app.register_error_handler(RateLimitExceeded, render_rate_limit_error)
