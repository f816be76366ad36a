"""Runs the examples of docs/patient-app.md, in order."""

import json
import re
from datetime import datetime
from uuid import uuid4

from sqlalchemy import text

from baari.core.database import db
from tests.billing.factories import create_payout_account
from tests.platform_api.route_cases import ROUTE_NAMES
from tests.reports.factories import create_report
from tests.support.environment import SERVER_DIRECTORY, get_app
from tests.support.factories import (
    create_appointment,
    create_department,
    create_doctor,
    create_member,
    create_patient,
    create_slot,
    parse_ist,
)
from tests.test_route_access import RULES, get_method

DOCUMENT = (SERVER_DIRECTORY.parent / "docs" / "patient-app.md").read_text()
# The ids that the server generates, which the examples can't state.
GENERATED_ID = "<transactionId>"


def list_code_blocks(language):
    return re.findall(rf"```{language}\n(.*?)```", DOCUMENT, re.DOTALL)


def parse_message(block, ids):
    """Return the words of the start line, and the JSON body if there is one."""
    message = re.sub(r"<(\w+)>", lambda match: str(ids.get(match[1], match[0])), block)
    start_line, _, body = message.partition("\n")
    return start_line.split(), json.loads(body) if body.strip() else None


def parse_instants(value):
    """The contract allows any offset, and PostgreSQL's time zone selects it."""
    if isinstance(value, list):
        return [parse_instants(item) for item in value]
    if isinstance(value, dict):
        return {
            key: datetime.fromisoformat(item) if key.endswith("At") else parse_instants(item)
            for key, item in value.items()
        }
    return value


def create_example_rows(clinic):
    department = create_department(clinic, "General")
    doctor = create_doctor(clinic, department_id=department.id)
    patient = create_patient(clinic)
    visit = create_appointment(doctor, parse_ist("11:00", "2027-01-04"), patient, "done")
    create_member(clinic)
    create_payout_account(clinic)
    return {
        "clinicId": clinic.id,
        "doctorId": doctor.id,
        "slotId": create_slot(doctor, parse_ist("11:00")).id,
        "patientId": patient.id,
        "appointmentId": uuid4(),
        "pastAppointmentId": visit.id,
        "reportId": create_report(visit).id,
    }


def test_http_examples_get_their_documented_responses(platform_client, clinic):
    ids = create_example_rows(clinic)
    messages = [parse_message(block, ids) for block in list_code_blocks("http")]
    assert messages

    for request, expected_response in zip(messages[::2], messages[1::2], strict=True):
        (method, path), body = request
        (_, expected_status, *_), expected_body = expected_response
        response = platform_client.open(path, method=method, json=body)
        if expected_body.get("id") == GENERATED_ID:
            expected_body["id"] = response.json.get("id")
        assert response.status_code == int(expected_status), path
        assert parse_instants(response.json) == parse_instants(expected_body), path


def test_sql_examples_find_book_read_and_cancel(clinic):
    ids = create_example_rows(clinic)

    with get_app().app_context():
        results = [
            db.session.execute(text(block), {**ids, "now": parse_ist("10:00")}).all()
            for block in list_code_blocks("sql")
        ]

    assert results == [
        [(ids["slotId"], parse_ist("11:00"))],
        [(1, "booked")],
        [(1, "booked", "unpaid", parse_ist("11:00"))],
        [("cancelled",)],
    ]


def test_route_table_lists_every_platform_route():
    documented_routes = re.findall(r"^\| `(\w+) (/platform\S+)`", DOCUMENT, re.MULTILINE)

    assert {(method, re.sub(r"{\w+}", "*", path)) for method, path in documented_routes} == {
        (get_method(name), re.sub(r"<\S+?>", "*", RULES[name].rule)) for name in ROUTE_NAMES
    }
