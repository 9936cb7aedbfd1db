import pytest

from stagewatch.stages.routes import MAX_GPX_BYTES
from tests.factories import post_report
from tests.stages.gpx_files import (
    DISTANT_ROAD_LENGTH_M,
    ROAD,
    ROAD_GPX,
    ROAD_LENGTH_M,
    TWO_ROADS_GPX,
)


def get_route(user, stage_id, **headers):
    return user.client.get(f"/stages/{stage_id}/route", headers=headers)


def test_preview_lists_every_route(upload_gpx):
    routes = upload_gpx(TWO_ROADS_GPX, path="/stages/preview").json["routes"]

    assert [(route["name"], route["lengthM"], route["maxGapM"]) for route in routes] == [
        ("Wanne", ROAD_LENGTH_M, 0),
        ("Ster", DISTANT_ROAD_LENGTH_M, 0),
    ]


def test_preview_stores_nothing(upload_gpx, list_stages):
    assert upload_gpx(path="/stages/preview").status_code == 200
    assert list_stages() == []


def test_stored_route_is_the_previewed_route(upload_gpx, crew):
    [previewed] = upload_gpx(path="/stages/preview").json["routes"]

    stage = upload_gpx().json

    assert get_route(crew, stage["id"]).json["routePoints"] == previewed["routePoints"]


def test_upper_case_file_extension_is_accepted(upload_gpx):
    assert upload_gpx(filename="SS7.GPX").json["lengthM"] == ROAD_LENGTH_M


def test_route_index_selects_a_route(upload_gpx):
    assert upload_gpx(TWO_ROADS_GPX, routeIndex=1).json["lengthM"] == DISTANT_ROAD_LENGTH_M


@pytest.mark.parametrize("fields", [{}, {"routeIndex": 2}], ids=["missing", "out of range"])
def test_file_with_several_routes_needs_a_valid_route_index(upload_gpx, fields):
    response = upload_gpx(TWO_ROADS_GPX, **fields)

    assert (response.status_code, list(response.json["fields"])) == (422, ["routeIndex"])


def test_reversed_route_starts_at_the_last_point(upload_gpx, crew):
    stage = upload_gpx(reverse="true").json

    start = get_route(crew, stage["id"]).json["routePoints"][0]
    assert (start["lat"], start["lng"], start["distanceM"]) == (*ROAD[-1], 0)


@pytest.mark.parametrize("path", ["/stages", "/stages/preview"])
def test_refused_file_names_the_cause_and_stores_nothing(upload_gpx, list_stages, path):
    response = upload_gpx(ROAD_GPX[:-20], path=path)

    assert (response.status_code, response.json["code"]) == (422, "no_track_points")
    assert response.json["fields"] == {"gpx": "truncated"}
    assert list_stages() == []


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_file_size_limit(upload_gpx, extra_bytes, expected_status):
    content = ROAD_GPX.rjust(MAX_GPX_BYTES + extra_bytes)

    assert upload_gpx(content).status_code == expected_status


def test_unchanged_route_is_not_downloaded_again(crew, stage):
    etag = get_route(crew, stage.id).headers["ETag"]

    response = get_route(crew, stage.id, **{"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


def test_replaced_route_is_downloaded_again(upload_gpx, crew, stage):
    etag = get_route(crew, stage.id).headers["ETag"]
    upload_gpx(method="PUT", path=f"/stages/{stage.id}/route")

    route = get_route(crew, stage.id, **{"If-None-Match": etag}).json

    assert (route["routeVersion"], len(route["routePoints"])) == (2, len(ROAD))


def test_replacing_a_route_publishes_its_length_and_version(upload_gpx, stage, read_messages):
    updated = upload_gpx(method="PUT", path=f"/stages/{stage.id}/route").json

    assert (updated["lengthM"], updated["routeVersion"], updated["version"]) == (1112, 2, 2)
    assert read_messages() == [{"type": "stage.updated", "data": updated}]


def test_route_with_an_incident_cannot_be_replaced(upload_gpx, crew, stage):
    post_report(crew, stage)

    response = upload_gpx(method="PUT", path=f"/stages/{stage.id}/route")

    assert response.json["code"] == "stage_in_use"
    assert get_route(crew, stage.id).json["routeVersion"] == 1
