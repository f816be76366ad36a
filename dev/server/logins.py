"""The test logins of `dev/logins.json`, which the preview and Playwright also read."""

from baari.auth.models import Role
from baari.core.schemas import Schema
from dev.server.settings import DEV_DIRECTORY


class Login(Schema):
    role: Role
    name: str
    email: str
    totp_secret: str


class LoginFile(Schema):
    password: str
    logins: list[Login]


LOGIN_FILE = LoginFile.model_validate_json((DEV_DIRECTORY / "logins.json").read_bytes())
