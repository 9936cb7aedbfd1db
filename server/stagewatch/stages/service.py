"""Stage setup. A function that changes an existing stage requires the stage lock."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import Row, bindparam, select
from sqlalchemy.exc import IntegrityError

from stagewatch.clearance.service import reject_request_on_close
from stagewatch.database import db, fetch_rows
from stagewatch.errors import ApiError, ErrorCode
from stagewatch.live.publisher import publish_stage, publish_stage_removal
from stagewatch.stages.geometry import RoutePoint, get_route_length, reverse_route
from stagewatch.stages.gpx_import import ImportedRoute, build_route, import_routes, read_tracks
from stagewatch.stages.gpx_parser import GpxError
from stagewatch.stages.models import STAGE_NUMBER_INDEX, StageRow, StageStatus
from stagewatch.stages.schemas import RouteUpload, Stage, StageRoute, StageUpdate

SELECT_EVENT_STAGES = (
    select(*(getattr(StageRow, name).label(name) for name in Stage.model_fields))
    .where(StageRow.event_id == bindparam("event_id"), StageRow.deleted_at.is_(None))
    .order_by(StageRow.number)
)


def list_stages(event_id: UUID) -> Sequence[Row[Any]]:
    return fetch_rows(SELECT_EVENT_STAGES, event_id=event_id)


def load_route(stage: StageRow) -> StageRoute:
    # One statement reads both columns, so that the version matches the points.
    db.session.refresh(stage, ["route_version", "route_points"])
    return StageRoute.model_validate(
        {
            "stage_id": stage.id,
            "route_version": stage.route_version,
            "route_points": stage.route_points,
        }
    )


@contextmanager
def _convert_gpx_errors() -> Iterator[None]:
    try:
        yield
    except GpxError as error:
        raise ApiError(ErrorCode.NO_TRACK_POINTS, str(error), {"gpx": error.cause}) from None


@_convert_gpx_errors()
def read_routes(gpx: bytes) -> list[ImportedRoute]:
    return import_routes(gpx)


@_convert_gpx_errors()
def select_route(upload: RouteUpload) -> list[RoutePoint]:
    """Return the chosen route. A file with several routes has no default."""
    tracks = read_tracks(upload.gpx)
    index = 0 if upload.route_index is None and len(tracks) == 1 else upload.route_index
    if index is None or index >= len(tracks):
        message = f"routeIndex must be from 0 to {len(tracks) - 1} for this file"
        raise ApiError(ErrorCode.INVALID_INPUT, message, {"routeIndex": message})
    route_points = build_route(tracks[index]).route_points
    return reverse_route(route_points) if upload.reverse else route_points


def create_stage(
    *, event_id: UUID, number: int, name: str, route_points: list[RoutePoint]
) -> StageRow:
    stage = StageRow(event_id=event_id, number=number, name=name)
    _set_route(stage, route_points)
    db.session.add(stage)
    _save_stage(stage)
    return stage


def update_stage(stage: StageRow, changes: StageUpdate, *, user_id: UUID) -> None:
    # A closed stage can have an active request too, so this does not depend on the old status.
    if changes.status == "closed":
        reject_request_on_close(stage, user_id=user_id)
    stage.number = changes.number or stage.number
    stage.name = changes.name or stage.name
    stage.status = StageStatus(changes.status or stage.status)
    if db.session.is_modified(stage):
        stage.version += 1
        _save_stage(stage)


def replace_route(stage: StageRow, route_points: list[RoutePoint]) -> None:
    _require_no_history(stage)
    _set_route(stage, route_points)
    stage.route_version += 1
    stage.version += 1
    _save_stage(stage)


def delete_stage(stage: StageRow) -> None:
    """Hide the stage. The row stays, because a phone may hold a queued report for it."""
    _require_no_history(stage)
    stage.deleted_at = datetime.now(UTC)
    stage.version += 1
    publish_stage_removal(stage)


def _set_route(stage: StageRow, route_points: list[RoutePoint]) -> None:
    stage.route_points = route_points
    stage.length_m = get_route_length(route_points)


def _require_no_history(stage: StageRow) -> None:
    if stage.has_history:
        message = f"Stage {stage.id} has incidents or clearance history"
        raise ApiError(ErrorCode.STAGE_IN_USE, message)


def _save_stage(stage: StageRow) -> None:
    number = stage.number
    try:
        db.session.flush()
    except IntegrityError as error:
        cause = error.orig
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == STAGE_NUMBER_INDEX:
            message = f"The event already has a stage with number {number}"
            raise ApiError(ErrorCode.STAGE_NUMBER_TAKEN, message, {"number": message}) from None
        raise
    publish_stage(stage)
