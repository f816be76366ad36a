from datetime import timedelta

from baari.auth.models import Role
from baari.core.clock import get_now
from baari.staff.models import Invitation
from tests.support.clients import create_client
from tests.support.emails import receive_code
from tests.support.factories import PASSWORD, generate_email, save_entity


def create_invitation(clinic):
    return save_entity(
        Invitation(
            clinic_id=clinic.id,
            email=generate_email(),
            role=Role.FRONTDESK,
            expires_at=get_now() + timedelta(days=7),
        )
    )


def send_invitation(admin_client, email, role="frontdesk"):
    return admin_client.post("/staff/invitations", json={"email": email, "role": role})


def invite_colleague(admin_client, email=None, role="frontdesk"):
    """Return the emailed code."""
    email = email or generate_email()
    send_invitation(admin_client, email, role)
    return receive_code(email)


def accept_invitation(code, **overrides):
    body = {"code": code, "name": "Imran Qureshi", "password": PASSWORD}
    return create_client().post("/auth/invitation/accept", json=body | overrides)
