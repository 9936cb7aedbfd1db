"""ASGI middleware that serves the Flask application through asgiref."""

import asyncio
from collections.abc import Iterable
from contextlib import AsyncExitStack
from wsgiref.types import StartResponse, WSGIEnvironment

from asgiref.sync import ThreadSensitiveContext
from asgiref.wsgi import WsgiToAsgi
from flask import Flask
from starlette.datastructures import Headers
from starlette.requests import ClientDisconnect
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from stagewatch.errors import ApiError, ErrorCode

MAX_CONCURRENT_READS = 2
MAX_CONCURRENT_UPLOADS = 2


class FlaskAdapter:
    def __init__(self, flask_app: Flask) -> None:
        self._flask_app = flask_app
        self._asgi_app: ASGIApp = WsgiToAsgi(self._call_flask)  # type: ignore[no-untyped-call]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # Without a context of its own, every request runs on one shared thread.
        async with ThreadSensitiveContext():  # type: ignore[no-untyped-call]
            await self._asgi_app(scope, receive, send)

    def _call_flask(self, environ: WSGIEnvironment, respond: StartResponse) -> Iterable[bytes]:
        # asgiref has buffered the whole body. Without this key Werkzeug ignores a chunked one.
        environ["wsgi.input_terminated"] = True
        return self._flask_app(environ, respond)


class BodyGuard:
    """Stops an oversized or abandoned body, which asgiref would buffer or log as an error.

    Starlette's own limit answers in plain text, which the app treats as a proxy error and retries.
    """

    def __init__(self, app: ASGIApp, max_body_bytes: int) -> None:
        self._app = app
        self._max_body_bytes = max_body_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            if message["type"] == "http.disconnect":
                raise ClientDisconnect
            received_bytes += len(message.get("body", b""))
            self._check_size(received_bytes)
            return message

        try:
            self._check_size(int(Headers(scope=scope).get("Content-Length", 0)))
            await self._app(scope, receive_within_limit, send)
        except ClientDisconnect:
            return
        except ApiError as error:
            response = Response(error.serialize_body(), error.status, media_type="application/json")
            await response(scope, receive, send)

    def _check_size(self, byte_count: int) -> None:
        if byte_count > self._max_body_bytes:
            message = f"The body exceeds {self._max_body_bytes} bytes"
            raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)


class ConcurrencyLimiter:
    """Queues reads and uploads, so that a report shares the interpreter with few threads.

    A request counts from the end of its body to the start of its response, so a slow network
    connection delays no other request.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._read_semaphore = asyncio.Semaphore(MAX_CONCURRENT_READS)
        self._upload_semaphore = asyncio.Semaphore(MAX_CONCURRENT_UPLOADS)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        semaphore = self._select_semaphore(scope)
        if semaphore is None:
            await self._app(scope, receive, send)
            return
        async with AsyncExitStack() as stack:

            async def receive_and_acquire() -> Message:
                message = await receive()
                if not message.get("more_body"):
                    await stack.enter_async_context(semaphore)
                return message

            async def release_and_send(message: Message) -> None:
                await stack.aclose()
                await send(message)

            await self._app(scope, receive_and_acquire, release_and_send)

    def _select_semaphore(self, scope: Scope) -> asyncio.Semaphore | None:
        if scope["method"] == "GET":
            return self._read_semaphore
        if Headers(scope=scope).get("Content-Type", "").lower().startswith("multipart/"):
            return self._upload_semaphore
        return None
