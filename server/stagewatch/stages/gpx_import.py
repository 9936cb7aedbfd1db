"""Turns a GPX file into the routes that HQ can choose from."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import chain, groupby, pairwise

import numpy as np

from stagewatch.stages.geometry import (
    DISTANCE_DECIMALS,
    LatLng,
    RoutePoint,
    get_route_length,
    measure_cumulative_distances,
    measure_distance,
)
from stagewatch.stages.gpx_parser import GpxError, GpxErrorCause, Track, parse_gpx
from stagewatch.stages.simplification import select_point_indices

MAX_JOIN_GAP_M = 200
# Consecutive points farther apart than this do not follow a road: the recorder lost its fix, or a
# planner exported only its via points. A drawn stage can have a straight of about 1 km.
MAX_POINT_SPACING_M = 2_000
MAX_ROUTE_COUNT = 200
MAX_ROUTE_NAME_LENGTH = 100
# About 10 cm on the ground.
COORDINATE_DECIMALS = 6


@dataclass(frozen=True)
class ImportedRoute:
    name: str | None
    length_m: int
    max_gap_m: int
    route_points: list[RoutePoint]


def import_routes(content: bytes) -> list[ImportedRoute]:
    """Return the file's routes in document order. Raise `GpxError` if it has none."""
    return [build_route(track) for track in read_tracks(content)]


def read_tracks(content: bytes) -> list[Track]:
    """Return one track for each route of the file."""
    document = parse_gpx(content)
    tracks = _filter_usable(document.tracks) or _filter_usable(document.routes)
    if not tracks and document.has_waypoints:
        raise GpxError(GpxErrorCause.WAYPOINTS_ONLY, "The file has waypoints but no track or route")
    if not tracks:
        raise GpxError(GpxErrorCause.EMPTY, "No track or route has two distinct points")
    tracks = _join_if_contiguous(tracks)
    if len(tracks) > MAX_ROUTE_COUNT:
        message = f"The file has more than {MAX_ROUTE_COUNT} separate tracks or routes"
        raise GpxError(GpxErrorCause.TOO_MANY_ROUTES, message)
    return tracks


def _filter_usable(tracks: Iterable[Track]) -> list[Track]:
    return [track for track in tracks if _has_distinct_points(track)]


def _has_distinct_points(track: Track) -> bool:
    """Points under 1 m apart count as one, so that no route has a `length_m` of zero."""
    start = track.segments[0][0]
    return any(measure_distance(start, point) >= 1 for point in chain(*track.segments))


def _join_if_contiguous(tracks: list[Track]) -> list[Track]:
    gaps_m = (
        measure_distance(previous.segments[-1][-1], following.segments[0][0])
        for previous, following in pairwise(tracks)
    )
    if any(gap_m > MAX_JOIN_GAP_M for gap_m in gaps_m):
        return tracks
    return [Track(tracks[0].name, [segment for track in tracks for segment in track.segments])]


def _measure_max_gap(track: Track, distances_m: Sequence[float]) -> float:
    gaps_m = [
        measure_distance(previous[-1], following[0])
        for previous, following in pairwise(track.segments)
    ]
    max_spacing_m = float(np.diff(distances_m).max())
    if max_spacing_m > MAX_POINT_SPACING_M:
        gaps_m.append(max_spacing_m)
    return max(gaps_m, default=0)


def _check_antimeridian(route_points: Sequence[RoutePoint]) -> None:
    """Drawing and interpolation treat longitude as continuous, so they would circle the globe."""
    if any(abs(end["lng"] - start["lng"]) > 180 for start, end in pairwise(route_points)):
        raise GpxError(GpxErrorCause.CROSSES_ANTIMERIDIAN, "The route crosses longitude 180")


def _build_route_point(coordinate: LatLng, distance_m: float) -> RoutePoint:
    lat, lng = coordinate
    return RoutePoint(
        lat=round(lat, COORDINATE_DECIMALS),
        lng=round(lng, COORDINATE_DECIMALS),
        distance_m=round(distance_m, DISTANCE_DECIMALS),
    )


def build_route(track: Track) -> ImportedRoute:
    # `groupby` drops the repeated points that a stationary recorder writes.
    coordinates = [coordinate for coordinate, _ in groupby(chain(*track.segments))]
    distances_m = measure_cumulative_distances(coordinates)
    route_points = [
        _build_route_point(coordinates[index], distances_m[index])
        for index in select_point_indices(coordinates, distances_m)
    ]
    _check_antimeridian(route_points)
    return ImportedRoute(
        name=" ".join(track.name.strip()[:MAX_ROUTE_NAME_LENGTH].split()) or None,
        length_m=get_route_length(route_points),
        max_gap_m=round(_measure_max_gap(track, distances_m)),
        route_points=route_points,
    )
