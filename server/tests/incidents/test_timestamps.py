from datetime import datetime, timedelta

import pytest

from tests.factories import post_report


@pytest.mark.parametrize(
    ("created_at", "sent_at", "expected_age"),
    [
        ("2009-01-01T10:00:00Z", "2009-01-01T10:07:00Z", timedelta(minutes=7)),
        ("2041-01-01T10:00:00+02:00", "2041-01-01T08:00:30Z", timedelta(seconds=30)),
        ("2009-01-01T10:00:00Z", None, timedelta(0)),
        pytest.param("2041-01-01T10:00:00Z", "2027-01-01T10:00:00Z", timedelta(0), id="set back"),
        pytest.param(
            "1970-01-01T00:00:00Z", "2027-01-01T10:00:00Z", timedelta(0), id="set forward"
        ),
        ("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", timedelta(0)),
        ("9999-12-31T23:59:59-23:59", "0001-01-01T00:00:00+23:59", timedelta(0)),
    ],
)
def test_age_is_independent_of_the_device_clock(crew, stage, created_at, sent_at, expected_age):
    post_report(crew, stage, createdAt=created_at, sentAt=sent_at)

    (incident,) = crew.client.get(f"/stages/{stage.id}/incidents").json
    received_at = datetime.fromisoformat(incident["receivedAt"])
    assert received_at - datetime.fromisoformat(incident["occurredAt"]) == expected_age


def test_list_order_is_independent_of_the_device_clock(hq, crew, event, stage):
    incidents = [
        post_report(crew, stage, createdAt=f"{year}-01-01T00:00:00Z") for year in (2041, 2009, 2027)
    ]

    assert hq.client.get(f"/events/{event.id}/incidents").json == incidents
