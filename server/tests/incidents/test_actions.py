import pytest

from tests.assertions import assert_error
from tests.concurrency import run_concurrently
from tests.factories import post_report


@pytest.fixture
def incident(crew, stage):
    return post_report(crew, stage, severity=3)


@pytest.fixture
def medic(factory, event):
    return factory.create_member(event, "MED")


@pytest.fixture
def post_action(incident):
    def post_action(user, action, **body):
        return user.client.post(f"/incidents/{incident['id']}/{action}", json=body)

    return post_action


def get_blocking_count(user, event):
    return user.client.get(f"/events/{event.id}/stages").json[0]["blockingIncidentCount"]


def test_history_lists_every_action_with_its_role(incident, hq, medic, post_action):
    post_action(hq, "mark-seen")
    post_action(hq, "assign", role="MED")
    post_action(medic, "ack")
    post_action(hq, "resolve")
    post_action(hq, "reopen")

    detail = hq.client.get(f"/incidents/{incident['id']}").json
    assert detail["version"] == 6
    assert [(e["action"], e["actorRole"], e["assignedRole"]) for e in detail["history"]] == [
        ("reported", "CC", None),
        ("seen", "HQ", None),
        ("assigned", "HQ", "MED"),
        ("acknowledged", "MED", None),
        ("resolved", "HQ", None),
        ("reopened", "HQ", None),
    ]


@pytest.mark.parametrize("action", ["mark-seen", "assign", "ack", "resolve", "reopen"])
def test_repeated_action_changes_and_publishes_nothing(
    hq, medic, post_action, read_messages, action
):
    user = medic if action == "ack" else hq
    first_response = post_action(user, action, role="MED")
    read_messages()

    response = post_action(user, action, role="MED")

    assert (response.status_code, response.json) == (200, first_response.json)
    assert read_messages() == []


@pytest.mark.parametrize("action", ["mark-seen", "assign", "resolve"])
def test_action_by_hq_marks_the_incident_seen(hq, post_action, action):
    assert post_action(hq, action, role="MED").json["seenAt"] is not None


def test_acknowledgement_keeps_the_stage_blocked(medic, event, post_action):
    assert post_action(medic, "ack").json["status"] == "acknowledged"

    assert get_blocking_count(medic, event) == 1


def test_resolution_unblocks_the_stage(hq, post_action, read_messages):
    read_messages()

    resolved = post_action(hq, "resolve").json

    incident_message, stage_message = read_messages()
    assert (resolved["resolvedBy"], resolved["isClearanceBlocking"]) == (str(hq.id), False)
    assert incident_message == {"type": "incident.updated", "data": resolved}
    assert stage_message["data"]["blockingIncidentCount"] == 0


def test_reopening_blocks_the_stage_again(hq, event, post_action):
    post_action(hq, "resolve")

    reopened = post_action(hq, "reopen").json

    assert (reopened["status"], reopened["resolvedAt"]) == ("open", None)
    assert get_blocking_count(hq, event) == 1


def test_reassignment_needs_a_new_acknowledgement(hq, medic, post_action):
    post_action(hq, "assign", role="MED")
    post_action(medic, "ack")

    assert post_action(hq, "assign", role="REC").json["status"] == "open"


def test_other_responder_cannot_acknowledge_an_assignment(hq, medic, post_action):
    post_action(hq, "assign", role="REC")

    assert_error(post_action(medic, "ack"), 403, "forbidden")


def test_resolved_incident_cannot_be_assigned(hq, post_action):
    post_action(hq, "resolve")

    assert_error(post_action(hq, "assign", role="MED"), 409, "invalid_state")


def test_late_acknowledgement_leaves_the_incident_resolved(hq, medic, post_action):
    resolved = post_action(hq, "resolve").json

    assert post_action(medic, "ack").json == resolved


def test_concurrent_acknowledgement_and_resolution_end_resolved(incident, hq, medic, post_action):
    for _ in range(5):
        post_action(hq, "reopen")

        responses = run_concurrently(
            lambda: post_action(medic, "ack"), lambda: post_action(hq, "resolve")
        )

        assert [response.status_code for response in responses] == [200, 200]
        assert hq.client.get(f"/incidents/{incident['id']}").json["status"] == "resolved"
