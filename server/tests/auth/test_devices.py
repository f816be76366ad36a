from datetime import timedelta

from tests.support.clients import create_member_client


def list_devices(client):
    return client.get("/auth/sessions").json["items"]


def test_current_device_is_listed_first(member, member_client, clock):
    clock.shift(timedelta(seconds=10))
    create_member_client(member, "waiting_room")

    assert [device["isCurrent"] for device in list_devices(member_client)] == [True, False]


def test_password_only_session_is_not_listed(member, member_client):
    create_member_client(member, "password_only")

    assert len(list_devices(member_client)) == 1


def test_idle_session_is_not_listed(member, member_client, clock):
    clock.shift(timedelta(hours=24))

    assert len(list_devices(create_member_client(member))) == 1


def test_remote_sign_out_ends_the_session(member, member_client):
    other_client = create_member_client(member)

    member_client.delete(f"/auth/sessions/{list_devices(other_client)[0]['id']}")

    assert other_client.get("/me").status_code == 401


def test_colleague_session_is_not_found(member_client, desk_client):
    response = member_client.delete(f"/auth/sessions/{list_devices(desk_client)[0]['id']}")

    assert response.status_code == 404
