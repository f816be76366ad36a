import time

import time_machine

from baari.app import Application, create_app
from baari.core.media import MediaStorage
from dev.server.mailer import FileMailer
from dev.server.settings import DevEnvironment, build_settings


def create_dev_app() -> Application:
    environment = DevEnvironment()
    if environment.dev_clock_offset_seconds:
        time_machine.travel(time.time() + environment.dev_clock_offset_seconds).start()
        time.time()  # The shifted clock starts to tick at its first reading.
    settings = build_settings(environment)
    mailer = FileMailer(environment.mail_directory)
    return create_app(settings, mailer, MediaStorage(settings.media_url))
