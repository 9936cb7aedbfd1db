import pytest

from stagewatch.live import publisher
from tests.factories import post_report
from tests.sockets import receive_close_code, receive_message
from tests.waiting import wait_until


def test_hq_receives_the_whole_incident(subscribe, hq, crew, stage):
    websocket = subscribe(hq)

    incident = post_report(crew, stage, note="Car off at the bridge")

    assert receive_message(websocket) == {"type": "incident.created", "data": incident}


def test_critical_report_is_followed_by_the_blocked_stage(subscribe, hq, crew, stage):
    websocket = subscribe(hq)

    post_report(crew, stage, severity=3)

    assert receive_message(websocket)["type"] == "incident.created"
    assert receive_message(websocket)["data"]["blockingIncidentCount"] == 1


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_socket_without_valid_token_closes_with_4401(open_socket, event, headers):
    assert receive_close_code(open_socket(headers, f"eventId={event.id}")) == 4401


def test_signed_out_token_closes_with_4401(open_socket, event, crew):
    crew.client.post("/auth/sign-out")

    assert receive_close_code(open_socket(crew.headers, f"eventId={event.id}")) == 4401


def test_non_member_closes_with_4403(open_socket, factory, event):
    outsider = factory.create_member(factory.create_event(), "HQ")

    assert receive_close_code(open_socket(outsider.headers, f"eventId={event.id}")) == 4403


def test_revoked_member_closes_with_4403(open_socket, factory, event):
    member = factory.create_member(event, "CC", active=False)

    assert receive_close_code(open_socket(member.headers, f"eventId={event.id}")) == 4403


@pytest.mark.parametrize("query", ["", "eventId=1", "eventId=%00"])
def test_invalid_parameters_close_with_4400(open_socket, crew, query):
    assert receive_close_code(open_socket(crew.headers, query)) == 4400


@pytest.mark.parametrize(("changes", "code"), [({"active": False}, 4403), ({"role": "TC"}, 4409)])
def test_membership_change_closes_open_socket(subscribe, event, hq, crew, changes, code):
    websocket = subscribe(crew)

    hq.client.patch(f"/events/{event.id}/members/{crew.id}", json=changes)

    assert receive_close_code(websocket) == code


def test_revocation_leaves_other_members_connected(subscribe, event, stage, hq, crew):
    websocket = subscribe(hq)

    hq.client.patch(f"/events/{event.id}/members/{crew.id}", json={"active": False})
    post_report(hq, stage)

    assert receive_message(websocket)["type"] == "incident.created"


def test_sign_out_closes_open_socket(subscribe, crew):
    websocket = subscribe(crew)

    crew.client.post("/auth/sign-out")

    assert receive_close_code(websocket) == 4401


def test_twenty_first_socket_replaces_the_oldest(subscribe, crew, stage):
    oldest, *others = [subscribe(crew) for _ in range(21)]

    assert receive_close_code(oldest) == 4429
    post_report(crew, stage)
    assert {receive_message(websocket)["type"] for websocket in others} == {"incident.created"}


def test_lost_listener_connection_closes_sockets_and_recovers(subscribe, database, hq, stage):
    websocket = subscribe(hq)

    database.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = 'stagewatch listener'"
    )

    assert receive_close_code(websocket) == 1013
    wait_until(lambda: hq.client.get("/health").status_code == 200)
    websocket = subscribe(hq)
    incident = post_report(hq, stage)
    assert receive_message(websocket)["data"] == incident


def test_message_too_large_for_a_notification_makes_clients_refetch(
    subscribe, hq, stage, monkeypatch
):
    monkeypatch.setattr(publisher, "MAX_PAYLOAD_BYTES", 100)
    websocket = subscribe(hq)

    hq.client.patch(f"/stages/{stage.id}", json={"status": "live"})

    assert receive_close_code(websocket) == 1013
