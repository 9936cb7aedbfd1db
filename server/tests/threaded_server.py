"""The ASGI application under uvicorn, on a thread of the test process."""

import socket
import threading
from contextlib import contextmanager

import uvicorn

from stagewatch.asgi import create_asgi_app
from stagewatch.server import build_uvicorn_options
from tests.waiting import wait_until


@contextmanager
def serve_in_thread(flask_app, settings):
    """Yield the `host:port` of a server with the production uvicorn options."""
    options = build_uvicorn_options(settings)
    server = uvicorn.Server(uvicorn.Config(create_asgi_app(flask_app), log_config=None, **options))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        host, port = listening_socket.getsockname()
        thread = threading.Thread(target=server.run, args=([listening_socket],))
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"{host}:{port}"
        finally:
            server.should_exit = True
            thread.join()
