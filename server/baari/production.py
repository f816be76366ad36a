from baari.app import Application, create_app
from baari.config import Settings
from baari.core.logs import configure_logging
from baari.core.mail import SmtpMailer
from baari.core.media import MediaStorage


def create_production_app() -> Application:
    """Raises, naming each variable, if the environment lacks a required setting."""
    settings = Settings()
    configure_logging()
    return create_app(settings, SmtpMailer(), MediaStorage(settings.media_url))
