"""The /live WebSocket."""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import Any
from uuid import UUID

from flask import Flask
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError
from starlette.websockets import WebSocket, WebSocketDisconnect

from stagewatch.api.schemas import Schema
from stagewatch.auth.sessions import check_session, decode_caller
from stagewatch.dependencies import get_dependencies
from stagewatch.errors import ApiError, ErrorCode
from stagewatch.incidents.visibility import Viewer
from stagewatch.live.connection import Connection
from stagewatch.live.messages import CloseCode
from stagewatch.live.registry import Registry
from stagewatch.memberships.access import require_membership

logger = logging.getLogger(__name__)

# Few threads, so that many phones reconnecting at once leave database connections for reports.
AUTHORIZATION_THREAD_COUNT = 2
# A client that does not read never receives the close frame.
CLOSE_TIMEOUT_S = 5

CLOSE_CODE_BY_ERROR_CODE = {
    ErrorCode.UNAUTHENTICATED: CloseCode.UNAUTHENTICATED,
    ErrorCode.NOT_MEMBER: CloseCode.NOT_MEMBER,
}


class LiveParameters(Schema):
    event_id: UUID
    stage_id: UUID | None = None


class LiveEndpoint:
    def __init__(self, flask_app: Flask, registry: Registry) -> None:
        self._flask_app = flask_app
        self._registry = registry
        self._executor = ThreadPoolExecutor(AUTHORIZATION_THREAD_COUNT, "live-authorization")

    async def serve_socket(self, websocket: WebSocket) -> None:
        # React Native reports a refused handshake like a network failure, so refusals are codes.
        await websocket.accept()
        try:
            close_code = await self._serve_connection(websocket)
        except ValidationError:
            close_code = CloseCode.INVALID_PARAMETERS
        except ApiError as error:
            close_code = CLOSE_CODE_BY_ERROR_CODE[error.code]
        except SQLAlchemyError as error:
            logger.error("Socket authorisation failed: %s", error)
            close_code = CloseCode.TRY_AGAIN
        if close_code is not None:
            with suppress(TimeoutError, WebSocketDisconnect):
                await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_S)

    async def _serve_connection(self, websocket: WebSocket) -> CloseCode | None:
        parameters = LiveParameters.model_validate(dict(websocket.query_params))
        with self._flask_app.app_context():
            caller = decode_caller(websocket.headers.get("Authorization"))
            if not get_dependencies().listener_connected.is_set():
                return CloseCode.TRY_AGAIN
        connection = Connection(caller, parameters.event_id)
        self._registry.add_connection(connection)
        try:
            viewer = await asyncio.get_running_loop().run_in_executor(
                self._executor, self._load_viewer, connection, parameters.stage_id
            )
            self._registry.subscribe_connection(connection, viewer)
            return await relay_messages(connection, websocket)
        finally:
            self._registry.remove_connection(connection)

    def _load_viewer(self, connection: Connection, stage_id: UUID | None) -> Viewer:
        # `stage_id` needs no check: a socket only receives broadcasts of its own event.
        with self._flask_app.app_context():
            check_session(connection.caller)
            membership = require_membership(connection.caller, connection.event_id)
            return Viewer(membership.user_id, membership.role, stage_id)


async def relay_messages(connection: Connection, websocket: WebSocket) -> CloseCode | None:
    """Send queued messages. Return the requested close code, or None if the client left."""
    async with asyncio.TaskGroup() as group:
        tasks = [
            group.create_task(send_queued_messages(connection, websocket)),
            group.create_task(wait_for_disconnect(websocket)),
        ]
        futures: list[asyncio.Future[Any]] = [*tasks, connection.close_code]
        await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
        for task in tasks:
            task.cancel()
    has_client_left = any(task.done() and not task.cancelled() for task in tasks)
    return None if has_client_left else connection.close_code.result()


async def send_queued_messages(connection: Connection, websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await connection.queue.get())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
