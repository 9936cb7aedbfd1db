import asyncio
from datetime import UTC, datetime
from uuid import uuid4

from stagewatch.auth.sessions import Caller
from stagewatch.incidents.visibility import Viewer
from stagewatch.live.connection import MAX_QUEUED_MESSAGES, Connection
from stagewatch.live.messages import CloseCode
from stagewatch.live.notifications import Broadcast, Disconnect
from stagewatch.live.registry import Registry
from stagewatch.memberships.roles import Role

EVENT_ID = uuid4()
BROADCAST = Broadcast(event_id=EVENT_ID, text="message")


def add_connection(registry):
    connection = Connection(Caller(uuid4(), uuid4(), datetime.now(UTC)), EVENT_ID)
    registry.add_connection(connection)
    return connection


def add_subscriber(registry, role):
    connection = add_connection(registry)
    registry.subscribe_connection(connection, Viewer(connection.caller.user_id, role))
    connection.queue.get_nowait()
    return connection


def test_hq_does_not_wait_for_earlier_broadcasts_to_the_crews():
    async def run_scenario():
        registry = Registry()
        crews = [add_subscriber(registry, Role.CC) for _ in range(1000)]
        hq = add_subscriber(registry, Role.HQ)
        crew_task = asyncio.create_task(registry.serve_crews())

        await registry.send_broadcast(BROADCAST)
        await registry.send_broadcast(BROADCAST)

        assert (hq.queue.qsize(), crews[-1].queue.qsize()) == (2, 0)
        assert [await crews[-1].queue.get() for _ in range(2)] == ["message"] * 2
        crew_task.cancel()

    asyncio.run(run_scenario())


def test_full_queue_closes_only_the_slow_connection():
    async def run_scenario():
        registry = Registry()
        slow, fast = add_subscriber(registry, Role.HQ), add_subscriber(registry, Role.HQ)

        for _ in range(MAX_QUEUED_MESSAGES + 1):
            await registry.send_broadcast(BROADCAST)
            assert fast.queue.get_nowait() == "message"

        assert slow.close_code.result() is CloseCode.TRY_AGAIN
        assert not fast.close_code.done()

    asyncio.run(run_scenario())


def test_revocation_during_authorization_prevents_every_message():
    async def run_scenario():
        registry = Registry()
        connection = add_connection(registry)
        user_id = connection.caller.user_id

        registry.close_connections(Disconnect(code=CloseCode.NOT_MEMBER, user_id=user_id))
        registry.subscribe_connection(connection, Viewer(user_id, Role.HQ))
        await registry.send_broadcast(BROADCAST)

        assert connection.close_code.result() is CloseCode.NOT_MEMBER
        assert connection.queue.empty()

    asyncio.run(run_scenario())
