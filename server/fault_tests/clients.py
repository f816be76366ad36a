"""A clinic, its desks and its screens, which use the API as the app does."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from datetime import timedelta
from random import Random
from threading import Event
from uuid import uuid4

import pyotp
import requests
import socketio

from baari.core.clock import get_today
from tests.support.factories import PASSWORD, generate_email
from tests.support.live_server import wait_until

RETRY_DELAY_SECONDS = 0.2
RETRY_TIMEOUT_SECONDS = 60
MAX_BOOKING_COUNT_PER_DESK = 300
# Desks choose among the first few open slots, so that they compete for them.
CONTESTED_SLOT_COUNT = 3
NEW_PATIENT = {"name": "Asha Kulkarni", "phone": "9822054321", "birthYear": 1975, "sex": "f"}


class ClinicClient:
    """Signs up a clinic with three doctors and a day of five-minute slots."""

    def __init__(self, deployment):
        self.deployment = deployment
        self.email = generate_email()
        self.date = str(get_today() + timedelta(days=2))
        self.retry_count = 0
        self.access_token = None
        self.sign_up()
        self.slot_ids = self.publish_slots()

    def send_with_retries(self, method, path, **arguments):
        """Repeat the identical request until it gets an answer other than 502 or 503."""
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = self.deployment.send_request(
                    method, path, self.access_token, **arguments
                )
                if response.status_code not in (502, 503):
                    assert response.status_code in (200, 201, 409), response.text
                    return response
            except requests.RequestException:
                pass  # The outcome is unknown, so the request is repeated.
            self.retry_count += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed for {RETRY_TIMEOUT_SECONDS} s")

    def get_items(self, path, **parameters):
        return self.send_with_retries("GET", path, params=parameters).json()["items"]

    def post_json(self, path, **body):
        return self.send_with_retries("POST", path, json=body)

    def sign_up(self):
        response = self.post_json(
            "/auth/signup", email=self.email, password=PASSWORD, clinicName="Clinic"
        )
        self.access_token = response.json()["accessToken"]
        code = pyotp.TOTP(self.post_json("/auth/totp/enrol").json()["secret"]).now()
        response = self.post_json("/auth/totp/verify", code=code, device="Pixel 8")
        self.access_token = response.json()["accessToken"]
        self.id = self.send_with_retries("GET", "/me").json()["clinic"]["id"]

    def publish_slots(self):
        (department,) = self.get_items("/departments")
        fields = {
            "specialty": "General Medicine",
            "departmentId": department["id"],
            "feePaise": 50000,
        }
        doctor_ids = [
            self.post_json("/doctors", name=name, registrationNo=name, **fields).json()["id"]
            for name in ("Dr Rao", "Dr Menon", "Dr Shaikh")
        ]
        self.post_json(
            "/slots/bulk",
            doctorIds=doctor_ids,
            startDate=self.date,
            endDate=self.date,
            weekdays=[1, 2, 3, 4, 5, 6, 7],
            startTime="00:00",
            endTime="23:55",
            slotDurationMinutes=5,
            action="publish",
        )
        return [
            slot["id"]
            for doctor_id in doctor_ids
            for slot in self.get_items("/slots", doctorId=doctor_id, date=self.date)
        ]

    def book_slot(self, slot_id):
        return self.post_json(
            "/appointments",
            id=str(uuid4()),
            slotId=slot_id,
            shouldCheckIn=False,
            newPatient=NEW_PATIENT,
        )

    def collect_payment(self, appointment_id):
        path = f"/appointments/{appointment_id}/collections"
        return self.post_json(path, id=str(uuid4()), basePaise=50000, method="cash")


class Desks:
    """Books and collects from several threads, and records each acknowledged write."""

    def __init__(self, clinic):
        self.clinic = clinic
        self.stop_event = Event()
        self.bookings = []
        self.payments = []

    def run_desk(self, desk_index):
        random = Random(desk_index)
        for _ in range(MAX_BOOKING_COUNT_PER_DESK):
            if self.stop_event.wait(0.1):
                return
            taken_ids = {booking["slotId"] for booking in self.bookings}
            open_ids = [id_ for id_ in self.clinic.slot_ids if id_ not in taken_ids]
            response = self.clinic.book_slot(random.choice(open_ids[:CONTESTED_SLOT_COUNT]))
            if response.status_code == 201:
                self.bookings.append(response.json())
            if self.bookings:
                # Several desks may try to collect for the latest booking.
                response = self.clinic.collect_payment(self.bookings[-1]["id"])
                if response.status_code == 201:
                    self.payments.append(response.json())


class DayScreen:
    """Refetches the day on each connect and after each event, and at no other time."""

    def __init__(self, clinic):
        self.clinic = clinic
        self.stop_event = Event()
        self.stale_event = Event()
        self.appointments = None

    def follow_connection(self):
        session = requests.Session()
        session.verify = str(self.clinic.deployment.ca_path)
        client = socketio.Client(reconnection=False, http_session=session, handle_sigint=False)
        client.on("*", lambda *_arguments: self.stale_event.set())
        auth = {"accessToken": self.clinic.access_token}
        client.connect(
            self.clinic.deployment.proxy.url, auth=auth, transports="websocket", wait_timeout=10
        )
        try:
            self.stale_event.set()
            while client.connected and not self.stop_event.is_set():
                if self.stale_event.wait(RETRY_DELAY_SECONDS):
                    self.stale_event.clear()
                    self.appointments = self.clinic.get_items(
                        "/appointments", date=self.clinic.date
                    )
        finally:
            client.eio.disconnect(abort=True)

    def follow_feed(self):
        while not self.stop_event.wait(RETRY_DELAY_SECONDS):
            with suppress(socketio.exceptions.ConnectionError):
                self.follow_connection()


@contextmanager
def open_day_screens(clinic, screen_count):
    screens = [DayScreen(clinic) for _ in range(screen_count)]
    with ThreadPoolExecutor(screen_count) as executor:
        futures = [executor.submit(screen.follow_feed) for screen in screens]
        try:
            wait_until(lambda: all(screen.appointments is not None for screen in screens))
            yield screens
        finally:
            for screen in screens:
                screen.stop_event.set()
        for future in futures:
            future.result()


@contextmanager
def run_desks(clinic, desk_count):
    desks = Desks(clinic)
    with ThreadPoolExecutor(desk_count) as executor:
        futures = [executor.submit(desks.run_desk, index) for index in range(desk_count)]
        try:
            yield desks
        finally:
            desks.stop_event.set()
        for future in futures:
            future.result()
