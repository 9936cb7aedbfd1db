"""What server processes send each other through PostgreSQL NOTIFY."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

from stagewatch.incidents.visibility import IncidentScope
from stagewatch.live.messages import CloseCode

CHANNEL = "stagewatch_live"


class Broadcast(BaseModel):
    """Send `text`, a serialised message, to the sockets of an event."""

    kind: Literal["broadcast"] = "broadcast"
    event_id: UUID
    text: str
    # If set, only sockets that see an incident with this scope receive the message.
    included_scope: IncidentScope | None = None
    # If set, sockets that see an incident with this scope do not receive it.
    excluded_scope: IncidentScope | None = None


class Disconnect(BaseModel):
    """Close the sockets that match every identifier that is set."""

    kind: Literal["disconnect"] = "disconnect"
    code: CloseCode
    event_id: UUID | None = None
    user_id: UUID | None = None
    session_id: UUID | None = None


Notification = Broadcast | Disconnect

NOTIFICATION_ADAPTER: TypeAdapter[Notification] = TypeAdapter(
    Annotated[Notification, Field(discriminator="kind")]
)
