"""HTTPS behind a proxy, response headers and compression."""

import json
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response, request
from werkzeug.middleware.proxy_fix import ProxyFix

from baari.config import Settings
from baari.core.compression import compress_response
from baari.core.errors import HttpsRequiredError

STRICT_TRANSPORT_SECURITY = "max-age=63072000; includeSubDomains"
# A load balancer probes these directly, without TLS.
HEALTH_PATHS = ("/health", "/health/live")


class RequireHttps:
    """WSGI middleware, so that it also covers the feed's handshake.

    It refuses instead of redirecting: a redirect would hide that a client sent its token in clear.
    """

    def __init__(self, app: WSGIApplication) -> None:
        self.app = app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["wsgi.url_scheme"] == "https" or environ["PATH_INFO"] in HEALTH_PATHS:
            return self.app(environ, start_response)
        body = {"code": HttpsRequiredError.code, "message": "scheme must be https, got http"}
        refusal = Response(json.dumps(body), HttpsRequiredError.status, mimetype="application/json")
        return refusal(environ, start_response)


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = STRICT_TRANSPORT_SECURITY
    return response


def configure_transport(app: Flask, settings: Settings) -> None:
    """Call it after `create_socketio`, so that the middleware wraps the feed."""
    app.after_request(compress_response)
    app.after_request(add_security_headers)

    wsgi_app = RequireHttps(app.wsgi_app) if settings.is_https_required else app.wsgi_app
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1)
    )
