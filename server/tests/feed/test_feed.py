"""The feed of a real gunicorn process, read through a real WebSocket."""

import psycopg
import pytest
from socketio import Client
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.appointments.actions import set_status_by_sql
from tests.support.clients import create_access_token, create_client
from tests.support.environment import DATABASE_NAME, DATABASE_URL, execute_sql
from tests.support.factories import (
    create_appointment,
    create_clinic,
    create_doctor,
    create_member,
    create_patient,
    create_slot,
    parse_ist,
)
from tests.support.live_server import run_live_server, wait_until

LISTENER_FILTER = f"datname = '{DATABASE_NAME}' AND query LIKE 'LISTEN%'"


@pytest.fixture(autouse=True)
def clock():
    """The server process reads the real clock, so sessions must too."""


@pytest.fixture(scope="module")
def server_url(database):
    with run_live_server() as url:
        yield url


@pytest.fixture
def connect_feed(server_url):
    wait_until(lambda: execute_sql(f"SELECT 1 FROM pg_stat_activity WHERE {LISTENER_FILTER}"))
    clients = []

    def connect(access_token):
        client = Client(reconnection=False)
        client.events = []
        client.on("*", lambda event, data: client.events.append((event, data)))
        clients.append(client)
        client.connect(
            server_url, auth={"accessToken": access_token}, transports="websocket", wait_timeout=10
        )
        return client

    yield connect
    for client in clients:
        client.eio.disconnect(abort=True)


@pytest.fixture
def member(clinic):
    return create_member(clinic, "frontdesk")


@pytest.fixture
def feed(connect_feed, member):
    return connect_feed(create_access_token(member))


def wait_for_event_ids(feed):
    wait_until(lambda: feed.events)
    return [data["id"] for _, data in feed.events]


def test_insert_emits_created_with_ids_only(feed, doctor):
    appointment = create_appointment(doctor, parse_ist("10:00"))

    wait_until(lambda: feed.events)

    data = {"id": str(appointment.id), "doctorId": str(doctor.id), "serviceDate": "2027-01-11"}
    assert feed.events == [("appointment.created", data)]


def test_update_emits_updated(feed, doctor):
    appointment = create_appointment(doctor)

    set_status_by_sql(appointment, "cancelled")

    wait_until(lambda: len(feed.events) == 2)
    assert {event for event, _ in feed.events} == {"appointment.created", "appointment.updated"}


def test_delete_emits_updated(feed, doctor):
    appointment = create_appointment(doctor)

    execute_sql("DELETE FROM appointment WHERE id = %s", [appointment.id])

    wait_until(lambda: len(feed.events) == 2)
    assert {event for event, _ in feed.events} == {"appointment.created", "appointment.updated"}


def test_rollback_emits_nothing(feed, clinic, doctor):
    parameters = [create_slot(doctor).id, create_patient(clinic).id]
    with psycopg.connect(DATABASE_URL) as connection:
        connection.execute(
            "INSERT INTO appointment (slot_id, patient_id) VALUES (%s, %s)", parameters
        )
        connection.rollback()

    committed = create_appointment(doctor)

    assert wait_for_event_ids(feed) == [str(committed.id)]


def test_other_clinics_events_are_not_delivered(feed, doctor):
    create_appointment(create_doctor(create_clinic()))

    own = create_appointment(doctor)

    assert wait_for_event_ids(feed) == [str(own.id)]


@pytest.mark.parametrize("scope", ["password_only", "enrolment"])
def test_limited_session_is_refused(connect_feed, member, scope):
    with pytest.raises(SocketConnectionError):
        connect_feed(create_access_token(member, scope))


def test_missing_token_is_refused(connect_feed):
    with pytest.raises(SocketConnectionError):
        connect_feed(None)


def test_sign_out_closes_the_socket(connect_feed, member):
    access_token = create_access_token(member)
    feed = connect_feed(access_token)

    create_client(access_token).post("/auth/signout")

    wait_until(lambda: not feed.connected)


@pytest.mark.parametrize("assignment", ["active = false", "role = 'accounts'"])
def test_member_change_closes_the_socket(feed, member, assignment):
    execute_sql(f"UPDATE staff_member SET {assignment} WHERE id = %s", [member.id])

    wait_until(lambda: not feed.connected)


def test_listener_reconnection_closes_sockets(feed):
    execute_sql(f"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE {LISTENER_FILTER}")

    wait_until(lambda: not feed.connected)
