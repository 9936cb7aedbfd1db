from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
import time_machine

from stagewatch.incidents import reporting
from stagewatch.stages.models import StageStatus
from tests.assertions import assert_error
from tests.concurrency import run_concurrently
from tests.factories import build_report, post_report


def list_stages(user, event):
    return user.client.get(f"/events/{event.id}/stages").json


def test_minimal_report_gets_the_defaults(crew, stage):
    incident = post_report(crew, stage)

    expected = {"severity": 2, "type": "other", "status": "open", "reporterRole": "CC", "lat": None}
    assert expected.items() <= incident.items()


def test_response_message_and_stored_incident_are_equal(crew, stage, read_messages):
    fields = {"lat": 50.01, "lng": 5.0, "accuracyM": 8.5, "heading": 12.0, "carNumber": "27"}

    incident = post_report(crew, stage, **fields, note="'); <b>Sortie de route</b> 🚗\n")

    assert fields.items() <= incident.items()
    assert incident["note"] == "'); <b>Sortie de route</b> 🚗"
    assert read_messages() == [{"type": "incident.created", "data": incident}]
    assert crew.client.get(f"/stages/{stage.id}/incidents").json == [incident]


def test_longest_encoded_note_fits_in_a_notification(crew, stage, read_messages):
    incident = post_report(crew, stage, note="\x01" * 280)

    assert read_messages()[0]["data"] == incident


@pytest.mark.parametrize(
    ("fields", "is_hazard"),
    [
        ({"severity": 3}, True),
        ({"type": "blockage"}, True),
        ({"type": "debris"}, True),
        ({"type": "crash"}, False),
        ({"type": "crash", "isHazard": True}, True),
        ({"severity": 3, "isHazard": False}, False),
    ],
)
def test_hazard_flag_defaults_by_severity_and_type(crew, stage, fields, is_hazard):
    assert post_report(crew, stage, **fields)["isHazard"] is is_hazard


@pytest.mark.parametrize("status", list(StageStatus))
def test_report_is_accepted_in_every_stage_status(factory, event, crew, status):
    assert post_report(crew, factory.create_stage(event, status=status))["status"] == "open"


def test_repeated_client_id_returns_the_stored_incident(crew, stage):
    incident = post_report(crew, stage, note="First")

    repeat = build_report(stage, clientId=incident["clientId"], note="Second")
    response = crew.client.post("/incidents", json=repeat)

    assert (response.status_code, response.json) == (200, incident)


def test_client_id_is_scoped_to_its_reporter(hq, crew, stage):
    incident = post_report(crew, stage)

    assert post_report(hq, stage, clientId=incident["clientId"])["id"] != incident["id"]


@pytest.mark.parametrize("severity", [2, 3])
def test_ten_concurrent_posts_store_and_publish_once(
    crew, stage, database, read_messages, severity
):
    report = build_report(stage, severity=severity)

    responses = run_concurrently(*[lambda: crew.client.post("/incidents", json=report)] * 10)

    assert sorted(response.status_code for response in responses) == [200] * 9 + [201]
    assert len({response.json["id"] for response in responses}) == 1
    assert database.execute("SELECT FROM incident_history").rowcount == 1
    assert [message["type"] for message in read_messages()].count("incident.created") == 1


def test_concurrent_critical_reports_are_all_counted(crew, event, stage):
    run_concurrently(*[partial(post_report, crew, stage, severity=n) for n in (3, 2, 3, 1, 3, 3)])

    assert list_stages(crew, event)[0]["blockingIncidentCount"] == 4


def test_failed_transaction_publishes_nothing(crew, stage, database, read_messages, monkeypatch):
    def raise_error(stage):
        raise RuntimeError("failure after the notification")

    monkeypatch.setattr(reporting, "update_blocking_count", raise_error)

    response = crew.client.post("/incidents", json=build_report(stage, severity=3))

    assert_error(response, 500, "internal_error")
    assert read_messages() == []
    assert database.execute("SELECT FROM incidents").rowcount == 0


def test_late_report_restores_a_deleted_stage(factory, event, crew, read_messages):
    stage = factory.create_stage(event, deleted_at=datetime.now(UTC))

    post_report(crew, stage)

    assert [item["id"] for item in list_stages(crew, event)] == [str(stage.id)]
    assert [message["type"] for message in read_messages()] == ["stage.updated", "incident.created"]


def test_restored_stage_takes_the_next_free_number(factory, event, crew):
    stage = factory.create_stage(event, number=4, deleted_at=datetime.now(UTC))
    factory.create_stage(event, number=4)

    run_concurrently(*[lambda: post_report(crew, stage)] * 3)

    assert [item["number"] for item in list_stages(crew, event)] == [4, 5]


def test_report_limit_refuses_only_new_reports_for_one_minute(crew, stage):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        incidents = [post_report(crew, stage) for _ in range(120)]
        repeat = build_report(stage, clientId=incidents[0]["clientId"])

        assert_error(crew.client.post("/incidents", json=build_report(stage)), 429, "rate_limited")
        assert crew.client.post("/incidents", json=repeat).status_code == 200
        clock.shift(timedelta(minutes=1))
        assert crew.client.post("/incidents", json=build_report(stage)).status_code == 201
