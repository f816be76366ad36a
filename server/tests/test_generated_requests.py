"""Sends each operation of the OpenAPI document its fields with bad values. None may cause a 5xx.

A request starts valid, from the route's case and the schema, so that it reaches the service.
"""

import json
import re
from io import BytesIO
from random import Random
from urllib.parse import urlencode
from uuid import uuid4

import pytest

from baari.core.rate_limits import limiter
from tests.billing.factories import create_payment, create_payout_account
from tests.support.clients import create_client, create_member_client, generate_code
from tests.support.environment import PLATFORM_SERVICE_KEY
from tests.support.factories import (
    PASSWORD,
    TODAY,
    create_appointment,
    create_clinic,
    create_doctor,
    create_member,
    create_slot,
    generate_email,
)
from tests.support.images import build_image
from tests.test_route_access import CASES, DOCUMENT, OPERATIONS, RULES, get_method

WRONG_TYPES = [None, True, 1.5, [], [[]], {"key": {}}, "", "\0", "🩺"]
BAD_VALUES = {
    "string": ["a\0b", "\ud800", "👩‍⚕️" * 5, "१२३४५६", " " * 20, "'%_\\", "x" * 5000, "9" * 30],
    "integer": [0, -1, 2**31, 2**63, -(10**400), float("inf"), float("nan"), "१२"],
    "date": ["9999-12-31", "0001-01-01", "2000-01-01", "2100-12-31", "2027-02-30", 2**63],
    "date-time": ["9999-12-31T23:59:59-12:00", "0001-01-01T00:00:00+14:00", "2027-01-11T10:00"],
    "time": ["24:00", "00:00", "23:59", "10:00+05:30", "10:00:00.5", 2**63],
    "uuid": ["00000000-0000-0000-0000-000000000000", "ffffffff-ffff-ffff-ffff-ffffffffffff"],
    "email": [
        "a\0@example.com",
        "🩺@example.com",
        "\ud800@example.com",
        "a" * 300 + "@example.com",
    ],
    "binary": [b"", b"\xff\xd8\xff", b"\x89PNG\r\n\x1a\n"],
    "array": [[None], ["\0"], [2**63], [1] * 5000],
}
BAD_BODIES = [b"", b"null", b"[]", b'"text"', b"\xff\xfe", b"[" * 20_000, b"9" * 5000]
COMBINATION_COUNT = 5

EXAMPLES_BY_TYPE = {
    "string": lambda: PASSWORD,
    "integer": lambda: 15,
    "boolean": lambda: True,
    "date": lambda: TODAY,
    "date-time": lambda: f"{TODAY}T10:00:00+05:30",
    "time": lambda: "10:00",
    "uuid": uuid4,
    "email": generate_email,
    "binary": build_image,
    "array": list,
}
EXAMPLES_BY_NAME = {
    "accountNumber": "50100123456789",
    "accountNumberConfirmation": "50100123456789",
    "basePaise": 50000,
    "birthYear": 1975,
    "exitPin": "1234",
    "ifsc": "HDFC0001234",
    "phone": "9822012345",
    "value": "clinic@examplebank",
}


def resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def get_type(schema):
    return schema.get("format") if schema.get("format") in EXAMPLES_BY_TYPE else schema["type"]


def get_input(name):
    """Return the test client's argument that carries the operation's input, and its schema."""
    operation = OPERATIONS[name]
    for content_type, content in operation.get("requestBody", {}).get("content", {}).items():
        argument = "json" if content_type == "application/json" else "data"
        return argument, resolve_schema(content["schema"])
    parameters = [item for item in operation["parameters"] if item["in"] == "query"]
    return "query_string", {
        "properties": {item["name"]: item["schema"] for item in parameters},
        "required": [item["name"] for item in parameters if item.get("required")],
    }


def build_example(schema, name=None):
    if "properties" in schema:
        return {
            name: build_example(resolve_schema(schema["properties"][name]), name)
            for name in schema.get("required", [])
        }
    if name == "code":
        return generate_code()
    if "enum" in schema:
        return schema["enum"][0]
    return EXAMPLES_BY_NAME.get(name) or EXAMPLES_BY_TYPE[get_type(schema)]()


