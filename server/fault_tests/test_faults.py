"""Each fault strikes while desks book and collect. The tests then check what survived."""

from dataclasses import dataclass

import pytest

from fault_tests.clients import ClinicClient, Desks, open_day_screens, run_desks
from tests.support.live_server import wait_until

DESK_COUNT = 6
SCREEN_COUNT = 4


def wait_for_bookings(desks, booking_count=15):
    expected_count = len(desks.bookings) + booking_count
    wait_until(lambda: len(desks.bookings) >= expected_count, timeout_seconds=60)


def kill_each_worker(deployment, desks):
    for worker in deployment.list_workers():
        wait_for_bookings(desks)
        worker.kill()


def restart_postgres(deployment, desks):
    wait_for_bookings(desks)
    deployment.postgres.stop()
    # The desks stop now, so that no later event hides one that a screen missed.
    wait_until(lambda: desks.clinic.retry_count >= 2 * DESK_COUNT)
    desks.stop_event.set()
    deployment.postgres.start()


def stop_redis(deployment, desks):
    deployment.redis.stop()
    try:
        wait_for_bookings(desks)
    finally:
        deployment.redis.start()


@dataclass(frozen=True)
class Outcome:
    clinic: ClinicClient
    desks: Desks
    screens: list

    def fetch_rows(self, statement):
        return self.clinic.deployment.postgres.fetch_rows(statement, [self.clinic.id])


@pytest.fixture(scope="module", params=[kill_each_worker, restart_postgres, stop_redis])
def outcome(request, deployment):
    deployment.wait_for_feed_listeners()
    clinic = ClinicClient(deployment)
    with open_day_screens(clinic, SCREEN_COUNT) as screens:
        with run_desks(clinic, DESK_COUNT) as desks:
            request.param(deployment, desks)
        yield Outcome(clinic, desks, screens)


def test_stored_bookings_are_the_acknowledged_ones(outcome):
    rows = outcome.fetch_rows(
        "SELECT id::text, slot_id::text, token FROM appointment WHERE clinic_id = %s"
    )

    expected = [(item["id"], item["slotId"], item["token"]) for item in outcome.desks.bookings]
    assert sorted(rows) == sorted(expected)


def test_stored_payments_are_the_acknowledged_ones(outcome):
    rows = outcome.fetch_rows(
        "SELECT id::text, receipt_number FROM transaction WHERE clinic_id = %s"
    )

    expected = [(item["id"], item["receiptNumber"]) for item in outcome.desks.payments]
    assert sorted(rows) == sorted(expected)


def test_no_slot_is_booked_twice(outcome):
    slot_ids = [booking["slotId"] for booking in outcome.desks.bookings]

    assert len(set(slot_ids)) == len(slot_ids)


def test_no_token_is_given_twice(outcome):
    tokens = [(booking["doctorId"], booking["token"]) for booking in outcome.desks.bookings]

    assert len(set(tokens)) == len(tokens)


def test_no_appointment_is_paid_twice(outcome):
    appointment_ids = [payment["appointmentId"] for payment in outcome.desks.payments]

    assert len(set(appointment_ids)) == len(appointment_ids)


def test_receipt_numbers_have_no_gap(outcome):
    numbers = [int(payment["receiptNumber"][-6:]) for payment in outcome.desks.payments]

    assert sorted(numbers) == list(range(1, len(numbers) + 1))


def test_failed_bookings_leave_no_patient(outcome):
    rows = outcome.fetch_rows("SELECT id FROM patient WHERE clinic_id = %s")

    assert len(rows) == len(outcome.desks.bookings)


def test_every_screen_converges(outcome):
    expected = outcome.clinic.get_items("/appointments", date=outcome.clinic.date)

    wait_until(lambda: all(screen.appointments == expected for screen in outcome.screens), 60)
