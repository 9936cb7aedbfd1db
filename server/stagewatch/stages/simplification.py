"""Reduces a route to a bounded number of points while preserving its distances.

This is Douglas-Peucker, splitting the worst span first, with one change: a point's error is its
distance from the position that the simplified route gives for the same km. Perpendicular distance,
which geometry libraries use, is zero for a road driven out and back and would shift its km.
"""

import heapq
from collections.abc import Sequence
from itertools import chain
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from stagewatch.stages.geometry import EARTH_RADIUS_M, LatLng

MAX_ROUTE_POINT_COUNT = 2_000
# Far below GPS error, so a closer fit would only enlarge the download.
TOLERANCE_M = 0.25


class _Span(NamedTuple):
    """Consecutive points replaced by one segment. The largest error sorts first."""

    negated_error_m: float
    start_index: int
    split_index: int
    end_index: int


def select_point_indices(
    coordinates: Sequence[LatLng],
    distances_m: Sequence[float],
    max_point_count: int = MAX_ROUTE_POINT_COUNT,
) -> list[int]:
    """Return the ascending indices of the points to keep, including the first and the last."""
    if len(coordinates) <= max_point_count:
        return list(range(len(coordinates)))

    positions = _project_to_plane(coordinates)
    distances = np.array(distances_m)

    def measure_span(start_index: int, end_index: int) -> _Span:
        ends, points = [start_index, end_index], slice(start_index, end_index)
        interpolated = np.interp(distances[points], distances[ends], positions[ends])
        errors_m = np.abs(positions[points] - interpolated)
        errors_m[0] = 0  # The start is already kept, so it must never be the split point.
        offset = int(errors_m.argmax())
        return _Span(-float(errors_m[offset]), start_index, start_index + offset, end_index)

    last_index = len(coordinates) - 1
    indices = {0, last_index}
    spans = [measure_span(0, last_index)]
    for _ in range(max_point_count - len(indices)):
        span = heapq.heappop(spans)
        if -span.negated_error_m <= TOLERANCE_M:
            break
        indices.add(span.split_index)
        heapq.heappush(spans, measure_span(span.start_index, span.split_index))
        heapq.heappush(spans, measure_span(span.split_index, span.end_index))
    return sorted(indices)


def _project_to_plane(coordinates: Sequence[LatLng]) -> NDArray[np.complex128]:
    """Return equirectangular positions in metres: east is the real part, north the imaginary."""
    degrees = np.fromiter(chain.from_iterable(coordinates), dtype=np.float64)
    lat, lng = np.radians(degrees).reshape(-1, 2).T
    return np.asarray(EARTH_RADIUS_M * (lng * np.cos(lat.mean()) + 1j * lat))
