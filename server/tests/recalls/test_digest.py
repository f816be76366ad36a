from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest

from baari.recalls.tasks import enqueue_recall_digests, send_recall_digest
from tests.recalls.factories import create_recall
from tests.support.clients import run_concurrently
from tests.support.emails import list_sent_emails
from tests.support.environment import get_app
from tests.support.factories import create_clinic, create_doctor, create_member, parse_ist


@pytest.fixture
def member(clinic):
    return create_member(clinic, "frontdesk")


def get_task(task):
    return get_app().extensions["celery"].tasks[task.name]


def send_digest(member):
    get_task(send_recall_digest)(str(member.id))


def list_enqueued_ids():
    with patch("baari.recalls.tasks.enqueue_task") as enqueue_task:
        get_task(enqueue_recall_digests)()
    return [call.args[1] for call in enqueue_task.call_args_list]


@pytest.mark.parametrize(("time", "is_due"), [("07:59:59", False), ("08:00:00", True)])
def test_beat_enqueues_digests_at_8_ist(clock, time, is_due):
    celery = get_app().extensions["celery"]
    entry = celery.conf.beat_schedule["recall_digests"]
    clock.move_to(parse_ist(time).timestamp())

    assert entry["task"] == enqueue_recall_digests.name
    assert entry["schedule"].is_due(parse_ist("08:00", "2027-01-10")).is_due is is_due


def test_only_active_front_desk_members_are_enqueued(clinic, doctor, member):
    create_recall(doctor)
    other_members = [
        create_member(clinic, "admin"),
        create_member(clinic, "frontdesk", active=False),
    ]

    enqueued_ids = list_enqueued_ids()

    assert str(member.id) in enqueued_ids
    assert not any(str(other_member.id) in enqueued_ids for other_member in other_members)


def test_email_holds_the_count_and_no_patient_data(doctor, member):
    create_recall(doctor, "2027-01-04", note="After 5 pm")
    create_recall(doctor, "2027-01-18", status="called")
    create_recall(doctor, "2027-01-19")
    create_recall(create_doctor(create_clinic()))

    send_digest(member)

    assert list_sent_emails(member.email) == [
        {
            "recipient": member.email,
            "subject": "2 recalls are due",
            "body": "Good morning,\n\n2 recalls are due within a week or overdue.\n"
            "Open Patients in Baari to see who to call.\n",
        }
    ]


def test_no_email_is_sent_when_nothing_is_due(doctor, member):
    create_recall(doctor, status="booked")

    send_digest(member)

    assert list_sent_emails(member.email) == []


def test_suspended_clinic_gets_no_email():
    clinic = create_clinic(status="suspended")
    member = create_member(clinic, "frontdesk")
    create_recall(create_doctor(clinic))

    send_digest(member)

    assert list_sent_emails(member.email) == []


def test_concurrent_duplicates_send_one_email(doctor, member):
    create_recall(doctor)

    run_concurrently(send_digest, [member] * 5)

    assert [email["subject"] for email in list_sent_emails(member.email)] == ["1 recall is due"]


def test_retry_after_an_smtp_failure_sends_the_email(doctor, member):
    create_recall(doctor)
    mailer = get_app().extensions["mailer"]
    with (
        patch.object(mailer, "send_email", side_effect=SMTPException),
        pytest.raises(SMTPException),
    ):
        send_digest(member)

    send_digest(member)

    assert len(list_sent_emails(member.email)) == 1


def test_next_day_sends_another_email(doctor, member, clock):
    create_recall(doctor)
    send_digest(member)
    clock.shift(timedelta(days=1))

    send_digest(member)

    assert len(list_sent_emails(member.email)) == 2
