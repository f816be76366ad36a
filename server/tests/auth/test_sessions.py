from datetime import timedelta

import pytest

from tests.support.clients import create_access_token, create_client, create_member_client
from tests.support.environment import create_app_with, execute_sql, get_app
from tests.support.factories import create_member


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 204), (600, 401)])
def test_password_session_lasts_ten_minutes(clinic, clock, elapsed_seconds, expected_status):
    client = create_member_client(create_member(clinic), "password_only")
    clock.shift(elapsed_seconds)

    assert client.post("/auth/signout").status_code == expected_status


@pytest.mark.parametrize(("idle_seconds", "expected_status"), [(86_399, 200), (86_400, 401)])
def test_session_ends_after_24_idle_hours(admin_client, clock, idle_seconds, expected_status):
    clock.shift(idle_seconds)

    assert admin_client.get("/me").status_code == expected_status


def test_active_session_ends_after_14_days(admin_client, clock):
    statuses = []
    for _ in range(28):
        clock.shift(timedelta(hours=12))
        statuses.append(admin_client.get("/me").status_code)

    assert statuses == [200] * 27 + [401]


def test_sign_out_ends_the_session(admin_client):
    admin_client.post("/auth/signout")

    assert admin_client.get("/me").status_code == 401


@pytest.mark.parametrize("assignment", ["active = false", "role = 'accounts'"])
def test_member_change_ends_the_session(clinic, assignment):
    member = create_member(clinic)
    client = create_member_client(member)

    execute_sql(f"UPDATE staff_member SET {assignment} WHERE id = %s", [member.id])

    assert client.get("/me").status_code == 401


def test_malformed_access_token_is_refused():
    assert create_client("not-a-jwt").get("/me").status_code == 401


def test_new_session_deletes_the_members_expired_sessions(clinic, clock):
    member = create_member(clinic)
    create_member_client(member, "password_only")
    clock.shift(600)

    create_member_client(member)

    rows = execute_sql("SELECT scope FROM staff_session WHERE staff_id = %s", [member.id])
    assert rows == [("full",)]


def test_token_that_was_used_before_is_refused_under_another_secret(clinic):
    headers = {"Authorization": f"Bearer {create_access_token(create_member(clinic))}"}
    get_app().test_client().get("/me", headers=headers)

    response = create_app_with(jwt_secret="k" * 32).test_client().get("/me", headers=headers)

    assert response.status_code == 401
