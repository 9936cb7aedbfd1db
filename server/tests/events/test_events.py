from datetime import UTC, datetime

import pytest

from tests.assertions import assert_error

EVENT_FIELDS = {
    "name": "Rally of the Ardennes",
    "startDate": "2027-03-13",
    "endDate": "2027-03-14",
    "timezone": "Europe/Brussels",
}


def test_creator_becomes_hq_of_the_new_event(factory):
    user = factory.create_user()

    response = user.client.post("/events", json=EVENT_FIELDS)

    derived_fields = {"role": "HQ", "alertRadiusM": 300, "stageCount": 0, "version": 1}
    assert response.status_code == 201
    assert response.json == EVENT_FIELDS | derived_fields | {"id": response.json["id"]}
    assert user.client.get("/events").json == [response.json]


def test_revoked_member_lists_no_event(factory, event):
    member = factory.create_member(event, "CC", active=False)

    assert member.client.get("/events").json == []


def test_stage_count_omits_deleted_stages(factory, event, stage, crew):
    factory.create_stage(event, deleted_at=datetime.now(UTC))

    assert crew.client.get("/events").json[0]["stageCount"] == 1


def test_update_changes_only_the_given_field_and_is_published(event, hq, read_messages):
    original = hq.client.get("/events").json[0]

    updated = hq.client.patch(f"/events/{event.id}", json={"alertRadiusM": 500}).json

    assert updated == original | {"alertRadiusM": 500, "version": 2}
    (message,) = read_messages()
    assert message["type"] == "event.updated"
    assert message["data"].items() <= updated.items()


def test_update_without_a_change_publishes_nothing(event, hq, read_messages):
    response = hq.client.patch(f"/events/{event.id}", json={"name": event.name})

    assert response.json["version"] == 1
    assert read_messages() == []


def test_update_cannot_move_the_end_before_the_stored_start(event, hq):
    response = hq.client.patch(f"/events/{event.id}", json={"endDate": "2020-01-01"})

    assert_error(response, 422, "invalid_input")
    assert hq.client.get("/events").json[0]["endDate"] == event.end_date.isoformat()


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("endDate", "2027-03-12"), ("timezone", "Mars/Olympus"), ("alertRadiusM", 0)],
)
def test_refusal_names_the_invalid_field(hq, field, value):
    response = hq.client.post("/events", json=EVENT_FIELDS | {field: value})

    assert_error(response, 422, "invalid_input")
    assert list(response.json["fields"]) == [field]


def test_timezone_list_has_each_countrys_current_names(crew):
    names = set(crew.client.get("/timezones").json)

    assert {"Africa/Asmara", "Europe/Kyiv", "Europe/Luxembourg", "Europe/Monaco", "UTC"} <= names


def test_timezone_list_omits_obsolete_aliases(crew):
    names = set(crew.client.get("/timezones").json)

    assert names.isdisjoint({"Africa/Asmera", "Europe/Kiev", "US/Eastern", "Etc/GMT+1"})


def test_obsolete_alias_that_a_phone_reports_is_accepted(hq):
    response = hq.client.post("/events", json=EVENT_FIELDS | {"timezone": "Asia/Calcutta"})

    assert response.json["timezone"] == "Asia/Calcutta"
