from tests.factories import post_report


def test_snapshot_equals_the_separate_lists(factory, event, stage, hq):
    factory.create_clearance_request(stage)
    post_report(hq, stage)
    paths = {name: f"/events/{event.id}/{name}" for name in ("stages", "incidents", "clearance")}
    expected = {
        name: hq.client.get(path).json for name, path in (paths | {"events": "/events"}).items()
    }

    assert hq.client.get(f"/events/{event.id}/snapshot").json == expected


def test_stage_of_another_event_adds_no_incident(factory, event):
    other_event = factory.create_event()
    other_stage = factory.create_stage(other_event)
    post_report(factory.create_member(other_event, "CC"), other_stage)
    crew = factory.create_member(event, "CC")

    response = crew.client.get(f"/events/{event.id}/snapshot?stageId={other_stage.id}")

    assert response.json["incidents"] == []


def test_invalid_stage_id_is_refused(event, hq):
    response = hq.client.get(f"/events/{event.id}/snapshot?stageId=4")

    assert (response.status_code, list(response.json["fields"])) == (422, ["stageId"])
