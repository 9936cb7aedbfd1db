import pytest

from tests.factories import post_report

FIX = {"lat": 50.002, "lng": 5.003, "accuracyM": 10, "heading": 90}


def test_typed_distance_without_coordinates_is_placed_on_the_route(crew, stage):
    incident = post_report(crew, stage, distanceFromStartM=3400, isDistanceTyped=True)

    assert (incident["lat"], incident["lng"]) == pytest.approx((50.0306, 5.0))
    assert (incident["distanceFromStartM"], incident["isDistanceTyped"]) == (3400, True)


def test_typed_distance_replaces_the_reporters_fix(crew, stage):
    incident = post_report(
        crew, stage, **FIX, isOffRoute=True, distanceFromStartM=1000, isDistanceTyped=True
    )

    assert (incident["lat"], incident["lng"]) == pytest.approx((50.009, 5.0))
    assert (incident["accuracyM"], incident["isOffRoute"]) == (None, False)


def test_typed_distance_past_the_finish_is_kept_and_placed_at_the_finish(crew, stage):
    incident = post_report(crew, stage, distanceFromStartM=7000, isDistanceTyped=True)

    assert (incident["lat"], incident["distanceFromStartM"]) == (pytest.approx(50.045), 7000)


def test_measured_distance_is_rounded_and_keeps_the_fix(crew, stage):
    incident = post_report(crew, stage, **FIX, distanceFromStartM=222.6)

    assert (incident["lat"], incident["distanceFromStartM"]) == (FIX["lat"], 223)


@pytest.mark.parametrize(("route_version", "expected_distance_m"), [(1, 223), (2, None)])
def test_measured_distance_is_kept_only_for_the_stages_route_version(
    crew, stage, route_version, expected_distance_m
):
    incident = post_report(crew, stage, **FIX, distanceFromStartM=223, routeVersion=route_version)

    assert (incident["lat"], incident["distanceFromStartM"]) == (FIX["lat"], expected_distance_m)


def test_typed_distance_is_kept_for_another_route_version(crew, stage):
    incident = post_report(
        crew, stage, distanceFromStartM=3400, isDistanceTyped=True, routeVersion=2
    )

    assert incident["distanceFromStartM"] == 3400


@pytest.mark.parametrize(("accuracy_m", "is_low_accuracy"), [(50, False), (51, True)])
def test_accuracy_worse_than_50_m_is_flagged(crew, stage, accuracy_m, is_low_accuracy):
    incident = post_report(crew, stage, **FIX | {"accuracyM": accuracy_m})

    assert incident["isLowAccuracy"] is is_low_accuracy


@pytest.mark.parametrize(
    ("field", "value"),
    [("accuracyM", 0), ("accuracyM", float("inf")), ("heading", -1), ("heading", float("nan"))],
)
def test_invalid_measurement_is_stored_as_null(crew, stage, field, value):
    assert post_report(crew, stage, **FIX | {field: value})[field] is None


def test_half_a_coordinate_is_stored_as_no_position(crew, stage):
    incident = post_report(crew, stage, lat=50.0)

    assert (incident["lat"], incident["lng"]) == (None, None)
