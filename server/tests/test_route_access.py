"""Walks every route. A new route fails here until its feature lists it in `ROUTE_CASES`."""

import json
import re
from importlib import import_module
from pathlib import Path
from uuid import uuid4

import pytest
from flask import Flask

from baari.app import Application
from baari.core.access import enforce_access_rule
from baari.core.errors import ForbiddenError
from baari.openapi import build_document
from tests.support.clients import create_client, create_member_client, create_role_client
from tests.support.factories import create_appointment, create_clinic, create_doctor, create_member
from tests.support.route_cases import ALL_ROLES

APP = Application()
DOCUMENT = build_document()
RULES = {
    APP.view_functions[rule.endpoint].__name__: rule
    for rule in APP.url_map.iter_rules()
    if rule.endpoint != "static"
}
CASES = {
    name: case
    for path in sorted(Path(__file__).parent.glob("*/route_cases.py"))
    if path.parent.name != "support"
    for name, case in import_module(f"tests.{path.parent.name}.route_cases").ROUTE_CASES.items()
}
PRIVATE_ROUTES = [name for name, case in CASES.items() if not case.is_public]
OPERATIONS = {
    operation["operationId"]: operation
    for path_item in DOCUMENT["paths"].values()
    for operation in path_item.values()
}


def get_method(name):
    (method,) = RULES[name].methods - {"HEAD", "OPTIONS"}
    return method


def send_empty_request(client, name):
    path = re.sub(r"<[^>]+>", str(uuid4()), RULES[name].rule)
    return client.open(path, method=get_method(name))


def has_row_reference(name):
    operation = OPERATIONS[name]
    request_text = json.dumps([operation["parameters"], operation.get("requestBody")])
    for schema_name in re.findall(r"schemas/(\w+)", request_text):
        request_text += json.dumps(DOCUMENT["components"]["schemas"][schema_name])
    return re.search(r'(_id|[a-z]Ids?)"', request_text) is not None


def test_every_route_has_a_case():
    assert set(CASES) == set(RULES)


def test_every_route_has_a_unique_view_name():
    assert len(RULES) == len(APP.view_functions.keys() - {"static"})


def test_route_without_access_rule_is_forbidden():
    app = Flask(__name__)
    app.add_url_rule("/undeclared", "undeclared", lambda: "")

    with app.test_request_context("/undeclared"), pytest.raises(ForbiddenError):
        enforce_access_rule()


@pytest.mark.parametrize("name", PRIVATE_ROUTES)
def test_route_refuses_request_without_session(name):
    assert send_empty_request(create_client(), name).status_code == 401


@pytest.mark.parametrize("name", PRIVATE_ROUTES)
def test_route_admits_only_its_limited_scopes(name, clinic):
    member = create_member(clinic)

    admitted_scopes = {
        scope
        for scope in ("enrolment", "password_only", "waiting_room")
        if send_empty_request(create_member_client(member, scope), name).status_code
        not in (401, 403)
    }

    assert admitted_scopes == set(CASES[name].limited_scopes)


@pytest.mark.parametrize("name", PRIVATE_ROUTES)
def test_route_admits_only_its_roles(name, clinic):
    admitted_roles = {
        role
        for role in ALL_ROLES
        if send_empty_request(create_role_client(clinic, role), name).status_code not in (401, 403)
    }

    assert admitted_roles == CASES[name].roles


ROW_ROUTES = [name for name in PRIVATE_ROUTES if CASES[name].roles and has_row_reference(name)]


@pytest.mark.parametrize("name", ROW_ROUTES)
class TestRouteWithRowReference:
    def test_accepts_own_clinic_id(self, name, clinic, admin_client):
        request = CASES[name].build_request(clinic)

        response = admin_client.open(method=get_method(name), **request)

        assert response.status_code < 300, response.json

    def test_returns_404_for_other_clinic_id(self, name, admin_client):
        request = CASES[name].build_request(create_clinic())

        assert admin_client.open(method=get_method(name), **request).status_code == 404


@pytest.mark.parametrize("name", [name for name in ROW_ROUTES if "doctor" in CASES[name].roles])
def test_route_returns_404_to_a_doctor_for_a_colleague_row(name, clinic):
    member = create_member(clinic, "doctor")
    create_appointment(create_doctor(clinic, staff_id=member.id))
    client = create_member_client(member)
    request = CASES[name].build_request(clinic)

    assert client.open(method=get_method(name), **request).status_code == 404


@pytest.mark.parametrize(
    ("name", "location", "field"),
    [
        ("create_appointment", "json", "slotId"),
        ("create_appointment", "json", "patientId"),
        ("reschedule_appointment", "json", "slotId"),
        ("update_doctor", "json", "departmentId"),
        ("create_recall", "json", "patientId"),
        ("create_recall", "json", "doctorId"),
        ("list_audit_entries", "query_string", "staffId"),
        ("list_audit_entries", "query_string", "patientId"),
    ],
)
def test_route_returns_404_for_one_other_clinic_id_among_own_ids(
    name, location, field, clinic, admin_client
):
    request = CASES[name].build_request(clinic)
    request[location][field] = CASES[name].build_request(create_clinic())[location][field]

    assert admin_client.open(method=get_method(name), **request).status_code == 404
