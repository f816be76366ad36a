"""Gives each request an id, and logs its route and outcome but none of its input."""

import logging
import re
from time import perf_counter
from uuid import uuid4

from flask import Flask, Response, g, request

from baari.core.logs import current_request_id

REQUEST_ID_HEADER = "X-Request-Id"
PROXY_REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{32,36}")

logger = logging.getLogger("baari.request")


def begin_request() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if PROXY_REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex
    g.start_seconds = perf_counter()
    current_request_id.set(g.request_id)


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((perf_counter() - g.start_seconds) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    return response


def end_request(_error: BaseException | None) -> None:
    current_request_id.set(None)


def register_request_log(app: Flask) -> None:
    """Call it before registering any other request handler, so that it covers them."""
    app.before_request(begin_request)
    app.after_request(log_response)
    app.teardown_request(end_request)
