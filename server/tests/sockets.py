"""Reading from a /live socket."""

import json
import time

import pytest
from websockets.exceptions import ConnectionClosed

from tests.waiting import TIMEOUT_S


def receive_message(websocket):
    """Return the next message that is not a heartbeat. Heartbeats do not extend the timeout."""
    deadline = time.monotonic() + TIMEOUT_S
    while True:
        message = json.loads(websocket.recv(deadline - time.monotonic()))
        if message["type"] != "heartbeat":
            return message


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(websocket)
    return closure.value.rcvd.code
