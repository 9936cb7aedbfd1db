"""Each input is refused within the client's timeout and under `MAX_PEAK_MEMORY_MB`."""

import re
import struct
import sys
import zlib
from pathlib import Path

import pytest

from stagewatch.api.parsing import MEGABYTE
from tests.factories import post_report
from tests.images import encode_image

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Reads peak memory from /proc")

MAX_PEAK_MEMORY_MB = 400

GPX_BUILDERS = {
    "payload_too_large": lambda: b" " * (21 * MEGABYTE),
    "too_many_points": lambda: b"<gpx><rte>" + b'<rtept lat="1" lon="1"/>' * 800_000,
    "entity_declaration": lambda: (
        b'<!DOCTYPE gpx [<!ENTITY e0 "aaaaaaaaaa">'
        + b"".join(b'<!ENTITY e%d "%s">' % (i + 1, b"&e%d;" % i * 10) for i in range(10))
        + b"]><gpx><trk><name>&e10;</name></trk></gpx>"
    ),
    "malformed": lambda: b"<gpx>" + b"<a>" * 1_000_000 + b"</gpx>",
}


def assert_memory_within_cap(server):
    status = Path(f"/proc/{server.process.pid}/status").read_text()
    [peak_kb] = re.findall(r"VmHWM:\s+(\d+)", status)
    assert int(peak_kb) / 1024 < MAX_PEAK_MEMORY_MB


def build_png_with_declared_size(width, height):
    """Return a small PNG whose header declares `width` and `height`."""
    png = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


@pytest.mark.parametrize("expected_cause", GPX_BUILDERS)
def test_oversized_gpx_is_refused(server, event, hq, expected_cause):
    files = {"gpx": GPX_BUILDERS[expected_cause]()}

    error = server.client.post(
        "/stages/preview", data={"eventId": str(event.id)}, files=files, headers=hq.headers
    ).json()

    assert error.get("fields", {}).get("gpx", error["code"]) == expected_cause
    assert_memory_within_cap(server)


def test_500_mb_body_without_a_declared_length_is_refused(server):
    chunks = (b" " * MEGABYTE for _ in range(500))

    response = server.client.post("/auth/request", content=chunks)

    assert response.json()["code"] == "payload_too_large"
    assert_memory_within_cap(server)


@pytest.mark.parametrize("side_px", [7_072, 60_000])
def test_photo_over_50_megapixels_is_refused(server, crew, stage, side_px):
    content = build_png_with_declared_size(side_px, side_px)

    response = server.upload_photo(crew, post_report(crew, stage), content)

    assert response.json()["code"] == "invalid_photo"
    assert_memory_within_cap(server)


def test_form_with_100_000_fields_is_refused(server, hq):
    part = b'--b\r\nContent-Disposition: form-data; name="a"\r\n\r\n1\r\n'
    headers = hq.headers | {"Content-Type": "multipart/form-data; boundary=b"}

    response = server.client.post("/stages", content=part * 100_000 + b"--b--", headers=headers)

    assert response.json()["code"] == "payload_too_large"
    assert_memory_within_cap(server)
