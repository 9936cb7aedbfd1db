from io import BytesIO

import pytest

from tests.stages.gpx_files import ROAD_GPX


@pytest.fixture
def upload_gpx(hq, event):
    """A function that sends a multipart GPX form as HQ. By default it creates stage 7."""

    def upload_gpx(content=ROAD_GPX, *, method="POST", path="/stages", filename="a.gpx", **fields):
        defaults = {"eventId": event.id, "number": 7, "name": "Wanne"}
        form = defaults | fields | {"gpx": (BytesIO(content), filename)}
        return hq.client.open(path, method=method, data=form)

    return upload_gpx


@pytest.fixture
def list_stages(hq, event):
    return lambda: hq.client.get(f"/events/{event.id}/stages").json
