from datetime import timedelta

import pytest
import time_machine

from stagewatch.errors import ApiError, ErrorCode
from tests.assertions import assert_error
from tests.concurrency import run_concurrently

EMAIL = "marshal@example.com"


@pytest.fixture
def request_code(anonymous_client):
    return lambda email=EMAIL: anonymous_client.post("/auth/request", json={"email": email})


@pytest.fixture
def verify_code(anonymous_client):
    def verify_code(code, email=EMAIL):
        return anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return verify_code


@pytest.fixture
def receive_code(request_code, mailer):
    def receive_code():
        assert request_code().status_code == 204
        return mailer.codes_by_email[EMAIL]

    return receive_code


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def submit_wrong_codes(verify_code, code, count):
    for _ in range(count):
        assert_error(verify_code(build_wrong_code(code)), 401, "invalid_code")


def test_code_gives_a_token_for_a_new_user_without_name(
    anonymous_client, receive_code, verify_code
):
    session = verify_code(receive_code()).json

    user = anonymous_client.get("/me", headers={"Authorization": f"Bearer {session['token']}"}).json
    assert user == session["user"] == {"id": user["id"], "email": EMAIL, "displayName": None}


def test_email_ignores_case_and_surrounding_spaces(receive_code, verify_code):
    first_user = verify_code(receive_code()).json["user"]

    assert verify_code(receive_code(), " Marshal@EXAMPLE.com ").json["user"] == first_user


def test_only_a_hash_of_the_code_is_stored(receive_code, database):
    code = receive_code()

    (code_hash,) = database.execute("SELECT code_hash FROM sign_in_codes").fetchone()
    assert len(code_hash) == 64
    assert code_hash != code


def test_code_is_single_use_under_concurrency(receive_code, verify_code):
    code = receive_code()

    responses = run_concurrently(*[lambda: verify_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_code_expires_after_ten_minutes(receive_code, verify_code):
    code = receive_code()

    with time_machine.travel(timedelta(minutes=10)):
        assert_error(verify_code(code), 401, "invalid_code")


def test_code_of_another_email_is_refused(receive_code, request_code, verify_code):
    request_code("other@example.com")

    assert_error(verify_code(receive_code(), "other@example.com"), 401, "invalid_code")


def test_five_failures_lock_verification_and_requests(receive_code, request_code, verify_code):
    code = receive_code()
    submit_wrong_codes(verify_code, code, 5)

    assert_error(verify_code(code), 429, "sign_in_locked")
    assert_error(request_code(), 429, "sign_in_locked")


def test_concurrent_guesses_get_only_five_attempts(receive_code, verify_code):
    wrong_code = build_wrong_code(receive_code())

    responses = run_concurrently(*[lambda: verify_code(wrong_code)] * 8)

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 3


def test_new_code_keeps_the_failure_count(receive_code, verify_code):
    submit_wrong_codes(verify_code, receive_code(), 4)
    code = receive_code()
    submit_wrong_codes(verify_code, code, 1)

    assert_error(verify_code(code), 429, "sign_in_locked")


def test_lockout_ends_after_fifteen_minutes(receive_code, verify_code):
    submit_wrong_codes(verify_code, receive_code(), 5)

    with time_machine.travel(timedelta(minutes=15)):
        assert verify_code(receive_code()).status_code == 200


def test_lockout_leaves_existing_sessions_valid(anonymous_client, receive_code, verify_code):
    headers = {"Authorization": f"Bearer {verify_code(receive_code()).json['token']}"}

    submit_wrong_codes(verify_code, receive_code(), 5)

    assert anonymous_client.get("/me", headers=headers).status_code == 200


def test_sixth_code_for_one_email_is_refused_for_fifteen_minutes(receive_code, request_code):
    for _ in range(5):
        receive_code()

    assert_error(request_code(), 429, "rate_limited")
    with time_machine.travel(timedelta(minutes=15)):
        assert request_code().status_code == 204


def test_sign_in_resets_the_email_limit(receive_code, request_code, verify_code):
    codes = [receive_code() for _ in range(5)]

    verify_code(codes[-1])

    assert request_code().status_code == 204


def test_client_address_is_limited_to_300_codes(request_code, database):
    request_code("first@example.com")
    database.execute("UPDATE rate_limit_counters SET count = 299 WHERE subject = '127.0.0.1'")

    assert request_code("second@example.com").status_code == 204
    assert_error(request_code("third@example.com"), 429, "rate_limited")


def test_failed_mail_does_not_count_against_the_email(request_code, mailer, monkeypatch):
    def raise_mail_unavailable(email, code):
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed")

    monkeypatch.setattr(mailer, "send_sign_in_code", raise_mail_unavailable)

    for _ in range(6):
        assert_error(request_code(), 503, "mail_unavailable")


@pytest.mark.parametrize(
    ("table", "expected_count"), [("sign_in_codes", 1), ("sessions", 0), ("rate_limit_counters", 2)]
)
def test_request_deletes_expired_rows(factory, request_code, database, table, expected_count):
    factory.create_user()
    request_code("abandoned@example.com")

    with time_machine.travel(timedelta(days=32)):
        request_code()

    assert database.execute(f"SELECT FROM {table}").rowcount == expected_count


def test_request_keeps_valid_sessions(request_code, crew):
    with time_machine.travel(timedelta(days=29)):
        request_code()

        assert crew.client.get("/me").status_code == 200
