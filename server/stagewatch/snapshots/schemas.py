from uuid import UUID

from stagewatch.api.schemas import Schema
from stagewatch.clearance.schemas import Clearance
from stagewatch.events.schemas import MemberEvent
from stagewatch.incidents.schemas import Incident
from stagewatch.stages.schemas import Stage


class SnapshotQuery(Schema):
    stage_id: UUID | None = None


class Snapshot(Schema):
    events: list[MemberEvent]
    stages: list[Stage]
    incidents: list[Incident]
    clearance: Clearance
