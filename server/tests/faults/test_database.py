from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from psycopg import sql

from dev.database import connect_to_maintenance_database
from stagewatch.live.messages import CloseCode
from tests.factories import build_report
from tests.faults.server_process import APPLICATION_NAME
from tests.sockets import receive_close_code, receive_message
from tests.stage_lock import hold_stage_lock, wait_for_lock_waiters


def drop_server_connections(database):
    """End the server's connections to the test database, and wait for them to close."""
    database.execute(
        """
        SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
        WHERE datname = current_database() AND starts_with(application_name, %s)
        """,
        [APPLICATION_NAME],
    )


@pytest.fixture
def suspend_database(settings, database):
    """A context manager inside which the server cannot connect to the test database."""
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    name = sql.Identifier(database.info.dbname)

    @contextmanager
    def suspend_database():
        with connect_to_maintenance_database(settings.database_url) as maintenance:
            maintenance.execute(statement.format(name, False))
            try:
                drop_server_connections(database)
                yield
            finally:
                maintenance.execute(statement.format(name, True))

    return suspend_database


def test_first_report_after_dropped_connections_is_accepted(server, database, crew, stage):
    drop_server_connections(database)

    assert server.post_report(crew, build_report(stage)).status_code == 201


def test_report_whose_connection_drops_is_stored_once_by_its_retry(
    server, settings, database, event, stage, hq
):
    report = build_report(stage, severity=3)

    with ThreadPoolExecutor() as executor, hold_stage_lock(settings, stage):
        upload = executor.submit(server.post_report, hq, report)
        wait_for_lock_waiters(database, 1)
        drop_server_connections(database)

    assert upload.result().json()["code"] == "service_unavailable"
    assert server.post_report(hq, report).status_code == 201
    assert len(server.list_incidents(hq, event)) == 1


def test_outage_gives_errors_instead_of_empty_lists(server, suspend_database, event, hq):
    paths = ["/health", f"/events/{event.id}/incidents", f"/events/{event.id}/clearance"]

    with suspend_database():
        responses = [server.client.get(path, headers=hq.headers) for path in paths]

    assert {(r.status_code, r.json()["code"]) for r in responses} == {(503, "service_unavailable")}


def test_outage_closes_sockets_without_signing_out(server, suspend_database, event, hq):
    websocket = server.subscribe(hq, event)

    with suspend_database():
        assert receive_close_code(websocket) == CloseCode.TRY_AGAIN


def test_report_retried_after_an_outage_reaches_hq(server, suspend_database, event, stage, hq):
    report = build_report(stage)
    with suspend_database():
        assert server.post_report(hq, report).status_code == 503
    websocket = server.wait_until_healthy().subscribe(hq, event)

    server.post_report(hq, report)

    assert receive_message(websocket)["data"]["clientId"] == report["clientId"]
