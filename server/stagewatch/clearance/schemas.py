from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from stagewatch.api.schemas import NoNulCharacter, Note, Schema
from stagewatch.clearance.models import ClearanceState, RejectionReason


class ClearanceRequestCreate(Schema):
    stage_id: UUID
    note: Note = None


class ClearanceDecision(Schema):
    approved: bool
    note: Note = None


class ClearanceOverrideCreate(Schema):
    reason: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=280), NoNulCharacter
    ]
    incident_ids: set[UUID] | None = Field(
        None,
        description="The blocking incidents that HQ was shown. If another one blocks the stage, "
        "the override is refused with clearance_blocked.",
    )


class ClearanceRequest(Schema):
    id: UUID
    event_id: UUID
    stage_id: UUID
    state: ClearanceState
    requested_by: UUID
    note: str | None
    decision_note: str | None
    requested_at: datetime
    approved_at: datetime | None
    rejected_at: datetime | None
    released_at: datetime | None
    rejection_reason: RejectionReason | None
    version: int


class ClearanceOverride(Schema):
    id: UUID
    event_id: UUID
    stage_id: UUID
    reason: str
    incident_ids: list[UUID]
    created_at: datetime


class Clearance(Schema):
    requests: list[ClearanceRequest]
    overrides: list[ClearanceOverride]
