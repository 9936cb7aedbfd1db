import pytest

from tests.assertions import assert_error
from tests.concurrency import run_concurrently


def update_member(caller, event, member, **changes):
    return caller.client.patch(f"/events/{event.id}/members/{member.id}", json=changes)


def test_list_has_the_events_members_including_revoked_ones(factory, event, hq):
    revoked_member = factory.create_member(event, "TC", active=False)
    factory.create_member(factory.create_event(), "CC")

    members = hq.client.get(f"/events/{event.id}/members").json

    assert {(member["email"], member["role"], member["active"]) for member in members} == {
        (hq.email, "HQ", True),
        (revoked_member.email, "TC", False),
    }


def test_role_change_applies_to_the_next_request(event, hq, crew):
    assert update_member(hq, event, crew, role="MED").json["role"] == "MED"

    assert crew.client.get("/events").json[0]["role"] == "MED"


def test_revoked_member_is_refused_on_the_next_request(event, hq, crew):
    update_member(hq, event, crew, active=False)

    assert_error(crew.client.get(f"/events/{event.id}/incidents"), 403, "not_member")


def test_reinstated_member_has_access_again(factory, event, hq):
    member = factory.create_member(event, "CC", active=False)

    update_member(hq, event, member, active=True)

    assert member.client.get(f"/events/{event.id}/incidents").status_code == 200


def test_user_without_membership_cannot_be_added(factory, event, hq):
    assert_error(update_member(hq, event, factory.create_user(), active=True), 404, "not_found")


@pytest.mark.parametrize("changes", [{"role": "SC"}, {"active": False}])
def test_last_active_hq_cannot_be_removed(factory, event, hq, changes):
    factory.create_member(event, "HQ", active=False)

    assert_error(update_member(hq, event, hq, **changes), 409, "last_hq")
    assert hq.client.get("/events").json[0]["role"] == "HQ"


def test_two_hqs_demoting_each_other_leave_one(factory, event, hq, database):
    other_hq = factory.create_member(event, "HQ")

    responses = run_concurrently(
        lambda: update_member(hq, event, other_hq, role="CC"),
        lambda: update_member(other_hq, event, hq, role="CC"),
    )

    assert sorted(response.status_code for response in responses) == [200, 403]
    assert database.execute("SELECT FROM memberships WHERE role = 'HQ'").rowcount == 1


def test_two_hqs_demoting_themselves_leave_one(factory, event, hq):
    other_hq = factory.create_member(event, "HQ")

    responses = run_concurrently(
        lambda: update_member(hq, event, hq, role="CC"),
        lambda: update_member(other_hq, event, other_hq, role="CC"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
