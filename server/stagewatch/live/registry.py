"""The sockets of this process. Only the event loop's thread uses it."""

import asyncio
from collections import defaultdict
from collections.abc import Mapping
from datetime import UTC, datetime
from uuid import UUID

from stagewatch.incidents.visibility import Viewer, is_incident_visible
from stagewatch.live.connection import Connection
from stagewatch.live.messages import ClockMessage, CloseCode, ServerClock
from stagewatch.live.notifications import Broadcast, Disconnect
from stagewatch.memberships.roles import CONTROL_ROLES

MAX_CONNECTIONS_PER_USER = 20
BROADCAST_BATCH_SIZE = 100

Subscribers = dict[Connection, Viewer]


class Registry:
    def __init__(self) -> None:
        # Includes connections that await authorisation, so that they cannot miss a revocation.
        self._connections: set[Connection] = set()
        self._control_subscribers: defaultdict[UUID, Subscribers] = defaultdict(dict)
        self._crew_subscribers: defaultdict[UUID, Subscribers] = defaultdict(dict)
        self._subscribers_by_user: defaultdict[UUID, Subscribers] = defaultdict(dict)
        self._crew_broadcasts: asyncio.Queue[Broadcast] = asyncio.Queue()

    def add_connection(self, connection: Connection) -> None:
        self._connections.add(connection)

    def subscribe_connection(self, connection: Connection, viewer: Viewer) -> None:
        """Send `ready`, followed by every later message that `viewer` may see."""
        is_control = viewer.role in CONTROL_ROLES
        subscribers_by_event = self._control_subscribers if is_control else self._crew_subscribers
        subscribers_by_event[connection.event_id][connection] = viewer
        user_subscribers = self._subscribers_by_user[viewer.user_id]
        user_subscribers[connection] = viewer
        for oldest_connection in list(user_subscribers)[:-MAX_CONNECTIONS_PER_USER]:
            oldest_connection.request_close(CloseCode.REPLACED)
        clock = ServerClock(server_time=datetime.now(UTC))
        connection.enqueue_message(ClockMessage(type="ready", data=clock).model_dump_json())

    def remove_connection(self, connection: Connection) -> None:
        self._connections.discard(connection)
        for index, key in (
            (self._control_subscribers, connection.event_id),
            (self._crew_subscribers, connection.event_id),
            (self._subscribers_by_user, connection.caller.user_id),
        ):
            index[key].pop(connection, None)
            if not index[key]:
                del index[key]

    async def send_broadcast(self, broadcast: Broadcast) -> None:
        """Write to HQ and SC, and queue the broadcast for `serve_crews`."""
        await send_in_batches(self._control_subscribers, broadcast)
        self._crew_broadcasts.put_nowait(broadcast)

    async def serve_crews(self) -> None:
        """Runs as its own task, so that HQ never waits for an earlier broadcast to the crews."""
        while True:
            await send_in_batches(self._crew_subscribers, await self._crew_broadcasts.get())

    def send_heartbeat(self) -> None:
        """Send `heartbeat` to every subscriber whose token is still valid, and close the rest."""
        now = datetime.now(UTC)
        text = ClockMessage(type="heartbeat", data=ServerClock(server_time=now)).model_dump_json()
        for subscribers in self._subscribers_by_user.values():
            for connection in subscribers:
                if connection.caller.expires_at <= now:
                    connection.request_close(CloseCode.UNAUTHENTICATED)
                connection.enqueue_message(text)

    def close_connections(self, disconnect: Disconnect) -> None:
        for connection in self._connections:
            if (
                disconnect.event_id in (None, connection.event_id)
                and disconnect.user_id in (None, connection.caller.user_id)
                and disconnect.session_id in (None, connection.caller.session_id)
            ):
                connection.request_close(disconnect.code)


async def send_in_batches(index: Mapping[UUID, Subscribers], broadcast: Broadcast) -> None:
    """Send to the recipients among the event's subscribers. Other tasks run between batches."""
    recipients = [
        connection
        for connection, viewer in index.get(broadcast.event_id, {}).items()
        if is_recipient(viewer, broadcast)
    ]
    for start in range(0, len(recipients), BROADCAST_BATCH_SIZE):
        for connection in recipients[start : start + BROADCAST_BATCH_SIZE]:
            connection.enqueue_message(broadcast.text)
        await asyncio.sleep(0)


def is_recipient(viewer: Viewer, broadcast: Broadcast) -> bool:
    included_scope, excluded_scope = broadcast.included_scope, broadcast.excluded_scope
    if included_scope is not None and not is_incident_visible(viewer, included_scope):
        return False
    return excluded_scope is None or not is_incident_visible(viewer, excluded_scope)
