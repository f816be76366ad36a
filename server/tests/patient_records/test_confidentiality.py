"""Searches everything that the server writes for values that it must encrypt."""

import logging
import subprocess
from uuid import uuid4

import pytest

from tests.patient_records.factories import build_identity, open_record
from tests.reports.factories import build_upload_request
from tests.support.environment import DATABASE_URL, MEDIA_DIRECTORY
from tests.support.factories import TOTP_SECRET, create_appointment
from tests.support.images import build_image

NAME = "Zubeida Contractor"
PHONE = "9890054321"
CAPTION = "Left wrist X-ray"
NOTE = "Prefers an evening slot"
PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
SECRETS = [*(text.encode() for text in (NAME, PHONE, CAPTION, NOTE, TOTP_SECRET)), PNG_SIGNATURE]


def find_secrets(content):
    """pg_dump writes a bytea column in hexadecimal."""
    return [secret for secret in SECRETS if secret in content or secret.hex().encode() in content]


@pytest.fixture
def patient_id(admin_client, doctor, caplog):
    """A patient whose every encrypted value has been written and read through the API."""
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    appointment = create_appointment(doctor)
    patient_id = appointment.patient_id
    recall = {"id": uuid4(), "patientId": patient_id, "doctorId": doctor.id, "dueOn": "2027-01-12"}
    responses = [
        admin_client.put(f"/patients/{patient_id}", json=build_identity(name=NAME, phone=PHONE)),
        admin_client.post("/patients/search", json={"phone": PHONE}),
        admin_client.post(**build_upload_request(appointment, build_image("PNG"), caption=CAPTION)),
        admin_client.post("/recalls", json=recall | {"note": NOTE}),
        open_record(admin_client, patient_id),
    ]
    assert [response.status_code for response in responses] == [200, 200, 201, 201, 200]
    return patient_id


def test_database_dump_holds_no_plaintext(patient_id):
    dump = subprocess.run(["pg_dump", DATABASE_URL], capture_output=True, check=True).stdout

    assert str(patient_id).encode() in dump
    assert find_secrets(dump) == []


@pytest.mark.usefixtures("patient_id")
def test_media_directory_holds_no_plaintext(clinic):
    paths = list((MEDIA_DIRECTORY / "reports" / str(clinic.id)).iterdir())

    assert len(paths) == 2
    assert find_secrets(b"".join(bytes(path) + path.read_bytes() for path in paths)) == []


@pytest.mark.usefixtures("patient_id")
def test_logs_hold_no_plaintext(caplog):
    log_text = "\n".join(record.getMessage() for record in caplog.get_records("setup"))

    assert "INSERT INTO report" in log_text
    assert find_secrets(log_text.encode()) == []


def test_validation_error_repeats_no_input(admin_client, patient_id):
    identity = build_identity(name=f"{NAME}\0", phone=f"{PHONE}00")

    response = admin_client.put(f"/patients/{patient_id}", json=identity)

    assert set(response.json["fieldErrors"]) == {"name", "phone"}
    assert find_secrets(response.data) == []
