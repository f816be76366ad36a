import pytest

from tests.billing.factories import create_payout_account
from tests.support.clients import generate_code
from tests.support.factories import create_clinic, create_doctor, create_member, reload_entity


def put_payout_state(client, clinic, **overrides):
    body = {"revision": 1, "state": "verified", "providerAccountId": "acc_1", **overrides}
    return client.put(f"/platform/clinics/{clinic.id}/payout-account/state", json=body)


def test_suspend_sets_the_status(platform_client, clinic):
    platform_client.post(f"/platform/clinics/{clinic.id}/suspend")

    assert reload_entity(clinic).status == "suspended"


@pytest.mark.parametrize(("is_doctor_active", "expected"), [(True, "live"), (False, "draft")])
def test_restore_recomputes_the_status(platform_client, clinic, is_doctor_active, expected):
    create_member(clinic)
    create_doctor(clinic, active=is_doctor_active)
    platform_client.post(f"/platform/clinics/{clinic.id}/suspend")

    response = platform_client.post(f"/platform/clinics/{clinic.id}/restore")

    assert response.json["status"] == expected


def test_clinic_without_active_staff_cannot_be_restored(platform_client):
    clinic = create_clinic(status="suspended")
    create_member(clinic, active=False)

    response = platform_client.post(f"/platform/clinics/{clinic.id}/restore")

    assert response.json["code"] == "clinic_closed"


@pytest.mark.parametrize("state", ["verified", "rejected"])
def test_payout_state_reaches_the_clinic(platform_client, admin_client, clinic, state):
    create_payout_account(clinic)

    put_payout_state(platform_client, clinic, state=state)

    assert admin_client.get("/payout-settings").json["account"]["state"] == state


def test_verified_state_needs_a_provider_account(platform_client, clinic):
    create_payout_account(clinic)

    assert put_payout_state(platform_client, clinic, providerAccountId=None).status_code == 422


def test_account_edited_during_verification_is_not_verified(platform_client, admin_client, clinic):
    create_payout_account(clinic)
    edit = {
        "holder": "Neha Patil",
        "accountNumber": "123456789",
        "accountNumberConfirmation": "123456789",
        "ifsc": "SBIN0000454",
        "code": generate_code(),
    }
    admin_client.put("/payout-settings/account", json=edit)

    assert put_payout_state(platform_client, clinic).json["code"] == "payout_account_changed"
