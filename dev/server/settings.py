"""Development settings and keys. The keys are public: never use them in production."""

from base64 import b64encode
from pathlib import Path

from pydantic_settings import BaseSettings

from baari.config import Settings

DEV_DIRECTORY = Path(__file__).parents[1]


class DevEnvironment(BaseSettings):
    """Read from environment variables of the same names in upper case."""

    database_url: str = "postgresql://localhost/baari_dev"
    redis_url: str = "redis://localhost:6379/0"
    dev_host: str = "127.0.0.1"
    api_port: int = 8000
    preview_port: int = 5173
    # Shifts the clock, so that browser tests and screenshots run at a fixed hour.
    dev_clock_offset_seconds: float = 0
    dev_data_directory: Path = DEV_DIRECTORY / ".data"

    @property
    def mail_directory(self) -> Path:
        return self.dev_data_directory / "mail"

    @property
    def media_directory(self) -> Path:
        return self.dev_data_directory / "media"


def build_settings(environment: DevEnvironment) -> Settings:
    return Settings(
        database_url=environment.database_url,
        redis_url=environment.redis_url,
        media_url=str(environment.media_directory),
        patient_app_url="https://patients.example.com",
        jwt_secret="baari-development-jwt-secret-0001",
        hmac_key="baari-development-hmac-key-000001",
        platform_service_key="baari-development-platform-key-01",
        encryption_keys={1: b64encode(b"baari-development-encryption-key")},
        active_encryption_key_id=1,
        mail_sender="Baari <baari@example.com>",
        is_https_required=False,
        trusted_proxy_count=0,
        sign_up_rate_limit="10000 per hour",
    )
