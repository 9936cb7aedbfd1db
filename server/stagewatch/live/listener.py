"""Receives committed changes from PostgreSQL and passes them to this process's sockets."""

import asyncio
import logging
import threading

import psycopg
from psycopg.conninfo import make_conninfo

from stagewatch.database import CONNECTION_PARAMETERS
from stagewatch.live.messages import CloseCode
from stagewatch.live.notifications import CHANNEL, NOTIFICATION_ADAPTER, Broadcast, Disconnect
from stagewatch.live.registry import Registry

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 0.5


class Listener:
    def __init__(self, database_url: str, registry: Registry, connected: threading.Event) -> None:
        self._conninfo = make_conninfo(
            database_url, application_name="stagewatch listener", **CONNECTION_PARAMETERS
        )
        self._registry = registry
        self._connected = connected
        self.first_attempt_finished = asyncio.Event()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except psycopg.OperationalError as error:
                logger.error("The notification listener is disconnected: %s", error)
            except Exception:
                logger.exception("The notification listener failed")
            finally:
                # Notifications are not replayed, so an open socket would be silently out of date.
                self._connected.clear()
                self._registry.close_connections(Disconnect(code=CloseCode.TRY_AGAIN))
                self.first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _forward_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._connected.set()
            self.first_attempt_finished.set()
            async for notify in connection.notifies():
                notification = NOTIFICATION_ADAPTER.validate_json(notify.payload)
                if isinstance(notification, Broadcast):
                    await self._registry.send_broadcast(notification)
                else:
                    self._registry.close_connections(notification)
