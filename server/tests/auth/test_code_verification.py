import pytest

from tests.support.accounts import WRONG_CODE, submit_code
from tests.support.clients import (
    create_client,
    create_member_client,
    generate_code,
    run_concurrently,
)


def verify_in_new_session(member, code):
    return submit_code(create_member_client(member, "password_only"), code)


def fail_verification(member, attempt_count):
    return [verify_in_new_session(member, WRONG_CODE) for _ in range(attempt_count)][-1]


def test_valid_code_issues_a_full_session(member):
    access_token = verify_in_new_session(member, generate_code()).json["accessToken"]

    assert create_client(access_token).get("/me").json["id"] == str(member.id)


def test_valid_code_ends_the_password_session(member):
    client = create_member_client(member, "password_only")
    submit_code(client, generate_code())

    assert submit_code(client, generate_code(step_offset=1)).status_code == 401


@pytest.mark.parametrize(
    ("step_offset", "expected_status"), [(-2, 422), (-1, 200), (0, 200), (1, 200), (2, 422)]
)
def test_code_is_valid_within_one_step(member, step_offset, expected_status):
    response = verify_in_new_session(member, generate_code(step_offset=step_offset))

    assert response.status_code == expected_status


def test_pasted_code_may_contain_a_space(member):
    code = generate_code()

    assert verify_in_new_session(member, f"{code[:3]} {code[3:]}").status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "１２３４５６"])
def test_malformed_code_gets_a_field_error(member, code):
    assert list(verify_in_new_session(member, code).json["fieldErrors"]) == ["code"]


def test_replayed_code_is_refused(member):
    verify_in_new_session(member, generate_code())

    assert verify_in_new_session(member, generate_code()).json["code"] == "code_already_used"


def test_one_code_opens_one_session_under_concurrency(member):
    responses = run_concurrently(
        lambda code: verify_in_new_session(member, code), [generate_code()] * 5
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422, 422]


def test_wrong_code_reports_remaining_attempts(member):
    assert fail_verification(member, 2).json["remainingAttemptCount"] == 3


def test_fifth_failure_across_sessions_locks_for_900_seconds(member):
    response = fail_verification(member, 5)

    assert (response.status_code, response.json["retryAfterSeconds"]) == (423, 900)


def test_concurrent_failures_are_all_counted(member):
    responses = run_concurrently(lambda code: verify_in_new_session(member, code), [WRONG_CODE] * 8)

    assert sorted(response.status_code for response in responses) == [422] * 4 + [423] * 4


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 423), (900, 200)])
def test_lock_ends_after_900_seconds(member, clock, elapsed_seconds, expected_status):
    fail_verification(member, 5)
    clock.shift(elapsed_seconds)

    assert verify_in_new_session(member, generate_code()).status_code == expected_status


def test_lock_keeps_existing_sessions_valid(member):
    client = create_member_client(member)
    fail_verification(member, 5)

    assert client.get("/me").status_code == 200
