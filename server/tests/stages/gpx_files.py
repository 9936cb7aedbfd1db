"""Builders for small GPX documents."""

GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1"
# Along a meridian, 0.001 degrees of latitude is 111.2 m.
ROAD = [(50.4, 5.9), (50.405, 5.9), (50.41, 5.9)]
ROAD_LENGTH_M = 1112
DISTANT_ROAD = [(50.5, 5.9), (50.51, 5.9), (50.52, 5.9)]
DISTANT_ROAD_LENGTH_M = 2224


def build_points(coordinates, tag="trkpt"):
    return "\n".join(f'<{tag} lat="{lat}" lon="{lng}"/>' for lat, lng in coordinates)


def build_track(*segments, name=""):
    body = "".join(f"<trkseg>\n{build_points(segment)}\n</trkseg>" for segment in segments)
    return f"<trk><name>{name}</name>{body}</trk>"


def build_route(coordinates, name=""):
    return f"<rte><name>{name}</name>{build_points(coordinates, 'rtept')}</rte>"


def build_gpx(*elements, encoding="utf-8"):
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>\n'
        f'<gpx version="1.1" xmlns="{GPX_NAMESPACE}">\n{"".join(elements)}\n</gpx>\n'
    ).encode(encoding)


ROAD_GPX = build_gpx(build_track(ROAD, name="Wanne"))
TWO_ROADS_GPX = build_gpx(build_track(ROAD, name="Wanne"), build_track(DISTANT_ROAD, name="Ster"))
