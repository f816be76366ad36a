"""Settings, read from environment variables of the same names in upper case."""

from typing import Annotated, Self, cast

from flask import Flask, current_app
from limits import parse_many
from pydantic import AfterValidator, Base64Bytes, Field, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from werkzeug.local import LocalProxy


def check_rate_limit(rate_limit: str) -> str:
    parse_many(rate_limit)
    return rate_limit


def check_redis_tls(redis_url: str) -> str:
    """Without this parameter Celery accepts any certificate."""
    if redis_url.startswith("rediss:") and "ssl_cert_reqs=required" not in redis_url:
        raise ValueError("a rediss:// URL must have the parameter ssl_cert_reqs=required")
    return redis_url


RateLimit = Annotated[str, AfterValidator(check_rate_limit)]
RedisUrl = Annotated[str, AfterValidator(check_redis_tls)]
AesKey = Annotated[Base64Bytes, Field(min_length=32, max_length=32)]
KeyId = Annotated[int, Field(ge=1, le=255)]
Secret = Annotated[SecretStr, Field(min_length=32)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    redis_url: RedisUrl = Field(repr=False)
    # Deployments that share a Redis database need different queues.
    task_queue: str = "celery"
    media_url: str
    patient_app_url: str

    jwt_secret: Secret
    hmac_key: Secret
    platform_service_key: Secret
    encryption_keys: dict[KeyId, AesKey] = Field(repr=False)
    active_encryption_key_id: KeyId

    is_https_required: bool = True
    # The number of proxies that append to X-Forwarded-For in front of the API.
    trusted_proxy_count: int = Field(default=1, ge=0)
    database_pool_size: int = Field(default=15, ge=1)
    sign_up_rate_limit: RateLimit = "60 per hour"

    mail_sender: str
    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_use_starttls: bool = True
    smtp_use_implicit_tls: bool = False
    smtp_ca_file: FilePath | None = None
    smtp_username: str | None = None
    smtp_password: str | None = Field(default=None, repr=False)

    @model_validator(mode="after")
    def check_active_key(self) -> Self:
        if self.active_encryption_key_id not in self.encryption_keys:
            raise ValueError(f"ENCRYPTION_KEYS has no key with id {self.active_encryption_key_id}")
        return self


def get_settings() -> Settings:
    # Runs for each decrypted value, and the proxy's own attribute lookup costs more than AES.
    app = cast("LocalProxy[Flask]", current_app)._get_current_object()
    return cast(Settings, app.extensions["settings"])
