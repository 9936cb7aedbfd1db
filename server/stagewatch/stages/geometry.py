"""Distances along a stage route."""

from bisect import bisect_right
from collections.abc import Sequence
from itertools import accumulate, pairwise, starmap
from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple, TypedDict

EARTH_RADIUS_M = 6_371_008.8
DISTANCE_DECIMALS = 1

# A recorded (lat, lng). Unlike `Coordinate`, the garbage collector stops tracking a plain tuple,
# which saves a fifth of the time to import a large file.
LatLng = tuple[float, float]


class Coordinate(NamedTuple):
    lat: float
    lng: float


class RoutePoint(TypedDict):
    """A route vertex. `distance_m` is measured from the start, before simplification."""

    lat: float
    lng: float
    distance_m: float


def measure_distance(start: LatLng, end: LatLng) -> float:
    """Return the haversine distance in metres."""
    (start_lat, start_lng), (end_lat, end_lng) = start, end
    lat_term = sin(radians(end_lat - start_lat) / 2) ** 2
    lng_term = sin(radians(end_lng - start_lng) / 2) ** 2
    haversine = lat_term + cos(radians(start_lat)) * cos(radians(end_lat)) * lng_term
    # Rounding can push `haversine` above 1 for antipodal coordinates.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1.0)))


def measure_cumulative_distances(coordinates: Sequence[LatLng]) -> list[float]:
    """Return each coordinate's distance in metres from the first, along the polyline."""
    return list(accumulate(starmap(measure_distance, pairwise(coordinates)), initial=0.0))


def get_route_length(route_points: Sequence[RoutePoint]) -> int:
    """Return the length in whole metres."""
    return round(route_points[-1]["distance_m"])


def reverse_route(route_points: Sequence[RoutePoint]) -> list[RoutePoint]:
    """Return the route from finish to start, with distances measured from the new start."""
    length_m = route_points[-1]["distance_m"]
    return [
        {**point, "distance_m": round(length_m - point["distance_m"], DISTANCE_DECIMALS)}
        for point in reversed(route_points)
    ]


def locate_distance(route_points: Sequence[RoutePoint], distance_m: float) -> Coordinate:
    """Return the coordinate `distance_m` along the route, clamped to its start and finish."""
    end_index = bisect_right(route_points, max(distance_m, 0), key=lambda p: p["distance_m"])
    start = route_points[end_index - 1]
    if end_index == len(route_points):
        return Coordinate(start["lat"], start["lng"])

    end = route_points[end_index]
    segment_length_m = end["distance_m"] - start["distance_m"]
    fraction = max(distance_m - start["distance_m"], 0) / segment_length_m
    return Coordinate(
        lat=start["lat"] + (end["lat"] - start["lat"]) * fraction,
        lng=start["lng"] + (end["lng"] - start["lng"]) * fraction,
    )
