"""What the server sends on a /live socket."""

from datetime import datetime
from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from stagewatch.api.schemas import Schema
from stagewatch.clearance.schemas import ClearanceOverride, ClearanceRequest
from stagewatch.events.schemas import Event
from stagewatch.incidents.schemas import Incident
from stagewatch.stages.schemas import Stage


class CloseCode(IntEnum):
    # The socket may have missed a message. The client reconnects and refetches.
    TRY_AGAIN = 1013
    INVALID_PARAMETERS = 4400
    UNAUTHENTICATED = 4401
    NOT_MEMBER = 4403
    ROLE_CHANGED = 4409
    REPLACED = 4429


class RemovedRecord(Schema):
    id: UUID
    version: int


class ServerClock(Schema):
    server_time: datetime


class IncidentMessage(Schema):
    type: Literal["incident.created", "incident.updated"]
    data: Incident


class RemovalMessage(Schema):
    type: Literal["incident.removed", "stage.removed"]
    data: RemovedRecord


class StageMessage(Schema):
    type: Literal["stage.updated"] = "stage.updated"
    data: Stage


class ClearanceRequestMessage(Schema):
    type: Literal["clearance.updated"] = "clearance.updated"
    data: ClearanceRequest


class ClearanceOverrideMessage(Schema):
    type: Literal["clearance.overridden"] = "clearance.overridden"
    data: ClearanceOverride


class EventMessage(Schema):
    type: Literal["event.updated"] = "event.updated"
    data: Event


class ClockMessage(Schema):
    type: Literal["ready", "heartbeat"]
    data: ServerClock


LiveMessage = Annotated[
    IncidentMessage
    | RemovalMessage
    | StageMessage
    | ClearanceRequestMessage
    | ClearanceOverrideMessage
    | EventMessage
    | ClockMessage,
    Field(discriminator="type"),
]
