import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from functools import partial

import httpx

from tests.concurrency import run_concurrently
from tests.factories import build_report
from tests.images import encode_image
from tests.sockets import receive_close_code, receive_message
from tests.stage_lock import hold_stage_lock, wait_for_lock_waiters
from tests.waiting import TIMEOUT_S, wait_until

SERVICE_RESTART_CLOSE_CODE = 1012


def deliver_report(server, user, report):
    """Upload a report and its photo as the app does, and return the incident."""
    incident = server.post_report(user, report).raise_for_status().json()
    return server.upload_photo(user, incident, encode_image()).raise_for_status().json()


def test_kill_during_uploads_loses_and_duplicates_nothing(server, start_server, event, stage, hq):
    killed_server = start_server()
    reports = [build_report(stage) for _ in range(40)]
    acknowledged = []

    def deliver_until_killed(report):
        with suppress(httpx.TransportError):
            acknowledged.append(deliver_report(killed_server, hq, report))
            if len(acknowledged) >= 10:
                killed_server.process.kill()

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(deliver_until_killed, reports))
    acknowledged_ids = {incident["clientId"] for incident in acknowledged}
    assert len(acknowledged_ids) < len(reports)
    for report in reports:
        if report["clientId"] not in acknowledged_ids:
            deliver_report(server, hq, report)

    incidents = server.list_incidents(hq, event)
    assert sorted(i["clientId"] for i in incidents) == sorted(r["clientId"] for r in reports)
    photos = [
        server.client.get(f"/incidents/{i['id']}/photo", headers=hq.headers) for i in incidents
    ]
    assert {photo.status_code for photo in photos} == {200}


def test_report_reaches_a_socket_on_another_process(server, start_server, event, stage, hq, crew):
    websocket = server.subscribe(hq, event)

    incident = start_server().post_report(crew, build_report(stage)).json()

    assert receive_message(websocket) == {"type": "incident.created", "data": incident}


def test_one_report_sent_to_two_processes_is_stored_once(server, start_server, event, stage, hq):
    report = build_report(stage)
    servers = [server, start_server()] * 4

    responses = run_concurrently(*[partial(each.post_report, hq, report) for each in servers])

    assert sorted(response.status_code for response in responses) == [200] * 7 + [201]
    assert len(server.list_incidents(hq, event)) == 1


def test_sockets_of_all_workers_receive_a_report(start_server, event, stage, hq):
    server = start_server(WORKER_COUNT="2")
    wait_until(lambda: server.read_log().count("Application startup complete") == 2)
    websockets = run_concurrently(*[partial(server.subscribe, hq, event)] * 12)

    incident = server.post_report(hq, build_report(stage)).json()

    assert [receive_message(websocket)["data"] for websocket in websockets] == [incident] * 12


def test_shutdown_finishes_requests_and_closes_sockets(
    start_server, settings, database, event, stage, hq
):
    server = start_server()
    websocket = server.subscribe(hq, event)

    with ThreadPoolExecutor() as executor, hold_stage_lock(settings, stage):
        upload = executor.submit(server.post_report, hq, build_report(stage, severity=3))
        wait_for_lock_waiters(database, 1)
        server.process.terminate()
        assert receive_close_code(websocket) == SERVICE_RESTART_CLOSE_CODE

    assert upload.result().status_code == 201
    # uvicorn raises the signal again after its shutdown.
    assert server.process.wait(TIMEOUT_S) in (0, -signal.SIGTERM)
    assert "Application shutdown complete" in server.read_log()
    assert "ERROR" not in server.read_log()


def test_start_up_names_every_invalid_setting(spawn_server):
    with spawn_server(SECRET_KEY="too short", SMTP_HOST="") as server:
        exit_code = server.process.wait(TIMEOUT_S)

    named_settings = [line.partition(":")[0] for line in server.read_log().splitlines()[1:]]
    assert (exit_code, sorted(named_settings)) == (1, ["SECRET_KEY", "SMTP_HOST"])
