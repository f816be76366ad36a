from uuid import UUID

from celery import shared_task

from baari.auth.models import Role
from baari.auth.single_use_codes import generate_code, hash_code
from baari.clinics.models import Clinic
from baari.core.database import db
from baari.core.mail import get_mailer
from baari.core.tasks import EMAIL_TASK_OPTIONS
from baari.staff.models import Invitation

ROLE_LABELS = {
    Role.ADMIN: "Admin",
    Role.FRONTDESK: "Front desk",
    Role.DOCTOR: "Doctor",
    Role.ACCOUNTS: "Accounts",
}
INVITATION_SUBJECT = "Join {clinic_name} on Baari"
INVITATION_BODY = """\
{clinic_name} has invited you to its team on Baari. Your role: {role_label}.

Open the Baari app, tap "Join with an invite" and paste this code:

{code}

It works once, for 7 days. If you weren't expecting this, ignore this email.
"""


@shared_task(**EMAIL_TASK_OPTIONS)
def send_invitation_email(invitation_id: str) -> None:
    invitation = db.session.get(Invitation, UUID(invitation_id), with_for_update=True)
    if invitation is None:
        return
    code = generate_code()
    invitation.code_hash = hash_code(code)
    clinic_name = db.session.get_one(Clinic, invitation.clinic_id).name
    db.session.commit()
    get_mailer().send_email(
        invitation.email,
        INVITATION_SUBJECT.format(clinic_name=clinic_name),
        INVITATION_BODY.format(
            clinic_name=clinic_name, role_label=ROLE_LABELS[invitation.role], code=code
        ),
    )
