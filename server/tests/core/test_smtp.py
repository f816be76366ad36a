import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller

from baari.core.mail import SmtpMailer
from tests.support.environment import create_app_with
from tests.support.live_server import find_free_port


class RecordingHandler:
    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  aiosmtpd's hook name.
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture(params=["starttls", "implicit_tls"])
def smtp_server(request, authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    options = {
        "starttls": {"tls_context": context, "require_starttls": True},
        "implicit_tls": {"ssl_context": context},
    }[request.param]
    server = Controller(RecordingHandler(), "127.0.0.1", find_free_port(), **options)
    server.start()
    yield server
    server.stop()


def send_email(server, trusted_authority):
    with trusted_authority.cert_pem.tempfile() as ca_file:
        app = create_app_with(
            smtp_host="127.0.0.1",
            smtp_port=server.port,
            smtp_use_implicit_tls=server.ssl_context is not None,
            smtp_ca_file=ca_file,
        )
        with app.app_context():
            SmtpMailer().send_email("neha@example.com", "Subject", "Body")


def test_email_is_sent_over_tls(smtp_server, authority):
    send_email(smtp_server, authority)

    assert smtp_server.handler.recipients == ["neha@example.com"]


def test_untrusted_certificate_is_refused(smtp_server):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_email(smtp_server, trustme.CA())
