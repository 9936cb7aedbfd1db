import asyncio
from uuid import UUID

from stagewatch.auth.sessions import Caller
from stagewatch.live.messages import CloseCode

MAX_QUEUED_MESSAGES = 256


class Connection:
    """One socket's identity and send queue. No method waits, so a slow client delays no one."""

    def __init__(self, caller: Caller, event_id: UUID) -> None:
        self.caller = caller
        self.event_id = event_id
        self.queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue_message(self, text: str) -> None:
        if self.close_code.done():
            return
        try:
            self.queue.put_nowait(text)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)
