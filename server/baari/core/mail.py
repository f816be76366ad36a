from typing import Protocol, cast

from flask import current_app
from flask_mail import Message

from baari.core.smtp import VerifiedConnection


class Mailer(Protocol):
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text email. Call it from a Celery task, never from a request."""


class SmtpMailer:
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, [recipient], body))


def get_mailer() -> Mailer:
    return cast(Mailer, current_app.extensions["mailer"])
