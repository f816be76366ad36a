from apiflask import APIFlask
from flask.typing import ResponseReturnValue
from flask_mail import Mail

from baari.appointments.routes import blueprint as appointments
from baari.appointments.schedule_routes import blueprint as schedule
from baari.auth.routes import blueprint as auth
from baari.billing.routes import blueprint as billing
from baari.clinics.routes import blueprint as clinics
from baari.config import Settings
from baari.core.access import enforce_access_rule
from baari.core.database import build_engine_options, build_engine_url, db
from baari.core.error_handlers import register_error_handlers
from baari.core.health import blueprint as health
from baari.core.images import prepare_multipart_request
from baari.core.json_provider import JsonProvider
from baari.core.mail import Mailer
from baari.core.media import MediaStorage
from baari.core.rate_limits import limiter
from baari.core.request_log import register_request_log
from baari.core.tasks import create_celery
from baari.core.transport import configure_transport
from baari.doctors.routes import blueprint as doctors
from baari.feed.sockets import create_socketio
from baari.key_rotation import rotate_keys
from baari.patient_records.routes import blueprint as patient_records
from baari.platform_api.routes import blueprint as platform_api
from baari.recalls.routes import blueprint as recalls
from baari.recalls.tasks import BEAT_SCHEDULE
from baari.registration.routes import blueprint as registration
from baari.reports.routes import blueprint as reports
from baari.slots.routes import blueprint as slots
from baari.staff.routes import blueprint as staff
from baari.waiting_room.routes import blueprint as waiting_room

MAX_JSON_BODY_BYTES = 64 * 1024

BLUEPRINTS = (
    health,
    auth,
    clinics,
    staff,
    doctors,
    slots,
    appointments,
    schedule,
    billing,
    reports,
    recalls,
    registration,
    patient_records,
    waiting_room,
    platform_api,
)


class Application(APIFlask):
    json_provider_class = JsonProvider

    def __init__(self) -> None:
        super().__init__("baari", title="Baari API", spec_path=None, docs_path=None)
        for blueprint in BLUEPRINTS:
            self.register_blueprint(blueprint)

    def dispatch_request(self) -> ResponseReturnValue:
        """One transaction a request: committed if the view returns, rolled back if it raises."""
        response = super().dispatch_request()
        db.session.commit()
        return response


def create_app(settings: Settings, mailer: Mailer, media_storage: MediaStorage) -> Application:
    app = Application()
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=build_engine_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS=build_engine_options(settings.database_pool_size),
        RATELIMIT_STORAGE_URI=settings.redis_url,
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )
    app.extensions.update(
        settings=settings,
        mailer=mailer,
        media_storage=media_storage,
        celery=create_celery(app, settings),
    )
    app.extensions["celery"].conf.beat_schedule = BEAT_SCHEDULE
    app.cli.add_command(rotate_keys)
    register_request_log(app)
    db.init_app(app)
    limiter.init_app(app)
    Mail(app)
    create_socketio(app)
    configure_transport(app, settings)
    register_error_handlers(app)
    app.before_request(enforce_access_rule)
    app.before_request(prepare_multipart_request)
    return app
