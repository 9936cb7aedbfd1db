from concurrent.futures import ThreadPoolExecutor

import pytest

from stagewatch.stages.models import StageStatus
from tests.concurrency import run_concurrently
from tests.factories import post_report
from tests.stage_lock import hold_stage_lock, wait_for_lock_waiters


def update_stage(user, stage, **changes):
    return user.client.patch(f"/stages/{stage.id}", json=changes)


def copy_stage(user, stage, number=50):
    return user.client.post(f"/stages/{stage.id}/copy", json={"number": number, "name": "Run 2"})


def test_new_stage_is_closed(upload_gpx):
    response = upload_gpx()

    assert (response.status_code, response.json["status"]) == (201, "closed")


def test_new_stage_is_published(upload_gpx, read_messages):
    stage = upload_gpx().json

    assert read_messages() == [{"type": "stage.updated", "data": stage}]


def test_stages_are_listed_by_number(factory, event, list_stages):
    for number in (10, 2, 5):
        factory.create_stage(event, number=number)
    factory.create_stage(factory.create_event(), number=1)

    assert [stage["number"] for stage in list_stages()] == [2, 5, 10]


def test_concurrent_uploads_of_one_number_create_one_stage(upload_gpx):
    responses = run_concurrently(*[upload_gpx] * 4)

    codes = [response.json.get("code") for response in responses]
    assert (codes.count(None), codes.count("stage_number_taken")) == (1, 3)


def test_renumbering_to_a_taken_number_is_refused(factory, event, hq, stage):
    factory.create_stage(event, number=9)

    assert update_stage(hq, stage, number=9).json["code"] == "stage_number_taken"


def test_update_changes_only_the_given_fields(hq, stage, list_stages):
    [before] = list_stages()

    update_stage(hq, stage, name="Ster", status="live")

    assert list_stages() == [before | {"name": "Ster", "status": "live", "version": 2}]


def test_update_is_published(hq, stage, read_messages):
    updated = update_stage(hq, stage, status="live").json

    assert read_messages() == [{"type": "stage.updated", "data": updated}]


def test_update_without_a_change_keeps_the_version(hq, stage):
    assert update_stage(hq, stage, name=stage.name, status="closed").json["version"] == 1


def test_hq_cannot_set_cleared(hq, stage):
    assert update_stage(hq, stage, status="cleared").status_code == 422


def test_another_run_has_the_same_route(hq, stage):
    copy = copy_stage(hq, stage).json

    original, copied = (
        hq.client.get(f"/stages/{id_}/route").json for id_ in (stage.id, copy["id"])
    )
    assert copied["routePoints"] == original["routePoints"]


def test_another_run_starts_closed_and_without_incidents(factory, event, hq):
    stage = factory.create_stage(event, status=StageStatus.CLEARED)
    post_report(hq, stage, severity=3)

    copy = copy_stage(hq, stage).json

    assert (copy["status"], copy["blockingIncidentCount"], copy["hasHistory"]) == (
        "closed",
        0,
        False,
    )


def test_deleted_stage_is_removed_from_lists(hq, stage, list_stages, read_messages):
    assert hq.client.delete(f"/stages/{stage.id}").status_code == 204

    assert list_stages() == []
    assert read_messages() == [
        {"type": "stage.removed", "data": {"id": str(stage.id), "version": 2}}
    ]


def test_deleted_stage_has_no_route(hq, stage):
    hq.client.delete(f"/stages/{stage.id}")

    assert hq.client.get(f"/stages/{stage.id}/route").status_code == 404


def test_number_of_a_deleted_stage_can_be_reused(hq, stage, upload_gpx):
    hq.client.delete(f"/stages/{stage.id}")

    assert upload_gpx(number=stage.number).status_code == 201


@pytest.mark.parametrize("history", ["incident", "clearance request"])
def test_stage_with_history_cannot_be_deleted(factory, hq, stage, history):
    if history == "incident":
        post_report(hq, stage)
    else:
        factory.create_clearance_request(stage)

    assert hq.client.delete(f"/stages/{stage.id}").json["code"] == "stage_in_use"


def test_deletion_sees_a_report_that_commits_while_it_waits(settings, database, hq, crew, stage):
    with ThreadPoolExecutor() as executor, hold_stage_lock(settings, stage):
        executor.submit(post_report, crew, stage, severity=3)
        wait_for_lock_waiters(database, 1)
        deletion = executor.submit(hq.client.delete, f"/stages/{stage.id}")
        wait_for_lock_waiters(database, 2)

    assert deletion.result().json["code"] == "stage_in_use"


def test_reports_that_wait_for_a_deletion_all_restore_the_stage(settings, database, hq, stage):
    with ThreadPoolExecutor() as executor, hold_stage_lock(settings, stage):
        executor.submit(hq.client.delete, f"/stages/{stage.id}")
        wait_for_lock_waiters(database, 1)
        reports = [executor.submit(post_report, hq, stage) for _ in range(2)]
        wait_for_lock_waiters(database, 3)

    assert [report.result()["stageId"] for report in reports] == [str(stage.id)] * 2
