"""Reads the tracks and routes of a GPX document."""

import codecs
import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum

from lxml import etree

from stagewatch.stages.geometry import LatLng

MAX_GPX_POINT_COUNT = 200_000
# Parsing time depends on the element count. A 20 MB recording has at most about a million.
MAX_GPX_ELEMENT_COUNT = 1_200_000


class GpxErrorCause(StrEnum):
    NOT_GPX = "not_gpx"
    KML = "kml"
    TRUNCATED = "truncated"
    MALFORMED = "malformed"
    WAYPOINTS_ONLY = "waypoints_only"
    EMPTY = "empty"
    INVALID_COORDINATES = "invalid_coordinates"
    ENTITY_DECLARATION = "entity_declaration"
    TOO_MANY_POINTS = "too_many_points"
    TOO_MANY_ROUTES = "too_many_routes"
    CROSSES_ANTIMERIDIAN = "crosses_antimeridian"


class GpxError(Exception):
    def __init__(self, cause: GpxErrorCause, message: str) -> None:
        super().__init__(message)
        self.cause = cause


class _InvalidPointError(Exception):
    pass


@dataclass
class Track:
    """A `trk` or `rte` element. No segment is empty."""

    name: str = ""
    segments: list[list[LatLng]] = field(default_factory=list)


@dataclass
class GpxDocument:
    tracks: list[Track] = field(default_factory=list)
    routes: list[Track] = field(default_factory=list)
    has_waypoints: bool = False


def parse_gpx(content: bytes) -> GpxDocument:
    """Parse GPX 1.0 or 1.1 in any namespace. Raise `GpxError` unless all of it is readable."""
    # Some exporters write a blank line before the XML declaration, which XML forbids.
    content = content.removeprefix(codecs.BOM_UTF8).lstrip()
    # Without NUL bytes, ASCII markup reads the same in UTF-16.
    markup = content.replace(b"\0", b"")
    _check_markup(markup)

    target = _GpxParserTarget()
    parser = etree.XMLParser(target=target, resolve_entities=False, load_dtd=False, no_network=True)
    try:
        etree.fromstring(content, parser)
    except (etree.XMLSyntaxError, _InvalidPointError) as error:
        raise _classify_error(error, markup) from error
    return target.document


def _check_markup(markup: bytes) -> None:
    """Refuse, without parsing it, a file that is empty or would be expensive to parse."""
    if not markup:
        raise GpxError(GpxErrorCause.EMPTY, "The file is empty")
    if b"<!ENTITY" in markup:
        raise GpxError(GpxErrorCause.ENTITY_DECLARATION, "An entity declaration is not allowed")
    if markup.count(b"<") - markup.count(b"</") > MAX_GPX_ELEMENT_COUNT:
        message = f"The file has more than {MAX_GPX_ELEMENT_COUNT} elements"
        raise GpxError(GpxErrorCause.TOO_MANY_POINTS, message)


def _classify_error(error: Exception, markup: bytes) -> GpxError:
    """Truncation takes precedence, because a point cut off mid-tag is also an invalid point."""
    if not re.search(rb"<(\w+:)?gpx\b", markup):
        return GpxError(GpxErrorCause.NOT_GPX, "The file has no gpx element")
    if not re.search(rb"</(\w+:)?gpx\s*>", markup):
        return GpxError(GpxErrorCause.TRUNCATED, "The file ends before the closing gpx tag")
    if isinstance(error, _InvalidPointError):
        return GpxError(GpxErrorCause.INVALID_COORDINATES, str(error))
    return GpxError(GpxErrorCause.MALFORMED, f"The file is not well-formed XML: {error}")


class _GpxParserTarget:
    """An lxml parser target. It builds no tree, so memory depends on the point count alone."""

    def __init__(self) -> None:
        self.document = GpxDocument()
        self._path: list[str] = []
        # Positive inside an element whose children are ignored: a point, metadata or extensions.
        self._skipped_depth = 0
        self._track = Track()
        self._segment: list[LatLng] = []
        self._text_parts: list[str] | None = None
        self._point_count = 0

    def start(self, tag: str, attributes: Mapping[str, str]) -> None:
        if self._skipped_depth:
            self._skipped_depth += 1
            return

        name = tag.rpartition("}")[2]
        parent_name = self._path[-1] if self._path else None
        match parent_name, name:
            case ("trkseg", "trkpt") | ("rte", "rtept"):
                self._add_point(attributes)
                self._skipped_depth = 1
            case ("gpx", "trk" | "rte") | ("trk", "trkseg"):
                self._path.append(name)
            case ("trk" | "rte", "name"):
                self._text_parts = []
                self._path.append(name)
            case (None, _):
                _check_root_name(name)
                self._path.append(name)
            case _:
                self.document.has_waypoints |= name == "wpt"
                self._skipped_depth = 1

    def data(self, text: str) -> None:
        if self._text_parts is not None:
            self._text_parts.append(text)

    def end(self, _tag: str) -> None:
        if self._skipped_depth:
            self._skipped_depth -= 1
            return

        match self._path.pop():
            case "trkseg":
                self._finish_segment()
            case "name":
                self._track.name = "".join(self._text_parts or [])
                self._text_parts = None
            case "trk":
                self._finish_track(self.document.tracks)
            case "rte":
                self._finish_segment()
                self._finish_track(self.document.routes)

    def close(self) -> None:
        """Required by lxml's target interface."""

    def _add_point(self, attributes: Mapping[str, str]) -> None:
        self._point_count += 1
        if self._point_count > MAX_GPX_POINT_COUNT:
            message = f"The file has more than {MAX_GPX_POINT_COUNT} points"
            raise GpxError(GpxErrorCause.TOO_MANY_POINTS, message)
        try:
            self._segment.append(_parse_coordinate(attributes))
        except (KeyError, ValueError) as error:
            message = f"Point {self._point_count} needs lat in [-90, 90] and lon in [-180, 180]"
            raise _InvalidPointError(message) from error

    def _finish_segment(self) -> None:
        if self._segment:
            self._track.segments.append(self._segment)
        self._segment = []

    def _finish_track(self, destination: list[Track]) -> None:
        if self._track.segments:
            destination.append(self._track)
        self._track = Track()


def _check_root_name(name: str) -> None:
    if name == "kml":
        raise GpxError(GpxErrorCause.KML, "The root element is kml, expected gpx")
    if name != "gpx":
        raise GpxError(GpxErrorCause.NOT_GPX, "The root element is not gpx")


def _parse_coordinate(attributes: Mapping[str, str]) -> LatLng:
    lat, lng = float(attributes["lat"]), float(attributes["lon"])
    # NaN fails both comparisons.
    if not (-90 <= lat <= 90 and -180 <= lng <= 180):
        raise ValueError(f"lat {lat}, lon {lng} is out of range")
    return lat, lng
