"""Clients on a bad connection."""

import json
import socket
from contextlib import suppress

import httpx
import pytest
from websockets.exceptions import ConnectionClosed

from stagewatch.live.notifications import CHANNEL, Broadcast
from tests.factories import build_report, post_report
from tests.images import encode_image
from tests.sockets import receive_message
from tests.waiting import TIMEOUT_S

# 10 MB in total, more than the kernel's socket buffers and the server's send queue hold.
PADDED_MESSAGE = json.dumps({"type": "padding", "data": "x" * 7000})
PADDED_MESSAGE_COUNT = 1500


def count_messages_until_closed(websocket):
    count = 0
    with suppress(ConnectionClosed):
        while True:
            receive_message(websocket)
            count += 1
    return count


@pytest.fixture
def start_photo_upload(server, crew):
    """A function that sends the first half of a photo upload and returns the open connection."""

    def start_photo_upload(incident):
        url = server.client.base_url.join(f"/incidents/{incident['id']}/photo")
        request = httpx.Request("PUT", url, files={"photo": encode_image()}, headers=crew.headers)
        headers = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
        body = request.read()
        connection = socket.create_connection((url.host, url.port), TIMEOUT_S)
        connection.sendall(f"PUT {url.path} HTTP/1.1\r\n{headers}\r\n".encode())
        connection.sendall(body[: len(body) // 2])
        return connection

    return start_photo_upload


def test_client_that_stops_reading_is_closed_and_delays_no_one(server, database, event, hq, crew):
    connection = socket.socket()
    connection.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 65_536)
    connection.connect(("127.0.0.1", server.port))
    stalled_websocket = server.subscribe(crew, event, sock=connection, max_queue=1)
    hq_websocket = server.subscribe(hq, event)
    payload = Broadcast(event_id=event.id, text=PADDED_MESSAGE).model_dump_json()

    for _ in range(PADDED_MESSAGE_COUNT):
        database.execute("SELECT pg_notify(%s, %s)", [CHANNEL, payload])
        assert receive_message(hq_websocket)["type"] == "padding"

    assert count_messages_until_closed(stalled_websocket) < PADDED_MESSAGE_COUNT


def test_photo_is_stored_once_after_a_disconnect_mid_upload(
    server, settings, start_photo_upload, crew, stage
):
    incident = post_report(crew, stage)
    original_files = set(settings.photo_directory.iterdir())
    original_log = server.read_log()

    start_photo_upload(incident).close()
    photo_key = server.upload_photo(crew, incident, encode_image()).json()["photoKey"]

    new_files = set(settings.photo_directory.iterdir()) - original_files
    assert [path.name for path in new_files] == [photo_key]
    assert "ERROR" not in server.read_log().removeprefix(original_log)


def test_stalled_uploads_delay_no_report_or_photo(server, start_photo_upload, crew, stage):
    connections = [start_photo_upload(post_report(crew, stage)) for _ in range(25)]

    incident = server.post_report(crew, build_report(stage)).json()
    response = server.upload_photo(crew, incident, encode_image())

    for connection in connections:
        connection.close()
    assert response.status_code == 200
