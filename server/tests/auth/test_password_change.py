from tests.support.accounts import sign_in
from tests.support.clients import create_member_client
from tests.support.factories import PASSWORD

NEW_PASSWORD = "a brand new password"


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password/change", json=body)


def test_change_replaces_the_password(member, member_client):
    change_password(member_client)

    assert sign_in(member.email, NEW_PASSWORD).status_code == 200
    assert sign_in(member.email).status_code == 401


def test_change_revokes_only_the_other_sessions(member, member_client):
    other_client = create_member_client(member)

    change_password(member_client)

    assert member_client.get("/me").status_code == 200
    assert other_client.get("/me").status_code == 401


def test_incorrect_current_password_is_refused(member_client):
    response = change_password(member_client, "wrong password")

    assert (response.status_code, response.json["code"]) == (422, "incorrect_password")


def test_ten_incorrect_passwords_throttle_every_confirmation(member_client):
    for _ in range(10):
        change_password(member_client, "wrong password")

    response = member_client.post("/auth/recovery-codes", json={"password": PASSWORD})

    assert response.status_code == 429
