import pytest

from tests.support.clients import create_member_client, run_concurrently
from tests.support.factories import create_member
from tests.test_route_access import PRIVATE_ROUTES, send_empty_request


def post_exit(client, exit_pin):
    return client.post("/waiting-room/exit", json={"exitPin": exit_pin})


def test_board_session_reaches_only_the_board_routes(board_client):
    # Signing out ends the session, so it has its own test.
    names = [name for name in PRIVATE_ROUTES if name != "sign_out"]

    admitted_names = {
        name
        for name in names
        if send_empty_request(board_client, name).status_code not in (401, 403)
    }

    assert admitted_names == {"get_waiting_room", "exit_waiting_room"}


def test_board_session_can_sign_out(board_client):
    assert board_client.post("/auth/signout").status_code == 204


def test_refusal_names_the_session_scope(board_client):
    response = board_client.get("/me")

    assert (response.status_code, response.json["sessionScope"]) == (403, "waiting_room")


def test_opening_the_board_keeps_the_members_other_session(clinic):
    member = create_member(clinic, "frontdesk")
    other_client = create_member_client(member)

    create_member_client(member).post("/waiting-room/open", json={"exitPin": "4821"})

    assert other_client.get("/me").status_code == 200


@pytest.mark.parametrize("exit_pin", ["123", "12345", "12a4", "1234\n", "१२३४"])
def test_malformed_pin_is_refused(desk_client, exit_pin):
    assert desk_client.post("/waiting-room/open", json={"exitPin": exit_pin}).status_code == 422


def test_concurrent_opens_store_one_pin(desk_client):
    responses = run_concurrently(
        lambda exit_pin: desk_client.post("/waiting-room/open", json={"exitPin": exit_pin}),
        ["1111", "2222"],
    )

    assert sorted(response.status_code for response in responses) == [204, 403]


def test_correct_pin_restores_the_session(board_client):
    post_exit(board_client, "4821")

    assert board_client.get("/me").status_code == 200


def test_wrong_pin_returns_the_remaining_attempt_count(board_client):
    response = post_exit(board_client, "0000")

    assert (response.json["code"], response.json["remainingAttemptCount"]) == (
        "invalid_exit_pin",
        4,
    )


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 401)])
def test_fifth_wrong_pin_ends_the_session(board_client, failure_count, expected_status):
    for _ in range(failure_count):
        post_exit(board_client, "0000")

    assert post_exit(board_client, "4821").status_code == expected_status


def test_concurrent_wrong_pins_are_all_counted(board_client):
    responses = run_concurrently(lambda exit_pin: post_exit(board_client, exit_pin), ["0000"] * 7)

    assert sorted(response.status_code for response in responses) == [401] * 3 + [422] * 4


def test_reopening_replaces_the_pin(board_client):
    post_exit(board_client, "4821")
    board_client.post("/waiting-room/open", json={"exitPin": "7350"})

    assert post_exit(board_client, "4821").status_code == 422
