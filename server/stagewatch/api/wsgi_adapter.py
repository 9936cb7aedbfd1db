"""Serves the Flask application to an ASGI server, on thread pools.

asgiref's WsgiToAsgi is not used: it starts two threads for each request, which costs more than a
typical handler, and it cannot bound how many requests compete with a report for the interpreter.
"""

import asyncio
import sys
from concurrent.futures import ThreadPoolExecutor
from tempfile import SpooledTemporaryFile
from typing import IO, Any
from wsgiref.types import WSGIEnvironment

from flask import Flask
from starlette.requests import ClientDisconnect, Request
from starlette.responses import Response
from starlette.types import Receive, Scope, Send
from werkzeug.wrappers import Response as WsgiResponse

from stagewatch.errors import ApiError, ErrorCode

READ_METHODS = ("GET", "HEAD")
READ_THREAD_COUNT = 2
UPLOAD_THREAD_COUNT = 2
# These threads mostly wait for SMTP, without a database connection.
SIGN_IN_THREAD_COUNT = 32
WRITE_THREAD_COUNT = 8
MAX_IN_MEMORY_BODY_BYTES = 64 * 1024


class WsgiAdapter:
    """The event loop transfers both bodies, so a slow network connection occupies no thread."""

    def __init__(self, flask_app: Flask, max_body_bytes: int) -> None:
        self._flask_app = flask_app
        self._max_body_bytes = max_body_bytes
        # A report never queues behind refetches, file processing or a slow SMTP server.
        self._read_executor = ThreadPoolExecutor(READ_THREAD_COUNT, "read")
        self._upload_executor = ThreadPoolExecutor(UPLOAD_THREAD_COUNT, "upload")
        self._sign_in_executor = ThreadPoolExecutor(SIGN_IN_THREAD_COUNT, "sign-in")
        self._write_executor = ThreadPoolExecutor(WRITE_THREAD_COUNT, "write")

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request = Request(scope, receive)
        try:
            with SpooledTemporaryFile(MAX_IN_MEMORY_BODY_BYTES) as body:
                byte_count = await self._receive_body(request, body)
                environ = build_environ(request, body, byte_count)
                call = asyncio.get_running_loop().run_in_executor(
                    self._select_executor(request), self._call_flask, environ
                )
                if request.method in READ_METHODS:
                    await wait_or_cancel_on_disconnect(call, receive)
                response = await call
        except ClientDisconnect:
            return
        except ApiError as error:
            response = Response(error.serialize_body(), error.status, media_type="application/json")
        await response(scope, receive, send)

    async def _receive_body(self, request: Request, body: IO[bytes]) -> int:
        self._check_body_size(int(request.headers.get("Content-Length", 0)))
        byte_count = 0
        async for chunk in request.stream():
            byte_count += body.write(chunk)
            self._check_body_size(byte_count)
        body.seek(0)
        return byte_count

    def _check_body_size(self, byte_count: int) -> None:
        if byte_count > self._max_body_bytes:
            message = f"The body exceeds {self._max_body_bytes} bytes"
            raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)

    def _select_executor(self, request: Request) -> ThreadPoolExecutor:
        if request.method in READ_METHODS:
            return self._read_executor
        if request.headers.get("Content-Type", "").lower().startswith("multipart/"):
            return self._upload_executor
        if request.scope["path"].startswith("/auth/"):
            return self._sign_in_executor
        return self._write_executor

    def _call_flask(self, environ: WSGIEnvironment) -> Response:
        result = WsgiResponse.from_app(self._flask_app, environ, buffered=True)
        return Response(result.get_data(), result.status_code, dict(result.headers))


async def wait_or_cancel_on_disconnect(call: asyncio.Future[Response], receive: Receive) -> None:
    """Wait for `call`. If the client disconnects first, cancel it and raise `ClientDisconnect`.

    Phones keep polling while the server is stalled. Serving the reads that have timed out would
    delay the current ones past their timeout too.
    """
    # After the body, the only message that an ASGI server sends is `http.disconnect`.
    disconnect = asyncio.ensure_future(receive())
    futures: list[asyncio.Future[Any]] = [call, disconnect]
    await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
    disconnect.cancel()
    if call.cancel():
        raise ClientDisconnect


def build_environ(request: Request, body: IO[bytes], byte_count: int) -> WSGIEnvironment:
    """Map the request as the "WSGI Compatibility" section of the ASGI specification describes."""
    scope = request.scope
    server_name, server_port = scope["server"]
    headers = {
        f"HTTP_{name.upper().replace('-', '_')}": value
        for name, value in request.headers.items()
        # The body is complete and already decoded from any chunks.
        if name not in ("content-length", "content-type", "transfer-encoding")
    }
    return headers | {
        "REQUEST_METHOD": request.method,
        "SCRIPT_NAME": "",
        "PATH_INFO": scope["path"].encode().decode("latin-1"),
        "QUERY_STRING": scope["query_string"].decode("latin-1"),
        "CONTENT_TYPE": request.headers.get("Content-Type", ""),
        "CONTENT_LENGTH": str(byte_count),
        "REMOTE_ADDR": request.client.host if request.client else "",
        "SERVER_NAME": server_name,
        "SERVER_PORT": str(server_port),
        "SERVER_PROTOCOL": f"HTTP/{scope['http_version']}",
        "wsgi.version": (1, 0),
        "wsgi.url_scheme": scope["scheme"],
        "wsgi.input": body,
        "wsgi.errors": sys.stderr,
        "wsgi.multithread": True,
        "wsgi.multiprocess": True,
        "wsgi.run_once": False,
    }
