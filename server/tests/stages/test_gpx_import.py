import codecs
import re

import pytest

from stagewatch.stages.gpx_import import MAX_ROUTE_NAME_LENGTH, import_routes
from stagewatch.stages.gpx_parser import MAX_GPX_POINT_COUNT, GpxError
from tests.stages.gpx_files import (
    DISTANT_ROAD,
    DISTANT_ROAD_LENGTH_M,
    GPX_NAMESPACE,
    ROAD,
    ROAD_GPX,
    ROAD_LENGTH_M,
    TWO_ROADS_GPX,
    build_gpx,
    build_points,
    build_route,
    build_track,
)

EQUIVALENT_FILES = {
    "byte order mark": codecs.BOM_UTF8 + ROAD_GPX,
    "blank line before the declaration": b"\r\n" + ROAD_GPX,
    "byte order mark and blank line": codecs.BOM_UTF8 + b"\n" + ROAD_GPX,
    "no declaration": ROAD_GPX.partition(b"\n")[2],
    "DOCTYPE": ROAD_GPX.replace(b"<gpx", b"<!DOCTYPE gpx><gpx"),
    "DOCTYPE with a DTD": ROAD_GPX.replace(b"<gpx", b'<!DOCTYPE gpx SYSTEM "gpx.dtd"><gpx'),
    "CRLF line ends": ROAD_GPX.replace(b"\n", b"\r\n"),
    "CR line ends": ROAD_GPX.replace(b"\n", b"\r"),
    "single quotes": ROAD_GPX.replace(b'"', b"'"),
    "lon before lat": re.sub(rb'(lat="\S+") (lon="\S+")', rb"\2 \1", ROAD_GPX),
    "GPX 1.0": ROAD_GPX.replace(b"GPX/1/1", b"GPX/1/0"),
    "no namespace": ROAD_GPX.replace(f' xmlns="{GPX_NAMESPACE}"'.encode(), b""),
    "prefixed namespace": re.sub(rb"<(/?)(?=\w)", rb"<\1g:", ROAD_GPX).replace(
        b"xmlns=", b"xmlns:g="
    ),
    "undeclared extension prefix": ROAD_GPX.replace(
        b'"/>', b'"><extensions><car:speed>31</car:speed></extensions></trkpt>'
    ),
    "invalid timestamps": ROAD_GPX.replace(b'"/>', b'"><time>never</time></trkpt>'),
    "named points": ROAD_GPX.replace(b'"/>', b'"><name>Post 4</name></trkpt>'),
    "name in CDATA": ROAD_GPX.replace(b"Wanne", b"<![CDATA[ Wanne\n]]>"),
    "repeated points": build_gpx(build_track(sorted(ROAD * 2), name="Wanne")),
    "rte only": build_gpx(build_route(ROAD, name="Wanne")),
    "rte beside a track": build_gpx(build_route(DISTANT_ROAD), build_track(ROAD, name="Wanne")),
    "rte beside an unusable track": build_gpx(build_route(ROAD, "Wanne"), build_track(ROAD[:1])),
    "empty first track": build_gpx(build_track([], name="Empty"), build_track(ROAD, name="Wanne")),
    "two segments": build_gpx(build_track(ROAD[:2], ROAD[1:], name="Wanne")),
}

REFUSED_FILES = {
    "zero bytes": (b"", "empty"),
    "empty track": (build_gpx(build_track([])), "empty"),
    "one distinct point": (build_gpx(build_track([ROAD[0], ROAD[0]])), "empty"),
    "waypoints only": (build_gpx(build_points(ROAD, "wpt")), "waypoints_only"),
    "KML": (b'<kml xmlns="http://www.opengis.net/kml/2.2"><Document/></kml>', "kml"),
    "photo": (b"\xff\xd8\xff\xe0\x00\x10JFIF\x00" + bytes(range(256)), "not_gpx"),
    "web page": (b"<!DOCTYPE html><html><body>stage.gpx</body></html>", "not_gpx"),
    "lower-case doctype": (b"<!doctype html><html><body>Sign in</body></html>", "not_gpx"),
    "text that mentions gpx": (b"Download the gpx file here", "not_gpx"),
    "truncated": (ROAD_GPX[:-40], "truncated"),
    "truncated UTF-16": (build_gpx(build_track(ROAD), encoding="utf-16")[:-40], "truncated"),
    "mismatched tag": (ROAD_GPX.replace(b"</trkseg>", b""), "malformed"),
    "latitude above 90": (ROAD_GPX.replace(b"50.405", b"95"), "invalid_coordinates"),
    "longitude below -180": (ROAD_GPX.replace(b"5.9", b"-181"), "invalid_coordinates"),
    "NaN": (ROAD_GPX.replace(b"50.405", b"NaN"), "invalid_coordinates"),
    "decimal comma": (ROAD_GPX.replace(b"50.405", b"50,405"), "invalid_coordinates"),
    "missing lon": (ROAD_GPX.replace(b' lon="5.9"', b""), "invalid_coordinates"),
    "180th meridian": (
        build_gpx(build_track([(-16.8, 179.99), (-16.8, -179.99)])),
        "crosses_antimeridian",
    ),
    "180th meridian in a simplified route": (
        build_gpx(
            build_track([(-16.8, (359.98 + index * 1e-5) % 360 - 180) for index in range(3000)])
        ),
        "crosses_antimeridian",
    ),
    "201 separate tracks": (build_gpx(build_track(ROAD) * 201), "too_many_routes"),
    "entity in UTF-16": (
        '<!DOCTYPE gpx [<!ENTITY a "aaaa">]><gpx>&a;</gpx>'.encode("utf-16"),
        "entity_declaration",
    ),
    "entity expansion": (
        b'<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;">]><gpx>&b;</gpx>',
        "entity_declaration",
    ),
    "external entity": (
        b'<!DOCTYPE gpx [<!ENTITY a SYSTEM "missing.txt">]><gpx>&a;</gpx>',
        "entity_declaration",
    ),
}


