import re
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
import time_machine

from stagewatch.memberships import invites
from stagewatch.memberships.roles import Role
from tests.assertions import assert_error
from tests.concurrency import run_concurrently


@pytest.fixture
def newcomer(factory):
    return factory.create_user()


def create_invite(hq, event, lifetime=timedelta(days=1)):
    body = {"role": "MED", "expiresAt": (datetime.now(UTC) + lifetime).isoformat()}
    return hq.client.post(f"/events/{event.id}/invites", json=body)


def redeem_code(user, code):
    return user.client.post("/invites/redeem", json={"code": code})


def test_code_has_six_unambiguous_characters(hq, event):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{6}", create_invite(hq, event).json["code"])


def test_code_collision_is_retried(factory, hq, event, monkeypatch):
    codes = iter([factory.create_invite(event).code, "NEWKEY"])
    monkeypatch.setattr(invites, "generate_code", lambda: next(codes))

    assert create_invite(hq, event).json["code"] == "NEWKEY"


@pytest.mark.parametrize("day_count", [-1, 367])
def test_expiry_outside_the_next_year_is_refused(hq, event, day_count):
    assert_error(create_invite(hq, event, timedelta(days=day_count)), 422, "invalid_input")


def test_redemption_joins_the_event_with_the_invites_role(hq, event, newcomer):
    joined_event = redeem_code(newcomer, create_invite(hq, event).json["code"]).json

    assert (joined_event["id"], joined_event["role"]) == (str(event.id), "MED")
    assert hq.client.get(f"/events/{event.id}/invites").json[0]["usedBy"] == str(newcomer.id)


def test_entry_ignores_case_spaces_and_dashes(factory, event, newcomer):
    factory.create_invite(event, code="K7MQ2X")

    assert redeem_code(newcomer, " k7m-q2 x\n").status_code == 200


def test_expired_code_grants_nothing(factory, event, newcomer):
    invite = factory.create_invite(event, expires_at=datetime.now(UTC))

    assert_error(redeem_code(newcomer, invite.code), 422, "invite_invalid")
    assert newcomer.client.get("/events").json == []


def test_revoked_code_is_invalid(factory, event, hq, newcomer):
    invite = factory.create_invite(event)

    assert hq.client.delete(f"/invites/{invite.code}").status_code == 204

    assert_error(redeem_code(newcomer, invite.code), 422, "invite_invalid")


def test_used_code_cannot_be_revoked(factory, event, hq, crew):
    invite = factory.create_invite(event, used_by=crew.id)

    assert_error(hq.client.delete(f"/invites/{invite.code}"), 409, "invalid_state")


def test_revocation_does_not_reveal_whether_a_code_exists(factory, event, crew):
    invite = factory.create_invite(event)

    existing_response = crew.client.delete(f"/invites/{invite.code}")

    assert existing_response.json == crew.client.delete("/invites/ZZZZZZ").json


def test_active_member_keeps_role_and_leaves_the_code_unused(factory, event, crew, newcomer):
    invite = factory.create_invite(event, role=Role.HQ)

    assert_error(redeem_code(crew, invite.code), 409, "already_member")
    assert crew.client.get("/events").json[0]["role"] == "CC"
    assert redeem_code(newcomer, invite.code).status_code == 200


def test_revoked_member_rejoins_with_the_new_role(factory, event):
    member = factory.create_member(event, "HQ", active=False)

    assert redeem_code(member, factory.create_invite(event, role=Role.TC).code).json["role"] == "TC"


def test_six_users_redeeming_one_code_yield_one_member(factory, event, database):
    code = factory.create_invite(event).code
    users = [factory.create_user() for _ in range(6)]
    # Separate addresses, so that the lock on the address counter does not serialise them.
    for index, user in enumerate(users):
        user.client.environ_base["REMOTE_ADDR"] = f"192.0.2.{index}"

    responses = run_concurrently(*[partial(redeem_code, user, code) for user in users])

    assert sorted(response.status_code for response in responses) == [200] + [422] * 5
    assert database.execute("SELECT FROM memberships").rowcount == 1


def test_ten_failures_block_the_account_for_fifteen_minutes(factory, event, newcomer):
    code = factory.create_invite(event).code
    for _ in range(10):
        assert_error(redeem_code(newcomer, "ZZZZZZ"), 422, "invite_invalid")

    assert_error(redeem_code(newcomer, code), 429, "rate_limited")
    with time_machine.travel(timedelta(minutes=15)):
        assert redeem_code(newcomer, code).status_code == 200


def test_hundred_failures_block_the_client_address(factory, newcomer, database):
    redeem_code(newcomer, "ZZZZZZ")
    database.execute("UPDATE rate_limit_counters SET count = 99 WHERE subject = '127.0.0.1'")

    assert_error(redeem_code(newcomer, "ZZZZZZ"), 422, "invite_invalid")
    assert_error(redeem_code(factory.create_user(), "ZZZZZZ"), 429, "rate_limited")
