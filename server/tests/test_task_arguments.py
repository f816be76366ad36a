"""Redis stores a task's arguments in plain text, so they are only row ids."""

import pytest

from baari.recalls.tasks import enqueue_recall_digests
from tests.recalls.factories import create_recall
from tests.staff.factories import send_invitation
from tests.support.accounts import request_password_reset
from tests.support.emails import consume_task_messages, run_queued_tasks
from tests.support.environment import get_app
from tests.support.factories import create_member, generate_email


@pytest.fixture(autouse=True)
def empty_queue():
    run_queued_tasks()


def list_task_arguments():
    """Return each queued task's positional and keyword arguments."""
    return [tuple(message.decode()[:2]) for message in consume_task_messages()]


def test_password_reset_task_gets_only_the_user_id(clinic):
    member = create_member(clinic)

    request_password_reset(member.email)

    assert list_task_arguments() == [([str(member.user_id)], {})]


def test_invitation_task_gets_only_the_invitation_id(admin_client):
    invitation_id = send_invitation(admin_client, generate_email()).json["id"]

    assert list_task_arguments() == [([invitation_id], {})]


def test_recall_digest_task_gets_only_the_staff_id(clinic, doctor):
    member = create_member(clinic, "frontdesk")
    create_recall(doctor, note="Call Asha after 5 pm")

    get_app().extensions["celery"].tasks[enqueue_recall_digests.name]()

    assert ([str(member.id)], {}) in list_task_arguments()