def get_refusal_cause(content):
    with pytest.raises(GpxError) as raised:
        import_routes(content)
    return raised.value.cause


def test_points_carry_their_distance_from_the_start():
    [route] = import_routes(ROAD_GPX)

    assert route.route_points == [
        {"lat": 50.4, "lng": 5.9, "distance_m": 0},
        {"lat": 50.405, "lng": 5.9, "distance_m": 556},
        {"lat": 50.41, "lng": 5.9, "distance_m": ROAD_LENGTH_M},
    ]


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES.keys())
def test_equivalent_file_gives_the_same_route(content):
    assert import_routes(content) == import_routes(ROAD_GPX)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "iso-8859-1"])
def test_name_is_decoded_in_the_declared_encoding(encoding):
    [route] = import_routes(build_gpx(build_track(ROAD, name="Hébronval"), encoding=encoding))

    assert route.name == "Hébronval"


def test_unnamed_track_has_no_name():
    [route] = import_routes(build_gpx(build_track(ROAD)))

    assert route.name is None


def test_long_name_is_shortened():
    [route] = import_routes(build_gpx(build_track(ROAD, name="a" * 5000)))

    assert route.name == "a" * MAX_ROUTE_NAME_LENGTH


def test_distant_tracks_are_offered_separately():
    routes = import_routes(TWO_ROADS_GPX)

    assert [(route.name, route.length_m) for route in routes] == [
        ("Wanne", ROAD_LENGTH_M),
        ("Ster", DISTANT_ROAD_LENGTH_M),
    ]


@pytest.mark.parametrize(
    ("next_start_lat", "expected_route_count"),
    [(50.41179, 1), (50.41181, 2)],
    ids=["199 m", "201 m"],
)
def test_tracks_are_joined_up_to_a_gap_of_200_m(next_start_lat, expected_route_count):
    content = build_gpx(build_track(ROAD), build_track([(next_start_lat, 5.9), (50.42, 5.9)]))

    assert len(import_routes(content)) == expected_route_count


def test_one_large_gap_keeps_all_tracks_separate():
    content = build_gpx(build_track(ROAD[:2]), build_track(ROAD[1:]), build_track(DISTANT_ROAD))

    assert len(import_routes(content)) == 3


def test_gap_between_segments_is_reported_and_counted_in_the_length():
    [route] = import_routes(build_gpx(build_track(ROAD, DISTANT_ROAD)))

    assert (route.max_gap_m, route.length_m) == (10_008, 13_343)


@pytest.mark.parametrize(
    ("end_lat", "expected_gap_m"), [(50.4179, 0), (50.4181, 2013)], ids=["1990 m", "2013 m"]
)
def test_points_over_2_km_apart_are_reported_as_a_gap(end_lat, expected_gap_m):
    [route] = import_routes(build_gpx(build_track([(50.4, 5.9), (end_lat, 5.9)])))

    assert route.max_gap_m == expected_gap_m


def test_long_straight_that_simplification_merges_is_not_a_gap():
    straight = [(50.4 + index * 1e-5, 5.9) for index in range(3000)]

    [route] = import_routes(build_gpx(build_track(straight)))

    assert (len(route.route_points), route.max_gap_m) == (2, 0)


def test_external_dtd_is_not_read(tmp_path):
    dtd_path = tmp_path / "gpx.dtd"
    dtd_path.write_text('<!ATTLIST trkpt lon CDATA "5.9">')
    content = ROAD_GPX.replace(b"<gpx", f'<!DOCTYPE gpx SYSTEM "{dtd_path}"><gpx'.encode())

    assert get_refusal_cause(content.replace(b' lon="5.9"', b"")) == "invalid_coordinates"


@pytest.mark.parametrize(("content", "cause"), REFUSED_FILES.values(), ids=REFUSED_FILES.keys())
def test_refusal_names_the_cause(content, cause):
    assert get_refusal_cause(content) == cause


def test_file_cut_anywhere_in_the_root_element_is_refused_as_truncated():
    sizes = range(ROAD_GPX.index(b"<gpx") + len(b"<gpx"), len(ROAD_GPX.rstrip()))

    causes = {get_refusal_cause(ROAD_GPX[:size]) for size in sizes}

    assert causes == {"truncated"}


def test_file_above_the_point_limit_is_refused():
    content = build_gpx(build_track(ROAD[:1] * (MAX_GPX_POINT_COUNT + 1)))

    assert get_refusal_cause(content) == "too_many_points"


def test_file_above_the_element_limit_is_refused():
    content = build_gpx(build_track(ROAD), "<a/>" * 1_200_000)

    assert get_refusal_cause(content) == "too_many_points"
