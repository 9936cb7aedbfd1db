import os
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.assertions import assert_error
from tests.factories import post_report
from tests.images import encode_image, upload_photo


@pytest.fixture
def incident(crew, stage):
    return post_report(crew, stage)


def download_photo(user, incident):
    return user.client.get(f"/incidents/{incident['id']}/photo")


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("PNG", "RGBA"), ("WEBP", "RGB")]
)
def test_hq_downloads_the_photo_as_jpeg(hq, crew, incident, image_format, mode):
    upload_photo(crew, incident, encode_image(image_format=image_format, mode=mode))

    image = Image.open(BytesIO(download_photo(hq, incident).data))
    assert (image.format, image.size) == ("JPEG", (40, 20))


def test_orientation_is_applied_and_metadata_removed(crew, incident):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Private"

    upload_photo(crew, incident, encode_image(exif=exif, comment="Private"))

    content = download_photo(crew, incident).data
    assert Image.open(BytesIO(content)).size == (20, 40)
    assert b"Private" not in content


def test_repeated_upload_is_stored_and_published_once(crew, incident, read_messages):
    read_messages()
    first_response = upload_photo(crew, incident, encode_image())

    response = upload_photo(crew, incident, encode_image())

    assert (response.status_code, response.json) == (200, first_response.json)
    assert read_messages() == [{"type": "incident.updated", "data": response.json}]


def test_file_and_directory_entry_are_flushed_to_disk(crew, incident, settings, monkeypatch):
    flushed_inodes = []
    monkeypatch.setattr(os, "fsync", lambda fd: flushed_inodes.append(os.fstat(fd).st_ino))

    path = settings.photo_directory / upload_photo(crew, incident, encode_image()).json["photoKey"]

    assert flushed_inodes == [path.stat().st_ino, path.parent.stat().st_ino]


def test_second_photo_does_not_replace_the_first(crew, incident):
    upload_photo(crew, incident, encode_image())

    assert_error(upload_photo(crew, incident, encode_image((8, 8))), 409, "invalid_state")


def test_only_the_reporter_adds_a_photo(hq, incident):
    assert_error(upload_photo(hq, incident, encode_image()), 403, "forbidden")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(image_format="TIFF"), id="tiff"),
        pytest.param(encode_image((800, 600))[:-2000], id="truncated"),
        pytest.param(encode_image((10_000, 5001), "PNG", "1"), id="over 50 megapixels"),
    ],
)
def test_invalid_photo_is_refused_and_not_stored(crew, incident, content):
    assert_error(upload_photo(crew, incident, content), 422, "invalid_photo")
    assert_error(download_photo(crew, incident), 404, "not_found")


def test_exif_tag_of_the_wrong_type_is_refused(crew, incident):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Text"
    # Renumbers the Artist tag (0x013B) to XResolution (0x011A), which must be a number.
    content = encode_image(exif=exif.tobytes().replace(b"\x01\x3b", b"\x01\x1a"))

    assert_error(upload_photo(crew, incident, content), 422, "invalid_photo")


def test_photo_over_15_mb_is_refused(crew, incident):
    content = encode_image().ljust(15 * 1024 * 1024 + 1, b"\0")

    assert_error(upload_photo(crew, incident, content), 413, "payload_too_large")
