from contextlib import contextmanager

import pytest

from tests.factories import build_report
from tests.images import encode_image


@pytest.fixture
def make_directory_unwritable(settings, tmp_path):
    @contextmanager
    def make_directory_unwritable():
        # Permission bits do not restrict root, so a regular file replaces the directory.
        directory = settings.photo_directory
        moved_directory = directory.rename(tmp_path / "photos")
        directory.touch()
        try:
            yield
        finally:
            directory.unlink()
            moved_directory.rename(directory)

    return make_directory_unwritable


def test_report_is_kept_and_its_photo_is_refused_as_retryable(
    server, make_directory_unwritable, event, stage, hq
):
    with make_directory_unwritable():
        incident = server.post_report(hq, build_report(stage)).json()
        response = server.upload_photo(hq, incident, encode_image())

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert server.list_incidents(hq, event) == [incident]


def test_photo_retry_succeeds_once_the_directory_is_writable(
    server, make_directory_unwritable, stage, hq
):
    incident = server.post_report(hq, build_report(stage)).json()
    with make_directory_unwritable():
        server.upload_photo(hq, incident, encode_image())

    server.upload_photo(hq, incident, encode_image())

    assert server.client.get(f"/incidents/{incident['id']}/photo", headers=hq.headers).is_success
