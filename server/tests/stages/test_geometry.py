import math
from itertools import accumulate

import pytest
from hypothesis import given
from hypothesis import strategies as st

from stagewatch.stages.geometry import (
    Coordinate,
    locate_distance,
    measure_cumulative_distances,
    measure_distance,
    reverse_route,
)
from stagewatch.stages.gpx_import import import_routes
from stagewatch.stages.simplification import MAX_ROUTE_POINT_COUNT, select_point_indices
from tests.stages.gpx_files import ROAD, ROAD_GPX, build_gpx, build_track

coordinates = st.builds(Coordinate, st.floats(-90, 90), st.floats(-180, 180))
steps = st.tuples(st.integers(-100, 100), st.integers(-100, 100)).filter(
    lambda step: max(map(abs, step)) > 1
)


@st.composite
def polylines(draw):
    """Random walks with steps of up to about 130 m, which may cross and double back."""
    return list(
        accumulate(
            draw(st.lists(steps, min_size=1, max_size=40)),
            lambda point, step: Coordinate(point.lat + step[0] / 1e5, point.lng + step[1] / 1e5),
            initial=Coordinate(50.4, 5.9),
        )
    )


def import_points(polyline):
    [route] = import_routes(build_gpx(build_track(polyline)))
    return route.route_points


def measure_max_km_error(polyline):
    """Return the largest distance between an original point and the route's point at its km."""
    route_points = import_points(polyline)
    return max(
        measure_distance(point, locate_distance(route_points, distance_m))
        for point, distance_m in zip(polyline, measure_cumulative_distances(polyline), strict=True)
    )


def build_winding_road(point_count):
    return [
        Coordinate(50.4 + 0.002 * math.sin(index / 40), 5.9 + index * 3e-5)
        for index in range(point_count)
    ]


def test_one_degree_of_the_equator_is_111_195_m():
    assert round(measure_distance(Coordinate(0, 0), Coordinate(0, 1))) == 111_195


def test_one_degree_of_longitude_halves_at_60_degrees_north():
    assert round(measure_distance(Coordinate(60, 0), Coordinate(60, 1))) == 55_597


@given(coordinates, coordinates)
def test_distance_is_symmetric(start, end):
    assert measure_distance(start, end) == pytest.approx(measure_distance(end, start), abs=1)


@given(polylines())
def test_every_point_is_located_at_its_own_distance(polyline):
    assert measure_max_km_error(polyline) < 0.2


@pytest.mark.parametrize(
    ("distance_m", "expected"), [(-5, ROAD[0]), (278, (50.4025, 5.9)), (99_000, ROAD[-1])]
)
def test_location_is_interpolated_and_clamped_to_the_route(distance_m, expected):
    [route] = import_routes(ROAD_GPX)

    assert locate_distance(route.route_points, distance_m) == pytest.approx(expected)


@given(polylines())
def test_reversed_route_has_the_distances_of_the_reversed_recording(polyline):
    actual = reverse_route(import_points(polyline))

    assert actual == [pytest.approx(point, abs=0.2) for point in import_points(polyline[::-1])]


@given(polylines())
def test_reversing_twice_restores_the_route(polyline):
    route_points = import_points(polyline)

    assert reverse_route(reverse_route(route_points)) == route_points


@given(polylines(), st.integers(2, 20))
def test_simplification_keeps_both_ends_within_the_point_limit(polyline, max_point_count):
    distances_m = measure_cumulative_distances(polyline)

    indices = select_point_indices(polyline, distances_m, max_point_count)

    assert (indices[0], indices[-1]) == (0, len(polyline) - 1)
    assert len(indices) <= max_point_count


def test_long_recording_is_simplified_to_the_point_limit():
    assert len(import_points(build_winding_road(20_000))) == MAX_ROUTE_POINT_COUNT


def test_simplification_keeps_the_km_of_every_recorded_point():
    assert measure_max_km_error(build_winding_road(10_000)) < 2


def test_simplification_keeps_the_km_of_a_road_driven_out_and_back():
    outbound = [Coordinate(50.4 + index * 1e-5, 5.9) for index in range(1000)]

    assert measure_max_km_error(outbound + outbound[::-1] + outbound) < 1
