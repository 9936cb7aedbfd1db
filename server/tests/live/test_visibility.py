import random

import pytest

from stagewatch.clearance.models import ClearanceState
from stagewatch.memberships.roles import Role
from tests.factories import post_report
from tests.sockets import receive_message


@pytest.fixture
def read_until_marker(event, hq):
    """A function that returns each socket's messages up to a change that all members receive."""

    def read_until_marker(*websockets):
        hq.client.patch(f"/events/{event.id}", json={"name": "Marker"})
        return [read_socket(websocket) for websocket in websockets]

    def read_socket(websocket):
        messages = []
        while (message := receive_message(websocket))["type"] != "event.updated":
            messages.append(message)
        return messages

    return read_until_marker


def apply_messages(messages):
    incidents = {}
    for message in messages:
        if message["type"] == "incident.removed":
            del incidents[message["data"]["id"]]
        elif message["type"].startswith("incident."):
            incidents[message["data"]["id"]] = message["data"]
    return incidents


def fetch_snapshot_incidents(user, event, opened_stage):
    query = {"stageId": opened_stage.id} if opened_stage else {}
    snapshot = user.client.get(f"/events/{event.id}/snapshot", query_string=query).json
    return {incident["id"]: incident for incident in snapshot["incidents"]}


def assign_incident(hq, incident, role):
    return hq.client.post(f"/incidents/{incident['id']}/assign", json={"role": role}).json


@pytest.mark.parametrize(
    ("role", "expected_notes"),
    [
        ("HQ", {"own", "medical", "recovery", "approved", "other"}),
        ("SC", {"own", "medical", "recovery", "approved", "other"}),
        ("MED", {"own", "medical"}),
        ("REC", {"own", "recovery"}),
        ("0", {"own", "approved"}),
        *[(role, {"own"}) for role in ("000", "00", "RACB", "CC", "TC")],
    ],
)
def test_event_list_follows_the_role(factory, event, stage, hq, role, expected_notes):
    member = factory.create_member(event, role)
    approved_stage = factory.create_stage(event)
    factory.create_clearance_request(approved_stage, state=ClearanceState.APPROVED)
    factory.create_clearance_request(stage, state=ClearanceState.REQUESTED)
    post_report(member, stage, note="own")
    post_report(hq, stage, note="other")
    post_report(hq, approved_stage, note="approved")
    assign_incident(hq, post_report(hq, stage, note="medical"), "MED")
    assign_incident(hq, post_report(hq, stage, note="recovery"), "REC")

    incidents = member.client.get(f"/events/{event.id}/incidents").json

    assert {incident["note"] for incident in incidents} == expected_notes


def test_socket_visibility_equals_query_visibility(
    factory, event, hq, subscribe, read_until_marker
):
    generator = random.Random(1)
    stages = [factory.create_stage(event) for _ in range(3)]
    factory.create_clearance_request(stages[1], state=ClearanceState.APPROVED)
    members = [factory.create_member(event, role) for role in Role]
    viewers = [(member, opened_stage) for member in members for opened_stage in (None, stages[0])]
    websockets = [subscribe(member, opened_stage) for member, opened_stage in viewers]

    incidents = [post_report(member, stage) for member in members for stage in stages]
    for incident in generator.choices(incidents, k=40):
        action = generator.choice(["assign", "assign", "assign", "resolve", "reopen", "mark-seen"])
        body = {"role": generator.choice(["MED", "REC"])}
        hq.client.post(f"/incidents/{incident['id']}/{action}", json=body)

    for (member, opened_stage), messages in zip(
        viewers, read_until_marker(*websockets), strict=True
    ):
        assert apply_messages(messages) == fetch_snapshot_incidents(member, event, opened_stage)


def test_reassignment_removes_the_incident_from_the_previous_role(
    factory, event, stage, hq, subscribe, read_until_marker
):
    incident = assign_incident(hq, post_report(hq, stage), "MED")
    websocket = subscribe(factory.create_member(event, "MED"))

    assign_incident(hq, incident, "REC")

    removal = {"type": "incident.removed", "data": {"id": incident["id"], "version": 3}}
    assert read_until_marker(websocket) == [[removal]]


def test_stage_of_another_event_delivers_nothing(factory, hq, subscribe, read_until_marker):
    other_event = factory.create_event()
    other_stage = factory.create_stage(other_event)
    websocket = subscribe(hq, other_stage)

    post_report(factory.create_member(other_event, "CC"), other_stage, severity=3)

    assert read_until_marker(websocket) == [[]]
