import json
from datetime import timedelta

import pytest
import time_machine

from stagewatch import asgi
from tests.sockets import receive_close_code
from tests.threaded_server import serve_in_thread
from tests.waiting import TIMEOUT_S


@pytest.fixture
def server_address(app, settings, monkeypatch):
    monkeypatch.setattr(asgi, "HEARTBEAT_INTERVAL_S", 0.01)
    with serve_in_thread(app, settings) as address:
        yield address


def test_idle_socket_receives_heartbeats(subscribe, crew):
    websocket = subscribe(crew)

    assert json.loads(websocket.recv(TIMEOUT_S))["type"] == "heartbeat"


def test_open_socket_closes_when_its_token_expires(subscribe, crew):
    websocket = subscribe(crew)

    with time_machine.travel(timedelta(days=31)):
        assert receive_close_code(websocket) == 4401
