from contextlib import ExitStack

import pytest
from websockets.sync.client import connect

from tests.sockets import receive_message


@pytest.fixture
def open_socket(server_address):
    with ExitStack() as stack:

        def open_socket(headers, query):
            url = f"ws://{server_address}/live?{query}"
            return stack.enter_context(
                connect(url, additional_headers=headers, proxy=None, max_queue=None)
            )

        yield open_socket


@pytest.fixture
def subscribe(open_socket, event):
    """A function that returns a socket of the event after its `ready` message."""

    def subscribe(user, opened_stage=None, event=event):
        stage_parameter = f"&stageId={opened_stage.id}" if opened_stage else ""
        websocket = open_socket(user.headers, f"eventId={event.id}{stage_parameter}")
        assert receive_message(websocket)["type"] == "ready"
        return websocket

    return subscribe
