import logging

from pydantic import ValidationError

from baari.app import Application, create_app
from baari.config import Settings
from baari.core.logs import configure_logging
from baari.core.mail import SmtpMailer
from baari.core.media import MediaStorage

logger = logging.getLogger(__name__)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        # The log drops an exception's text. These messages name the variable and omit its value.
        for problem in error.errors():
            name = ".".join(map(str, problem["loc"])).upper()
            logger.critical("invalid setting %s: %s", name, problem["msg"])
        raise


def create_production_app() -> Application:
    configure_logging()
    settings = load_settings()
    return create_app(settings, SmtpMailer(), MediaStorage(settings.media_url))
