from datetime import timedelta

import jwt
import pytest
import time_machine

from tests.assertions import assert_error


def test_sign_out_invalidates_the_token(crew):
    assert crew.client.post("/auth/sign-out").status_code == 204

    assert_error(crew.client.get("/me"), 401, "unauthenticated")


@pytest.mark.parametrize(("day_count", "status"), [(29, 200), (30, 401)])
def test_session_lasts_thirty_days(crew, day_count, status):
    with time_machine.travel(timedelta(days=day_count)):
        assert crew.client.get("/me").status_code == status


@pytest.mark.parametrize(("key", "algorithm"), [("another key" * 4, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_refused(anonymous_client, crew, key, algorithm):
    token = crew.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert_error(anonymous_client.get("/me", headers=headers), 401, "unauthenticated")


def test_display_name_is_trimmed_and_stored(crew):
    crew.client.patch("/me", json={"displayName": "  Post 14 "})

    assert crew.client.get("/me").json["displayName"] == "Post 14"
