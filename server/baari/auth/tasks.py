from datetime import timedelta
from uuid import UUID

from celery import shared_task

from baari.auth.models import CodePurpose, User
from baari.auth.single_use_codes import issue_code
from baari.core.database import db
from baari.core.mail import get_mailer
from baari.core.tasks import EMAIL_TASK_OPTIONS

PASSWORD_RESET_LIFETIME = timedelta(minutes=30)
PASSWORD_RESET_SUBJECT = "Reset your Baari password"
PASSWORD_RESET_BODY = """\
Paste this code into the Baari app to choose a new password:

{code}

It works once, for 30 minutes. You will still need your authenticator app to sign in.

If you didn't ask for this, ignore this email. Your password stays as it is.
"""


@shared_task(**EMAIL_TASK_OPTIONS)
def send_password_reset_email(user_id: str) -> None:
    user = db.session.get(User, UUID(user_id))
    if user is None:
        return
    code = issue_code(user.id, CodePurpose.PASSWORD_RESET, PASSWORD_RESET_LIFETIME)
    db.session.commit()
    get_mailer().send_email(
        user.email, PASSWORD_RESET_SUBJECT, PASSWORD_RESET_BODY.format(code=code)
    )
