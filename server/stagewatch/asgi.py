"""The ASGI application: every HTTP request goes to Flask, and /live is a Starlette WebSocket."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from flask import Flask
from starlette.routing import Router, WebSocketRoute
from starlette.types import ASGIApp, Receive, Scope, Send

from stagewatch.api.parsing import MULTIPART_OVERHEAD_BYTES
from stagewatch.api.wsgi_adapter import WsgiAdapter
from stagewatch.app import list_operations
from stagewatch.dependencies import get_dependencies
from stagewatch.live.endpoint import LiveEndpoint
from stagewatch.live.listener import Listener
from stagewatch.live.registry import Registry

HEARTBEAT_INTERVAL_S = 10


def create_asgi_app(flask_app: Flask) -> ASGIApp:
    with flask_app.app_context():
        dependencies = get_dependencies()
    registry = Registry()
    listener = Listener(
        dependencies.settings.database_url, registry, dependencies.listener_connected
    )

    @asynccontextmanager
    async def run_background_tasks(_app: object) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as group:
            tasks = [
                group.create_task(listener.listen_forever()),
                group.create_task(registry.serve_crews()),
                group.create_task(send_heartbeats(registry)),
            ]
            await listener.first_attempt_finished.wait()
            yield
            for task in tasks:
                task.cancel()

    live_app = Router(
        [WebSocketRoute("/live", LiveEndpoint(flask_app, registry).serve_socket)],
        lifespan=run_background_tasks,
    )
    max_file_bytes = max(operation.max_file_bytes for operation in list_operations())
    http_app = WsgiAdapter(flask_app, max_file_bytes + MULTIPART_OVERHEAD_BYTES)

    async def dispatch_by_protocol(scope: Scope, receive: Receive, send: Send) -> None:
        app = http_app if scope["type"] == "http" else live_app
        await app(scope, receive, send)

    return dispatch_by_protocol


async def send_heartbeats(registry: Registry) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_S)
        registry.send_heartbeat()
