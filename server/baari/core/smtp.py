"""Flask-Mail's own connection uses TLS without checking the server's certificate."""

import smtplib
import ssl

from flask_mail import Connection

from baari.config import get_settings

SMTP_TIMEOUT_SECONDS = 20


class VerifiedConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.smtp_host, settings.smtp_port)
        context = ssl.create_default_context(cafile=settings.smtp_ca_file)
        host: smtplib.SMTP
        if settings.smtp_use_implicit_tls:
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
            if settings.smtp_use_starttls:
                host.starttls(context=context)
        if settings.smtp_username and settings.smtp_password:
            host.login(settings.smtp_username, settings.smtp_password)
        return host
