"""The stored position of a report."""

from typing import NamedTuple

from sqlalchemy import select

from stagewatch.database import db
from stagewatch.incidents.schemas import IncidentCreate
from stagewatch.stages.geometry import locate_distance
from stagewatch.stages.models import StageRow

MAX_GOOD_ACCURACY_M = 50


class Position(NamedTuple):
    lat: float | None = None
    lng: float | None = None
    accuracy_m: float | None = None
    heading: float | None = None
    distance_from_start_m: int | None = None
    is_distance_typed: bool = False
    is_low_accuracy: bool = False
    is_off_route: bool = False


def determine_position(report: IncidentCreate, route_version: int) -> Position:
    """A typed distance replaces the fix, which gives the reporter's position, not the scene's."""
    distance_m = (
        None if report.distance_from_start_m is None else round(report.distance_from_start_m)
    )
    has_fix = report.lat is not None and report.lng is not None
    if distance_m is not None and (report.is_distance_typed or not has_fix):
        route_points = db.session.scalars(
            select(StageRow.route_points).where(StageRow.id == report.stage_id)
        ).one()
        lat, lng = locate_distance(route_points, distance_m)
        return Position(lat, lng, distance_from_start_m=distance_m, is_distance_typed=True)
    if not has_fix:
        return Position()
    # A queued report can carry a distance that was measured on a route that HQ has since replaced.
    is_current_route = report.route_version in (None, route_version)
    return Position(
        lat=report.lat,
        lng=report.lng,
        accuracy_m=report.accuracy_m,
        heading=report.heading,
        distance_from_start_m=distance_m if is_current_route else None,
        is_low_accuracy=report.is_low_accuracy or (report.accuracy_m or 0) > MAX_GOOD_ACCURACY_M,
        is_off_route=report.is_off_route and is_current_route,
    )
