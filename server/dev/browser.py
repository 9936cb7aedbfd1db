"""What the browser preview needs and a phone does not."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

LOOPBACK_ORIGIN_PATTERN = r"http://(([\w-]+\.)*localhost|127\.0\.0\.1)(:\d+)?"
BEARER_SUBPROTOCOL = "bearer"


def add_browser_support(app: ASGIApp) -> ASGIApp:
    return CORSMiddleware(
        BearerSubprotocolMiddleware(app),
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )


class BearerSubprotocolMiddleware:
    """Turns the subprotocols `["bearer", token]` into the header that a browser cannot send."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols", [])
        if len(subprotocols) != 2 or subprotocols[0] != BEARER_SUBPROTOCOL:
            await self._app(scope, receive, send)
            return

        async def send_with_subprotocol(message: Message) -> None:
            # A browser fails the handshake unless the server selects an offered subprotocol.
            if message["type"] == "websocket.accept":
                message = {**message, "subprotocol": BEARER_SUBPROTOCOL}
            await send(message)

        headers = [*scope["headers"], (b"authorization", f"Bearer {subprotocols[1]}".encode())]
        await self._app({**scope, "headers": headers}, receive, send_with_subprotocol)