def generate_overrides(schema):
    """Yield `{field: bad_value}` for each field and each bad value of its type."""
    for name, reference in schema.get("properties", {}).items():
        field = resolve_schema(reference)
        for value in WRONG_TYPES + BAD_VALUES.get(get_type(field), []):
            yield {name: value}
        for nested_override in generate_overrides(field):
            yield {name: build_example(field) | nested_override}


def encode_form_value(value):
    if isinstance(value, bytes):
        return BytesIO(value), "scan.jpg"
    return value if isinstance(value, tuple) else str(value).encode(errors="replace").decode()


def encode_input(argument, fields):
    if argument == "json":
        return {"data": json.dumps(fields, default=str), "content_type": "application/json"}
    if argument == "data":
        return {"data": {name: encode_form_value(value) for name, value in fields.items()}}
    return {"query_string": urlencode(fields, errors="surrogatepass")}


def create_scoped_client(member, scope):
    if scope != "waiting_room":
        return create_member_client(member, scope)
    client = create_member_client(member)
    client.post("/waiting-room/open", json={"exitPin": EXAMPLES_BY_NAME["exitPin"]})
    return client


def build_platform_request(clinic, rule, argument):
    """These routes have no `build_request`. They ignore the fields that they don't declare."""
    doctor = create_doctor(clinic)
    appointment = create_appointment(doctor)
    payment = create_payment(appointment, method="online", provider_ref=uuid4().hex)
    path_ids = {
        "clinic_id": clinic.id,
        "appointment_id": appointment.id,
        "patient_id": appointment.patient_id,
    }
    fields = {
        "doctorId": doctor.id,
        "slotId": create_slot(doctor).id,
        "patientId": appointment.patient_id,
        "providerRef": uuid4().hex,
        "paymentProviderRef": payment.provider_ref,
        "revision": create_payout_account(clinic).revision,
    }
    path = re.sub(r"<uuid:(\w+)>", lambda match: str(path_ids.get(match[1], uuid4())), rule)
    return {"path": path, argument: fields}


class RequestSender:
    def __init__(self, name):
        self.name = name
        self.argument, self.schema = get_input(name)
        self.create_rows()

    def create_rows(self):
        case, clinic = CASES[self.name], create_clinic(status="live")
        rule = RULES[self.name].rule
        if rule.startswith("/platform/"):
            self.client = create_client(PLATFORM_SERVICE_KEY)
            self.request = build_platform_request(clinic, rule, self.argument)
        else:
            scope = "full" if case.roles else case.limited_scopes[0]
            self.client = create_scoped_client(create_member(clinic), scope)
            self.request = case.build_request(clinic) if case.build_request else {"path": rule}
        self.fields = build_example(self.schema) | self.request.pop(self.argument, {})

    def send_request(self, **arguments):
        limiter.reset()
        request = self.request | arguments
        response = self.client.open(method=get_method(self.name), buffered=True, **request)
        # A write may have used up its rows, and an upload closes its file.
        if (
            response.status_code < 300 and get_method(self.name) != "GET"
        ) or self.argument == "data":
            self.create_rows()
        return response.status_code

    def send_override(self, override):
        return self.send_request(**encode_input(self.argument, self.fields | override))


@pytest.mark.parametrize("name", OPERATIONS)
def test_bad_field_values_cause_no_server_error(name):
    sender = RequestSender(name)
    overrides = [{}, *generate_overrides(sender.schema)]
    random = Random(name)
    combinations = [
        random.choice(overrides) | random.choice(overrides) for _ in range(COMBINATION_COUNT)
    ]

    failures = [
        ascii(override)[:100]
        for override in overrides + [combination for combination in combinations if combination]
        if sender.send_override(override) >= 500
    ]

    assert failures == []


@pytest.mark.parametrize("name", [name for name in OPERATIONS if "requestBody" in OPERATIONS[name]])
def test_malformed_bodies_cause_no_server_error(name):
    sender = RequestSender(name)

    failures = [
        (content_type, body[:20])
        for content_type in ("application/json", "multipart/form-data; boundary=x")
        for body in BAD_BODIES
        if sender.send_request(data=body, content_type=content_type) >= 500
    ]

    assert failures == []
