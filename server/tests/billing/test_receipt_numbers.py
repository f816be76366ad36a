from datetime import datetime

from baari.billing.receipt_numbers import allocate_receipt_number
from baari.core.clock import get_now
from baari.core.database import db
from tests.billing.actions import collect_payment
from tests.billing.factories import create_payment
from tests.support.clients import run_concurrently
from tests.support.environment import get_app
from tests.support.factories import create_appointment, create_clinic, create_doctor


def test_each_clinic_starts_at_one(appointment):
    create_payment(create_appointment(create_doctor(create_clinic())))

    assert create_payment(appointment).receipt_number == "R/26-27/000001"


def test_numbering_restarts_on_1_april_in_ist(doctor):
    instants = ["2026-03-31T18:29:59Z", "2026-03-31T18:30:00Z"]

    payments = [
        create_payment(create_appointment(doctor), occurred_at=datetime.fromisoformat(instant))
        for instant in instants
    ]

    assert [payment.receipt_number for payment in payments] == ["R/25-26/000001", "R/26-27/000001"]


def test_rolled_back_number_is_used_again(clinic, appointment):
    with get_app().app_context():
        allocate_receipt_number(clinic.id, get_now())
        db.session.rollback()

    assert create_payment(appointment).receipt_number == "R/26-27/000001"


def test_concurrent_collections_and_refusals_leave_no_gap(desk_client, doctor):
    appointments = [create_appointment(doctor) for _ in range(5)]

    responses = run_concurrently(
        lambda appointment: collect_payment(desk_client, appointment), appointments * 2
    )

    numbers = [
        response.json["receiptNumber"] for response in responses if response.status_code == 201
    ]
    assert sorted(numbers) == [f"R/26-27/00000{serial_number}" for serial_number in range(1, 6)]
