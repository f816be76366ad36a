import logging

import pytest

from tests.billing.actions import get_bill
from tests.billing.factories import create_payout_account
from tests.support.clients import generate_code
from tests.support.environment import execute_sql

ACCOUNT_NUMBER = "50100123456789"


def save_account(client, number=ACCOUNT_NUMBER, **overrides):
    body = {
        "holder": "Sahyadri Family Clinic",
        "accountNumber": number,
        "accountNumberConfirmation": number,
        "ifsc": "HDFC0001234",
        "code": generate_code(),
    }
    return client.put("/payout-settings/account", json=body | overrides)


def save_upi_id(client, upi_id, **overrides):
    body = {"value": upi_id, "code": generate_code()}
    return client.put("/payout-settings/upi-id", json=body | overrides)


def get_settings(client):
    return client.get("/payout-settings").json


def test_new_account_is_pending(admin_client):
    assert save_account(admin_client).json["account"] == {
        "holder": "Sahyadri Family Clinic",
        "accountLast4": "6789",
        "ifsc": "HDFC0001234",
        "state": "pending",
    }


def test_admin_cannot_set_the_state(admin_client):
    assert save_account(admin_client, state="verified").json["account"]["state"] == "pending"


def test_edit_discards_the_verification(admin_client, clinic):
    create_payout_account(clinic, state="verified", provider_account_id="acc_1")

    save_account(admin_client)

    assert execute_sql(
        "SELECT state, provider_account_id FROM payout_account WHERE clinic_id = %s", [clinic.id]
    ) == [("pending", None)]


def test_full_number_reaches_neither_the_database_nor_the_logs(admin_client, clinic, caplog):
    with caplog.at_level(logging.DEBUG), caplog.at_level(logging.DEBUG, "sqlalchemy"):
        save_account(admin_client)

    ((row_text,),) = execute_sql(
        "SELECT payout_account::text FROM payout_account WHERE clinic_id = %s", [clinic.id]
    )
    assert "5010012345" not in row_text + caplog.text


@pytest.mark.parametrize("ifsc", ["hdfc0001234", " HDFC 0001234 "])
def test_ifsc_is_normalized(admin_client, ifsc):
    assert save_account(admin_client, ifsc=ifsc).json["account"]["ifsc"] == "HDFC0001234"


def test_number_may_contain_spaces_and_hyphens(admin_client):
    response = save_account(admin_client, accountNumberConfirmation="5010 0123-4567 89")

    assert response.json["account"]["accountLast4"] == "6789"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("ifsc", "HDFC1001234"),
        ("ifsc", "HDFC000123"),
        ("holder", "  "),
        ("accountNumber", "12345678"),
        ("accountNumberConfirmation", "50100123456788"),
    ],
)
def test_invalid_field_is_refused(admin_client, field, value):
    response = save_account(admin_client, **{field: value})

    assert field in response.json["fieldErrors"]
    assert get_settings(admin_client)["account"] is None


def test_account_edit_needs_a_valid_code(admin_client):
    response = save_account(admin_client, code=generate_code(step_offset=5))

    assert response.json["code"] == "invalid_code"
    assert get_settings(admin_client)["account"] is None


def test_account_edit_needs_an_unused_code(admin_client):
    save_account(admin_client)

    assert save_account(admin_client).json["code"] == "code_already_used"


def test_saved_upi_id_reaches_the_desk(admin_client, desk_client, appointment):
    save_upi_id(admin_client, " Sahyadri.Clinic@OkHDFCBank ")

    assert get_bill(desk_client, appointment)["upiId"] == "sahyadri.clinic@okhdfcbank"


@pytest.mark.parametrize("upi_id", ["other@ybl", None])
def test_upi_id_can_be_replaced_or_removed(admin_client, upi_id):
    save_upi_id(admin_client, "clinic@ybl")

    response = save_upi_id(admin_client, upi_id, code=generate_code(step_offset=1))

    assert response.json["upiId"] == upi_id


@pytest.mark.parametrize("upi_id", ["", "clinic", "clinic@", "a b@ybl", "clinic@ybl&am=1"])
def test_malformed_upi_id_is_refused(admin_client, upi_id):
    assert list(save_upi_id(admin_client, upi_id).json["fieldErrors"]) == ["value"]


def test_upi_id_change_needs_a_valid_code(admin_client):
    response = save_upi_id(admin_client, "clinic@ybl", code=generate_code(step_offset=5))

    assert response.json["code"] == "invalid_code"
    assert get_settings(admin_client)["upiId"] is None
