"""Turns a GPX file into the routes that HQ can choose from."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import chain, groupby, pairwise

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
    document = parse_gpx(content)
    tracks = _filter_usable(document.tracks) or _filter_usable(document.routes)
    if tracks:
        return [_build_route(track) for track in _join_if_contiguous(tracks)]
    if document.has_waypoints:
        raise GpxError(GpxErrorCause.WAYPOINTS_ONLY, "The file has waypoints but no track or route")
    raise GpxError(GpxErrorCause.EMPTY, "No track or route has two distinct points")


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


def _measure_max_gap(segments: Sequence[Sequence[LatLng]]) -> float:
    return max(
        (
            measure_distance(previous[-1], following[0])
            for previous, following in pairwise(segments)
        ),
        default=0,
    )


def _build_route_point(coordinate: LatLng, distance_m: float) -> RoutePoint:
    lat, lng = coordinate
    return RoutePoint(
        lat=round(lat, COORDINATE_DECIMALS),
        lng=round(lng, COORDINATE_DECIMALS),
        distance_m=round(distance_m, DISTANCE_DECIMALS),
    )


def _build_route(track: Track) -> ImportedRoute:
    # `groupby` drops the repeated points that a stationary recorder writes.
    coordinates = [coordinate for coordinate, _ in groupby(chain(*track.segments))]
    distances_m = measure_cumulative_distances(coordinates)
    route_points = [
        _build_route_point(coordinates[index], distances_m[index])
        for index in select_point_indices(coordinates, distances_m)
    ]
    return ImportedRoute(
        name=" ".join(track.name.strip()[:MAX_ROUTE_NAME_LENGTH].split()) or None,
        length_m=get_route_length(route_points),
        max_gap_m=round(_measure_max_gap(track.segments)),
        route_points=route_points,
    )
