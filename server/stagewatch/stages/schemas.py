from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from stagewatch.api.schemas import Name, Schema, UploadedFile
from stagewatch.stages.models import StageStatus

StageNumber = Annotated[int, Field(ge=1, le=999)]


class RoutePreviewUpload(Schema):
    event_id: UUID
    gpx: UploadedFile


class RouteUpload(Schema):
    gpx: UploadedFile
    route_index: Annotated[int, Field(ge=0, le=200_000)] | None = None
    reverse: bool = False


class StageCreate(RouteUpload):
    event_id: UUID
    number: StageNumber
    name: Name


class StageUpdate(Schema):
    """An omitted or null field is unchanged."""

    number: StageNumber | None = None
    name: Name | None = None
    status: Literal["closed", "live"] | None = None


class StageCopy(Schema):
    number: StageNumber
    name: Name


class Stage(Schema):
    id: UUID
    event_id: UUID
    number: int
    name: str
    length_m: int
    status: StageStatus
    blocking_incident_count: int
    has_history: bool
    route_version: int
    version: int


class RoutePoint(Schema):
    lat: float
    lng: float
    distance_m: float


class StageRoute(Schema):
    stage_id: UUID
    route_version: int
    route_points: list[RoutePoint]


class RouteOption(Schema):
    name: str | None
    length_m: int
    max_gap_m: int
    route_points: list[RoutePoint]


class RoutePreview(Schema):
    routes: list[RouteOption]
