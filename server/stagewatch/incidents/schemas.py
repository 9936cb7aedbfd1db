from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AwareDatetime,
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from stagewatch.api.schemas import BlankAsNone, NoNulCharacter, Note, Schema, UploadedFile
from stagewatch.incidents.models import IncidentAction, IncidentStatus, IncidentType
from stagewatch.memberships.roles import Role

MAX_DISTANCE_M = 50_000_000


def convert_invalid_to_none(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


# Phones report an unknown measurement as a negative or zero value, which must not fail a report.
InvalidAsNone = WrapValidator(convert_invalid_to_none)

Severity = Literal[1, 2, 3]
CarNumber = Annotated[str, StringConstraints(strip_whitespace=True, max_length=8), NoNulCharacter]


class IncidentCreate(Schema):
    client_id: UUID
    stage_id: UUID
    created_at: AwareDatetime = Field(description="Device time of the Report tap.")
    sent_at: AwareDatetime | None = Field(None, description="Device time of this upload attempt.")
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    accuracy_m: Annotated[Annotated[float, Field(gt=0)] | None, InvalidAsNone] = None
    heading: Annotated[Annotated[float, Field(ge=0, le=360)] | None, InvalidAsNone] = None
    distance_from_start_m: Annotated[float, Field(ge=0, le=MAX_DISTANCE_M)] | None = None
    route_version: int | None = Field(
        None, description="The stage's `routeVersion` when the distance was measured."
    )
    is_distance_typed: bool = False
    is_low_accuracy: bool = False
    is_off_route: bool = False
    severity: Severity = 2
    type: IncidentType = IncidentType.OTHER
    note: Note = None
    car_number: Annotated[CarNumber | None, BlankAsNone] = None
    is_hazard: bool | None = Field(
        None, description="Defaults to true for severity 3, blockage and debris."
    )


class IncidentAssignment(Schema):
    role: Literal["MED", "REC"]


class PhotoUpload(Schema):
    photo: UploadedFile


class Incident(Schema):
    id: UUID
    event_id: UUID
    stage_id: UUID
    client_id: UUID
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    heading: float | None
    distance_from_start_m: int | None
    is_distance_typed: bool
    is_low_accuracy: bool
    is_off_route: bool
    severity: Severity
    type: IncidentType
    note: str | None
    car_number: str | None
    is_hazard: bool
    photo_key: str | None
    reporter_id: UUID
    reporter_role: Role
    created_at: datetime
    received_at: datetime
    occurred_at: datetime
    status: IncidentStatus
    assigned_role: Role | None
    seen_at: datetime | None
    resolved_by: UUID | None
    resolved_at: datetime | None
    is_clearance_blocking: bool
    version: int


class IncidentHistoryEntry(Schema):
    id: UUID
    action: IncidentAction
    actor_role: Role
    assigned_role: Role | None
    occurred_at: datetime


class IncidentDetail(Incident):
    history: list[IncidentHistoryEntry]
